import { listDrafts } from '../../database/draftRepository';
import { settleLoad } from '../../models/loadState';
import { createQueryThunk } from '../core/createAppThunk';
import { refreshState } from '../core/refreshState';
import { addStoredDrafts } from '../state/draftsSlice';
import {
  selectOpenProjectId,
  selectWorkspace,
  setWorkspace,
  startLoadingWorkspace,
} from '../state/workspaceSlice';

/** Loads a project into `selectWorkspaceState`, unless it is loaded already. */
export const openProject = createQueryThunk(
  'workspace/openProject',
  async ({ projectId }: { projectId: string }, api) => {
    const { dispatch, getState, extra } = api;
    if (selectOpenProjectId(getState()) === projectId && selectWorkspace(getState()) !== null) {
      return;
    }
    dispatch(startLoadingWorkspace(projectId));
    const drafts = await settleLoad(listDrafts(extra.database, projectId));
    if (drafts.status === 'ready') {
      dispatch(addStoredDrafts(drafts.value));
      await refreshState(api);
    } else {
      dispatch(setWorkspace({ projectId, loadState: drafts }));
    }
  },
);
