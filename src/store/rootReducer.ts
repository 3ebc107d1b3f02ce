import { combineSlices } from '@reduxjs/toolkit';
import { diffSlice } from './diff/diffSlice';
import { draftsSlice } from './drafts/draftsSlice';
import { jobsSlice } from './jobs/jobsSlice';
import { navigationSlice } from './navigation/navigationSlice';
import { openedFilesSlice } from './openedFiles/openedFilesSlice';
import { patchesSlice } from './patches/patchesSlice';
import { projectsSlice } from './projects/projectsSlice';
import { replaySlice } from './replay/replaySlice';
import { reportsSlice } from './reports/reportsSlice';
import { settingsSlice } from './settings/settingsSlice';
import { startupSlice } from './startup/startupSlice';
import { workspaceSlice } from './workspace/workspaceSlice';

export const rootReducer = combineSlices(
  diffSlice,
  draftsSlice,
  jobsSlice,
  navigationSlice,
  openedFilesSlice,
  patchesSlice,
  projectsSlice,
  replaySlice,
  reportsSlice,
  settingsSlice,
  startupSlice,
  workspaceSlice,
);
