import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isProjectStateReset } from './openProjectSlice';

/** The identifying values of each content that a row has shown. Null while they are computed. */
const initialState: Record<string, string | null | undefined> = {};

export const payloadSummariesSlice = createSlice({
  name: 'payloadSummaries',
  initialState,
  reducers: {
    markSummariesPending(summaries, { payload: shas }: PayloadAction<string[]>) {
      shas.forEach(sha256 => (summaries[sha256] = null));
    },
    /** An undefined `summary` could not be computed, and can be requested again. */
    setSummaries(summaries, { payload }: PayloadAction<{ sha256: string; summary?: string }[]>) {
      for (const { sha256, summary } of payload) {
        // Otherwise the project was closed or deleted meanwhile.
        if (summaries[sha256] === null) {
          summaries[sha256] = summary;
        }
      }
    },
  },
  extraReducers: builder => builder.addMatcher(isProjectStateReset, () => initialState),
  selectors: { selectPayloadSummary: (summaries, sha256: string) => summaries[sha256] },
});

export const { markSummariesPending, setSummaries } = payloadSummariesSlice.actions;
export const { selectPayloadSummary } = payloadSummariesSlice.selectors;
