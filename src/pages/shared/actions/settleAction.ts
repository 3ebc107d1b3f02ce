import type { Failure } from '../../../models/failure';
import type { AppDispatch, AppThunk } from '../../../store/core/types';

/** The result of calling an async thunk's action creator. */
export type AsyncAction<Value> = AppThunk<{ unwrap(): Promise<Value> }>;

export type ActionResult<Value> = { ok: true; value: Value } | { ok: false; failure: Failure };

export function settleAction<Value>(
  dispatch: AppDispatch,
  action: AsyncAction<Value>,
): Promise<ActionResult<Value>> {
  return dispatch(action)
    .unwrap()
    .then(
      value => ({ ok: true, value }),
      (failure: Failure) => ({ ok: false, failure }),
    );
}
