import type { LimitName } from './limits';

/** Why an action did not complete. A `reason` is text for users; a `detail` is for developers. */
export type Failure =
  | { code: 'cancelled' }
  | { code: 'storageFull' }
  | { code: 'databaseError'; detail: string }
  | { code: 'databaseTooNew' }
  | { code: 'recordNotFound' }
  | { code: 'pickerUnavailable' }
  | { code: 'shareUnavailable' }
  | { code: 'clipboardUnwritable' }
  | { code: 'fileUnreadable'; fileName: string }
  | { code: 'fileUnwritable'; fileName: string }
  | { code: 'notUtf8'; fileName: string }
  | { code: 'invalidFile'; fileName: string; reason: string }
  | { code: 'invalidPackage'; reason: string }
  | { code: 'invalidName'; reason: string }
  | { code: 'invalidInput'; reason: string }
  | { code: 'loneSurrogate'; line: number; column: number }
  | { code: 'limitExceeded'; limitName: LimitName; actualValue: number; fileName: string | null }
  | { code: 'proofFailed'; fileName: string }
  | { code: 'workerFailed'; detail: string }
  | { code: 'unexpected'; detail: string };

/** Carries a Failure up to the thunk. It does not survive the worker boundary: return it there. */
export class FailureError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(`Action failed: ${JSON.stringify(failure)}`);
    this.failure = failure;
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function convertToFailure(error: unknown): Failure {
  if (error instanceof FailureError) {
    return error.failure;
  }
  return { code: 'unexpected', detail: getErrorMessage(error) };
}
