import { buildSetCurrentRecipe, buildSetRecipe } from '../../database/recipeRepository';
import { FormatError } from '../../formats/FormatError';
import type { Manifest } from '../../formats/package/manifest';
import { type PackageImport, stageRows } from './packageImport';

export async function stageRecipes(
  packageImport: PackageImport,
  { recipes = [] }: Manifest,
): Promise<void> {
  const { context, reader, projectId } = packageImport;
  for (const { entry, isCurrent } of recipes) {
    const { bytes } = await reader.readEntry(entry);
    const result = await context.engineWorker.runTask('parseRecipeFile', bytes);
    if (!result.ok) {
      throw new FormatError(`“${entry}” cannot be used. ${result.reason}`);
    }
    const recipeId = context.idGenerator.generateId();
    await stageRows(packageImport, [
      buildSetRecipe(projectId, { ...result.value, id: recipeId }),
      ...(isCurrent ? [buildSetCurrentRecipe({ projectId, recipeId })] : []),
    ]);
  }
}
