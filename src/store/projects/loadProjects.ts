import { createQueryThunk } from '../core/createAppThunk';
import { refreshState } from '../core/refreshState';

/** Start-up and every write load the list already. This is for retrying after an error. */
export const loadProjects = createQueryThunk('projects/loadProjects', (_argument: void, api) =>
  refreshState(api),
);
