import { readContent } from '../../database/contentRepository';
import { readPayload } from '../../database/payloadRepository';
import { FailureError } from '../../models/failure';
import { createQueryThunk } from '../core/createAppThunk';
import { selectDryRun } from '../state/patchesSlice';
import { preparePatch } from './preparePatch';

/** A dry run keeps no documents, so the target that is on screen is patched again. */
export const previewDryRunTarget = createQueryThunk(
  'patches/previewDryRunTarget',
  async ({ payloadId }: { payloadId: string }, { getState, extra }) => {
    const request = selectDryRun(getState())?.request;
    if (request === undefined) {
      throw new FailureError({ code: 'recordNotFound' });
    }
    const { keys } = await preparePatch(extra, request);
    const { sha256, inspection } = await readPayload(extra.database, request.projectId, payloadId);
    const payload = { bytes: await readContent(extra.database, sha256), inspection };
    const preview = await extra.engineWorker.runTask('previewPatch', { keys, payload });
    if (!preview.ok) {
      throw new FailureError({ code: 'invalidInput', reason: `${preview.message}.` });
    }
    return preview;
  },
);
