import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LoadState } from '../../models/loadState';

const initialState = { status: 'loading' } as LoadState<void>;

export const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    setStartupState: (_state, { payload }: PayloadAction<LoadState<void>>) => payload,
  },
  selectors: { selectStartupState: state => state },
});

export const { setStartupState } = startupSlice.actions;
export const { selectStartupState } = startupSlice.selectors;
