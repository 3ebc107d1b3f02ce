import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_PROGRESS, type Progress } from '../../models/progress';

export const capturePreviewSlice = createSlice({
  name: 'capturePreview',
  initialState: { progress: NO_PROGRESS },
  reducers: {
    setCapturePreviewProgress(state, { payload: progress }: PayloadAction<Progress>) {
      state.progress = progress;
    },
  },
  selectors: { selectCapturePreviewProgress: state => state.progress },
});

export const { setCapturePreviewProgress } = capturePreviewSlice.actions;
export const { selectCapturePreviewProgress } = capturePreviewSlice.selectors;
