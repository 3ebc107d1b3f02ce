import { getOrInsert, listReachable } from '../collections';
import { indexListedEdges } from '../diff/graph/edges';
import type { RowAnchor } from '../diff/prepared/rowAnchors';
import type { PairEdge, SchemaPairNode } from '../schema/comparison/types';

/** With this bound, planning is linear in the graph whatever the number of rows. */
const MAX_TRACKED_ROW_COUNT = 8;

/** What a walk of a payload does at a value that `pair` describes. */
export type PairPlan = {
  pair: SchemaPairNode;
  anchors: RowAnchor[];
  /** The edges that lead to further anchors. */
  edges: PairEdge[];
  /** The rows of all the anchors here and below, or null when they are too many to track. */
  rowIndexes: number[] | null;
  /** True when several edges lead here, so that a walk can arrive twice with one value. */
  isShared: boolean;
};

/** Returns false when the plan needs no update for the row, and so neither do those above it. */
function addRow(plan: PairPlan, rowIndex: number): boolean {
  const { rowIndexes } = plan;
  if (rowIndexes === null || rowIndexes.includes(rowIndex)) {
    return false;
  }
  plan.rowIndexes = rowIndexes.length < MAX_TRACKED_ROW_COUNT ? [...rowIndexes, rowIndex] : null;
  return true;
}

/** Returns a plan for each pair that leads to one of `anchors`. */
export function planWalk(
  rootPairs: SchemaPairNode[],
  anchors: RowAnchor[],
): Map<SchemaPairNode, PairPlan> {
  const incomingEdges = indexListedEdges(rootPairs);
  const listSources = (pair: SchemaPairNode): SchemaPairNode[] =>
    incomingEdges.get(pair)?.map(({ source }) => source) ?? [];
  const plans = new Map<SchemaPairNode, PairPlan>();
  const getPlan = (pair: SchemaPairNode): PairPlan =>
    getOrInsert(plans, pair, () => ({
      pair,
      anchors: [],
      edges: [],
      rowIndexes: [],
      isShared: listSources(pair).length > 1,
    }));

  for (const anchor of anchors) {
    getPlan(anchor.pair).anchors.push(anchor);
    listReachable([anchor.pair], pair =>
      addRow(getPlan(pair), anchor.rowIndex) ? listSources(pair) : [],
    );
  }
  plans.forEach(({ pair }) =>
    incomingEdges.get(pair)?.forEach(({ source, edge }) => getPlan(source).edges.push(edge)),
  );
  return plans;
}
