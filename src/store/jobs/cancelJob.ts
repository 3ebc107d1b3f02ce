import type { AppThunk } from '../core/types';
import { type JobKind, selectJobs } from '../state/jobsSlice';

export function cancelJob(jobId: string): AppThunk {
  return (_dispatch, _getState, { jobCancellers }) => jobCancellers.get(jobId)?.();
}

export function cancelProjectJobs(projectId: string, kinds: JobKind[]): AppThunk {
  return (dispatch, getState) =>
    selectJobs(getState())
      .filter(job => job.projectId === projectId && kinds.includes(job.kind))
      .forEach(job => dispatch(cancelJob(job.id)));
}

export function cancelReplay(projectId: string): AppThunk {
  return cancelProjectJobs(projectId, ['replay']);
}
