import { skipValue } from '../../../engine/json/parsing/scanner';
import { FormatError } from '../../FormatError';
import { cutItems } from './cutItems';
import { holdValue } from './holdValue';
import type { Cutter, TextWindow } from './TextWindow';

/** `offset` is that of the array's bracket in the file's text, and `depth` objects enclose it. */
export type ArrayLocation = { offset: number; depth: number; lineStart: string | null };

/** Drops the first `length` code units of the file. */
export function* dropPrefix(window: TextWindow, length: number): Cutter {
  let remainingLength = length;
  while (window.text.length < remainingLength && !window.isFinal) {
    remainingLength -= window.text.length;
    window.text = '';
    yield;
  }
  window.dropText(remainingLength);
}

/** Waits for the end of the value that starts the window. The file may end before it. */
export function* waitForValueEnd(window: TextWindow): Generator<void, number> {
  let endOffset = skipValue(window.text, 0);
  while (endOffset >= window.text.length && !window.isFinal) {
    holdValue(window, 0);
    yield;
    endOffset = skipValue(window.text, 0);
  }
  return endOffset;
}

/** Cuts the items of the one array that holds the records of a document. */
export function* cutArray(window: TextWindow, location: ArrayLocation): Cutter {
  yield* dropPrefix(window, location.offset + 1);
  yield* cutItems(window, { unit: 'item', lineStart: location.lineStart });
  if (location.depth > 0) {
    window.text = '{'.repeat(location.depth) + window.text;
    window.dropText(yield* waitForValueEnd(window));
  }
  while (window.text.trim() === '') {
    if (window.isFinal) {
      return;
    }
    window.text = '';
    yield;
  }
  throw new FormatError('More text follows the JSON document, and was not read.');
}
