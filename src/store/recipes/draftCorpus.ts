import { readContentChunks } from '../../database/contentRepository';
import { listPayloads } from '../../database/payloadRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import { listRecipes } from '../../database/recipeRepository';
import { createOutcomes } from '../../engine/recipe/draft/tryPayloads';
import type { DraftCorpus } from '../../engine/recipe/draft/types';
import type { RecipeStep } from '../../engine/recipe/types';
import { FailureError } from '../../models/failure';
import { getEncodedPayload, isValidJson, type EncodedPayload } from '../../models/payload';
import type { ThunkContext } from '../core/createThunkContext';
import { runSchemaTask } from '../core/runSchemaTask';
import type { ThunkApi } from '../core/types';
import { runJob } from '../jobs/runJob';

/** `reportProgress` is called before each chunk of a pass, and ends the work by throwing. */
export async function openDraftCorpus(
  context: ThunkContext,
  projectId: string,
  reportProgress: (completedCount: number, totalCount: number) => void,
): Promise<DraftCorpus> {
  const { database } = context;
  const schemaPair = await readCurrentSchemaPairReference(database, projectId);
  const targets = (await listPayloads(database, projectId)).filter(isValidJson);

  async function* readChunks(): AsyncGenerator<EncodedPayload[]> {
    let completedCount = 0;
    for await (const chunk of readContentChunks(database, targets)) {
      reportProgress(completedCount, targets.length);
      yield chunk.map(getEncodedPayload);
      completedCount += chunk.length;
    }
  }

  return {
    async runSurvey(request, isComplete) {
      let { survey } = request;
      for await (const payloads of readChunks()) {
        const input = { ...request, survey, payloads };
        survey = await runSchemaTask(context, schemaPair, 'surveyDraftPayloads', input);
        if (isComplete?.(survey)) {
          break;
        }
      }
      return survey;
    },
    async runTrials(request) {
      let outcomes = createOutcomes(request);
      for await (const payloads of readChunks()) {
        const input = { ...request, outcomes, payloads };
        outcomes = await runSchemaTask(context, schemaPair, 'tryDraftPayloads', input);
      }
      return outcomes;
    },
  };
}

async function assertCandidateIsUsable(context: ThunkContext, projectId: string): Promise<void> {
  const schemaPair = await readCurrentSchemaPairReference(context.database, projectId);
  const unsupported = await runSchemaTask(context, schemaPair, 'prepareReplayer', {});
  if (unsupported.candidate.length > 0) {
    const reason =
      'The candidate fails closed, so no step can be drafted. Fix it in Schema Bay first.';
    throw new FailureError({ code: 'invalidInput', reason });
  }
}

/** Runs `draft` with progress and Cancel. `steps` are those of the current recipe. */
export function runDraftJob<Result>(
  api: ThunkApi,
  projectId: string,
  draft: (corpus: DraftCorpus, steps: RecipeStep[]) => Promise<Result>,
): Promise<Result> {
  return runJob(api, { kind: 'draftRecipe', projectId }, async job => {
    await assertCandidateIsUsable(api.extra, projectId);
    const { current } = await listRecipes(api.extra.database, projectId);
    const corpus = await openDraftCorpus(api.extra, projectId, job.reportProgress);
    return draft(corpus, current?.steps ?? []);
  });
}
