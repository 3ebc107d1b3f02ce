import { readContent } from '../../database/contentRepository';
import { readPayload } from '../../database/payloadRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import type { DraftSubject } from '../../engine/draftPatch/types';
import { FailureError } from '../../models/failure';
import { createActionThunk } from '../core/createAppThunk';
import { runSchemaTask } from '../core/runSchemaTask';
import { readCauseTargetIds } from './listTargets';

export type DraftSource =
  | Extract<DraftSubject, { kind: 'cause' }>
  | (Extract<DraftSubject, { kind: 'error' }> & { payloadId: string });

/** Returns a draft, or the drafts to choose from, and their targets. It changes neither the editor nor any payload. */
export const createPatchDraft = createActionThunk(
  'patches/createPatchDraft',
  async ({ projectId, source }: { projectId: string; source: DraftSource }, api) => {
    const { database } = api.extra;
    const payloadIds =
      source.kind === 'cause' ? await readCauseTargetIds(api, source.cause) : [source.payloadId];
    const payload = await readPayload(database, projectId, payloadIds[0]);
    const schemaPair = await readCurrentSchemaPairReference(database, projectId);
    const result = await runSchemaTask(api.extra, schemaPair, 'draftPayloadPatch', {
      payloadBytes: await readContent(database, payload.sha256),
      subject: source,
    });
    if (!result.ok) {
      throw new FailureError({ code: 'invalidInput', reason: result.reason });
    }
    return { proposal: result.proposal, payloadIds };
  },
);
