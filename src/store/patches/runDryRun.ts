import { getSchemaPairKey } from '../../models/schema';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runJob } from '../jobs/runJob';
import { setDryRun } from '../state/patchesSlice';
import type { DryRun, DryRunTarget, PatchRequest } from '../state/patchTypes';
import { type PatchedTarget, patchTargets } from './patchTargets';
import { preparePatch } from './preparePatch';

function getTargetOutcome(
  { hasher }: ThunkContext,
  { payload, result, isProven }: PatchedTarget,
): DryRunTarget['outcome'] {
  if (!result.ok) {
    return { status: 'failed', failedIndex: result.failedIndex, message: result.message };
  }
  if (!isProven) {
    return { status: 'unproven' };
  }
  const isUnchanged =
    result.resultBytes.length === payload.sizeBytes &&
    hasher.computeSha256(result.resultBytes) === payload.sha256;
  return { status: isUnchanged ? 'unchanged' : 'changed' };
}

/** Patches, proves and replays every target, and stores nothing. */
export const runDryRun = createActionThunk(
  'patches/runDryRun',
  async (request: PatchRequest, api) => {
    const dryRun = await runJob(
      api,
      { kind: 'dryRun', projectId: request.projectId },
      async (job): Promise<DryRun> => {
        const { extra } = api;
        const { patch, schemaPair, failClosedSides } = await preparePatch(extra, request);
        const options = {
          ...request,
          patch,
          schemaPair,
          includesVerdicts: failClosedSides.length === 0,
        };
        const targets: DryRunTarget[] = [];
        for await (const chunk of patchTargets(extra, job, options)) {
          for (const target of chunk) {
            const { id: payloadId, fileName, sha256: beforeSha } = target.payload;
            const outcome = getTargetOutcome(extra, target);
            targets.push({ payloadId, fileName, beforeSha, verdicts: target.verdicts, outcome });
          }
        }
        const id = extra.idGenerator.generateId();
        return {
          id,
          request,
          schemaPairKey: getSchemaPairKey(schemaPair),
          failClosedSides,
          targets,
        };
      },
    );
    api.dispatch(setDryRun(dryRun));
    return dryRun;
  },
);
