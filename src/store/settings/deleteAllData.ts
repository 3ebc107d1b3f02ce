import { compactEmptyDatabase, deleteAllRows } from '../../database/cleanup';
import { DEFAULT_SETTINGS } from '../../models/settings';
import { createActionThunk } from '../createAppThunk';
import { cancelJob } from '../jobs/cancelJob';
import { clearWorkerCaches } from '../jobs/clearWorkerCaches';
import { selectJobs } from '../jobs/jobsSlice';
import { runWrite } from '../runWrite';
import { forgetAllProjects } from '../workspace/workspaceSlice';
import { setSettings } from './settingsSlice';

export const deleteAllData = createActionThunk(
  'settings/deleteAllData',
  async (_argument: void, api) => {
    const { dispatch, getState, extra } = api;
    selectJobs(getState()).forEach(job => dispatch(cancelJob(job.id)));
    await runWrite(api, async () => {
      // The files go first, so that a failure leaves every project as it was.
      await extra.fileService.deleteAllTemporaryFiles();
      await deleteAllRows(extra.database);
      dispatch(forgetAllProjects());
      dispatch(setSettings(DEFAULT_SETTINGS));
    });
    clearWorkerCaches(api);
    await compactEmptyDatabase(extra.database);
  },
);
