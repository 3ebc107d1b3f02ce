import { parseJson } from '../json/parsing/parseJson';
import { applyParsedPatch } from './applyParsedPatch';
import { createPatchParseFailure, createPayloadParseFailure } from './describeParseError';
import { parsePatch } from './parsePatch';
import type { PatchResult } from './types';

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
