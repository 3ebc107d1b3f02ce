import { listRecipes } from '../../database/recipeRepository';
import type { RecipeStep } from '../../engine/recipe/types';
import { FailureError } from '../../models/failure';
import { DEFAULT_RECIPE_NAME, type StoredRecipe } from '../../models/recipe';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';
import type { ThunkApi } from '../core/types';
import { storeNewRecipe, updateRecipe } from './storeRecipe';

type StepAddress = { projectId: string; stepIndex: number };

/** Stores what `getSteps` makes of the current recipe's steps. The first edit creates the recipe. */
export function editSteps(
  api: ThunkApi,
  projectId: string,
  getSteps: (steps: RecipeStep[]) => RecipeStep[],
): Promise<StoredRecipe> {
  return runWrite(api, async () => {
    const { current } = await listRecipes(api.extra.database, projectId);
    const steps = getSteps(current?.steps ?? []);
    return current === null
      ? storeNewRecipe(api.extra, projectId, { name: DEFAULT_RECIPE_NAME, steps })
      : updateRecipe(api.extra, projectId, { ...current, steps });
  });
}

function insertStep(steps: RecipeStep[], stepIndex: number, step: RecipeStep): RecipeStep[] {
  return [...steps.slice(0, stepIndex), step, ...steps.slice(stepIndex)];
}

function omitStep(steps: RecipeStep[], stepIndex: number): RecipeStep[] {
  if (steps[stepIndex] === undefined) {
    throw new FailureError({ code: 'recordNotFound' });
  }
  return steps.filter((_step, index) => index !== stepIndex);
}

/** Inserts the step at `stepIndex`, or else appends it. */
export const addStep = createActionThunk(
  'recipes/addStep',
  (input: { projectId: string; step: RecipeStep; stepIndex?: number }, api) =>
    editSteps(api, input.projectId, steps =>
      insertStep(steps, input.stepIndex ?? steps.length, input.step),
    ),
);

export const replaceStep = createActionThunk(
  'recipes/replaceStep',
  ({ projectId, stepIndex, step }: StepAddress & { step: RecipeStep }, api) =>
    editSteps(api, projectId, steps => insertStep(omitStep(steps, stepIndex), stepIndex, step)),
);

/** `toIndex` is the step's index after the move. */
export const moveStep = createActionThunk(
  'recipes/moveStep',
  ({ projectId, stepIndex, toIndex }: StepAddress & { toIndex: number }, api) =>
    editSteps(api, projectId, steps =>
      insertStep(omitStep(steps, stepIndex), toIndex, steps[stepIndex]),
    ),
);

export const deleteStep = createActionThunk(
  'recipes/deleteStep',
  ({ projectId, stepIndex }: StepAddress, api) =>
    editSteps(api, projectId, steps => omitStep(steps, stepIndex)),
);
