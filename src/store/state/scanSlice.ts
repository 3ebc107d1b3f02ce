import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PayloadAddress } from '../../engine/api/types';
import type { Failure } from '../../models/failure';
import type { ScanSummary } from '../../models/scan';
import type { ByteRange, LocalFile } from '../../services/FileService';
import { clearAllProjectStates, clearProjectState } from './openProjectSlice';

export type RunningScan = {
  projectId: string;
  file: LocalFile;
  /** Null until the first chunk is counted, which a replay of the corpus may precede. */
  summary: ScanSummary | null;
  isStopping: boolean;
};

/** `range` locates the payload's text in the file of its ScanExamples. */
export type ScanExample = PayloadAddress & { name: string; range: ByteRange };

export type AddedExamples = {
  /** Of the examples that are in the corpus now, also of those that it had already. */
  payloadIds: string[];
  addedCount: number;
  /** The examples for which the corpus had no room. */
  omittedCount: number;
};

/** The first payloads of the causes of a project's latest scan. A restart deletes `file`. */
export type ScanExamples = {
  file: LocalFile;
  /** The first example of every cause precedes any second one. */
  items: ScanExample[];
  /** Null until the user adds them. */
  added: AddedExamples | null;
};

type ScanState = {
  running: RunningScan | null;
  examplesByProjectId: Partial<Record<string, ScanExamples>>;
  /** Why the latest attempt stored nothing. The user may have left its page by then. */
  failuresByProjectId: Partial<Record<string, Failure>>;
};

const initialState: ScanState = { running: null, examplesByProjectId: {}, failuresByProjectId: {} };

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    markScanStarted(state, { payload }: PayloadAction<Pick<RunningScan, 'projectId' | 'file'>>) {
      state.running = { ...payload, summary: null, isStopping: false };
      delete state.failuresByProjectId[payload.projectId];
    },
    setRunningSummary(state, { payload: summary }: PayloadAction<ScanSummary>) {
      state.running &&= { ...state.running, summary };
    },
    markScanStopping(state) {
      state.running &&= { ...state.running, isStopping: true };
    },
    /** `failure` is null unless the scan stored nothing for a reason that the user must see. */
    markScanEnded(state, { payload: failure }: PayloadAction<Failure | null>) {
      if (state.running !== null && failure !== null) {
        state.failuresByProjectId[state.running.projectId] = failure;
      }
      state.running = null;
    },
    setScanExamples(
      state,
      { payload }: PayloadAction<{ projectId: string; examples: ScanExamples | undefined }>,
    ) {
      state.examplesByProjectId[payload.projectId] = payload.examples;
    },
    markExamplesAdded(
      state,
      { payload }: PayloadAction<{ projectId: string; added: AddedExamples }>,
    ) {
      const examples = state.examplesByProjectId[payload.projectId];
      if (examples !== undefined) {
        examples.added = payload.added;
      }
    },
    dismissScanFailure(state, { payload: projectId }: PayloadAction<string>) {
      delete state.failuresByProjectId[projectId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clearProjectState, (state, { payload: projectId }) => {
        delete state.examplesByProjectId[projectId];
        delete state.failuresByProjectId[projectId];
      })
      .addCase(clearAllProjectStates, state => ({ ...initialState, running: state.running })),
  selectors: {
    /** One scan runs at a time, in any project. */
    selectRunningScan: state => state.running,
    selectProjectScan: (state, projectId: string) =>
      state.running?.projectId === projectId ? state.running : null,
    selectScanExamples: (state, projectId: string) => state.examplesByProjectId[projectId] ?? null,
    selectScanFailure: (state, projectId: string) => state.failuresByProjectId[projectId] ?? null,
    /** The temporary files that the running scan and the kept examples need. */
    selectScanFiles: createSelector(
      [(state: ScanState) => state.running?.file, (state: ScanState) => state.examplesByProjectId],
      (scannedFile, examplesByProjectId) =>
        [scannedFile, ...Object.values(examplesByProjectId).map(examples => examples?.file)].filter(
          file => file !== undefined,
        ),
    ),
  },
});

export const {
  dismissScanFailure,
  markExamplesAdded,
  markScanEnded,
  markScanStarted,
  markScanStopping,
  setRunningSummary,
  setScanExamples,
} = scanSlice.actions;
export const {
  selectProjectScan,
  selectRunningScan,
  selectScanExamples,
  selectScanFailure,
  selectScanFiles,
} = scanSlice.selectors;
