import { refreshState } from './refreshState';
import type { ThunkApi } from './types';

/**
 * Runs `work` after every earlier write, so that what it reads still holds when it writes, and
 * then refreshes the state. `work` makes its change visible in one batch. Do not nest calls.
 * `onRefreshed` runs before the next write starts.
 */
export function runWrite<Result>(
  api: ThunkApi,
  work: () => Promise<Result>,
  onRefreshed?: () => void,
): Promise<Result> {
  const { cleanupLock, writeQueue } = api.extra;
  return cleanupLock.holdWhile(() =>
    writeQueue.runTask(async () => {
      const result = await work();
      await refreshState(api);
      onRefreshed?.();
      return result;
    }),
  );
}
