import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createEditHistory, type EditHistory } from '../../models/editHistory';
import { type DraftAddress, findByAddress } from '../../models/editorDraft';
import { clearAllProjectStates, clearProjectState } from './openProjectSlice';

/** A document that an editor shows, or showed recently. */
export type EditedDocument = DraftAddress & {
  history: EditHistory;
  /** Null while it is being read, and once the document is closed. */
  savedText: string | null;
  /** The number of mounted components that show it. */
  viewCount: number;
};

/** A rotation closes a document and opens it again. Each one can hold several 5 MB texts. */
const MAX_CLOSED_DOCUMENTS = 4;

type DocumentAction<Fields> = PayloadAction<DraftAddress & Fields>;

/** The most recently closed document is last. */
const initialState: EditedDocument[] = [];

export const editedDocumentsSlice = createSlice({
  name: 'editedDocuments',
  initialState,
  reducers: {
    /** A text that changed while its document was closed starts a new history. */
    openDocument(documents, { payload: { text, ...address } }: DocumentAction<{ text: string }>) {
      const document = findByAddress(documents, address);
      const history = createEditHistory(text);
      if (document === undefined) {
        documents.push({ ...address, history, savedText: null, viewCount: 1 });
        return;
      }
      if (document.viewCount === 0 && document.history.text !== text) {
        document.history = history;
      }
      document.viewCount += 1;
    },
    closeDocument(documents, { payload: address }: PayloadAction<DraftAddress>) {
      const document = findByAddress(documents, address);
      if (document === undefined) {
        return;
      }
      documents.splice(documents.indexOf(document), 1);
      document.viewCount -= 1;
      if (document.viewCount === 0) {
        document.savedText = null;
      }
      // Otherwise the next new payload would inherit the steps of a discarded one.
      if (document.viewCount > 0 || document.history.text !== '') {
        documents.push(document);
      }
      const closedDocuments = documents.filter(({ viewCount }) => viewCount === 0);
      if (closedDocuments.length > MAX_CLOSED_DOCUMENTS) {
        documents.splice(documents.indexOf(closedDocuments[0]), 1);
      }
    },
    updateDocument(
      documents,
      { payload }: DocumentAction<Partial<Pick<EditedDocument, 'history' | 'savedText'>>>,
    ) {
      const document = findByAddress(documents, payload);
      if (document !== undefined) {
        Object.assign(document, payload);
      }
    },
    /** For an editor that is about to move to this address, and to continue `history` there. */
    addDocument(
      documents,
      { payload }: DocumentAction<{ history: EditHistory; savedText: string }>,
    ) {
      documents.push({ ...payload, viewCount: 0 });
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clearProjectState, (documents, { payload: projectId }) =>
        documents.filter(document => document.projectId !== projectId),
      )
      .addCase(clearAllProjectStates, () => initialState),
  selectors: {
    selectEditedDocument: (documents, address: DraftAddress) => findByAddress(documents, address),
  },
});

export const { openDocument, closeDocument, updateDocument, addDocument } =
  editedDocumentsSlice.actions;
export const { selectEditedDocument } = editedDocumentsSlice.selectors;
