import { inspectPayload } from '../engine/json/parsing/inspectPayload';
import type { PayloadInspection } from '../engine/json/types';
import { BYTES_PER_MEGABYTE } from '../engine/limits';
import type { DiscardedValues, PatchFailure, PatchResult } from '../engine/patch/types';
import type { MappingTarget, RecipeResult, RecipeSuccess } from '../engine/recipe/types';
import type { UndecidedSummary } from '../models/patchRun';
import { encodeUtf8 } from '../models/utf8';
import { clipForDisplay } from './summarizeOperations';

type EncodedPatchSuccess = {
  ok: true;
  resultBytes: Uint8Array;
  inspection: PayloadInspection;
  inverseBytes: Uint8Array;
  operationsBytes: Uint8Array;
  /** Null when the plain patch is the user's text. */
  plainPatchBytes: Uint8Array | null;
  discarded: DiscardedValues;
  mappingTargets: MappingTarget[];
  undecided: UndecidedSummary | null;
};

export type EncodedPatchResult = EncodedPatchSuccess | PatchFailure;

/**
 * Holds a result, a plain patch and an inverse that each have the size of a document. With the
 * outputs that precede it in a chunk, one payload's output stays within 16 MB.
 */
const MAX_OUTPUT_MEGABYTES = 15;

export function getEncodedSize(result: EncodedPatchResult): number {
  if (!result.ok) {
    return result.message.length;
  }
  const { resultBytes, inverseBytes, operationsBytes, plainPatchBytes } = result;
  const recordSize = inverseBytes.length + operationsBytes.length + (plainPatchBytes?.length ?? 0);
  return resultBytes.length + recordSize;
}

export function summarizeUndecided({ undecided, steps }: RecipeSuccess): UndecidedSummary | null {
  if (undecided.length === 0) {
    return null;
  }
  const valueCount = steps.reduce((sum, step) => sum + step.undecidedCount, 0);
  return { ...undecided[0], pointer: clipForDisplay(undecided[0].pointer), valueCount };
}

/** The outputs cross as the bytes that are stored, so the main thread only hashes them. */
export function encodePatchResult(
  result: PatchResult | RecipeResult,
  patchText: string,
): EncodedPatchResult {
  if (!result.ok) {
    return { ...result, message: clipForDisplay(result.message) };
  }
  const encoded: EncodedPatchSuccess = {
    ok: true,
    resultBytes: encodeUtf8(result.resultText),
    inspection: inspectPayload(result.resultText),
    inverseBytes: encodeUtf8(result.inversePatchText),
    operationsBytes: encodeUtf8(JSON.stringify(result.operations)),
    plainPatchBytes: result.plainPatchText === patchText ? null : encodeUtf8(result.plainPatchText),
    discarded: result.discarded,
    mappingTargets: 'mappingTargets' in result ? result.mappingTargets : [],
    undecided: 'undecided' in result ? summarizeUndecided(result) : null,
  };
  if (getEncodedSize(encoded) > MAX_OUTPUT_MEGABYTES * BYTES_PER_MEGABYTE) {
    const message = `The result and its record would exceed ${MAX_OUTPUT_MEGABYTES} MB; split the patch into smaller patches`;
    return { ok: false, failedIndex: null, message };
  }
  return encoded;
}
