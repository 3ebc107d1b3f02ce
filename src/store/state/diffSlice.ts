import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Severity } from '../../engine/diff/types';
import type { ListPosition } from '../../models/listPosition';
import { NO_PROGRESS, type Progress } from '../../models/progress';
import { isProjectStateReset } from './openProjectSlice';

export type DiffView = 'changes' | 'operations';

/** `affecting` selects the changes that affect a payload. */
export type DiffFilter = 'all' | 'affecting' | 'accepted' | 'lapsed' | Severity;

type DiffState = {
  view: DiffView;
  filter: DiffFilter;
  searchText: string;
  /** Where the list was last left. `listKey` identifies its contents. */
  scrollPosition: { listKey: string; position: ListPosition } | null;
  /** Of the comparison that reported last. */
  comparison: { schemaPairKey: string; progress: Progress } | null;
  /** The comparison of this pair stops at its next step. */
  cancelledPairKey: string | null;
};

const initialState: DiffState = {
  view: 'changes',
  filter: 'all',
  searchText: '',
  scrollPosition: null,
  comparison: null,
  cancelledPairKey: null,
};

export const diffSlice = createSlice({
  name: 'diff',
  initialState,
  reducers: {
    setDiffView(state, { payload: view }: PayloadAction<DiffView>) {
      state.view = view;
    },
    setDiffFilter(state, { payload: filter }: PayloadAction<DiffFilter>) {
      state.filter = filter;
    },
    setDiffSearchText(state, { payload: searchText }: PayloadAction<string>) {
      state.searchText = searchText;
    },
    clearDiffFilters(state) {
      state.filter = initialState.filter;
      state.searchText = initialState.searchText;
    },
    setDiffScrollPosition(state, { payload }: PayloadAction<DiffState['scrollPosition']>) {
      state.scrollPosition = payload;
    },
    setDiffProgress(state, { payload }: PayloadAction<DiffState['comparison']>) {
      state.comparison = payload;
    },
    cancelDiff(state, { payload: schemaPairKey }: PayloadAction<string>) {
      state.cancelledPairKey = schemaPairKey;
    },
    resumeDiff(state) {
      state.cancelledPairKey = null;
    },
  },
  extraReducers: builder => builder.addMatcher(isProjectStateReset, () => initialState),
  selectors: {
    selectDiffView: state => state.view,
    selectDiffFilter: state => state.filter,
    selectDiffSearchText: state => state.searchText,
    selectDiffScrollPosition: state => state.scrollPosition,
    selectDiffProgress: ({ comparison }, schemaPairKey: string) =>
      comparison?.schemaPairKey === schemaPairKey ? comparison.progress : NO_PROGRESS,
    selectIsDiffCancelled: (state, schemaPairKey: string) =>
      state.cancelledPairKey === schemaPairKey,
  },
});

export const {
  cancelDiff,
  clearDiffFilters,
  resumeDiff,
  setDiffFilter,
  setDiffProgress,
  setDiffScrollPosition,
  setDiffSearchText,
  setDiffView,
} = diffSlice.actions;

export const {
  selectDiffFilter,
  selectDiffProgress,
  selectDiffScrollPosition,
  selectDiffSearchText,
  selectDiffView,
  selectIsDiffCancelled,
} = diffSlice.selectors;
