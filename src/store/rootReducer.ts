import { combineSlices } from '@reduxjs/toolkit';
import { draftsSlice } from './drafts/draftsSlice';
import { jobsSlice } from './jobs/jobsSlice';
import { navigationSlice } from './navigation/navigationSlice';
import { projectsSlice } from './projects/projectsSlice';
import { replaySlice } from './replay/replaySlice';
import { settingsSlice } from './settings/settingsSlice';
import { startupSlice } from './startup/startupSlice';
import { workspaceSlice } from './workspace/workspaceSlice';

export const rootReducer = combineSlices(
  draftsSlice,
  jobsSlice,
  navigationSlice,
  projectsSlice,
  replaySlice,
  settingsSlice,
  startupSlice,
  workspaceSlice,
);
