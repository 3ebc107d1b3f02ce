import { createSlice, freeze, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { closeDetails, showDetail, showSection } from './navigationSlice';
import { isProjectStateReset } from './openProjectSlice';
import type { DryRun, PatchSetup, TargetSelection } from './patchTypes';

export type PatchTab = 'steps' | 'editor' | 'history';

type PatchesState = {
  setup: PatchSetup;
  /** The targets of the current recipe. */
  recipeSelection: TargetSelection;
  /** Null until one is chosen: Patch Lab then opens on a JSON Patch draft, or else on the steps. */
  tab: PatchTab | null;
  /** The step that was just drafted or moved, until the user navigates or changes the recipe. */
  highlightedStepIndex: number | null;
  dryRun: DryRun | null;
  /** The index in `dryRun.targets` of the target that is on screen. */
  targetIndex: number;
};

/** No target is chosen at first, so a draft from an earlier launch cannot reach the whole corpus. */
export const INITIAL_PATCH_SETUP: PatchSetup = {
  selection: { kind: 'payloads', payloadIds: [], label: null },
  expandsWildcards: false,
};

/** Labels the recipe's targets once a run has narrowed them to the payloads that it left unchanged. */
export const REMAINING_TARGETS_LABEL = 'Not migrated yet';

const initialState: PatchesState = {
  setup: INITIAL_PATCH_SETUP,
  recipeSelection: { kind: 'all' },
  tab: null,
  highlightedStepIndex: null,
  dryRun: null,
  targetIndex: 0,
};

export const patchesSlice = createSlice({
  name: 'patches',
  initialState,
  reducers: {
    updatePatchSetup(state, { payload: changes }: PayloadAction<Partial<PatchSetup>>) {
      Object.assign(state.setup, changes);
    },
    setRecipeSelection(state, { payload: selection }: PayloadAction<TargetSelection>) {
      state.recipeSelection = selection;
    },
    /** Adds reverted payloads to the targets that a run left. The user's own choice stays as it is. */
    addRemainingTargets({ recipeSelection }, { payload: payloadIds }: PayloadAction<string[]>) {
      if (
        recipeSelection.kind === 'payloads' &&
        recipeSelection.label === REMAINING_TARGETS_LABEL
      ) {
        recipeSelection.payloadIds = Array.from(
          new Set([...recipeSelection.payloadIds, ...payloadIds]),
        );
      }
    },
    setPatchTab(state, { payload: tab }: PayloadAction<PatchTab>) {
      state.tab = tab;
      state.highlightedStepIndex = null;
    },
    highlightStep(state, { payload: stepIndex }: PayloadAction<number>) {
      state.highlightedStepIndex = stepIndex;
    },
    setDryRun(state, { payload: dryRun }: PayloadAction<DryRun>) {
      // Immer does not descend into a frozen value, which spares a walk over thousands of targets.
      state.dryRun = freeze(dryRun);
      state.targetIndex = 0;
    },
    setTargetIndex(state, { payload: targetIndex }: PayloadAction<number>) {
      state.targetIndex = targetIndex;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isAnyOf(closeDetails, showDetail, showSection), state => {
        state.highlightedStepIndex = null;
      })
      .addMatcher(isProjectStateReset, () => initialState),
  selectors: {
    selectPatchSetup: state => state.setup,
    selectRecipeSelection: state => state.recipeSelection,
    selectPatchTab: state => state.tab,
    selectHighlightedStepIndex: state => state.highlightedStepIndex,
    selectDryRun: state => state.dryRun,
    selectTargetIndex: state => state.targetIndex,
  },
});

export const {
  updatePatchSetup,
  setRecipeSelection,
  addRemainingTargets,
  setPatchTab,
  highlightStep,
  setDryRun,
  setTargetIndex,
} = patchesSlice.actions;
export const {
  selectPatchSetup,
  selectRecipeSelection,
  selectPatchTab,
  selectHighlightedStepIndex,
  selectDryRun,
  selectTargetIndex,
} = patchesSlice.selectors;
