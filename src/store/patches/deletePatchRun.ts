import { buildDeletePatchRun } from '../../database/patchRunRepository';
import type { RunAddress } from '../../database/replayRunRepository';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';

/** Deletes the record and its inverses. The payloads stay as they are. */
export const deletePatchRun = createActionThunk(
  'patches/deletePatchRun',
  (address: RunAddress, api) =>
    runWrite(api, () => api.extra.database.runBatch([buildDeletePatchRun(address)])),
);
