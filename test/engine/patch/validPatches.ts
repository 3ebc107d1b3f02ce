import { applyPatch } from '../../../src/engine/patch/applyPatch';
import { parsePatch } from '../../../src/engine/patch/parsePatch';

/** A patch as source text, or as operations to serialize. */
type PatchInput = string | object[];

export function formatPatchInput(patch: PatchInput) {
  return typeof patch === 'string' ? patch : JSON.stringify(patch);
}

export function parseValidPatch(patch: PatchInput) {
  const result = parsePatch(formatPatchInput(patch));
  if (!result.ok) {
    throw new Error(`patch is invalid: ${result.error.message}`);
  }
  return result.patch;
}

export function applyValidPatch(documentText: string, patch: PatchInput) {
  const result = applyPatch(documentText, formatPatchInput(patch));
  if (!result.ok) {
    throw new Error(`Operation ${result.failedIndex} failed: ${result.message}`);
  }
  return result;
}
