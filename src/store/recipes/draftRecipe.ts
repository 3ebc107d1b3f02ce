import { draftSteps } from '../../engine/recipe/draft/draftSteps';
import { isUndecided } from '../../engine/recipe/draft/isUndecided';
import { createActionThunk } from '../core/createAppThunk';
import { runDraftJob } from './draftCorpus';
import { editSteps } from './editSteps';

type DraftRequest = { projectId: string; mode: 'replace' | 'add' };

/** Drafts steps for all of the candidate's failures. If none could help, the recipe stays as it is. */
export const draftRecipe = createActionThunk(
  'recipes/draftRecipe',
  async ({ projectId, mode }: DraftRequest, api) => {
    const { steps, addedSteps } = await runDraftJob(
      api,
      projectId,
      async (corpus, currentSteps) => {
        const keptSteps = mode === 'add' ? currentSteps : [];
        const draft = await draftSteps(corpus, keptSteps, null);
        return { ...draft, addedSteps: draft.steps.filter(step => !keptSteps.includes(step)) };
      },
    );
    if (addedSteps.length > 0) {
      await editSteps(api, projectId, () => steps);
    }
    return { addedCount: addedSteps.length, undecidedCount: addedSteps.filter(isUndecided).length };
  },
);
