import { readContentChunks } from '../../database/contentRepository';
import { listPayloads } from '../../database/payloadRepository';
import { FailureError } from '../../models/failure';
import { getEncodedPayload, type Payload } from '../../models/payload';
import type { PatchOutput } from '../../worker/patchTasks';
import type { ThunkContext } from '../core/createThunkContext';
import { runSchemaTask } from '../core/runSchemaTask';
import { mapChunksInPool } from '../jobs/mapChunksInPool';
import type { Job } from '../jobs/runJob';
import type { PreparedPatch } from './preparePatch';
import { runInverses } from './runInverses';

/** `isProven` is true when the inverse turns the result into bytes with the payload's SHA-256. */
type ProvenOutput = PatchOutput & { isProven: boolean };

export type PatchedTarget = ProvenOutput & { payload: Payload };

type PatchTargetsOptions = Pick<PreparedPatch, 'patch' | 'schemaPair'> & {
  projectId: string;
  payloadIds: string[];
  includesVerdicts: boolean;
};

/** The proof runs on the very bytes that would be stored, as Apply inverse later does. */
async function proveInverses(
  context: ThunkContext,
  payloads: Payload[],
  outputs: PatchOutput[],
): Promise<ProvenOutput[]> {
  const provenOutputs = outputs.map(output => ({ ...output, isProven: false }));
  const documents = outputs.flatMap(({ result }, index) =>
    result.ok ? [{ index, bytes: result.resultBytes, inverseBytes: result.inverseBytes }] : [],
  );
  for await (const restorations of mapChunksInPool(context, [documents], runInverses)) {
    for (const { item, output } of restorations) {
      provenOutputs[item.index].isProven =
        output !== null && context.hasher.computeSha256(output) === payloads[item.index].sha256;
    }
  }
  return provenOutputs;
}

/** Patches and proves the targets in bounded chunks, in corpus order. It stores nothing. */
export async function* patchTargets(
  context: ThunkContext,
  job: Job,
  { projectId, payloadIds, patch, schemaPair, includesVerdicts }: PatchTargetsOptions,
): AsyncGenerator<PatchedTarget[]> {
  const { database } = context;
  const targetIds = new Set(payloadIds);
  const payloads = (await listPayloads(database, projectId)).filter(({ id }) => targetIds.has(id));
  if (payloads.length === 0) {
    throw new FailureError({ code: 'invalidInput', reason: 'Choose at least one payload.' });
  }

  /** Answers for a prefix of `chunk`. */
  async function patchChunk(
    workerContext: ThunkContext,
    chunk: (Payload & { bytes: Uint8Array })[],
  ): Promise<ProvenOutput[]> {
    const outputs = await runSchemaTask(workerContext, schemaPair, 'patchPayloads', {
      patch,
      includesVerdicts,
      payloads: chunk.map(getEncodedPayload),
    });
    return proveInverses(workerContext, chunk, outputs);
  }

  let completedCount = 0;
  job.reportProgress(0, payloads.length);
  const chunks = mapChunksInPool(context, readContentChunks(database, payloads), patchChunk, {
    signal: job.signal,
    schemaPair,
  });
  for await (const chunk of chunks) {
    const targets = chunk.map(({ output }, index) => ({
      ...output,
      payload: payloads[completedCount + index],
    }));
    completedCount += targets.length;
    job.reportProgress(completedCount, payloads.length);
    yield targets;
  }
}
