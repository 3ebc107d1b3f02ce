import { listDistinct } from '../../collections';
import type { JsonObject, JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import { getKeywordValue } from '../document/getKeywordValue';
import { createReporter } from '../evaluation/createReporter';
import type { ErrorSource, Subschema } from '../evaluation/types';
import type { Fit } from './createFitLister';

/** Returns the index of the closest branch, or null for a tie that nothing in `instance` decides. */
export type TrialRunner = (fits: Fit[], instance: JsonValue) => number | null;

/** `isNested` is true when the first error is in a member or an item. */
type Trial = { fit: Fit; errorCount: number; isNested: boolean };

/** Negative when `left` is closer. Further errors of `left` can only raise the result. */
function compareTrials(left: Trial, right: Trial): number {
  return (
    left.errorCount - right.errorCount ||
    left.fit.tagPenalty - right.fit.tagPenalty ||
    +right.isNested - +left.isNested
  );
}

function countMissingMembers(requiredNames: string[], instance: JsonObject): number {
  let missingCount = 0;
  for (let index = 0; index < requiredNames.length; index++) {
    missingCount += Object.hasOwn(instance, requiredNames[index]) ? 0 : 1;
  }
  return missingCount;
}

/** A trial counts the errors of one alternative. The fast path ends it once it cannot win. */
export function createTrialRunner(
  source: ErrorSource,
  branches: Subschema[],
  usesFastPaths: boolean,
): TrialRunner {
  const requiredNameLists = branches.map(({ node }) =>
    listDistinct((getKeywordValue(node, 'required') ?? []) as string[]),
  );
  let trial: Trial;
  let best: Trial | null;
  /** True while an equal trial of another branch would leave `best` undecided. */
  let detectsTie: boolean;
  /** How `trial` compares with `best` so far. */
  let order: number;

  /** Sets `order`, and returns true when further errors of `trial` cannot matter. */
  function compareWithBest(): boolean {
    order = best === null ? -1 : compareTrials(trial, best);
    return usesFastPaths && (order > 0 || (order === 0 && !detectsTie));
  }

  const reporter = createReporter(source, instancePointer => {
    if (++trial.errorCount === 1) {
      trial.isNested = instancePointer !== '';
    }
    reporter.isOnlyCounting = true;
    reporter.isFinished = compareWithBest();
  });

  return (fits, instance) => {
    const isObject = isJsonObject(instance);
    let bestIndex: number | null = null;
    best = null;
    detectsTie = false;
    for (let index = 0; index < fits.length; index++) {
      const fit = fits[index];
      const { branchIndex, choices } = fit.alternative;
      // `required` precedes every keyword that descends, so a missing member starts at the root.
      const missingCount = isObject
        ? countMissingMembers(requiredNameLists[branchIndex], instance)
        : 0;
      trial = { fit, errorCount: missingCount, isNested: false };
      if (missingCount > 0 && compareWithBest()) {
        continue;
      }
      trial.errorCount = 0;
      reporter.resetPass();
      reporter.trialChoices = choices;
      reporter.reportSubschema(branches[branchIndex], instance);
      if (order < 0) {
        best = trial;
        bestIndex = branchIndex;
        detectsTie = fit.declaredCount === 0 && !trial.isNested;
      } else if (order === 0 && detectsTie && branchIndex !== bestIndex) {
        bestIndex = null;
        detectsTie = false;
      }
    }
    return bestIndex;
  };
}
