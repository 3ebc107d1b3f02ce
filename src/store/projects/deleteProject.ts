import { buildDeleteProject } from '../../database/projectRepository';
import { createActionThunk } from '../createAppThunk';
import { cancelReplay } from '../jobs/cancelJob';
import { clearWorkerCaches } from '../jobs/clearWorkerCaches';
import { runWrite } from '../runWrite';
import { forgetProject } from '../workspace/workspaceSlice';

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
