import { applyConditionalPatch } from '../engine/draftPatch/applyConditionalPatch';
import { draftPatch } from '../engine/draftPatch/draftPatch';
import {
  parseConditionalPatch,
  type ConditionalPatch,
} from '../engine/draftPatch/parseConditionalPatch';
import type { DraftResult, DraftSubject } from '../engine/draftPatch/types';
import { listChangedLines, type ChangedLines } from '../engine/json/display/listChangedLines';
import type { PayloadInspection } from '../engine/json/types';
import { applyParsedPatch } from '../engine/patch/applyParsedPatch';
import { applyInversePatch, createPayloadParseFailure } from '../engine/patch/applyPatch';
import type { PatchFailure, PatchResult } from '../engine/patch/types';
import type { Verdict } from '../engine/replay/types';
import { loadSchema } from '../engine/schema/compileSchema';
import type { Validator } from '../engine/schema/evaluation/createValidator';
import { applyWildcardPatch, hasWildcard } from '../engine/wildcards/expandWildcards';
import { mapUntilChunkIsFull } from '../models/chunks';
import { decodeUtf8, encodeUtf8 } from '../models/utf8';
import { createBoundedCache } from './createBoundedCache';
import { decodeSchemaPair, type EncodedSchemaPair } from './decodeSchemaPair';
import { encodePatchResult, getEncodedSize, type EncodedPatchResult } from './encodePatchResult';
import { replayerCache } from './replayerCache';
import { clipForDisplay, summarizeOperations, type OperationSummary } from './summarizeOperations';

/** Finds a patch and a replayer that the worker has prepared. */
export type PatchKeys = { patchSha: string; expandsWildcards: boolean; replayerKey: string };

type EncodedPayload = { bytes: Uint8Array; inspection: PayloadInspection };

export type VerdictChange = { before: Verdict; after: Verdict };

export type PatchOutput = {
  result: EncodedPatchResult;
  verdicts: VerdictChange | null;
};

const patchCache = createBoundedCache<ConditionalPatch>(2);

/** The candidate's validator for `onlyIfFails`, by `replayerKey`. */
const validatorCache = createBoundedCache<Validator>(2);

function applyPreparedPatch(
  keys: PatchKeys,
  text: string,
  { parseError }: PayloadInspection,
): PatchResult {
  if (parseError !== null) {
    return createPayloadParseFailure(parseError);
  }
  const patch = patchCache.getValue(keys.patchSha);
  if (patch.conditions.size > 0) {
    return applyConditionalPatch(text, patch, validatorCache.getValue(keys.replayerKey));
  }
  return keys.expandsWildcards ? applyWildcardPatch(text, patch) : applyParsedPatch(text, patch);
}

export function preparePatch(input: {
  patchSha: string;
  patchBytes: Uint8Array;
}): { ok: true; hasConditions: boolean; hasWildcards: boolean } | { ok: false; reason: string } {
  const result = parseConditionalPatch(decodeUtf8(input.patchBytes));
  if (!result.ok) {
    return result;
  }
  patchCache.prepareValue(input.patchSha, () => result.patch);
  const { conditions, operations } = result.patch;
  return {
    ok: true,
    hasConditions: conditions.size > 0,
    hasWildcards: operations.some(hasWildcard),
  };
}

/** A patch with conditions needs this too. The candidate must not fail closed. */
export function prepareConditions(input: {
  replayerKey: string;
  schemas: EncodedSchemaPair;
}): null {
  validatorCache.prepareValue(input.replayerKey, () => {
    const schemas = decodeSchemaPair(input.schemas);
    const { validator } = loadSchema(schemas.candidateText, schemas);
    if (validator === null) {
      throw new Error(`The candidate of replayerKey ${input.replayerKey} fails closed`);
    }
    return validator;
  });
  return null;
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
    const result = encodePatchResult(patched, patchText);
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

  return mapUntilChunkIsFull(input.payloads, patchPayload, output => getEncodedSize(output.result));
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
  return { op, path: clipForDisplay(path), operationCount: operations.length };
}
