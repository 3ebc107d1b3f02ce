import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { useAppDispatch } from '../../../store/hooks';
import { type DraftSource, draftStep } from '../../../store/recipes/draftStep';
import { showLinkedSection } from '../../../store/state/navigationSlice';
import { highlightStep, type PatchTab, setPatchTab } from '../../../store/state/patchesSlice';
import { settleAction } from '../../shared/actions/settleAction';
import { showFailureToast } from '../../shared/actions/showFailureToast';
import { useProjectId } from '../../shared/queries/workspaceHooks';

type StepDrafter = {
  startDraft(source: DraftSource): void;
  /** The caller renders it. */
  dialog: ReactNode;
};

/** Adds the step for a cause or an error to the current recipe, and shows it. */
export function useDraftStep(): StepDrafter {
  const dispatch = useAppDispatch();
  const projectId = useProjectId();
  const [refusalReason, setRefusalReason] = useState<string | null>(null);

  function showPatchTab(tab: PatchTab): void {
    dispatch(setPatchTab(tab));
    dispatch(showLinkedSection('patch'));
  }

  async function startDraft(source: DraftSource): Promise<void> {
    const result = await settleAction(dispatch, draftStep({ projectId, source }));
    if (result.ok) {
      showPatchTab('steps');
      dispatch(highlightStep(result.value.stepIndex));
    } else if (result.failure.code === 'invalidInput') {
      setRefusalReason(result.failure.reason);
    } else {
      showFailureToast(result.failure);
    }
  }

  return {
    startDraft,
    dialog: refusalReason !== null && (
      <ConfirmDialog
        title="No step was added"
        message={refusalReason}
        confirmLabel="Write a patch"
        onConfirm={() => showPatchTab('editor')}
        onClose={() => setRefusalReason(null)}
      />
    ),
  };
}
