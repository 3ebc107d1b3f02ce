import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import type { AppDispatch, RootState } from '../core/types';
import { setDraftText } from '../state/draftsSlice';
import { storeDrafts } from './storeDrafts';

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
