import { formatRecipe } from '../engine/recipe/file/formatRecipe';
import { parseRecipe } from '../engine/recipe/file/parseRecipe';
import type { Recipe } from '../engine/recipe/types';
import { LIMITS } from '../models/limits';
import { sanitizeName } from '../models/names';
import { encodeUtf8, tryDecodeUtf8 } from '../models/utf8';
import { assertSize } from './assertSize';
import { FormatError } from './FormatError';

/** Returns a recipe that a project can store. Throws a FormatError that names the step at fault. */
export function readRecipeFile(bytes: Uint8Array): Recipe {
  const text = tryDecodeUtf8(bytes);
  if (text === null) {
    throw new FormatError('It is not UTF-8 text. Save it as UTF-8 and try again.');
  }
  const result = parseRecipe(text);
  if (!result.ok) {
    throw new FormatError(result.message);
  }
  const recipe = {
    ...result.recipe,
    name: sanitizeName(result.recipe.name, LIMITS.recipeNameLength),
  };
  // The limit is on the file as the app writes it, which can be longer than this one.
  assertSize(recipe.name, encodeUtf8(formatRecipe(recipe)).length, LIMITS.recipeBytes);
  return recipe;
}
