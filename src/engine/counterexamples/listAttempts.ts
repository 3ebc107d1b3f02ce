import { listSelectedKeys } from '../diff/selectors';
import { parseJson } from '../json/parsing/parseJson';
import type { JsonObject, JsonValue } from '../json/types';
import { MAX_NESTING_DEPTH } from '../limits';
import type { Constraint } from '../schema/comparison/conjunctions';
import type { Sides } from '../schema/comparison/sides';
import type { SchemaPairNode } from '../schema/comparison/types';
import { createGoal } from './createGoal';
import { listInnerTargets, type ViolationTarget } from './findTargets';
import type { Goal } from './instances/types';

const MAX_GOAL_COUNT = 24;
const MAX_SEEDED_GOAL_COUNT = 3;

export type CorpusPayload = { index: number; textLength: number; instance: JsonValue };

/** One search for a counterexample. `payload` is the corpus payload that it starts from. */
export type Attempt = { goal: Goal; rootPair: SchemaPairNode; payload: CorpusPayload | null };

/** Returns the texts that parse, the shortest first, because a short example is easier to read. */
export function parseCorpus(corpusTexts: string[]): CorpusPayload[] {
  return corpusTexts
    .flatMap((text, index) => {
      const result = parseJson(text);
      return result.ok ? [{ index, textLength: text.length, instance: result.value }] : [];
    })
    .sort((left, right) => left.textLength - right.textLength || left.index - right.index);
}

/** `depth` is the number of nested goals that have a seed. */
type SeededGoal = { goal: Goal; depth: number };

export function countGoalLevels(goal: Goal): number {
  return goal.child === undefined ? 1 : 1 + countGoalLevels(goal.child.goal);
}

/** Follows the goal into `instance` as deep as possible, and makes each value on the way a seed. */
function attachSeed(goal: Goal, instance: JsonValue): SeededGoal {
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

/** Uses the payload that has the most levels of the goal. `missingCount` counts the others. */
function seedAttempt(
  attempt: Attempt,
  corpus: CorpusPayload[],
): { attempt: Attempt; missingCount: number } {
  const levelCount = countGoalLevels(attempt.goal);
  let best = { attempt, missingCount: levelCount };
  for (const payload of corpus) {
    const { goal, depth } = attachSeed(attempt.goal, payload.instance);
    if (levelCount - depth < best.missingCount) {
      best = { attempt: { ...attempt, goal, payload }, missingCount: levelCount - depth };
    }
    if (best.missingCount === 0) {
      break;
    }
  }
  return best;
}

/** Lists the searches for one entry: first those that start from a corpus payload. */
export function listAttempts(
  roots: Sides<Constraint>,
  targets: ViolationTarget[],
  corpus: CorpusPayload[],
): Attempt[] {
  const attempts = targets
    .slice(0, MAX_GOAL_COUNT)
    .flatMap(target => (target.change === null ? listInnerTargets(target.route) : target))
    .slice(0, MAX_GOAL_COUNT)
    .map((target): Attempt => ({ ...createGoal(roots, target), payload: null }))
    .filter(({ goal }) => countGoalLevels(goal) <= MAX_NESTING_DEPTH + 1);
  return attempts
    .map((attempt, index) => ({ ...seedAttempt(attempt, corpus), index }))
    .filter(({ attempt }) => attempt.payload !== null)
    .sort((left, right) => left.missingCount - right.missingCount || left.index - right.index)
    .slice(0, MAX_SEEDED_GOAL_COUNT)
    .map(({ attempt }) => attempt)
    .concat(attempts);
}
