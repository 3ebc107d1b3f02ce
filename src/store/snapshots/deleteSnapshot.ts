import { buildDeleteSnapshot, type SnapshotAddress } from '../../database/snapshotRepository';
import { createActionThunk } from '../createAppThunk';
import { runWrite } from '../runWrite';

export const deleteSnapshot = createActionThunk(
  'snapshots/deleteSnapshot',
  (snapshot: SnapshotAddress, api) =>
    runWrite(api, () => api.extra.database.runBatch([buildDeleteSnapshot(snapshot)])),
);
