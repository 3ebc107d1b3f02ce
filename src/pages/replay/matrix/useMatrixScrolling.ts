import { useEffect, useRef, type RefObject } from 'react';
import type { ListHandle } from '../../../Components/list/useListScrolling';
import { useRevealRow } from '../../../Components/list/useRevealRow';
import { useAppSelector } from '../../../store/hooks';
import { selectReplayFilter } from '../../../store/state/replaySlice';
import { selectSearchText } from '../../../store/state/searchSlice';
import { useLayout } from '../../../theme/useLayout';
import { useReplay } from '../../shared/replay/useReplay';

/** Keeps in view what changed: the progress, a new filter, or the row that Evidence moved to. */
export function useMatrixScrolling(openIndex: number): RefObject<ListHandle | null> {
  const listRef = useRef<ListHandle>(null);
  const { isReplaying } = useReplay();
  const filter = useAppSelector(selectReplayFilter);
  const searchText = useAppSelector(state => selectSearchText(state, 'replay'));
  const { isSplit } = useLayout();
  // In a single pane the chips scroll with the list, and must stay under the user's finger.
  const scrollResetFilter = isSplit || filter.kind === 'payloads' ? filter : null;

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetFilter, searchText]);

  useEffect(() => {
    if (isReplaying) {
      listRef.current?.scrollToTop();
    }
  }, [isReplaying]);

  useRevealRow(listRef, openIndex);

  return listRef;
}
