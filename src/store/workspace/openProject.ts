import { createAppThunk } from '../core/createAppThunk';
import type { ThunkApi } from '../core/types';
import { setOpenProjectId } from '../state/openProjectSlice';
import { QUERY_TAGS, queryApi } from '../state/queryApi';
import { selectWorkspace, workspaceQuery } from './workspaceQuery';

/** Removes the open project's results from the query cache. Call it inside the write queue. */
export function closeWorkspace({ dispatch, extra }: ThunkApi): void {
  extra.workspaceSubscription?.unsubscribe();
  extra.workspaceSubscription = null;
  dispatch(queryApi.util.invalidateTags([...QUERY_TAGS]));
}

/** Loads a project into `selectWorkspaceState`, unless it is loaded already. */
export const openProject = createAppThunk(
  'workspace/openProject',
  async ({ projectId }: { projectId: string }, api) => {
    const { dispatch, getState, extra } = api;
    if (selectWorkspace(getState())?.project.id === projectId) {
      return;
    }
    dispatch(setOpenProjectId(projectId));
    // In the queue, no write can come between the reads of the parts.
    await extra.writeQueue.runExclusive(async () => {
      closeWorkspace(api);
      const subscription = dispatch(workspaceQuery.initiate(projectId));
      extra.workspaceSubscription = subscription;
      await subscription;
    });
  },
);
