import type { RecipeList, StoredRecipe } from '../models/recipe';
import type { SqlStatement } from '../services/SqlDriver';
import { type Database, getRequiredRow } from './createDatabase';

export type RecipeAddress = { projectId: string; recipeId: string };

type RecipeRow = { id: string; name: string; steps: string; isCurrent: number };

export const RECIPE_COLUMNS = 'id, name, steps, isCurrent';

function decodeRecipe({ id, name, steps }: RecipeRow): StoredRecipe {
  return { id, name, steps: JSON.parse(steps) };
}

/** Once the current recipe has been deleted, the newest one is current. */
export async function listRecipes(database: Database, projectId: string): Promise<RecipeList> {
  const rows = await database.runQuery<RecipeRow>(
    `SELECT ${RECIPE_COLUMNS} FROM Recipe WHERE projectId = ? ORDER BY rowid`,
    [projectId],
  );
  const recipes = rows.map(decodeRecipe);
  const currentIndex = rows.findIndex(row => row.isCurrent === 1);
  return { recipes, current: recipes[currentIndex] ?? recipes[recipes.length - 1] ?? null };
}

export async function readRecipe(
  database: Database,
  { projectId, recipeId }: RecipeAddress,
): Promise<StoredRecipe> {
  const rows = await database.runQuery<RecipeRow>(
    `SELECT ${RECIPE_COLUMNS} FROM Recipe WHERE projectId = ? AND id = ?`,
    [projectId, recipeId],
  );
  return decodeRecipe(getRequiredRow(rows));
}

/** Inserts the recipe, or updates the one with its ID. */
export function buildSetRecipe(projectId: string, { id, name, steps }: StoredRecipe): SqlStatement {
  return {
    sql: `INSERT INTO Recipe (projectId, id, name, steps) VALUES (?, ?, ?, ?)
      ON CONFLICT DO UPDATE SET name = excluded.name, steps = excluded.steps`,
    params: [projectId, id, name, JSON.stringify(steps)],
  };
}

export function buildSetCurrentRecipe({ projectId, recipeId }: RecipeAddress): SqlStatement {
  return {
    sql: 'UPDATE Recipe SET isCurrent = (id = ?) WHERE projectId = ?',
    params: [recipeId, projectId],
  };
}

export function buildDeleteRecipe({ projectId, recipeId }: RecipeAddress): SqlStatement {
  return {
    sql: 'DELETE FROM Recipe WHERE projectId = ? AND id = ?',
    params: [projectId, recipeId],
  };
}
