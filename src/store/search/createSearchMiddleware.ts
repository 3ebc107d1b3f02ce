import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import type { AppDispatch, RootState } from '../core/types';
import type { SearchedList } from '../state/searchSlice';
import { searchContents } from './searchContents';
import { selectSearchProgress } from './selectSearchProgress';

const SEARCHED_LISTS: SearchedList[] = ['corpus', 'replay'];

/**
 * Searches while a list has content that its search has not seen. Each list has at most one chunk
 * in the worker, so fast typing queues no work.
 */
export function createSearchMiddleware(): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  for (const list of SEARCHED_LISTS) {
    listener.startListening({
      predicate: (_action, state) => selectSearchProgress(state, list).status === 'running',
      async effect(_action, { dispatch, getState, subscribe, unsubscribe }) {
        unsubscribe();
        let search = selectSearchProgress(getState(), list);
        while (search.status === 'running') {
          await dispatch(searchContents(list, search.pendingShas));
          search = selectSearchProgress(getState(), list);
        }
        subscribe();
      },
    });
  }
  return listener.middleware;
}
