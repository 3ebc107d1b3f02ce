import { buildInsertPayload } from '../../database/payloadRepository';
import { buildMarkReplayStale, readProject } from '../../database/projectRepository';
import { assertWithinLimit } from '../../models/assertWithinLimit';
import { LIMITS } from '../../models/limits';
import { parseName } from '../../models/names';
import { encodeDocumentText } from '../content/createContent';
import { createActionThunk } from '../createAppThunk';
import { discardSavedDraft } from '../drafts/discardDrafts';
import { runWrite } from '../runWrite';
import { preparePayload } from './preparePayloads';

type AddPayloadArguments = { projectId: string; fileName: string; text: string };

export const addPayload = createActionThunk(
  'payloads/addPayload',
  async ({ projectId, fileName, text }: AddPayloadArguments, api) => {
    const { database, idGenerator } = api.extra;
    const addedPayload = await runWrite(api, async () => {
      const name = parseName(fileName, LIMITS.fileNameLength);
      const { payloadCount } = await readProject(database, projectId);
      assertWithinLimit('payloadCount', payloadCount + 1, name);
      const { payload, insertContent } = await preparePayload(api.extra, {
        id: idGenerator.generateId(),
        fileName: name,
        bytes: encodeDocumentText(text, name),
      });
      await database.runBatch([
        insertContent,
        buildInsertPayload(projectId, payload),
        buildMarkReplayStale(projectId, payload.updatedAt),
      ]);
      return payload;
    });
    await discardSavedDraft(api, { projectId, draftKey: 'newPayload', text });
    return addedPayload;
  },
);
