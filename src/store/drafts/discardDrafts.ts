import { buildDeleteDrafts } from '../../database/draftRepository';
import type { Draft, DraftKey } from '../../models/draft';
import { createQueryThunk } from '../createAppThunk';
import type { ThunkApi } from '../types';
import { removeDrafts, selectDraftText } from './draftsSlice';

type DraftSelection = { projectId: string; draftKeys: DraftKey[] };

/** Drops unsaved text from the state at once, then from the database. */
export const discardDrafts = createQueryThunk(
  'drafts/discardDrafts',
  async (selection: DraftSelection, { dispatch, extra }) => {
    dispatch(removeDrafts(selection));
    await extra.database.runBatch([buildDeleteDrafts(selection.projectId, selection.draftKeys)]);
  },
);

/** After a save: drops the draft, unless the user has typed on since `savedDraft` was sent. */
export async function discardSavedDraft(api: ThunkApi, savedDraft: Draft): Promise<void> {
  const { projectId, draftKey, text } = savedDraft;
  if (selectDraftText(api.getState(), savedDraft) === text) {
    await api.dispatch(discardDrafts({ projectId, draftKeys: [draftKey] }));
  }
}
