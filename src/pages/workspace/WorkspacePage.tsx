import { useEffect, type ReactElement } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { openProject } from '../../store/workspace/openProject';
import { WorkspaceGate } from './WorkspaceGate';
import { WorkspaceLayout } from './WorkspaceLayout';

export function WorkspacePage({ projectId }: { projectId: string }): ReactElement {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(openProject({ projectId }));
  }, [dispatch, projectId]);

  return (
    <WorkspaceGate projectId={projectId}>
      <WorkspaceLayout />
    </WorkspaceGate>
  );
}
