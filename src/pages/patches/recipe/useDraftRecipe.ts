import { showToast } from '../../../Components/feedback/Toast';
import { useAppDispatch } from '../../../store/hooks';
import { draftRecipe } from '../../../store/recipes/draftRecipe';
import { showLinkedSection } from '../../../store/state/navigationSlice';
import { setPatchTab } from '../../../store/state/patchesSlice';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useProjectId } from '../../shared/queries/workspaceHooks';

/** Drafts steps for all of the candidate's failures, and shows them. `add` keeps existing steps. */
export function useDraftRecipe(): (mode: 'add' | 'replace') => Promise<void> {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const projectId = useProjectId();

  return async mode => {
    const result = await runAction(draftRecipe({ projectId, mode }));
    if (!result.ok) {
      return;
    }
    dispatch(setPatchTab('steps'));
    dispatch(showLinkedSection('patch'));
    if (result.value.addedCount === 0) {
      showToast('The draft found no step to add', 'warning');
    }
  };
}
