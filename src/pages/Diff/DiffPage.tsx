import type { ReactElement } from 'react';
import { ErrorState } from '../../Components/ErrorState';
import { LoadingState } from '../../Components/LoadingState';
import { getSchemaPairKey } from '../../models/schema';
import { SectionFrame } from '../frames/SectionFrame';
import { describeFailure } from '../text/describeFailure';
import { formatDirectionCounts } from './describeChange';
import { DiffList } from './DiffList';
import { EmptyDiffState } from './EmptyDiffState';
import { useDiff } from './useDiff';

export function DiffPage(): ReactElement {
  const diff = useDiff();
  const diffKey = getSchemaPairKey(diff.reference);
  const rows = diff.status === 'ready' ? diff.value.rows : [];
  return (
    <SectionFrame title="Diff" subtitle={formatDirectionCounts(rows) || undefined}>
      {diff.status === 'loading' && <LoadingState label="Comparing the schemas" />}
      {diff.status === 'error' && (
        <ErrorState
          title="The diff could not be computed"
          message={describeFailure(diff.failure)}
          onRetry={diff.retry}
        />
      )}
      {diff.status === 'ready' &&
        (rows.length > 0 ? (
          <DiffList key={diffKey} diff={diff.value} diffKey={diffKey} />
        ) : (
          <EmptyDiffState outcome={diff.value.outcome} />
        ))}
    </SectionFrame>
  );
}
