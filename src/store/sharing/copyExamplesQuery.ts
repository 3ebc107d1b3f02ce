import { readContentChunks } from '../../database/contentRepository';
import { listPayloads } from '../../database/payloadRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import {
  getEncodedPayload,
  getPayloadAddress,
  isValidJson,
  type Payload,
} from '../../models/payload';
import type { SchemaPairReference } from '../../models/schema';
import type { CopyExamples } from '../../models/sharing';
import type { ThunkContext } from '../core/createThunkContext';
import { defineTrackedQuery, type ProgressReporter } from '../core/defineTrackedQuery';
import { runSchemaTask } from '../core/runSchemaTask';
import { mapChunksInPool } from '../jobs/mapChunksInPool';
import { reducePayload } from './reducePayload';
import { type ReducedPayload, selectExamples } from './selectExamples';

const MAX_PAYLOADS_PER_CAUSE = 3;

/** `causeKeys` is null when the payload's schema fails closed. */
type ReplayedPayload = { payload: Payload; causeKeys: string[] | null };

/** It replays on its own, so a copy needs no current run. */
async function replayPayloads(
  context: ThunkContext,
  schemaPair: SchemaPairReference,
  payloads: Payload[],
  signal: AbortSignal,
  reportProgress: ProgressReporter,
): Promise<ReplayedPayload[]> {
  const replayed: ReplayedPayload[] = [];
  const chunks = mapChunksInPool(
    context,
    readContentChunks(context.database, payloads),
    (workerContext, chunk) =>
      runSchemaTask(workerContext, schemaPair, 'listPayloadCauses', {
        payloads: chunk.map(getEncodedPayload),
      }),
    { signal, schemaPair },
  );
  for await (const chunk of chunks) {
    chunk.forEach(({ output }) =>
      replayed.push({ payload: payloads[replayed.length], causeKeys: output }),
    );
    reportProgress(replayed.length, payloads.length);
  }
  return replayed;
}

/** Takes the first few payloads of each cause. */
function selectPayloads(replayed: ReplayedPayload[]): ReplayedPayload[] {
  const payloadCounts = new Map<string, number>();
  return replayed.filter(({ causeKeys }) => {
    const neededKeys = (causeKeys ?? []).filter(
      key => (payloadCounts.get(key) ?? 0) < MAX_PAYLOADS_PER_CAUSE,
    );
    neededKeys.forEach(key => payloadCounts.set(key, (payloadCounts.get(key) ?? 0) + 1));
    return neededKeys.length > 0;
  });
}

async function createExample(
  context: ThunkContext,
  schemaPair: SchemaPairReference,
  payload: Payload,
  signal: AbortSignal,
  reportProgress: ProgressReporter,
): Promise<ReducedPayload['example'] | null> {
  const address = await runSchemaTask(context, schemaPair, 'neutralizeAddress', {
    address: getPayloadAddress(payload),
  });
  if (address === null) {
    return null;
  }
  // The verdict is confirmed with the address that the copy has.
  const source = { schemaPair, payloadSha: payload.sha256, address };
  const result = await reducePayload(context, source, signal, reportProgress);
  if (!result.ok) {
    return null;
  }
  const { text, verdict, errors, marks, route } = result.example;
  return { text, verdict, errors, marks, route, address, source };
}

function countCauses(items: Pick<ReplayedPayload, 'causeKeys'>[]): number {
  return new Set(items.flatMap(({ causeKeys }) => causeKeys ?? [])).size;
}

/** As for `recipePreviewQuery`, `inputRevision` stands for the payloads and the schemas. */
export const copyExamplesQuery = defineTrackedQuery(
  'copyExamples',
  async (
    { projectId }: { projectId: string; inputRevision: number },
    { extra, signal },
    reportProgress,
  ): Promise<CopyExamples> => {
    const schemaPair = await readCurrentSchemaPairReference(extra.database, projectId);
    const payloads = (await listPayloads(extra.database, projectId))
      .filter(isValidJson)
      .sort((left, right) => left.sizeBytes - right.sizeBytes);
    // The replay is the first half of the progress, and the examples are the second.
    const replayed = await replayPayloads(
      extra,
      schemaPair,
      payloads,
      signal,
      (count, totalCount) => reportProgress(count, 2 * totalCount),
    );
    const selected = selectPayloads(replayed);
    const reduced: ReducedPayload[] = [];
    for (const [index, { payload, causeKeys }] of selected.entries()) {
      const example = await createExample(extra, schemaPair, payload, signal, (count, totalCount) =>
        reportProgress(selected.length + index + count / totalCount, 2 * selected.length),
      );
      if (example !== null) {
        reduced.push({ example, causeKeys: causeKeys ?? [] });
      }
    }
    return {
      examples: selectExamples(reduced),
      missingCauseCount: countCauses(selected) - countCauses(reduced),
      uncheckedCount: replayed.filter(({ causeKeys }) => causeKeys === null).length,
      schemaIdentifiers: await runSchemaTask(extra, schemaPair, 'listSchemaIdentifiers', {}),
    };
  },
);
