import { FailureError } from '../../models/failure';

/** Ends a cancelled job, or a query whose last subscriber has left. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new FailureError({ code: 'cancelled' });
  }
}
