import type { Database } from './createDatabase';

const TABLES_WITH_STAGING = ['Project', 'ReplayRun', 'PatchRun'];

const CONTENT_REFERENCES = [
  ['Payload', 'sha256'],
  ['ReplayResult', 'payloadSha'],
  ['SnapshotPayload', 'sha256'],
  ['PatchTarget', 'patchSha'],
  ['PatchTarget', 'inverseSha'],
  ['PatchTarget', 'operationsSha'],
  ['PatchRun', 'patchSha'],
  ['Schema', 'sha256'],
  ['ReplayRun', 'baselineSha'],
  ['ReplayRun', 'candidateSha'],
  ['Snapshot', 'baselineSha'],
  ['Snapshot', 'candidateSha'],
];

const IS_UNREFERENCED = CONTENT_REFERENCES.map(
  ([table, column]) => `NOT EXISTS (SELECT 1 FROM ${table} WHERE ${column} = Content.sha256)`,
).join(' AND ');

/** Deletes invisible rows and unreferenced content. Call it only while no action is running. */
export function deleteUnreachableRows(database: Database): Promise<void> {
  return database.runBatch([
    ...TABLES_WITH_STAGING.map(table => ({ sql: `DELETE FROM ${table} WHERE NOT isVisible` })),
    { sql: `DELETE FROM Content WHERE ${IS_UNREFERENCED}` },
  ]);
}

/** Empties every table. With `secure_delete` on, SQLite overwrites the rows in the same batch. */
export function deleteAllRows(database: Database): Promise<void> {
  return database.runBatch(
    ['Project', 'Content', 'Setting'].map(table => ({ sql: `DELETE FROM ${table}` })),
  );
}

/**
 * Rewrites a file without projects, which drops fragments that earlier page splits left behind.
 * Never rejects: the rows are deleted already, and the next launch tries again.
 */
export async function compactEmptyDatabase(database: Database): Promise<void> {
  try {
    const projects = await database.runQuery('SELECT 1 FROM Project LIMIT 1');
    if (projects.length === 0) {
      await database.runQuery('VACUUM');
    }
  } catch {
    // VACUUM needs free storage for its journal.
  }
}
