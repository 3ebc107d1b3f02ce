import { getRequiredRow } from '../../database/createDatabase';
import { buildMarkReplayStale, buildUpdateSchemaOptions } from '../../database/projectRepository';
import { buildUpdateResultNames } from '../../database/replayResultRepository';
import { buildSetSchema } from '../../database/schemaRepository';
import {
  buildReplaceCorpus,
  listSnapshots,
  type SnapshotAddress,
} from '../../database/snapshotRepository';
import { createActionThunk } from '../core/createAppThunk';
import { runDraftWrite } from '../core/runDraftWrite';
import { cancelReplay } from '../jobs/cancelJob';
import { buildCurrentSnapshot } from './buildCurrentSnapshot';
import { selectReplacedDraftKeys } from './selectReplacedDraftKeys';

export const BACKUP_LABEL = 'Before restore';

/**
 * Keeps the replaced state as a snapshot, unless an identical one exists. Discards the drafts that
 * would hide the restored text, so the caller asks first.
 */
export const restoreSnapshot = createActionThunk(
  'snapshots/restoreSnapshot',
  ({ projectId, snapshotId }: SnapshotAddress, api) =>
    runDraftWrite(api, async commit => {
      const { clock, database } = api.extra;
      const snapshots = await listSnapshots(database, projectId);
      const restored = getRequiredRow(snapshots.filter(snapshot => snapshot.id === snapshotId));
      const needsBackup = !snapshots.some(snapshot => snapshot.equalsCurrentState);
      const updatedAt = clock.getIsoTimestamp();

      await commit(
        [
          ...(needsBackup ? await buildCurrentSnapshot(api.extra, projectId, BACKUP_LABEL) : []),
          ...buildReplaceCorpus({ projectId, snapshotId }),
          buildUpdateResultNames(projectId),
          buildSetSchema(projectId, 'baseline', { sha256: restored.baselineSha, updatedAt }),
          buildSetSchema(projectId, 'candidate', { sha256: restored.candidateSha, updatedAt }),
          buildUpdateSchemaOptions(projectId, restored.schemaOptions),
          buildMarkReplayStale(projectId, updatedAt),
        ],
        { projectId, draftKeys: selectReplacedDraftKeys(api.getState(), projectId) },
      );
      // A replay of the replaced state would make "Restore & replay" a duplicate call.
      api.dispatch(cancelReplay(projectId));
      return { createdBackup: needsBackup };
    }),
);
