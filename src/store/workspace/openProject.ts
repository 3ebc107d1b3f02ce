import { createAppThunk } from '../core/createAppThunk';
import type { ThunkApi } from '../core/types';
import { selectOpenProjectId, setOpenProjectId } from '../state/openProjectSlice';
import { QUERY_TAGS, queryApi } from '../state/queryApi';
import { selectWorkspaceState, workspaceQuery } from './workspaceQuery';

/** Removes the open project's results from the query cache. */
export function closeWorkspace({ dispatch, extra }: ThunkApi): void {
  extra.workspaceSubscription?.unsubscribe();
  extra.workspaceSubscription = null;
  dispatch(queryApi.util.invalidateTags([...QUERY_TAGS]));
}

/**
 * Loads a project into `selectWorkspaceState`, unless it is loaded or loading already. It stays out
 * of the write queue, which a long or cancelled job can occupy.
 */
export const openProject = createAppThunk(
  'workspace/openProject',
  ({ projectId }: { projectId: string }, api) =>
    // The lock keeps the results of a run that a new replay replaces during the read.
    api.extra.cleanupLock.holdWhile(async () => {
      const { dispatch, getState, extra } = api;
      const hasFailed = selectWorkspaceState(getState()).status === 'error';
      if (selectOpenProjectId(getState()) !== projectId || hasFailed) {
        dispatch(setOpenProjectId(projectId));
        closeWorkspace(api);
        extra.workspaceSubscription = dispatch(workspaceQuery.initiate(projectId));
      }
      await extra.workspaceSubscription;
    }),
);
