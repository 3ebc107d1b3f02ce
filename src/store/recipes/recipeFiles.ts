import { type RecipeAddress, readRecipe } from '../../database/recipeRepository';
import { formatRecipe } from '../../engine/recipe/file/formatRecipe';
import type { Recipe } from '../../engine/recipe/types';
import { createSafeFileName } from '../../formats/createSafeFileName';
import { assertWithinLimit } from '../../models/assertWithinLimit';
import { FailureError } from '../../models/failure';
import { LIMITS } from '../../models/limits';
import { encodeUtf8 } from '../../models/utf8';
import type { LocalFile } from '../../services/FileService';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runWrite } from '../core/runWrite';
import { exportFile } from '../files/exportFile';
import { pickLocalFiles } from '../files/incomingFiles';
import { deleteLocalFiles, readLocalFile } from '../files/localFiles';
import { storeNewRecipe } from './storeRecipe';

export const exportRecipe = createActionThunk(
  'recipes/exportRecipe',
  async (request: RecipeAddress & { destination: 'save' | 'share' }, api) => {
    const recipe = await readRecipe(api.extra.database, request);
    const fileName = `${createSafeFileName(recipe.name)}.recipe.json`;
    const outcome = await exportFile(api, {
      jobKind: 'exportFiles',
      projectId: request.projectId,
      fileName,
      destination:
        request.destination === 'save'
          ? { kind: 'save' }
          : { kind: 'share', mimeType: 'application/json' },
      writeContent: appendBytes => appendBytes(encodeUtf8(formatRecipe(recipe))),
    });
    return { fileName, outcome };
  },
);

async function readPickedRecipe(context: ThunkContext, file: LocalFile): Promise<Recipe> {
  assertWithinLimit('recipeBytes', file.sizeBytes, file.name);
  const bytes = await readLocalFile(context, file);
  const result = await context.engineWorker.runTask('parseRecipeFile', bytes);
  if (!result.ok) {
    throw new FailureError({ code: 'invalidFile', fileName: file.name, reason: result.reason });
  }
  return result.value;
}

/** Adds a recipe, which becomes the current one. Without `file`, the user picks one. The copy is deleted. */
export const importRecipe = createActionThunk(
  'recipes/importRecipe',
  async ({ projectId, file }: { projectId: string; file?: LocalFile }, api) => {
    const files = file
      ? [file]
      : await pickLocalFiles(api, { allowsMultiple: false }, () => LIMITS.recipeBytes);
    try {
      const recipe = await readPickedRecipe(api.extra, files[0]);
      return await runWrite(api, () => storeNewRecipe(api.extra, projectId, recipe));
    } finally {
      await deleteLocalFiles(api.extra, files);
    }
  },
);
