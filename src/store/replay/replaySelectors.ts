import type { LatestReplay } from '../../models/workspace';
import type { RootState } from '../core/types';
import { selectWorkspace } from '../workspace/workspaceQuery';

/** The latest replay of the open project, unless it is stale. */
export function selectCurrentReplay(state: RootState): LatestReplay | null {
  const workspace = selectWorkspace(state);
  return workspace === null || workspace.project.replayStale ? null : workspace.replay;
}
