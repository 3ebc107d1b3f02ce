import { buildDeletePayloads } from '../../database/payloadRepository';
import { buildMarkReplayStale } from '../../database/projectRepository';
import { getPayloadDraftKey } from '../../models/editorDraft';
import { createActionThunk } from '../core/createAppThunk';
import { runDraftWrite } from '../core/runDraftWrite';

export const deletePayloads = createActionThunk(
  'payloads/deletePayloads',
  ({ projectId, payloadIds }: { projectId: string; payloadIds: string[] }, api) =>
    runDraftWrite(api, async commit => {
      const draftKeys = payloadIds.map(getPayloadDraftKey);
      await commit(
        [
          buildDeletePayloads(projectId, payloadIds),
          buildMarkReplayStale(projectId, api.extra.clock.getIsoTimestamp()),
        ],
        { projectId, draftKeys },
      );
    }),
);
