import { readCurrentOutcome } from '../../database/readCurrentOutcome';
import { buildSetSnapshotOutcome } from '../../database/snapshotRepository';
import type { ListedSnapshot } from '../../models/snapshot';
import type { SqlStatement } from '../../services/SqlDriver';
import type { ThunkContext } from '../core/createThunkContext';
import { buildCurrentSnapshot } from './buildCurrentSnapshot';

/** `label` names the snapshot that holds the current state once `statements` have run. */
type Backup = { statements: SqlStatement[]; label: string; isNew: boolean };

/** Keeps the current state as a snapshot named `label`, unless `snapshots` has an identical one. */
export async function buildBackupSnapshot(
  context: ThunkContext,
  projectId: string,
  snapshots: ListedSnapshot[],
  label: string,
): Promise<Backup> {
  const identical = snapshots.find(snapshot => snapshot.equalsCurrentState);
  if (identical === undefined) {
    return {
      statements: await buildCurrentSnapshot(context, projectId, label),
      label,
      isNew: true,
    };
  }
  // The identical snapshot may have been taken before its state was replayed.
  const outcome = identical.outcome ?? (await readCurrentOutcome(context.database, projectId));
  const statements = [buildSetSnapshotOutcome({ projectId, snapshotId: identical.id }, outcome)];
  return { statements, label: identical.label, isNew: false };
}
