import { buildInsertContent } from '../../database/contentRepository';
import {
  buildInsertPatchTarget,
  buildPublishPatchRun,
  buildStagePatchRun,
} from '../../database/patchRunRepository';
import type { Content } from '../../models/content';
import { FailureError } from '../../models/failure';
import type { PatchTarget } from '../../models/patchRun';
import type { Payload } from '../../models/payload';
import { createContent } from '../content/createContent';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runWrite } from '../core/runWrite';
import { runJob } from '../jobs/runJob';
import { buildPayloadChanges } from '../payloads/buildPayloadChanges';
import type { PatchRequest } from '../state/patchTypes';
import { patchTargets, type PatchedTarget } from './patchTargets';
import { preparePatch } from './preparePatch';

type TargetRecords = { target: PatchTarget; contents: Content[]; changedPayload: Payload | null };

function createTargetRecords(
  context: ThunkContext,
  run: { patchSha: string; appliedAt: string },
  { payload, result, isProven }: PatchedTarget,
): TargetRecords {
  const { id: payloadId, fileName, sha256: beforeSha } = payload;
  const identity = { payloadId, fileName, beforeSha };
  if (!result.ok) {
    const { failedIndex, message } = result;
    const target: PatchTarget = { ...identity, status: 'failed', failedIndex, message };
    return { target, contents: [], changedPayload: null };
  }
  if (!isProven) {
    throw new FailureError({ code: 'proofFailed', fileName });
  }
  const after = createContent(context, result.resultBytes);
  const inverse = createContent(context, result.inverseBytes);
  const operations = createContent(context, result.operationsBytes);
  const plainPatch = result.plainPatchBytes && createContent(context, result.plainPatchBytes);
  const patchedPayload = {
    ...payload,
    sha256: after.sha256,
    sizeBytes: after.bytes.length,
    inspection: result.inspection,
    updatedAt: run.appliedAt,
  };
  return {
    target: {
      ...identity,
      status: 'applied',
      afterSha: after.sha256,
      patchSha: plainPatch?.sha256 ?? run.patchSha,
      inverseSha: inverse.sha256,
      operationsSha: operations.sha256,
      ...(result.undecided && { undecided: result.undecided }),
    },
    contents: [after, inverse, operations, plainPatch].filter(content => content !== null),
    changedPayload: after.sha256 === beforeSha ? null : patchedPayload,
  };
}

/** The payloads of one run often share their inverse and their operation records. */
function listDistinctContents(records: TargetRecords[]): Content[] {
  const contentsBySha = new Map<string, Content>();
  for (const record of records) {
    record.contents.forEach(content => contentsBySha.set(content.sha256, content));
  }
  return Array.from(contentsBySha.values());
}

/**
 * Patches each target that the patch applies to, and records the others as failed. A target with
 * an undecided value stays unchanged. If one proof fails, nothing is stored.
 */
export const applyPatch = createActionThunk('patches/applyPatch', (request: PatchRequest, api) =>
  runJob(api, { kind: 'applyPatch', projectId: request.projectId }, job =>
    runWrite(api, async () => {
      const { extra } = api;
      const { projectId } = request;
      const { patch, schemaPair } = await preparePatch(extra, request);
      const run = {
        id: extra.idGenerator.generateId(),
        patchSha: patch.sha256,
        expandsWildcards: patch.kind === 'wildcards',
        recipeName: 'recipe' in request ? request.recipe.name : null,
        appliedAt: extra.clock.getIsoTimestamp(),
      };
      const address = { projectId, runId: run.id };
      await extra.database.runBatch([
        buildInsertContent(patch),
        buildStagePatchRun(projectId, run),
      ]);

      const changedPayloads: Payload[] = [];
      let failedCount = 0;
      const options = { ...request, patch, schemaPair, includesVerdicts: false };
      for await (const chunk of patchTargets(extra, job, options)) {
        const records = chunk.map(target => createTargetRecords(extra, run, target));
        await extra.database.runBatch([
          ...listDistinctContents(records).map(buildInsertContent),
          ...records.map(({ target }) => buildInsertPatchTarget(address, target)),
        ]);
        for (const { target, changedPayload } of records) {
          failedCount += Number(target.status === 'failed');
          if (changedPayload !== null) {
            changedPayloads.push(changedPayload);
          }
        }
      }

      await job.commit([
        ...buildPayloadChanges(projectId, changedPayloads),
        buildPublishPatchRun(address),
      ]);
      return { patchRunId: run.id, appliedCount: changedPayloads.length, failedCount };
    }),
  ),
);
