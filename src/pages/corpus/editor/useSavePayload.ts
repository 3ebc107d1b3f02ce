import { useState } from 'react';
import { showToast } from '../../../Components/feedback/Toast';
import type { DraftKey } from '../../../models/editorDraft';
import type { Payload } from '../../../models/payload';
import { addEditedPayload } from '../../../store/drafts/addEditedPayload';
import { savePayload } from '../../../store/payloads/savePayload';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useProjectId } from '../../shared/queries/workspaceHooks';

type PayloadSaver = {
  isSaving: boolean;
  saveText(text: string): Promise<void>;
};

/** Saves the text of `payload`, or adds a payload when there is none. */
export function useSavePayload(payload: Payload | undefined, draftKey: DraftKey): PayloadSaver {
  const runAction = useRunAction();
  const projectId = useProjectId();
  const [isSaving, setIsSaving] = useState(false);

  async function addText(text: string): Promise<void> {
    const result = await runAction(addEditedPayload({ projectId, draftKey, text }));
    if (result.ok) {
      showToast(`Added “${result.value.fileName}”`);
    }
  }

  async function saveText(text: string): Promise<void> {
    setIsSaving(true);
    await (payload
      ? runAction(savePayload({ projectId, payloadId: payload.id, text }))
      : addText(text));
    setIsSaving(false);
  }

  return { isSaving, saveText };
}
