import { readContentChunks } from '../../database/contentRepository';
import { listPayloads } from '../../database/payloadRepository';
import { readInputRevision } from '../../database/projectRepository';
import { buildInsertCause } from '../../database/replayCauseRepository';
import { buildInsertReplayResult } from '../../database/replayResultRepository';
import {
  buildPublishReplayRun,
  buildStageReplayRun,
  type RunAddress,
} from '../../database/replayRunRepository';
import type { Verdict } from '../../engine/replay/types';
import { convertToFailure } from '../../models/failure';
import type { Payload } from '../../models/payload';
import { countVerdicts, type VerdictCounts } from '../../models/replay';
import { createActionThunk } from '../createAppThunk';
import type { ThunkContext } from '../createThunkContext';
import { mapInWorker } from '../jobs/mapInWorker';
import { type Job, runJob } from '../jobs/runJob';
import { refreshState } from '../refreshState';
import { readCurrentSchemaPairReference } from '../schemas/readSchemaPair';
import type { ThunkApi } from '../types';
import { prepareReplayer } from './prepareReplayer';
import { markReplayCancelled, markReplayFinished } from './replaySlice';

async function stageResults(
  { database, engineWorker }: ThunkContext,
  job: Job,
  run: RunAddress & { replayerKey: string; payloads: Payload[] },
): Promise<VerdictCounts> {
  const verdicts: Verdict[] = [];
  const replayedChunks = mapInWorker(readContentChunks(database, run.payloads), chunk =>
    engineWorker.runTask('replayPayloads', {
      replayerKey: run.replayerKey,
      payloads: chunk.map(({ bytes, inspection }) => ({ bytes, inspection })),
    }),
  );
  for await (const replayedChunk of replayedChunks) {
    replayedChunk.forEach(({ output }) => verdicts.push(output.verdict));
    job.reportProgress(verdicts.length, run.payloads.length);
    await database.runBatch(
      replayedChunk.flatMap(({ item: { id, fileName, sha256 }, output }) => [
        buildInsertReplayResult(
          run,
          { ...output, payloadId: id, fileName, payloadSha: sha256 },
          output.evidenceJson,
        ),
        ...output.encodedCauses.map(cause => buildInsertCause(run, id, cause)),
      ]),
    );
  }
  return countVerdicts(verdicts);
}

async function replayCorpus(api: ThunkApi, job: Job, projectId: string): Promise<VerdictCounts> {
  const { clock, database, idGenerator } = api.extra;
  const id = idGenerator.generateId();
  const startedAt = clock.getIsoTimestamp();

  // The revision is read first, so a change between these reads also leaves the run stale.
  const inputRevision = await readInputRevision(database, projectId);
  const schemaPair = await readCurrentSchemaPairReference(database, projectId);
  const payloads = await listPayloads(database, projectId);
  job.reportProgress(0, payloads.length);

  const { replayerKey, unsupported } = await prepareReplayer(api.extra, schemaPair);
  job.throwIfCancelled();
  await database.runBatch([
    buildStageReplayRun(projectId, { id, startedAt, unsupported, ...schemaPair }),
  ]);
  const counts = await stageResults(api.extra, job, {
    projectId,
    runId: id,
    replayerKey,
    payloads,
  });

  const finishedAt = clock.getIsoTimestamp();
  await job.commit(buildPublishReplayRun(projectId, { id, finishedAt, counts }, inputRevision));
  await refreshState(api);
  api.dispatch(markReplayFinished());
  return counts;
}

/** Runs outside the write queue, so that the user can keep editing. An edit leaves it stale. */
export const runReplay = createActionThunk(
  'replay/runReplay',
  async ({ projectId }: { projectId: string }, api) => {
    try {
      return await runJob(api, { kind: 'replay', projectId }, job =>
        replayCorpus(api, job, projectId),
      );
    } catch (error) {
      // A duplicate call is also rejected as `cancelled`, but it never enters this body.
      if (convertToFailure(error).code === 'cancelled') {
        api.dispatch(markReplayCancelled(projectId));
      }
      throw error;
    }
  },
);
