import type { EditorDraft } from '../../models/editorDraft';
import { createActionThunk, rethrowFailure } from '../core/createAppThunk';
import type { AppDispatch } from '../core/types';
import { savePayload } from '../payloads/savePayload';
import { saveSchema } from '../schemas/saveSchema';
import { selectDraftText } from '../state/draftsSlice';
import { addEditedPayload } from './addEditedPayload';
import type { UnsavedDocument } from './unsavedDocuments';

type DocumentSelection = { projectId: string; documents: UnsavedDocument[] };

function saveDocument(
  dispatch: AppDispatch,
  document: UnsavedDocument,
  draft: EditorDraft,
): Promise<unknown> {
  const { projectId, text } = draft;
  if (document.kind === 'schema') {
    return dispatch(saveSchema({ projectId, side: document.side, text })).unwrap();
  }
  if (document.payloadId === null) {
    return dispatch(addEditedPayload(draft)).unwrap();
  }
  return dispatch(savePayload({ projectId, payloadId: document.payloadId, text })).unwrap();
}

/** Saves each document's draft. The first failure stops it, and the remaining drafts stay. */
export const saveDocuments = createActionThunk(
  'drafts/saveDocuments',
  async ({ projectId, documents }: DocumentSelection, { dispatch, getState }) => {
    for (const document of documents) {
      const address = { projectId, draftKey: document.draftKey };
      const text = selectDraftText(getState(), address);
      if (text !== undefined) {
        await saveDocument(dispatch, document, { ...address, text }).catch(rethrowFailure);
      }
    }
  },
);
