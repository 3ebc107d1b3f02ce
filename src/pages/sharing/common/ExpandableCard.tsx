import { type ReactElement, useState } from 'react';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { formatCount } from '../../../models/formatCount';

const FIRST_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 25;

type ExpandableCardProps<Item> = {
  items: Item[];
  /** The element needs a key. */
  renderRow(item: Item, index: number): ReactElement;
};

/** Shows the first rows, and adds a bounded number with each tap. */
export function ExpandableCard<Item>({
  items,
  renderRow,
}: ExpandableCardProps<Item>): ReactElement {
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <Card>
      {items.slice(0, rowCount).map(renderRow)}
      {hiddenCount > 0 && (
        <ListRow
          title={
            hiddenCount > ADDED_ROW_COUNT
              ? `Show ${ADDED_ROW_COUNT} more of ${formatCount(hiddenCount)}`
              : `Show ${hiddenCount} more`
          }
          titleColor="accent"
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
