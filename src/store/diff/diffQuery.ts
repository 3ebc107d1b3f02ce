import { FailureError } from '../../models/failure';
import { getSchemaPairKey, type SchemaPairReference } from '../../models/schema';
import { defineQuery } from '../core/queries';
import { selectIsDiffCancelled, setDiffProgress } from '../state/diffSlice';
import { prepareDiff } from './prepareDiff';

/** A phone shows the diff only in its own section, and a return to that should not compare again. */
const DIFF_RETENTION_SECONDS = 300;

export const diffQuery = defineQuery(
  'diff',
  (reference: SchemaPairReference, { dispatch, getState, extra }) => {
    const schemaPairKey = getSchemaPairKey(reference);
    return prepareDiff(extra, reference, {
      reportProgress(completedCount, totalCount) {
        if (selectIsDiffCancelled(getState(), schemaPairKey)) {
          throw new FailureError({ code: 'cancelled' });
        }
        dispatch(setDiffProgress({ schemaPairKey, progress: { completedCount, totalCount } }));
      },
    });
  },
  { keepUnusedDataFor: DIFF_RETENTION_SECONDS },
);
