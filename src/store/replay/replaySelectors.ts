import { createSelector } from '@reduxjs/toolkit';
import { filterResults } from '../../models/replay';
import type { LatestReplay } from '../../models/workspace';
import type { RootState } from '../core/types';
import { selectReplayFilter } from '../state/replaySlice';
import { selectWorkspace } from '../workspace/workspaceQuery';

/** The rows of the impact matrix, which Evidence also steps through. */
export const selectFilteredResults = createSelector(
  [(state: RootState) => selectWorkspace(state)?.replay?.results, selectReplayFilter],
  (results, filter) => filterResults(results ?? [], filter),
);

/** The latest replay of the open project, unless it is stale. */
export function selectCurrentReplay(state: RootState): LatestReplay | null {
  const workspace = selectWorkspace(state);
  return workspace === null || workspace.project.replayStale ? null : workspace.replay;
}
