import { settleLoad } from '../../models/loadState';
import { getSchemaPairKey, type SchemaPairReference } from '../../models/schema';
import type { AppThunk } from '../core/types';
import { selectDiffState, setDiff, startLoadingDiff } from '../state/diffSlice';
import { prepareDiff } from './prepareDiff';

/** Does nothing while the diff of this pair is cached or loading. A failed load is repeated. */
export function loadDiff(reference: SchemaPairReference): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const diffKey = getSchemaPairKey(reference);
    const status = selectDiffState(getState(), diffKey)?.status;
    if (status === 'loading' || status === 'ready') {
      return;
    }
    dispatch(startLoadingDiff(diffKey));
    dispatch(setDiff({ diffKey, loadState: await settleLoad(prepareDiff(extra, reference)) }));
  };
}
