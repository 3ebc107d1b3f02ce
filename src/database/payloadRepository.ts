import type { Payload } from '../models/payload';
import type { SqlStatement, SqlValue } from '../services/SqlDriver';
import { type Database, getRequiredRow } from './createDatabase';

export type PayloadRow = Omit<Payload, 'inspection'> & { inspection: string };

/** The columns that Payload and SnapshotPayload share, in the order of `encodePayload`. */
export const PAYLOAD_COLUMNS = 'id, fileName, sha256, sizeBytes, inspection, updatedAt';

export function encodePayload(payload: Payload): SqlValue[] {
  const { id, fileName, sha256, sizeBytes, inspection, updatedAt } = payload;
  return [id, fileName, sha256, sizeBytes, JSON.stringify(inspection), updatedAt];
}

export function decodePayload(row: PayloadRow): Payload {
  return { ...row, inspection: JSON.parse(row.inspection) };
}

/** In the order in which the payloads were added. */
export async function listPayloads(database: Database, projectId: string): Promise<Payload[]> {
  const rows = await database.runQuery<PayloadRow>(
    `SELECT ${PAYLOAD_COLUMNS} FROM Payload WHERE projectId = ? ORDER BY rowid`,
    [projectId],
  );
  return rows.map(decodePayload);
}

export async function readPayload(
  database: Database,
  projectId: string,
  payloadId: string,
): Promise<Payload> {
  const rows = await database.runQuery<PayloadRow>(
    `SELECT ${PAYLOAD_COLUMNS} FROM Payload WHERE projectId = ? AND id = ?`,
    [projectId, payloadId],
  );
  return decodePayload(getRequiredRow(rows));
}

export function buildInsertPayload(projectId: string, payload: Payload): SqlStatement {
  return {
    sql: `INSERT INTO Payload (projectId, ${PAYLOAD_COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?)`,
    params: [projectId, ...encodePayload(payload)],
  };
}

export function buildUpdatePayload(projectId: string, payload: Payload): SqlStatement {
  return {
    sql: `UPDATE Payload SET fileName = ?3, sha256 = ?4, sizeBytes = ?5, inspection = ?6,
      updatedAt = ?7 WHERE projectId = ?1 AND id = ?2`,
    params: [projectId, ...encodePayload(payload)],
  };
}

export function buildDeletePayloads(projectId: string, payloadIds: string[]): SqlStatement {
  return {
    sql: 'DELETE FROM Payload WHERE projectId = ? AND id IN (SELECT value FROM json_each(?))',
    params: [projectId, JSON.stringify(payloadIds)],
  };
}
