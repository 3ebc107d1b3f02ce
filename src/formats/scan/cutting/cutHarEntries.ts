import { skipWhitespaceBackwards } from '../../../engine/json/parsing/scanner';
import { findHarRequest } from '../../capture/findHarRequest';
import { findEntryStart } from '../../capture/scanHarEntries';
import { FormatError } from '../../FormatError';
import { type ArrayLocation, dropPrefix, waitForValueEnd } from './cutArray';
import { cutItems } from './cutItems';
import { type Cutter, type TextWindow, throwTruncationError } from './TextWindow';

/** The start of a top-level value on a new line. A valid value contains none. */
const VALUE_START = /(?:^|[\]}])\s*[\r\n][[{]/g;

/** `entryOffset` is null at the end of the file. */
type EntrySearch = { entryOffset: number | null; hasSkippedValues: boolean };

function countValueStarts(text: string): number {
  return text.match(VALUE_START)?.length ?? 0;
}

/** Finds the next HAR entry in the window, and whether a value without entries precedes it. */
function* findNextEntry(window: TextWindow): Generator<void, EntrySearch> {
  let valueCount = 0;
  let requestOffset = findHarRequest(window.text, 0, window.text.length);
  while (requestOffset === null && !window.isFinal) {
    // The rest may hold the start of an entry whose request is still to come.
    if (window.text.length > window.maxRecordLength) {
      const droppedLength = Math.floor(window.text.length / 2);
      valueCount += countValueStarts(window.text.slice(0, droppedLength));
      window.dropText(droppedLength);
    }
    yield;
    requestOffset = findHarRequest(window.text, 0, window.text.length);
  }
  if (requestOffset === null) {
    return { entryOffset: null, hasSkippedValues: valueCount + countValueStarts(window.text) > 0 };
  }
  const entryOffset = findEntryStart(window.text, 0, requestOffset);
  // One value may start here: the entry itself, or the document that holds it.
  valueCount += countValueStarts(window.text.slice(0, entryOffset + 1));
  return { entryOffset, hasSkippedValues: valueCount > 1 };
}

function* cutBareEntry(window: TextWindow): Cutter {
  const endOffset = yield* waitForValueEnd(window);
  if (endOffset > window.text.length) {
    throwTruncationError('entry', window.recordCount + 1);
  }
  window.addRecord(window.text.slice(0, endOffset));
  window.dropText(endOffset);
}

/** Cuts the items of /log/entries, and every HAR entry after them, as `scanHarEntries` does. */
export function* cutHarEntries(window: TextWindow, logEntries: ArrayLocation | null): Cutter {
  const arrayLayout = { unit: 'entry', lineStart: logEntries?.lineStart ?? null } as const;
  if (logEntries !== null) {
    yield* dropPrefix(window, logEntries.offset + 1);
    yield* cutItems(window, arrayLayout);
  }
  let hasUnreadValues = false;
  while (true) {
    const { entryOffset, hasSkippedValues } = yield* findNextEntry(window);
    hasUnreadValues ||= hasSkippedValues;
    if (entryOffset === null) {
      break;
    }
    const startsArray = window.text[skipWhitespaceBackwards(window.text, entryOffset) - 1] === '[';
    window.dropText(entryOffset);
    yield* startsArray ? cutItems(window, arrayLayout) : cutBareEntry(window);
  }
  // The caller refuses a file without entries in its own words.
  if (hasUnreadValues && window.recordCount > 0) {
    throw new FormatError(
      'The file also has JSON values without a HAR entry, which were not read.',
    );
  }
}
