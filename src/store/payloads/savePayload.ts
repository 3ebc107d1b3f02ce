import { buildUpdatePayloads, readPayload } from '../../database/payloadRepository';
import { buildMarkReplayStale } from '../../database/projectRepository';
import { getPayloadDraftKey } from '../../models/editorDraft';
import { encodeDocumentText } from '../content/createContent';
import { createActionThunk } from '../core/createAppThunk';
import { runDraftWrite, selectSavedDraftChange } from '../core/runDraftWrite';
import { prepareEditedPayload } from './prepareEditedPayload';

type SavePayloadArguments = { projectId: string; payloadId: string; text: string };

export const savePayload = createActionThunk(
  'payloads/savePayload',
  ({ projectId, payloadId, text }: SavePayloadArguments, api) =>
    runDraftWrite(api, async commit => {
      const { fileName, sha256 } = await readPayload(api.extra.database, projectId, payloadId);
      const bytes = encodeDocumentText(text, fileName);
      const source = { id: payloadId, fileName, bytes };
      const { payload, insertContent } = await prepareEditedPayload(api, projectId, source);
      const changes = [
        insertContent,
        buildUpdatePayloads(projectId, [payload]),
        buildMarkReplayStale(projectId, payload.updatedAt),
      ];
      await commit(
        payload.sha256 === sha256 ? [] : changes,
        selectSavedDraftChange(api.getState(), {
          projectId,
          draftKey: getPayloadDraftKey(payloadId),
          text,
        }),
      );
    }),
);
