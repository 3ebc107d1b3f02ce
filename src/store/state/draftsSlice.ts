import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  type DraftAddress,
  type DraftKey,
  type EditorDraft,
  findByAddress,
} from '../../models/editorDraft';
import { clearAllProjectStates, clearProjectState } from './openProjectSlice';

/** `isStored` is true while the Draft table holds this very text. */
type DraftEntry = EditorDraft & { isStored: boolean };

const initialState: DraftEntry[] = [];

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setDraftText(entries, { payload: draft }: PayloadAction<EditorDraft>) {
      const entry = findByAddress(entries, draft);
      if (entry === undefined) {
        entries.push({ ...draft, isStored: false });
      } else {
        entry.text = draft.text;
        entry.isStored = false;
      }
    },
    /** Text in memory is never older than stored text, so it is kept. */
    addStoredDrafts(entries, { payload: drafts }: PayloadAction<EditorDraft[]>) {
      for (const draft of drafts) {
        if (findByAddress(entries, draft) === undefined) {
          entries.push({ ...draft, isStored: true });
        }
      }
    },
    markDraftStored(entries, { payload: address }: PayloadAction<DraftAddress>) {
      const entry = findByAddress(entries, address);
      if (entry !== undefined) {
        entry.isStored = true;
      }
    },
    removeDrafts: (
      entries,
      { payload }: PayloadAction<{ projectId: string; draftKeys: DraftKey[] }>,
    ) =>
      entries.filter(
        entry =>
          entry.projectId !== payload.projectId || !payload.draftKeys.includes(entry.draftKey),
      ),
  },
  extraReducers: builder =>
    builder
      .addCase(clearProjectState, (entries, { payload: projectId }) =>
        entries.filter(entry => entry.projectId !== projectId),
      )
      .addCase(clearAllProjectStates, () => initialState),
  selectors: {
    selectDrafts: entries => entries,
    selectDraftText: (entries, address: DraftAddress) => findByAddress(entries, address)?.text,
    selectHasDraft: (entries, address: DraftAddress) =>
      findByAddress(entries, address) !== undefined,
  },
});

export const { setDraftText, addStoredDrafts, markDraftStored, removeDrafts } = draftsSlice.actions;
export const { selectDrafts, selectDraftText, selectHasDraft } = draftsSlice.selectors;
