import { inspectPayload } from '../engine/json/parsing/inspectPayload';
import type { PayloadInspection } from '../engine/json/types';
import { BYTES_PER_MEGABYTE } from '../engine/limits';
import type { PatchFailure, PatchResult } from '../engine/patch/types';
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
};

export type EncodedPatchResult = EncodedPatchSuccess | PatchFailure;

/** With the outputs that precede it in a chunk, one payload's output stays within 16 MB. */
const MAX_OUTPUT_MEGABYTES = 14;

export function getEncodedSize(result: EncodedPatchResult): number {
  if (!result.ok) {
    return result.message.length;
  }
  const { resultBytes, inverseBytes, operationsBytes, plainPatchBytes } = result;
  const recordSize = inverseBytes.length + operationsBytes.length + (plainPatchBytes?.length ?? 0);
  return resultBytes.length + recordSize;
}

/** The outputs cross as the bytes that are stored, so the main thread only hashes them. */
export function encodePatchResult(result: PatchResult, patchText: string): EncodedPatchResult {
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
  };
  if (getEncodedSize(encoded) > MAX_OUTPUT_MEGABYTES * BYTES_PER_MEGABYTE) {
    const message = `The result and its record would exceed ${MAX_OUTPUT_MEGABYTES} MB; split the patch into smaller patches`;
    return { ok: false, failedIndex: null, message };
  }
  return encoded;
}
