import { formatPointer } from '../pointer/formatPointer';
import { clipText } from '../text/clipText';

const MAX_POINTER_LENGTH = 120;

/** Stops the operation that is running. `runOperations` returns it as a PatchFailure. */
export class OperationError extends Error {}

/** Names a location in a message. */
export function describeLocation(tokens: string[]): string {
  return tokens.length === 0 ? 'the root' : clipText(formatPointer(tokens), MAX_POINTER_LENGTH);
}
