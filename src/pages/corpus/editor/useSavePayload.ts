import { useState } from 'react';
import { showToast } from '../../../Components/feedback/Toast';
import type { DraftKey } from '../../../models/editorDraft';
import type { Payload } from '../../../models/payload';
import { addEditedPayload } from '../../../store/drafts/addEditedPayload';
import { savePayload } from '../../../store/payloads/savePayload';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useProjectId } from '../../shared/queries/workspaceHooks';

type PayloadSaver = {
  /** The text of the running or last successful save. The editor shows it until it is read back. */
  submittedText: string | null;
  isSaving: boolean;
  saveText(text: string): Promise<void>;
};

/** Saves the text of `payload`, or adds a payload when there is none. */
export function useSavePayload(payload: Payload | undefined, draftKey: DraftKey): PayloadSaver {
  const runAction = useRunAction();
  const projectId = useProjectId();
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  async function addText(text: string): Promise<boolean> {
    const result = await runAction(addEditedPayload({ projectId, draftKey, text }));
    if (result.ok) {
      showToast(`Added “${result.value.fileName}”`);
    }
    return result.ok;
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
