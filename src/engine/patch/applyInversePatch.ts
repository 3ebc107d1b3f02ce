import { applyOperation } from './applyOperation';
import { createPatchParseFailure } from './describeParseError';
import { parsePatch } from './parsePatch';
import { readFormattedPatch } from './readFormattedPatch';
import { runOperations, type RunResult } from './runOperations';
import type { PatchParseResult } from './types';

function parseInverse(text: string): PatchParseResult {
  const operations = readFormattedPatch(text);
  return operations ? { ok: true, patch: { text, operations } } : parsePatch(text);
}

/**
 * Runs an inverse like any other patch, but records no pre-states and no inverse of its own.
 * `documentText` is valid JSON.
 */
export function applyInversePatch(documentText: string, inversePatchText: string): RunResult {
  const patchResult = parseInverse(inversePatchText);
  if (!patchResult.ok) {
    return createPatchParseFailure(patchResult.error);
  }
  return runOperations(documentText, patchResult.patch.operations, applyOperation);
}
