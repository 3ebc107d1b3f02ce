import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Role, SchemaSide } from '../../engine/schema/types';
import { FILE_IMPORT_OPTIONS } from '../../formats/capture/defaultCaptureOptions';
import type { CaptureOptions } from '../../formats/capture/types';
import type { SchemaOrigin } from '../../models/schema';
import { DEFAULT_SCHEMA_OPTIONS, type ProjectSchemaOptions } from '../../models/schemaOptions';
import type { LocalFile } from '../../services/FileService';
import { startComparison } from './navigationSlice';
import { clearAllProjectStates } from './openProjectSlice';
import type {
  BuildFailure,
  ImportedDescription,
  RootChoice,
  SchemaSummary,
} from './schemaImportTypes';

export type SideContent =
  | { status: 'ready'; text: string; summary: SchemaSummary; unusedNames: string[] }
  | { status: 'wholeApi'; description: ImportedDescription }
  | { status: 'needsChoice' }
  | { status: 'failed'; failure: BuildFailure };

/** `rootChoice` is null for one self-contained file. */
export type ComparedSide = {
  origin: SchemaOrigin;
  rootChoice: RootChoice | null;
  /** True once the user has chosen these roots, for this side or the other. */
  hasConfirmedRoots: boolean;
  content: SideContent;
};

/** `listedKeywords` are those that the user has seen. A later file can bring others. */
type EditedOptions = { options: ProjectSchemaOptions; listedKeywords: string[] };

/** What Compare two versions has been given. None of it is stored before Compare. */
export type ComparisonState = {
  sides: Record<SchemaSide, ComparedSide | null>;
  payloadFiles: LocalFile[];
  /** Read them with `selectComparedCaptureOptions`, which adapts them to the sides. */
  captureOptions: CaptureOptions;
  /** Whether one file with more payloads than a project holds is scanned, instead of cut short. */
  scansLongFile: boolean;
  role: Role;
  /** Null while the user keeps the preselected options. */
  editedOptions: EditedOptions | null;
};

const initialState: ComparisonState = {
  sides: { baseline: null, candidate: null },
  payloadFiles: [],
  captureOptions: FILE_IMPORT_OPTIONS,
  scansLongFile: true,
  role: DEFAULT_SCHEMA_OPTIONS.role,
  editedOptions: null,
};

export const comparisonSlice = createSlice({
  name: 'comparison',
  initialState,
  reducers: {
    setComparedSide(state, { payload }: PayloadAction<{ side: SchemaSide; value: ComparedSide }>) {
      state.sides[payload.side] = payload.value;
    },
    addComparedPayloadFiles(state, { payload: files }: PayloadAction<LocalFile[]>) {
      state.payloadFiles = state.payloadFiles.concat(files);
    },
    removeComparedPayloadFiles(state) {
      state.payloadFiles = [];
      state.captureOptions = initialState.captureOptions;
      state.scansLongFile = initialState.scansLongFile;
    },
    setComparedCaptureOptions(state, { payload: options }: PayloadAction<CaptureOptions>) {
      state.captureOptions = options;
    },
    setScansLongFile(state, { payload: scansLongFile }: PayloadAction<boolean>) {
      state.scansLongFile = scansLongFile;
    },
    setComparedRole(state, { payload: role }: PayloadAction<Role>) {
      state.role = role;
    },
    setComparedSchemaOptions(state, { payload: edited }: PayloadAction<EditedOptions>) {
      state.editedOptions = edited;
    },
  },
  // Leaving does not reset it, because its page renders until the transition ends.
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(startComparison, clearAllProjectStates), () => initialState),
  selectors: { selectComparison: state => state },
});

export const {
  addComparedPayloadFiles,
  removeComparedPayloadFiles,
  setComparedCaptureOptions,
  setComparedRole,
  setComparedSchemaOptions,
  setComparedSide,
  setScansLongFile,
} = comparisonSlice.actions;
export const { selectComparison } = comparisonSlice.selectors;
