import type { Workspace } from '../../../models/workspace';
import { useAppSelector } from '../../../store/hooks';
import { selectWorkspace } from '../../../store/state/workspaceSlice';

/** The open project. Sections and details render only once it is loaded. */
export function useWorkspace(): Workspace {
  const workspace = useAppSelector(selectWorkspace);
  if (workspace === null) {
    throw new Error('useWorkspace was called while no workspace is loaded.');
  }
  return workspace;
}
