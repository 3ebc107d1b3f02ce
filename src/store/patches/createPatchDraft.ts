import { readContent, readContentChunks } from '../../database/contentRepository';
import { listPayloads, readPayload } from '../../database/payloadRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import type { DraftSubject } from '../../engine/draftPatch/types';
import { MISSING_MEMBER_KEYWORDS } from '../../engine/schema/query/keywordValues';
import { FailureError } from '../../models/failure';
import { getEncodedPayload } from '../../models/payload';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runSchemaTask } from '../core/runSchemaTask';
import { readCauseTargetIds } from './listTargets';

export type DraftSource =
  | Extract<DraftSubject, { kind: 'cause' }>
  | (Extract<DraftSubject, { kind: 'error' }> & { payloadId: string });

/** Prefers a target that holds a missing member under a respelled name, which rules out a default. */
async function selectExampleId(
  context: ThunkContext,
  { projectId, payloadIds }: { projectId: string; payloadIds: string[] },
  subject: DraftSubject,
): Promise<string> {
  if (subject.kind === 'error' || !MISSING_MEMBER_KEYWORDS.includes(subject.cause.keyword)) {
    return payloadIds[0];
  }
  const { database } = context;
  const schemaPair = await readCurrentSchemaPairReference(database, projectId);
  const targetIds = new Set(payloadIds);
  const targets = (await listPayloads(database, projectId)).filter(({ id }) => targetIds.has(id));
  for await (const chunk of readContentChunks(database, targets)) {
    const input = { payloads: chunk.map(getEncodedPayload), subject };
    const index = await runSchemaTask(context, schemaPair, 'findRespelledPayload', input);
    if (index !== -1) {
      return chunk[index].id;
    }
  }
  return payloadIds[0];
}

/** Returns a draft, or the drafts to choose from, and their targets. It changes neither the editor nor any payload. */
export const createPatchDraft = createActionThunk(
  'patches/createPatchDraft',
  async ({ projectId, source }: { projectId: string; source: DraftSource }, api) => {
    const { database } = api.extra;
    const payloadIds =
      source.kind === 'cause' ? await readCauseTargetIds(api, source.cause) : [source.payloadId];
    const exampleId = await selectExampleId(api.extra, { projectId, payloadIds }, source);
    const payload = await readPayload(database, projectId, exampleId);
    const schemaPair = await readCurrentSchemaPairReference(database, projectId);
    const bytes = await readContent(database, payload.sha256);
    const result = await runSchemaTask(api.extra, schemaPair, 'draftPayloadPatch', {
      payload: getEncodedPayload({ ...payload, bytes }),
      subject: source,
    });
    if (!result.ok) {
      throw new FailureError({ code: 'invalidInput', reason: result.reason });
    }
    return { proposal: result.proposal, payloadIds };
  },
);
