import { countCommonPrefix } from '../collections';
import { isAncestor } from '../pointer/parsePointer';
import { removeChild, renameMember } from './editChildren';
import { addValue, insertNode, removeValue, type ValueWriter } from './editValues';
import {
  findNode,
  findOverwrittenMember,
  findParent,
  findTarget,
  type Parent,
  type Target,
} from './findTarget';
import { getIndentation, shiftIndentation } from './inferFormatting';
import { OperationError } from './OperationError';
import {
  createNode,
  getNodeText,
  scanChildren,
  type Child,
  type SourceDocument,
} from './sourceTree';
import type { Operation, OperationEffect, OperationSource, SourceFormatting } from './types';

type Move = Extract<Operation, { from: string }>;

export const MOVE_INTO_DESCENDANT_MESSAGE = 'A value cannot be moved into itself';

/** Writes the text of a copied or moved value, indented for its new position. */
export function createCopyWriter(text: string): ValueWriter {
  return gap => {
    const indentation = gap === null ? '' : getIndentation(gap);
    return indentation === null ? text : (shiftIndentation(text, indentation)?.text ?? text);
  };
}

/** Returns true when editing the item at `tokens` can shift an index inside `otherTokens`. */
function canShiftIndex(parent: Parent, tokens: string[], otherTokens: string[]): boolean {
  return (
    parent.container.childrenByKey === null &&
    otherTokens.length > tokens.length &&
    isAncestor(tokens.slice(0, -1), otherTokens)
  );
}

function isPlainRename({ pathTokens, fromTokens, formatting }: Move): boolean {
  return (
    formatting === null &&
    pathTokens.length === fromTokens.length &&
    countCommonPrefix(pathTokens, fromTokens) === pathTokens.length - 1
  );
}

function isAppendingLastItem({ container, child, token }: Target, pathToken: string): boolean {
  const isAppend = child.key === null && pathToken === '-';
  return isAppend && Number(token) === scanChildren(container, Infinity) - 1;
}

/** For a move whose reverse RFC 6902 forbids, or other tools resolve wrongly. */
function moveInTwoSteps(document: SourceDocument, move: Move): OperationEffect {
  const text = getNodeText(findNode(document, move.fromTokens));
  const source = { path: move.from, pathTokens: move.fromTokens, formatting: move.formatting };
  const removal = removeValue(document, source);
  const addition = addValue(document, move, createCopyWriter(text));
  return { preState: addition.preState, inverse: addition.inverse.concat(removal.inverse) };
}

/** Indents a moved child for its new position. Returns the indentation that undoes it, if any. */
function indentMovedChild(
  document: SourceDocument,
  child: Child,
  previousGap: string,
  formatting: SourceFormatting | null,
): string | undefined {
  let indentation = formatting?.indentation ?? null;
  if (formatting === null && getIndentation(child.gap) !== getIndentation(previousGap)) {
    indentation = getIndentation(child.gap);
  }
  if (indentation === null) {
    return undefined;
  }
  const text = getNodeText(child.value);
  const shifted = shiftIndentation(text, indentation);
  if (shifted) {
    child.value = createNode(shifted.text);
    document.length += shifted.text.length - text.length;
  }
  return shifted?.previousIndentation;
}

/** Moves the node itself, so that the cost does not depend on its size. Returns the reverse move. */
function moveChild(
  document: SourceDocument,
  move: Move,
  source: Target,
  parent: Parent,
  overwrittenFormatting: SourceFormatting | null,
): OperationSource {
  const { value, gap } = source.child;
  const reverseFormatting = removeChild(document, source, move.formatting?.remainder ?? '');
  // A renamed member keeps its position.
  const isRename = parent.container === source.container && source.child.key !== null;
  const formatting =
    move.formatting ??
    (isRename ? { ...reverseFormatting, key: undefined } : overwrittenFormatting);
  const destination = { path: move.path, pathTokens: move.pathTokens, formatting };
  const { insertion, path } = insertNode(document, parent, destination, value);
  if (insertion.remainder !== '') {
    reverseFormatting.remainder = insertion.remainder;
  }
  reverseFormatting.indentation = indentMovedChild(document, insertion.child, gap, move.formatting);
  return {
    op: 'move',
    path: move.from,
    from: path,
    valueText: null,
    formatting: reverseFormatting,
  };
}

export function moveValue(document: SourceDocument, move: Move): OperationEffect {
  const { path, pathTokens, from, fromTokens } = move;
  if (from === path) {
    const text = getNodeText(findNode(document, fromTokens));
    return { preState: { kind: 'value', text }, inverse: [] };
  }
  if (isAncestor(fromTokens, pathTokens)) {
    throw new OperationError(MOVE_INTO_DESCENDANT_MESSAGE);
  }
  const source = findTarget(document, fromTokens);
  if (isPlainRename(move) && renameMember(document, source, pathTokens[pathTokens.length - 1])) {
    return {
      preState: { kind: 'absent' },
      inverse: [{ op: 'move', path: from, from: path, valueText: null, formatting: null }],
    };
  }
  if (canShiftIndex(source, fromTokens, pathTokens)) {
    return moveInTwoSteps(document, move);
  }
  // The removal cannot change what `path` refers to, so it can be resolved first.
  const parent = pathTokens.length === 0 ? null : findParent(document, pathTokens);
  if (parent && canShiftIndex(parent, pathTokens, fromTokens)) {
    return moveInTwoSteps(document, move);
  }
  if (parent === null || isAncestor(pathTokens, fromTokens)) {
    // Overwriting an ancestor removes the source with it.
    return addValue(document, move, createCopyWriter(getNodeText(source.child.value)));
  }

  if (parent.container === source.container && isAppendingLastItem(source, parent.token)) {
    return { preState: { kind: 'absent' }, inverse: [] };
  }

  const overwriting = findOverwrittenMember(parent)
    ? removeValue(document, { path, pathTokens, formatting: null })
    : null;
  const restoration = overwriting?.inverse ?? [];
  const reverseMove = moveChild(document, move, source, parent, restoration[0]?.formatting ?? null);
  return {
    preState: overwriting?.preState ?? { kind: 'absent' },
    inverse: [reverseMove].concat(restoration),
  };
}
