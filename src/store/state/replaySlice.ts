import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReplayFilter } from '../../models/replay';
import { addJob } from './jobsSlice';
import { isProjectStateReset } from './openProjectSlice';

type ReplayState = {
  filter: ReplayFilter;
  /** The project whose latest replay attempt was cancelled. */
  cancelledProjectId: string | null;
};

const initialState: ReplayState = {
  filter: { kind: 'all' },
  cancelledProjectId: null,
};

export const replaySlice = createSlice({
  name: 'replay',
  initialState,
  reducers: {
    setReplayFilter(state, { payload: filter }: PayloadAction<ReplayFilter>) {
      state.filter = filter;
    },
    markReplayCancelled(state, { payload: projectId }: PayloadAction<string>) {
      state.cancelledProjectId = projectId;
    },
    /** A list of payloads describes the run that it was taken from, so a new run ends it. */
    clearPayloadFilter(state) {
      if (state.filter.kind === 'payloads') {
        state.filter = initialState.filter;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(addJob, (state, { payload: job }) => {
        if (job.kind === 'replay') {
          state.cancelledProjectId = null;
        }
      })
      .addMatcher(isProjectStateReset, () => initialState),
  selectors: {
    selectReplayFilter: state => state.filter,
    selectWasReplayCancelled: (state, projectId: string) => state.cancelledProjectId === projectId,
  },
});

export const { markReplayCancelled, clearPayloadFilter, setReplayFilter } = replaySlice.actions;
export const { selectReplayFilter, selectWasReplayCancelled } = replaySlice.selectors;
