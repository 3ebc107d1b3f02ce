import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useStableCallback } from '../hooks/useStableCallback';
import { ListCell, type RenderItem } from './ListCell';
import { RowLayouts } from './RowLayouts';
import { useListScrolling, type ScrollProps } from './useListScrolling';

type VirtualListProps<Item> = ScrollProps &
  Pick<
    FlatListProps<Item>,
    | 'aria-label'
    | 'role'
    | 'contentContainerStyle'
    | 'keyboardDismissMode'
    | 'keyboardShouldPersistTaps'
    | 'ListEmptyComponent'
    | 'ListFooterComponent'
  > & {
    data: readonly Item[];
    renderItem: RenderItem<Item>;
    /** By default the index, so that new data updates each row in place. Such rows keep no state. */
    keyExtractor?(item: Item, index: number): string;
    /** With `reservedHeight`, decides how many rows the first render needs to fill the window. */
    minRowHeight?: number;
    /** The least part of the window's height that bars and the list's header take. */
    reservedHeight?: number;
    ListHeaderComponent?: ReactElement;
    /** Reports indexes, because other items can take the same positions without a call. */
    onVisibleIndexesChange?(indexes: number[]): void;
  };

/** The `minRowHeight` of rows with several lines, and of cards. */
export const MIN_TALL_ROW_HEIGHT = 90;

/** The viewport, and one more above and below it. */
const WINDOW_SIZE = 3;

/** Rows outside the viewport are added in batches of this size, so that no task is long. */
const ROWS_PER_BATCH = 6;

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

function getIndexKey(_item: unknown, index: number): string {
  return String(index);
}

/**
 * The app's virtualized list, for rows of any height. It mounts its first rows in one commit and
 * never measures synchronously, so React can render it in the background.
 */
export function VirtualList<Item>({
  data,
  renderItem,
  keyExtractor = getIndexKey,
  minRowHeight = MIN_TOUCH_SIZE,
  reservedHeight = 0,
  ListHeaderComponent,
  onVisibleIndexesChange,
  ref,
  initialPosition,
  onUnmount,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const keys = useMemo(() => data.map(keyExtractor), [data, keyExtractor]);
  const [layouts] = useState(() => new RowLayouts(initialPosition?.measurements));
  const initialRowCount = Math.max(1, Math.ceil((windowHeight - reservedHeight) / minRowHeight));
  // After an initial index, FlatList mounts no other row until it scrolls, and a short list cannot.
  const [initialIndex] = useState(() => {
    const index = initialPosition?.firstVisibleIndex ?? 0;
    return index >= initialRowCount && index < data.length ? index : 0;
  });
  const [estimatedHeight, setEstimatedHeight] = useState(
    () => layouts.estimateRowHeight(keys) ?? minRowHeight,
  );
  const rows = useMemo(() => ({ keys, estimatedHeight }), [keys, estimatedHeight]);
  const scrolling = useListScrolling<Item>(layouts, rows, { ref, initialPosition, onUnmount });

  const measureRow = useStableCallback((rowKey: string, height: number) => {
    layouts.setRowHeight(rowKey, height);
    if (scrolling.canUpdateEstimate()) {
      setEstimatedHeight(layouts.updateEstimate(rows));
    }
    scrolling.continueReveal();
  });
  const reportVisibleRows = useStableCallback((change: { viewableItems: { index?: number }[] }) =>
    onVisibleIndexesChange?.(change.viewableItems.flatMap(({ index }) => index ?? [])),
  );

  return (
    <FlatList
      {...listProps}
      {...scrolling.flatListProps}
      data={data}
      keyExtractor={keyExtractor}
      renderItem={({ item, index }) => (
        <ListCell
          item={item}
          index={index}
          rowKey={keys[index]}
          layouts={layouts}
          renderItem={renderItem}
          isUrgent={scrolling.isRowUrgent(index)}
          onMeasure={measureRow}
        />
      )}
      // Without it, FlatList cannot scroll beyond the last row that it has mounted.
      getItemLayout={(_data, index) => layouts.getLayout(rows, index)}
      ListHeaderComponent={
        <View onLayout={event => layouts.setHeaderHeight(event.nativeEvent.layout.height)}>
          {ListHeaderComponent}
        </View>
      }
      initialScrollIndex={initialIndex}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={WINDOW_SIZE}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleRows}
      // On Android, clipping would detach a search field in the header, with its focus.
      removeClippedSubviews={false}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
