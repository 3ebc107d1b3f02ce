import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import type { LocalFile } from '../../services/FileService';
import type { AppDispatch, RootState } from '../core/types';
import { deleteLocalFiles } from '../files/localFiles';

function listUsedFiles({ navigation, comparison }: RootState): LocalFile[] {
  return navigation.location.screen === 'comparison' ? comparison.payloadFiles : [];
}

/** Deletes the copies of the payload files when they are removed, or their screen is closed. */
export function createComparisonCleanupMiddleware(): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    predicate: (_action, state, previousState) =>
      listUsedFiles(previousState).length > 0 && listUsedFiles(state).length === 0,
    effect(_action, api) {
      const files = listUsedFiles(api.getOriginalState());
      api.dispatch((_dispatch, _getState, extra) => deleteLocalFiles(extra, files));
    },
  });
  return listener.middleware;
}
