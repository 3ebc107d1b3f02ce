import { createSelector } from '@reduxjs/toolkit';
import type { ReplayResult } from '../../models/replay';
import { getSchemaPairKey, getSchemaPairReference } from '../../models/schema';
import type { LatestReplay } from '../../models/workspace';
import type { RootState } from '../core/types';
import { listCurrentResults } from '../patches/listTargets';
import { selectWorkspace } from '../workspace/workspaceQuery';

/** The latest replay of the open project, unless it is stale. */
export function selectCurrentReplay(state: RootState): LatestReplay | null {
  const workspace = selectWorkspace(state);
  return workspace === null || workspace.project.replayStale ? null : workspace.replay;
}

const NO_RESULTS: ReplayResult[] = [];

/** The results of a stale replay that still hold, because their payload and the schemas are unchanged. */
export const selectUnaffectedResults = createSelector([selectWorkspace], workspace => {
  if (!workspace?.replay || !workspace.project.replayStale) {
    return NO_RESULTS;
  }
  const { run } = workspace.replay;
  const reference = getSchemaPairReference(workspace.schemas, workspace.project.schemaOptions);
  const hasSameRows =
    !run.findings.predatesRoles && getSchemaPairKey(run) === getSchemaPairKey(reference);
  return hasSameRows ? listCurrentResults(workspace) : NO_RESULTS;
});
