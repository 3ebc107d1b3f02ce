import type { ReactElement } from 'react';
import { ListRow } from '../../Components/layout/ListRow';
import { OperationRow } from '../../Components/operations/OperationRow';
import type { ApiItem } from '../../engine/outline/rows/listApiGroups';
import { describeFault, describeOperation } from '../shared/outline/describeOperation';
import { FaultNote } from '../shared/outline/FaultNote';

type DescriptionPartRowProps = { item: ApiItem; onOpen(pointer: string): void };

/** An operation that fails closed opens at the cause. */
export function DescriptionPartRow({ item, onOpen }: DescriptionPartRowProps): ReactElement {
  if (!('method' in item)) {
    return (
      <ListRow
        hasChevron
        accessibilityLabel={item.name}
        title={item.name}
        titleVariant="code"
        truncate="middle"
        onPress={() => onOpen(item.pointer)}
      />
    );
  }
  const faultText = describeFault(item);
  return (
    <OperationRow
      operation={item}
      subtitle={describeOperation(item)}
      accessibilityHint={faultText ?? undefined}
      onPress={() => onOpen(item.fault?.pointer ?? item.pointer)}
    >
      {faultText && <FaultNote text={faultText} />}
    </OperationRow>
  );
}
