import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CorpusFilter } from '../../models/corpusFilter';
import { showSection } from './navigationSlice';
import { isProjectStateReset } from './openProjectSlice';

export type CorpusTab = 'payloads' | 'fields';

type CorpusState = { tab: CorpusTab; filter: CorpusFilter };

const initialState: CorpusState = { tab: 'payloads', filter: { kind: 'all' } };

export const corpusSlice = createSlice({
  name: 'corpus',
  initialState,
  reducers: {
    setCorpusTab(state, { payload: tab }: PayloadAction<CorpusTab>) {
      state.tab = tab;
    },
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
  selectors: { selectCorpusTab: state => state.tab, selectCorpusFilter: state => state.filter },
});

export const { setCorpusFilter, setCorpusTab } = corpusSlice.actions;
export const { selectCorpusFilter, selectCorpusTab } = corpusSlice.selectors;
