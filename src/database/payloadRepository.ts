import type { Assignment } from '../engine/api/types';
import { encodeAssignment, getPayloadAddress, type Payload } from '../models/payload';
import type { SqlStatement, SqlValue } from '../services/SqlDriver';
import { type Database, getRequiredRow } from './createDatabase';
import { readJsonList } from './readJsonList';

/** The columns that Payload and SnapshotPayload share. */
export const PAYLOAD_COLUMNS =
  'id, fileName, sha256, sizeBytes, inspection, updatedAt, exchange, assignment';

/** Selects PAYLOAD_COLUMNS from a parameter that `encodePayloads` returned, in its order. */
export const PAYLOAD_VALUES_FROM_JSON = `value ->> 'id', value ->> 'fileName', value ->> 'sha256',
  value ->> 'sizeBytes', value -> 'inspection', value ->> 'updatedAt', value ->> 'exchange',
  value ->> 'assignment' FROM json_each(?) ORDER BY key`;

export function encodePayloads(payloads: Payload[]): string {
  return JSON.stringify(
    payloads.map(payload =>
      payload.assignment
        ? { ...payload, assignment: encodeAssignment(payload.assignment) }
        : payload,
    ),
  );
}

/** `source` is Payload or SnapshotPayload, with a WHERE clause. */
export async function readPayloadList(
  database: Database,
  source: string,
  params: SqlValue[],
): Promise<Payload[]> {
  const conversions = {
    inspection: 'json(inspection)',
    exchange: 'json(exchange)',
    assignment: 'json(assignment)',
  };
  const query = { columns: PAYLOAD_COLUMNS, conversions, source, params };
  const rows = await readJsonList<Payload>(database, query);
  // A NULL column arrives as null, and becomes an absent member.
  return rows.map(({ exchange, assignment, ...payload }) =>
    Object.assign(payload, getPayloadAddress({ exchange, assignment })),
  );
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
    params: [projectId, encodePayloads(payloads)],
  };
}

/**
 * Each of `payloads` is stored already, and keeps its stored exchange and assignment. An upsert finds
 * it by the primary key, without a join.
 */
export function buildUpdatePayloads(projectId: string, payloads: Payload[]): SqlStatement {
  const { sql, params } = buildInsertPayloads(projectId, payloads);
  return {
    sql: `${sql} ON CONFLICT DO UPDATE SET fileName = excluded.fileName, sha256 = excluded.sha256,
      sizeBytes = excluded.sizeBytes, inspection = excluded.inspection, updatedAt = excluded.updatedAt`,
    params,
  };
}

export function buildAssignPayloads(
  projectId: string,
  payloadIds: string[],
  assignment: Assignment | null,
): SqlStatement {
  return {
    sql: `UPDATE Payload SET assignment = ?
      WHERE projectId = ? AND id IN (SELECT value FROM json_each(?))`,
    params: [encodeAssignment(assignment), projectId, JSON.stringify(payloadIds)],
  };
}

export function buildDeletePayloads(projectId: string, payloadIds: string[]): SqlStatement {
  return {
    sql: 'DELETE FROM Payload WHERE projectId = ? AND id IN (SELECT value FROM json_each(?))',
    params: [projectId, JSON.stringify(payloadIds)],
  };
}
