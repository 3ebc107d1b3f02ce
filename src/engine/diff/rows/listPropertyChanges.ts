import { listReachable } from '../../collections';
import { NO_EFFECT } from '../../schema/comparison/effects';
import { getOtherSide, SIDES } from '../../schema/comparison/sides';
import type { Change, PairEdge, SchemaPairNode } from '../../schema/comparison/types';
import { getNodePointer, type SchemaNode } from '../../schema/document/SchemaNode';
import type { SchemaSide } from '../../schema/types';
import type { ComparisonGraph } from '../compareRoots';
import { getEdgeEffect, hasOverlappingEdges, listExpandedTargets } from '../graph/edges';
import { createEntry } from '../listGraphEntries';
import type { DiffEntry } from '../types';
import { createPropertyFinder } from './createPropertyFinder';
import { findCondition } from './findCondition';
import { combineDirections, type SchemaChange } from './SchemaChange';

/** A property that `pair` declares on one side only. */
type Declaration = {
  pair: SchemaPairNode;
  edge: PairEdge;
  change: Change;
  name: string;
  side: SchemaSide;
};

function listDeclarations(pair: SchemaPairNode): Declaration[] {
  const declarations: Declaration[] = [];
  for (const edge of pair.edges) {
    const { selector, slots, change } = edge;
    if (selector.kind === 'member' && change !== null) {
      const [side, secondSide] = SIDES.filter(name => slots[name].value !== undefined);
      if (secondSide === undefined && slots[side].value !== false) {
        declarations.push({ pair, edge, change, name: selector.name, side });
      }
    }
  }
  return declarations;
}

/** The branches of an `allOf` describe the same object as the schema that holds it. */
function findObjectNode(node: SchemaNode): SchemaNode {
  return node.parent !== null && node.path[0] === 'allOf' ? findObjectNode(node.parent) : node;
}

function formatPropertyKey({ nodes }: SchemaPairNode, name: string, side: SchemaSide): string {
  const pointers = SIDES.map(own => getNodePointer(findObjectNode(nodes[own])));
  return JSON.stringify([pointers, name, side]);
}

/** Returns the pairs that, in at least one use, are the only description of their value. */
function findStandalonePairs({ rootPairs }: ComparisonGraph): Set<SchemaPairNode> {
  const pairs = listReachable(rootPairs, pair =>
    hasOverlappingEdges(pair) ? [] : listExpandedTargets(pair),
  );
  return new Set(pairs.filter(pair => !hasOverlappingEdges(pair)));
}

/** Maps each property that only one side requires to the index of its `required` entry. */
function indexRequiredEntries(
  pairs: SchemaPairNode[],
  { entryIndexes }: ComparisonGraph,
): Map<string, number> {
  const indexesByKey = new Map<string, number>();
  for (const pair of pairs) {
    for (const change of pair.changes) {
      const index = entryIndexes.get(change);
      const { keyword, value } = change.slots.candidate;
      if (index !== undefined && keyword === 'required' && change.key !== null) {
        const side = value === undefined ? 'baseline' : 'candidate';
        indexesByKey.set(formatPropertyKey(pair, change.key, side), index);
      }
    }
  }
  return indexesByKey;
}

/**
 * Lists the properties of `pairs` that only one side has, each with its `required` entry. Declaring
 * one that another part of the object has, such as an `allOf` sibling, narrows it instead.
 */
export function listPropertyChanges(
  graph: ComparisonGraph,
  entries: DiffEntry[],
  pairs: SchemaPairNode[],
): SchemaChange[] {
  const declarations = pairs.flatMap(listDeclarations);
  if (declarations.length === 0) {
    return [];
  }
  const { isDeclared, isConstrained } = createPropertyFinder(graph.pairs);
  const standalonePairs = findStandalonePairs(graph);
  const requiredIndexes = indexRequiredEntries(pairs, graph);
  const findEntryIndex = ({ change }: Declaration): number | undefined =>
    graph.entryIndexes.get(change);

  function isWholeProperty(declaration: Declaration): boolean {
    const { pair, edge, name, side } = declaration;
    const hasEntry = findEntryIndex(declaration) !== undefined;
    // A declaration that has an effect but no entry is implied by other keywords.
    if ((!hasEntry && getEdgeEffect(edge) !== NO_EFFECT) || findCondition(edge.nodes[side])) {
      return false;
    }
    // One use that lacks a removed property is enough, although another may declare it again.
    if (side === 'baseline' && standalonePairs.has(pair)) {
      return true;
    }
    const narrowsMember = hasEntry && side === 'candidate' && isConstrained('baseline', pair, name);
    return !narrowsMember && !isDeclared(getOtherSide(side), pair, name);
  }

  function createChange(declaration: Declaration): SchemaChange {
    const { pair, edge, name, side } = declaration;
    const requiredIndex = requiredIndexes.get(formatPropertyKey(pair, name, side));
    const entryIndexes = [requiredIndex, findEntryIndex(declaration)].filter(
      index => index !== undefined,
    );
    const declarationEntry = createEntry(declaration.change);
    return {
      kind: side === 'candidate' ? 'addedProperty' : 'removedProperty',
      isRequired: requiredIndex !== undefined,
      isClosed:
        edge.nodes[getOtherSide(side)].schema === false || edge.evaluationEffect !== NO_EFFECT,
      isExcluded: edge.slots[getOtherSide(side)].owner.excludedNames?.has(name) ?? false,
      entry: {
        ...(requiredIndex === undefined ? declarationEntry : entries[requiredIndex]),
        sourcePointers: declarationEntry.sourcePointers,
        direction: combineDirections(entryIndexes.map(index => entries[index].direction)),
      },
      entryIndexes,
      pairs: [pair],
      edge,
      subschemas: edge.nodes,
    };
  }

  // One entry can stand for several declarations, and is a property change only if all of them are.
  const wholeProperties = new Set(declarations.filter(isWholeProperty));
  const narrowingIndexes = new Set(
    declarations.filter(declaration => !wholeProperties.has(declaration)).map(findEntryIndex),
  );
  narrowingIndexes.delete(undefined);
  return Array.from(wholeProperties)
    .filter(declaration => !narrowingIndexes.has(findEntryIndex(declaration)))
    .map(createChange);
}
