import { readContentChunks } from '../../database/contentRepository';
import { listPayloads } from '../../database/payloadRepository';
import { FailureError } from '../../models/failure';
import { getEncodedPayload, type Payload } from '../../models/payload';
import type { PatchOutput } from '../../worker/patchTasks';
import type { ThunkContext } from '../core/createThunkContext';
import { runSchemaTask } from '../core/runSchemaTask';
import { mapInWorker } from '../jobs/mapInWorker';
import type { Job } from '../jobs/runJob';
import type { PreparedPatch } from './preparePatch';
import { runInverses } from './runInverses';

/** `isProven` is true when the inverse turns the result into bytes with the payload's SHA-256. */
export type PatchedTarget = PatchOutput & { payload: Payload; isProven: boolean };

type PatchTargetsOptions = Pick<PreparedPatch, 'patch' | 'schemaPair'> & {
  projectId: string;
  payloadIds: string[];

  includesVerdicts: boolean;
};

/** The proof runs on the very bytes that would be stored, as Apply inverse later does. */
async function proveInverses(context: ThunkContext, targets: PatchedTarget[]): Promise<void> {
  const documents = targets.flatMap(target => {
    const { result } = target;
    return result.ok
      ? [{ target, bytes: result.resultBytes, inverseBytes: result.inverseBytes }]
      : [];
  });
  for await (const restorations of runInverses(context, documents)) {
    for (const { item, output } of restorations) {
      item.target.isProven =
        output !== null && context.hasher.computeSha256(output) === item.target.payload.sha256;
    }
  }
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
  const chunks = mapInWorker(readContentChunks(database, payloads), chunk =>
    runSchemaTask(context, schemaPair, 'patchPayloads', {
      patch,
      includesVerdicts,
      payloads: chunk.map(getEncodedPayload),
    }),
  );
  let completedCount = 0;
  job.reportProgress(0, payloads.length);
  for await (const chunk of chunks) {
    job.throwIfCancelled();
    const targets = chunk.map(({ output }, index) => ({
      ...output,
      payload: payloads[completedCount + index],
      isProven: false,
    }));
    await proveInverses(context, targets);
    completedCount += targets.length;
    job.reportProgress(completedCount, payloads.length);
    yield targets;
  }
}
