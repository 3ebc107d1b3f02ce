import { applyChoice } from '../../engine/recipe/draft/choices/applyChoice';
import { createQuestion } from '../../engine/recipe/draft/choices/createQuestion';
import { isUndecided } from '../../engine/recipe/draft/isUndecided';
import type { RecipeStep } from '../../engine/recipe/types';
import { FailureError } from '../../models/failure';
import { createActionThunk } from '../core/createAppThunk';
import { defineQuery } from '../core/queries';
import { runDraftJob, runOnDraftCorpus } from './draftCorpus';
import { editSteps } from './editSteps';

type StepAddress = { projectId: string; stepIndex: number };

/** Like `recipePreviewQuery`, it names no tables: `inputRevision` stands for the corpus and the schemas. */
export const stepChoicesQuery = defineQuery(
  'stepChoices',
  (request: StepAddress & { steps: RecipeStep[]; inputRevision?: number }, { extra, signal }) =>
    extra.cleanupLock.holdWhile(() =>
      runOnDraftCorpus(extra, request.projectId, { signal }, corpus =>
        createQuestion(corpus, request.steps, request.stepIndex),
      ),
    ),
);

/** Replaces an undecided step of the current recipe with `step`, and drafts what follows from it. */
export const chooseStep = createActionThunk(
  'recipes/chooseStep',
  async ({ projectId, stepIndex, step }: StepAddress & { step: RecipeStep }, api) => {
    const newSteps = await runDraftJob(api, projectId, async (corpus, steps) => {
      if (steps[stepIndex] === undefined || !isUndecided(steps[stepIndex])) {
        throw new FailureError({ code: 'recordNotFound' });
      }
      return applyChoice(corpus, steps, stepIndex, step);
    });
    return editSteps(api, projectId, () => newSteps);
  },
);
