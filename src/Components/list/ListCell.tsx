import {
  memo,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import type { RowLayouts } from './RowLayouts';

export type RenderItem<Item> = (row: { item: Item; index: number }) => ReactNode;

type ListCellProps<Item> = {
  item: Item;
  index: number;
  rowKey: string;
  layouts: RowLayouts;
  renderItem: RenderItem<Item>;
  /** False for a row that the user cannot see. It is then updated in a background render. */
  isUrgent: boolean;
  onMeasure(rowKey: string, height: number): void;
};

function Cell<Item>(props: ListCellProps<Item>): ReactElement {
  const { item, index, rowKey, layouts, renderItem, isUrgent, onMeasure } = props;
  useLayoutEffect(() => {
    layouts.mountRow(rowKey);
    return () => layouts.unmountRow(rowKey);
  }, [layouts, rowKey]);

  const row = useMemo(() => renderItem({ item, index }), [renderItem, item, index]);
  const deferredRow = useDeferredValue(row);
  const shownRow = isUrgent ? row : deferredRow;
  return useMemo(
    () => (
      <View onLayout={event => onMeasure(rowKey, event.nativeEvent.layout.height)}>{shownRow}</View>
    ),
    [shownRow, rowKey, onMeasure],
  );
}

/** One row of a VirtualList. Memoized, so that scrolling renders only the rows that it adds. */
export const ListCell = memo(Cell) as typeof Cell;
