import type { SqlStatement } from '../services/SqlDriver';
import type { Database } from './createDatabase';

const TABLES_WITH_STAGING = ['Project', 'ReplayRun', 'PatchRun'];

/** Ends every batch that deletes content, because SQLite reuses the highest rowids. */
export const MARK_CONTENT_EXAMINED: SqlStatement[] = [
  { sql: 'DELETE FROM CleanupCandidate' },
  {
    sql: 'UPDATE CleanupCursor SET lastContentRowid = coalesce((SELECT max(rowid) FROM Content), 0)',
  },
];

export type CleanupLock = {
  /**
   * Keeps staged rows and unreferenced content while `work` runs. When the last holder ends, for
   * any reason, they are deleted. That is how a cancelled or failed action stores nothing.
   */
  holdWhile<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Resolves once no holder is left and the cleanup has run. */
  waitUntilReleased(): Promise<void>;
};

async function needsCleanup(database: Database): Promise<boolean> {
  const sources = [
    'UnexaminedContent',
    ...TABLES_WITH_STAGING.map(table => `${table} WHERE NOT isVisible`),
  ];
  const selects = sources.map(source => `SELECT 1 FROM ${source}`);
  const rows = await database.runQuery(`${selects.join(' UNION ALL ')} LIMIT 1`);
  return rows.length > 0;
}

function deleteUnreachableRows(database: Database): Promise<void> {
  return database.runBatch([
    ...TABLES_WITH_STAGING.map(table => ({ sql: `DELETE FROM ${table} WHERE NOT isVisible` })),
    { sql: 'DELETE FROM Content WHERE sha256 IN UnreferencedContent' },
    ...MARK_CONTENT_EXAMINED,
  ]);
}

export function createCleanupLock(database: Database): CleanupLock {
  const holders = new Set<Promise<unknown>>();
  let lastCleanup = Promise.resolve();

  async function runCleanup(): Promise<void> {
    // A holder that has started during the query runs the cleanup when it ends.
    if ((await needsCleanup(database)) && holders.size === 0) {
      await deleteUnreachableRows(database);
    }
  }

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
          lastCleanup = runCleanup().catch(() => undefined);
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
