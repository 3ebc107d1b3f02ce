import type { ReactElement } from 'react';
import { formatQuantity } from '../../../models/formatCount';
import { getSchemaPairKey } from '../../../models/schema';
import { SectionFrame } from '../../shared/frames/SectionFrame';
import { UnusedAcceptancesBanner } from '../acceptance/UnusedAcceptancesBanner';
import { PendingDiffState } from '../shared/PendingDiffState';
import { useDiff } from '../shared/useDiff';
import { DiffBrowser } from './DiffBrowser';
import { EmptyDiffState } from './EmptyDiffState';

export function DiffPage(): ReactElement {
  const diff = useDiff();
  if (diff.status !== 'ready') {
    return (
      <SectionFrame title="Diff">
        <PendingDiffState diff={diff} />
      </SectionFrame>
    );
  }

  const { rows, operations, outcome } = diff.value;
  if (rows.length === 0 && !operations?.some(operation => operation.fault !== null)) {
    return (
      <SectionFrame title="Diff" top={<UnusedAcceptancesBanner diff={diff.value} />}>
        <EmptyDiffState outcome={outcome} />
      </SectionFrame>
    );
  }
  const diffKey = getSchemaPairKey(diff.reference);
  return (
    <SectionFrame title="Diff" subtitle={formatQuantity(rows.length, 'change')} keepsSecondPane>
      <DiffBrowser key={diffKey} diff={diff.value} diffKey={diffKey} />
    </SectionFrame>
  );
}
