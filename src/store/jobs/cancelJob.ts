import type { AppThunk } from '../core/types';
import { selectReplayJob } from '../state/jobsSlice';

export function cancelJob(jobId: string): AppThunk {
  return (_dispatch, _getState, { jobCancellers }) => jobCancellers.get(jobId)?.();
}

export function cancelReplay(projectId: string): AppThunk {
  return (dispatch, getState) => {
    const job = selectReplayJob(getState(), projectId);
    if (job !== undefined) {
      dispatch(cancelJob(job.id));
    }
  };
}
