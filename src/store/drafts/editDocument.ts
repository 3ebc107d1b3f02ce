import type { EditOperation } from '../../engine/patch/applyEdit';
import { applyTextChanges } from '../../engine/text/applyTextChanges';
import { type EditHistory, recordText, redoStep, undoStep } from '../../models/editHistory';
import type { DraftAddress } from '../../models/editorDraft';
import { FailureError } from '../../models/failure';
import { createAppThunk } from '../core/createAppThunk';
import type { AppThunk, RootState } from '../core/types';
import { setDraftText } from '../state/draftsSlice';
import { selectEditedDocument, updateDocument } from '../state/editedDocumentsSlice';
import { discardDrafts } from './discardDrafts';

/** A function gets the text as it is once all earlier edits have been applied. */
export type DocumentEdit =
  EditOperation[] | ((text: string) => EditOperation[] | Promise<EditOperation[]>);

function selectHistory(state: RootState, address: DraftAddress): EditHistory {
  const document = selectEditedDocument(state, address);
  if (document === undefined) {
    throw new FailureError({ code: 'recordNotFound' });
  }
  return document.history;
}

/** Makes the text of `history` the draft. The saved text drops the draft instead. */
function setHistory(address: DraftAddress, history: EditHistory): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateDocument({ ...address, history }));
    if (history.text === selectEditedDocument(getState(), address)?.savedText) {
      dispatch(discardDrafts({ projectId: address.projectId, draftKeys: [address.draftKey] }));
    } else {
      dispatch(setDraftText({ ...address, text: history.text }));
    }
  };
}

/** The document is open. With `continuesStep`, Undo reverts this change with the previous one. */
export function setDocumentText(
  address: DraftAddress,
  text: string,
  continuesStep = false,
): AppThunk {
  return (dispatch, getState) => {
    const history = selectHistory(getState(), address);
    dispatch(setHistory(address, recordText(history, text, continuesStep)));
  };
}

/** Records what an open document shows. A Discard or an import thereby becomes an undo step. */
export function trackDocument(
  address: DraftAddress,
  text: string,
  savedText: string | null,
): AppThunk {
  return (dispatch, getState) => {
    const document = selectEditedDocument(getState(), address);
    if (document && (document.history.text !== text || document.savedText !== savedText)) {
      const history = recordText(document.history, text);
      dispatch(updateDocument({ ...address, history, savedText }));
    }
  };
}

/** Applies `edit` as one undo step, after the edits that were requested before it. */
export const editDocument = createAppThunk(
  'drafts/editDocument',
  (
    { address, edit }: { address: DraftAddress; edit: DocumentEdit },
    { dispatch, getState, extra },
  ) =>
    extra.editQueue.runExclusive(async () => {
      // The edit runs again if the user has typed while it was in the worker.
      for (;;) {
        const { text } = selectHistory(getState(), address);
        const operations = typeof edit === 'function' ? await edit(text) : edit;
        const result = await extra.engineWorker.runTask('computeEditChange', { text, operations });
        if (!result.ok) {
          throw new FailureError({ code: 'invalidInput', reason: `${result.message}.` });
        }
        if (selectHistory(getState(), address).text === text) {
          return dispatch(setDocumentText(address, applyTextChanges(text, [result.change])));
        }
      }
    }),
);

const HISTORY_COMMANDS = { undo: undoStep, redo: redoStep };

export type HistoryCommand = keyof typeof HISTORY_COMMANDS;

/** Waits for the edits that are in the worker, so that Undo reverts the one that was made last. */
export const runHistoryCommand = createAppThunk(
  'drafts/runHistoryCommand',
  (input: { address: DraftAddress; command: HistoryCommand }, { dispatch, getState, extra }) =>
    extra.editQueue.runExclusive(() => {
      const history = HISTORY_COMMANDS[input.command](selectHistory(getState(), input.address));
      dispatch(setHistory(input.address, history));
    }),
);
