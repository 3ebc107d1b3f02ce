import { useState, type ReactNode } from 'react';
import { announceMessage } from '../../../../Components/accessibility/announceMessage';
import { ActionMenu } from '../../../../Components/dialogs/ActionMenu';
import { ConfirmDialog } from '../../../../Components/dialogs/ConfirmDialog';
import type { RecipeStep } from '../../../../engine/recipe/types';
import { useAppDispatch } from '../../../../store/hooks';
import { deleteStep, moveStep } from '../../../../store/recipes/editSteps';
import { closeDetails, showDetail } from '../../../../store/state/navigationSlice';
import { highlightStep } from '../../../../store/state/patchesSlice';
import { useRunAction } from '../../../shared/actions/useRunAction';
import { useProjectId } from '../../../shared/queries/workspaceHooks';
import { formatStepTitle } from '../describeStep';

type StepDialog = { kind: 'menu' | 'delete'; stepIndex: number };

type StepActions = {
  editStep(stepIndex: number): void;
  openMenu(stepIndex: number): void;
  /** The caller renders it, outside the list's rows. */
  dialog: ReactNode;
};

export function useStepActions(steps: RecipeStep[]): StepActions {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const projectId = useProjectId();
  const [openedDialog, setOpenedDialog] = useState<StepDialog | null>(null);
  const closeDialog = (): void => setOpenedDialog(null);

  function editStep(stepIndex: number): void {
    dispatch(showDetail({ kind: 'recipeStep', stepIndex }));
  }

  // An editor beside the list addresses its step by index, so it closes before indices change.

  async function moveToIndex(stepIndex: number, toIndex: number): Promise<void> {
    dispatch(closeDetails());
    if ((await runAction(moveStep({ projectId, stepIndex, toIndex }))).ok) {
      dispatch(highlightStep(toIndex));
      announceMessage(`Now step ${toIndex + 1} of ${steps.length}`);
    }
  }

  function deleteAtIndex(stepIndex: number): void {
    dispatch(closeDetails());
    runAction(deleteStep({ projectId, stepIndex }));
  }

  function renderDialog({ kind, stepIndex }: StepDialog): ReactNode {
    const step = steps[stepIndex];
    switch (kind) {
      case 'menu':
        return (
          <ActionMenu
            title={formatStepTitle(step)}
            message={`Step ${stepIndex + 1} of ${steps.length}`}
            items={[
              { label: 'Edit', icon: 'pencil-outline', onPress: () => editStep(stepIndex) },
              {
                label: 'Move up',
                icon: 'arrow-up',
                isDisabled: stepIndex === 0,
                onPress: () => moveToIndex(stepIndex, stepIndex - 1),
              },
              {
                label: 'Move down',
                icon: 'arrow-down',
                isDisabled: stepIndex === steps.length - 1,
                onPress: () => moveToIndex(stepIndex, stepIndex + 1),
              },
              {
                label: 'Delete step',
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: () => setOpenedDialog({ kind: 'delete', stepIndex }),
              },
            ]}
            onClose={closeDialog}
          />
        );
      case 'delete':
        return (
          <ConfirmDialog
            isDestructive
            title="Delete this step?"
            message={`“${formatStepTitle(step)}” is removed from the recipe. No payload changes.`}
            confirmLabel="Delete"
            onConfirm={() => deleteAtIndex(stepIndex)}
            onClose={closeDialog}
          />
        );
    }
  }

  return {
    editStep,
    openMenu: stepIndex => setOpenedDialog({ kind: 'menu', stepIndex }),
    dialog: openedDialog && renderDialog(openedDialog),
  };
}
