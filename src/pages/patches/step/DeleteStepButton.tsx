import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../Components/controls/IconButton';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { deleteStep } from '../../../store/recipes/editSteps';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useGoBack } from '../../shared/frames/useGoBack';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import type { StepEditing } from './useStepEditing';

type DeleteStepButtonProps = { stepIndex: number | null; editing: StepEditing };

export function DeleteStepButton({ stepIndex, editing }: DeleteStepButtonProps): ReactElement {
  const projectId = useProjectId();
  const runAction = useRunAction();
  const closePage = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAndClose(): void {
    editing.discardEdit();
    // The page closes first, because its index is about to belong to the next step.
    closePage();
    if (stepIndex !== null) {
      void runAction(deleteStep({ projectId, stepIndex }));
    }
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete step"
        isDisabled={stepIndex === null && editing.status === 'unchanged'}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Delete this step?"
          message="The other steps and your payloads stay as they are."
          confirmLabel="Delete"
          onConfirm={deleteAndClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
