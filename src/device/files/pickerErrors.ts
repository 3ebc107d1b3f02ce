import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** IN_PROGRESS rejects the second call of a double tap, while the first call continues. */
const CANCELLATION_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

const PRESENTATION_CODES: string[] = [
  errorCodes.NULL_PRESENTER,
  errorCodes.UNABLE_TO_OPEN_FILE_TYPE,
  'OTHER_PRESENTING_ERROR',
];

export function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code);
}

export function isPresentationError(error: unknown): boolean {
  return isErrorWithCode(error) && PRESENTATION_CODES.includes(error.code);
}
