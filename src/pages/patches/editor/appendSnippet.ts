import type { SourceRange } from '../../../engine/json/types';
import type { OperationName } from '../../../engine/patch/types';

const POINTER = '/member';

const SNIPPETS: Record<OperationName, Record<string, string>> = {
  add: { path: POINTER, value: 'value' },
  remove: { path: POINTER },
  replace: { path: POINTER, value: 'value' },
  move: { from: POINTER, path: '/destination' },
  copy: { from: POINTER, path: '/destination' },
  test: { path: POINTER, value: 'value' },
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
  // One member to a line fits a phone.
  const operationText = JSON.stringify({ op, ...SNIPPETS[op] }, null, 2).replace(/\n/g, '\n  ');
  const text = `${head}${separator}\n  ${operationText}\n]\n`;
  const startOffset = text.lastIndexOf(POINTER);
  return { text, range: { startOffset, endOffset: startOffset + POINTER.length } };
}
