import { readContentChunks } from '../../database/contentRepository';
import { listPayloads } from '../../database/payloadRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import { listRecipes } from '../../database/recipeRepository';
import { createOutcomes } from '../../engine/recipe/draft/tryPayloads';
import type { DraftCorpus } from '../../engine/recipe/draft/types';
import type { RecipeStep } from '../../engine/recipe/types';
import { FailureError } from '../../models/failure';
import {
  getEncodedPayload,
  getLargestSize,
  isValidJson,
  type EncodedPayload,
  type Payload,
} from '../../models/payload';
import type { SchemaPairReference } from '../../models/schema';
import type { ThunkContext } from '../core/createThunkContext';
import type { ProgressReporter } from '../core/defineTrackedQuery';
import { runSchemaTask } from '../core/runSchemaTask';
import { throwIfAborted } from '../core/throwIfAborted';
import type { ThunkApi } from '../core/types';
import { runInPool } from '../jobs/runInPool';
import { runJob } from '../jobs/runJob';

type DraftTargets = { schemaPair: SchemaPairReference; targets: Payload[] };

/** `reportProgress` is called before each chunk of a pass. */
type DraftMonitor = { signal: AbortSignal; reportProgress?: ProgressReporter };

function createDraftCorpus(
  context: ThunkContext,
  { schemaPair, targets }: DraftTargets,
  { signal, reportProgress }: DraftMonitor,
): DraftCorpus {
  const { database } = context;

  async function* readChunks(): AsyncGenerator<EncodedPayload[]> {
    let completedCount = 0;
    for await (const chunk of readContentChunks(database, targets)) {
      throwIfAborted(signal);
      reportProgress?.(completedCount, targets.length);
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

/** With a large payload, `draft` runs on a worker that aborting `monitor.signal` terminates. */
export async function runOnDraftCorpus<Result>(
  context: ThunkContext,
  projectId: string,
  monitor: DraftMonitor,
  draft: (corpus: DraftCorpus) => Promise<Result>,
): Promise<Result> {
  const schemaPair = await readCurrentSchemaPairReference(context.database, projectId);
  const targets = (await listPayloads(context.database, projectId)).filter(isValidJson);
  return runInPool(
    context,
    workerContext => draft(createDraftCorpus(workerContext, { schemaPair, targets }, monitor)),
    { signal: monitor.signal, schemaPair, documentBytes: getLargestSize(targets) },
  );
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
    return runOnDraftCorpus(api.extra, projectId, job, corpus =>
      draft(corpus, current?.steps ?? []),
    );
  });
}
