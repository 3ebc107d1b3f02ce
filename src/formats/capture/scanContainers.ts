// A capture is too large to parse as a whole, so these functions check only the punctuation
// between values. Each value is parsed later, by itself.

import { getSourcePosition } from '../../engine/json/parsing/getSourcePosition';
import { skipString, skipValue, skipWhitespace } from '../../engine/json/parsing/scanner';
import type { SourceRange } from '../../engine/json/types';
import { formatCount } from '../../models/formatCount';
import { FormatError } from '../FormatError';
import { isJsonText } from './isJsonText';

function formatPosition(text: string, offset: number): string {
  const { line, column } = getSourcePosition(text, offset);
  return `${formatCount(line)}, column ${formatCount(column)}`;
}

function throwSyntaxError(text: string, offset: number, problem: string): never {
  if (offset >= text.length) {
    throw new FormatError('The file ends too early.');
  }
  throw new FormatError(`Line ${formatPosition(text, offset)}: ${problem}`);
}

/** For a value that the end of the file cuts off. */
function throwTruncationError(text: string, startOffset: number): never {
  const position = formatPosition(text, startOffset);
  throw new FormatError(`The file ends inside the value that starts at line ${position}.`);
}

export function isUnclosedValue(valueText: string): boolean {
  // Only an unclosed string or container extends over the appended space.
  return skipValue(`${valueText} `, 0) > valueText.length;
}

/** Throws a FormatError for a value that is the last of `text` and is never closed. */
export function assertIsNotTruncated(text: string, { startOffset, endOffset }: SourceRange): void {
  if (skipWhitespace(text, endOffset) >= text.length && isUnclosedValue(text.slice(startOffset))) {
    throwTruncationError(text, startOffset);
  }
}

/** For an item that extends to the end of the file. A number there may lack digits. */
export function isCompleteItem(itemText: string): boolean {
  return !/\d$/.test(itemText) && isJsonText(itemText);
}

/** Yields the items of the array at `arrayOffset`, and returns the offset at which it ends. */
export function* scanItems(text: string, arrayOffset: number): Generator<SourceRange, number> {
  let offset = skipWhitespace(text, arrayOffset + 1);
  let hasItem = text[offset] !== ']';
  while (hasItem) {
    const endOffset = skipValue(text, offset);
    if (endOffset === offset) {
      throwSyntaxError(text, offset, 'Expected an item after the comma or bracket.');
    }
    if (endOffset >= text.length && !isCompleteItem(text.slice(offset))) {
      throwTruncationError(text, offset);
    }
    yield { startOffset: offset, endOffset };
    offset = skipWhitespace(text, endOffset);
    hasItem = text[offset] === ',';
    offset = hasItem ? skipWhitespace(text, offset + 1) : offset;
  }
  return text[offset] === ']'
    ? offset + 1
    : throwSyntaxError(text, offset, 'Expected a comma or the end of the array.');
}

/** Yields the items of the array that is all of `text`. */
export function* scanRootItems(text: string): Generator<SourceRange> {
  const endOffset = skipWhitespace(text, yield* scanItems(text, skipWhitespace(text, 0)));
  if (endOffset < text.length) {
    throwSyntaxError(text, endOffset, 'Unexpected text after the array.');
  }
}

/** Returns the offset of a member's value, or null. `key` has no characters that need an escape. */
export function findMemberValue(text: string, objectOffset: number, key: string): number | null {
  let offset = objectOffset;
  let separator = '{';
  while (text[offset] === separator) {
    const keyOffset = skipWhitespace(text, offset + 1);
    const colonOffset = skipWhitespace(text, skipString(text, keyOffset));
    if (text[keyOffset] !== '"' || text[colonOffset] !== ':') {
      return null;
    }
    const valueOffset = skipWhitespace(text, colonOffset + 1);
    if (text.startsWith(`"${key}"`, keyOffset)) {
      return valueOffset;
    }
    offset = skipWhitespace(text, skipValue(text, valueOffset));
    separator = ',';
  }
  return null;
}
