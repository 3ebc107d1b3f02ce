import { getOrInsert } from '../collections';
import { visitChildren } from '../json/parsing/listChildren';
import { skipValue, skipWhitespace } from '../json/parsing/scanner';
import type { SourceLocation, SourceRange } from '../json/types';
import { parsePointer } from './parsePointer';

/** A node of the trie of requested pointers. */
type PointerNode = { children: Map<string, PointerNode>; location: SourceLocation | null };

function createPointerNode(): PointerNode {
  return { children: new Map(), location: null };
}

function addChildNode(parent: PointerNode, token: string): PointerNode {
  return getOrInsert(parent.children, token, createPointerNode);
}

/** Records the locations of `node` and its descendants, and returns the end offset of its value. */
function locateNode(
  text: string,
  node: PointerNode,
  startOffset: number,
  keyRange: SourceRange | null,
): number {
  let itemIndex = 0;
  const endOffset =
    node.children.size === 0
      ? skipValue(text, startOffset)
      : visitChildren(text, startOffset, (valueOffset, key, childKeyRange) => {
          const child = node.children.get(key ?? String(itemIndex++));
          return child
            ? locateNode(text, child, valueOffset, childKeyRange)
            : skipValue(text, valueOffset);
        });
  node.location = { valueRange: { startOffset, endOffset }, keyRange };
  return endOffset;
}

/** Locates all pointers in one pass over a valid text. An entry is null where there is no value. */
export function locatePointers(text: string, pointers: string[]): (SourceLocation | null)[] {
  const root = createPointerNode();
  const nodes = pointers.map(pointer => parsePointer(pointer)?.reduce(addChildNode, root));
  locateNode(text, root, skipWhitespace(text, 0), null);
  return nodes.map(node => node?.location ?? null);
}

export function locatePointer(text: string, pointer: string): SourceLocation | null {
  return locatePointers(text, [pointer])[0];
}

/** The range of a member includes its key. */
export function getWholeRange({ keyRange, valueRange }: SourceLocation): SourceRange {
  return { startOffset: (keyRange ?? valueRange).startOffset, endOffset: valueRange.endOffset };
}
