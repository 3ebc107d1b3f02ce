import type { ReactNode } from 'react';
import { ErrorState } from '../../Components/feedback/ErrorState';
import { LoadingState } from '../../Components/feedback/LoadingState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOpenProjectId } from '../../store/state/openProjectSlice';
import { openProject } from '../../store/workspace/openProject';
import { selectWorkspace, selectWorkspaceState } from '../../store/workspace/workspaceQuery';
import { describeFailure } from '../shared/actions/describeFailure';
import { ScreenFrame } from '../shared/frames/ScreenFrame';

type WorkspaceGateProps = { projectId: string; children: ReactNode };

/** Renders its children once the project is loaded, and the loading or error state until then. */
export function WorkspaceGate({ projectId, children }: WorkspaceGateProps): ReactNode {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(state => selectWorkspace(state)?.project.id === projectId);
  const failure = useAppSelector(state => {
    const loadState = selectWorkspaceState(state);
    return selectOpenProjectId(state) === projectId && loadState.status === 'error'
      ? loadState.failure
      : null;
  });

  if (isLoaded) {
    return children;
  }
  return (
    <ScreenFrame title="Project">
      {failure !== null ? (
        <ErrorState
          title="This project could not be opened"
          message={describeFailure(failure)}
          onRetry={() => dispatch(openProject({ projectId }))}
        />
      ) : (
        <LoadingState label="Opening project" />
      )}
    </ScreenFrame>
  );
}
