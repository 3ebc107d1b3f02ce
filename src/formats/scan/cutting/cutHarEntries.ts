import { skipWhitespaceBackwards } from '../../../engine/json/parsing/scanner';
import { findHarRequest } from '../../capture/findHarRequest';
import { findEntryStart } from '../../capture/scanHarEntries';
import { type ArrayLocation, dropPrefix, waitForValueEnd } from './cutArray';
import { cutItems } from './cutItems';
import { type Cutter, type TextWindow, throwTruncationError } from './TextWindow';

/** Returns the offset of the next HAR entry in the window, or null at the end of the file. */
function* findNextEntry(window: TextWindow): Generator<void, number | null> {
  let requestOffset = findHarRequest(window.text, 0, window.text.length);
  while (requestOffset === null && !window.isFinal) {
    // The rest may hold the start of an entry whose request is still to come.
    if (window.text.length > window.maxRecordLength) {
      window.dropText(Math.floor(window.text.length / 2));
    }
    yield;
    requestOffset = findHarRequest(window.text, 0, window.text.length);
  }
  return requestOffset === null ? null : findEntryStart(window.text, 0, requestOffset);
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
  let entryOffset = yield* findNextEntry(window);
  while (entryOffset !== null) {
    const startsArray = window.text[skipWhitespaceBackwards(window.text, entryOffset) - 1] === '[';
    window.dropText(entryOffset);
    yield* startsArray ? cutItems(window, arrayLayout) : cutBareEntry(window);
    entryOffset = yield* findNextEntry(window);
  }
}
