import { buildDeletePayloads } from '../../database/payloadRepository';
import { buildMarkReplayStale } from '../../database/projectRepository';
import type { DraftKey } from '../../models/draft';
import { createActionThunk } from '../createAppThunk';
import { runDraftWrite } from '../drafts/runDraftWrite';

export const deletePayloads = createActionThunk(
  'payloads/deletePayloads',
  ({ projectId, payloadIds }: { projectId: string; payloadIds: string[] }, api) =>
    runDraftWrite(api, async commit => {
      const draftKeys = payloadIds.map((payloadId): DraftKey => `payload:${payloadId}`);
      await commit(
        [
          buildDeletePayloads(projectId, payloadIds),
          buildMarkReplayStale(projectId, api.extra.clock.getIsoTimestamp()),
        ],
        { projectId, draftKeys },
      );
    }),
);
