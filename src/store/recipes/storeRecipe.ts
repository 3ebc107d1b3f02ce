import { readProject } from '../../database/projectRepository';
import {
  buildSetCurrentRecipe,
  buildSetRecipe,
  listRecipes,
} from '../../database/recipeRepository';
import type { Recipe } from '../../engine/recipe/types';
import { assertWithinLimit } from '../../models/assertWithinLimit';
import { LIMITS } from '../../models/limits';
import { findUnusedName } from '../../models/names';
import { assertValidRecipe, type StoredRecipe } from '../../models/recipe';
import type { ThunkContext } from '../core/createThunkContext';

/** Stores a recipe under an unused name, and makes it the current one. Call it within `runWrite`. */
export async function storeNewRecipe(
  { database, idGenerator }: ThunkContext,
  projectId: string,
  { name, steps }: Recipe,
): Promise<StoredRecipe> {
  // A deleted project is reported as such, not as a foreign key violation.
  await readProject(database, projectId);
  const { recipes } = await listRecipes(database, projectId);
  assertWithinLimit('recipeCount', recipes.length + 1, null);
  const usedNames = recipes.map(recipe => recipe.name);
  const recipe = {
    id: idGenerator.generateId(),
    name: findUnusedName(name, usedNames, LIMITS.recipeNameLength),
    steps,
  };
  assertValidRecipe(recipe);
  await database.runBatch([
    buildSetRecipe(projectId, recipe),
    buildSetCurrentRecipe({ projectId, recipeId: recipe.id }),
  ]);
  return recipe;
}

/** Call it within `runWrite`. */
export async function updateRecipe(
  { database }: ThunkContext,
  projectId: string,
  recipe: StoredRecipe,
): Promise<StoredRecipe> {
  assertValidRecipe(recipe);
  await database.runBatch([buildSetRecipe(projectId, recipe)]);
  return recipe;
}
