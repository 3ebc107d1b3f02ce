import type { Payload } from '../models/payload';
import { encodeSchemaOptions } from '../models/schemaOptions';
import type { ListedSnapshot, Snapshot } from '../models/snapshot';
import type { SqlStatement } from '../services/SqlDriver';
import type { Database } from './createDatabase';
import {
  encodePayloads,
  PAYLOAD_COLUMNS,
  PAYLOAD_VALUES_FROM_JSON,
  readPayloadList,
} from './payloadRepository';

export type SnapshotAddress = { projectId: string; snapshotId: string };

type SnapshotRow = Omit<Snapshot, 'schemaOptions' | 'schemaOrigins'> & {
  schemaOrigins: string;
  schemaOptions: string;
  equalsCurrentState: number;
};

export const SNAPSHOT_COLUMNS =
  'id, label, createdAt, baselineSha, candidateSha, corpusSha, schemaOptions, schemaOrigins, payloadCount';

// corpusSha ignores payload IDs, file names and addresses, so the rows themselves are compared.
// CASE stops at the first false condition.
const EQUALS_CURRENT_STATE = `CASE WHEN
  baselineSha = (SELECT sha256 FROM Schema WHERE projectId = ?1 AND side = 'baseline')
  AND candidateSha = (SELECT sha256 FROM Schema WHERE projectId = ?1 AND side = 'candidate')
  AND schemaOptions = (SELECT schemaOptions FROM Project WHERE id = ?1)
  AND payloadCount = (SELECT count(*) FROM Payload WHERE projectId = ?1)
  AND NOT EXISTS (
    SELECT 1 FROM SnapshotPayload LEFT JOIN Payload USING (projectId, id, fileName, sha256)
    WHERE SnapshotPayload.projectId = ?1 AND snapshotId = Snapshot.id AND (Payload.rowid IS NULL
      OR Payload.exchange IS NOT SnapshotPayload.exchange
      OR Payload.assignment IS NOT SnapshotPayload.assignment)
  ) THEN 1 ELSE 0 END`;

/** The newest snapshot comes first. Each may be compared with the whole corpus. */
export async function listSnapshots(
  database: Database,
  projectId: string,
): Promise<ListedSnapshot[]> {
  const rows = await database.runQuery<SnapshotRow>(
    `SELECT ${SNAPSHOT_COLUMNS}, ${EQUALS_CURRENT_STATE} AS equalsCurrentState
      FROM Snapshot WHERE projectId = ?1 ORDER BY createdAt DESC, rowid DESC`,
    [projectId],
  );
  return rows.map(row => ({
    ...row,
    schemaOptions: JSON.parse(row.schemaOptions),
    schemaOrigins: JSON.parse(row.schemaOrigins),
    equalsCurrentState: row.equalsCurrentState === 1,
  }));
}

export async function countSnapshots(database: Database, projectId: string): Promise<number> {
  const [{ snapshotCount }] = await database.runQuery<{ snapshotCount: number }>(
    'SELECT count(*) AS snapshotCount FROM Snapshot WHERE projectId = ?',
    [projectId],
  );
  return snapshotCount;
}

export function listSnapshotPayloads(
  database: Database,
  { projectId, snapshotId }: SnapshotAddress,
): Promise<Payload[]> {
  return readPayloadList(database, 'SnapshotPayload WHERE projectId = ? AND snapshotId = ?', [
    projectId,
    snapshotId,
  ]);
}

export function buildInsertSnapshot(projectId: string, snapshot: Snapshot): SqlStatement {
  return {
    sql: `INSERT INTO Snapshot (projectId, ${SNAPSHOT_COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [
      projectId,
      snapshot.id,
      snapshot.label,
      snapshot.createdAt,
      snapshot.baselineSha,
      snapshot.candidateSha,
      snapshot.corpusSha,
      encodeSchemaOptions(snapshot.schemaOptions),
      JSON.stringify(snapshot.schemaOrigins),
      snapshot.payloadCount,
    ],
  };
}

export function buildInsertSnapshotPayloads(
  { projectId, snapshotId }: SnapshotAddress,
  payloads: Payload[],
): SqlStatement {
  return {
    sql: `INSERT INTO SnapshotPayload (projectId, snapshotId, ${PAYLOAD_COLUMNS})
      SELECT ?, ?, ${PAYLOAD_VALUES_FROM_JSON}`,
    params: [projectId, snapshotId, encodePayloads(payloads)],
  };
}

export function buildCopyCorpusToSnapshot({
  projectId,
  snapshotId,
}: SnapshotAddress): SqlStatement {
  return {
    sql: `INSERT INTO SnapshotPayload (projectId, snapshotId, ${PAYLOAD_COLUMNS})
      SELECT projectId, ?, ${PAYLOAD_COLUMNS} FROM Payload WHERE projectId = ? ORDER BY rowid`,
    params: [snapshotId, projectId],
  };
}

export function buildReplaceCorpus({ projectId, snapshotId }: SnapshotAddress): SqlStatement[] {
  return [
    { sql: 'DELETE FROM Payload WHERE projectId = ?', params: [projectId] },
    {
      sql: `INSERT INTO Payload (projectId, ${PAYLOAD_COLUMNS})
        SELECT projectId, ${PAYLOAD_COLUMNS} FROM SnapshotPayload
        WHERE projectId = ? AND snapshotId = ? ORDER BY rowid`,
      params: [projectId, snapshotId],
    },
  ];
}

export function buildDeleteSnapshot({ projectId, snapshotId }: SnapshotAddress): SqlStatement {
  return {
    sql: 'DELETE FROM Snapshot WHERE projectId = ? AND id = ?',
    params: [projectId, snapshotId],
  };
}
