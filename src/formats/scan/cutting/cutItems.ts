import { skipValue, skipWhitespace } from '../../../engine/json/parsing/scanner';
import { formatCount } from '../../../models/formatCount';
import { isCompleteItem } from '../../capture/scanContainers';
import { FormatError } from '../../FormatError';
import { holdValue } from './holdValue';
import { type Cutter, type TextWindow, throwTruncationError, TruncationError } from './TextWindow';

/** `lineStart` comes from `findItemLineStart`. */
type ArrayLayout = { unit: 'item' | 'entry'; lineStart: string | null };

/** Adds the item, unless the end of the file cuts it off. */
function endInsideArray(window: TextWindow, itemText: string, unit: string): never {
  if (itemText !== '' && !isCompleteItem(itemText)) {
    throwTruncationError(unit, window.recordCount + 1);
  }
  if (itemText !== '') {
    window.addRecord(itemText);
  }
  throw new TruncationError('The file ends before its array does.');
}

function endAtMalformedItem(window: TextWindow, itemText: string, unit: string): never {
  window.addRecord(itemText);
  const position = `${unit} ${formatCount(window.recordCount)}`;
  throw new FormatError(`The array is malformed at ${position}, so the rest of it was not read.`);
}

/**
 * Cuts the items of the array whose bracket precedes the window, and drops its closing bracket.
 * An item with unbalanced brackets or quotes ends where the next item starts a line.
 */
export function* cutItems(window: TextWindow, { unit, lineStart }: ArrayLayout): Cutter {
  let offset = 0;
  let hasMalformedItem = false;

  function findNextItemLine(startOffset: number): number {
    return lineStart === null ? -1 : window.text.indexOf(lineStart, startOffset);
  }

  /** Without the bound, each unbalanced item would be scanned to the end of the window. */
  function findItemEnd(startOffset: number): number {
    const boundOffset = hasMalformedItem ? findNextItemLine(startOffset) : -1;
    return boundOffset === -1
      ? skipValue(window.text, startOffset)
      : startOffset + skipValue(window.text.slice(startOffset, boundOffset), 0);
  }

  while (true) {
    const { text, isFinal } = window;
    const startOffset = skipWhitespace(text, offset);
    const endOffset = findItemEnd(startOffset);
    const separatorOffset = skipWhitespace(text, endOffset);
    const separator = text[separatorOffset];
    offset = separatorOffset + 1;
    if (separator === ',' || (separator === ']' && endOffset > startOffset)) {
      window.addRecord(text.slice(startOffset, endOffset));
    }
    if (separator === ',') {
      continue;
    }
    if (separator === ']') {
      window.dropText(offset);
      return;
    }

    const isAtEnd = separatorOffset >= text.length;
    const canWait = !isFinal && text.length - startOffset <= window.maxRecordLength;
    const nextLineOffset = isAtEnd && canWait ? -1 : findNextItemLine(startOffset);
    if (nextLineOffset !== -1) {
      window.addRecord(text.slice(startOffset, nextLineOffset).trimEnd().replace(/,$/, ''));
      hasMalformedItem = true;
      offset = nextLineOffset;
    } else if (isAtEnd ? !isFinal : canWait && lineStart !== null) {
      holdValue(window, startOffset);
      offset = 0;
      yield;
    } else {
      const endCutting = isAtEnd ? endInsideArray : endAtMalformedItem;
      endCutting(window, text.slice(startOffset, endOffset), unit);
    }
  }
}
