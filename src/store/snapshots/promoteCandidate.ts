import { buildMarkReplayStale } from '../../database/projectRepository';
import { buildSetReview } from '../../database/reviewRepository';
import {
  buildSetSchema,
  buildSetSchemaOrigin,
  readSchemaOrigins,
  readSchemas,
} from '../../database/schemaRepository';
import { EMPTY_REVIEW } from '../../models/acceptance';
import { LIMITS } from '../../models/limits';
import { findUnusedName, sanitizeName } from '../../models/names';
import type { SchemaOrigin } from '../../models/schema';
import type { Snapshot } from '../../models/snapshot';
import { createActionThunk } from '../core/createAppThunk';
import { runDraftWrite } from '../core/runDraftWrite';
import { cancelReplay } from '../jobs/cancelJob';
import { buildBackupSnapshot } from './buildBackupSnapshot';
import { readSnapshotList } from './readSnapshotList';

function chooseBackupLabel(candidateOrigin: SchemaOrigin | null, snapshots: Snapshot[]): string {
  const suffix = candidateOrigin === null ? '' : `: ${candidateOrigin.fileName}`;
  const label = sanitizeName(`Before new baseline${suffix}`, LIMITS.snapshotLabelLength);
  const usedLabels = snapshots.map(snapshot => snapshot.label);
  return findUnusedName(label, usedLabels, LIMITS.snapshotLabelLength);
}

/**
 * Gives the baseline the candidate's saved text and origin and clears the review, after a snapshot.
 * Discards the baseline's draft, which would hide that text, so the caller asks first.
 */
export const promoteCandidate = createActionThunk(
  'snapshots/promoteCandidate',
  ({ projectId }: { projectId: string }, api) =>
    runDraftWrite(api, async commit => {
      const { clock, database } = api.extra;
      const schemas = await readSchemas(database, projectId);
      const { candidate: origin } = await readSchemaOrigins(database, projectId);
      const snapshots = await readSnapshotList(database, projectId);
      const label = chooseBackupLabel(origin, snapshots);
      const backup = await buildBackupSnapshot(api.extra, projectId, snapshots, label);
      const updatedAt = clock.getIsoTimestamp();

      await commit(
        [
          ...backup.statements,
          buildSetSchema(projectId, 'baseline', { sha256: schemas.candidate.sha256, updatedAt }),
          buildSetSchemaOrigin(projectId, 'baseline', origin),
          buildSetReview(projectId, EMPTY_REVIEW),
          buildMarkReplayStale(projectId, updatedAt),
        ],
        { projectId, draftKeys: ['schema:baseline'] },
      );
      api.dispatch(cancelReplay(projectId));
      return { snapshotLabel: backup.label };
    }),
);
