import { combineSlices } from '@reduxjs/toolkit';
import { capturePreviewSlice } from './capturePreviewSlice';
import { comparisonSlice } from './comparisonSlice';
import { corpusSlice } from './corpusSlice';
import { diffSlice } from './diffSlice';
import { draftsSlice } from './draftsSlice';
import { editedDocumentsSlice } from './editedDocumentsSlice';
import { fieldsSlice } from './fieldsSlice';
import { fileMigrationSlice } from './fileMigrationSlice';
import { jobsSlice } from './jobsSlice';
import { navigationSlice } from './navigationSlice';
import { openedFilesSlice } from './openedFilesSlice';
import { openProjectSlice } from './openProjectSlice';
import { patchesSlice } from './patchesSlice';
import { payloadSummariesSlice } from './payloadSummariesSlice';
import { payloadViewsSlice } from './payloadViewsSlice';
import { queryApi } from './queryApi';
import { queryProgressSlice } from './queryProgressSlice';
import { replaySlice } from './replaySlice';
import { reportsSlice } from './reportsSlice';
import { scanSlice } from './scanSlice';
import { schemaOutlineSlice } from './schemaOutlineSlice';
import { searchSlice } from './searchSlice';
import { settingsSlice } from './settingsSlice';
import { unsavedStepsSlice } from './unsavedStepsSlice';

export const rootReducer = combineSlices(
  capturePreviewSlice,
  comparisonSlice,
  corpusSlice,
  diffSlice,
  draftsSlice,
  editedDocumentsSlice,
  fieldsSlice,
  fileMigrationSlice,
  jobsSlice,
  navigationSlice,
  openedFilesSlice,
  openProjectSlice,
  patchesSlice,
  payloadSummariesSlice,
  payloadViewsSlice,
  queryApi,
  queryProgressSlice,
  replaySlice,
  reportsSlice,
  scanSlice,
  schemaOutlineSlice,
  searchSlice,
  settingsSlice,
  unsavedStepsSlice,
);
