import { addContentSizes, readContents } from '../../database/contentRepository';
import type { Database } from '../../database/createDatabase';
import { listClassifiedTargets } from '../../database/patchRunRepository';
import { listPayloads } from '../../database/payloadRepository';
import type { RunAddress } from '../../database/replayRunRepository';
import { splitIntoChunks } from '../../models/chunks';
import { FailureError } from '../../models/failure';
import type { ChangedPatchTarget } from '../../models/patchRun';
import type { Payload } from '../../models/payload';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runWrite } from '../core/runWrite';
import { mapChunksInPool } from '../jobs/mapChunksInPool';
import { runJob } from '../jobs/runJob';
import { buildPayloadChanges } from '../payloads/buildPayloadChanges';
import { type PreparedPayload, preparePayloads, stagePayloads } from '../payloads/preparePayloads';
import { type InvertibleDocument, runInverses } from './runInverses';

type AppliedTarget = { target: ChangedPatchTarget; payload: Payload };

function throwProofFailure({ payload }: AppliedTarget): never {
  throw new FailureError({ code: 'proofFailed', fileName: payload.fileName });
}

/** Yields the targets in bounded chunks, each with its patched text and its inverse. */
async function* readTargetChunks(
  database: Database,
  applied: AppliedTarget[],
): AsyncGenerator<(AppliedTarget & InvertibleDocument)[]> {
  const inverses = await addContentSizes(
    database,
    applied.map(entry => ({ ...entry, sha256: entry.target.inverseSha })),
  );
  const chunks = splitIntoChunks(
    inverses,
    inverse => inverse.payload.sizeBytes + inverse.sizeBytes,
  );
  for (const chunk of chunks) {
    const contents = await readContents(
      database,
      chunk.flatMap(({ target }) => [target.afterSha, target.inverseSha]),
    );
    yield chunk.map((entry, index) => ({
      ...entry,
      bytes: contents[2 * index],
      inverseBytes: contents[2 * index + 1],
    }));
  }
}

/** Answers for a prefix of `chunk`. */
async function restorePayloads(
  context: ThunkContext,
  chunk: (AppliedTarget & InvertibleDocument)[],
): Promise<PreparedPayload[]> {
  const restorations = await runInverses(context, chunk);
  const preparedPayloads = await preparePayloads(
    context,
    restorations.map((bytes, index) => ({
      id: chunk[index].payload.id,
      fileName: chunk[index].payload.fileName,
      bytes: bytes ?? throwProofFailure(chunk[index]),
    })),
  );
  return preparedPayloads.map((prepared, index) =>
    prepared?.payload.sha256 === chunk[index].target.beforeSha
      ? prepared
      : throwProofFailure(chunk[index]),
  );
}

/** Reverts each target that still is the run's result. Conflicts stay revertible. */
export const applyInverse = createActionThunk('patches/applyInverse', (address: RunAddress, api) =>
  runJob(api, { kind: 'applyInverse', projectId: address.projectId }, job =>
    runWrite(api, async () => {
      const { database } = api.extra;
      const entries = await listClassifiedTargets(database, address);
      const payloads = await listPayloads(database, address.projectId);
      const payloadsById = new Map(payloads.map(payload => [payload.id, payload]));
      const applied = entries.flatMap(({ state, target }) => {
        const payload = payloadsById.get(target.payloadId);
        return state === 'applied' && payload ? [{ target, payload }] : [];
      });

      const changedPayloads: Payload[] = [];
      job.reportProgress(0, applied.length);
      const chunks = mapChunksInPool(
        api.extra,
        readTargetChunks(database, applied),
        restorePayloads,
        {
          signal: job.signal,
        },
      );
      for await (const chunk of chunks) {
        const restored = chunk.map(({ output }) => output);
        await stagePayloads(api.extra, restored);
        restored.forEach(({ payload }) => changedPayloads.push(payload));
        job.reportProgress(changedPayloads.length, applied.length);
      }

      await job.commit(buildPayloadChanges(address.projectId, changedPayloads));
      const conflictCount = entries.filter(entry => entry.state === 'conflict').length;
      return { revertedCount: applied.length, conflictCount };
    }),
  ),
);
