import { formatRecipe } from '../engine/recipe/file/formatRecipe';
import { parseRecipe } from '../engine/recipe/file/parseRecipe';
import type { Recipe } from '../engine/recipe/types';
import { assertWithinLimit } from './assertWithinLimit';
import { FailureError } from './failure';
import { encodeUtf8 } from './utf8';

/** `id` is unique within a project. */
export type StoredRecipe = Recipe & { id: string };

/** `recipes` are in the order of their creation. `current` is null only while there are none. */
export type RecipeList = { recipes: StoredRecipe[]; current: StoredRecipe | null };

export const DEFAULT_RECIPE_NAME = 'Migration';

/** Throws for a recipe whose file could not be imported again, alone or in a package. */
export function assertValidRecipe(recipe: Recipe): void {
  const text = formatRecipe(recipe);
  assertWithinLimit('recipeBytes', encodeUtf8(text).length, null);
  const result = parseRecipe(text);
  if (!result.ok) {
    throw new FailureError({ code: 'invalidInput', reason: result.message });
  }
}
