import { getOrInsert } from '../collections';
import type { ComparisonGraph } from '../diff/compareRoots';
import type { RowAnchor } from '../diff/prepared/rowAnchors';
import type { JsonValue } from '../json/types';
import { mapSides } from '../schema/comparison/sides';
import type { PairEdge, SchemaPairNode } from '../schema/comparison/types';
import { UNION_KEYWORDS } from '../schema/query/keywordValues';
import { createBranchFinder, type BranchFinder } from './createBranchFinder';
import { listSelectedValues } from './disagreements';
import { planWalk, type PairPlan } from './planWalk';

/** Returns the indexes of the rows whose field `instance` has, each once and in no order. */
export type CarriedRowFinder = (instance: JsonValue, rootPair: SchemaPairNode) => number[];

/** The edges of a plan that apply to every value, and a finder for each union among the others. */
type PlanSteps = { edges: PairEdge[]; branchFinders: BranchFinder[] };

/**
 * The finder runs for every payload of a replay. It walks a payload once, and only into the values
 * that can lead to a row that it has not found yet.
 */
export function createCarriedRowFinder(
  { schemas, rootPairs }: ComparisonGraph,
  anchors: RowAnchor[],
): CarriedRowFinder {
  const plans = planWalk(rootPairs, anchors);
  const evaluators = mapSides(schemas, schema => schema.evaluator);
  const stepsByPlan = new Map<PairPlan, PlanSteps>();
  // The state of one walk, which is reused because allocating it takes longer than most walks.
  const foundRows: number[] = [];
  const isFoundByRow: boolean[] = [];
  let visitedValues: Map<PairPlan, Set<JsonValue>> | null = null;
  const pendingPlans: PairPlan[] = [];
  const pendingValues: JsonValue[] = [];

  function createSteps({ pair, edges }: PairPlan): PlanSteps {
    const keywords = UNION_KEYWORDS.filter(name =>
      edges.some(edge => edge.combiningKeyword === name),
    );
    return {
      edges: edges.filter(({ combiningKeyword }) => !keywords.includes(combiningKeyword ?? '')),
      branchFinders: keywords.map(name =>
        createBranchFinder(
          schemas,
          pair.edges.filter(edge => edge.combiningKeyword === name),
        ),
      ),
    };
  }

  function hasRemainingRows({ rowIndexes }: PairPlan): boolean {
    for (let index = 0; rowIndexes !== null && index < rowIndexes.length; index++) {
      if (!isFoundByRow[rowIndexes[index]]) {
        return true;
      }
    }
    return rowIndexes === null;
  }

  function markVisited(plan: PairPlan, instance: JsonValue): boolean {
    const values = getOrInsert((visitedValues ??= new Map()), plan, () => new Set());
    return values.size < values.add(instance).size;
  }

  function followEdge(edge: PairEdge, instance: JsonValue): void {
    const plan = edge.change === null ? plans.get(edge.target) : undefined;
    if (plan !== undefined) {
      const values = listSelectedValues({ evaluators, instance }, edge);
      for (let index = 0; index < values.length; index++) {
        pendingPlans.push(plan);
        pendingValues.push(values[index]);
      }
    }
  }

  function visitValue(plan: PairPlan, instance: JsonValue): void {
    for (let index = 0; index < plan.anchors.length; index++) {
      const anchor = plan.anchors[index];
      if (
        !isFoundByRow[anchor.rowIndex] &&
        listSelectedValues({ evaluators, instance }, anchor).length > 0
      ) {
        isFoundByRow[anchor.rowIndex] = true;
        foundRows.push(anchor.rowIndex);
      }
    }
    if (plan.edges.length === 0 || (plan.isShared && !markVisited(plan, instance))) {
      return;
    }
    const { edges, branchFinders } =
      stepsByPlan.get(plan) ?? getOrInsert(stepsByPlan, plan, () => createSteps(plan));
    for (let index = 0; index < edges.length; index++) {
      followEdge(edges[index], instance);
    }
    for (let index = 0; index < branchFinders.length; index++) {
      branchFinders[index](instance).forEach(({ edge }) => followEdge(edge, instance));
    }
  }

  return (root, rootPair) => {
    const rootPlan = plans.get(rootPair);
    if (rootPlan === undefined) {
      return [];
    }
    foundRows.forEach(rowIndex => (isFoundByRow[rowIndex] = false));
    foundRows.length = 0;
    visitedValues = null;
    pendingPlans.length = 0;
    pendingValues.length = 0;
    visitValue(rootPlan, root);
    while (pendingPlans.length > 0 && hasRemainingRows(rootPlan)) {
      const plan = pendingPlans.pop() as PairPlan;
      const instance = pendingValues.pop() as JsonValue;
      if (hasRemainingRows(plan)) {
        visitValue(plan, instance);
      }
    }
    return foundRows.slice();
  };
}
