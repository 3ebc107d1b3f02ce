import { skipWhitespace } from '../../engine/json/parsing/scanner';
import { findMemberValue } from './scanContainers';

const REQUEST_KEY = '"request"';
const NAME_VALUE_LIST = /\[\s*\{\s*"(name|value)"/y;

/** Request logs have a `url` and `headers` too, but not the lists of HAR 1.2. */
function isHarRequest(text: string, objectOffset: number): boolean {
  const headersOffset = findMemberValue(text, objectOffset, 'headers');
  if (headersOffset === null || text[headersOffset] !== '[') {
    return false;
  }
  if (findMemberValue(text, objectOffset, 'url') === null) {
    return false;
  }
  NAME_VALUE_LIST.lastIndex = headersOffset;
  if (NAME_VALUE_LIST.test(text)) {
    return true;
  }
  const queryOffset = findMemberValue(text, objectOffset, 'queryString');
  return queryOffset !== null && text[queryOffset] === '[';
}

/**
 * Returns the offset of the next `request` member's value that is a HAR request, or null.
 * It searches the text, so it finds one at any depth and after any syntax error.
 */
export function findHarRequest(
  text: string,
  startOffset: number,
  endOffset: number,
): number | null {
  let keyOffset = text.indexOf(REQUEST_KEY, startOffset);
  while (keyOffset !== -1 && keyOffset < endOffset) {
    const colonOffset = skipWhitespace(text, keyOffset + REQUEST_KEY.length);
    const valueOffset = skipWhitespace(text, colonOffset + 1);
    if (text[colonOffset] === ':' && isHarRequest(text, valueOffset)) {
      return valueOffset;
    }
    keyOffset = text.indexOf(REQUEST_KEY, valueOffset);
  }
  return null;
}
