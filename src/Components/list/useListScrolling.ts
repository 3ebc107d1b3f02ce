import { useEffect, useImperativeHandle, useLayoutEffect, useRef, type RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';
import type { ListPosition } from '../../models/listPosition';
import { useStableCallback } from '../hooks/useStableCallback';
import { SAMPLE_ROW_COUNT, type RowLayouts, type Rows } from './RowLayouts';

type RevealRequest = {
  index: number;
  /** 0 is the top of the viewport, and 1 its bottom. */
  viewPosition: number;
  /** Also scrolls to a row that is visible in part. */
  needsWholeRow?: boolean;
};

export type ListHandle = {
  scrollToTop(): void;
  /** Scrolls to a row unless it is visible. Before the list's first layout, it waits for that. */
  revealRow(request: RevealRequest): void;
};

export type ScrollProps = {
  ref?: RefObject<ListHandle | null>;
  /** Only its first value counts. */
  initialPosition?: ListPosition;
  onUnmount?(position: ListPosition): void;
};

type ListScrolling<Item> = {
  flatListProps: Pick<
    ScrollViewProps,
    'onLayout' | 'onScroll' | 'onScrollBeginDrag' | 'onContentSizeChange'
  > & {
    ref: RefObject<FlatList<Item> | null>;
  };
  /** Is called after each measurement, which can move a row that is being revealed. */
  continueReveal(): void;
  /** False further down the list, where a new estimate would move the visible rows far away. */
  canUpdateEstimate(): boolean;
  /** Whether the row is visible, or would be at the top, where a new filter or search starts. */
  isRowUrgent(index: number): boolean;
};

/** Scrolls a VirtualList. Everything that it knows of the layout comes from events. */
export function useListScrolling<Item>(
  layouts: RowLayouts,
  rows: Rows,
  { ref, initialPosition, onUnmount }: ScrollProps,
): ListScrolling<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const viewportRef = useRef({ offset: initialPosition?.offset ?? 0, height: 0 });
  const hasContentSizeRef = useRef(false);
  const revealRef = useRef<RevealRequest | null>(null);

  function scrollToOffset(offset: number): void {
    viewportRef.current.offset = offset;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function isRowRevealed({ index, needsWholeRow }: RevealRequest): boolean {
    const { offset: top, height } = viewportRef.current;
    const { offset, length } = layouts.getLayout(rows, index);
    const margin = needsWholeRow ? length : 0;
    return offset + length - margin >= top && offset + margin <= top + height;
  }

  /** A row's position is an estimate until it has settled, so the request lasts until then. */
  function continueReveal(): void {
    const request = revealRef.current;
    const { height } = viewportRef.current;
    if (request === null || height === 0 || !hasContentSizeRef.current) {
      return;
    }
    if (request.index >= rows.keys.length) {
      revealRef.current = null;
      return;
    }
    if (!isRowRevealed(request)) {
      const { offset, length } = layouts.getLayout(rows, request.index);
      scrollToOffset(Math.max(0, offset - request.viewPosition * Math.max(0, height - length)));
    }
    // FlatList goes on to mount one viewport of rows above the visible ones. Their heights move the
    // content, and a native scroll view, unlike a browser's, does not compensate for that.
    const overscanIndex = layouts.findRowIndex(rows, viewportRef.current.offset - height);
    if (layouts.isRowSettled(rows, request.index) && layouts.isRowSettled(rows, overscanIndex)) {
      revealRef.current = null;
    }
  }

  // A new estimate moves the rows too.
  useEffect(continueReveal);

  useImperativeHandle(ref, () => ({
    scrollToTop() {
      revealRef.current = null;
      if (viewportRef.current.offset !== 0) {
        scrollToOffset(0);
      }
    },
    revealRow(request) {
      revealRef.current = request;
      continueReveal();
    },
  }));

  const reportPosition = useStableCallback(() => {
    const { offset } = viewportRef.current;
    onUnmount?.({
      offset,
      firstVisibleIndex: layouts.findRowIndex(rows, offset),
      measurements: layouts.getMeasurements(),
    });
  });
  useLayoutEffect(() => reportPosition, [reportPosition]);

  return {
    flatListProps: {
      ref: listRef,
      onLayout({ nativeEvent }) {
        viewportRef.current.height = nativeEvent.layout.height;
        continueReveal();
      },
      onScroll({ nativeEvent }) {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
        // A mouse wheel or a screen reader scrolls away from the row without a drag.
        const request = revealRef.current;
        if (request && layouts.isRowMounted(rows.keys[request.index]) && !isRowRevealed(request)) {
          revealRef.current = null;
        }
      },
      onScrollBeginDrag() {
        revealRef.current = null;
      },
      onContentSizeChange() {
        if (!hasContentSizeRef.current && initialPosition) {
          scrollToOffset(initialPosition.offset);
        }
        hasContentSizeRef.current = true;
        continueReveal();
      },
    },
    canUpdateEstimate() {
      return (
        revealRef.current !== null ||
        layouts.findRowIndex(rows, viewportRef.current.offset) < SAMPLE_ROW_COUNT
      );
    },
    isRowUrgent(index) {
      const { offset: top, height } = viewportRef.current;
      const { offset, length } = layouts.getLayout(rows, index);
      return height === 0 || offset < height || (offset + length > top && offset < top + height);
    },
    continueReveal,
  };
}
