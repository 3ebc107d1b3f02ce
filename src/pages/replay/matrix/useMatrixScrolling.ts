import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { useRevealListItem } from '../../../Components/hooks/useRevealListItem';
import type { ReplayResult } from '../../../models/replay';
import { useAppSelector } from '../../../store/hooks';
import { selectReplayFilter } from '../../../store/state/replaySlice';
import { selectSearchText } from '../../../store/state/searchSlice';
import { useLayout } from '../../../theme/useLayout';
import { useReplay } from '../../shared/replay/useReplay';

/** Keeps in view what changed: the progress, a new filter, or the row that Evidence moved to. */
export function useMatrixScrolling(
  openIndex: number,
): RefObject<FlashListRef<ReplayResult> | null> {
  const listRef = useRef<FlashListRef<ReplayResult>>(null);
  const { isReplaying } = useReplay();
  const filter = useAppSelector(selectReplayFilter);
  const searchText = useAppSelector(state => selectSearchText(state, 'replay'));
  const { isSplit } = useLayout();
  // In a single pane the chips scroll with the list, and must stay under the user's finger.
  const scrollResetFilter = isSplit || filter.kind === 'payloads' ? filter : null;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetFilter, searchText]);

  useEffect(() => {
    if (isReplaying) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isReplaying]);

  useRevealListItem(listRef, openIndex);

  return listRef;
}
