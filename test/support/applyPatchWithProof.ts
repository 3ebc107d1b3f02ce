import { applyParsedPatch } from '../../src/engine/patch/applyParsedPatch';
import { applyInversePatch } from '../../src/engine/patch/applyPatch';
import type { ParsedPatch, PatchFailure, PatchSuccess } from '../../src/engine/patch/types';
import { applyWildcardPatch } from '../../src/engine/wildcards/expandWildcards';

/** `restoredText` is null when the inverse did not apply, which fails the proof. */
export type ProvenPatchResult = (PatchSuccess & { restoredText: string | null }) | PatchFailure;

/**
 * Applies a patch, then parses the inverse text and applies it to the result text. The caller
 * completes the proof by comparing the SHA-256 of `restoredText` with that of `documentText`, which
 * has passed the strict parser.
 */
export function applyPatchWithProof(
  documentText: string,
  patch: ParsedPatch,
  { expandsWildcards }: { expandsWildcards: boolean },
): ProvenPatchResult {
  const result = expandsWildcards
    ? applyWildcardPatch(documentText, patch)
    : applyParsedPatch(documentText, patch);
  if (!result.ok) {
    return result;
  }
  const restoration = applyInversePatch(result.resultText, result.inversePatchText);
  return Object.assign(result, { restoredText: restoration.ok ? restoration.resultText : null });
}
