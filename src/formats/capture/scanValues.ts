// Splits JSON values that follow one another, as jq and mongoexport write them.

import {
  skipValue,
  skipWhitespace,
  skipWhitespaceBackwards,
} from '../../engine/json/parsing/scanner';
import type { SourceRange } from '../../engine/json/types';
import { isJsonText } from './isJsonText';
import { assertIsNotTruncated } from './scanContainers';
import { scanLines } from './scanLines';

const BRACKET_AT_LINE_START = /[\r\n][[{]/g;
/** Inside a value, an opening bracket follows one of these characters. */
export const NESTING_CHARACTERS = ',:[';
/** What follows a whole value: the end, a container after a container, or a value's first line. */
const VALUE_SEPARATOR = /\s*$|(?<=[\]}])[ \t]*[[{]|[ \t]*[\r\n]\s*[^\s,:\]}]/y;
/** A first line with more than brackets, and a second line that is not indented. */
const TWO_RECORD_LINES = /^[[{].{2,}\r?\n(\S.*)/;
/** Between the braces of `}{"key`, which no valid value contains, not even in a string. */
const ADJACENT_OBJECTS = /(?<=\})(?=\{\s*"[^\s,:\]}])/;

/**
 * Returns the offset of the next top-level object or array that starts a line, or the length of
 * `text`. It needs no nesting depth, so `offset` may lie anywhere, also in a malformed value.
 */
function findValueBoundary(text: string, offset: number): number {
  BRACKET_AT_LINE_START.lastIndex = offset;
  while (BRACKET_AT_LINE_START.test(text)) {
    const bracketOffset = BRACKET_AT_LINE_START.lastIndex - 1;
    if (!NESTING_CHARACTERS.includes(text[skipWhitespaceBackwards(text, bracketOffset) - 1])) {
      return bracketOffset;
    }
  }
  return text.length;
}

/** Returns the end of the value at `offset`. A malformed one extends to the end of `block`. */
function findValueEnd(block: string, offset: number): number {
  const endOffset = skipValue(block, offset);
  VALUE_SEPARATOR.lastIndex = endOffset;
  return endOffset > offset && VALUE_SEPARATOR.test(block) ? endOffset : block.length;
}

/** Whether a malformed value has taken the objects that follow it without a separator. */
function hasTakenObjects(valueText: string): boolean {
  return valueText[0] !== '[' && valueText.includes('}{') && ADJACENT_OBJECTS.test(valueText);
}

/** Adds `baseOffset` to each range. */
function* scanAdjacentObjects(text: string, baseOffset: number): Generator<SourceRange> {
  let partOffset = baseOffset;
  for (const part of text.split(ADJACENT_OBJECTS)) {
    for (const { startOffset, endOffset } of scanValues(part)) {
      yield { startOffset: partOffset + startOffset, endOffset: partOffset + endOffset };
    }
    partOffset += part.length;
  }
}

/** Yields each top-level value. A malformed one ends at the next boundary, so later ones stay whole. */
export function* scanValues(text: string): Generator<SourceRange> {
  let blockOffset = skipWhitespace(text, 0);
  while (blockOffset < text.length) {
    const boundaryOffset = findValueBoundary(text, blockOffset);
    const block = text.slice(blockOffset, skipWhitespaceBackwards(text, boundaryOffset));
    let offset = 0;
    while (offset < block.length) {
      const endOffset = findValueEnd(block, offset);
      if (hasTakenObjects(block.slice(offset, endOffset))) {
        yield* scanAdjacentObjects(block.slice(offset), blockOffset + offset);
        break;
      }
      yield { startOffset: blockOffset + offset, endOffset: blockOffset + endOffset };
      offset = skipWhitespace(block, endOffset);
    }
    blockOffset = boundaryOffset;
  }
}

/** Returns the lines of a value in which a malformed line has taken the records after it, or null. */
export function splitAfterMalformedLine(valueText: string): SourceRange[] | null {
  const secondLine = TWO_RECORD_LINES.exec(valueText)?.[1];
  const hasTakenRecords =
    secondLine !== undefined && isJsonText(secondLine) && !isJsonText(valueText);
  return hasTakenRecords ? Array.from(scanLines(valueText)) : null;
}

/** Like `scanValues`, but throws a FormatError in place of a last value that is never closed. */
export function* scanCompleteValues(text: string): Generator<SourceRange> {
  for (const range of scanValues(text)) {
    const { startOffset, endOffset } = range;
    const lines = splitAfterMalformedLine(text.slice(startOffset, endOffset));
    if (lines !== null) {
      for (const line of lines) {
        yield {
          startOffset: startOffset + line.startOffset,
          endOffset: startOffset + line.endOffset,
        };
      }
    } else {
      assertIsNotTruncated(text, range);
      yield range;
    }
  }
}
