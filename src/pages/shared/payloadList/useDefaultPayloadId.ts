import { useState } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectSearchProgress } from '../../../store/search/selectSearchProgress';
import type { SearchedList } from '../../../store/state/searchSlice';

/**
 * Returns `firstRowId`, but keeps its earlier value while a search runs. Each keystroke empties the
 * list, which would otherwise unmount the second pane and mount it again.
 */
export function useDefaultPayloadId(
  list: SearchedList,
  firstRowId: string | undefined,
): string | undefined {
  const isRunning = useAppSelector(state => selectSearchProgress(state, list).status === 'running');
  const [settledId, setSettledId] = useState(firstRowId);
  if (!isRunning && settledId !== firstRowId) {
    setSettledId(firstRowId);
  }
  return settledId;
}
