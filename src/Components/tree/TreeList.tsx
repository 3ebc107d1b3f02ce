import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { CardSegment } from '../layout/CardSegment';
import { PAGE_CONTENT_STYLE } from '../layout/PageScrollView';
import type { ListHandle } from '../list/useListScrolling';
import { VirtualList } from '../list/VirtualList';
import type { TreeItem } from './TreeItem';

type TreeListProps<Item> = {
  label: string;
  items: Item[];
  /** Usually a TreeRow. Rows unmount outside the viewport, so they keep no state. */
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

/** The page's header, and the bars above and below the tree. */
const RESERVED_HEIGHT = 140;

function getItemKey(item: TreeItem): string {
  return item.key;
}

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
  const listRef = useRef<ListHandle>(null);
  const handledRevealRef = useRef<typeof reveal>(null);

  useEffect(() => {
    if (!reveal || handledRevealRef.current === reveal) {
      return;
    }
    const index = items.findIndex(item => item.key === reveal.key);
    if (index === -1) {
      return;
    }
    handledRevealRef.current = reveal;
    listRef.current?.revealRow({ index, viewPosition: REVEAL_VIEW_POSITION, needsWholeRow: true });
  }, [items, reveal]);

  return (
    <VirtualList<Item>
      ref={listRef}
      role="tree"
      aria-label={label}
      data={items}
      reservedHeight={RESERVED_HEIGHT}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => (
        <CardSegment
          // Android keeps a view's expanded state once it is set, so a leaf never reuses such a view.
          key={item.isExpanded === undefined ? 'leaf' : 'branch'}
          isFirst={index === 0}
          isLast={index === items.length - 1}
        >
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onVisibleIndexesChange={onVisibleIndexesChange}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={PAGE_CONTENT_STYLE}
    />
  );
}
