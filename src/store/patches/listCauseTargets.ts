import { listCausePayloadIds } from '../../database/replayCauseRepository';
import type { Cause } from '../../engine/causes/types';
import { FailureError } from '../../models/failure';
import { createAppThunk } from '../core/createAppThunk';
import type { ThunkApi } from '../core/types';
import { selectWorkspace } from '../workspace/workspaceQuery';
import { listCurrentResults } from './listTargets';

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
