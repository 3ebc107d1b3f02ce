import type { SchemaSide } from '../engine/schema/types';
import { FailureError } from '../models/failure';
import type { Schema } from '../models/schema';
import type { SqlStatement } from '../services/SqlDriver';
import type { Database } from './createDatabase';

export async function readSchemas(
  database: Database,
  projectId: string,
): Promise<Record<SchemaSide, Schema>> {
  const rows = await database.runQuery<Schema>(
    'SELECT sha256, updatedAt FROM Schema WHERE projectId = ? ORDER BY side',
    [projectId],
  );
  if (rows.length === 0) {
    throw new FailureError({ code: 'recordNotFound' });
  }
  return { baseline: rows[0], candidate: rows[1] };
}

export function buildSetSchema(projectId: string, side: SchemaSide, schema: Schema): SqlStatement {
  // REPLACE would fire no trigger for the earlier content, which cleanup would then never examine.
  return {
    sql: `INSERT INTO Schema (projectId, side, sha256, updatedAt) VALUES (?, ?, ?, ?)
      ON CONFLICT DO UPDATE SET sha256 = excluded.sha256, updatedAt = excluded.updatedAt`,
    params: [projectId, side, schema.sha256, schema.updatedAt],
  };
}
