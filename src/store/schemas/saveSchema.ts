import { buildInsertContent } from '../../database/contentRepository';
import { buildMarkReplayStale } from '../../database/projectRepository';
import {
  buildMarkOriginEdited,
  buildSetSchema,
  readSchemas,
} from '../../database/schemaRepository';
import type { SchemaSide } from '../../engine/schema/types';
import { type Schema, SCHEMA_SIDES } from '../../models/schema';
import type { SqlStatement } from '../../services/SqlDriver';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runDraftWrite, selectSavedDraftChange } from '../core/runDraftWrite';
import { createSideContent } from '../schemaImport/createSideContent';
import type { SideSource } from '../state/schemaImportTypes';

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

type SchemaText = { projectId: string; side: SchemaSide; text: string };

export async function buildSaveSchema(
  context: ThunkContext,
  { projectId, side, ...source }: { projectId: string; side: SchemaSide } & SideSource,
): Promise<SqlStatement[]> {
  const content = await createSideContent(context, source);
  const schemas = await readSchemas(context.database, projectId);
  const shas = { [side]: content.sha256 };
  return [
    buildInsertContent(content),
    buildMarkOriginEdited(projectId, side, content.sha256),
    ...buildSchemaChanges(projectId, schemas, shas, context.clock.getIsoTimestamp()),
  ];
}

export const saveSchema = createActionThunk('schemas/saveSchema', (schema: SchemaText, api) =>
  runDraftWrite(api, async commit => {
    const { projectId, side, text } = schema;
    await commit(
      await buildSaveSchema(api.extra, schema),
      selectSavedDraftChange(api.getState(), { projectId, draftKey: `schema:${side}`, text }),
    );
  }),
);
