import {
  buildSetSchemaOrigin,
  buildSetSchemaOrigins,
  readSchemaOrigins,
  readSchemas,
} from '../../database/schemaRepository';
import type { SchemaSide } from '../../engine/schema/types';
import type { DraftKey, EditorDraft } from '../../models/editorDraft';
import type { SchemaOrigin } from '../../models/schema';
import type { ProjectSchemaOptions } from '../../models/schemaOptions';
import type { SqlStatement } from '../../services/SqlDriver';
import { createActionThunk, rethrowFailure } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runDraftWrite } from '../core/runDraftWrite';
import { selectDraftText } from '../state/draftsSlice';
import type { SideSource } from '../state/schemaImportTypes';
import { buildSaveSchema, buildSchemaChanges, saveSchema } from './saveSchema';
import { buildOptionChanges } from './updateSchemaOptions';

// Each of these pairs a change of the saved schemas with its effect on the drafts.

type SchemaAddress = { projectId: string; side: SchemaSide };

const SCHEMA_DRAFT_KEYS: DraftKey[] = ['schema:baseline', 'schema:candidate'];

/** Gives each side the saved text and the origin of the side that `sources` names for it. */
async function buildRearrangeSchemas(
  { clock, database }: ThunkContext,
  projectId: string,
  sources: Record<SchemaSide, SchemaSide>,
): Promise<SqlStatement[]> {
  const schemas = await readSchemas(database, projectId);
  const shas = {
    baseline: schemas[sources.baseline].sha256,
    candidate: schemas[sources.candidate].sha256,
  };
  const origins = await readSchemaOrigins(database, projectId);
  return [
    ...buildSchemaChanges(projectId, schemas, shas, clock.getIsoTimestamp()),
    ...buildSetSchemaOrigins(projectId, {
      baseline: origins[sources.baseline],
      candidate: origins[sources.candidate],
    }),
  ];
}

export const saveSchemaDraft = createActionThunk(
  'schemas/saveSchemaDraft',
  async ({ projectId, side }: SchemaAddress, { dispatch, getState }) => {
    const text = selectDraftText(getState(), { projectId, draftKey: `schema:${side}` });
    if (text !== undefined) {
      await dispatch(saveSchema({ projectId, side, text })).unwrap().catch(rethrowFailure);
    }
  },
);

type SchemaReplacement = SchemaAddress &
  SideSource & {
    origin?: SchemaOrigin;
    /** The options that the user accepted with the import. The project keeps its others. */
    schemaOptions?: Partial<ProjectSchemaOptions>;
  };

/** The side's draft is discarded only once its replacement is stored. */
export const replaceSchema = createActionThunk(
  'schemas/replaceSchema',
  (schema: SchemaReplacement, api) =>
    runDraftWrite(api, async commit => {
      const { projectId, side, origin = null, schemaOptions } = schema;
      const statements = [
        ...(await buildSaveSchema(api.extra, schema)),
        buildSetSchemaOrigin(projectId, side, origin),
        ...(schemaOptions
          ? await buildOptionChanges(api.extra, projectId, () => schemaOptions)
          : []),
      ];
      await commit(statements, { projectId, draftKeys: [`schema:${side}`] });
    }),
);

/** Copies the saved baseline and discards the candidate's draft. The baseline keeps its draft. */
export const replaceCandidateWithBaseline = createActionThunk(
  'schemas/replaceCandidateWithBaseline',
  ({ projectId }: { projectId: string }, api) =>
    runDraftWrite(api, async commit => {
      const sources = { baseline: 'baseline', candidate: 'baseline' } as const;
      const statements = await buildRearrangeSchemas(api.extra, projectId, sources);
      await commit(statements, { projectId, draftKeys: ['schema:candidate'] });
    }),
);

/** Each draft follows its schema to the other side. */
export const swapSchemasAndDrafts = createActionThunk(
  'schemas/swapSchemasAndDrafts',
  ({ projectId }: { projectId: string }, api) =>
    runDraftWrite(api, async commit => {
      const sources = { baseline: 'candidate', candidate: 'baseline' } as const;
      const statements = await buildRearrangeSchemas(api.extra, projectId, sources);
      const addedDrafts = SCHEMA_DRAFT_KEYS.flatMap((draftKey, index): EditorDraft[] => {
        const sourceKey = SCHEMA_DRAFT_KEYS[1 - index];
        const text = selectDraftText(api.getState(), { projectId, draftKey: sourceKey });
        return text === undefined ? [] : [{ projectId, draftKey, text }];
      });
      await commit(statements, { projectId, draftKeys: SCHEMA_DRAFT_KEYS, addedDrafts });
    }),
);
