import { encodeAssignment } from '../../models/payload';
import { getSchemaPairKey } from '../../models/schema';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runSchemaTask } from '../core/runSchemaTask';
import { type Job, runJob } from '../jobs/runJob';
import { setDryRun } from '../state/patchesSlice';
import type { DryRun, DryRunTarget, PatchRequest } from '../state/patchTypes';
import { DiscardCollector } from './DiscardCollector';
import { type PatchedTarget, patchTargets } from './patchTargets';
import { preparePatch } from './preparePatch';

function getTargetOutcome(
  { hasher }: ThunkContext,
  { payload, result, isProven }: PatchedTarget,
): DryRunTarget['outcome'] {
  if (!result.ok) {
    return { status: 'failed', failedIndex: result.failedIndex, message: result.message };
  }
  if (result.undecided !== null) {
    return { status: 'undecided', ...result.undecided };
  }
  if (!isProven) {
    return { status: 'unproven' };
  }
  const isUnchanged =
    result.resultBytes.length === payload.sizeBytes &&
    hasher.computeSha256(result.resultBytes) === payload.sha256;
  return { status: isUnchanged ? 'unchanged' : 'changed' };
}

async function createDryRun(
  context: ThunkContext,
  job: Job,
  request: PatchRequest,
): Promise<DryRun> {
  const { patch, schemaPair, failClosedSides } = await preparePatch(context, request);
  const isCandidateEmpty = await runSchemaTask(context, schemaPair, 'isCandidateEmpty', {});
  const includesVerdicts = failClosedSides.length === 0 && !isCandidateEmpty;
  const options = { ...request, patch, schemaPair, includesVerdicts };
  const targets: DryRunTarget[] = [];
  const discardCollector = new DiscardCollector();
  for await (const chunk of patchTargets(context, job, options)) {
    for (const target of chunk) {
      const { id: payloadId, fileName, sha256: beforeSha, assignment } = target.payload;
      const outcome = getTargetOutcome(context, target);
      const encodedAssignment = encodeAssignment(assignment);
      const { verdicts } = target;
      targets.push({ payloadId, fileName, beforeSha, encodedAssignment, verdicts, outcome });
      if (target.result.ok) {
        discardCollector.addPayload(payloadId, target.result);
      }
    }
  }
  const discarded = discardCollector.getSummary();
  const id = context.idGenerator.generateId();
  const schemaPairKey = getSchemaPairKey(schemaPair);
  return { id, request, schemaPairKey, failClosedSides, isCandidateEmpty, targets, discarded };
}

/** Patches, proves and replays every target, and stores nothing. */
export const runDryRun = createActionThunk(
  'patches/runDryRun',
  async (request: PatchRequest, api) => {
    const dryRun = await runJob(api, { kind: 'dryRun', projectId: request.projectId }, job =>
      createDryRun(api.extra, job, request),
    );
    api.dispatch(setDryRun(dryRun));
    return dryRun;
  },
);
