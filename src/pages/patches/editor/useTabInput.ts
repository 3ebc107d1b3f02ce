import type { Payload } from '../../../models/payload';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectRecipeSelection,
  setRecipeSelection,
  updatePatchSetup,
} from '../../../store/state/patchesSlice';
import type { PatchRequest, TargetSelection } from '../../../store/state/patchTypes';
import { useRecipeInput } from '../common/useRecipeInput';
import { usePatchInput } from './usePatchInput';

type TabInput = {
  selection: TargetSelection;
  targets: Payload[];
  /** Null while the tab has nothing to run. */
  request: PatchRequest | null;
  selectTargets(selection: TargetSelection): void;
};

/** The recipe and the JSON Patch each have their own targets. */
export function useTabInput(tab: 'steps' | 'editor'): TabInput {
  const dispatch = useAppDispatch();
  const patch = usePatchInput();
  const recipe = useRecipeInput();
  const recipeSelection = useAppSelector(selectRecipeSelection);

  if (tab === 'editor') {
    return {
      selection: patch.setup.selection,
      targets: patch.targets,
      request: patch.draft.isUnsaved ? patch.request : null,
      selectTargets: selection => dispatch(updatePatchSetup({ selection })),
    };
  }
  const { request, targets } = recipe;
  const hasSteps = request !== null && 'recipe' in request && request.recipe.steps.length > 0;
  return {
    selection: recipeSelection,
    targets,
    request: hasSteps ? request : null,
    selectTargets: selection => dispatch(setRecipeSelection(selection)),
  };
}
