import { useState } from 'react';
import { showToast } from '../../Components/Toast';
import type { DraftKey } from '../../models/draft';
import type { Payload } from '../../models/payload';
import { discardDrafts } from '../../store/drafts/discardDrafts';
import { selectDraftText, setDraftText } from '../../store/drafts/draftsSlice';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { replaceDetail, selectDetailEntries } from '../../store/navigation/navigationSlice';
import { addPayload } from '../../store/payloads/addPayload';
import { savePayload } from '../../store/payloads/savePayload';
import { useRunAction } from '../hooks/useRunAction';
import { useWorkspace } from '../hooks/useWorkspace';
import { findUnusedPayloadName } from './findUnusedPayloadName';

type PayloadSaver = {
  /** The text of the running or last successful save. The editor shows it until it is read back. */
  submittedText: string | null;
  isSaving: boolean;
  saveText(text: string): Promise<void>;
};

/** Saves the text of `payload`, or adds a payload when there is none. */
export function useSavePayload(payload: Payload | undefined, draftKey: DraftKey): PayloadSaver {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { project, payloads } = useWorkspace();
  const projectId = project.id;
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  /** Continues in the same editor, with whatever was typed during the save. */
  function showAddedPayload(payloadId: string, savedText: string): void {
    const text = selectDraftText(store.getState(), { projectId, draftKey }) ?? savedText;
    if (text !== savedText) {
      dispatch(setDraftText({ projectId, draftKey: `payload:${payloadId}`, text }));
    }
    dispatch(replaceDetail({ kind: 'payloadEditor', payloadId }));
    dispatch(discardDrafts({ projectId, draftKeys: [draftKey] }));
  }

  async function addText(text: string): Promise<boolean> {
    const getPageKey = (): string | undefined => selectDetailEntries(store.getState()).at(-1)?.key;
    const pageKey = getPageKey();
    const fileName = findUnusedPayloadName(payloads);
    const result = await runAction(addPayload({ projectId, fileName, text }));
    if (!result.ok) {
      return false;
    }
    showToast(`Added “${fileName}”`);
    if (getPageKey() === pageKey) {
      showAddedPayload(result.value.id, text);
    }
    return true;
  }

  async function saveText(text: string): Promise<void> {
    setSubmittedText(text);
    setIsSaving(true);
    const isSaved = payload
      ? (await runAction(savePayload({ projectId, payloadId: payload.id, text }))).ok
      : await addText(text);
    setIsSaving(false);
    if (!isSaved) {
      setSubmittedText(null);
    }
  }

  return { submittedText, isSaving, saveText };
}
