import { getOrInsert } from '../../../../engine/collections';
import { isUndecided } from '../../../../engine/recipe/draft/isUndecided';
import type { RecipeStep } from '../../../../engine/recipe/types';
import type { StepPreview } from '../../../../models/recipePreview';
import type { RecipeOutcome } from '../result/useLiveResult';

/** `preview` is null until the step has been previewed. */
export type StepItem = {
  step: RecipeStep;
  stepIndex: number;
  preview: StepPreview | null;
  decisionCount: number;
};

/** The choices that the step leaves open, or else the values that it cannot change. */
function countDecisions(step: RecipeStep, preview: StepPreview | null): number {
  if (!isUndecided(step)) {
    return preview?.undecided.valueCount ?? 0;
  }
  return step.kind === 'map' ? step.mappings.filter(({ to }) => to === null).length : 1;
}

/** `outcome` may precede the last edit, so each preview is matched by its step, not by its index. */
export function listStepItems(steps: RecipeStep[], outcome: RecipeOutcome | null): StepItem[] {
  const previewsByStep = new Map<string, StepPreview[]>();
  outcome?.steps.forEach((step, index) =>
    getOrInsert(previewsByStep, JSON.stringify(step), () => []).push(outcome.preview.steps[index]),
  );
  return steps.map((step, stepIndex) => {
    const preview = previewsByStep.get(JSON.stringify(step))?.shift() ?? null;
    return { step, stepIndex, preview, decisionCount: countDecisions(step, preview) };
  });
}
