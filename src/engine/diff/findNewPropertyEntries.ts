import { listReachable } from '../collections';
import { isJsonObject } from '../json/values/isJsonObject';
import type { PairEdge, SchemaPairNode } from '../schema/comparison/types';
import { listNames } from '../schema/query/keywordValues';
import type { ComparisonGraph } from './compareSchemas';
import { isInPlaceSelector } from './selectors';

type PairLister = (pair: SchemaPairNode) => SchemaPairNode[];

function listInPlaceEdges(pair: SchemaPairNode): PairEdge[] {
  return pair.edges.filter(edge => isInPlaceSelector(edge.selector));
}

/** The lister returns the pairs that describe the same object as its argument, and the argument. */
function createObjectPartLister(pairs: SchemaPairNode[]): PairLister {
  const parents = new Map(pairs.map(pair => [pair, [] as SchemaPairNode[]]));
  pairs.forEach(pair =>
    listInPlaceEdges(pair).forEach(edge => parents.get(edge.target)?.push(pair)),
  );
  return start => {
    const ancestors = listReachable([start], pair => parents.get(pair) ?? []);
    // The other branches of an enclosing union describe other objects.
    return listReachable(ancestors, pair =>
      listInPlaceEdges(pair)
        .filter(edge => pair === start || edge.combiningKeyword === null)
        .map(edge => edge.target),
    );
  };
}

function isKnownToBaseline(pair: SchemaPairNode, name: string): boolean {
  return (
    listNames([pair.nodes.baseline], 'required').includes(name) ||
    pair.edges.some(({ selector, slots, nodes }) => {
      const selectsName =
        (selector.kind === 'member' && selector.name === name) ||
        (selector.kind === 'members' && selector.pattern !== null && selector.matchesName(name));
      const { schema } = nodes.baseline;
      const isConstrained = isJsonObject(schema) && Object.keys(schema).length > 0;
      return selectsName && (slots.baseline.value !== undefined || isConstrained);
    })
  );
}

/**
 * Returns the indexes of the entries that declare a property of which the baseline says nothing.
 * Declaring one that another part of the object has, such as an `allOf` sibling, narrows it instead.
 */
export function findNewPropertyEntries({ pairs, entryIndexes }: ComparisonGraph): Set<number> {
  const listObjectParts = createObjectPartLister(pairs);
  const isNewByIndex = new Map<number, boolean>();
  for (const pair of pairs) {
    for (const { change, selector, nodes } of pair.edges) {
      const index = change === null ? undefined : entryIndexes.get(change);
      if (index !== undefined && selector.kind === 'member') {
        const isNew =
          nodes.candidate.schema !== false &&
          !listObjectParts(pair).some(part => isKnownToBaseline(part, selector.name));
        isNewByIndex.set(index, isNew && isNewByIndex.get(index) !== false);
      }
    }
  }
  return new Set(Array.from(isNewByIndex.keys()).filter(index => isNewByIndex.get(index)));
}
