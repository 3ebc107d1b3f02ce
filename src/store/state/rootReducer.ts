import { combineSlices } from '@reduxjs/toolkit';
import { diffSlice } from './diffSlice';
import { draftsSlice } from './draftsSlice';
import { jobsSlice } from './jobsSlice';
import { navigationSlice } from './navigationSlice';
import { openedFilesSlice } from './openedFilesSlice';
import { patchesSlice } from './patchesSlice';
import { projectsSlice } from './projectsSlice';
import { replaySlice } from './replaySlice';
import { reportsSlice } from './reportsSlice';
import { settingsSlice } from './settingsSlice';
import { startupSlice } from './startupSlice';
import { workspaceSlice } from './workspaceSlice';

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
