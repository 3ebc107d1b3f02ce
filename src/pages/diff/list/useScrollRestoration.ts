import { useRef, useState } from 'react';
import type { ListHandle, ScrollProps } from '../../../Components/list/useListScrolling';
import { useAppStore } from '../../../store/hooks';
import { selectDiffScrollPosition, setDiffScrollPosition } from '../../../store/state/diffSlice';

/** Following a link unmounts the list. This restores its scroll position. */
export function useScrollRestoration(listKey: string): ScrollProps {
  const store = useAppStore();
  const listRef = useRef<ListHandle>(null);
  const [initialPosition] = useState(() => {
    const stored = selectDiffScrollPosition(store.getState());
    return stored?.listKey === listKey ? stored.position : undefined;
  });
  return {
    ref: listRef,
    initialPosition,
    onUnmount: position =>
      store.dispatch(setDiffScrollPosition(position.offset > 0 ? { listKey, position } : null)),
  };
}
