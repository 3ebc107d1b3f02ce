import { buildDeleteProject } from '../../database/projectRepository';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';
import { cancelProjectJobs } from '../jobs/cancelJob';
import { clearProjectState } from '../state/openProjectSlice';
import { clearDeletedText } from '../workspace/clearDeletedText';

export const deleteProject = createActionThunk(
  'projects/deleteProject',
  ({ projectId }: { projectId: string }, api) =>
    runWrite(api, async () => {
      api.dispatch(cancelProjectJobs(projectId, ['replay', 'scan']));
      await api.extra.database.runBatch([buildDeleteProject(projectId)]);
      api.dispatch(clearProjectState(projectId));
      clearDeletedText(api);
    }),
);
