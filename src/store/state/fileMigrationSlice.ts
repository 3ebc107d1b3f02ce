import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MigrationTally, OutputKind } from '../../models/fileMigration';
import type { ScanCompleteness } from '../../models/scan';
import type { LocalFile } from '../../services/FileService';
import { clearAllProjectStates, clearProjectState } from './openProjectSlice';

export type MigrationOutputs = Record<OutputKind, LocalFile & { path: string }>;

/** A recipe's run over a file. It is not stored, and a restart deletes its `outputs`. */
export type FileMigration = {
  file: LocalFile;
  recipeName: string;
  /** Unless it is empty, the output holds only this part of each record. */
  envelopePointer: string;
  /** Of the schemas that the output was checked against. Null until the run has ended. */
  schemaPairKey: string | null;
  completeness: ScanCompleteness;
  isStopping: boolean;
  readBytes: number;
  tally: MigrationTally;
  /** Null while it runs, and after a failure that left no usable output. */
  outputs: MigrationOutputs | null;
  savedKinds: OutputKind[];
};

type Migrations = Partial<Record<string, FileMigration>>;

type MigrationAction<Members> = PayloadAction<{ projectId: string } & Members>;

/** By project ID. */
const initialState: Migrations = {};

function listNeededFiles({ file, completeness, outputs }: FileMigration): LocalFile[] {
  return completeness.status === 'running' ? [file] : Object.values(outputs ?? {});
}

export const fileMigrationSlice = createSlice({
  name: 'fileMigration',
  initialState,
  reducers: {
    setFileMigration(state, { payload }: MigrationAction<{ migration: FileMigration }>) {
      state[payload.projectId] = payload.migration;
    },
    updateFileMigration(state, { payload }: MigrationAction<Partial<FileMigration>>) {
      const { projectId, ...changes } = payload;
      const migration = state[projectId];
      if (migration !== undefined) {
        Object.assign(migration, changes);
      }
    },
    markOutputSaved(state, { payload }: MigrationAction<{ kind: OutputKind }>) {
      state[payload.projectId]?.savedKinds.push(payload.kind);
    },
    discardFileMigration(state, { payload: projectId }: PayloadAction<string>) {
      delete state[projectId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clearProjectState, (state, { payload: projectId }) => {
        delete state[projectId];
      })
      .addCase(clearAllProjectStates, () => initialState),
  selectors: {
    selectFileMigration: (state, projectId: string) => state[projectId] ?? null,
    /** The temporary files that a migration is reading or has written. */
    selectMigrationFiles: createSelector([(state: Migrations) => state], migrations =>
      Object.values(migrations).flatMap(migration => (migration ? listNeededFiles(migration) : [])),
    ),
  },
});

export const { discardFileMigration, markOutputSaved, setFileMigration, updateFileMigration } =
  fileMigrationSlice.actions;
export const { selectFileMigration, selectMigrationFiles } = fileMigrationSlice.selectors;
