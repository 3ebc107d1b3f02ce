import { compactEmptyDatabase, deleteAllRows } from '../../database/deleteAllRows';
import { DEFAULT_SETTINGS } from '../../models/settings';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';
import { cancelJob } from '../jobs/cancelJob';
import { selectJobs } from '../state/jobsSlice';
import { clearAllProjectStates } from '../state/openProjectSlice';
import { setSettings } from '../state/settingsSlice';
import { clearDeletedText } from '../workspace/clearDeletedText';

export const deleteAllData = createActionThunk(
  'settings/deleteAllData',
  async (_argument: void, api) => {
    const { dispatch, getState, extra } = api;
    selectJobs(getState()).forEach(job => dispatch(cancelJob(job.id)));
    await runWrite(api, async () => {
      // The files go first, so that a failure leaves every project as it was.
      await extra.fileService.deleteAllTemporaryFiles();
      await deleteAllRows(extra.database);
      dispatch(clearAllProjectStates());
      dispatch(setSettings(DEFAULT_SETTINGS));
      clearDeletedText(api);
    });

    await compactEmptyDatabase(extra.database);
  },
);
