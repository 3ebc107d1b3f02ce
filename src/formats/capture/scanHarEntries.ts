import { skipRestOfContainer, skipWhitespace } from '../../engine/json/parsing/scanner';
import type { SourceRange } from '../../engine/json/types';
import { FormatError } from '../FormatError';
import { findMemberValue, scanItems, throwSyntaxError } from './scanContainers';

/** Returns the offset of the array at /log/entries of the object at `objectOffset`, or null. */
function findEntries(text: string, objectOffset: number): number | null {
  const logOffset = findMemberValue(text, objectOffset, 'log');
  const entriesOffset = logOffset === null ? null : findMemberValue(text, logOffset, 'entries');
  return entriesOffset !== null && text[entriesOffset] === '[' ? entriesOffset : null;
}

/**
 * Tests the first object, whatever text precedes it. An ordinary payload can have /log/entries
 * too, so the first entry must have a request or a response.
 */
export function isHarText(text: string): boolean {
  const entriesOffset = text.includes('"entries"') ? findEntries(text, text.indexOf('{')) : null;
  if (entriesOffset === null) {
    return false;
  }
  const entryOffset = skipWhitespace(text, entriesOffset + 1);
  if (text[entryOffset] === ']') {
    return /"version"\s*:\s*"1\.[12]"/.test(text);
  }
  return ['request', 'response'].some(key => {
    const valueOffset = findMemberValue(text, entryOffset, key);
    return valueOffset !== null && text[valueOffset] === '{';
  });
}

/**
 * Yields the entries of each HAR document in `text`.
 * Throws a FormatError, after the entries before it, where the file is malformed.
 */
export function* scanHarEntries(text: string): Generator<SourceRange> {
  let objectOffset = text.indexOf('{');
  if (findEntries(text, objectOffset) === null) {
    throw new FormatError('This is not a HAR file: it has no array at /log/entries.');
  }
  while (objectOffset !== -1) {
    const entriesOffset =
      findEntries(text, objectOffset) ??
      throwSyntaxError(text, objectOffset, 'Unexpected text after the HAR.');
    const entriesEndOffset: number = yield* scanItems(text, entriesOffset);
    const logEndOffset = skipRestOfContainer(text, entriesEndOffset);
    objectOffset = text.indexOf('{', skipRestOfContainer(text, logEndOffset));
  }
}
