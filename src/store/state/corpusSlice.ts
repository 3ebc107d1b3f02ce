import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CorpusFilter } from '../../models/corpusFilter';
import { showSection } from './navigationSlice';
import { isProjectStateReset } from './openProjectSlice';

type CorpusState = { filter: CorpusFilter };

const initialState: CorpusState = { filter: { kind: 'all' } };

export const corpusSlice = createSlice({
  name: 'corpus',
  initialState,
  reducers: {
    setCorpusFilter(state, { payload: filter }: PayloadAction<CorpusFilter>) {
      state.filter = filter;
    },
  },
  extraReducers: builder =>
    builder
      // The tab bar leads to the whole corpus. Back from a link keeps the filter.
      .addCase(showSection, state => {
        state.filter = initialState.filter;
      })
      .addMatcher(isProjectStateReset, () => initialState),
  selectors: { selectCorpusFilter: state => state.filter },
});

export const { setCorpusFilter } = corpusSlice.actions;
export const { selectCorpusFilter } = corpusSlice.selectors;
