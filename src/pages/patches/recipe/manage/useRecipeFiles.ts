import { showToast } from '../../../../Components/feedback/Toast';
import { quoteName } from '../../../../Components/formatters/quoteName';
import { useAppDispatch } from '../../../../store/hooks';
import { exportRecipe, importRecipe } from '../../../../store/recipes/recipeFiles';
import { closeDetails } from '../../../../store/state/navigationSlice';
import { useRunAction } from '../../../shared/actions/useRunAction';
import { useProjectId } from '../../../shared/queries/workspaceHooks';

type RecipeFileActions = {
  importFile(): void;
  exportFile(recipeId: string, destination: 'save' | 'share'): void;
};

export function useRecipeFiles(): RecipeFileActions {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const projectId = useProjectId();

  return {
    async importFile(): Promise<void> {
      const result = await runAction(importRecipe({ projectId }));
      if (result.ok) {
        dispatch(closeDetails());
        showToast(`Imported ${quoteName(result.value.name)}`);
      }
    },
    async exportFile(recipeId, destination): Promise<void> {
      const result = await runAction(exportRecipe({ projectId, recipeId, destination }));
      if (result.ok && result.value.outcome === 'saved') {
        showToast(`Saved ${quoteName(result.value.fileName)}`);
      }
    },
  };
}
