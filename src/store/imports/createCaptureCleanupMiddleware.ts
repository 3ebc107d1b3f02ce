import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import type { LocalFile } from '../../services/FileService';
import type { AppDispatch, RootState } from '../core/types';
import { deleteLocalFiles } from '../files/localFiles';

/** The files of each capture page that is open or that Back returns to. */
function listCaptureFiles({ navigation }: RootState): LocalFile[] {
  const { location } = navigation;
  return [location, location.returnLocation]
    .flatMap(candidate => candidate?.details ?? [])
    .flatMap(({ detail }) => (detail.kind === 'captureImport' ? detail.files : []));
}

/** Deletes the picker's copies once no page can read them, however their page was closed. */
export function createCaptureCleanupMiddleware(): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    predicate: (_action, state, previousState) => state.navigation !== previousState.navigation,
    effect(_action, api) {
      const usedPaths = new Set(listCaptureFiles(api.getState()).map(file => file.path));
      const unusedFiles = listCaptureFiles(api.getOriginalState()).filter(
        file => !usedPaths.has(file.path),
      );
      api.dispatch((_dispatch, _getState, extra) => deleteLocalFiles(extra, unusedFiles));
    },
  });
  return listener.middleware;
}
