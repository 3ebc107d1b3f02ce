import { readContentChunks } from '../../database/contentRepository';
import { listPayloads } from '../../database/payloadRepository';
import { readInputRevision } from '../../database/projectRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import type { RecipeStep } from '../../engine/recipe/types';
import { getEncodedPayload } from '../../models/payload';
import type { RecipePreview } from '../../models/recipePreview';
import type { ThunkContext } from '../core/createThunkContext';
import { defineQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { mapChunksInPool } from '../jobs/mapChunksInPool';
import { listTargets } from '../patches/listTargets';
import type { TargetSelection } from '../state/patchTypes';
import { PreviewCollector } from './PreviewCollector';

type PreviewRequest = { projectId: string; steps: RecipeStep[]; selection: TargetSelection };

async function computePreview(
  context: ThunkContext,
  { projectId, steps, selection }: PreviewRequest,
  signal: AbortSignal,
): Promise<RecipePreview> {
  const { database } = context;
  const schemaPair = await readCurrentSchemaPairReference(database, projectId);
  const targets = listTargets(await listPayloads(database, projectId), selection);
  const isCandidateEmpty = await runSchemaTask(context, schemaPair, 'isCandidateEmpty', {});
  const chunks = mapChunksInPool(
    context,
    readContentChunks(database, targets),
    (workerContext, chunk) =>
      runSchemaTask(workerContext, schemaPair, 'previewPayloads', {
        steps,
        checksValidity: !isCandidateEmpty,
        payloads: chunk.map(getEncodedPayload),
      }),
    { signal, schemaPair },
  );
  const collector = new PreviewCollector(steps.length);
  for await (const chunk of chunks) {
    chunk.forEach(({ item, output }) => collector.addPayload(item.id, output));
  }
  return { ...collector.getPreview(), isCandidateEmpty };
}

export const inputRevisionQuery = defineQuery(
  'inputRevision',
  (projectId: string, { extra }) => readInputRevision(extra.database, projectId),
  { tags: ['Project'], keepUnusedDataFor: Infinity },
);

/**
 * A write waits for the queries of its tables, so this long one names none. `inputRevision`, from
 * `inputRevisionQuery`, stands for the payloads and the schemas instead.
 */
export const recipePreviewQuery = defineQuery(
  'recipePreview',
  (request: PreviewRequest & { inputRevision: number }, { extra, signal }) =>
    // The lock keeps the content of a payload that is replaced during the read.
    extra.cleanupLock.holdWhile(() => computePreview(extra, request, signal)),
);
