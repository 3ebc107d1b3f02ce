import { memo, useEffect, type ReactElement } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { openProject } from '../../store/workspace/openProject';
import { WorkspaceGate } from './WorkspaceGate';
import { WorkspaceLayout } from './WorkspaceLayout';

/** Memoized, because its route renders again whenever a detail opens or closes. */
export const WorkspacePage = memo(function WorkspacePage({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(openProject({ projectId }));
  }, [dispatch, projectId]);

  return (
    <WorkspaceGate projectId={projectId}>
      <WorkspaceLayout />
    </WorkspaceGate>
  );
});
