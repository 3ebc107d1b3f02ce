import { getOrInsert, listReachable } from '../../collections';
import type { JsonObject } from '../../json/types';
import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import { CHANGES, NO_EFFECT } from '../../schema/comparison/effects';
import { getOtherSide, mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import type {
  BranchContext,
  EvaluationTracking,
  PairEdge,
  SchemaPairNode,
} from '../../schema/comparison/types';
import { createViews } from '../../schema/comparison/views';
import { getNodePointer, type SchemaNode } from '../../schema/document/SchemaNode';
import { findReferenceTarget } from '../../schema/query/subschemas';
import { addSchemaChange, compareKeywords } from './compareKeywords';
import { createPairBuilder, NO_TRACKING, type UnlinkedEdge } from './createPairBuilder';
import { hasOverlappingEdges, listExpandedTargets } from './edges';
import { findSummaryChange } from './findSummaryChange';
import { DOCUMENTATION_KEYWORDS, type UnchangedNodes } from './findUnchangedNodes';
import { propagateEffects, propagatePolarities } from './propagate';

/**
 * Contrived schemas can pair each subschema with every other. Beyond this budget, a pair counts as
 * changed in an unknown direction. Ordinary schemas need about one edge per node.
 */
const BASE_EDGE_COUNT = 50_000;
const EDGES_PER_NODE = 8;

export type PairGraph = {
  pairs: SchemaPairNode[];
  /** The pair of each root. Roots that refer to the same definitions share one. */
  rootPairs: SchemaPairNode[];
};

/** Returns the pointer of the target of the node's `$ref`, before and after resolving aliases. */
function listTargetPointers(schema: ComparedSchema, node: SchemaNode): string[] {
  const target = findReferenceTarget(schema.document, node);
  return target === null ? [] : [target, schema.resolveAlias(target)].map(getNodePointer);
}

/** Keeps an alias when the other side refers to the same definition beside other keywords. */
function resolveAliases(
  schemas: Sides<ComparedSchema>,
  nodes: Sides<SchemaNode>,
): Sides<SchemaNode> {
  const resolved = mapSides(nodes, (node, side) => schemas[side].resolveAlias(node));
  return mapSides(nodes, (node, side) => {
    const otherSide = getOtherSide(side);
    const sharesTarget = listTargetPointers(schemas[otherSide], resolved[otherSide]).some(pointer =>
      listTargetPointers(schemas[side], node).includes(pointer),
    );
    return sharesTarget ? node : resolved[side];
  });
}

/** No edge leads to a root, so one with its own `default` beside `$ref` needs its own pair. */
function resolveRoots(schemas: Sides<ComparedSchema>, nodes: Sides<SchemaNode>): Sides<SchemaNode> {
  const hasOwnKeywords = (node: SchemaNode): boolean =>
    Object.keys(node.schema as JsonObject).some(
      keyword => keyword !== '$ref' && !DOCUMENTATION_KEYWORDS.has(keyword),
    );
  const isAnnotatedAlias = SIDES.some(side => {
    const node = nodes[side];
    // The root of a document has `$defs` and `$schema` there.
    return (
      node.parent !== null && schemas[side].resolveAlias(node) !== node && hasOwnKeywords(node)
    );
  });
  return isAnnotatedAlias ? nodes : resolveAliases(schemas, nodes);
}

/**
 * Pairs the subschemas that apply to the same values, and compares each pair once, so shared and
 * recursive definitions cost no more than inline ones, however many of `roots` reach them. A pair
 * of `unchangedNodes` gets no edges, unless a changed pair can apply to the same values.
 */
export function buildPairGraph(
  schemas: Sides<ComparedSchema>,
  roots: Sides<SchemaNode>[],
  branchContext: BranchContext,
  unchangedNodes: UnchangedNodes,
): PairGraph {
  const pairsByKey = new Map<string, SchemaPairNode>();
  const comparedPairs = new Set<SchemaPairNode>();
  const nodeIds = new Map<SchemaNode, number>();
  const nodeCount =
    schemas.baseline.document.nodes.length + schemas.candidate.document.nodes.length;
  let remainingEdgeCount = BASE_EDGE_COUNT + EDGES_PER_NODE * nodeCount;

  function getNodeId(node: SchemaNode): number | boolean {
    return typeof node.schema === 'boolean'
      ? node.schema
      : getOrInsert(nodeIds, node, () => nodeIds.size);
  }

  function getPair(nodes: Sides<SchemaNode>, tracking: EvaluationTracking): SchemaPairNode {
    const trackingKey = `${tracking.members} ${tracking.items}`;
    const key = `${getNodeId(nodes.baseline)} ${getNodeId(nodes.candidate)} ${trackingKey}`;
    return getOrInsert(pairsByKey, key, () => {
      return {
        nodes,
        tracking,
        isTracked: false,
        changes: [],
        edges: [],
        effect: NO_EFFECT,
        polarity: 0,
      };
    });
  }

  function linkEdge(edge: UnlinkedEdge): PairEdge {
    const { slots, nodes, selector, getPolarity, combiningKeyword, evaluationEffect } = edge;
    const target = getPair(resolveAliases(schemas, nodes), edge.targetTracking);
    const change = edge.change ?? findSummaryChange(schemas, slots, nodes, target);
    return {
      slots,
      nodes,
      target,
      selector,
      getPolarity,
      combiningKeyword,
      evaluationEffect,
      change,
    };
  }

  function comparePair(pair: SchemaPairNode): void {
    const builder = createPairBuilder(
      createViews(schemas, pair.nodes),
      pair.tracking,
      branchContext,
    );
    if (remainingEdgeCount > 0) {
      compareKeywords(builder);
      remainingEdgeCount -= builder.edges.length;
    } else {
      addSchemaChange(builder, CHANGES);
    }
    pair.isTracked = builder.tracking.members || builder.tracking.items;
    pair.changes = builder.changes;
    pair.edges = builder.edges.map(linkEdge);
  }

  /** Compares the pair if that is still to do, and returns it. */
  function expandPair(pair: SchemaPairNode): SchemaPairNode {
    if (!comparedPairs.has(pair)) {
      comparedPairs.add(pair);
      comparePair(pair);
    }
    return pair;
  }

  function expandIfChanged(pair: SchemaPairNode): SchemaPairNode {
    const { baseline, candidate } = pair.nodes;
    const isTracked = pair.tracking.members || pair.tracking.items;
    return !isTracked && unchangedNodes.get(baseline) === candidate ? pair : expandPair(pair);
  }

  const rootPairs = roots.map(nodes => getPair(resolveRoots(schemas, nodes), NO_TRACKING));
  // The listed pairs get the budget first. The map grows while it is iterated.
  listReachable(rootPairs, pair => listExpandedTargets(expandIfChanged(pair)));
  pairsByKey.forEach(expandIfChanged);
  listReachable(Array.from(comparedPairs).filter(hasOverlappingEdges), pair =>
    expandPair(pair).edges.map(edge => edge.target),
  );
  const pairs = Array.from(pairsByKey.values());
  propagateEffects(pairs);
  propagatePolarities(rootPairs);
  return { pairs, rootPairs };
}
