import type { ReactElement } from 'react';
import { formatQuantity } from '../../../models/formatCount';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { ChangeGate, type ChangeProps } from '../shared/ChangeGate';
import { formatField } from '../shared/describeChange';
import { GroupedList } from '../shared/GroupedList';
import { ReachedOperationRow } from './ReachedOperationRow';
import { type ReachedOperation, useReachedOperations } from './useReachedOperations';

const MAX_USE_COUNT = 5;

function getGroupTitle({ payloadCount }: ReachedOperation): string {
  return payloadCount > 0 ? 'Seen in your traffic' : 'According to the descriptions';
}

function ReachedOperationList(props: ChangeProps): ReactElement {
  const operations = useReachedOperations(props);
  return (
    <DetailFrame
      title={formatField(props.change.row)}
      subtitle={`Reaches ${formatQuantity(operations.length, 'operation')}`}
    >
      <GroupedList
        rows={operations}
        getGroupTitle={getGroupTitle}
        renderRow={reached => <ReachedOperationRow reached={reached} maxUseCount={MAX_USE_COUNT} />}
      />
    </DetailFrame>
  );
}

/** Every operation that reaches one change. */
export function ChangeOperationsPage({ target }: DetailParams['changeOperations']): ReactElement {
  return (
    <ChangeGate title="Operations" target={target}>
      {props => <ReachedOperationList {...props} />}
    </ChangeGate>
  );
}
