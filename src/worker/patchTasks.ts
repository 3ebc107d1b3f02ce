import { type ChangedLines, listChangedLines } from '../engine/json/display/listChangedLines';
import { applyInversePatch } from '../engine/patch/applyPatch';
import { parsePatch } from '../engine/patch/parsePatch';
import type { PatchFailure } from '../engine/patch/types';
import type { Verdict } from '../engine/replay/types';
import { mapUntilChunkIsFull } from '../models/chunks';
import type { EncodedPayload } from '../models/payload';
import { decodeUtf8, encodeUtf8 } from '../models/utf8';
import { applyEncodedPatch, type EncodedPatch, loadPatch } from './applyEncodedPatch';
import { defineSchemaTask } from './defineSchemaTask';
import { type EncodedPatchResult, encodePatchResult, getEncodedSize } from './encodePatchResult';
import { clipForDisplay, type OperationSummary, summarizeOperations } from './summarizeOperations';

export type VerdictChange = { before: Verdict; after: Verdict };

export type PatchOutput = {
  result: EncodedPatchResult;
  /** Null unless they were asked for and the schemas can check the payload. */
  verdicts: VerdictChange | null;
};

/** Returns why a patch or a recipe cannot run, as text for users, or null. */
export function findPatchProblem(patch: EncodedPatch): string | null {
  const result = loadPatch(patch);
  return result.ok ? null : result.reason;
}

/** Answers for a prefix of `payloads`. */
export const patchPayloads = defineSchemaTask(
  (
    pair,
    input: { patch: EncodedPatch; payloads: EncodedPayload[]; includesVerdicts: boolean },
  ): PatchOutput[] => {
    const patchText = decodeUtf8(input.patch.bytes);
    const replayer = pair.getReplayer();

    function patchPayload(payload: EncodedPayload): PatchOutput {
      const text = decodeUtf8(payload.bytes);
      const patched = applyEncodedPatch(replayer, input.patch, text, payload);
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
    const result = applyEncodedPatch(pair.getReplayer(), input.patch, text, input.payload);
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

/** Returns null for a patch without operations, and for one from a package that does not parse. */
export function outlinePatch(
  patchBytes: Uint8Array,
): { op: string; path: string; operationCount: number } | null {
  const result = parsePatch(decodeUtf8(patchBytes));
  const operations = result.ok ? result.patch.operations : [];
  if (operations.length === 0) {
    return null;
  }
  const { op, path } = operations.find(operation => operation.op !== 'test') ?? operations[0];
  return { op, path: clipForDisplay(path), operationCount: operations.length };
}
