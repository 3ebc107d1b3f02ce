import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { SchemaSide } from '../../engine/schema/types';
import type { CaptureOptions } from '../../formats/capture/types';
import type { SchemaOrigin } from '../../models/schema';
import type { ProjectSchemaOptions } from '../../models/schemaOptions';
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
  /** Each is null while the user keeps the preselected options. */
  editedCaptureOptions: CaptureOptions | null;
  editedOptions: EditedOptions | null;
};

const initialState: ComparisonState = {
  sides: { baseline: null, candidate: null },
  payloadFiles: [],
  editedCaptureOptions: null,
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
      state.editedCaptureOptions = null;
    },
    setComparedCaptureOptions(state, { payload: options }: PayloadAction<CaptureOptions>) {
      state.editedCaptureOptions = options;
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
  setComparedSchemaOptions,
  setComparedSide,
} = comparisonSlice.actions;
export const { selectComparison } = comparisonSlice.selectors;
