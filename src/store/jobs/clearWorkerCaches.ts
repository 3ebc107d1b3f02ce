import type { ThunkApi } from '../core/types';
import { selectJobs } from '../state/jobsSlice';

/**
 * After a deletion, drops the text that the worker has prepared, unless a running job needs it.
 * It is not awaited, because a cancelled task may still occupy the worker.
 */
export function clearWorkerCaches({ getState, extra }: ThunkApi): void {
  if (selectJobs(getState()).length === 0) {
    extra.engineWorker.runTask('clearCaches', undefined).catch(() => undefined);
  }
}
