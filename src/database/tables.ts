import type { SqlStatement } from '../services/SqlDriver';

export const TABLES = [
  'CleanupCandidate',
  'Content',
  'Draft',
  'PatchRun',
  'PatchTarget',
  'Payload',
  'Project',
  'ReplayCause',
  'ReplayResult',
  'ReplayRun',
  'Schema',
  'Setting',
  'Snapshot',
  'SnapshotPayload',
] as const;

export type Table = (typeof TABLES)[number];

const WRITTEN_TABLE_NAME = /^(?:INSERT (?:OR REPLACE )?INTO|UPDATE|DELETE FROM) (\w+)/;

/** The table that `sql` names. A deletion also cascades to the tables of the row's children. */
export function findWrittenTable({ sql }: SqlStatement): Table | undefined {
  const tableName = WRITTEN_TABLE_NAME.exec(sql)?.[1];
  return TABLES.find(table => table === tableName);
}
