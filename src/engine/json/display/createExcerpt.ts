import { findLineIndex, getLineEnd, listLineStarts } from '../../text/lineIndex';
import { skipWhitespace } from '../parsing/scanner';
import type { SourceRange } from '../types';
import { chooseFirstColumn, clipLine, findLineClip, type ExcerptLine } from './clipLines';

/** Returns the shown part of `range`, or undefined when marking the whole line says as much. */
function findFaultRange(
  text: string,
  line: SourceRange,
  firstColumn: number,
  range: SourceRange,
): SourceRange | undefined {
  const isFirstInLine = skipWhitespace(text, line.startOffset) >= range.startOffset;
  if (isFirstInLine && /^\s*(,\s*)?$/.test(text.slice(range.endOffset, line.endOffset))) {
    return undefined;
  }
  const clip = findLineClip(text, line, firstColumn);
  // An empty range, such as that of a missing comma, marks the character after it.
  const characterLength = (text.codePointAt(range.startOffset) ?? 0) > 0xffff ? 2 : 1;
  const rangeEnd = Math.max(range.endOffset, range.startOffset + characterLength);
  const shift = clip.prefix.length - clip.startOffset;
  const startOffset = range.startOffset + shift;
  const endOffset = Math.min(rangeEnd, clip.endOffset) + shift;
  return startOffset < endOffset ? { startOffset, endOffset } : undefined;
}

function createIndexedExcerpt(
  text: string,
  lineStarts: number[],
  range: SourceRange,
): ExcerptLine[] {
  const markedIndex = findLineIndex(lineStarts, range.startOffset);
  const firstColumn = chooseFirstColumn(text, lineStarts[markedIndex], range.startOffset);
  return [markedIndex - 1, markedIndex, markedIndex + 1]
    .filter(index => index === markedIndex || lineStarts[index] < text.length)
    .map(index => {
      const line = {
        startOffset: lineStarts[index],
        endOffset: getLineEnd(text, lineStarts, index),
      };
      const isMarked = index === markedIndex;
      return {
        lineNumber: index + 1,
        text: clipLine(text, line, firstColumn),
        mark: isMarked ? 'error' : 'none',
        faultRange: isMarked ? findFaultRange(text, line, firstColumn, range) : undefined,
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
  return ranges.map(range => createIndexedExcerpt(text, lineStarts, range));
}
