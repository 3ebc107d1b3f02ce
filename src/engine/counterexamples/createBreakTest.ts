import type { SchemaSide } from '../schema/types';
import type { CounterexampleFinder } from './createCounterexampleFinder';

/** Steps, not time, bound the searches, so a severity is the same on any device. */
const MAX_STEPS_PER_ENTRY = 9000;
const MAX_TOTAL_STEP_COUNT = 600_000;

/** True when a short search finds an example of the entry that only `validSide` accepts. */
export type BreakTest = (entryIndex: number, validSide: SchemaSide) => boolean;

export function createBreakTest(getFinder: () => CounterexampleFinder): BreakTest {
  let totalStepCount = 0;
  return (entryIndex, validSide) => {
    if (totalStepCount >= MAX_TOTAL_STEP_COUNT) {
      return false;
    }
    const options = { validSides: [validSide], maxStepCount: MAX_STEPS_PER_ENTRY };
    const { counterexample, stepCount } = getFinder()(entryIndex, [], options);
    totalStepCount += stepCount;
    return counterexample !== null;
  };
}
