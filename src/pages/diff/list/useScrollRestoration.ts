import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';
import type { Entry, ScrollProps } from '../../../Components/layout/CardSectionList';
import { useAppStore } from '../../../store/hooks';
import { selectDiffScrollPosition, setDiffScrollPosition } from '../../../store/state/diffSlice';

/** Following a link unmounts the list. This restores its scroll position. */
export function useScrollRestoration<Section>(listKey: string): ScrollProps<Section> {
  const store = useAppStore();
  const listRef = useRef<FlashListRef<Entry<Section>>>(null);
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

  if (position?.listKey !== listKey) {
    return { ref: listRef };
  }
  return {
    ref: listRef,
    initialScrollIndex: position.itemIndex,
    initialScrollIndexParams: { viewOffset: position.viewOffset },
  };
}
