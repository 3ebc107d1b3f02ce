import { buildInsertPayloads } from '../../database/payloadRepository';
import { buildMarkReplayStale, readProject } from '../../database/projectRepository';
import type { Assignment } from '../../engine/api/types';
import { assertWithinLimit } from '../../models/assertWithinLimit';
import { LIMITS } from '../../models/limits';
import { parseName } from '../../models/names';
import { encodeDocumentText } from '../content/createContent';
import { createActionThunk } from '../core/createAppThunk';
import { runDraftWrite, selectSavedDraftChange } from '../core/runDraftWrite';
import { prepareEditedPayload } from './prepareEditedPayload';

type AddPayloadArguments = {
  projectId: string;
  fileName: string;
  text: string;
  assignment?: Assignment;
};

export const addPayload = createActionThunk(
  'payloads/addPayload',
  ({ projectId, fileName, text, assignment }: AddPayloadArguments, api) =>
    runDraftWrite(api, async commit => {
      const { database, idGenerator } = api.extra;
      const name = parseName(fileName, LIMITS.fileNameLength);
      const { payloadCount } = await readProject(database, projectId);
      assertWithinLimit('payloadCount', payloadCount + 1, name);
      const { payload, insertContent } = await prepareEditedPayload(api, projectId, {
        id: idGenerator.generateId(),
        fileName: name,
        bytes: encodeDocumentText(text, name),
        assignment,
      });
      await commit(
        [
          insertContent,
          buildInsertPayloads(projectId, [payload]),
          buildMarkReplayStale(projectId, payload.updatedAt),
        ],
        selectSavedDraftChange(api.getState(), { projectId, draftKey: 'newPayload', text }),
      );
      return payload;
    }),
);
