import type { ExcerptLine } from '../json/display/clipLines';
import { locatePointers } from '../pointer/locatePointer';
import { clipText } from '../text/clipText';
import { findLineIndex, listLineStarts } from '../text/lineIndex';
import { isPayloadData } from './listMarks';
import type { MinimalExample } from './types';

const MAX_LINE_COUNT = 200;
const MAX_LINE_LENGTH = 300;

/** `lines` are the first ones of `lineCount`. */
export type ExamplePreview = { lines: ExcerptLine[]; lineCount: number };

/** Highlights each line that has a marked name or value, or is inside a marked container. */
export function previewExample({ text, marks }: MinimalExample): ExamplePreview {
  const trimmedText = text.trimEnd();
  const lineStarts = listLineStarts(trimmedText);
  const lines = trimmedText.split('\n', MAX_LINE_COUNT).map((line, index): ExcerptLine => ({
    lineNumber: index + 1,
    text: clipText(line, MAX_LINE_LENGTH),
    mark: 'none',
  }));
  const locations = locatePointers(
    text,
    marks.map(mark => mark.pointer),
  );
  marks.forEach((mark, index) => {
    const { startOffset = 0, endOffset = 0 } = locations[index]?.valueRange ?? {};
    const firstIndex = findLineIndex(lineStarts, startOffset);
    const lastIndex = mark.part === 'contents' ? findLineIndex(lineStarts, endOffset) : firstIndex;
    for (const line of lines.slice(firstIndex, lastIndex + 1)) {
      line.mark = isPayloadData(mark) || line.mark === 'original' ? 'original' : 'schemaValue';
    }
  });
  return { lines, lineCount: lineStarts.length };
}
