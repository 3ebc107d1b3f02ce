import { getOrInsert } from '../../collections';
import { isJsonObject } from '../../json/values/isJsonObject';
import type { PairEdge, SchemaPairNode } from '../../schema/comparison/types';
import { listNames } from '../../schema/query/keywordValues';
import type { SchemaSide } from '../../schema/types';
import { createOverlapTest } from '../graph/createOverlapTest';

/** Each test covers every schema that can apply to the object of `pair`, such as an `allOf` sibling. */
export type PropertyFinder = {
  isDeclared(side: SchemaSide, pair: SchemaPairNode, name: string): boolean;
  /** True when `side` requires the member, or applies a schema to it without naming it. */
  isConstrained(side: SchemaSide, pair: SchemaPairNode, name: string): boolean;
};

type MemberIndex = {
  declaringPairs: Map<string, SchemaPairNode[]>;
  constrainingPairs: Map<string, SchemaPairNode[]>;
  selections: { pair: SchemaPairNode; matchesName(name: string): boolean }[];
};

function hasKeywords({ nodes }: PairEdge, side: SchemaSide): boolean {
  const { schema } = nodes[side];
  return isJsonObject(schema) && Object.keys(schema).length > 0;
}

function indexMembers(pairs: SchemaPairNode[], side: SchemaSide): MemberIndex {
  const index: MemberIndex = {
    declaringPairs: new Map(),
    constrainingPairs: new Map(),
    selections: [],
  };
  for (const pair of pairs) {
    const constrainedNames = listNames([pair.nodes[side]], 'required');
    for (const edge of pair.edges) {
      const { selector, slots } = edge;
      if (selector.kind === 'member' && slots[side].value !== undefined) {
        getOrInsert(index.declaringPairs, selector.name, () => []).push(pair);
      } else if (selector.kind === 'member' && hasKeywords(edge, side)) {
        constrainedNames.push(selector.name);
      } else if (selector.kind === 'members' && hasKeywords(edge, side)) {
        index.selections.push({ pair, matchesName: selector.matchesName });
      }
    }
    constrainedNames.forEach(name =>
      getOrInsert(index.constrainingPairs, name, () => []).push(pair),
    );
  }
  return index;
}

export function createPropertyFinder(pairs: SchemaPairNode[]): PropertyFinder {
  const canOverlap = createOverlapTest(pairs);
  const indexes = new Map<SchemaSide, MemberIndex>();
  const getIndex = (side: SchemaSide): MemberIndex =>
    getOrInsert(indexes, side, () => indexMembers(pairs, side));
  return {
    isDeclared: (side, pair, name) =>
      canOverlap(pair, getIndex(side).declaringPairs.get(name) ?? []),
    isConstrained: (side, pair, name) => {
      const { constrainingPairs, selections } = getIndex(side);
      const selectingPairs = selections
        .filter(({ matchesName }) => matchesName(name))
        .map(selection => selection.pair);
      return canOverlap(pair, selectingPairs.concat(constrainingPairs.get(name) ?? []));
    },
  };
}
