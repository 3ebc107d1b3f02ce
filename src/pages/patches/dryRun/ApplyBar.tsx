import { useState, type ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow } from '../../../Components/controls/ButtonRow';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { NoticeDialog } from '../../../Components/dialogs/NoticeDialog';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import type { Failure } from '../../../models/failure';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { discardDrafts } from '../../../store/drafts/discardDrafts';
import { useAppDispatch } from '../../../store/hooks';
import { applyPatch } from '../../../store/patches/applyPatch';
import { goBack, replaceDetail } from '../../../store/state/navigationSlice';
import {
  INITIAL_PATCH_SETUP,
  REMAINING_TARGETS_LABEL,
  setRecipeSelection,
  updatePatchSetup,
} from '../../../store/state/patchesSlice';
import type { DryRun } from '../../../store/state/patchTypes';
import { useLayout } from '../../../theme/useLayout';
import { describeFailure } from '../../shared/actions/describeFailure';
import { settleAction } from '../../shared/actions/settleAction';
import { showFailureToast } from '../../shared/actions/showFailureToast';
import { getSourceKind } from '../common/describeSource';
import { countOutcomes } from './summarizeDryRun';

/** Keeps "Apply and record the failure" on one line. */
const MIN_FAILURE_BUTTON_WIDTH = 240;

export function ApplyBar({ dryRun: { request, targets } }: { dryRun: DryRun }): ReactElement {
  const dispatch = useAppDispatch();
  const { isSplit } = useLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const [proofFailure, setProofFailure] = useState<Failure | null>(null);
  const { changed, failed, unproven } = countOutcomes(targets);
  const kind = getSourceKind(request);
  const changedCount = changed + unproven;

  async function applyRequest(): Promise<void> {
    const result = await settleAction(dispatch, applyPatch(request));
    if (!result.ok) {
      const showFailure =
        result.failure.code === 'proofFailed' ? setProofFailure : showFailureToast;
      showFailure(result.failure);
      return;
    }
    dispatch(replaceDetail({ kind: 'patchRun', patchRunId: result.value.patchRunId }));
    if (kind === 'patch') {
      resetEditor();
    } else if (changedCount > 0) {
      selectRemainingTargets();
    }
  }

  /** A second run for the rest must skip the migrated payloads, which a step could change again. */
  function selectRemainingTargets(): void {
    const payloadIds = targets
      .filter(({ outcome }) => outcome.status === 'undecided' || outcome.status === 'failed')
      .map(target => target.payloadId);
    if (payloadIds.length > 0) {
      dispatch(
        setRecipeSelection({ kind: 'payloads', payloadIds, label: REMAINING_TARGETS_LABEL }),
      );
    }
  }

  /** The run now holds the text. It stays in the editor only for the targets that failed. */
  function resetEditor(): void {
    const payloadIds = targets
      .filter(target => target.outcome.status === 'failed')
      .map(target => target.payloadId);
    if (payloadIds.length === 0) {
      dispatch(discardDrafts({ projectId: request.projectId, draftKeys: ['patch'] }));
      dispatch(updatePatchSetup(INITIAL_PATCH_SETUP));
    } else if (changedCount > 0) {
      const label = 'Failed in the last run';
      dispatch(updatePatchSetup({ selection: { kind: 'payloads', payloadIds, label } }));
    }
  }

  return (
    <>
      <BottomActionBar>
        {changedCount === 0 ? (
          <ButtonRow minButtonWidth={MIN_FAILURE_BUTTON_WIDTH}>
            <Button
              variant="secondary"
              label={failed > 0 ? 'Apply and record the failure' : 'Apply and record the run'}
              onPress={applyRequest}
            />
            {!isSplit && (
              <Button
                label={`Edit the ${kind}`}
                icon="pencil-outline"
                onPress={() => dispatch(goBack())}
              />
            )}
          </ButtonRow>
        ) : (
          <Button
            label={`Apply to ${formatQuantity(changedCount, 'payload')}`}
            isDisabled={unproven > 0}
            onPress={() => (failed > 0 ? setIsConfirming(true) : applyRequest())}
          />
        )}
      </BottomActionBar>
      {isConfirming && (
        <ConfirmDialog
          title={`Apply to ${formatCount(changedCount)}, leave ${formatCount(targets.length - changedCount)} unchanged?`}
          message={`The ${kind} fails for ${formatQuantity(failed, 'payload')}, so the run is marked failed. You can still apply its inverse.`}
          confirmLabel={`Apply to ${formatCount(changedCount)}`}
          onConfirm={applyRequest}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {proofFailure && (
        <NoticeDialog
          title="Proof failed"
          message={describeFailure(proofFailure)}
          onClose={() => setProofFailure(null)}
        />
      )}
    </>
  );
}
