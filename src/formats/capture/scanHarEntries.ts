import {
  skipValue,
  skipWhitespace,
  skipWhitespaceBackwards,
} from '../../engine/json/parsing/scanner';
import type { SourceRange } from '../../engine/json/types';
import { findHarRequest } from './findHarRequest';
import { assertIsNotTruncated, findMemberValue, scanItems } from './scanContainers';

/** Returns the offset of the array at /log/entries of the first object from `offset`, or null. */
export function findLogEntries(text: string, offset: number): number | null {
  const logOffset = findMemberValue(text, text.indexOf('{', offset), 'log');
  const entriesOffset = logOffset === null ? null : findMemberValue(text, logOffset, 'entries');
  return entriesOffset !== null && text[entriesOffset] === '[' ? entriesOffset : null;
}

/** An ordinary payload can have /log/entries too, so the first must have a request or a response. */
function startsWithHarLog(text: string): boolean {
  const entriesOffset = text.includes('"entries"') ? findLogEntries(text, 0) : null;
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

/** Whether `text` is a HAR file or has a HAR entry anywhere. Such a text is never stored. */
export function containsHar(text: string): boolean {
  return findHarRequest(text, 0, text.length) !== null || startsWithHarLog(text);
}

/** Returns the offset of the object with this request, or `requestOffset` when its start is lost. */
export function findEntryStart(text: string, minOffset: number, requestOffset: number): number {
  for (let offset = requestOffset - 1; offset >= minOffset; offset--) {
    if (text[offset] === '{' && findMemberValue(text, offset, 'request') === requestOffset) {
      return offset;
    }
  }
  return requestOffset;
}

/** Yields a request's entry, and the rest of an array that it starts. Returns where they end. */
function* scanFromRequest(
  text: string,
  minOffset: number,
  requestOffset: number,
): Generator<SourceRange, number> {
  const startOffset = findEntryStart(text, minOffset, requestOffset);
  const previousOffset = skipWhitespaceBackwards(text, startOffset) - 1;
  if (previousOffset >= minOffset && text[previousOffset] === '[') {
    return yield* scanItems(text, previousOffset);
  }
  const range = { startOffset, endOffset: skipValue(text, startOffset) };
  assertIsNotTruncated(text, range);
  yield range;
  return range.endOffset;
}

/**
 * Yields the items of /log/entries and every other HAR entry in a range of `text`.
 * Throws a FormatError, after the entries before it, where the text is malformed.
 */
export function* scanHarEntries(text: string, range: SourceRange): Generator<SourceRange> {
  const entriesOffset = findLogEntries(text, range.startOffset);
  let offset = entriesOffset === null ? range.startOffset : yield* scanItems(text, entriesOffset);
  let requestOffset = findHarRequest(text, offset, range.endOffset);
  while (requestOffset !== null) {
    offset = yield* scanFromRequest(text, offset, requestOffset);
    requestOffset = findHarRequest(text, offset, range.endOffset);
  }
}
