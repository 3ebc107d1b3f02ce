import { createEditHistory } from '../../models/editHistory';
import { type DraftKey, type EditorDraft, getPayloadDraftKey } from '../../models/editorDraft';
import type { Payload } from '../../models/payload';
import { createActionThunk, rethrowFailure } from '../core/createAppThunk';
import type { RootState } from '../core/types';
import { addPayload } from '../payloads/addPayload';
import { selectDraftText, setDraftText } from '../state/draftsSlice';
import { addDocument, selectEditedDocument } from '../state/editedDocumentsSlice';
import { replaceDetail, selectDetailEntries } from '../state/navigationSlice';
import { selectWorkspace } from '../workspace/workspaceQuery';
import { discardDrafts } from './discardDrafts';

/** Returns the first of payload-1.json, payload-2.json and so on that no payload has. */
function findUnusedPayloadName(payloads: Payload[]): string {
  const usedNames = new Set(payloads.map(payload => payload.fileName));
  let number = 1;
  while (usedNames.has(`payload-${number}.json`)) {
    number++;
  }
  return `payload-${number}.json`;
}

function selectOpenEditorDraftKey(state: RootState): DraftKey | undefined {
  const detail = selectDetailEntries(state).at(-1)?.detail;
  return detail?.kind === 'payloadEditor' ? getPayloadDraftKey(detail.payloadId) : undefined;
}

/**
 * Adds an editor's text to the corpus of the open project. The editor, its undo history and whatever
 * was typed during the save then belong to the added payload.
 */
export const addEditedPayload = createActionThunk(
  'drafts/addEditedPayload',
  async (draft: EditorDraft, { dispatch, getState }): Promise<Payload> => {
    const { projectId, draftKey, text } = draft;
    const fileName = findUnusedPayloadName(selectWorkspace(getState())?.payloads ?? []);
    const payload = await dispatch(addPayload({ projectId, fileName, text }))
      .unwrap()
      .catch(rethrowFailure);

    const addedAddress = { projectId, draftKey: getPayloadDraftKey(payload.id) };
    const latestText = selectDraftText(getState(), draft) ?? text;
    if (latestText !== text) {
      dispatch(setDraftText({ ...addedAddress, text: latestText }));
    }
    if (selectOpenEditorDraftKey(getState()) === draftKey) {
      const history = selectEditedDocument(getState(), draft)?.history ?? createEditHistory(text);
      dispatch(addDocument({ ...addedAddress, history, savedText: text }));
      dispatch(replaceDetail({ kind: 'payloadEditor', payloadId: payload.id }));
    }
    dispatch(discardDrafts({ projectId, draftKeys: [draftKey] }));
    return payload;
  },
);
