import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';

/** Scrolls to the item at `index` whenever that changes to one outside the viewport. -1 is none. */
export function useRevealListItem<Item>(
  listRef: RefObject<FlashListRef<Item> | null> | undefined,
  index: number,
): void {
  useEffect(() => {
    const list = listRef?.current;
    if (!list || index === -1) {
      return;
    }
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index < startIndex || index > endIndex) {
      list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  }, [listRef, index]);
}
