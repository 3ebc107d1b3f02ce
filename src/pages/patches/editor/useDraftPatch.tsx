import { type ReactNode, useState } from 'react';
import type { Cause } from '../../../engine/causes/types';
import type { PatchDraft } from '../../../engine/draftPatch/types';
import type { EvidenceError } from '../../../engine/replay/types';
import { formatCause } from '../../../models/labels';
import { createPatchDraft, type DraftSource } from '../../../store/patches/createPatchDraft';
import type { TargetSelection } from '../../../store/state/patchTypes';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { DraftChoiceMenu } from './DraftChoiceMenu';
import { useOpenPatch } from './useOpenPatch';

type PatchDrafter = {
  draftFromCause(cause: Cause): void;
  draftFromError(payloadId: string, error: EvidenceError): void;
  /** The caller renders it. */
  dialog: ReactNode;
};

type PendingChoice = { choices: PatchDraft[]; selection: TargetSelection };

/** Opens the patch editor with a draft and its targets, after any choice. Wildcards stay off. */
export function useDraftPatch(): PatchDrafter {
  const projectId = useProjectId();
  const runAction = useRunAction();
  const patchOpener = useOpenPatch();
  const [pendingChoice, setPendingChoice] = useState<PendingChoice | null>(null);

  function openDraft({ patchText, fix }: PatchDraft, selection: TargetSelection): void {
    patchOpener.openPatch(patchText, { selection, expandsWildcards: false, draftedFix: fix });
  }

  async function startDraft(source: DraftSource): Promise<void> {
    const result = await runAction(createPatchDraft({ projectId, source }));
    if (!result.ok) {
      return;
    }
    const { proposal, payloadIds } = result.value;
    const label = source.kind === 'cause' ? formatCause(source.cause) : null;
    const selection: TargetSelection = { kind: 'payloads', payloadIds, label };
    if (proposal.status === 'decided') {
      openDraft(proposal.draft, selection);
    } else {
      setPendingChoice({ choices: proposal.choices, selection });
    }
  }

  const dialog = (
    <>
      {pendingChoice && (
        <DraftChoiceMenu
          choices={pendingChoice.choices}
          onChoose={draft => openDraft(draft, pendingChoice.selection)}
          onClose={() => setPendingChoice(null)}
        />
      )}
      {patchOpener.dialog}
    </>
  );

  return {
    draftFromCause: cause => startDraft({ kind: 'cause', cause }),
    draftFromError: (payloadId, error) => startDraft({ kind: 'error', payloadId, error }),
    dialog,
  };
}
