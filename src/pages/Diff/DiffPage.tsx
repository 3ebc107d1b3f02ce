import type { ReactElement } from 'react';
import { LoadingState } from '../../Components/LoadingState';
import { getSchemaPairKey } from '../../models/schema';
import { SectionFrame } from '../frames/SectionFrame';
import { formatDirectionCounts } from './describeChange';
import { DiffErrorState } from './DiffErrorState';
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
      {diff.status === 'error' && <DiffErrorState failure={diff.failure} onRetry={diff.retry} />}
      {diff.status === 'ready' &&
        (rows.length > 0 ? (
          <DiffList key={diffKey} diff={diff.value} diffKey={diffKey} />
        ) : (
          <EmptyDiffState outcome={diff.value.outcome} />
        ))}
    </SectionFrame>
  );
}
