import type { ReactNode } from 'react';
import type { Cause } from '../../engine/causes/types';
import type { EvidenceError } from '../../engine/replay/types';
import { createPatchDraft, type DraftSource } from '../../store/patches/createPatchDraft';
import { useRunAction } from '../hooks/useRunAction';
import { useWorkspace } from '../hooks/useWorkspace';
import { describeCause } from './describeTargets';
import { useOpenPatch } from './useOpenPatch';

type PatchDrafter = {
  draftFromCause(cause: Cause): void;
  draftFromError(payloadId: string, error: EvidenceError): void;
  /** The caller renders it. */
  dialog: ReactNode;
};

/** Opens the patch editor with a draft and its targets. Wildcards stay off. */
export function useDraftPatch(): PatchDrafter {
  const projectId = useWorkspace().project.id;
  const runAction = useRunAction();
  const { openPatch, dialog } = useOpenPatch();

  async function startDraft(source: DraftSource): Promise<void> {
    const result = await runAction(createPatchDraft({ projectId, source }));
    if (result.ok) {
      const { patchText, op, payloadIds } = result.value;
      const label = source.kind === 'cause' ? describeCause(source.cause) : null;
      openPatch(patchText, {
        selection: { kind: 'payloads', payloadIds, label },
        expandsWildcards: false,
        draftedOp: op,
      });
    }
  }

  return {
    draftFromCause: cause => startDraft({ kind: 'cause', cause }),
    draftFromError: (payloadId, error) => startDraft({ kind: 'error', payloadId, error }),
    dialog,
  };
}
