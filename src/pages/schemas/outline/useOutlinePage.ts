import { useDeferredValue, useEffect, useState } from 'react';
import type { OutlinePage, OutlineRequest } from '../../../engine/outline/rows/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  getMarksKey,
  outlinePageQuery,
  outlineRevealQuery,
  type OutlineSource,
} from '../../../store/schemas/outlineQueries';
import { clearSchemaReveal, selectSchemaReveal } from '../../../store/state/navigationSlice';
import {
  revealOutlineRow,
  selectOutlineRequest,
  setSchemaView,
} from '../../../store/state/schemaOutlineSlice';
import { useLastValue } from '../../shared/queries/useLastValue';
import { useQuery } from '../../shared/queries/useQuery';
import { type TrackedQuery, useTrackedQuery } from '../../shared/queries/useTrackedQuery';
import { type OutlineChanges, useOutlineChanges } from './useOutlineChanges';

type OutlineState = {
  query: TrackedQuery<unknown>;
  /** Null until the first rows have arrived. It stays while later ones load. */
  shown: { page: OutlinePage | null; request: OutlineRequest } | null;
  /** Whether later rows than `shown` are on their way. */
  isUpdating: boolean;
  changes: OutlineChanges;
  /** False while the shown rows have no marks, or those of another text. */
  hasMarks: boolean;
};

/** Opens the outline at the pointer of a link, which is then done with. */
function useLinkedRow(source: OutlineSource, isVisible: boolean): void {
  const dispatch = useAppDispatch();
  const link = useAppSelector(selectSchemaReveal);
  const isDue = isVisible && link?.view === 'outline';
  const query = useQuery(outlineRevealQuery, isDue ? { source, pointer: link.pointer } : null);
  const isLocated = isDue && query.status !== 'loading';
  const reveal = query.status === 'ready' ? query.value : null;
  useEffect(() => {
    if (isLocated) {
      dispatch(setSchemaView('outline'));
      dispatch(clearSchemaReveal());
      if (reveal !== null) {
        dispatch(revealOutlineRow(reveal));
      }
    }
  }, [dispatch, isLocated, reveal]);
}

/** A hidden outline reads nothing, so that typing in the text does not load each draft. */
export function useOutlinePage(source: OutlineSource, isVisible: boolean): OutlineState {
  const request = useDeferredValue(useAppSelector(selectOutlineRequest));
  const [hasRows, setHasRows] = useState(false);
  const changes = useOutlineChanges(isVisible && hasRows);
  const needsMarks = changes.status === 'ready';
  const query = useTrackedQuery(
    outlinePageQuery,
    isVisible ? { source, request, hasMarks: needsMarks } : null,
  );
  const latest = useLastValue(query);
  // A query's result would otherwise render all rows in one task.
  const shown = useDeferredValue(latest);
  if (shown !== null && !hasRows) {
    setHasRows(true);
  }
  useLinkedRow(source, isVisible);
  const isUpdating = query.status === 'loading' || shown !== latest;
  return {
    query,
    shown,
    isUpdating,
    changes,
    hasMarks: needsMarks && shown?.marksKey === getMarksKey(source),
  };
}
