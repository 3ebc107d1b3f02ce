import { buildDeleteDrafts } from '../../database/draftRepository';
import { buildDeletePayloads } from '../../database/payloadRepository';
import { buildMarkReplayStale } from '../../database/projectRepository';
import type { DraftKey } from '../../models/draft';
import { createActionThunk } from '../createAppThunk';
import { removeDrafts } from '../drafts/draftsSlice';
import { runWrite } from '../runWrite';

export const deletePayloads = createActionThunk(
  'payloads/deletePayloads',
  ({ projectId, payloadIds }: { projectId: string; payloadIds: string[] }, api) =>
    runWrite(api, async () => {
      const { clock, database } = api.extra;
      const draftKeys = payloadIds.map((payloadId): DraftKey => `payload:${payloadId}`);
      await database.runBatch([
        buildDeletePayloads(projectId, payloadIds),
        buildDeleteDrafts(projectId, draftKeys),
        buildMarkReplayStale(projectId, clock.getIsoTimestamp()),
      ]);
      api.dispatch(removeDrafts({ projectId, draftKeys }));
    }),
);
