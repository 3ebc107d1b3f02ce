import type { SchemaSide } from '../engine/schema/types';
import { FailureError } from '../models/failure';
import { type Schema, SCHEMA_SIDES, type SchemaOrigin, type SchemaOrigins } from '../models/schema';
import type { SqlStatement } from '../services/SqlDriver';
import type { Database } from './createDatabase';

export async function readSchemas(
  database: Database,
  projectId: string,
): Promise<Record<SchemaSide, Schema>> {
  const rows = await database.runQuery<Schema>(
    `SELECT sha256, length(bytes) AS sizeBytes, updatedAt FROM Schema JOIN Content USING (sha256)
      WHERE projectId = ? ORDER BY side`,
    [projectId],
  );
  if (rows.length === 0) {
    throw new FailureError({ code: 'recordNotFound' });
  }
  return { baseline: rows[0], candidate: rows[1] };
}

export function buildSetSchema(
  projectId: string,
  side: SchemaSide,
  schema: Omit<Schema, 'sizeBytes'>,
): SqlStatement {
  // REPLACE would fire no trigger for the earlier content, which cleanup would then never examine.
  return {
    sql: `INSERT INTO Schema (projectId, side, sha256, updatedAt) VALUES (?, ?, ?, ?)
      ON CONFLICT DO UPDATE SET sha256 = excluded.sha256, updatedAt = excluded.updatedAt`,
    params: [projectId, side, schema.sha256, schema.updatedAt],
  };
}

export async function readSchemaOrigins(
  database: Database,
  projectId: string,
): Promise<SchemaOrigins> {
  const rows = await database.runQuery<{ origin: string }>(
    'SELECT origin FROM Schema WHERE projectId = ? ORDER BY side',
    [projectId],
  );
  const [baseline = null, candidate = null] = rows.map(({ origin }) => JSON.parse(origin));
  return { baseline, candidate };
}

/** An origin is no input of a replay, and outlasts edits of the side's text. */
export function buildSetSchemaOrigin(
  projectId: string,
  side: SchemaSide,
  origin: SchemaOrigin | null,
): SqlStatement {
  return {
    sql: 'UPDATE Schema SET origin = ? WHERE projectId = ? AND side = ?',
    params: [JSON.stringify(origin), projectId, side],
  };
}

/** Run it before the side is pointed at `sha256`. It does nothing when that is the side's text. */
export function buildMarkOriginEdited(
  projectId: string,
  side: SchemaSide,
  sha256: string,
): SqlStatement {
  return {
    sql: `UPDATE Schema SET origin = json_set(origin, '$.isEdited', json('true'))
      WHERE projectId = ? AND side = ? AND sha256 <> ? AND origin <> 'null'`,
    params: [projectId, side, sha256],
  };
}

export function buildSetSchemaOrigins(projectId: string, origins: SchemaOrigins): SqlStatement[] {
  return SCHEMA_SIDES.map(side => buildSetSchemaOrigin(projectId, side, origins[side]));
}
