import type { ReactElement } from 'react';
import { ErrorState } from '../../../Components/feedback/ErrorState';
import type { Failure } from '../../../models/failure';
import { describeFailure } from '../actions/describeFailure';

type QueryErrorStateProps = { title: string; query: { failure: Failure; retry(): void } };

export function QueryErrorState({ title, query }: QueryErrorStateProps): ReactElement {
  return (
    <ErrorState title={title} message={describeFailure(query.failure)} onRetry={query.retry} />
  );
}
