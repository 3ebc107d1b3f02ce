import { getOrInsert } from '../collections';
import { applyOperation } from '../patch/applyOperation';
import { recordOperations } from '../patch/applyParsedPatch';
import { formatPatch } from '../patch/formatPatch';
import { OperationError } from '../patch/OperationError';
import { runOperations } from '../patch/runOperations';
import { findStepProblem } from './findStepProblem';
import { compileStep } from './run/compileStep';
import { StepRun, type RecipeLog } from './run/StepRun';
import type { Recipe, RecipePreviewResult, RecipeResult, RecipeStep, RecipeSuccess } from './types';

/** A step is never modified, so it is checked and compiled once for any number of payloads. */
const compiledSteps = new WeakMap<RecipeStep, (run: StepRun) => void>();

function runStep(run: StepRun, step: RecipeStep, routeLabel: string | null): void {
  const runCompiledStep = getOrInsert(compiledSteps, step, () => {
    const problem = findStepProblem(step);
    if (problem !== null) {
      throw new OperationError(problem.message);
    }
    return compileStep(step);
  });
  if (step.route === undefined || step.route === routeLabel) {
    runCompiledStep(run);
  }
}

function createLog(): RecipeLog {
  return { steps: [], undecided: [], discarded: { count: 0, examples: [] }, mappingTargets: [] };
}

function leaveUnchanged(payloadText: string, log: RecipeLog): RecipeSuccess {
  const { steps, undecided, mappingTargets } = log;
  return {
    ok: true,
    resultText: payloadText,
    plainPatchText: formatPatch([]),
    inversePatchText: formatPatch([]),
    operations: [],
    discarded: { count: 0, examples: [] },
    steps,
    undecided,
    mappingTargets: mappingTargets.map(target => ({
      ...target,
      mapped: { count: 0, examples: [] },
    })),
  };
}

/**
 * Compiles `recipe` to a plain patch for one payload, and applies it. One undecided value leaves
 * the whole payload unchanged. `payloadText` has passed the strict parser, and `routeLabel` is null
 * unless the payload is a body of an API.
 */
export function applyRecipe(
  payloadText: string,
  recipe: Pick<Recipe, 'steps'>,
  routeLabel: string | null,
): RecipeResult {
  const log = createLog();
  const result = recordOperations(payloadText, recipe.steps, null, (document, step, apply) =>
    runStep(new StepRun(document, apply, log), step, routeLabel),
  );
  if (!result.ok) {
    return result;
  }
  return log.undecided.length > 0 ? leaveUnchanged(payloadText, log) : { ...result, ...log };
}

/** Runs `steps` without recording a patch. They skip their undecided values and change the rest. */
function runSteps(
  payloadText: string,
  steps: RecipeStep[],
  routeLabel: string | null,
): RecipePreviewResult {
  const log = createLog();
  const result = runOperations(payloadText, steps, (document, step) => {
    const run = new StepRun(document, operation => applyOperation(document, operation), log);
    runStep(run, step, routeLabel);
  });
  return result.ok ? { ...result, ...log } : result;
}

/** Like `applyRecipe`, but faster, since it writes no patch, inverse or operation records. */
export function previewRecipe(
  payloadText: string,
  recipe: Pick<Recipe, 'steps'>,
  routeLabel: string | null,
): RecipePreviewResult {
  const result = runSteps(payloadText, recipe.steps, routeLabel);
  return result.ok && result.undecided.length > 0 ? leaveUnchanged(payloadText, result) : result;
}

/**
 * Returns the text that the step at `stepIndex` sees. The steps before it skip their undecided
 * values and change the rest. If one of them fails, it returns `payloadText`.
 */
export function getTextBeforeStep(
  payloadText: string,
  recipe: Pick<Recipe, 'steps'>,
  stepIndex: number,
  routeLabel: string | null,
): string {
  const result = runSteps(payloadText, recipe.steps.slice(0, stepIndex), routeLabel);
  return result.ok ? result.resultText : payloadText;
}
