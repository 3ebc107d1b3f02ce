import { formatDraftOperation, type DraftOperation } from '../../../engine/draftPatch/formatDraft';
import type { SourceRange } from '../../../engine/json/types';
import type { OperationName } from '../../../engine/patch/types';

const POINTER = '/member';

const SNIPPETS: Record<OperationName, Omit<DraftOperation, 'op'>> = {
  add: { path: POINTER, valueText: '"value"' },
  remove: { path: POINTER },
  replace: { path: POINTER, valueText: '"value"' },
  move: { from: POINTER, path: '/destination' },
  copy: { from: POINTER, path: '/destination' },
  test: { path: POINTER, valueText: '"value"' },
};

export const OPERATION_NAMES = Object.keys(SNIPPETS) as OperationName[];

/** Adds an operation at the end of the array, which may be unfinished. `range` is its pointer. */
export function appendSnippet(
  patchText: string,
  op: OperationName,
): { text: string; range: SourceRange } {
  const trimmedText = patchText.trimEnd();
  const head =
    (trimmedText.endsWith(']') ? trimmedText.slice(0, -1).trimEnd() : trimmedText) || '[';
  const separator = head.endsWith('[') || head.endsWith(',') ? '' : ',';
  const text = `${head}${separator}\n  ${formatDraftOperation({ op, ...SNIPPETS[op] })}\n]\n`;
  const startOffset = text.lastIndexOf(POINTER);
  return { text, range: { startOffset, endOffset: startOffset + POINTER.length } };
}
