import { createSlice, freeze, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { LoadState } from '../../models/loadState';
import type { DiffFilter, FormattedDiff } from '../diff/types';
import { forgetAllProjects, forgetProject, startLoadingWorkspace } from './workspaceSlice';

const MAX_CACHED_DIFF_COUNT = 4;

type CachedDiff = { diffKey: string; loadState: LoadState<FormattedDiff> };

type DiffState = {
  /** By `getSchemaPairKey`, the oldest first. */
  diffs: CachedDiff[];
  filter: DiffFilter;
  /** The first visible item when the list was last left. `listKey` identifies its contents. */
  scrollPosition: { listKey: string; itemIndex: number; viewOffset: number } | null;
};

const initialState: DiffState = { diffs: [], filter: 'all', scrollPosition: null };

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
    selectDiffFilter: state => state.filter,
    selectDiffScrollPosition: state => state.scrollPosition,
  },
});

export const { setDiff, setDiffFilter, setDiffScrollPosition, startLoadingDiff } =
  diffSlice.actions;

export const { selectDiffFilter, selectDiffScrollPosition, selectDiffState } = diffSlice.selectors;
