import { type ReactElement, useState } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { formatQuantity } from '../../../models/formatCount';
import type { PatchRun } from '../../../models/patchRun';
import { useAppDispatch } from '../../../store/hooks';
import { applyInverse } from '../../../store/patches/applyInverse';
import { addRemainingTargets } from '../../../store/state/patchesSlice';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useDraftPrompt } from '../../shared/drafts/useDraftPrompt';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { getRunKind } from '../common/describeSource';

type InverseBarProps = { run: PatchRun; revertiblePayloadIds: string[]; conflictCount: number };

export function InverseBar({
  run,
  revertiblePayloadIds,
  conflictCount,
}: InverseBarProps): ReactElement {
  const dispatch = useAppDispatch();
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

  async function revertPayloads(): Promise<void> {
    const result = await runAction(applyInverse({ projectId, runId: run.id }));
    if (result.ok && getRunKind(run) === 'recipe') {
      dispatch(addRemainingTargets(revertiblePayloadIds));
    }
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
          onConfirm={revertPayloads}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
