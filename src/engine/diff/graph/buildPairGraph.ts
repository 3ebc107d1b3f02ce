import { getOrInsert } from '../../collections';
import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import { CHANGES, NO_EFFECT, POSITIVE, type Polarity } from '../../schema/comparison/effects';
import { getTracking } from '../../schema/comparison/evaluationTracking';
import { getOtherSide, mapSides, type Sides } from '../../schema/comparison/sides';
import type {
  EdgeOptions,
  EvaluationTracking,
  PairBuilder,
  SchemaPairNode,
} from '../../schema/comparison/types';
import { createViews, getSlot, getSlotNode } from '../../schema/comparison/views';
import { getNodePointer, type SchemaNode } from '../../schema/document/SchemaNode';
import { findReferenceTarget } from '../../schema/query/subschemas';
import { createDisjointnessProver } from '../branches/createDisjointnessProver';
import { createFingerprinter } from '../branches/createFingerprinter';
import { matchBranches } from '../branches/matchBranches';
import { addSchemaChange, compareKeywords } from './compareKeywords';
import { listExpandedTargets } from './edges';
import { findSummaryChange } from './findSummaryChange';
import { propagateEffects, propagatePolarities } from './propagate';

/**
 * Contrived schemas can pair each subschema with every other. Beyond this budget, a pair counts as
 * changed in an unknown direction. Ordinary schemas need about one edge per node.
 */
const BASE_EDGE_COUNT = 50_000;
const EDGES_PER_NODE = 8;

const NO_TRACKING: EvaluationTracking = { members: false, items: false };

function getPositivePolarity(): Polarity {
  return POSITIVE;
}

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

/**
 * Pairs the subschemas that apply to the same values, and compares each pair once, so shared and
 * recursive definitions cost no more than inline ones. The first pair is that of the roots.
 */
export function buildPairGraph(schemas: Sides<ComparedSchema>): SchemaPairNode[] {
  const pairsByKey = new Map<string, SchemaPairNode>();
  const nodeIds = new Map<SchemaNode, number>();
  const branchContext = {
    getFingerprint: createFingerprinter(schemas),
    matchBranches,
    disjointnessProvers: mapSides(schemas, createDisjointnessProver),
  };

  const nodeCount =
    schemas.baseline.document.nodes.length + schemas.candidate.document.nodes.length;
  let remainingEdgeCount = BASE_EDGE_COUNT + EDGES_PER_NODE * nodeCount;

  function getNodeId(node: SchemaNode): number | boolean {
    return typeof node.schema === 'boolean'
      ? node.schema
      : getOrInsert(nodeIds, node, () => nodeIds.size);
  }

  function getPair(aliases: Sides<SchemaNode>, tracking: EvaluationTracking): SchemaPairNode {
    const nodes = resolveAliases(schemas, aliases);
    const trackingKey = `${tracking.members} ${tracking.items}`;
    const key = `${getNodeId(nodes.baseline)} ${getNodeId(nodes.candidate)} ${trackingKey}`;
    return getOrInsert(pairsByKey, key, () => {
      return { nodes, tracking, changes: [], edges: [], effect: NO_EFFECT, polarity: 0 };
    });
  }

  function createBuilder(pair: SchemaPairNode): PairBuilder {
    const views = createViews(schemas, pair.nodes);
    const tracking = getTracking(views, pair.tracking);

    function addEdge(options: EdgeOptions): void {
      const { slots } = options;
      const nodes =
        options.nodes ?? mapSides(slots, (slot, side) => getSlotNode(views[side], slot));
      const target = getPair(nodes, options.isInPlace ? tracking : NO_TRACKING);
      pair.edges.push({
        slots,
        nodes,
        target,
        selector: options.selector,
        getPolarity: options.getPolarity ?? getPositivePolarity,
        combiningKeyword: options.combiningKeyword ?? null,
        evaluationEffect: options.evaluationEffect ?? NO_EFFECT,
        change: options.change ?? findSummaryChange(schemas, slots, nodes, target),
      });
    }

    return {
      views,
      tracking,
      enclosingTracking: pair.tracking,
      branchContext,
      hasKeyword: keyword => keyword in views.baseline.owners || keyword in views.candidate.owners,
      getSlots: (keyword, key) => mapSides(views, view => getSlot(view, keyword, key)),
      addChange: (slots, effect, key) => {
        if (effect !== NO_EFFECT) {
          pair.changes.push({ slots, effect, key: key ?? null });
        }
      },
      addEdge,
    };
  }

  function comparePair(pair: SchemaPairNode): void {
    const builder = createBuilder(pair);
    if (remainingEdgeCount > 0) {
      compareKeywords(builder);
      remainingEdgeCount -= pair.edges.length;
    } else {
      addSchemaChange(builder, CHANGES);
    }
  }

  const roots = mapSides(schemas, schema => schema.document.root);
  const rootPair = getPair(roots, NO_TRACKING);
  // The listed pairs get the budget first. Both collections grow while they are iterated.
  const listedPairs = new Set([rootPair]);
  listedPairs.forEach(pair => {
    comparePair(pair);
    listExpandedTargets(pair).forEach(target => listedPairs.add(target));
  });
  pairsByKey.forEach(pair => {
    if (!listedPairs.has(pair)) {
      comparePair(pair);
    }
  });
  const pairs = Array.from(pairsByKey.values());
  propagateEffects(pairs);
  propagatePolarities(rootPair);
  return pairs;
}
