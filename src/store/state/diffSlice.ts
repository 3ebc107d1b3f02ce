import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DiffDirection } from '../../engine/diff/types';
import { isProjectStateReset } from './openProjectSlice';

/** `affecting` selects the entries that break or recover a payload. */
export type DiffFilter = 'all' | 'affecting' | DiffDirection;

type DiffState = {
  filter: DiffFilter;
  /** The first visible item when the list was last left. `listKey` identifies its contents. */
  scrollPosition: { listKey: string; itemIndex: number; viewOffset: number } | null;
};

const initialState: DiffState = { filter: 'all', scrollPosition: null };

export const diffSlice = createSlice({
  name: 'diff',
  initialState,
  reducers: {
    setDiffFilter(state, { payload: filter }: PayloadAction<DiffFilter>) {
      state.filter = filter;
    },
    setDiffScrollPosition(state, { payload }: PayloadAction<DiffState['scrollPosition']>) {
      state.scrollPosition = payload;
    },
  },
  extraReducers: builder => builder.addMatcher(isProjectStateReset, () => initialState),
  selectors: {
    selectDiffFilter: state => state.filter,
    selectDiffScrollPosition: state => state.scrollPosition,
  },
});

export const { setDiffFilter, setDiffScrollPosition } = diffSlice.actions;
export const { selectDiffFilter, selectDiffScrollPosition } = diffSlice.selectors;
