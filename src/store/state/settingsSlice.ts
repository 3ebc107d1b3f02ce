import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../models/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    setSettings: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
  selectors: {
    selectEditorFontSize: settings => settings.editorFontSize,
    selectEditorWrapsLines: settings => settings.editorWrapsLines,
  },
});

export const { setSettings } = settingsSlice.actions;
export const { selectEditorFontSize, selectEditorWrapsLines } = settingsSlice.selectors;
