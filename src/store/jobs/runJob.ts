import { FailureError } from '../../models/failure';
import type { SqlStatement } from '../../services/SqlDriver';
import { throwIfAborted } from '../core/throwIfAborted';
import type { ThunkApi } from '../core/types';
import {
  addJob,
  type JobDescription,
  type JobState,
  removeJob,
  updateJob,
} from '../state/jobsSlice';

/** Each method throws once the job has been cancelled, which ends the work. */
export type Job = {
  /** Aborted by Cancel. */
  signal: AbortSignal;
  throwIfCancelled(): void;
  reportProgress(completedCount: number, totalCount: number, stage?: JobState['stage']): void;
  /** Runs the one batch that makes the job's result visible. Cancel has no effect after this. */
  commit(statements: SqlStatement[]): Promise<void>;
};

/**
 * Runs long work with progress and Cancel. A cancelled job rejects at once, without waiting for
 * the chunk in flight; `work` ends at its next call to the Job, and cleanup deletes what it staged.
 */
export async function runJob<Result>(
  { dispatch, extra }: ThunkApi,
  description: JobDescription,
  work: (job: Job) => Promise<Result>,
): Promise<Result> {
  const id = extra.idGenerator.generateId();
  const abortController = new AbortController();
  const { signal } = abortController;

  const cancellation = new Promise<never>((_resolve, reject) => {
    extra.jobCancellers.set(id, () => {
      abortController.abort();
      reject(new FailureError({ code: 'cancelled' }));
    });
  });

  const job: Job = {
    signal,
    throwIfCancelled: () => throwIfAborted(signal),
    reportProgress(completedCount, totalCount, stage) {
      job.throwIfCancelled();
      dispatch(updateJob({ id, progress: { completedCount, totalCount }, stage }));
    },
    async commit(statements) {
      job.throwIfCancelled();
      extra.jobCancellers.delete(id);
      dispatch(updateJob({ id, isCancellable: false }));
      await extra.database.runBatch(statements);
    },
  };

  // Cancelling work that has ended would drop its result, such as a file that must be deleted.
  const runWork = (): Promise<Result> => work(job).finally(() => extra.jobCancellers.delete(id));

  dispatch(addJob({ id, ...description }));
  try {
    return await Promise.race([extra.cleanupLock.holdWhile(runWork), cancellation]);
  } finally {
    extra.jobCancellers.delete(id);
    dispatch(removeJob(id));
  }
}
