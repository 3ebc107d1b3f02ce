import { getRequiredRow } from '../../database/createDatabase';
import { buildMarkReplayStale, buildUpdateSchemaOptions } from '../../database/projectRepository';
import { buildUpdateResultNames } from '../../database/replayResultRepository';
import { buildSetReview } from '../../database/reviewRepository';
import { buildSetSchema, buildSetSchemaOrigins } from '../../database/schemaRepository';
import {
  buildReplaceCorpus,
  readSnapshotReview,
  type SnapshotAddress,
} from '../../database/snapshotRepository';
import type { DraftKey } from '../../models/editorDraft';
import { createActionThunk } from '../core/createAppThunk';
import { runDraftWrite } from '../core/runDraftWrite';
import type { RootState } from '../core/types';
import { cancelReplay } from '../jobs/cancelJob';
import { selectDrafts } from '../state/draftsSlice';
import { buildBackupSnapshot } from './buildBackupSnapshot';
import { readSnapshotList } from './readSnapshotList';

/** The drafts of the schemas and the stored payloads, which are the texts that a restore replaces. */
export function selectReplacedDraftKeys(state: RootState, projectId: string): DraftKey[] {
  return selectDrafts(state)
    .filter(draft => draft.projectId === projectId)
    .map(draft => draft.draftKey)
    .filter(draftKey => draftKey.startsWith('schema:') || draftKey.startsWith('payload:'));
}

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
      const snapshots = await readSnapshotList(database, projectId);
      const restored = getRequiredRow(snapshots.filter(snapshot => snapshot.id === snapshotId));
      const backup = await buildBackupSnapshot(api.extra, projectId, snapshots, BACKUP_LABEL);
      const updatedAt = clock.getIsoTimestamp();

      await commit(
        [
          ...backup.statements,
          ...buildReplaceCorpus({ projectId, snapshotId }),
          buildUpdateResultNames(projectId),
          buildSetSchema(projectId, 'baseline', { sha256: restored.baselineSha, updatedAt }),
          buildSetSchema(projectId, 'candidate', { sha256: restored.candidateSha, updatedAt }),
          ...buildSetSchemaOrigins(projectId, restored.schemaOrigins),
          buildUpdateSchemaOptions(projectId, restored.schemaOptions),
          buildSetReview(projectId, await readSnapshotReview(database, { projectId, snapshotId })),
          buildMarkReplayStale(projectId, updatedAt),
        ],
        { projectId, draftKeys: selectReplacedDraftKeys(api.getState(), projectId) },
      );
      // A replay of the replaced state would make "Restore & replay" a duplicate call.
      api.dispatch(cancelReplay(projectId));
      return { createdBackup: backup.isNew };
    }),
);
