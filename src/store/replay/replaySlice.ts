import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ReplayFilter } from '../../models/replay';
import { forgetAllProjects, startLoadingWorkspace } from '../workspace/workspaceSlice';
import { runReplay } from './runReplay';

type ReplayState = {
  filter: ReplayFilter;
  /** The project whose latest replay attempt was cancelled. */
  cancelledProjectId: string | null;
};

const initialState: ReplayState = { filter: { kind: 'all' }, cancelledProjectId: null };

export const replaySlice = createSlice({
  name: 'replay',
  initialState,
  reducers: {
    setReplayFilter(state, { payload: filter }: PayloadAction<ReplayFilter>) {
      state.filter = filter;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(runReplay.pending, state => {
        state.cancelledProjectId = null;
      })
      .addCase(runReplay.rejected, (state, { payload: failure, meta }) => {
        if (failure?.code === 'cancelled') {
          state.cancelledProjectId = meta.arg.projectId;
        }
      })
      .addCase(runReplay.fulfilled, state => {
        state.cancelledProjectId = null;
        // A list of payloads describes the run that it was taken from.
        if (state.filter.kind === 'payloads') {
          state.filter = initialState.filter;
        }
      })
      .addMatcher(isAnyOf(startLoadingWorkspace, forgetAllProjects), () => initialState),
  selectors: {
    selectReplayFilter: state => state.filter,
    selectWasReplayCancelled: (state, projectId: string) => state.cancelledProjectId === projectId,
  },
});

export const { setReplayFilter } = replaySlice.actions;
export const { selectReplayFilter, selectWasReplayCancelled } = replaySlice.selectors;
