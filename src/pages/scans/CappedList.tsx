import { type ReactElement, useState } from 'react';
import { Card } from '../../Components/layout/Card';
import { ListRow } from '../../Components/layout/ListRow';
import { formatQuantity } from '../../models/formatCount';

const INITIAL_ROW_COUNT = 6;
const ADDED_ROW_COUNT = 20;

type CappedListProps<Item> = {
  items: Item[];
  /** Names an item in "Show 20 more causes". */
  noun: string;
  /** Each row needs a key. */
  renderRow(item: Item, index: number): ReactElement;
};

/** A card of the first items, which grows on request. */
export function CappedList<Item>({ items, noun, renderRow }: CappedListProps<Item>): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const addedCount = Math.min(items.length - rowCount, ADDED_ROW_COUNT);
  return (
    <Card>
      {items.slice(0, rowCount).map(renderRow)}
      {addedCount > 0 && (
        <ListRow
          title={`Show ${formatQuantity(addedCount, `more ${noun}`)}`}
          titleVariant="captionStrong"
          titleColor="accent"
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
