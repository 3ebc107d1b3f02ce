import type { ReactElement } from 'react';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { formatQuantity } from '../../../models/formatCount';
import { getSchemaPairKey } from '../../../models/schema';
import { useLayout } from '../../../theme/useLayout';
import { SectionFrame } from '../../shared/frames/SectionFrame';
import { formatDirectionCounts } from './describeChange';
import { DiffErrorState } from './DiffErrorState';
import { DiffList } from './DiffList';
import { EmptyDiffState } from './EmptyDiffState';
import { useDiff } from './useDiff';

/** A phone's header truncates longer counts, so it shows their total instead. */
const MAX_COMPACT_COUNTS_LENGTH = 22;

export function DiffPage(): ReactElement {
  const { isCompact } = useLayout();
  const diff = useDiff();
  const diffKey = getSchemaPairKey(diff.reference);
  const rows = diff.status === 'ready' ? diff.value.rows : [];
  const counts = formatDirectionCounts(rows);
  const subtitle =
    isCompact && counts.length > MAX_COMPACT_COUNTS_LENGTH
      ? formatQuantity(rows.length, 'change')
      : counts;
  return (
    <SectionFrame title="Diff" subtitle={subtitle || undefined}>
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
