import { useEffect } from 'react';
import type { LoadState } from '../../models/loadState';
import { selectImpactState } from '../../store/diff/diffSlice';
import { loadImpact, selectCurrentReplay } from '../../store/diff/loadImpact';
import type { DiffImpact, FormattedDiff } from '../../store/diff/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useWorkspace } from '../hooks/useWorkspace';

export type ImpactState =
  LoadState<DiffImpact> | { status: 'failsClosed' | 'noPayloads' } | { status: 'needsReplay' };

/** The payloads that each entry of `diff` breaks or recovers, or the reason why that is unknown. */
export function useImpact(diff: FormattedDiff): ImpactState {
  const dispatch = useAppDispatch();
  const { payloads } = useWorkspace();
  const runId = useAppSelector(state => selectCurrentReplay(state)?.run.id);
  const loadState = useAppSelector(state =>
    runId === undefined ? undefined : selectImpactState(state, runId),
  );
  const failsClosed = diff.failClosedSides.length > 0;

  useEffect(() => {
    if (!failsClosed && loadState === undefined) {
      dispatch(loadImpact());
    }
  }, [dispatch, failsClosed, loadState, runId]);

  if (failsClosed) {
    return { status: 'failsClosed' };
  }
  if (payloads.length === 0) {
    return { status: 'noPayloads' };
  }
  if (runId === undefined) {
    return { status: 'needsReplay' };
  }
  return loadState ?? { status: 'loading' };
}
