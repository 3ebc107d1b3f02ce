import type { ReactElement } from 'react';
import type { FormattedDiff } from '../../../engine/diff/rows/types';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { PendingDiffState } from './PendingDiffState';
import { useDiff } from './useDiff';
import { type ObservedDiff, useObservedDiff } from './useObservedDiff';

type RenderPage = (diff: ObservedDiff) => ReactElement;

function ReadyPage({ diff, render }: { diff: FormattedDiff; render: RenderPage }): ReactElement {
  return render(useObservedDiff(diff));
}

/** Renders a detail once the diff is ready, and until then the comparison's state under `title`. */
export function DiffGate({
  title,
  children,
}: {
  title: string;
  children: RenderPage;
}): ReactElement {
  const diff = useDiff();
  if (diff.status === 'ready') {
    return <ReadyPage diff={diff.value} render={children} />;
  }
  return (
    <DetailFrame title={title}>
      <PendingDiffState diff={diff} />
    </DetailFrame>
  );
}
