import { buildMarkReplayStale } from '../../database/projectRepository';
import { buildSetSchema } from '../../database/schemaRepository';
import type { SchemaSide } from '../../engine/schema/types';
import { type Schema, SCHEMA_SIDES } from '../../models/schema';
import type { SqlStatement } from '../../services/SqlDriver';

/** Points the given sides at stored content. The result is empty when no side would change. */
export function buildSchemaChanges(
  projectId: string,
  currentSchemas: Record<SchemaSide, Schema>,
  shas: Partial<Record<SchemaSide, string>>,
  updatedAt: string,
): SqlStatement[] {
  const changes = SCHEMA_SIDES.flatMap(side => {
    const sha256 = shas[side];
    const isChanged = sha256 !== undefined && sha256 !== currentSchemas[side].sha256;
    return isChanged ? [buildSetSchema(projectId, side, { sha256, updatedAt })] : [];
  });
  return changes.length === 0 ? [] : [...changes, buildMarkReplayStale(projectId, updatedAt)];
}
