import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { useAppStore } from '../../../store/hooks';
import { selectDiffScrollPosition, setDiffScrollPosition } from '../../../store/state/diffSlice';
import type { DiffItem } from './listDiffItems';

type ScrollRestoration = {
  listRef: RefObject<FlashListRef<DiffItem> | null>;
  initialScrollProps: Pick<
    FlashListProps<DiffItem>,
    'initialScrollIndex' | 'initialScrollIndexParams'
  >;
};

/** Following a link unmounts the list. This restores its scroll position. */
export function useScrollRestoration(listKey: string): ScrollRestoration {
  const store = useAppStore();
  const listRef = useRef<FlashListRef<DiffItem>>(null);
  const [position] = useState(() => selectDiffScrollPosition(store.getState()));

  useLayoutEffect(() => {
    const list = listRef.current;
    return () => {
      const itemIndex = list?.getFirstVisibleIndex() ?? 0;
      if (list === null || itemIndex <= 0) {
        store.dispatch(setDiffScrollPosition(null));
        return;
      }
      const itemOffset = list.getFirstItemOffset() + (list.getLayout(itemIndex)?.y ?? 0);
      const viewOffset = list.getAbsoluteLastScrollOffset() - itemOffset;
      store.dispatch(setDiffScrollPosition({ listKey, itemIndex, viewOffset }));
    };
  }, [store, listKey]);

  return {
    listRef,
    initialScrollProps:
      position?.listKey === listKey
        ? {
            initialScrollIndex: position.itemIndex,
            initialScrollIndexParams: { viewOffset: position.viewOffset },
          }
        : {},
  };
}
