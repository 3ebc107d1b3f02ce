import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_PROGRESS, type Progress } from '../../models/progress';

/** The running tracked queries. An aborted request can outlive the start of its successor. */
type QueryProgress = { queryKey: string; requestId: string; progress: Progress };

const initialState: QueryProgress[] = [];

export const queryProgressSlice = createSlice({
  name: 'queryProgress',
  initialState,
  reducers: {
    setQueryProgress: (entries, { payload }: PayloadAction<QueryProgress>) =>
      entries.filter(entry => entry.queryKey !== payload.queryKey).concat(payload),
    removeQueryProgress: (entries, { payload: requestId }: PayloadAction<string>) =>
      entries.filter(entry => entry.requestId !== requestId),
  },
  selectors: {
    selectQueryProgress: (entries, queryKey: string) =>
      entries.find(entry => entry.queryKey === queryKey)?.progress ?? NO_PROGRESS,
  },
});

export const { removeQueryProgress, setQueryProgress } = queryProgressSlice.actions;
export const { selectQueryProgress } = queryProgressSlice.selectors;
