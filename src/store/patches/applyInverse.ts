import { readContents, readContentSizes } from '../../database/contentRepository';
import { buildMarkTargetsReverted } from '../../database/patchRunRepository';
import type { RunAddress } from '../../database/replayRunRepository';
import { splitIntoChunks } from '../../models/chunks';
import { FailureError } from '../../models/failure';
import type { Payload } from '../../models/payload';
import { createActionThunk } from '../createAppThunk';
import type { ThunkContext } from '../createThunkContext';
import { runJob } from '../jobs/runJob';
import { preparePayloads } from '../payloads/preparePayloads';
import { runWrite } from '../runWrite';
import { buildPayloadChanges } from './buildPayloadChanges';
import type { ClassifiedTarget } from './classifyTargets';
import { readClassifiedTargets } from './readPatchTargets';
import { runInverses } from './runInverses';

type AppliedTarget = Extract<ClassifiedTarget, { state: 'applied' }>;

function throwProofFailure({ payload }: AppliedTarget): never {
  throw new FailureError({ code: 'proofFailed', fileName: payload.fileName });
}

/** Stages the restored content of one chunk, and returns the payloads that differ from before. */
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
      if (item.target.beforeSha !== item.target.afterSha) {
        changedPayloads.push(prepared.payload);
      }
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
      const entries = await readClassifiedTargets(database, address);
      const applied = entries.filter(entry => entry.state === 'applied');
      const inverseSizes = await readContentSizes(
        database,
        applied.map(({ target }) => target.inverseSha),
      );
      const chunks = splitIntoChunks(
        applied.map((entry, index) => ({ ...entry, inverseSize: inverseSizes[index] })),
        entry => entry.payload.sizeBytes + entry.inverseSize,
      );

      let changedPayloads: Payload[] = [];
      let completedCount = 0;
      for (const chunk of chunks) {
        job.reportProgress(completedCount, applied.length);
        changedPayloads = changedPayloads.concat(await stageRestoredPayloads(api.extra, chunk));
        completedCount += chunk.length;
      }

      await job.commit([
        ...buildPayloadChanges(address.projectId, changedPayloads),
        buildMarkTargetsReverted(
          address,
          applied.map(({ payload }) => payload.id),
        ),
      ]);
      const conflictCount = entries.filter(entry => entry.state === 'conflict').length;
      return { revertedCount: applied.length, conflictCount };
    }),
  ),
);
