import type { Payload } from '../models/payload';
import type { SqlStatement, SqlValue } from '../services/SqlDriver';
import { type Database, getRequiredRow } from './createDatabase';
import { readJsonList } from './readJsonList';

/** The columns that Payload and SnapshotPayload share. */
export const PAYLOAD_COLUMNS = 'id, fileName, sha256, sizeBytes, inspection, updatedAt';

/** Selects PAYLOAD_COLUMNS from a parameter that is a JSON array of payloads, in its order. */
export const PAYLOAD_VALUES_FROM_JSON = `value ->> 'id', value ->> 'fileName', value ->> 'sha256',
  value ->> 'sizeBytes', value -> 'inspection', value ->> 'updatedAt' FROM json_each(?) ORDER BY key`;

/** `source` is Payload or SnapshotPayload, with a WHERE clause. */
export function readPayloadList(
  database: Database,
  source: string,
  params: SqlValue[],
): Promise<Payload[]> {
  const conversions = { inspection: 'json(inspection)' };
  return readJsonList(database, { columns: PAYLOAD_COLUMNS, conversions, source, params });
}

/** In the order in which the payloads were added. */
export function listPayloads(database: Database, projectId: string): Promise<Payload[]> {
  return readPayloadList(database, 'Payload WHERE projectId = ?', [projectId]);
}

export async function readPayload(
  database: Database,
  projectId: string,
  payloadId: string,
): Promise<Payload> {
  return getRequiredRow(
    await readPayloadList(database, 'Payload WHERE projectId = ? AND id = ?', [
      projectId,
      payloadId,
    ]),
  );
}

export function buildInsertPayloads(projectId: string, payloads: Payload[]): SqlStatement {
  return {
    sql: `INSERT INTO Payload (projectId, ${PAYLOAD_COLUMNS}) SELECT ?, ${PAYLOAD_VALUES_FROM_JSON}`,
    params: [projectId, JSON.stringify(payloads)],
  };
}

/** Each of `payloads` is stored already. An upsert finds it by the primary key, without a join. */
export function buildUpdatePayloads(projectId: string, payloads: Payload[]): SqlStatement {
  const { sql, params } = buildInsertPayloads(projectId, payloads);
  return {
    sql: `${sql} ON CONFLICT DO UPDATE SET fileName = excluded.fileName, sha256 = excluded.sha256,
      sizeBytes = excluded.sizeBytes, inspection = excluded.inspection, updatedAt = excluded.updatedAt`,
    params,
  };
}

export function buildDeletePayloads(projectId: string, payloadIds: string[]): SqlStatement {
  return {
    sql: 'DELETE FROM Payload WHERE projectId = ? AND id IN (SELECT value FROM json_each(?))',
    params: [projectId, JSON.stringify(payloadIds)],
  };
}
