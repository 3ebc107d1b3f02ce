// The three edits from which every operation is built.

import { isOpeningBracket } from '../json/parsing/scanner';
import { insertChild, removeChild, type Insertion } from './editChildren';
import {
  findInsertionIndex,
  findOverwrittenMember,
  findParent,
  findTarget,
  type Parent,
} from './findTarget';
import {
  createNode,
  getNodeText,
  scanChildren,
  type SourceDocument,
  type SourceNode,
} from './sourceTree';
import type { Operation, OperationEffect } from './types';

/** Gives the text of a value for the position after `gap`, which is null for the root. */
export type ValueWriter = (gap: string | null) => string;

export type Destination = Pick<Operation, 'path' | 'pathTokens' | 'formatting'>;

function createValue(document: SourceDocument, text: string): SourceNode {
  document.length += text.length;
  return createNode(text);
}

export function removeValue(
  document: SourceDocument,
  { path, pathTokens, formatting }: Destination,
): OperationEffect {
  const target = findTarget(document, pathTokens);
  const text = getNodeText(target.child.value);
  const removedFormatting = removeChild(document, target, formatting?.remainder ?? '');
  document.length -= text.length;
  return {
    preState: { kind: 'value', text },
    inverse: [{ op: 'add', path, from: null, valueText: text, formatting: removedFormatting }],
  };
}

export function replaceValue(
  document: SourceDocument,
  { path, pathTokens }: Destination,
  writeValue: ValueWriter,
): OperationEffect {
  const target = pathTokens.length === 0 ? null : findTarget(document, pathTokens);
  const text = getNodeText(target?.child.value ?? document.root);
  document.length -= text.length;
  const value = createValue(document, writeValue(target?.child.gap ?? null));
  if (target) {
    target.child.value = value;
  } else {
    document.root = value;
  }
  const formatting = isOpeningBracket(text[0]) ? {} : null;
  return {
    preState: { kind: 'value', text },
    inverse: [{ op: 'replace', path, from: null, valueText: text, formatting }],
  };
}

/** Inserts a child that overwrites nothing. The returned `path` has an index in place of `-`. */
export function insertNode(
  document: SourceDocument,
  parent: Parent,
  { path, pathTokens, formatting }: Destination,
  node: SourceNode,
): { insertion: Insertion; path: string } {
  const { childrenByKey } = parent.container;
  const memberIndex = formatting?.index ?? Infinity;
  const index = childrenByKey
    ? Math.min(memberIndex, scanChildren(parent.container, memberIndex + 1))
    : findInsertionIndex(parent.container, pathTokens);
  const isAppend = !childrenByKey && parent.token === '-';
  return {
    insertion: insertChild(document, parent, index, node, formatting),
    path: isAppend ? path.slice(0, -1) + index : path,
  };
}

export function addValue(
  document: SourceDocument,
  destination: Destination,
  writeValue: ValueWriter,
): OperationEffect {
  const { pathTokens } = destination;
  const parent = pathTokens.length === 0 ? null : findParent(document, pathTokens);
  if (parent === null || findOverwrittenMember(parent)) {
    return replaceValue(document, destination, writeValue);
  }
  // The layout of the value depends on the gap, which exists only once the child is inserted.
  const { insertion, path } = insertNode(document, parent, destination, createNode(''));
  const { child, remainder } = insertion;
  child.value = createValue(document, writeValue(child.gap));
  const formatting = remainder === '' ? null : { remainder };
  return {
    preState: { kind: 'absent' },
    inverse: [{ op: 'remove', path, from: null, valueText: null, formatting }],
  };
}
