import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ReportFormat } from '../../formats/report/types';
import type { ReplayFilter } from '../../models/replay';
import { setOpenProjectId } from './openProjectSlice';
import { setReplayFilter } from './replaySlice';

type ReportsState = {
  format: ReportFormat;
  /** Null while the report follows the filter of the impact matrix. */
  scopeOverride: ReplayFilter | null;
};

const initialState: ReportsState = { format: 'markdown', scopeOverride: null };

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    setReportFormat(state, { payload: format }: PayloadAction<ReportFormat>) {
      state.format = format;
    },
    /** A list of payloads is always the matrix's own filter, and expires with it. */
    setReportScope(state, { payload: filter }: PayloadAction<ReplayFilter>) {
      state.scopeOverride = filter.kind === 'payloads' ? null : filter;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(setReplayFilter, setOpenProjectId), state => {
      state.scopeOverride = null;
    }),
  selectors: {
    selectReportFormat: state => state.format,
    selectReportScopeOverride: state => state.scopeOverride,
  },
});

export const { setReportFormat, setReportScope } = reportsSlice.actions;
export const { selectReportFormat, selectReportScopeOverride } = reportsSlice.selectors;
