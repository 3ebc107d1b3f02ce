import { buildDeleteSnapshot, type SnapshotAddress } from '../../database/snapshotRepository';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';

export const deleteSnapshot = createActionThunk(
  'snapshots/deleteSnapshot',
  (snapshot: SnapshotAddress, api) =>
    runWrite(api, () => api.extra.database.runBatch([buildDeleteSnapshot(snapshot)])),
);
