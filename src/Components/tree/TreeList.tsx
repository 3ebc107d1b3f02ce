import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { CardSegment } from '../layout/CardSegment';
import { LIST_RENDERING_PROPS } from '../layout/listRendering';
import { PAGE_CONTENT_STYLE } from '../layout/PageScrollView';
import type { TreeItem } from './TreeItem';

type TreeListProps<Item> = {
  label: string;
  items: Item[];
  /** Usually a TreeRow. Rows are recycled, so they keep no state. */
  renderRow(item: Item): ReactNode;
  /** Scrolls to the item with this key, once it is listed. A new object scrolls to it again. */
  reveal?: { key: string } | null;
  /** Reports indexes, because it is not called when other items take the same positions. */
  onVisibleIndexesChange?(indexes: number[]): void;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
};

/** Leaves the revealed row's parent and earlier siblings in view, and clears a keyboard. */
const REVEAL_VIEW_POSITION = 0.3;

const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 50 };

/** A virtualized tree that looks like one card. */
export function TreeList<Item extends TreeItem>({
  label,
  items,
  renderRow,
  reveal,
  onVisibleIndexesChange,
  header,
  footer,
  emptyState,
}: TreeListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const handledRevealRef = useRef<typeof reveal>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || !reveal || handledRevealRef.current === reveal) {
      return;
    }
    const index = items.findIndex(item => item.key === reveal.key);
    if (index === -1) {
      return;
    }
    handledRevealRef.current = reveal;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    // The first and the last visible row may be cut off.
    if (index <= startIndex || index >= endIndex) {
      list.scrollToIndex({ index, viewPosition: REVEAL_VIEW_POSITION, animated: false });
    }
  }, [isLoaded, items, reveal]);

  return (
    <FlashList
      {...LIST_RENDERING_PROPS}
      ref={listRef}
      role="tree"
      aria-label={label}
      data={items}
      keyExtractor={item => item.key}
      // Android keeps a view's expanded state once it is set, so a leaf never reuses such a view.
      getItemType={item => (item.isExpanded === undefined ? 'leaf' : 'branch')}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onLoad={() => setIsLoaded(true)}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        onVisibleIndexesChange?.(viewableItems.flatMap(({ index }) => index ?? []))
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={PAGE_CONTENT_STYLE}
    />
  );
}
