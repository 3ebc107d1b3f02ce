import { useMemo, type ReactElement } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { replaceDetail } from '../../../store/state/navigationSlice';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { listOperationChanges } from '../operations/listOperationChanges';
import { ChangeGate, type ChangeProps } from '../shared/ChangeGate';
import { createChangeTarget } from '../shared/changeTargets';
import type { Change } from '../shared/listChanges';
import { useFilteredChanges } from '../shared/useFilteredChanges';
import { ChangePane } from './ChangePane';

function ListedChange({
  change,
  diff,
  operationKey,
}: ChangeProps & { operationKey?: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { changes, filter } = useFilteredChanges(diff);
  const listedChanges = useMemo(() => {
    if (operationKey !== undefined) {
      return listOperationChanges(diff, operationKey);
    }
    // Accepting or withdrawing can take a change out of the filter, and Next must still work.
    const listed = new Set(changes);
    const isKept =
      change.state.status === 'accepted' || filter === 'accepted' || filter === 'lapsed';
    return isKept ? diff.changes.filter(other => other === change || listed.has(other)) : changes;
  }, [change, changes, diff, filter, operationKey]);

  function showChange(nextChange: Change): void {
    dispatch(
      replaceDetail({ kind: 'change', target: createChangeTarget(nextChange), operationKey }),
    );
  }

  return (
    <ChangePane change={change} diff={diff} listedChanges={listedChanges} onStep={showChange} />
  );
}

export function ChangePage({ target, operationKey }: DetailParams['change']): ReactElement {
  return (
    <ChangeGate title="Change" target={target}>
      {props => <ListedChange {...props} operationKey={operationKey} />}
    </ChangeGate>
  );
}
