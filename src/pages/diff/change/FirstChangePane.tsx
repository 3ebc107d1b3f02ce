import type { ReactElement } from 'react';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import type { FormattedDiff } from '../../../engine/diff/rows/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDiffView } from '../../../store/state/diffSlice';
import { showDetail } from '../../../store/state/navigationSlice';
import { createChangeTarget } from '../shared/changeTargets';
import { useFilteredChanges } from '../shared/useFilteredChanges';
import { useObservedDiff } from '../shared/useObservedDiff';
import { ChangePane } from './ChangePane';

/** It is shown without navigating, so that Back and rotation behave as if nothing were open. */
export function FirstChangePane({ diff }: { diff: FormattedDiff }): ReactElement | null {
  const dispatch = useAppDispatch();
  const view = useAppSelector(selectDiffView);
  const observedDiff = useObservedDiff(diff);
  const { changes } = useFilteredChanges(observedDiff);

  if (diff.operations !== null && view === 'operations') {
    return (
      <EmptyState
        icon="gesture-tap"
        tone="neutral"
        title="Choose an operation"
        message="Its changes are listed here."
      />
    );
  }
  if (changes.length === 0) {
    return null;
  }
  return (
    <ChangePane
      change={changes[0]}
      diff={observedDiff}
      listedChanges={changes}
      onStep={change =>
        dispatch(showDetail({ kind: 'change', target: createChangeTarget(change) }))
      }
    />
  );
}
