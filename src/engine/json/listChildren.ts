import { decodeString, skipString, skipValue, skipWhitespace } from './scanner';
import type { SourceChild, SourceRange } from './types';

/** Receives one member or item, and returns the offset at which its value ends. */
export type ChildVisitor = (
  valueOffset: number,
  key: string | null,
  keyRange: SourceRange | null,
) => number;

/**
 * Visits the children of the value that starts at `offset` in a valid text, and returns the offset
 * at which that value ends. A scalar has no children.
 */
export function visitChildren(text: string, offset: number, visitChild: ChildVisitor): number {
  const isObject = text[offset] === '{';
  if (!isObject && text[offset] !== '[') {
    return skipValue(text, offset);
  }
  const closingBracket = isObject ? '}' : ']';
  let startOffset = skipWhitespace(text, offset + 1);
  while (startOffset < text.length && text[startOffset] !== closingBracket) {
    let valueEnd: number;
    if (isObject) {
      const endOffset = skipString(text, startOffset);
      const valueOffset = skipWhitespace(text, text.indexOf(':', endOffset) + 1);
      const key = decodeString(text, startOffset, endOffset);
      valueEnd = visitChild(valueOffset, key, { startOffset, endOffset });
    } else {
      valueEnd = visitChild(startOffset, null, null);
    }
    startOffset = skipWhitespace(text, valueEnd);
    if (text[startOffset] === ',') {
      startOffset = skipWhitespace(text, startOffset + 1);
    }
  }
  return startOffset + 1;
}

/** Lists the members or items of the value at `offset`, or after whitespace there, in valid text. */
export function listChildren(text: string, offset: number): SourceChild[] {
  const children: SourceChild[] = [];
  visitChildren(text, skipWhitespace(text, offset), (startOffset, key, keyRange) => {
    const endOffset = skipValue(text, startOffset);
    children.push({ key, keyRange, valueRange: { startOffset, endOffset } });
    return endOffset;
  });
  return children;
}
