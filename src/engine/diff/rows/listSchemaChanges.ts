import { getOrInsert, listReachable } from '../../collections';
import { listMissingValues } from '../../schema/comparison/compareValues';
import type { Change, SchemaPairNode } from '../../schema/comparison/types';
import type { ComparisonGraph } from '../compareSchemas';
import { listExpandedTargets } from '../graph/edges';
import type { DiffEntry } from '../types';
import { getValueLists } from './getValueLists';
import { listAnnotationChanges } from './listAnnotationChanges';
import { listPropertyChanges } from './listPropertyChanges';
import type { SchemaChange } from './SchemaChange';

function indexPairsByEntry({
  pairs,
  entryIndexes,
}: ComparisonGraph): Map<number, SchemaPairNode[]> {
  const pairsByIndex = new Map<number, SchemaPairNode[]>();
  function addChange(pair: SchemaPairNode, change: Change | null): void {
    const index = change === null ? undefined : entryIndexes.get(change);
    if (index !== undefined) {
      getOrInsert(pairsByIndex, index, () => []).push(pair);
    }
  }
  for (const pair of pairs) {
    pair.changes.forEach(change => addChange(pair, change));
    pair.edges.forEach(edge => addChange(pair, edge.change));
  }
  return pairsByIndex;
}

/** Under `not`, a longer list tightens. */
function addsOnlyValues(entry: DiffEntry): boolean {
  const { baseline, candidate } = getValueLists(entry);
  return (
    entry.direction !== 'tighten' &&
    baseline !== null &&
    candidate !== null &&
    listMissingValues(baseline, candidate).length === 0
  );
}

function getEntryKind(
  entry: DiffEntry,
  pairs: SchemaPairNode[],
): 'ignored' | 'unsupported' | 'addedValues' | 'keyword' {
  if (entry.isIgnored) {
    return 'ignored';
  }
  if (pairs.length === 0 && (entry.keyword !== '$schema' || entry.failClosedSide !== null)) {
    return 'unsupported';
  }
  return addsOnlyValues(entry) ? 'addedValues' : 'keyword';
}

/** Lists the changes in the order of their entries, and then those that have none. */
export function listSchemaChanges(graph: ComparisonGraph, entries: DiffEntry[]): SchemaChange[] {
  const listedPairs = listReachable(graph.rootPairs, listExpandedTargets);
  const pairsByIndex = indexPairsByEntry(graph);
  const propertyChanges = listPropertyChanges(graph, entries, listedPairs);
  const propertyIndexes = new Set(propertyChanges.flatMap(change => change.entryIndexes));
  const keywordChanges = entries.flatMap((entry, index): SchemaChange[] => {
    const pairs = pairsByIndex.get(index) ?? [];
    return propertyIndexes.has(index)
      ? []
      : [{ kind: getEntryKind(entry, pairs), entry, entryIndexes: [index], pairs }];
  });
  const getOrder = (change: SchemaChange): number => change.entryIndexes[0] ?? entries.length;
  return keywordChanges
    .concat(propertyChanges, listAnnotationChanges(graph, listedPairs))
    .sort((left, right) => getOrder(left) - getOrder(right));
}
