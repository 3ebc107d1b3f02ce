import type { PayloadNode } from './PayloadNode';

/** A container with more children lists ranges of them, so no expansion adds more rows than this. */
const MAX_LISTED_CHILD_COUNT = 200;

const MIN_RANGE_LENGTH = 100;

/** Each descendant's key would repeat a longer pointer. One member name can be megabytes long. */
const MAX_EXPANDABLE_POINTER_LENGTH = 20_000;

export type ChildRange = { startIndex: number; endIndex: number };

/** What one row stands for: `node`, or with `range`, some of its children. */
export type TreeEntry = { key: string; node: PayloadNode; range: ChildRange | null };

export function createNodeEntry(node: PayloadNode): TreeEntry {
  return { key: node.pointer, node, range: null };
}

/** `~[` is no valid escape, so the key of a range equals no pointer. */
function createRangeEntry(node: PayloadNode, startIndex: number, endIndex: number): TreeEntry {
  return {
    key: `${node.pointer}~[${startIndex},${endIndex}]`,
    node,
    range: { startIndex, endIndex },
  };
}

function getChildRange({ node, range }: TreeEntry): ChildRange {
  return range ?? { startIndex: 0, endIndex: node.countChildren() };
}

/** How many of the children in `range` each row below it stands for: 1, or a power of ten. */
function getStepLength({ startIndex, endIndex }: ChildRange): number {
  let stepLength = 1;
  while ((endIndex - startIndex) / stepLength > MAX_LISTED_CHILD_COUNT) {
    stepLength = Math.max(stepLength * 10, MIN_RANGE_LENGTH);
  }
  return stepLength;
}

/** Counts the rows directly below `entry` when it is expanded. */
export function countChildEntries(entry: TreeEntry): number {
  if (entry.node.pointer.length > MAX_EXPANDABLE_POINTER_LENGTH) {
    return 0;
  }
  const range = getChildRange(entry);
  return Math.ceil((range.endIndex - range.startIndex) / getStepLength(range));
}

function getChildEntry(entry: TreeEntry, rowIndex: number): TreeEntry {
  const range = getChildRange(entry);
  const stepLength = getStepLength(range);
  const startIndex = range.startIndex + rowIndex * stepLength;
  return stepLength === 1
    ? createNodeEntry(entry.node.getChild(startIndex))
    : createRangeEntry(entry.node, startIndex, Math.min(startIndex + stepLength, range.endIndex));
}

export function listChildEntries(entry: TreeEntry): TreeEntry[] {
  return Array.from({ length: countChildEntries(entry) }, (_, rowIndex) =>
    getChildEntry(entry, rowIndex),
  );
}

/** Lists the rows from a top-level one down to the row of `node`. It is empty for the root. */
export function listEntryPath(node: PayloadNode): TreeEntry[] {
  const childIndexes: number[] = [];
  let root = node;
  while (root.link !== null) {
    childIndexes.unshift(root.link.index);
    root = root.link.parent;
  }

  const path: TreeEntry[] = [];
  let entry = createNodeEntry(root);
  let depth = 0;
  while (depth < childIndexes.length && countChildEntries(entry) > 0) {
    const range = getChildRange(entry);
    const rowIndex = Math.floor((childIndexes[depth] - range.startIndex) / getStepLength(range));
    entry = getChildEntry(entry, rowIndex);
    path.push(entry);
    depth += entry.range === null ? 1 : 0;
  }
  return path;
}
