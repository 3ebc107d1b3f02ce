import type { ReactElement } from 'react';
import { OperationRow } from '../../../Components/operations/OperationRow';
import type { ChangeUse } from '../../../engine/diff/rows/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
import { formatWrappableField } from '../shared/describeChange';
import type { ReachedOperation } from './useReachedOperations';

type ReachedOperationRowProps = { reached: ReachedOperation; maxUseCount: number };

/** One text for each use, such as "200 response · customer.email". */
function formatUses(uses: ChangeUse[], maxUseCount: number): string[] {
  const texts = uses
    .slice(0, maxUseCount)
    .map(use => [use.location, formatWrappableField(use)].filter(Boolean).join(' · '));
  const omittedCount = uses.length - texts.length;
  return omittedCount > 0 ? [...texts, `and ${formatCount(omittedCount)} more`] : texts;
}

export function ReachedOperationRow({
  reached: { operation, uses, payloadCount, leadingCount },
  maxUseCount,
}: ReachedOperationRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const useTexts = formatUses(uses, maxUseCount);
  const hasPayloads = payloadCount > 0;
  const prefix = leadingCount < payloadCount ? `${formatCount(leadingCount)} of ` : '';
  const labelParts = [
    operation.label,
    ...useTexts,
    hasPayloads && prefix + formatQuantity(payloadCount, 'payload'),
  ];
  return (
    <OperationRow
      operation={operation}
      subtitle={useTexts.join('\n')}
      countText={hasPayloads ? prefix + formatCount(payloadCount) : undefined}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      accessibilityHint="Lists the changes of this operation"
      onPress={() =>
        dispatch(pushDetail({ kind: 'operationChanges', operationKey: operation.key }))
      }
    />
  );
}
