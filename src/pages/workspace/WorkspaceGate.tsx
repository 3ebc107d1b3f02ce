import type { ReactNode } from 'react';
import { ErrorState } from '../../Components/feedback/ErrorState';
import { LoadingState } from '../../Components/feedback/LoadingState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOpenProjectId, selectWorkspaceState } from '../../store/state/workspaceSlice';
import { openProject } from '../../store/workspace/openProject';
import { describeFailure } from '../shared/actions/describeFailure';
import { ScreenFrame } from '../shared/frames/ScreenFrame';

type WorkspaceGateProps = { projectId: string; children: ReactNode };

/** Renders its children once the project is loaded, and the loading or error state until then. */
export function WorkspaceGate({ projectId, children }: WorkspaceGateProps): ReactNode {
  const dispatch = useAppDispatch();
  const loadState = useAppSelector(selectWorkspaceState);
  const isRequestedProject = useAppSelector(selectOpenProjectId) === projectId;

  if (isRequestedProject && loadState.status === 'ready') {
    return children;
  }
  return (
    <ScreenFrame title="Project">
      {isRequestedProject && loadState.status === 'error' ? (
        <ErrorState
          title="This project could not be opened"
          message={describeFailure(loadState.failure)}
          onRetry={() => dispatch(openProject({ projectId }))}
        />
      ) : (
        <LoadingState label="Opening project" />
      )}
    </ScreenFrame>
  );
}
