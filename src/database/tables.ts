import type { SqlStatement } from '../services/SqlDriver';

export const TABLES = [
  'CleanupCandidate',
  'CleanupCursor',
  'Content',
  'Draft',
  'PastRun',
  'PatchRun',
  'PatchTarget',
  'Payload',
  'Project',
  'Recipe',
  'ReplayCause',
  'ReplayResult',
  'ReplayRun',
  'Review',
  'Scan',
  'Schema',
  'Setting',
  'Snapshot',
  'SnapshotPayload',
] as const;

export type Table = (typeof TABLES)[number];

const WRITTEN_TABLE_NAME = /^(?:INSERT (?:OR REPLACE )?INTO|UPDATE|DELETE FROM) (\w+)/;

/**
 * The table that `sql` names, or all tables for a statement of another form. The tables that a
 * deletion cascades to are not listed: a query of those names their parent table too, unless the
 * parent is Project, whose results leave the cache when the project is closed.
 */
export function listWrittenTables({ sql }: SqlStatement): readonly Table[] {
  const tableName = WRITTEN_TABLE_NAME.exec(sql)?.[1];
  return TABLES.filter(table => tableName === undefined || table === tableName);
}
