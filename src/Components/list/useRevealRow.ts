import { useEffect, type RefObject } from 'react';
import type { ListHandle } from './useListScrolling';

/** Scrolls to the row at `index` whenever that changes to one outside the viewport. -1 is none. */
export function useRevealRow(
  listRef: RefObject<ListHandle | null> | undefined,
  index: number,
): void {
  useEffect(() => {
    if (index !== -1) {
      listRef?.current?.revealRow({ index, viewPosition: 0.5 });
    }
  }, [listRef, index]);
}
