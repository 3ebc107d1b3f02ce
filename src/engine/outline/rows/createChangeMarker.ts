import { getOrInsert, listReachable, listSortedIndexes } from '../../collections';
import type { FormattedDiff } from '../../diff/rows/types';
import { getParentPointer, isWithin } from '../../pointer/splitPointer';
import {
  getKeywordPointer,
  getNodePointer,
  type SchemaNode,
} from '../../schema/document/SchemaNode';
import { listPossibleSchemas } from '../../schema/query/inPlaceSchemas';
import type { SchemaSide } from '../../schema/types';
import { createChangeFinder, getChangeOwnerPointer } from '../createChangeFinder';
import { listChildren } from '../entries/listChildren';
import {
  getEntrySchema,
  type GroupEntry,
  type OutlineEntry,
  type SchemaEntry,
} from '../entries/OutlineEntry';
import type { Outline } from '../getOutline';
import { listShownParts } from './describeEntry';
import type { ChangeMarks } from './types';

export type ChangeMarker = (entry: OutlineEntry) => ChangeMarks;

/** Lists the locations that contain a change or refer to one, through any number of references. */
function findEnclosingPointers(outline: Outline, changedPointers: string[]): Set<string> {
  return new Set(
    listReachable(changedPointers, pointer => [
      getParentPointer(pointer),
      ...outline.listReferrers(pointer).map(getNodePointer),
    ]),
  );
}

/** Returns the location of the `not` or the `if` that the name of `entry` words, or null. */
function findTestPointer({ kind, nodes: [node] }: SchemaEntry): string | null {
  if (kind === 'exclusion') {
    return getNodePointer(node);
  }
  const hasTest = kind === 'condition' && ['then', 'else'].includes(node.path[0]);
  return hasTest && node.parent !== null ? getKeywordPointer(node.parent, 'if') : null;
}

/** `outline` is that of `side` of the pair that `diff` compares. */
export function createChangeMarker(
  outline: Outline,
  diff: FormattedDiff,
  side: SchemaSide,
): ChangeMarker {
  const { rows, operations } = diff;
  const findChanges = createChangeFinder(rows, side);
  const ownerPointers = rows.map(row => getChangeOwnerPointer(row, side));
  const enclosingPointers = findEnclosingPointers(outline, ownerPointers);
  const indexesByOperation = new Map<string | undefined, number[]>();
  const indexesByHolder = new Map<string | undefined, number[]>();
  rows.forEach((row, index) => {
    for (const operationIndex of row.operationIndexes) {
      getOrInsert(indexesByOperation, operations?.[operationIndex].key, () => []).push(index);
    }
    const isOwnedByHolder = row.category === 'parameters' || row.category === 'operations';
    for (const pointer of isOwnedByHolder ? [row.sourcePointers[side], ownerPointers[index]] : []) {
      getOrInsert(indexesByHolder, pointer, () => []).push(index);
    }
  });

  /** The subschemas of a `not` or an `if` have no rows. */
  function listTestChanges(entry: SchemaEntry): number[] {
    const testPointer = findTestPointer(entry);
    return testPointer !== null && enclosingPointers.has(testPointer)
      ? ownerPointers.flatMap((pointer, index) => (isWithin(pointer, testPointer) ? index : []))
      : [];
  }

  function listOwnChanges(entry: SchemaEntry): number[] {
    const name = entry.kind === 'field' ? entry.name : null;
    const parentNodes = entry.ownerParts ?? [];
    // The branches of a union of constants have no rows.
    const isListed = getEntrySchema(entry).values !== null;
    const nodes = isListed
      ? listPossibleSchemas(entry.document, entry.nodes)
      : listShownParts(entry);
    return listSortedIndexes([
      ...findChanges({ nodes, parentNodes, name }),
      ...(indexesByHolder.get(entry.holder?.pointer) ?? []),
      ...listTestChanges(entry),
    ]);
  }

  function isEnclosing(nodes: SchemaNode[]): boolean {
    return nodes.some(node => enclosingPointers.has(getNodePointer(node)));
  }

  function isOrHasChange(entry: OutlineEntry): boolean {
    return entry.kind === 'group'
      ? listChildren(entry).some(isOrHasChange)
      : isEnclosing(entry.nodes) || listOwnChanges(entry).length > 0;
  }

  function markGroup(entry: GroupEntry): ChangeMarks {
    return entry.operation
      ? {
          changeIndexes: indexesByOperation.get(entry.operation.key) ?? [],
          hasChangesInside: false,
        }
      : { changeIndexes: [], hasChangesInside: isOrHasChange(entry) };
  }

  return entry =>
    entry.kind === 'group'
      ? markGroup(entry)
      : {
          changeIndexes: listOwnChanges(entry),
          hasChangesInside: isEnclosing(entry.nodes) && listChildren(entry).some(isOrHasChange),
        };
}
