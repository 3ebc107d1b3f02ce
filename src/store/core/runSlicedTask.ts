import type { SliceInput, SliceOutput } from '../../worker/createSliceRunner';
import type { ThunkContext } from './createThunkContext';

/**
 * Repeats a task that has a `createSliceRunner` until its work is done, so that other tasks can run
 * in between. It ends early when `reportFraction` throws.
 */
export async function runSlicedTask<Start, Result>(
  { idGenerator }: ThunkContext,
  start: Start,
  runTask: (input: SliceInput<Start>) => Promise<SliceOutput<Result>>,
  reportFraction: (fraction: number) => void,
): Promise<Result> {
  const workKey = idGenerator.generateId();
  let output = await runTask({ workKey, start });
  while (output.status !== 'done') {
    reportFraction(output.status === 'running' ? output.fraction : 0);
    output = await runTask(output.status === 'running' ? { workKey } : { workKey, start });
  }
  return output.result;
}
