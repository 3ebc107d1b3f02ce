import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { MIN_TALL_ROW_HEIGHT, VirtualList } from '../list/VirtualList';
import { PAGE_CONTENT_STYLE } from './PageScrollView';

const MAX_COLUMN_COUNT = 3;

type CardGridProps<Item> = {
  items: Item[];
  minColumnWidth: number;
  renderCard(item: Item): ReactElement;
};

/** Every row has `columnCount` cells. Those after the last item are undefined. */
function arrangeInRows<Item>(items: Item[], columnCount: number): (Item | undefined)[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, index) => items[rowIndex * columnCount + index]),
  );
}

/** A virtualized page of cards, in as many columns as its own width allows. */
export function CardGrid<Item>({
  items,
  minColumnWidth,
  renderCard,
}: CardGridProps<Item>): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const fittingCount = Math.floor(width / (minColumnWidth * Math.max(1, fontScale)));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
  return (
    <View style={styles.grid} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <VirtualList
        data={arrangeInRows(items, columnCount)}
        minRowHeight={MIN_TALL_ROW_HEIGHT}
        contentContainerStyle={PAGE_CONTENT_STYLE}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map((item, index) => (
              <View key={index} style={styles.cell}>
                {item !== undefined && renderCard(item)}
              </View>
            ))}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  cell: { flex: 1 },
});
