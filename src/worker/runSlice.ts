import type { Sliced } from '../engine/slices';
import { createBoundedCache } from './createBoundedCache';

/** `workKey` is unique for each run of the work. Only its first task has `start`, which can be large. */
export type SliceInput<Start> = { workKey: string; start?: Start };

/** `missing` means that the worker has lost the work, which then starts again, so that must be harmless. */
export type SliceOutput<Result> =
  | { status: 'missing' }
  | { status: 'running'; fraction: number }
  | { status: 'done'; result: Result };

/** `runSlicedTask` releases each work. With a capacity, concurrent works could evict each other forever. */
export const pausedWorks = createBoundedCache<Sliced<unknown>>(Infinity);

/** Runs the work up to its next pause, and keeps it until the next task with its `workKey`. */
export function runSlice<Start, Result>(
  { workKey, start }: SliceInput<Start>,
  startWork: (start: Start) => Sliced<Result>,
): SliceOutput<Result> {
  const work = start === undefined ? pausedWorks.findValue(workKey) : startWork(start);
  if (work === undefined) {
    return { status: 'missing' };
  }
  pausedWorks.deleteValue(workKey);
  const { done, value } = work.next();
  if (done) {
    return { status: 'done', result: value as Result };
  }
  pausedWorks.prepareValue(workKey, () => work);
  return { status: 'running', fraction: value };
}
