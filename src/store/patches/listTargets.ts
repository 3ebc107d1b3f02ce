import { listCausePayloadIds } from '../../database/replayCauseRepository';
import type { Cause } from '../../engine/causes/types';
import { FailureError } from '../../models/failure';
import { isResultCurrent, isValidJson, type Payload } from '../../models/payload';
import { isChecked, type ReplayResult } from '../../models/replay';
import type { Workspace } from '../../models/workspace';
import { createAppThunk } from '../core/createAppThunk';
import type { ThunkApi } from '../core/types';
import type { TargetSelection } from '../state/patchTypes';
import { selectWorkspace } from '../workspace/workspaceQuery';

/** The selected payloads that exist and parse, in corpus order. */
export function listTargets(payloads: Payload[], selection: TargetSelection): Payload[] {
  const selectedIds = selection.kind === 'all' ? null : new Set(selection.payloadIds);
  return payloads.filter(payload => isValidJson(payload) && (selectedIds?.has(payload.id) ?? true));
}

/** Leaves out a payload that changed after the replay, and one whose operation fails closed. */
export function listCurrentResults({
  payloads,
  replay,
}: Pick<Workspace, 'payloads' | 'replay'>): ReplayResult[] {
  const payloadsById = new Map(payloads.map(payload => [payload.id, payload]));
  return (replay?.results ?? []).filter(
    result => isChecked(result) && isResultCurrent(result, payloadsById.get(result.payloadId)),
  );
}

/** The payloads of the open project that have `cause` and are unchanged since the replay. */
export async function readCauseTargetIds(api: ThunkApi, cause: Cause): Promise<string[]> {
  const workspace = selectWorkspace(api.getState());
  if (!workspace?.replay) {
    throw new FailureError({ code: 'recordNotFound' });
  }
  const address = { projectId: workspace.project.id, runId: workspace.replay.run.id };
  const causeIds = new Set(await listCausePayloadIds(api.extra.database, address, cause));
  const payloadIds = listCurrentResults(workspace)
    .map(result => result.payloadId)
    .filter(payloadId => causeIds.has(payloadId));
  if (payloadIds.length === 0) {
    const reason = 'These payloads have changed since the replay. Replay to update the causes.';
    throw new FailureError({ code: 'invalidInput', reason });
  }
  return payloadIds;
}

export const listCauseTargets = createAppThunk('patches/listCauseTargets', (cause: Cause, api) =>
  readCauseTargetIds(api, cause),
);
