import type { Database } from '../../database/createDatabase';
import { listProjects } from '../../database/projectRepository';
import { readWorkspace } from '../../database/readWorkspace';
import { settleLoad } from '../../models/loadState';
import type { Payload } from '../../models/payload';
import type { Workspace } from '../../models/workspace';
import { setProjectList } from '../state/projectsSlice';
import { selectOpenProjectId, selectWorkspace, setWorkspace } from '../state/workspaceSlice';
import type { ThunkApi } from './types';

/** The other fields of a payload follow from its content. */
function arePayloadsEqual(left: Payload, right: Payload): boolean {
  return (
    left.id === right.id &&
    left.sha256 === right.sha256 &&
    left.fileName === right.fileName &&
    left.updatedAt === right.updatedAt
  );
}

/** An unchanged list keeps its identity, so that no row and nothing derived from it renders again. */
async function rereadWorkspace(
  database: Database,
  projectId: string,
  known: Workspace | null,
): Promise<Workspace> {
  const workspace = await readWorkspace(database, projectId, known?.replay);
  const hasSamePayloads =
    known?.payloads.length === workspace.payloads.length &&
    known.payloads.every((payload, index) => arePayloadsEqual(payload, workspace.payloads[index]));
  return hasSamePayloads ? { ...workspace, payloads: known.payloads } : workspace;
}

/**
 * Reads the project list and the open project from the database again. Reducers never mirror a
 * write, so the state cannot differ from what is stored. A failed read becomes an error state.
 */
export function refreshState({ dispatch, getState, extra }: ThunkApi): Promise<void> {
  return extra.refreshQueue.runTask(async () => {
    const projectId = selectOpenProjectId(getState());
    const known = selectWorkspace(getState());
    const [projectList, loadState] = await Promise.all([
      settleLoad(listProjects(extra.database)),
      projectId === null ? null : settleLoad(rereadWorkspace(extra.database, projectId, known)),
    ]);
    if (loadState !== null) {
      dispatch(setWorkspace({ projectId, loadState }));
    }
    dispatch(setProjectList(projectList));
  });
}
