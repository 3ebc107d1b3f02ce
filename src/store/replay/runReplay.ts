import { listPayloads } from '../../database/payloadRepository';
import { readInputRevision } from '../../database/projectRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import { buildUpdateResultNames } from '../../database/replayResultRepository';
import { buildPublishReplayRun, buildStageReplayRun } from '../../database/replayRunRepository';
import { readReview } from '../../database/reviewRepository';
import { readScan } from '../../database/scanRepository';
import { applyReview } from '../../models/acceptedFindings';
import { applyScan } from '../../models/applyScan';
import { convertToFailure } from '../../models/failure';
import type { VerdictCounts } from '../../models/replay';
import { createActionThunk } from '../core/createAppThunk';
import { cacheQueryResult } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { runWrite } from '../core/runWrite';
import type { ThunkApi } from '../core/types';
import { diffQuery } from '../diff/diffQuery';
import { prepareDiff } from '../diff/prepareDiff';
import { type Job, runJob } from '../jobs/runJob';
import { selectOpenProjectId } from '../state/openProjectSlice';
import { clearPayloadFilter, markReplayCancelled } from '../state/replaySlice';
import { buildArchiveLatestRun } from './runHistory';
import { stageResults } from './stageResults';
import { summarizeRun } from './summarizeRun';

async function replayCorpus(api: ThunkApi, job: Job, projectId: string): Promise<VerdictCounts> {
  const { clock, database, idGenerator } = api.extra;
  const id = idGenerator.generateId();
  const startedAt = clock.getIsoTimestamp();

  // The revision is read first, so a change between these reads also leaves the run stale.
  const inputRevision = await readInputRevision(database, projectId);
  const schemaPair = await readCurrentSchemaPairReference(database, projectId);
  const payloads = await listPayloads(database, projectId);

  const diff = await prepareDiff(api.extra, schemaPair, {
    reportProgress: (completedCount, totalCount) =>
      job.reportProgress(completedCount, totalCount, 'comparing'),
  });
  job.reportProgress(0, payloads.length);
  const unsupported = await runSchemaTask(api.extra, schemaPair, 'prepareReplayer', {});
  job.throwIfCancelled();
  await database.runBatch([
    buildStageReplayRun(projectId, { id, startedAt, unsupported, ...schemaPair }),
  ]);
  const results = await stageResults(api.extra, job, {
    projectId,
    runId: id,
    schemaPair,
    payloads,
  });

  const run = { id, finishedAt: clock.getIsoTimestamp(), ...summarizeRun(diff, results) };
  await runWrite(api, async () => {
    // The user can accept a change, and a scan can end, while the replay runs.
    const review = await readReview(database, projectId);
    const scan = await readScan(database, projectId);
    const reviewedFindings = applyReview(run.findings, run.changes, results, review);
    const findings = applyScan({ ...schemaPair, findings: reviewedFindings }, run.changes, scan);
    await job.commit([
      ...(await buildArchiveLatestRun(api, projectId)),
      ...buildPublishReplayRun(projectId, { ...run, findings }, inputRevision),
      buildUpdateResultNames(projectId),
    ]);
  });
  if (selectOpenProjectId(api.getState()) === projectId) {
    api.dispatch(clearPayloadFilter());
  }
  // Diff is the usual next step, and would otherwise copy the same rows from the worker again.
  cacheQueryResult(api.dispatch, diffQuery, schemaPair, diff);
  return run.counts;
}

/** Only its last batch is in the write queue, so that the user can keep editing. An edit leaves it stale. */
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
