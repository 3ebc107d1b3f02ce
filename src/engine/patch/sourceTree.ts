// A syntax tree that keeps every byte, and scans its source only as far as a patch reaches into it.
// Invariant: until a container is complete, its last child is the last one that was scanned, and
// the source continues unchanged after the value that this child had then.

import {
  isOpeningBracket,
  scanChildStart,
  skipRestOfContainer,
  skipValue,
  skipWhitespace,
} from '../json/parsing/scanner';
import { BlockList } from './BlockList';

export type SourceNode = {
  source: string;
  startOffset: number;
  /** Null until something needs it. */
  endOffset: number | null;
  /** Null for a scalar, and for a container that no operation has entered. */
  container: Container | null;
};

export type Child = {
  /** The text between the previous value or the opening bracket and this child. */
  gap: string;
  key: string | null;
  /** The key as it is spelled, with the colon and its whitespace. Empty for an item. */
  label: string;
  value: SourceNode;
  block: Child[] | null;
};

export type Container = {
  node: SourceNode;
  children: BlockList<Child>;
  /** Null for an array. */
  childrenByKey: Map<string | null, Child> | null;
  /** The value that was scanned last, even if it has been replaced. Null once the container is complete. */
  frontier: SourceNode | null;
  /** The whitespace before the closing bracket of a complete container. */
  closingGap: string;
};

export type SourceDocument = {
  originalText: string;
  leadingWhitespace: string;
  root: SourceNode;
  trailingWhitespace: string;
  /** The length of the current text, in UTF-16 code units. */
  length: number;
};

/** A longer text is scanned once, since searching it for each of many keys would be quadratic. */
const MAX_SEARCHED_LENGTH = 2048;

/** `valueText` is one valid value without whitespace around it. */
export function createNode(valueText: string): SourceNode {
  return { source: valueText, startOffset: 0, endOffset: valueText.length, container: null };
}

/** `text` is valid JSON. */
export function createDocument(text: string): SourceDocument {
  const startOffset = skipWhitespace(text, 0);
  const endOffset = text.trimEnd().length;
  return {
    originalText: text,
    leadingWhitespace: text.slice(0, startOffset),
    root: { source: text, startOffset, endOffset, container: null },
    trailingWhitespace: text.slice(endOffset),
    length: text.length,
  };
}

function findEndOffset(node: SourceNode): number {
  if (node.endOffset === null) {
    const frontier = node.container?.frontier;
    node.endOffset = frontier
      ? skipRestOfContainer(node.source, findEndOffset(frontier))
      : skipValue(node.source, node.startOffset);
  }
  return node.endOffset;
}

/** Scans one more child and returns it, or completes the container. */
function scanChild(container: Container): Child | null {
  const { node, frontier, childrenByKey } = container;
  const { source } = node;
  const offset = frontier ? findEndOffset(frontier) : node.startOffset + 1;
  const { startOffset, key, valueOffset } = scanChildStart(source, offset, childrenByKey !== null);
  const gap = source.slice(offset, startOffset);
  if (valueOffset === null) {
    container.frontier = null;
    container.closingGap = gap;
    node.endOffset = startOffset + 1;
    return null;
  }
  const value = { source, startOffset: valueOffset, endOffset: null, container: null };
  const child = { gap, key, label: source.slice(startOffset, valueOffset), value, block: null };
  container.frontier = value;
  container.children.appendItem(child);
  childrenByKey?.set(key, child);
  return child;
}

/** Returns null for a scalar. */
export function openContainer(node: SourceNode): Container | null {
  const firstCharacter = node.source[node.startOffset];
  if (node.container === null && isOpeningBracket(firstCharacter)) {
    const childrenByKey = firstCharacter === '{' ? new Map() : null;
    const children = new BlockList<Child>();
    node.container = { node, children, childrenByKey, frontier: null, closingGap: '' };
    scanChild(node.container);
  }
  return node.container;
}

/** Scans until `childCount` children are known or none is left. Returns the number known. */
export function scanChildren(container: Container, childCount: number): number {
  while (container.frontier && container.children.length < childCount) {
    scanChild(container);
  }
  return container.children.length;
}

export function findMember(container: Container, key: string): Child | undefined {
  let member = container.childrenByKey?.get(key);
  while (!member && container.frontier) {
    const child = scanChild(container);
    member = child?.key === key ? child : undefined;
  }
  return member;
}

/** `findMember` for a key that is probably absent, which a search of the source proves sooner. */
export function findConflictingMember(container: Container, key: string): Child | undefined {
  const { node, frontier, childrenByKey } = container;
  if (frontier && findEndOffset(node) - findEndOffset(frontier) <= MAX_SEARCHED_LENGTH) {
    const rest = node.source.slice(findEndOffset(frontier), findEndOffset(node));
    if (!rest.includes('\\') && !rest.includes('"' + key + '"')) {
      return childrenByKey?.get(key);
    }
  }
  return findMember(container, key);
}

/** Returns the text of `node` up to the end of its last scanned value, and where the rest starts. */
function getScannedText(node: SourceNode): { text: string; restOffset: number } {
  if (node.container === null) {
    return { text: '', restOffset: node.startOffset };
  }
  const { children, childrenByKey, frontier, closingGap } = node.container;
  let text = childrenByKey ? '{' : '[';
  for (let index = 0; index < children.length; index++) {
    const { gap, label, value } = children.getItem(index);
    if (value === frontier) {
      const scanned = getScannedText(value);
      return { text: text + gap + label + scanned.text, restOffset: scanned.restOffset };
    }
    text += gap + label + getNodeText(value);
  }
  return frontier
    ? { text, restOffset: findEndOffset(frontier) }
    : { text: text + closingGap + (childrenByKey ? '}' : ']'), restOffset: findEndOffset(node) };
}

export function getNodeText(node: SourceNode): string {
  if (node.container === null) {
    return node.source.slice(node.startOffset, findEndOffset(node));
  }
  const { text, restOffset } = getScannedText(node);
  return text + node.source.slice(restOffset, findEndOffset(node));
}

export function getDocumentText(document: SourceDocument): string {
  return document.leadingWhitespace + getNodeText(document.root) + document.trailingWhitespace;
}
