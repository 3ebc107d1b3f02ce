// `insertChild` and `removeChild` are exact inverses: each returns what the other needs to undo it.
// They account for punctuation and whitespace in `document.length`; callers account for values.

import type { Parent, Target } from './findTarget';
import { inferChildFormatting, splitLabel } from './inferFormatting';
import {
  findConflictingMember,
  scanChildren,
  type Child,
  type SourceDocument,
  type SourceNode,
} from './sourceTree';
import type { SourceFormatting } from './types';

/** Returns the formatting with which `insertChild` puts the child back. */
export function removeChild(
  document: SourceDocument,
  target: Target,
  remainder: string,
): SourceFormatting {
  const { container, child } = target;
  const { children, childrenByKey } = container;
  const index = childrenByKey ? children.findIndex(child) : Number(target.token);
  // The last child of an incomplete container has to stay.
  scanChildren(container, index + 2);
  const { key, colon } = splitLabel(child.label);
  const formatting: SourceFormatting = childrenByKey ? { index, key, colon } : {};
  children.removeItem(index);
  childrenByKey?.delete(child.key);
  document.length -= child.label.length;
  if (children.length === 0) {
    formatting.before = child.gap;
    formatting.after = container.closingGap;
    document.length += remainder.length - child.gap.length - container.closingGap.length;
    container.closingGap = remainder;
    return formatting;
  }
  formatting.comma = child.gap;
  if (index === 0) {
    const nextChild = children.getItem(0);
    formatting.comma = nextChild.gap;
    nextChild.gap = child.gap;
  }
  document.length -= formatting.comma.length;
  return formatting;
}

/**
 * Renames a member in place, which needs no formatting to undo. Returns false, and does nothing,
 * for an item, for a key with an unusual spelling, and when `key` is taken.
 */
export function renameMember(document: SourceDocument, target: Target, key: string): boolean {
  const { container, child, token } = target;
  const spelling = JSON.stringify(token);
  if (
    !container.childrenByKey ||
    !child.label.startsWith(spelling) ||
    findConflictingMember(container, key)
  ) {
    return false;
  }
  const label = JSON.stringify(key) + child.label.slice(spelling.length);
  document.length += label.length - child.label.length;
  child.key = key;
  child.label = label;
  container.childrenByKey.delete(token);
  container.childrenByKey.set(key, child);
  return true;
}

/** `remainder` is the whitespace that the container held while it was empty, and otherwise ''. */
export type Insertion = { child: Child; remainder: string };

/** The child that is at `index` has been scanned, or the container is complete. */
export function insertChild(
  document: SourceDocument,
  parent: Parent,
  index: number,
  value: SourceNode,
  formatting: SourceFormatting | null,
): Insertion {
  const { container, token } = parent;
  const { children, childrenByKey } = container;
  const inferred = inferChildFormatting(document, parent, index);
  const { colon = inferred.colon, comma = inferred.comma } = formatting ?? inferred;
  const { before = inferred.before, after = inferred.after } = formatting ?? inferred;
  const label = childrenByKey ? (formatting?.key ?? JSON.stringify(token)) + colon : '';
  const child: Child = { gap: comma, key: childrenByKey ? token : null, label, value, block: null };
  let remainder = '';
  if (children.length === 0) {
    remainder = container.closingGap;
    child.gap = before;
    container.closingGap = after;
    document.length += label.length + before.length + after.length - remainder.length;
  } else {
    if (index === 0) {
      const nextChild = children.getItem(0);
      child.gap = nextChild.gap;
      nextChild.gap = comma;
    }
    document.length += label.length + comma.length;
  }
  children.insertItem(index, child);
  childrenByKey?.set(token, child);
  return { child, remainder };
}
