import type { PayloadNode } from './PayloadNode';
import { describeNode, describeRange } from './rowContents';
import {
  countChildEntries,
  createNodeEntry,
  listChildEntries,
  listEntryPath,
  type TreeEntry,
} from './treeEntries';
import type { Expansion, PayloadRow, PayloadRowList } from './types';

/** Expands breadth first, and passes over a row whose children would exceed `maxRowCount`. */
function listKeysToExpand(topEntries: TreeEntry[], maxRowCount: number): string[] {
  const keys: string[] = [];
  const entries = [...topEntries];
  for (let index = 0; index < entries.length; index++) {
    const childCount = countChildEntries(entries[index]);
    if (childCount > 0 && entries.length + childCount <= maxRowCount) {
      keys.push(entries[index].key);
      entries.push(...listChildEntries(entries[index]));
    }
  }
  return keys;
}

/** Lists the visible rows. The root has a row only when it has no children. */
export function listPayloadRows(
  root: PayloadNode,
  { expanded, revealedPointer }: Expansion,
): PayloadRowList {
  const rootEntry = createNodeEntry(root);
  const topEntries = countChildEntries(rootEntry) > 0 ? listChildEntries(rootEntry) : [rootEntry];
  const revealedNode = revealedPointer === null ? null : root.findNearestNode(revealedPointer);
  const revealedKeys = revealedNode ? listEntryPath(revealedNode).map(({ key }) => key) : [];
  const expandedKeys = new Set([
    ...(typeof expanded === 'number' ? listKeysToExpand(topEntries, expanded) : expanded),
    ...revealedKeys.slice(0, -1),
  ]);

  const rows: PayloadRow[] = [];
  function addRows(entries: TreeEntry[], depth: number): void {
    for (let index = 0; index < entries.length; index++) {
      const entry = entries[index];
      const isExpandable = countChildEntries(entry) > 0;
      const isExpanded = isExpandable && expandedKeys.has(entry.key);
      rows.push({
        ...(entry.range
          ? describeRange(entry.node, entry.range)
          : describeNode(entry.node, isExpanded)),
        key: entry.key,
        pointer: entry.node.pointer,
        depth,
        position: index + 1,
        siblingCount: entries.length,
        ...(isExpandable && { isExpanded }),
      });
      if (isExpanded) {
        addRows(listChildEntries(entry), depth + 1);
      }
    }
  }
  addRows(topEntries, 0);

  const revealedKey = revealedNode && (revealedKeys[revealedKeys.length - 1] ?? '');
  const rootPosition = { key: '', pointer: '', depth: 0, position: 1, siblingCount: 1 };
  return { rows, rootRow: { ...describeNode(root, true), ...rootPosition }, revealedKey };
}
