import type { AppThunk } from '../core/types';
import { cancelProjectJobs } from '../jobs/cancelJob';
import { markScanStopping, selectRunningScan } from '../state/scanSlice';

/** Ends the running scan, which stores what it has counted as a partial result. */
export function stopScan(): AppThunk {
  return (dispatch, getState) => {
    const scan = selectRunningScan(getState());
    if (scan?.summary === null) {
      dispatch(cancelProjectJobs(scan.projectId, ['scan']));
    } else {
      dispatch(markScanStopping());
    }
  };
}
