import {
  buildSetSchemaOrigin,
  readSchemaOrigins,
  readSchemas,
} from '../../database/schemaRepository';
import { LIMITS } from '../../models/limits';
import { sanitizeName } from '../../models/names';
import type { SchemaOrigin } from '../../models/schema';
import { createActionThunk } from '../core/createAppThunk';
import { runDraftWrite } from '../core/runDraftWrite';
import { cancelReplay } from '../jobs/cancelJob';
import { buildSchemaChanges } from '../schemas/saveSchema';
import { buildBackupSnapshot } from './buildBackupSnapshot';

function formatBackupLabel(candidateOrigin: SchemaOrigin | null): string {
  const suffix = candidateOrigin === null ? '' : `: ${candidateOrigin.fileName}`;
  return sanitizeName(`Before new baseline${suffix}`, LIMITS.snapshotLabelLength);
}

/**
 * Gives the baseline the candidate's saved text and origin, after a snapshot. Discards the
 * baseline's draft, which would hide that text, so the caller asks first.
 */
export const promoteCandidate = createActionThunk(
  'snapshots/promoteCandidate',
  ({ projectId }: { projectId: string }, api) =>
    runDraftWrite(api, async commit => {
      const { clock, database } = api.extra;
      const schemas = await readSchemas(database, projectId);
      const { candidate: origin } = await readSchemaOrigins(database, projectId);
      const backup = await buildBackupSnapshot(api.extra, projectId, formatBackupLabel(origin));
      const shas = { baseline: schemas.candidate.sha256 };

      await commit(
        [
          ...backup.statements,
          ...buildSchemaChanges(projectId, schemas, shas, clock.getIsoTimestamp()),
          buildSetSchemaOrigin(projectId, 'baseline', origin),
        ],
        { projectId, draftKeys: ['schema:baseline'] },
      );
      api.dispatch(cancelReplay(projectId));
      return { snapshotLabel: backup.label };
    }),
);
