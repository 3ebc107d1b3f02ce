import { useCallback, useEffect, useState } from 'react';
import type { Payload } from '../../../models/payload';
import { useAppDispatch } from '../../../store/hooks';
import { loadPayloadSummaries } from '../../../store/payloads/loadPayloadSummaries';

/** More rows than a tablet shows at once. */
const ROWS_PER_PAGE = 20;

type ViewabilityHandler = (change: { viewableItems: { index: number | null }[] }) => void;

/** Loads the summaries of the visible rows and their neighbours. Returns `onViewableItemsChanged`. */
export function useSummaryLoader(payloads: Payload[]): ViewabilityHandler {
  const dispatch = useAppDispatch();
  const [pageIndex, setPageIndex] = useState(0);

  useEffect(() => {
    const startIndex = Math.max(0, pageIndex - 1) * ROWS_PER_PAGE;
    dispatch(loadPayloadSummaries(payloads.slice(startIndex, (pageIndex + 2) * ROWS_PER_PAGE)));
  }, [dispatch, payloads, pageIndex]);

  return useCallback(({ viewableItems }) => {
    setPageIndex(Math.floor((viewableItems[0]?.index ?? 0) / ROWS_PER_PAGE));
  }, []);
}
