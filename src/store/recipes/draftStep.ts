import { readContent } from '../../database/contentRepository';
import { readPayload } from '../../database/payloadRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import { draftSteps, findFocusedStepIndex } from '../../engine/recipe/draft/draftSteps';
import type { DraftSubject } from '../../engine/recipe/draft/survey/findFocus';
import type { DraftFocus } from '../../engine/recipe/draft/types';
import { FailureError } from '../../models/failure';
import { getEncodedPayload } from '../../models/payload';
import { createActionThunk } from '../core/createAppThunk';
import { runSchemaTask } from '../core/runSchemaTask';
import type { ThunkApi } from '../core/types';
import { readCauseTargetIds } from '../patches/listTargets';
import { runDraftJob } from './draftCorpus';
import { editSteps } from './editSteps';

export type DraftSource =
  | Extract<DraftSubject, { kind: 'cause' }>
  | (Extract<DraftSubject, { kind: 'error' }> & { payloadId: string });

function createRefusal(reason: string): FailureError {
  return new FailureError({ code: 'invalidInput', reason });
}

async function readFocus(
  api: ThunkApi,
  projectId: string,
  source: DraftSource,
): Promise<DraftFocus> {
  if (source.kind === 'error' && source.error.side === 'baseline') {
    throw createRefusal('Steps are drafted for errors of the candidate, not of the baseline.');
  }
  const { database } = api.extra;
  const [payloadId] =
    source.kind === 'cause' ? await readCauseTargetIds(api, source.cause) : [source.payloadId];
  const payload = await readPayload(database, projectId, payloadId);
  const schemaPair = await readCurrentSchemaPairReference(database, projectId);
  const bytes = await readContent(database, payload.sha256);
  const result = await runSchemaTask(api.extra, schemaPair, 'findDraftFocus', {
    payload: getEncodedPayload({ ...payload, bytes }),
    subject: source,
  });
  if (!result.ok) {
    throw createRefusal(result.reason);
  }
  return result.focus;
}

/** Adds the step for a cause or an error to the current recipe, unless it has that step already. */
export const draftStep = createActionThunk(
  'recipes/draftStep',
  async ({ projectId, source }: { projectId: string; source: DraftSource }, api) => {
    const focus = await readFocus(api, projectId, source);
    const draft = await runDraftJob(api, projectId, (corpus, steps) =>
      draftSteps(corpus, steps, focus),
    );
    const stepIndex = findFocusedStepIndex(draft, focus);
    if (stepIndex === -1) {
      throw createRefusal(
        'No step can be drafted for this. Add a step yourself, or write a JSON Patch.',
      );
    }
    await editSteps(api, projectId, () => draft.steps);
    return { stepIndex };
  },
);
