import { convertToFailure, type Failure, FailureError } from '../../models/failure';
import { createActionThunk } from '../core/createAppThunk';
import { runJob } from '../jobs/runJob';
import { markScanEnded, markScanStarted, selectRunningScan } from '../state/scanSlice';
import { runScan, type ScanRequest } from './runScan';

/**
 * Resolves to the stored summary, which may be partial. Only its last batch is in the write queue,
 * so that the user can keep working. Editing the schemas meanwhile leaves the result outdated.
 */
export const startScan = createActionThunk('scans/startScan', async (request: ScanRequest, api) => {
  const { projectId, file } = request;
  const runningScan = selectRunningScan(api.getState());
  if (runningScan !== null) {
    const reason = `${runningScan.file.name} is still being scanned. Stop that scan, or wait until it ends.`;
    throw new FailureError({ code: 'invalidInput', reason });
  }
  let failure: Failure | null = null;
  api.dispatch(markScanStarted({ projectId, file }));
  try {
    return await runJob(api, { kind: 'scan', projectId }, job => runScan(api, job, request));
  } catch (error) {
    failure = convertToFailure(error);
    throw error;
  } finally {
    api.dispatch(markScanEnded(failure?.code === 'cancelled' ? null : failure));
  }
});
