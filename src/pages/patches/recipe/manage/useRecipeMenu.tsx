import { useState, type ReactNode } from 'react';
import { ActionMenu, type MenuItem } from '../../../../Components/dialogs/ActionMenu';
import { ConfirmDialog } from '../../../../Components/dialogs/ConfirmDialog';
import { NameDialog } from '../../../../Components/dialogs/NameDialog';
import { quoteName } from '../../../../Components/formatters/quoteName';
import { formatQuantity } from '../../../../models/formatCount';
import type { StoredRecipe } from '../../../../models/recipe';
import { useAppDispatch } from '../../../../store/hooks';
import {
  createRecipe,
  deleteRecipe,
  renameRecipe,
  switchRecipe,
} from '../../../../store/recipes/manageRecipes';
import { closeDetails } from '../../../../store/state/navigationSlice';
import type { AsyncAction } from '../../../shared/actions/settleAction';
import { useRunAction } from '../../../shared/actions/useRunAction';
import { useSubmitAction } from '../../../shared/actions/useSubmitAction';
import { useProjectId } from '../../../shared/queries/workspaceHooks';
import { useDraftRecipe } from '../useDraftRecipe';
import { RecipeSwitcher } from './RecipeSwitcher';
import { useRecipeFiles } from './useRecipeFiles';

type DialogKind = 'menu' | 'rename' | 'create' | 'switch' | 'delete';

export function useRecipeMenu(
  recipe: StoredRecipe,
  recipes: StoredRecipe[],
): { openMenu(): void; dialog: ReactNode } {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const submitName = useSubmitAction();
  const startDraft = useDraftRecipe();
  const projectId = useProjectId();
  const { importFile, exportFile } = useRecipeFiles();
  const [dialogKind, setDialogKind] = useState<DialogKind | null>(null);
  const closeDialog = (): void => setDialogKind(null);
  const address = { projectId, recipeId: recipe.id };

  /** An editor beside the list belongs to the recipe that stops being the current one. */
  function leaveRecipe(action: AsyncAction<unknown>): void {
    dispatch(closeDetails());
    runAction(action);
  }

  const items: MenuItem[] = [
    {
      label: 'Draft more steps',
      description: 'For what still fails. Keeps your steps',
      icon: 'auto-fix',
      onPress: () => startDraft('add'),
    },
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setDialogKind('rename') },
    {
      label: 'Export as a file',
      icon: 'file-export-outline',
      onPress: () => exportFile(recipe.id, 'save'),
    },
    { label: 'Share', icon: 'export-variant', onPress: () => exportFile(recipe.id, 'share') },
    {
      label: 'Switch recipe',
      description: `${formatQuantity(recipes.length, 'recipe')} in this project`,
      icon: 'swap-vertical',
      isDisabled: recipes.length === 1,
      startsGroup: true,
      onPress: () => setDialogKind('switch'),
    },
    { label: 'New recipe', icon: 'plus', onPress: () => setDialogKind('create') },
    { label: 'Import a recipe', icon: 'file-import-outline', onPress: importFile },
    {
      label: 'Delete recipe',
      icon: 'trash-can-outline',
      isDestructive: true,
      startsGroup: true,
      onPress: () => setDialogKind('delete'),
    },
  ];

  function renderDialog(kind: DialogKind): ReactNode {
    switch (kind) {
      case 'menu':
        return <ActionMenu title={recipe.name} items={items} onClose={closeDialog} />;
      case 'rename':
        return (
          <NameDialog
            title="Rename recipe"
            label="Recipe name"
            initialName={recipe.name}
            submitLabel="Rename"
            onSubmit={recipeName => submitName(renameRecipe({ ...address, recipeName }))}
            onClose={closeDialog}
          />
        );
      case 'create':
        return (
          <NameDialog
            title="New recipe"
            message={`${quoteName(recipe.name)} stays in the project.`}
            label="Recipe name"
            submitLabel="Create"
            onSubmit={recipeName =>
              submitName(createRecipe({ projectId, recipeName }), () => dispatch(closeDetails()))
            }
            onClose={closeDialog}
          />
        );
      case 'switch':
        return (
          <RecipeSwitcher
            recipes={recipes}
            currentId={recipe.id}
            onSelect={recipeId => leaveRecipe(switchRecipe({ projectId, recipeId }))}
            onClose={closeDialog}
          />
        );
      case 'delete':
        return (
          <ConfirmDialog
            isDestructive
            title={`Delete ${quoteName(recipe.name)}?`}
            message="Its steps are deleted. No payload changes, and its runs can still be reverted."
            confirmLabel="Delete"
            onConfirm={() => leaveRecipe(deleteRecipe(address))}
            onClose={closeDialog}
          />
        );
    }
  }

  return { openMenu: () => setDialogKind('menu'), dialog: dialogKind && renderDialog(dialogKind) };
}
