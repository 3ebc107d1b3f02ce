import { listSnapshots } from '../../database/snapshotRepository';
import type { SqlStatement } from '../../services/SqlDriver';
import type { ThunkContext } from '../core/createThunkContext';
import { buildCurrentSnapshot } from './buildCurrentSnapshot';

/** `label` names the snapshot that holds the current state once `statements` have run. */
type Backup = { statements: SqlStatement[]; label: string; isNew: boolean };

/** Keeps the current state as a snapshot named `label`, unless an identical one exists. */
export async function buildBackupSnapshot(
  context: ThunkContext,
  projectId: string,
  label: string,
): Promise<Backup> {
  const snapshots = await listSnapshots(context.database, projectId);
  const identical = snapshots.find(snapshot => snapshot.equalsCurrentState);
  return identical === undefined
    ? { statements: await buildCurrentSnapshot(context, projectId, label), label, isNew: true }
    : { statements: [], label: identical.label, isNew: false };
}
