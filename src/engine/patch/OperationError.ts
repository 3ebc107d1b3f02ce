import type { PatchFailure } from './types';

/** Stops the operation that is running. The entry points return it as a PatchFailure. */
export class OperationError extends Error {}

export function convertToPatchFailure(error: unknown, failedIndex: number | null): PatchFailure {
  if (error instanceof OperationError) {
    return { ok: false, failedIndex, message: error.message };
  }
  throw error;
}
