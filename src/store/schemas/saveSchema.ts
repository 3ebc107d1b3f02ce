import { buildInsertContent } from '../../database/contentRepository';
import { readSchemas } from '../../database/schemaRepository';
import type { SchemaSide } from '../../engine/schema/types';
import { createContent, encodeDocumentText } from '../content/createContent';
import { createActionThunk } from '../createAppThunk';
import { discardSavedDraft } from '../drafts/discardDrafts';
import { runWrite } from '../runWrite';
import { buildSchemaChanges } from './buildSchemaChanges';

type SaveSchemaArguments = { projectId: string; side: SchemaSide; text: string };

export const saveSchema = createActionThunk(
  'schemas/saveSchema',
  async ({ projectId, side, text }: SaveSchemaArguments, api) => {
    const { clock, database } = api.extra;
    await runWrite(api, async () => {
      const content = createContent(api.extra, encodeDocumentText(text, null));
      const schemas = await readSchemas(database, projectId);
      const shas = { [side]: content.sha256 };
      await database.runBatch([
        buildInsertContent(content),
        ...buildSchemaChanges(projectId, schemas, shas, clock.getIsoTimestamp()),
      ]);
    });
    await discardSavedDraft(api, { projectId, draftKey: `schema:${side}`, text });
  },
);
