import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ReportFormat } from '../../formats/report/types';
import type { ReplayFilter } from '../../models/replay';
import { setOpenProjectId } from './openProjectSlice';
import { setReplayFilter } from './replaySlice';
import { setSearchText } from './searchSlice';

export type ReportTab = 'summary' | ReportFormat;

type ReportsState = {
  showsSummary: boolean;
  /** Of the full report. It is kept while the summary is shown. */
  format: ReportFormat;
  /** Null while the report follows the filter of the impact matrix. */
  scopeOverride: ReplayFilter | null;
};

const initialState: ReportsState = { showsSummary: true, format: 'markdown', scopeOverride: null };

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    setReportTab(state, { payload: tab }: PayloadAction<ReportTab>) {
      state.showsSummary = tab === 'summary';
      state.format = tab === 'summary' ? state.format : tab;
    },
    /** A list of payloads is always the matrix's own filter, and expires with it. */
    setReportScope(state, { payload: filter }: PayloadAction<ReplayFilter>) {
      state.scopeOverride = filter.kind === 'payloads' ? null : filter;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(setSearchText, (state, { payload: { list } }) =>
        list === 'replay' ? { ...state, scopeOverride: null } : state,
      )
      .addMatcher(isAnyOf(setReplayFilter, setOpenProjectId), state => {
        state.scopeOverride = null;
      }),
  selectors: {
    selectReportTab: (state): ReportTab => (state.showsSummary ? 'summary' : state.format),
    selectReportFormat: state => state.format,
    selectReportScopeOverride: state => state.scopeOverride,
  },
});

export const { setReportTab, setReportScope } = reportsSlice.actions;
export const { selectReportTab, selectReportFormat, selectReportScopeOverride } =
  reportsSlice.selectors;
