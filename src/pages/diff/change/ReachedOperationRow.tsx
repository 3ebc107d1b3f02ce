import type { ReactElement } from 'react';
import { OperationRow } from '../../../Components/operations/OperationRow';
import type { ChangeUse } from '../../../engine/diff/rows/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
import { formatWrappableField } from '../shared/describeChange';
import type { ReachedOperation } from './useReachedOperations';

const MAX_SHOWN_USE_COUNT = 3;

/** One line for each use, such as "200 response · customer.email". */
function formatUses(uses: ChangeUse[]): string {
  const lines = uses
    .slice(0, MAX_SHOWN_USE_COUNT)
    .map(use => [use.location, formatWrappableField(use)].filter(Boolean).join(' · '));
  const omittedCount = uses.length - lines.length;
  return lines.concat(omittedCount > 0 ? `and ${formatCount(omittedCount)} more` : []).join('\n');
}

export function ReachedOperationRow({
  operation,
  uses,
  payloadCount,
  leadingCount,
}: ReachedOperation): ReactElement {
  const dispatch = useAppDispatch();
  const subtitle = formatUses(uses);
  const hasPayloads = payloadCount > 0;
  const prefix = leadingCount < payloadCount ? `${formatCount(leadingCount)} of ` : '';
  const labelParts = [
    operation.label,
    subtitle,
    hasPayloads && prefix + formatQuantity(payloadCount, 'payload'),
  ];
  return (
    <OperationRow
      operation={operation}
      subtitle={subtitle}
      countText={hasPayloads ? prefix + formatCount(payloadCount) : undefined}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      accessibilityHint="Lists the changes of this operation"
      onPress={() =>
        dispatch(pushDetail({ kind: 'operationChanges', operationKey: operation.key }))
      }
    />
  );
}
