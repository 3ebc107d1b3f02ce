import { BudgetExceededError, type Search } from './Search';
import type { Goal, InstanceVisitor } from './types';
import { visitInstances } from './visitInstances';

/** Like `visitInstances`, but it returns instead of throwing when `search` has no steps left. */
export function searchInstances(search: Search, goal: Goal, visit: InstanceVisitor): void {
  try {
    visitInstances(search, goal, visit);
  } catch (error) {
    // A RangeError is a stack overflow, which a very long route can cause.
    if (!(error instanceof BudgetExceededError || error instanceof RangeError)) {
      throw error;
    }
  }
}
