import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecipeStep } from '../../engine/recipe/types';
import { isProjectStateReset } from './openProjectSlice';

/** By the JSON text of the stored step that each would replace, or by the kind of a new step. */
type UnsavedStepsState = Record<string, RecipeStep | undefined>;

const initialState: UnsavedStepsState = {};

/** The edits that are not stored yet. They outlive the editor, so Back and a rotation keep them. */
export const unsavedStepsSlice = createSlice({
  name: 'unsavedSteps',
  initialState,
  reducers: {
    setUnsavedStep(state, { payload }: PayloadAction<{ stepKey: string; step: RecipeStep }>) {
      state[payload.stepKey] = payload.step;
    },
    discardUnsavedStep(state, { payload: stepKey }: PayloadAction<string>) {
      delete state[stepKey];
    },
  },
  extraReducers: builder => builder.addMatcher(isProjectStateReset, () => initialState),
  selectors: { selectUnsavedStep: (state, stepKey: string) => state[stepKey] },
});

export const { discardUnsavedStep, setUnsavedStep } = unsavedStepsSlice.actions;
export const { selectUnsavedStep } = unsavedStepsSlice.selectors;
