import type { ReactElement } from 'react';
import { ErrorState } from '../../../Components/feedback/ErrorState';
import type { Failure } from '../../../models/failure';
import { describeFailure } from '../../shared/actions/describeFailure';

type DiffErrorStateProps = { failure: Failure; onRetry(): void };

export function DiffErrorState({ failure, onRetry }: DiffErrorStateProps): ReactElement {
  return (
    <ErrorState
      title="The diff could not be computed"
      message={describeFailure(failure)}
      onRetry={onRetry}
    />
  );
}
