import { buildInsertContent } from '../../database/contentRepository';
import { readSchemas } from '../../database/schemaRepository';
import type { SchemaSide } from '../../engine/schema/types';
import type { SqlStatement } from '../../services/SqlDriver';
import { createContent, encodeDocumentText } from '../content/createContent';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runDraftWrite, selectSavedDraftChange } from '../core/runDraftWrite';
import { buildSchemaChanges } from './buildSchemaChanges';

export type SchemaText = { projectId: string; side: SchemaSide; text: string };

export async function buildSaveSchema(
  context: ThunkContext,
  { projectId, side, text }: SchemaText,
): Promise<SqlStatement[]> {
  const content = createContent(context, encodeDocumentText(text, null));
  const schemas = await readSchemas(context.database, projectId);
  const shas = { [side]: content.sha256 };
  return [
    buildInsertContent(content),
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
