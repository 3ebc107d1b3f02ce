import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { buildSetDraft } from '../../database/draftRepository';
import { createAppThunk } from '../core/createAppThunk';
import type { AppDispatch, RootState } from '../core/types';
import { markDraftStored, selectDrafts, setDraftText } from '../state/draftsSlice';

/**
 * Copies changed drafts to the database. One that fails stays in memory for the next call. It waits
 * for earlier writes, or it could store a draft again that one of them has just deleted.
 */
export const storeDrafts = createAppThunk(
  'drafts/storeDrafts',
  (_argument: void, { dispatch, getState, extra }) =>
    extra.writeQueue.runExclusive(async () => {
      const changedDrafts = selectDrafts(getState()).filter(draft => !draft.isStored);
      await extra.database.runBatch(changedDrafts.map(buildSetDraft));
      // An entry that was discarded and typed again in the meantime is another object.
      selectDrafts(getState())
        .filter(draft => changedDrafts.includes(draft))
        .forEach(draft => dispatch(markDraftStored(draft)));
    }),
);

export const DRAFT_DEBOUNCE_MS = 500;

/** Stores the drafts once typing pauses. */
export function createDraftMiddleware(): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    actionCreator: setDraftText,
    async effect(_action, api) {
      api.cancelActiveListeners();
      await api.delay(DRAFT_DEBOUNCE_MS);
      await api.dispatch(storeDrafts());
    },
  });
  return listener.middleware;
}
