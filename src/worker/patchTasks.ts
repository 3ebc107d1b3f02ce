import { applyConditionalPatch } from '../engine/draftPatch/applyConditionalPatch';
import { draftPatch, hasRespelledMember } from '../engine/draftPatch/draftPatch';
import {
  type ConditionalPatch,
  parseConditionalPatch,
} from '../engine/draftPatch/parseConditionalPatch';
import type { DraftResult, DraftSubject } from '../engine/draftPatch/types';
import { type ChangedLines, listChangedLines } from '../engine/json/display/listChangedLines';
import { parseInspectedPayload } from '../engine/json/parsing/inspectPayload';
import { applyParsedPatch } from '../engine/patch/applyParsedPatch';
import { applyInversePatch, createPayloadParseFailure } from '../engine/patch/applyPatch';
import type { PatchFailure, PatchResult } from '../engine/patch/types';
import type { Verdict } from '../engine/replay/types';
import { applyWildcardPatch, hasWildcard } from '../engine/wildcards/expandWildcards';
import { mapUntilChunkIsFull } from '../models/chunks';
import type { Content } from '../models/content';
import type { EncodedPayload } from '../models/payload';
import { decodeUtf8, encodeUtf8 } from '../models/utf8';
import { createBoundedCache } from './createBoundedCache';
import { defineSchemaTask, type PreparedSchemaPair } from './defineSchemaTask';
import { type EncodedPatchResult, encodePatchResult, getEncodedSize } from './encodePatchResult';
import { clipForDisplay, type OperationSummary, summarizeOperations } from './summarizeOperations';

/** `sha256` finds the parsed patch in the cache. */
export type EncodedPatch = Content & { expandsWildcards: boolean };

export type VerdictChange = { before: Verdict; after: Verdict };

export type PatchOutput = {
  result: EncodedPatchResult;
  /** Null unless they were asked for and the schemas can check the payload. */
  verdicts: VerdictChange | null;
};

const patchCache = createBoundedCache<ReturnType<typeof parseConditionalPatch>>(2);

function parseCachedPatch({ sha256, bytes }: Content): ReturnType<typeof parseConditionalPatch> {
  return patchCache.prepareValue(sha256, () => parseConditionalPatch(decodeUtf8(bytes)));
}

/** For a patch that `inspectPatch` has accepted. */
function getParsedPatch(content: Content): ConditionalPatch {
  const result = parseCachedPatch(content);
  if (!result.ok) {
    throw new Error(`The patch with sha256 ${content.sha256} does not parse`);
  }
  return result.patch;
}

function applyEncodedPatch(
  pair: PreparedSchemaPair,
  encodedPatch: EncodedPatch,
  text: string,
  payload: EncodedPayload,
): PatchResult {
  const { parseError } = payload.inspection;
  if (parseError !== null) {
    return createPayloadParseFailure(parseError);
  }
  const patch = getParsedPatch(encodedPatch);
  if (patch.conditions.size === 0) {
    return encodedPatch.expandsWildcards
      ? applyWildcardPatch(text, patch)
      : applyParsedPatch(text, patch);
  }
  return applyConditionalPatch(text, patch, pair.getReplayer().getValidators(payload).candidate);
}

export function inspectPatch(
  content: Content,
): { ok: true; hasConditions: boolean; hasWildcards: boolean } | { ok: false; reason: string } {
  const result = parseCachedPatch(content);
  if (!result.ok) {
    return result;
  }
  const { conditions, operations } = result.patch;
  return {
    ok: true,
    hasConditions: conditions.size > 0,
    hasWildcards: operations.some(hasWildcard),
  };
}

/** Answers for a prefix of `payloads`. */
export const patchPayloads = defineSchemaTask(
  (
    pair,
    input: { patch: EncodedPatch; payloads: EncodedPayload[]; includesVerdicts: boolean },
  ): PatchOutput[] => {
    const patchText = getParsedPatch(input.patch).text;
    const replayer = pair.getReplayer();

    function patchPayload(payload: EncodedPayload): PatchOutput {
      const text = decodeUtf8(payload.bytes);
      const patched = applyEncodedPatch(pair, input.patch, text, payload);
      const result = encodePatchResult(patched, patchText);
      if (!input.includesVerdicts) {
        return { result, verdicts: null };
      }
      const { verdict: before, route } = replayer.replayPayload(text, payload.inspection, payload);
      if (route === null || route?.failsClosed) {
        return { result, verdicts: null };
      }
      const after =
        patched.ok && result.ok
          ? replayer.replayPayload(patched.resultText, result.inspection, payload).verdict
          : before;
      return { result, verdicts: { before, after } };
    }

    return mapUntilChunkIsFull(input.payloads, patchPayload, output =>
      getEncodedSize(output.result),
    );
  },
);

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

export const previewPatch = defineSchemaTask(
  (
    pair,
    input: { patch: EncodedPatch; payload: EncodedPayload },
  ):
    | { ok: true; operations: OperationSummary; changedLines: ChangedLines; resultText: string }
    | PatchFailure => {
    const text = decodeUtf8(input.payload.bytes);
    const result = applyEncodedPatch(pair, input.patch, text, input.payload);
    if (!result.ok) {
      return result;
    }
    const { operations, resultText } = result;
    const changedLines = listChangedLines(text, resultText);
    return { ok: true, operations: summarizeOperations(operations), changedLines, resultText };
  },
);

export function summarizeStoredOperations(operationsBytes: Uint8Array): OperationSummary {
  return summarizeOperations(JSON.parse(decodeUtf8(operationsBytes)));
}

/** Returns the index of the first of `payloads` for which `hasRespelledMember` holds, or -1. */
export const findRespelledPayload = defineSchemaTask(
  (pair, input: { payloads: EncodedPayload[]; subject: DraftSubject }): number => {
    return input.payloads.findIndex(payload => {
      const validator = pair.getReplayer().getValidators(payload).candidate;
      const instance = parseInspectedPayload(decodeUtf8(payload.bytes), payload.inspection);
      return validator !== null && hasRespelledMember(validator, instance, input.subject);
    });
  },
);

export const draftPayloadPatch = defineSchemaTask(
  (pair, { payload, subject }: { payload: EncodedPayload; subject: DraftSubject }): DraftResult => {
    const validators = pair.getReplayer().getValidators(payload);
    return draftPatch(validators, decodeUtf8(payload.bytes), subject);
  },
);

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
