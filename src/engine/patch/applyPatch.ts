import { parseJson } from '../json/parsing/parseJson';
import type { ParseError } from '../json/types';
import { applyOperation } from './applyOperation';
import { applyParsedPatch } from './applyParsedPatch';
import { parseInversePatch } from './parseInversePatch';
import { parsePatch } from './parsePatch';
import { runOperations, type RunResult } from './runOperations';
import type { PatchFailure, PatchParseError, PatchResult } from './types';

export function describeParseError(subject: 'patch' | 'payload', error: ParseError): string {
  return `${error.message} (line ${error.line}, column ${error.column} of the ${subject})`;
}

function createPatchParseFailure(error: PatchParseError): PatchFailure {
  return {
    ok: false,
    failedIndex: error.operationIndex,
    message: describeParseError('patch', error),
  };
}

export function createPayloadParseFailure(error: ParseError): PatchFailure {
  return { ok: false, failedIndex: null, message: describeParseError('payload', error) };
}

/** Applies an RFC 6902 patch as edits of the source text: all of its operations, or none. */
export function applyPatch(documentText: string, patchText: string): PatchResult {
  const patchResult = parsePatch(patchText);
  if (!patchResult.ok) {
    return createPatchParseFailure(patchResult.error);
  }
  const documentResult = parseJson(documentText);
  if (!documentResult.ok) {
    return createPayloadParseFailure(documentResult.error);
  }
  return applyParsedPatch(documentText, patchResult.patch);
}

/**
 * Runs an inverse like any other patch, but records no pre-states and no inverse of its own.
 * `documentText` is valid JSON.
 */
export function applyInversePatch(documentText: string, inversePatchText: string): RunResult {
  const patchResult = parseInversePatch(inversePatchText);
  return patchResult.ok
    ? runOperations(documentText, patchResult.patch.operations, applyOperation)
    : createPatchParseFailure(patchResult.error);
}
