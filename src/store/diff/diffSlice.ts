import { createSlice, freeze, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { LoadState } from '../../models/loadState';
import {
  forgetAllProjects,
  forgetProject,
  startLoadingWorkspace,
} from '../workspace/workspaceSlice';
import type { DiffFilter, DiffImpact, FormattedDiff } from './types';

const MAX_CACHED_DIFF_COUNT = 4;

type CachedDiff = { diffKey: string; loadState: LoadState<FormattedDiff> };

type CachedImpact = { runId: string; loadState: LoadState<DiffImpact> };

type DiffState = {
  /** By `getSchemaPairKey`, the oldest first. */
  diffs: CachedDiff[];
  impact: CachedImpact | null;
  filter: DiffFilter;
  /** The first visible item when the list was last left. `listKey` identifies its contents. */
  scrollPosition: { listKey: string; itemIndex: number; viewOffset: number } | null;
};

const initialState: DiffState = { diffs: [], impact: null, filter: 'all', scrollPosition: null };

// Results are frozen so that Immer does not walk thousands of rows. A result that is no longer
// awaited is dropped.
export const diffSlice = createSlice({
  name: 'diff',
  initialState,
  reducers: {
    startLoadingDiff(state, { payload: diffKey }: PayloadAction<string>) {
      state.diffs = state.diffs
        .filter(diff => diff.diffKey !== diffKey)
        .concat({ diffKey, loadState: { status: 'loading' } })
        .slice(-MAX_CACHED_DIFF_COUNT);
    },
    setDiff(state, { payload }: PayloadAction<CachedDiff>) {
      state.diffs = state.diffs.map(diff =>
        diff.diffKey === payload.diffKey ? freeze(payload) : diff,
      );
    },
    startLoadingImpact(state, { payload: runId }: PayloadAction<string>) {
      state.impact = { runId, loadState: { status: 'loading' } };
    },
    setImpact(state, { payload }: PayloadAction<CachedImpact>) {
      if (state.impact?.runId === payload.runId) {
        state.impact = freeze(payload);
      }
    },
    setDiffFilter(state, { payload: filter }: PayloadAction<DiffFilter>) {
      state.filter = filter;
    },
    setDiffScrollPosition(state, { payload }: PayloadAction<DiffState['scrollPosition']>) {
      state.scrollPosition = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(startLoadingWorkspace, state => ({ ...initialState, diffs: state.diffs }))
      .addMatcher(isAnyOf(forgetProject, forgetAllProjects), () => initialState),
  selectors: {
    selectDiffState: (state, diffKey: string) =>
      state.diffs.find(diff => diff.diffKey === diffKey)?.loadState,
    selectImpactState: ({ impact }, runId: string) =>
      impact?.runId === runId ? impact.loadState : undefined,
    selectDiffFilter: state => state.filter,
    selectDiffScrollPosition: state => state.scrollPosition,
  },
});

export const {
  setDiff,
  setDiffFilter,
  setDiffScrollPosition,
  setImpact,
  startLoadingDiff,
  startLoadingImpact,
} = diffSlice.actions;

export const { selectDiffFilter, selectDiffScrollPosition, selectDiffState, selectImpactState } =
  diffSlice.selectors;
