import { createQueryThunk } from '../createAppThunk';
import { refreshState } from '../refreshState';

/** Start-up and every write load the list already. This is for retrying after an error. */
export const loadProjects = createQueryThunk('projects/loadProjects', (_argument: void, api) =>
  refreshState(api),
);
