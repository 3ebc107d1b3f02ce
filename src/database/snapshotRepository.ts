import { encodeReview, type Review } from '../models/acceptance';
import type { OutcomeRecord } from '../models/outcomeRecord';
import type { Payload } from '../models/payload';
import { encodeSchemaOptions } from '../models/schemaOptions';
import type { ListedSnapshot, Snapshot } from '../models/snapshot';
import type { SqlStatement } from '../services/SqlDriver';
import { type Database, getRequiredRow } from './createDatabase';
import {
  encodePayloads,
  PAYLOAD_COLUMNS,
  PAYLOAD_VALUES_FROM_JSON,
  readPayloadList,
} from './payloadRepository';
import { SELECT_ENCODED_REVIEW } from './reviewRepository';

export type SnapshotAddress = { projectId: string; snapshotId: string };

type SnapshotRow = Omit<Snapshot, 'schemaOptions' | 'schemaOrigins' | 'outcome'> & {
  schemaOrigins: string;
  schemaOptions: string;
  outcome: string;
  acceptanceCount: number;
  hasNote: number;
  equalsCurrentState: number;
};

/** All but the review. */
export const SNAPSHOT_COLUMNS = `id, label, createdAt, baselineSha, candidateSha, corpusSha,
  schemaOptions, schemaOrigins, payloadCount, outcome`;

// corpusSha ignores payload IDs, file names and addresses, so the rows themselves are compared.
// CASE stops at the first false condition.
const EQUALS_CURRENT_STATE = `CASE WHEN
  baselineSha = (SELECT sha256 FROM Schema WHERE projectId = ?1 AND side = 'baseline')
  AND candidateSha = (SELECT sha256 FROM Schema WHERE projectId = ?1 AND side = 'candidate')
  AND schemaOptions = (SELECT schemaOptions FROM Project WHERE id = ?1)
  AND NOT EXISTS (SELECT 1 FROM Schema WHERE projectId = ?1
    AND origin ->> 'fileName' IS NOT schemaOrigins -> side ->> 'fileName')
  AND payloadCount = (SELECT count(*) FROM Payload WHERE projectId = ?1)
  AND review = ${SELECT_ENCODED_REVIEW}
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
    `SELECT ${SNAPSHOT_COLUMNS}, json_array_length(review, '$.acceptances') AS acceptanceCount,
      review ->> 'note' != '' AS hasNote, ${EQUALS_CURRENT_STATE} AS equalsCurrentState
      FROM Snapshot WHERE projectId = ?1 ORDER BY createdAt DESC, rowid DESC`,
    [projectId],
  );
  return rows.map(row => ({
    ...row,
    schemaOptions: JSON.parse(row.schemaOptions),
    schemaOrigins: JSON.parse(row.schemaOrigins),
    outcome: JSON.parse(row.outcome),
    hasNote: row.hasNote === 1,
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

export async function readSnapshotReview(
  database: Database,
  { projectId, snapshotId }: SnapshotAddress,
): Promise<Review> {
  const rows = await database.runQuery<{ review: string }>(
    'SELECT review FROM Snapshot WHERE projectId = ? AND id = ?',
    [projectId, snapshotId],
  );
  return JSON.parse(getRequiredRow(rows).review);
}

export function buildInsertSnapshot(
  projectId: string,
  snapshot: Snapshot & { review: Review },
): SqlStatement {
  return {
    sql: `INSERT INTO Snapshot (projectId, ${SNAPSHOT_COLUMNS}, review)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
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
      JSON.stringify(snapshot.outcome),
      encodeReview(snapshot.review),
    ],
  };
}

export function buildSetSnapshotOutcome(
  { projectId, snapshotId }: SnapshotAddress,
  outcome: OutcomeRecord | null,
): SqlStatement {
  return {
    sql: 'UPDATE Snapshot SET outcome = ? WHERE projectId = ? AND id = ?',
    params: [JSON.stringify(outcome), projectId, snapshotId],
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
