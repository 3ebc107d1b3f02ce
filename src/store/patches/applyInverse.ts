import { addContentSizes, readContents } from '../../database/contentRepository';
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
import { runJob } from '../jobs/runJob';
import { buildPayloadChanges } from '../payloads/buildPayloadChanges';
import { preparePayloads } from '../payloads/preparePayloads';
import { runInverses } from './runInverses';

type AppliedTarget = { target: ChangedPatchTarget; payload: Payload };

function throwProofFailure({ payload }: AppliedTarget): never {
  throw new FailureError({ code: 'proofFailed', fileName: payload.fileName });
}

/** Stages the restored content of one chunk, and returns its payloads. */
async function stageRestoredPayloads(
  context: ThunkContext,
  chunk: AppliedTarget[],
): Promise<Payload[]> {
  const { database } = context;
  const contents = await readContents(
    database,
    chunk.flatMap(({ target }) => [target.afterSha, target.inverseSha]),
  );
  const documents = chunk.map((entry, index) => ({
    ...entry,
    bytes: contents[2 * index],
    inverseBytes: contents[2 * index + 1],
  }));

  const changedPayloads: Payload[] = [];
  for await (const restorations of runInverses(context, documents)) {
    const preparedPayloads = await preparePayloads(
      context,
      restorations.map(({ item, output }) => ({
        id: item.payload.id,
        fileName: item.payload.fileName,
        bytes: output ?? throwProofFailure(item),
      })),
    );
    const statements = restorations.map(({ item }, index) => {
      const prepared = preparedPayloads[index];
      if (prepared?.payload.sha256 !== item.target.beforeSha) {
        throwProofFailure(item);
      }
      changedPayloads.push(prepared.payload);
      return prepared.insertContent;
    });
    await database.runBatch(statements);
  }
  return changedPayloads;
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
      const inverses = await addContentSizes(
        database,
        applied.map(entry => ({ ...entry, sha256: entry.target.inverseSha })),
      );
      const chunks = splitIntoChunks(
        inverses,
        inverse => inverse.payload.sizeBytes + inverse.sizeBytes,
      );

      let changedPayloads: Payload[] = [];
      let completedCount = 0;
      for (const chunk of chunks) {
        job.reportProgress(completedCount, applied.length);
        changedPayloads = changedPayloads.concat(await stageRestoredPayloads(api.extra, chunk));
        completedCount += chunk.length;
      }

      await job.commit(buildPayloadChanges(address.projectId, changedPayloads));
      const conflictCount = entries.filter(entry => entry.state === 'conflict').length;
      return { revertedCount: applied.length, conflictCount };
    }),
  ),
);
