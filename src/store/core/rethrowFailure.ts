import { FailureError, type Failure } from '../../models/failure';

/** For a thunk that awaits another: `unwrap()` rejects with a Failure, which is not an Error. */
export function rethrowFailure(failure: Failure): never {
  throw new FailureError(failure);
}
