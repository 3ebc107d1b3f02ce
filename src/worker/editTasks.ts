import { applyEdit, type EditOperation } from '../engine/patch/applyEdit';
import type { PatchFailure } from '../engine/patch/types';
import type { TextChange } from '../engine/text/applyTextChanges';
import { findTextChange } from '../engine/text/findTextChange';

/** Returns only the changed range, so that a large text is not copied back. */
export function computeEditChange(input: {
  text: string;
  operations: EditOperation[];
}): { ok: true; change: TextChange } | PatchFailure {
  const result = applyEdit(input.text, input.operations);
  return result.ok ? { ok: true, change: findTextChange(input.text, result.resultText) } : result;
}
