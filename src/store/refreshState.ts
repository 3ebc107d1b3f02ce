import { listProjects } from '../database/projectRepository';
import { readWorkspace } from '../database/readWorkspace';
import { settleLoad } from '../models/loadState';
import { setProjectList } from './projects/projectsSlice';
import type { ThunkApi } from './types';
import { selectOpenProjectId, selectWorkspace, setWorkspace } from './workspace/workspaceSlice';

/**
 * Reads the project list and the open project from the database again. Reducers never mirror a
 * write, so the state cannot differ from what is stored. A failed read becomes an error state.
 */
export function refreshState({ dispatch, getState, extra }: ThunkApi): Promise<void> {
  return extra.refreshQueue.runTask(async () => {
    const projectList = await settleLoad(listProjects(extra.database));
    const projectId = selectOpenProjectId(getState());
    if (projectId !== null) {
      const knownReplay = selectWorkspace(getState())?.replay;
      const loadState = await settleLoad(readWorkspace(extra.database, projectId, knownReplay));
      dispatch(setWorkspace({ projectId, loadState }));
    }
    dispatch(setProjectList(projectList));
  });
}
