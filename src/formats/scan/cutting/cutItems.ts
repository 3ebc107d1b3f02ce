import { skipValue, skipWhitespace } from '../../../engine/json/parsing/scanner';
import { formatCount } from '../../../models/formatCount';
import { isJsonText } from '../../capture/isJsonText';
import { isCompleteItem } from '../../capture/scanContainers';
import { FormatError } from '../../FormatError';
import { holdValue } from './holdValue';
import { type Cutter, type TextWindow, throwTruncationError, TruncationError } from './TextWindow';

/** `lineStart` comes from `findItemLineStart`. */
type ArrayLayout = { unit: 'item' | 'entry'; lineStart: string | null };

/** Adds the last item, unless the end of the file cuts it off. */
function throwAtEndOfFile(window: TextWindow, itemText: string, unit: string): never {
  if (itemText !== '') {
    if (!isCompleteItem(itemText)) {
      throwTruncationError(unit, window.recordCount + 1);
    }
    window.addRecord(itemText);
  }
  throw new TruncationError('The file ends before its array does.');
}

function throwAtMalformedItem(window: TextWindow, itemText: string, unit: string): never {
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

  function findNextItemLine(text: string, startOffset: number): number {
    return lineStart === null ? -1 : text.indexOf(lineStart, startOffset);
  }

  /** Without the bound, each unbalanced item would be scanned to the end of the window. */
  function scanItem(text: string, startOffset: number): string {
    const boundOffset = hasMalformedItem ? findNextItemLine(text, startOffset) : -1;
    if (boundOffset === -1) {
      return text.slice(startOffset, skipValue(text, startOffset));
    }
    const boundedText = text.slice(startOffset, boundOffset);
    return boundedText.slice(0, skipValue(boundedText, 0));
  }

  /** Two unbalanced items can close each other, and enclose the items between them. */
  function enclosesItems(itemText: string): boolean {
    return findNextItemLine(itemText, 0) !== -1 && !isJsonText(itemText);
  }

  while (true) {
    const { text, isFinal } = window;
    const startOffset = skipWhitespace(text, offset);
    const itemText = scanItem(text, startOffset);
    const separatorOffset = skipWhitespace(text, startOffset + itemText.length);
    const separator = text[separatorOffset];
    if ((separator === ',' || separator === ']') && !enclosesItems(itemText)) {
      if (separator === ',' || itemText !== '') {
        window.addRecord(itemText);
      }
      offset = separatorOffset + 1;
      if (separator === ']') {
        return window.dropText(offset);
      }
      continue;
    }

    // The item is either malformed, or continues in the next text.
    const isAtEnd = separatorOffset >= text.length;
    const canHoldMore = !isFinal && text.length - startOffset <= window.maxRecordLength;
    const nextLineOffset = isAtEnd && canHoldMore ? -1 : findNextItemLine(text, startOffset);
    const needsMoreText = isAtEnd ? !isFinal : canHoldMore && lineStart !== null;
    if (nextLineOffset !== -1) {
      window.addRecord(text.slice(startOffset, nextLineOffset).trimEnd().replace(/,$/, ''));
      hasMalformedItem = true;
      offset = nextLineOffset;
    } else if (needsMoreText) {
      holdValue(window, startOffset);
      offset = 0;
      yield;
    } else if (isAtEnd) {
      throwAtEndOfFile(window, itemText, unit);
    } else {
      throwAtMalformedItem(window, itemText, unit);
    }
  }
}
