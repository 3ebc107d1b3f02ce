import { getOrInsert, listReachable } from '../collections';
import type { ComparisonGraph } from '../diff/compareSchemas';
import { indexListedEdges } from '../diff/graph/edges';
import type { RowAnchor } from '../diff/prepared/rowAnchors';
import type { JsonValue } from '../json/types';
import { mapSides, SIDES } from '../schema/comparison/sides';
import type { PairEdge, SchemaPairNode } from '../schema/comparison/types';
import { describeSchemas } from '../schema/query/describeSchemas';
import { UNION_KEYWORDS } from '../schema/query/keywordValues';
import { getInstanceTypeMask, getTypeMask, type TypeMask } from '../schema/typeMasks';
import { listSelectedValues } from './disagreements';

/** Returns the indexes of the rows whose field `instance` has, in no particular order. */
export type CarriedRowFinder = (instance: JsonValue, rootPair: SchemaPairNode) => number[];

/** The anchors of a pair, and its edges that lead to further ones. */
type PairPlan = { anchors: RowAnchor[]; edges: PairEdge[] };

function isUnionBranch({ combiningKeyword }: PairEdge): boolean {
  return combiningKeyword !== null && UNION_KEYWORDS.includes(combiningKeyword);
}

function planWalk(graph: ComparisonGraph, anchors: RowAnchor[]): Map<SchemaPairNode, PairPlan> {
  const plans = new Map<SchemaPairNode, PairPlan>();
  const getPlan = (pair: SchemaPairNode): PairPlan =>
    getOrInsert(plans, pair, () => ({ anchors: [], edges: [] }));
  anchors.forEach(anchor => getPlan(anchor.pair).anchors.push(anchor));
  const incomingEdges = indexListedEdges(graph.rootPairs);
  listReachable(Array.from(plans.keys()), pair =>
    (incomingEdges.get(pair) ?? []).map(({ source, edge }) => {
      getPlan(source).edges.push(edge);
      return source;
    }),
  );
  return plans;
}

/** The finder walks a payload once, and only into the values that can lead to one of `anchors`. */
export function createCarriedRowFinder(
  graph: ComparisonGraph,
  anchors: RowAnchor[],
): CarriedRowFinder {
  const { schemas } = graph;
  const plans = planWalk(graph, anchors);
  const evaluators = mapSides(schemas, schema => schema.evaluator);
  const typeMasks = new Map<PairEdge, TypeMask>();

  function getBranchTypes(branch: PairEdge): TypeMask {
    return getOrInsert(typeMasks, branch, () => {
      const { baseline, candidate } = mapSides(branch.nodes, (node, side) =>
        node.schema === false
          ? 0
          : getTypeMask(describeSchemas(schemas[side].document, [node]).typeNames ?? undefined),
      );
      return baseline | candidate;
    });
  }

  /** A branch describes a value that passes it on a side, or whose type no other branch allows. */
  function describesValue(pair: SchemaPairNode, branch: PairEdge, instance: JsonValue): boolean {
    const allowsType = (edge: PairEdge): boolean =>
      (getBranchTypes(edge) & getInstanceTypeMask(instance)) !== 0;
    const isRival = (edge: PairEdge): boolean =>
      edge !== branch && edge.combiningKeyword === branch.combiningKeyword && allowsType(edge);
    return (
      allowsType(branch) &&
      (!pair.edges.some(isRival) ||
        SIDES.some(side => evaluators[side].isValid(branch.nodes[side], instance)))
    );
  }

  return (root, rootPair) => {
    const rowIndexes = new Set<number>();
    const visitedPairs = new Map<JsonValue, Set<SchemaPairNode>>();
    const queue = plans.has(rootPair) ? [{ evaluators, pair: rootPair, instance: root }] : [];
    for (const visit of queue) {
      const { pair, instance } = visit;
      const pairs = getOrInsert(visitedPairs, instance, () => new Set());
      if (pairs.has(pair)) {
        continue;
      }
      pairs.add(pair);
      const plan = plans.get(pair) as PairPlan;
      plan.anchors
        .filter(anchor => listSelectedValues(visit, anchor).length > 0)
        .forEach(anchor => rowIndexes.add(anchor.rowIndex));
      for (const edge of plan.edges) {
        if (!isUnionBranch(edge) || describesValue(pair, edge, instance)) {
          listSelectedValues(visit, edge).forEach(value =>
            queue.push({ evaluators, pair: edge.target, instance: value }),
          );
        }
      }
    }
    return Array.from(rowIndexes);
  };
}
