import { deleteUnreachableRows } from './cleanup';
import type { Database } from './createDatabase';

export type CleanupLock = {
  /**
   * Keeps staged rows and unreferenced content while `work` runs. When the last holder ends, for
   * any reason, they are deleted. That is how a cancelled or failed action stores nothing.
   */
  holdWhile<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Resolves once no holder is left and the cleanup has run. */
  waitUntilReleased(): Promise<void>;
};

export function createCleanupLock(database: Database): CleanupLock {
  const holders = new Set<Promise<unknown>>();
  let lastCleanup = Promise.resolve();

  return {
    async holdWhile(work) {
      const holder = work();
      holders.add(holder);
      try {
        return await holder;
      } finally {
        holders.delete(holder);
        if (holders.size === 0) {
          // No query sees these rows, and the next action or launch retries a failed cleanup.
          lastCleanup = deleteUnreachableRows(database).catch(() => undefined);
        }
      }
    },
    async waitUntilReleased() {
      while (holders.size > 0) {
        await Promise.allSettled(holders);
      }
      await lastCleanup;
    },
  };
}
