import { listSelectedKeys } from '../diff/selectors';
import type { JsonObject, JsonValue } from '../json/types';
import type { Goal } from './instances/types';

/** `depth` is the number of nested goals that have a seed. */
type SeededGoal = { goal: Goal; depth: number };

export function countGoalLevels(goal: Goal): number {
  return goal.child === undefined ? 1 : 1 + countGoalLevels(goal.child.goal);
}

/** Follows the goal into `instance` as deep as possible, and makes each value on the way a seed. */
export function attachSeed(goal: Goal, instance: JsonValue): SeededGoal {
  if (!goal.constraints.every(({ evaluator, node }) => evaluator.isValid(node, instance))) {
    return { goal, depth: 0 };
  }
  let best: SeededGoal = { goal: { ...goal, seed: instance }, depth: 1 };
  const { child } = goal;
  if (child === undefined) {
    return best;
  }
  const levelCount = countGoalLevels(goal);
  for (const preferredKey of listSelectedKeys(child.selector, instance)) {
    const inner = attachSeed(child.goal, (instance as JsonObject)[preferredKey]);
    if (inner.depth >= best.depth) {
      const seededChild = { selector: child.selector, goal: inner.goal, preferredKey };
      best = { goal: { ...best.goal, child: seededChild }, depth: inner.depth + 1 };
    }
    if (best.depth === levelCount) {
      break;
    }
  }
  return best;
}
