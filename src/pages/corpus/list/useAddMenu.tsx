import { useState } from 'react';
import { ActionMenu, type MenuItem } from '../../../Components/dialogs/ActionMenu';
import { showToast } from '../../../Components/feedback/Toast';
import { readClipboardText } from '../../../store/clipboard/clipboard';
import { useAppDispatch, useAppStore } from '../../../store/hooks';
import { copyPastedCapture } from '../../../store/imports/copyPastedCapture';
import { pickImportFiles } from '../../../store/imports/pickImportFiles';
import { selectHasDraft, setDraftText } from '../../../store/state/draftsSlice';
import { showDetail } from '../../../store/state/navigationSlice';
import type { PageAction } from '../../shared/actions/PageAction';
import { settleAction } from '../../shared/actions/settleAction';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useIsApiProject } from '../../shared/queries/useIsApiProject';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { usePickCapture } from '../import/usePickCapture';
import { useImportFiles } from './useImportFiles';

/** The menu of ways to add payloads, and the dialogs that it leads to. */
export function useAddMenu(): PageAction {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const fileImport = useImportFiles();
  const pickCapture = usePickCapture();
  const projectId = useProjectId();
  const isApi = useIsApiProject();
  const [isOpen, setIsOpen] = useState(false);

  function showNewPayload(): void {
    dispatch(showDetail({ kind: 'payloadEditor', payloadId: null }));
  }

  function showPastedPayload(text: string): void {
    const address = { projectId, draftKey: 'newPayload' } as const;
    if (selectHasDraft(store.getState(), address)) {
      showToast('Save or discard this unsaved payload first.', 'danger');
    } else if (text !== '') {
      dispatch(setDraftText({ ...address, text }));
    } else {
      // The system's own Paste works even when the app may not read the clipboard.
      showToast('No text could be read from the clipboard. Paste it into the editor.', 'danger');
    }
    showNewPayload();
  }

  async function pasteText(): Promise<void> {
    const clipboard = await settleAction(dispatch, readClipboardText());
    const text = clipboard.ok ? clipboard.value : '';
    const capture = await runAction(copyPastedCapture(text));
    if (!capture.ok) {
      return;
    }
    if (capture.value === null) {
      showPastedPayload(text);
    } else {
      dispatch(showDetail({ kind: 'captureImport', files: [capture.value] }));
    }
  }

  async function pickFiles(): Promise<void> {
    const result = await runAction(pickImportFiles());
    if (result.ok) {
      await fileImport.startImport({ projectId, files: result.value });
    }
  }

  const items: MenuItem[] = [
    {
      label: 'Paste',
      description: 'A payload or a capture on the clipboard',
      icon: 'content-paste',
      onPress: pasteText,
    },
    {
      label: 'New payload',
      description: 'Start with an empty editor',
      icon: 'file-plus-outline',
      onPress: showNewPayload,
    },
    {
      label: 'Import files',
      description: 'JSON, JSONC or YAML, one payload each',
      icon: 'file-multiple-outline',
      onPress: pickFiles,
    },
    {
      label: 'Import a capture',
      description: isApi
        ? 'A HAR file, whose calls find their operations'
        : 'JSON Lines, HAR, a zip or an array to split',
      icon: 'tray-arrow-down',
      onPress: pickCapture,
    },
  ];

  return {
    start: () => setIsOpen(true),
    dialog: (
      <>
        {isOpen && (
          <ActionMenu title="Add payloads" items={items} onClose={() => setIsOpen(false)} />
        )}
        {fileImport.dialog}
      </>
    ),
  };
}
