import type { Sliced } from '../engine/slices';
import { createBoundedCache } from './createBoundedCache';

/** `workKey` is unique for each run of the work. Only its first task has `start`, which can be large. */
export type SliceInput<Start> = { workKey: string; start?: Start };

/** `missing` means that the worker has evicted the work, which then starts again, so that must be harmless. */
export type SliceOutput<Result> =
  | { status: 'missing' }
  | { status: 'running'; fraction: number }
  | { status: 'done'; result: Result };

type SliceRunner = <Start, Result>(
  input: SliceInput<Start>,
  startWork: (start: Start) => Sliced<Result>,
) => SliceOutput<Result>;

/** Holds up to `capacity` paused works of one task, cancelled ones included. See `runSlicedTask`. */
export function createSliceRunner(capacity: number): SliceRunner {
  const cache = createBoundedCache<Sliced<unknown>>(capacity);
  return <Start, Result>(
    { workKey, start }: SliceInput<Start>,
    startWork: (start: Start) => Sliced<Result>,
  ): SliceOutput<Result> => {
    const work = start === undefined ? cache.findValue(workKey) : startWork(start);
    if (work === undefined) {
      return { status: 'missing' };
    }
    const { done, value } = work.next();
    if (done) {
      return { status: 'done', result: value as Result };
    }
    cache.prepareValue(workKey, () => work);
    return { status: 'running', fraction: value };
  };
}
