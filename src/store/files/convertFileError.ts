import { type Failure, FailureError, getErrorMessage } from '../../models/failure';

/** The failure for an error of the file service: `storageFull`, or else `defaultFailure`. */
export function convertFileError(error: unknown, defaultFailure: Failure): FailureError {
  const isStorageFull = /ENOSPC|No space left/i.test(getErrorMessage(error));
  return new FailureError(isStorageFull ? { code: 'storageFull' } : defaultFailure);
}
