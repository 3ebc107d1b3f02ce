import type { SourceRange } from '../json/types';

/** Replaces a range with `text`. */
export type TextChange = SourceRange & { text: string };

/** `changes` are sorted, do not overlap, and all have offsets into the original `text`. */
export function applyTextChanges(text: string, changes: TextChange[]): string {
  let resultText = '';
  let offset = 0;
  for (const change of changes) {
    resultText += text.slice(offset, change.startOffset) + change.text;
    offset = change.endOffset;
  }
  return resultText + text.slice(offset);
}
