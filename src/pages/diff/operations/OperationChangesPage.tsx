import { useCallback, useMemo, type ReactElement } from 'react';
import { Banner } from '../../../Components/feedback/Banner';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import type { ComparedOperation } from '../../../engine/diff/rows/types';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail, showSchema } from '../../../store/state/navigationSlice';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { ChangeList } from '../shared/ChangeList';
import { createChangeTarget } from '../shared/changeTargets';
import { DiffGate } from '../shared/DiffGate';
import type { Change } from '../shared/listChanges';
import type { ObservedDiff } from '../shared/useObservedDiff';
import { listOperationChanges } from './listOperationChanges';

type OperationChangesProps = { diff: ObservedDiff; operation: ComparedOperation };

function OperationChanges({ diff, operation }: OperationChangesProps): ReactElement {
  const dispatch = useAppDispatch();
  const { key: operationKey, label, fault } = operation;
  const changes = useMemo(() => listOperationChanges(diff, operationKey), [diff, operationKey]);
  const openChange = useCallback(
    (change: Change) =>
      dispatch(pushDetail({ kind: 'change', target: createChangeTarget(change), operationKey })),
    [dispatch, operationKey],
  );

  const faultBanner = fault && (
    <Banner
      tone="warning"
      icon="shield-alert-outline"
      title={`Fails closed in the ${fault.side}.`}
      message={fault.reason}
      action={{
        label: 'Open',
        onPress: () => dispatch(showSchema({ side: fault.side, pointer: fault.pointer })),
      }}
    />
  );
  const emptyMessage =
    fault === null
      ? 'Nothing that its clients depend on has changed.'
      : 'Nothing changed in the parts that could be read.';
  return (
    <DetailFrame title={label} subtitle={`Operation · ${formatQuantity(changes.length, 'change')}`}>
      <ChangeList
        diff={diff}
        rows={changes}
        onOpen={openChange}
        header={faultBanner ?? undefined}
        emptyState={
          <EmptyState
            isInline
            icon="equal"
            tone="neutral"
            title="No changes found"
            message={emptyMessage}
          />
        }
      />
    </DetailFrame>
  );
}

export function OperationChangesPage({
  operationKey,
}: DetailParams['operationChanges']): ReactElement {
  function renderPage(diff: ObservedDiff): ReactElement {
    const operation = diff.operations?.find(({ key }) => key === operationKey);
    if (operation !== undefined) {
      return <OperationChanges diff={diff} operation={operation} />;
    }
    return (
      <DetailFrame title="Operation">
        <EmptyState
          icon="compare-remove"
          title="This operation is in neither version"
          message="A description was edited or replaced."
        />
      </DetailFrame>
    );
  }

  return <DiffGate title="Operation">{renderPage}</DiffGate>;
}
