import { createAppThunk } from '../../src/store/core/createAppThunk';
import { editSteps } from '../../src/store/recipes/editSteps';

/** Gives the current recipe these steps in one write. */
export const replaceSteps = createAppThunk('test/replaceSteps', ({ projectId, steps }, api) =>
  editSteps(api, projectId, () => steps),
);
