import { buildDeleteDrafts } from '../../database/draftRepository';
import type { DraftKey } from '../../models/editorDraft';
import { createAppThunk } from '../core/createAppThunk';
import { removeDrafts } from '../state/draftsSlice';

type DraftSelection = { projectId: string; draftKeys: DraftKey[] };

/** Drops unsaved text from the state at once, then from the database. */
export const discardDrafts = createAppThunk(
  'drafts/discardDrafts',
  async (selection: DraftSelection, { dispatch, extra }) => {
    dispatch(removeDrafts(selection));
    await extra.database.runBatch([buildDeleteDrafts(selection.projectId, selection.draftKeys)]);
  },
);
