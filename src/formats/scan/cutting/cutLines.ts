import { isUnclosedValue } from '../../capture/scanContainers';
import { type LineBreak, type LineRange, scanLines } from '../../capture/scanLines';
import { type Cutter, type TextWindow, throwTruncationError } from './TextWindow';

/** A line break of two characters, and the character that shows whether the next line is indented. */
const LOOKAHEAD_LENGTH = 3;

function countLineBreaks(text: string, endOffset: number, lineBreak: LineBreak): number {
  let count = 0;
  let offset = text.indexOf(lineBreak);
  while (offset !== -1 && offset < endOffset) {
    count++;
    offset = text.indexOf(lineBreak, offset + 1);
  }
  return count;
}

/** Cuts JSON Lines. A record has the number of its first line. */
export function* cutLines(window: TextWindow, lineBreak: LineBreak): Cutter {
  let droppedLineCount = 0;

  function dropText(length: number): void {
    droppedLineCount += countLineBreaks(window.text, length, lineBreak);
    window.dropText(length);
  }

  /** `pattern` matches a line break, and looks ahead by at most one character. */
  function* dropThrough(pattern: RegExp): Cutter {
    while (!pattern.test(window.text) && !window.isFinal) {
      dropText(Math.max(window.text.length - 1, 0));
      yield;
    }
    const breakOffset = window.text.search(pattern);
    dropText(breakOffset === -1 ? window.text.length : breakOffset + 1);
  }

  /** Follows the rules of `scanLines`, which needs the whole record. */
  function* dropLongRecord(isIndentedValue: boolean): Cutter {
    if (isIndentedValue) {
      yield* dropThrough(new RegExp(`${lineBreak}(?=[^ \\t])`));
    }
    if (!isIndentedValue || /^[\]}]/.test(window.text)) {
      yield* dropThrough(new RegExp(lineBreak));
    }
  }

  /** Returns the first record that the next text may continue. */
  function addWholeRecords(): LineRange | null {
    const { text, isFinal } = window;
    for (const range of scanLines(text, lineBreak)) {
      const isAtEnd = range.endOffset + LOOKAHEAD_LENGTH > text.length;
      if (isAtEnd && !isFinal) {
        return range;
      }
      const recordText = text.slice(range.startOffset, range.endOffset);
      const lineNumber = droppedLineCount + range.lineNumber;
      const mayBeCutOff = range.isIndentedValue ? isAtEnd : range.endOffset === text.length;
      if (mayBeCutOff && isUnclosedValue(recordText)) {
        throwTruncationError('line', lineNumber);
      }
      window.addRecord(recordText, lineNumber);
    }
    return null;
  }

  while (true) {
    const openRange = addWholeRecords();
    if (window.isFinal) {
      return;
    }
    dropText(openRange?.startOffset ?? window.text.lastIndexOf(lineBreak) + 1);
    if (window.text.length > window.maxRecordLength + LOOKAHEAD_LENGTH) {
      window.addRecord(window.text, droppedLineCount + 1);
      yield* dropLongRecord(openRange?.isIndentedValue ?? false);
    } else {
      yield;
    }
  }
}
