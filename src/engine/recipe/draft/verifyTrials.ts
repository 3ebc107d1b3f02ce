import { getOrInsert } from '../../collections';
import type { RecipeStep } from '../types';
import { omitKnownMappings } from './mergeSteps';
import { getScope } from './stepFields';
import type { DraftCorpus, Trial } from './types';

/** `fallbacks` are tried instead if the step touches a value that does not fail. */
type PlannedTrial = Trial & { fallbacks: RecipeStep[] };

function planTrial(step: RecipeStep): PlannedTrial {
  return { step, scopes: [getScope(step)], fallbacks: [] };
}

function omitCondition(step: RecipeStep): RecipeStep {
  const copy = { ...step };
  delete copy.where;
  return copy;
}

/** Returns one step for the branches of `steps`, or null when they map a value differently. */
function combineBranches(steps: RecipeStep[]): RecipeStep | null {
  const step = omitCondition(steps[0]);
  if (step.kind !== 'map') {
    return step;
  }
  const allMappings = steps.flatMap(other => (other.kind === 'map' ? other.mappings : []));
  const mappings = steps.reduce(
    (known, other) =>
      known.concat(other.kind === 'map' ? omitKnownMappings(other.mappings, known) : []),
    step.mappings,
  );
  const distinctMappings = new Set(allMappings.map(mapping => JSON.stringify(mapping)));
  return distinctMappings.size === mappings.length ? { ...step, mappings } : null;
}

/** Steps that do the same in several branches are first tried as one step without a condition. */
export function planTrials(steps: RecipeStep[]): PlannedTrial[] {
  const groups = new Map<string, RecipeStep[]>();
  for (const step of steps) {
    const key = JSON.stringify({ ...omitCondition(step), mappings: undefined });
    getOrInsert(groups, key, () => []).push(step);
  }
  return Array.from(groups.values()).flatMap(group => {
    const step = group.length > 1 ? combineBranches(group) : null;
    return step ? { step, scopes: group.map(getScope), fallbacks: group } : group.map(planTrial);
  });
}

/**
 * Returns the steps of `trials` that touch only failing values when they run after `steps`. A payload
 * that passes has none, so it stays unchanged. One step can hide a value from the next, which is why
 * the remaining ones are tried again after each rejection.
 */
export async function verifyTrials(
  corpus: DraftCorpus,
  steps: RecipeStep[],
  trials: PlannedTrial[],
): Promise<RecipeStep[]> {
  if (trials.length === 0) {
    return [];
  }
  const outcomes = await corpus.runTrials({
    steps,
    trials: trials.map(({ step, scopes }) => ({ step, scopes })),
  });
  if (!outcomes.some(outcome => outcome.exceedsFailures)) {
    return trials.map(trial => trial.step);
  }
  const remainingTrials = trials.flatMap((trial, index) =>
    outcomes[index].exceedsFailures ? trial.fallbacks.map(planTrial) : trial,
  );
  return verifyTrials(corpus, steps, remainingTrials);
}
