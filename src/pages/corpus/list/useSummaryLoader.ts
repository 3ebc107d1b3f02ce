import { useEffect, useState } from 'react';
import type { Payload } from '../../../models/payload';
import { useAppDispatch } from '../../../store/hooks';
import { loadPayloadSummaries } from '../../../store/payloads/loadPayloadSummaries';

/** More rows than a tablet shows at once. */
const ROWS_PER_PAGE = 20;

/** Loads the summaries of the visible rows and their neighbours. Returns `onVisibleIndexesChange`. */
export function useSummaryLoader(payloads: Payload[]): (visibleIndexes: number[]) => void {
  const dispatch = useAppDispatch();
  const [pageIndex, setPageIndex] = useState(0);

  useEffect(() => {
    const startIndex = Math.max(0, pageIndex - 1) * ROWS_PER_PAGE;
    dispatch(loadPayloadSummaries(payloads.slice(startIndex, (pageIndex + 2) * ROWS_PER_PAGE)));
  }, [dispatch, payloads, pageIndex]);

  return ([firstIndex = 0]) => setPageIndex(Math.floor(firstIndex / ROWS_PER_PAGE));
}
