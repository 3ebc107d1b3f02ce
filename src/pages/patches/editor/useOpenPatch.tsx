import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { useAppStore } from '../../../store/hooks';
import { selectDraftText, setDraftText } from '../../../store/state/draftsSlice';
import { showLinkedSection } from '../../../store/state/navigationSlice';
import { setPatchTab, updatePatchSetup } from '../../../store/state/patchesSlice';
import type { PatchSetup } from '../../../store/state/patchTypes';
import { useProjectId } from '../../shared/queries/workspaceHooks';

type PatchOpener = { openPatch(text: string, setup: PatchSetup): void; dialog: ReactNode };

/** Puts a patch into the editor and shows it. It asks before it replaces another patch. */
export function useOpenPatch(): PatchOpener {
  const store = useAppStore();
  const address = { projectId: useProjectId(), draftKey: 'patch' } as const;
  const [pendingPatch, setPendingPatch] = useState<{ text: string; setup: PatchSetup } | null>(
    null,
  );

  function showPatch(text: string, setup: PatchSetup): void {
    store.dispatch(setDraftText({ ...address, text }));
    store.dispatch(updatePatchSetup(setup));
    store.dispatch(setPatchTab('editor'));
    store.dispatch(showLinkedSection('patch'));
  }

  function openPatch(text: string, setup: PatchSetup): void {
    const currentText = selectDraftText(store.getState(), address) ?? '';
    if (currentText.trim() === '' || currentText === text) {
      showPatch(text, setup);
    } else {
      setPendingPatch({ text, setup });
    }
  }

  return {
    openPatch,
    dialog: pendingPatch && (
      <ConfirmDialog
        isDestructive
        title="Replace the patch in Patch Lab?"
        message="The editor already holds a patch. Its text and its targets will be replaced."
        confirmLabel="Replace"
        onConfirm={() => showPatch(pendingPatch.text, pendingPatch.setup)}
        onClose={() => setPendingPatch(null)}
      />
    ),
  };
}
