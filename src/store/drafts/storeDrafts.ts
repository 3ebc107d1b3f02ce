import { buildSetDraft } from '../../database/draftRepository';
import { createQueryThunk } from '../createAppThunk';
import { markDraftStored, selectDrafts } from './draftsSlice';

/** Copies changed drafts to the database. One that fails stays in memory for the next call. */
export const storeDrafts = createQueryThunk(
  'drafts/storeDrafts',
  async (_argument: void, { dispatch, getState, extra }) => {
    const changedDrafts = selectDrafts(getState()).filter(draft => !draft.isStored);
    await extra.database.runBatch(changedDrafts.map(buildSetDraft));
    changedDrafts.forEach(draft => dispatch(markDraftStored(draft)));
  },
);
