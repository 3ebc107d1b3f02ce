import { getOrInsert } from '../collections';
import { isJsonObject } from '../json/values/isJsonObject';
import type { PairEdge, SchemaPairNode } from '../schema/comparison/types';
import { listNames } from '../schema/query/keywordValues';
import type { ComparisonGraph } from './compareSchemas';
import { createOverlapTest } from './graph/createOverlapTest';

function constrainsBaseline({ nodes }: PairEdge): boolean {
  return isJsonObject(nodes.baseline.schema) && Object.keys(nodes.baseline.schema).length > 0;
}

/** The lister returns the pairs whose baseline declares, requires or constrains a member. */
function createConstrainingPairLister(pairs: SchemaPairNode[]): (name: string) => SchemaPairNode[] {
  const pairsByName = new Map<string, SchemaPairNode[]>();
  const memberSelections: { pair: SchemaPairNode; matchesName(name: string): boolean }[] = [];
  for (const pair of pairs) {
    const names = listNames([pair.nodes.baseline], 'required');
    for (const edge of pair.edges) {
      const { selector, slots } = edge;
      if (
        selector.kind === 'member' &&
        (slots.baseline.value !== undefined || constrainsBaseline(edge))
      ) {
        names.push(selector.name);
      } else if (selector.kind === 'members' && constrainsBaseline(edge)) {
        memberSelections.push({ pair, matchesName: selector.matchesName });
      }
    }
    names.forEach(name => getOrInsert(pairsByName, name, () => []).push(pair));
  }
  return name =>
    memberSelections
      .filter(({ matchesName }) => matchesName(name))
      .map(({ pair }) => pair)
      .concat(pairsByName.get(name) ?? []);
}

/**
 * Returns the indexes of the entries that declare a property of which the baseline says nothing.
 * Declaring one that another part of the object has, such as an `allOf` sibling, narrows it instead.
 */
export function findNewPropertyEntries({ pairs, entryIndexes }: ComparisonGraph): Set<number> {
  const listConstrainingPairs = createConstrainingPairLister(pairs);
  const canOverlap = createOverlapTest(pairs);
  const isNewByIndex = new Map<number, boolean>();
  for (const pair of pairs) {
    for (const { change, selector, nodes } of pair.edges) {
      const index = change === null ? undefined : entryIndexes.get(change);
      if (index !== undefined && selector.kind === 'member') {
        const isNew =
          nodes.candidate.schema !== false &&
          !canOverlap(pair, listConstrainingPairs(selector.name));
        isNewByIndex.set(index, isNew && isNewByIndex.get(index) !== false);
      }
    }
  }
  return new Set(Array.from(isNewByIndex.keys()).filter(index => isNewByIndex.get(index)));
}
