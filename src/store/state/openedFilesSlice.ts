import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OpenedFile } from './openedFileTypes';
import { clearAllProjectStates } from './openProjectSlice';

const initialState: OpenedFile[] = [];

/** The files that wait for their flow to start, oldest first. */
export const openedFilesSlice = createSlice({
  name: 'openedFiles',
  initialState,
  reducers: {
    addOpenedFile(files, { payload: file }: PayloadAction<OpenedFile>) {
      files.push(file);
    },
    /** The caller becomes responsible for deleting the copy. */
    removeOpenedFile: (files, { payload: id }: PayloadAction<string>) =>
      files.filter(file => file.id !== id),
  },
  // "Delete all data" deletes the copies.
  extraReducers: builder => builder.addCase(clearAllProjectStates, () => initialState),
  selectors: { selectNextOpenedFile: (files): OpenedFile | undefined => files[0] },
});

export const { addOpenedFile, removeOpenedFile } = openedFilesSlice.actions;
export const { selectNextOpenedFile } = openedFilesSlice.selectors;
