import {
  findClosingQuote,
  findNextDepthChange,
  isEscaped,
  isOpeningBracket,
  skipValue,
} from '../../../engine/json/parsing/scanner';
import { NESTING_CHARACTERS } from '../../capture/scanValues';
import type { TextWindow } from './TextWindow';

/** Bounds the text that stands for a value. A value of this depth never closes. */
const MAX_DEPTH = 100_000;

/** `offset` lies outside any string. */
function endsInsideString(text: string, offset: number): boolean {
  let quoteOffset = text.indexOf('"', offset);
  while (quoteOffset !== -1) {
    const closingOffset = findClosingQuote(text, quoteOffset);
    if (closingOffset === -1) {
      return true;
    }
    quoteOffset = text.indexOf('"', closingOffset + 1);
  }
  return false;
}

/** Returns the brackets, and the quote, that are open at the end of a value's first part. */
function getOpenTokens(text: string): string {
  if (text[0] === '"' && findClosingQuote(text, 0) === -1) {
    return '"';
  }
  let depth = isOpeningBracket(text[0]) ? 1 : 0;
  let offset = 1;
  while (depth > 0 && depth < MAX_DEPTH) {
    const bracketOffset = findNextDepthChange(text, offset);
    if (bracketOffset >= text.length) {
      return '['.repeat(depth) + (endsInsideString(text, offset) ? '"' : '');
    }
    depth += isOpeningBracket(text[bracketOffset]) ? 1 : -1;
    offset = bracketOffset + 1;
  }
  // The value is malformed, so only the start of the next record ends it.
  return '['.repeat(MAX_DEPTH);
}

/** Keeps whether there is a line break, and whether it is the last character. */
function shortenWhitespace(whitespace: string): string {
  return (/[\r\n]/.test(whitespace) ? '\n' : '') + whitespace.slice(-1);
}

/** Returns a short text after which the scanners find the same end as after `text`. */
function shortenOpenValue(text: string): string {
  const openTokens = getOpenTokens(text);
  if (openTokens.endsWith('"') && isEscaped(text, text.length)) {
    return `${openTokens}\\`;
  }
  const { length } = text.trimEnd();
  const lastToken = NESTING_CHARACTERS.includes(text[length - 1]) ? ',' : '0';
  return openTokens + lastToken + shortenWhitespace(text.slice(length));
}

/**
 * Keeps the text from `startOffset`, which is one value that the next text may continue. A value
 * that is too long is replaced by a short one, so that its end is found without holding it.
 */
export function holdValue(window: TextWindow, startOffset: number): void {
  window.dropText(startOffset);
  const { text, maxRecordLength } = window;
  if (text.length <= maxRecordLength && !window.isShortened) {
    return;
  }
  const valueText = text.trimEnd();
  const whitespace = shortenWhitespace(text.slice(valueText.length));
  // Only a value that is still open extends over the appended space.
  const isClosed = skipValue(`${valueText} `, 0) === valueText.length;
  if (isClosed && valueText.length <= maxRecordLength) {
    window.text = valueText + whitespace;
    return;
  }
  window.isShortened = true;
  window.text = isClosed && /^[[{"]/.test(text) ? `[]${whitespace}` : shortenOpenValue(text);
}
