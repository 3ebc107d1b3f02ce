import type { SliceInput, SliceOutput } from '../../worker/runSlice';
import type { ThunkContext } from './createThunkContext';

/**
 * Repeats a task that calls `runSlice` until its work is done, so that other tasks can run in between.
 * It ends early when `reportFraction` or `runTask` throws, and then releases the work in `engineWorker`.
 */
export async function runSlicedTask<Start, Result>(
  { engineWorker, idGenerator }: ThunkContext,
  start: Start,
  runTask: (input: SliceInput<Start>) => Promise<SliceOutput<Result>>,
  reportFraction: (fraction: number) => void,
): Promise<Result> {
  const workKey = idGenerator.generateId();
  let output = await runTask({ workKey, start });
  try {
    while (output.status !== 'done') {
      reportFraction(output.status === 'running' ? output.fraction : 0);
      output = await runTask(output.status === 'running' ? { workKey } : { workKey, start });
    }
    return output.result;
  } catch (error) {
    // A worker that cannot answer holds no work either.
    engineWorker.runTask('releaseSlicedWork', { workKey }).catch(() => undefined);
    throw error;
  }
}
