import type { ReactElement } from 'react';
import { ErrorBanner } from '../../../Components/feedback/ErrorBanner';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { Card } from '../../../Components/layout/Card';
import { describeFailure } from '../actions/describeFailure';
import type { Query } from '../queries/useQuery';

type PendingCardProps = { query: Query<unknown>; label: string; errorTitle?: string };

/** Stands in for content whose query is loading or has failed. */
export function PendingCard({
  query,
  label,
  errorTitle = 'The payloads could not be read.',
}: PendingCardProps): ReactElement {
  return query.status === 'error' ? (
    <ErrorBanner
      title={errorTitle}
      message={describeFailure(query.failure)}
      onRetry={query.retry}
    />
  ) : (
    <Card>
      <LoadingState label={label} />
    </Card>
  );
}
