import { createSelector } from '@reduxjs/toolkit';
import { createStatusFinder } from '../../models/payloadStatus';
import { selectLoadedWorkspace } from '../workspace/workspaceQuery';

/** Gives the function that returns the status of a payload of the open project. */
export const selectStatusFinder = createSelector([selectLoadedWorkspace], createStatusFinder);
