import { MARK_CONTENT_EXAMINED } from './createCleanupLock';
import type { Database } from './createDatabase';

/** Empties every table. With `secure_delete` on, SQLite overwrites the rows in the same batch. */
export function deleteAllRows(database: Database): Promise<void> {
  return database.runBatch([
    ...['Project', 'Content', 'Setting'].map(table => ({ sql: `DELETE FROM ${table}` })),
    ...MARK_CONTENT_EXAMINED,
  ]);
}

/**
 * Rewrites a file without projects, which drops fragments that earlier page splits left behind.
 * Never rejects: the rows are deleted already, and the next launch tries again.
 */
export async function compactEmptyDatabase(database: Database): Promise<void> {
  try {
    // Every project has content. VACUUM can renumber rowids, which CleanupCursor depends on.
    const contents = await database.runQuery('SELECT 1 FROM Content LIMIT 1');
    if (contents.length === 0) {
      await database.runQuery('VACUUM');
    }
  } catch {
    // VACUUM needs free storage for its journal.
  }
}
