import { findLineIndex, getLineEnd, listLineStarts } from '../../text/lineIndex';
import type { SourceRange } from '../types';
import { chooseFirstColumn, clipLine, type ExcerptLine } from './clipLines';

function createIndexedExcerpt(text: string, lineStarts: number[], offset: number): ExcerptLine[] {
  const markedIndex = findLineIndex(lineStarts, offset);
  const firstColumn = chooseFirstColumn(text, lineStarts[markedIndex], offset);
  return [markedIndex - 1, markedIndex, markedIndex + 1]
    .filter(index => index === markedIndex || lineStarts[index] < text.length)
    .map(index => {
      const line = {
        startOffset: lineStarts[index],
        endOffset: getLineEnd(text, lineStarts, index),
      };
      return {
        lineNumber: index + 1,
        text: clipLine(text, line, firstColumn),
        mark: index === markedIndex ? 'error' : 'none',
      };
    });
}

/** Returns the line on which `range` starts, marked, with one line of context on each side. */
export function createExcerpt(text: string, range: SourceRange): ExcerptLine[] {
  return createExcerpts(text, [range])[0];
}

/** Returns one excerpt for each range, and scans `text` only once. */
export function createExcerpts(text: string, ranges: SourceRange[]): ExcerptLine[][] {
  const lineStarts = listLineStarts(text);
  return ranges.map(range => createIndexedExcerpt(text, lineStarts, range.startOffset));
}
