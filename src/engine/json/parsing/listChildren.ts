import type { SourceLocation, SourceRange } from '../types';
import { scanChildStart, skipValue, skipWhitespace } from './scanner';

/** A member or an item. `key` is unescaped, and null for an item. */
type SourceChild = SourceLocation & { key: string | null };

/** Receives one member or item, and returns the offset at which its value ends. */
type ChildVisitor = (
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
  let child = scanChildStart(text, offset + 1, isObject);
  while (child.valueOffset !== null) {
    const { startOffset, keyEndOffset, key, valueOffset } = child;
    const keyRange = isObject ? { startOffset, endOffset: keyEndOffset } : null;
    child = scanChildStart(text, visitChild(valueOffset, key, keyRange), isObject);
  }
  return child.startOffset + 1;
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
