import { hasParsedPayloads } from '../../models/scan';
import type { AppThunk } from '../core/types';
import { cancelProjectJobs } from '../jobs/cancelJob';
import { markScanStopping, selectRunningScan } from '../state/scanSlice';

/** Ends the running scan. It stores a partial result, unless it has not shown a payload yet. */
export function stopScan(): AppThunk {
  return (dispatch, getState) => {
    const scan = selectRunningScan(getState());
    if (scan !== null && (scan.summary === null || !hasParsedPayloads(scan.summary))) {
      dispatch(cancelProjectJobs(scan.projectId, ['scan']));
    } else {
      dispatch(markScanStopping());
    }
  };
}
