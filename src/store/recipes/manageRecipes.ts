import {
  buildDeleteRecipe,
  buildSetCurrentRecipe,
  listRecipes,
  type RecipeAddress,
  readRecipe,
} from '../../database/recipeRepository';
import type { RecipeStep } from '../../engine/recipe/types';
import { FailureError } from '../../models/failure';
import { LIMITS } from '../../models/limits';
import { parseName } from '../../models/names';
import { createActionThunk } from '../core/createAppThunk';
import { fetchQuery } from '../core/queries';
import { runWrite } from '../core/runWrite';
import { runRecipeQuery } from '../patches/patchQueries';
import { storeNewRecipe, updateRecipe } from './storeRecipe';

/** The new recipe becomes the current one. A name that is taken gets a number. */
export const createRecipe = createActionThunk(
  'recipes/createRecipe',
  (input: { projectId: string; recipeName: string; steps?: RecipeStep[] }, api) =>
    runWrite(api, () => {
      const name = parseName(input.recipeName, LIMITS.recipeNameLength);
      return storeNewRecipe(api.extra, input.projectId, { name, steps: input.steps ?? [] });
    }),
);

/** Adds the recipe that a run applied, which becomes the current one. */
export const copyRunRecipe = createActionThunk(
  'recipes/copyRunRecipe',
  async ({ projectId, patchSha }: { projectId: string; patchSha: string }, api) => {
    const recipe = await fetchQuery(api.dispatch, runRecipeQuery, { patchSha });
    return runWrite(api, () => storeNewRecipe(api.extra, projectId, recipe));
  },
);

export const renameRecipe = createActionThunk(
  'recipes/renameRecipe',
  ({ recipeName, ...address }: RecipeAddress & { recipeName: string }, api) =>
    runWrite(api, async () => {
      const { database } = api.extra;
      const name = parseName(recipeName, LIMITS.recipeNameLength);
      const { recipes } = await listRecipes(database, address.projectId);
      if (recipes.some(recipe => recipe.name === name && recipe.id !== address.recipeId)) {
        throw new FailureError({ code: 'invalidName', reason: 'Another recipe has this name.' });
      }
      const recipe = await readRecipe(database, address);
      await updateRecipe(api.extra, address.projectId, { ...recipe, name });
    }),
);

export const switchRecipe = createActionThunk(
  'recipes/switchRecipe',
  (address: RecipeAddress, api) =>
    runWrite(api, async () => {
      // The update would otherwise leave no recipe marked as current.
      await readRecipe(api.extra.database, address);
      await api.extra.database.runBatch([buildSetCurrentRecipe(address)]);
    }),
);

/** A run keeps its own copy of the recipe, so the history is not affected. */
export const deleteRecipe = createActionThunk(
  'recipes/deleteRecipe',
  (address: RecipeAddress, api) =>
    runWrite(api, () => api.extra.database.runBatch([buildDeleteRecipe(address)])),
);
