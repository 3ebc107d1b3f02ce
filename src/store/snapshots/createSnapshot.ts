import { LIMITS } from '../../models/limits';
import { parseName } from '../../models/names';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';
import { buildCurrentSnapshot } from './buildCurrentSnapshot';

export const createSnapshot = createActionThunk(
  'snapshots/createSnapshot',
  ({ projectId, label }: { projectId: string; label: string }, api) =>
    runWrite(api, async () => {
      const storedLabel = parseName(label, LIMITS.snapshotLabelLength);
      await api.extra.database.runBatch(
        await buildCurrentSnapshot(api.extra, projectId, storedLabel),
      );
    }),
);
