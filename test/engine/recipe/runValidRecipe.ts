import { applyRecipe } from '../../../src/engine/recipe/applyRecipe';
import type { RecipeStep } from '../../../src/engine/recipe/types';

export function runValidRecipe(payloadText: string, ...steps: RecipeStep[]) {
  const result = applyRecipe(payloadText, { steps }, null);
  if (!result.ok) {
    throw new Error(result.message);
  }
  return result;
}

/** Throws when a value is undecided, so that an unchanged text means that nothing was to do. */
export function getMigratedText(payloadText: string, ...steps: RecipeStep[]) {
  const { resultText, undecided } = runValidRecipe(payloadText, ...steps);
  if (undecided.length > 0) {
    throw new Error(undecided[0].reason);
  }
  return resultText;
}

export function listUndecidedReasons(payloadText: string, ...steps: RecipeStep[]) {
  return runValidRecipe(payloadText, ...steps).undecided.map(({ reason }) => reason);
}
