import { readContentChunks } from '../../database/contentRepository';
import { buildInsertCause } from '../../database/replayCauseRepository';
import { buildInsertReplayResult } from '../../database/replayResultRepository';
import type { RunAddress } from '../../database/replayRunRepository';
import type { PayloadReplay } from '../../engine/replay/types';
import { encodeAssignment, getEncodedPayload, type Payload } from '../../models/payload';
import type { ReplayResult } from '../../models/replay';
import type { SchemaPairReference } from '../../models/schema';
import type { ThunkContext } from '../core/createThunkContext';
import { runSchemaTask } from '../core/runSchemaTask';
import { mapChunksInPool } from '../jobs/mapChunksInPool';
import type { Job } from '../jobs/runJob';

/** A result, and what the run's findings need of its evidence. */
export type StagedResult = ReplayResult &
  Pick<PayloadReplay, 'newErrorCount' | 'exceedsCauseLimit'>;

type StagedReplay = { result: StagedResult; evidenceJson: string; encodedCauses: string[] };

/** Answers for a prefix of `chunk`. */
async function replayChunk(
  context: ThunkContext,
  schemaPair: SchemaPairReference,
  chunk: (Payload & { bytes: Uint8Array })[],
): Promise<StagedReplay[]> {
  const replays = await runSchemaTask(context, schemaPair, 'replayPayloads', {
    payloads: chunk.map(getEncodedPayload),
  });
  return replays.map(({ evidenceJson, encodedCauses, ...replay }, index) => {
    const { id: payloadId, fileName, sha256: payloadSha, assignment } = chunk[index];
    const encodedAssignment = encodeAssignment(assignment);
    const result = { ...replay, payloadId, fileName, payloadSha, encodedAssignment };
    return { result, evidenceJson, encodedCauses };
  });
}

/** Replays `run.payloads` and stores their results and causes under the staged run. */
export async function stageResults(
  context: ThunkContext,
  job: Job,
  run: RunAddress & { schemaPair: SchemaPairReference; payloads: Payload[] },
): Promise<StagedResult[]> {
  const { database } = context;
  const results: StagedResult[] = [];
  const { schemaPair } = run;
  const replayedChunks = mapChunksInPool(
    context,
    readContentChunks(database, run.payloads),
    (workerContext, chunk) => replayChunk(workerContext, schemaPair, chunk),
    { signal: job.signal, schemaPair, needsDiff: true },
  );
  for await (const replayedChunk of replayedChunks) {
    replayedChunk.forEach(({ output }) => results.push(output.result));
    job.reportProgress(results.length, run.payloads.length);
    await database.runBatch(
      replayedChunk.flatMap(({ output: { result, evidenceJson, encodedCauses } }) => [
        buildInsertReplayResult(run, result, evidenceJson),
        ...encodedCauses.map(cause => buildInsertCause(run, result.payloadId, cause)),
      ]),
    );
  }
  return results;
}
