import { formatPointer } from '../pointer/formatPointer';
import { clipText } from '../text/clipText';
import type { PatchFailure } from './types';

/** Stops the operation that is running. The entry points return it as a PatchFailure. */
export class OperationError extends Error {}

export function convertToPatchFailure(error: unknown, failedIndex: number | null): PatchFailure {
  if (error instanceof OperationError) {
    return { ok: false, failedIndex, message: error.message };
  }
  throw error;
}

const MAX_POINTER_LENGTH = 120;

/** Names a location in a message. */
export function describeLocation(tokens: string[]): string {
  return tokens.length === 0 ? 'the root' : clipText(formatPointer(tokens), MAX_POINTER_LENGTH);
}
