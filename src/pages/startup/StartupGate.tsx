import type { ReactNode } from 'react';
import { EmptyState } from '../../Components/feedback/EmptyState';
import { ErrorState } from '../../Components/feedback/ErrorState';
import { LoadingState } from '../../Components/feedback/LoadingState';
import { Screen } from '../../Components/layout/Screen';
import type { Failure } from '../../models/failure';
import { startupQuery } from '../../store/startup/startupQuery';
import { describeFailure } from '../shared/actions/describeFailure';
import { useQuery } from '../shared/queries/useQuery';

function StartupFailure({ failure, onRetry }: { failure: Failure; onRetry(): void }): ReactNode {
  if (failure.code === 'databaseTooNew') {
    return (
      <EmptyState
        icon="update"
        tone="warning"
        title="Update Schemaproof"
        message={describeFailure(failure)}
      />
    );
  }
  const advice =
    failure.code === 'storageFull'
      ? 'Free up some space and try again.'
      : 'Try again, or restart the app.';
  return (
    <ErrorState
      title="The database cannot be opened"
      message={`Nothing was deleted. ${advice}`}
      onRetry={onRetry}
    />
  );
}

/** Opens the database, and renders its children once that has succeeded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const startupState = useQuery(startupQuery, undefined);

  if (startupState.status === 'ready') {
    return children;
  }
  return (
    <Screen>
      {startupState.status === 'error' ? (
        <StartupFailure failure={startupState.failure} onRetry={startupState.retry} />
      ) : (
        <LoadingState label="Opening your projects" />
      )}
    </Screen>
  );
}
