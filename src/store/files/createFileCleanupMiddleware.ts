import { createListenerMiddleware, createSelector, type Middleware } from '@reduxjs/toolkit';
import type { LocalFile } from '../../services/FileService';
import type { AppDispatch, RootState } from '../core/types';
import { selectComparison } from '../state/comparisonSlice';
import { selectMigrationFiles } from '../state/fileMigrationSlice';
import { selectLocation } from '../state/navigationSlice';
import type { Detail, Location } from '../state/navigationTypes';
import { selectScanFiles } from '../state/scanSlice';
import { deleteLocalFiles } from './localFiles';

function listDetailFiles(detail: Detail): LocalFile[] {
  switch (detail.kind) {
    case 'captureImport':
      return detail.files;
    case 'scanSetup':
    case 'migrationSetup':
      return [detail.file];
    default:
      return [];
  }
}

/** The files of each page that is open or that Back returns to. */
function listPageFiles(location: Location, comparedFiles: LocalFile[]): LocalFile[] {
  if (location.screen === 'comparison') {
    return comparedFiles;
  }
  return [location, location.returnLocation]
    .flatMap(candidate => candidate?.details ?? [])
    .flatMap(({ detail }) => listDetailFiles(detail));
}

const selectUsedFiles = createSelector(
  [
    selectLocation,
    (state: RootState) => selectComparison(state).payloadFiles,
    selectScanFiles,
    selectMigrationFiles,
  ],
  (location, comparedFiles, scanFiles, migrationFiles) =>
    listPageFiles(location, comparedFiles).concat(scanFiles, migrationFiles),
);

/** Deletes a temporary file once no page, scan or migration can read it, however they ended. */
export function createFileCleanupMiddleware(): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    predicate: (_action, state, previousState) =>
      selectUsedFiles(previousState) !== selectUsedFiles(state),
    effect(_action, api) {
      const previousFiles = selectUsedFiles(api.getOriginalState());
      const usedPaths = new Set(selectUsedFiles(api.getState()).map(file => file.path));
      const unusedFiles = previousFiles.filter(file => !usedPaths.has(file.path));
      api.dispatch((_dispatch, _getState, extra) => deleteLocalFiles(extra, unusedFiles));
    },
  });
  return listener.middleware;
}
