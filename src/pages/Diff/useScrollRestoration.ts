import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { selectDiffScrollPosition, setDiffScrollPosition } from '../../store/diff/diffSlice';
import { useAppStore } from '../../store/hooks';
import type { DiffItem } from './listDiffItems';

type ScrollRestoration = {
  listRef: RefObject<FlashListRef<DiffItem> | null>;
  initialScrollIndex: number | undefined;
};

/** Following a link unmounts the list. This returns it to the item that was at the top. */
export function useScrollRestoration(listKey: string): ScrollRestoration {
  const store = useAppStore();
  const listRef = useRef<FlashListRef<DiffItem>>(null);
  const [position] = useState(() => selectDiffScrollPosition(store.getState()));

  useLayoutEffect(() => {
    const list = listRef.current;
    return () => {
      const itemIndex = list?.getFirstVisibleIndex() ?? 0;
      store.dispatch(setDiffScrollPosition(itemIndex > 0 ? { listKey, itemIndex } : null));
    };
  }, [store, listKey]);

  return {
    listRef,
    initialScrollIndex: position?.listKey === listKey ? position.itemIndex : undefined,
  };
}
