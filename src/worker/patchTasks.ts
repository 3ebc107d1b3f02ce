import { applyConditionalPatch } from '../engine/draftPatch/applyConditionalPatch';
import { draftPatch } from '../engine/draftPatch/draftPatch';
import {
  parseConditionalPatch,
  type ConditionalPatch,
} from '../engine/draftPatch/parseConditionalPatch';
import type { DraftResult, DraftSubject } from '../engine/draftPatch/types';
import { clipText } from '../engine/json/clipText';
import { BYTES_PER_MEGABYTE } from '../engine/json/documentLimitLabel';
import { inspectPayload } from '../engine/json/inspectPayload';
import type { PayloadInspection } from '../engine/json/types';
import { applyInversePatch } from '../engine/patch/applyInversePatch';
import { applyParsedPatch } from '../engine/patch/applyParsedPatch';
import { describeParseError } from '../engine/patch/describeParseError';
import { listChangedLines, type ChangedLines } from '../engine/patch/listChangedLines';
import type { OperationRecord, PatchFailure, PatchResult } from '../engine/patch/types';
import type { Verdict } from '../engine/replay/types';
import { mapUntilChunkIsFull } from '../models/chunks';
import { decodeUtf8, encodeUtf8 } from '../models/utf8';
import { createBoundedCache } from './createBoundedCache';
import { decodeSchemaPair, type EncodedSchemaPair } from './decodeSchemaPair';
import { replayerCache } from './replayerCache';

/** Finds a patch and a replayer that the worker has prepared. */
export type PatchKeys = { patchSha: string; expandsWildcards: boolean; replayerKey: string };

type EncodedPayload = { bytes: Uint8Array; inspection: PayloadInspection };

export type EncodedPatchSuccess = {
  ok: true;
  resultBytes: Uint8Array;
  inspection: PayloadInspection;
  inverseBytes: Uint8Array;
  operationsBytes: Uint8Array;
  /** Null when the plain patch is the user's text. */
  plainPatchBytes: Uint8Array | null;
};

export type VerdictChange = { before: Verdict; after: Verdict };

export type PatchOutput = {
  result: EncodedPatchSuccess | PatchFailure;
  verdicts: VerdictChange | null;
};

/** The first operations of a payload, with their texts clipped for display. */
export type OperationSummary = { records: OperationRecord[]; totalCount: number };

/** With the outputs that precede it in a chunk, one payload's output stays within 16 MB. */
const MAX_OUTPUT_MEGABYTES = 14;
const MAX_SUMMARIZED_OPERATION_COUNT = 30;
const MAX_DISPLAYED_TEXT_LENGTH = 400;

const patchCache = createBoundedCache<ConditionalPatch>(2);

function applyPreparedPatch(
  keys: PatchKeys,
  text: string,
  { parseError }: PayloadInspection,
): PatchResult {
  if (parseError !== null) {
    return { ok: false, failedIndex: null, message: describeParseError('payload', parseError) };
  }
  const patch = patchCache.getValue(keys.patchSha);
  return patch.conditions.size > 0
    ? applyConditionalPatch(text, patch, replayerCache.getValue(keys.replayerKey))
    : applyParsedPatch(text, patch, keys);
}

function getOutputSize(result: PatchOutput['result']): number {
  if (!result.ok) {
    return result.message.length;
  }
  const { resultBytes, inverseBytes, operationsBytes, plainPatchBytes } = result;
  const recordSize = inverseBytes.length + operationsBytes.length + (plainPatchBytes?.length ?? 0);
  return resultBytes.length + recordSize;
}

function encodeResult(result: PatchResult, patchText: string): PatchOutput['result'] {
  if (!result.ok) {
    return { ...result, message: clipText(result.message, MAX_DISPLAYED_TEXT_LENGTH) };
  }
  const encoded: EncodedPatchSuccess = {
    ok: true,
    resultBytes: encodeUtf8(result.resultText),
    inspection: inspectPayload(result.resultText),
    inverseBytes: encodeUtf8(result.inversePatchText),
    operationsBytes: encodeUtf8(JSON.stringify(result.operations)),
    plainPatchBytes: result.plainPatchText === patchText ? null : encodeUtf8(result.plainPatchText),
  };
  if (getOutputSize(encoded) > MAX_OUTPUT_MEGABYTES * BYTES_PER_MEGABYTE) {
    const message = `The result and its record would exceed ${MAX_OUTPUT_MEGABYTES} MB; split the patch into smaller patches`;
    return { ok: false, failedIndex: null, message };
  }
  return encoded;
}

