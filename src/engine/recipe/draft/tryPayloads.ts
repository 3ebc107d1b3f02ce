import { stringifyJson } from '../../json/values/stringifyJson';
import { memoize } from '../../memoize';
import { getParentPointer } from '../../pointer/splitPointer';
import { previewRecipe } from '../applyRecipe';
import { convertValue } from '../convertValue';
import type { RecipeStep, StepOutcome } from '../types';
import { getScopeKey } from './stepFields';
import { createFailureLister, type Failure } from './survey/createFailureLister';
import { applyDecidedSteps } from './survey/surveyPayloads';
import type { DraftPayload, Trial, TrialOutcome, TrialRequest } from './types';

/** A failure that a conversion skips must not make up for a valid value that it touches. */
function isSkippedBy(step: RecipeStep, failure: Failure): boolean {
  return (
    step.kind === 'convert' &&
    failure.kind === 'value' &&
    convertValue(stringifyJson(failure.value), step.to).kind === 'unchanged'
  );
}

/** Counts the values that fail where the step is meant to act. For a move these are objects. */
function countFailures({ step, scopes }: Trial, failures: Failure[]): number {
  const scopeKeys = scopes.map(getScopeKey);
  const isMove = step.kind === 'move';
  const pointers = failures
    .filter(({ kind, field }) =>
      isMove
        ? kind !== 'value' && getParentPointer(field) === getParentPointer(step.field)
        : field === step.field,
    )
    .filter(
      failure => scopeKeys.includes(getScopeKey(failure.scope)) && !isSkippedBy(step, failure),
    )
    .map(({ pointer }) => (isMove ? getParentPointer(pointer) : pointer));
  return new Set(pointers).size;
}

/** An object that has both names passes, and is no reason to give up a move within one branch. */
function countTouchedValues({ step, scopes }: Trial, outcome: StepOutcome): number {
  const ignoresUndecided = step.kind === 'move' && scopes.length === 1;
  return outcome.changedCount + (ignoresUndecided ? 0 : outcome.undecidedCount);
}

/** The outcomes before the first chunk. */
export function createOutcomes({ trials }: TrialRequest): TrialOutcome[] {
  return trials.map(() => ({ exceedsFailures: false }));
}

/** Runs the trials' steps in order, after the request's steps, and adds to their `outcomes`. */
export function tryPayloads(
  payloads: DraftPayload[],
  { steps, trials }: TrialRequest,
  outcomes: TrialOutcome[],
): TrialOutcome[] {
  const listFailures = createFailureLister();
  const recipe = { steps: trials.map(trial => trial.step) };
  const results = outcomes.map(outcome => ({ ...outcome }));
  for (const original of payloads) {
    const payload = applyDecidedSteps(original, steps);
    const result = previewRecipe(payload.text, recipe, payload.routeLabel);
    const getFailures = memoize(() => listFailures(payload));
    (result.ok ? result.steps : []).forEach((outcome, index) => {
      const touchedCount = countTouchedValues(trials[index], outcome);
      if (touchedCount > 0) {
        results[index].exceedsFailures ||=
          touchedCount > countFailures(trials[index], getFailures());
      }
    });
  }
  return results;
}
