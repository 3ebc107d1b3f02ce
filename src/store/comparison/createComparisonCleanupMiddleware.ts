import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import type { LocalFile } from '../../services/FileService';
import type { AppDispatch, RootState } from '../core/types';
import { deleteLocalFiles } from '../files/localFiles';
import { releaseSchemaImports } from '../schemaImport/releaseSchemaImports';

function isComparisonOpen({ navigation }: RootState): boolean {
  return navigation.location.screen === 'comparison';
}

function listUsedFiles(state: RootState): LocalFile[] {
  return isComparisonOpen(state) ? state.comparison.payloadFiles : [];
}

/**
 * Deletes the copies of the payload files when they are removed, or their screen is closed.
 * Closing it also frees the sides' files.
 */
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
  listener.startListening({
    predicate: (_action, state, previousState) =>
      isComparisonOpen(previousState) && !isComparisonOpen(state),
    effect: (_action, api) => void api.dispatch(releaseSchemaImports()),
  });
  return listener.middleware;
}
