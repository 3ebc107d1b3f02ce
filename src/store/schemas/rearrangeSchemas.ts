import { readSchemas } from '../../database/schemaRepository';
import type { SchemaSide } from '../../engine/schema/types';
import { createActionThunk } from '../createAppThunk';
import { runWrite } from '../runWrite';
import type { ThunkApi } from '../types';
import { buildSchemaChanges } from './buildSchemaChanges';

/** Gives each side the saved text of the side that `sources` names for it. Drafts stay. */
function rearrangeSchemas(
  api: ThunkApi,
  projectId: string,
  sources: Record<SchemaSide, SchemaSide>,
): Promise<void> {
  return runWrite(api, async () => {
    const { clock, database } = api.extra;
    const schemas = await readSchemas(database, projectId);
    const shas = {
      baseline: schemas[sources.baseline].sha256,
      candidate: schemas[sources.candidate].sha256,
    };
    await database.runBatch(buildSchemaChanges(projectId, schemas, shas, clock.getIsoTimestamp()));
  });
}

export const copyBaselineToCandidate = createActionThunk(
  'schemas/copyBaselineToCandidate',
  ({ projectId }: { projectId: string }, api) =>
    rearrangeSchemas(api, projectId, { baseline: 'baseline', candidate: 'baseline' }),
);

export const swapSchemas = createActionThunk(
  'schemas/swapSchemas',
  ({ projectId }: { projectId: string }, api) =>
    rearrangeSchemas(api, projectId, { baseline: 'candidate', candidate: 'baseline' }),
);
