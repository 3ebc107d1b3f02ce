import { buildDeleteProject } from '../../database/projectRepository';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';
import { cancelReplay } from '../jobs/cancelJob';
import { clearWorkerCaches } from '../jobs/clearWorkerCaches';
import { forgetProject } from '../state/workspaceSlice';

export const deleteProject = createActionThunk(
  'projects/deleteProject',
  ({ projectId }: { projectId: string }, api) =>
    runWrite(api, async () => {
      api.dispatch(cancelReplay(projectId));
      await api.extra.database.runBatch([buildDeleteProject(projectId)]);
      api.dispatch(forgetProject(projectId));
      clearWorkerCaches(api);
    }),
);
