import type { ReactElement } from 'react';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import type { ChangeTarget } from '../../../store/state/navigationTypes';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { findChange } from './changeTargets';
import { DiffGate } from './DiffGate';
import type { Change } from './listChanges';
import type { ObservedDiff } from './useObservedDiff';

export type ChangeProps = { change: Change; diff: ObservedDiff };

type ChangeGateProps = {
  title: string;
  target: ChangeTarget;
  children(props: ChangeProps): ReactElement;
};

/** Renders a detail of one change while the diff has that change. */
export function ChangeGate({ title, target, children }: ChangeGateProps): ReactElement {
  function renderPage(diff: ObservedDiff): ReactElement {
    const change = findChange(diff.changes, target);
    if (change !== undefined) {
      return children({ change, diff });
    }
    return (
      <DetailFrame title={title}>
        <EmptyState
          icon="compare-remove"
          title="This change is no longer in the diff"
          message="A schema was edited after you opened it."
        />
      </DetailFrame>
    );
  }

  return <DiffGate title={title}>{renderPage}</DiffGate>;
}
