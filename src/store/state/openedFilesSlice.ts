import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../models/failure';
import type { LocalFile } from '../../services/FileService';
import { clearAllProjectStates } from './openProjectSlice';

export type { LocalFile };

/** An `archive` is a zip of payloads or schemas. `json` includes JSONC. A `description` is JSON or YAML. */
export type OpenedFileKind =
  'package' | 'json' | 'capture' | 'archive' | 'yaml' | 'description' | 'recipe';

export type UsableFile = { kind: OpenedFileKind; file: LocalFile };

/** JSON and YAML files that were sent together form one group. Any other group has one file. */
export type FileGroup = { kind: OpenedFileKind; files: LocalFile[] };

/** What another app opened in this one. An unusable file's copy is already deleted. */
export type OpenedFile = { id: string } & (FileGroup | { kind: 'unusable'; failure: Failure });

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
