import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '../../../Components/feedback/Toast';
import { findStepProblem, type StepProblem } from '../../../engine/recipe/findStepProblem';
import type { RecipeStep } from '../../../engine/recipe/types';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../store/hooks';
import { addStep, replaceStep } from '../../../store/recipes/editSteps';
import { selectDetailEntries } from '../../../store/state/navigationSlice';
import {
  discardUnsavedStep,
  selectUnsavedStep,
  setUnsavedStep,
} from '../../../store/state/unsavedStepsSlice';
import { useRunAction } from '../../shared/actions/useRunAction';
import { DetailContext } from '../../shared/frames/DetailContext';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { STEP_APPEARANCE } from '../recipe/describeStep';

export type StepEditing = {
  step: RecipeStep;
  hasField: boolean;
  problem: StepProblem | null;
  status: 'unchanged' | 'unsaved' | 'saving';
  changeStep(step: RecipeStep): void;
  /** Resolves to false when the write fails, which leaves the edit unsaved. */
  saveStep(): Promise<boolean>;
  discardEdit(): void;
};

const MISSING_FIELD_PROBLEM: StepProblem = { member: 'field', message: 'Choose a field.' };

/** Warns when the page closes with an unsaved edit. A swipe or a tab cannot be asked to wait. */
function useUnsavedWarning(stepKey: string, isSaving: boolean, message: string): void {
  const store = useAppStore();
  const pageKey = useContext(DetailContext)?.pageKey;
  const warnIfUnsaved = useEffectEvent(() => {
    const state = store.getState();
    // A change of layout mounts the same page again.
    const isClosed = !selectDetailEntries(state).some(entry => entry.key === pageKey);
    if (isClosed && !isSaving && selectUnsavedStep(state, stepKey)) {
      showToast(message, 'warning');
    }
  });
  useEffect(() => () => warnIfUnsaved(), []);
}

/**
 * Stores each valid edit of the step at `stepIndex` at once. A new step, for which `stepIndex` is
 * null and `baseStep` is blank, waits for `saveStep`.
 */
export function useStepEditing(stepIndex: number | null, baseStep: RecipeStep): StepEditing {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const projectId = useProjectId();
  const [isSaving, setIsSaving] = useState(false);
  const isNew = stepIndex === null;
  const stepKey = isNew ? baseStep.kind : JSON.stringify(baseStep);
  const unsavedStep = useAppSelector(state => selectUnsavedStep(state, stepKey));
  const step = unsavedStep ?? baseStep;
  const hasField = !isNew || step.field !== '';

  useUnsavedWarning(
    stepKey,
    isSaving,
    isNew
      ? `The step was not added. Add “${STEP_APPEARANCE[step.kind].label}” again to finish it.`
      : `Your edit of step ${stepIndex + 1} is not saved. Open the step to finish it.`,
  );

  function discardEdit(): void {
    dispatch(discardUnsavedStep(stepKey));
  }

  async function storeStep(validStep: RecipeStep): Promise<boolean> {
    setIsSaving(true);
    const result = await (isNew
      ? runAction(addStep({ projectId, step: validStep }))
      : runAction(replaceStep({ projectId, stepIndex, step: validStep })));
    if (result.ok) {
      discardEdit();
    }
    setIsSaving(false);
    return result.ok;
  }

  function changeStep(changedStep: RecipeStep): void {
    dispatch(setUnsavedStep({ stepKey, step: changedStep }));
    if (!isNew && findStepProblem(changedStep) === null) {
      void storeStep(changedStep);
    }
  }

  const idleStatus = unsavedStep ? 'unsaved' : 'unchanged';
  return {
    step,
    hasField,
    problem: hasField ? findStepProblem(step) : MISSING_FIELD_PROBLEM,
    status: isSaving ? 'saving' : idleStatus,
    changeStep,
    saveStep: () => storeStep(step),
    discardEdit,
  };
}
