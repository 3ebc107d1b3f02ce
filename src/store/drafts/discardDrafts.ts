import { buildDeleteDrafts } from '../../database/draftRepository';
import type { DraftKey } from '../../models/draft';
import { createQueryThunk } from '../createAppThunk';
import { removeDrafts } from './draftsSlice';

type DraftSelection = { projectId: string; draftKeys: DraftKey[] };

/** Drops unsaved text from the state at once, then from the database. */
export const discardDrafts = createQueryThunk(
  'drafts/discardDrafts',
  async (selection: DraftSelection, { dispatch, extra }) => {
    dispatch(removeDrafts(selection));
    await extra.database.runBatch([buildDeleteDrafts(selection.projectId, selection.draftKeys)]);
  },
);
