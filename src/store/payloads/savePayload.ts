import { buildUpdatePayload, readPayload } from '../../database/payloadRepository';
import { buildMarkReplayStale } from '../../database/projectRepository';
import { encodeDocumentText } from '../content/createContent';
import { createActionThunk } from '../createAppThunk';
import { discardSavedDraft } from '../drafts/discardDrafts';
import { runWrite } from '../runWrite';
import { preparePayload } from './preparePayloads';

type SavePayloadArguments = { projectId: string; payloadId: string; text: string };

export const savePayload = createActionThunk(
  'payloads/savePayload',
  async ({ projectId, payloadId, text }: SavePayloadArguments, api) => {
    const { database } = api.extra;
    await runWrite(api, async () => {
      const { fileName, sha256 } = await readPayload(database, projectId, payloadId);
      const bytes = encodeDocumentText(text, fileName);
      const source = { id: payloadId, fileName, bytes };
      const { payload, insertContent } = await preparePayload(api.extra, source);
      if (payload.sha256 !== sha256) {
        await database.runBatch([
          insertContent,
          buildUpdatePayload(projectId, payload),
          buildMarkReplayStale(projectId, payload.updatedAt),
        ]);
      }
    });
    await discardSavedDraft(api, { projectId, draftKey: `payload:${payloadId}`, text });
  },
);