function summarizeOperations(records: OperationRecord[]): OperationSummary {
  const clip = (text: string): string => clipText(text, MAX_DISPLAYED_TEXT_LENGTH);
  return {
    totalCount: records.length,
    records: records
      .slice(0, MAX_SUMMARIZED_OPERATION_COUNT)
      .map(({ index, op, path, from, preState }) => ({
        index,
        op,
        path: clip(path),
        from: from === null ? null : clip(from),
        preState:
          preState.kind === 'value' ? { kind: 'value', text: clip(preState.text) } : preState,
      })),
  };
}

export function preparePatch(input: {
  patchSha: string;
  patchBytes: Uint8Array;
}): { ok: true; hasConditions: boolean } | { ok: false; reason: string } {
  const result = parseConditionalPatch(decodeUtf8(input.patchBytes));
  if (!result.ok) {
    return result;
  }
  patchCache.prepareValue(input.patchSha, () => result.patch);
  return { ok: true, hasConditions: result.patch.conditions.size > 0 };
}

/** Answers for a prefix of `payloads`. */
export function patchPayloads(input: {
  keys: PatchKeys;
  payloads: EncodedPayload[];
  includesVerdicts: boolean;
}): PatchOutput[] {
  const { keys } = input;
  const patchText = patchCache.getValue(keys.patchSha).text;
  const replayer = replayerCache.getValue(keys.replayerKey);

  function patchPayload({ bytes, inspection }: EncodedPayload): PatchOutput {
    const text = decodeUtf8(bytes);
    const patched = applyPreparedPatch(keys, text, inspection);
    const result = encodeResult(patched, patchText);
    if (!input.includesVerdicts) {
      return { result, verdicts: null };
    }
    const before = replayer.replayPayload(text, inspection).verdict;
    const after =
      patched.ok && result.ok
        ? replayer.replayPayload(patched.resultText, result.inspection).verdict
        : before;
    return { result, verdicts: { before, after } };
  }

  return mapUntilChunkIsFull(input.payloads, patchPayload, output => getOutputSize(output.result));
}

/** Answers for a prefix of `documents`. The result is null where the inverse does not apply. */
export function applyInverses(
  documents: { bytes: Uint8Array; inverseBytes: Uint8Array }[],
): (Uint8Array | null)[] {
  return mapUntilChunkIsFull(
    documents,
    ({ bytes, inverseBytes }) => {
      const result = applyInversePatch(decodeUtf8(bytes), decodeUtf8(inverseBytes));
      return result.ok ? encodeUtf8(result.resultText) : null;
    },
    restoredBytes => restoredBytes?.length ?? 0,
  );
}

export function previewPatch(input: {
  keys: PatchKeys;
  payload: EncodedPayload;
}):
  | { ok: true; operations: OperationSummary; changedLines: ChangedLines; resultText: string }
  | PatchFailure {
  const text = decodeUtf8(input.payload.bytes);
  const result = applyPreparedPatch(input.keys, text, input.payload.inspection);
  if (!result.ok) {
    return result;
  }
  const { operations, resultText } = result;
  const changedLines = listChangedLines(text, resultText);
  return { ok: true, operations: summarizeOperations(operations), changedLines, resultText };
}

export function summarizeStoredOperations(operationsBytes: Uint8Array): OperationSummary {
  return summarizeOperations(JSON.parse(decodeUtf8(operationsBytes)));
}

export function draftPayloadPatch(input: {
  schemas: EncodedSchemaPair;
  payloadBytes: Uint8Array;
  subject: DraftSubject;
}): DraftResult {
  return draftPatch(decodeSchemaPair(input.schemas), decodeUtf8(input.payloadBytes), input.subject);
}

/** Returns null for a patch without operations, and for one from a package that does not parse. */
export function outlinePatch(
  patchBytes: Uint8Array,
): { op: string; path: string; operationCount: number } | null {
  const result = parseConditionalPatch(decodeUtf8(patchBytes));
  const operations = result.ok ? result.patch.operations : [];
  if (operations.length === 0) {
    return null;
  }
  const { op, path } = operations.find(operation => operation.op !== 'test') ?? operations[0];
  return { op, path: clipText(path, MAX_DISPLAYED_TEXT_LENGTH), operationCount: operations.length };
}
