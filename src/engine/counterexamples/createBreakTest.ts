import { listReachable } from '../collections';
import type { SchemaComparison } from '../diff/compareRoots';
import { hasOverlappingEdges } from '../diff/graph/edges';
import { memoize } from '../memoize';
import { NO_EFFECT } from '../schema/comparison/effects';
import { SIDES } from '../schema/comparison/sides';
import type { PairEdge, SchemaPairNode } from '../schema/comparison/types';
import { getAllowedValues } from '../schema/query/keywordValues';
import type { SchemaSide } from '../schema/types';
import type { CounterexampleFinder } from './createCounterexampleFinder';

/** Steps, not time, bound the searches, so a severity is the same on any device. */
const MAX_STEPS_PER_ENTRY = 9000;
const MAX_TOTAL_STEP_COUNT = 600_000;

/** True when a short search finds an example of the entry that only `validSide` accepts. */
export type BreakTest = (entryIndex: number, validSide: SchemaSide) => boolean;

/** Lists the members and items that only one subschema describes, so that it alone decides. */
function listDecidingChildren(pair: SchemaPairNode): SchemaPairNode[] {
  const decidesAlone = ({ change, selector, combiningKeyword, target }: PairEdge): boolean =>
    change === null &&
    combiningKeyword === null &&
    (selector.kind === 'member' || selector.kind === 'items') &&
    target.effect !== NO_EFFECT;
  const listsWholeValues = SIDES.some(side => getAllowedValues(pair.nodes[side]) !== null);
  return listsWholeValues || hasOverlappingEdges(pair)
    ? []
    : pair.edges.filter(decidesAlone).map(edge => edge.target);
}

/**
 * A real body can require hundreds of members. So the search generates only the innermost value
 * whose own result decides that of the payload around it.
 */
export function createBreakTest(
  { graph }: SchemaComparison,
  getFinder: () => CounterexampleFinder,
): BreakTest {
  const getStarts = memoize(() => listReachable(graph?.rootPairs ?? [], listDecidingChildren));
  let totalStepCount = 0;
  return (entryIndex, validSide) => {
    if (totalStepCount >= MAX_TOTAL_STEP_COUNT) {
      return false;
    }
    const { counterexample, stepCount } = getFinder()(entryIndex, [], {
      validSides: [validSide],
      starts: getStarts(),
      maxStepCount: MAX_STEPS_PER_ENTRY,
    });
    totalStepCount += stepCount;
    return counterexample !== null;
  };
}
