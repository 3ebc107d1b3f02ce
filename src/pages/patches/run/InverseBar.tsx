import { type ReactElement, useState } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { formatQuantity } from '../../../models/formatCount';
import { applyInverse } from '../../../store/patches/applyInverse';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useDraftPrompt } from '../../shared/drafts/useDraftPrompt';
import { useProjectId } from '../../shared/queries/workspaceHooks';

type InverseBarProps = { runId: string; revertiblePayloadIds: string[]; conflictCount: number };

export function InverseBar({
  runId,
  revertiblePayloadIds,
  conflictCount,
}: InverseBarProps): ReactElement {
  const runAction = useRunAction();
  const projectId = useProjectId();
  const [isConfirming, setIsConfirming] = useState(false);
  const askAboutDrafts = useDraftPrompt();
  const revertibleCount = revertiblePayloadIds.length;
  // Saving a draft turns its target into a conflict, which can leave nothing to revert.
  if (isConfirming && revertibleCount === 0) {
    setIsConfirming(false);
  }

  function startInverse(): void {
    askAboutDrafts({
      actionName: 'The inverse',
      readsDocument: document =>
        document.kind === 'payload' && revertiblePayloadIds.some(id => id === document.payloadId),
      runAction: () => setIsConfirming(true),
    });
  }

  const conflictNote =
    conflictCount > 0 ? ` It skips ${formatQuantity(conflictCount, 'conflict')}.` : '';
  return (
    <>
      <BottomActionBar>
        <Button
          variant="secondary"
          label="Apply inverse"
          icon="undo-variant"
          isDisabled={revertibleCount === 0}
          onPress={startInverse}
        />
      </BottomActionBar>
      {isConfirming && (
        <ConfirmDialog
          title={`Revert ${formatQuantity(revertibleCount, 'payload')}?`}
          message={`The inverse restores the exact text from before this run.${conflictNote}`}
          confirmLabel="Revert"
          onConfirm={() => runAction(applyInverse({ projectId, runId }))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
