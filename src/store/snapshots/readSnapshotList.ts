import type { Database } from '../../database/createDatabase';
import { readCurrentOutcome } from '../../database/readCurrentOutcome';
import { listSnapshots } from '../../database/snapshotRepository';
import type { ListedSnapshot } from '../../models/snapshot';

/**
 * A scan changes the outcome of the same schemas and payloads, so a snapshot with another outcome
 * does not equal the current state.
 */
export async function readSnapshotList(
  database: Database,
  projectId: string,
): Promise<ListedSnapshot[]> {
  const snapshots = await listSnapshots(database, projectId);
  const currentOutcome = await readCurrentOutcome(database, projectId);
  return snapshots.map(snapshot =>
    snapshot.outcome && currentOutcome && snapshot.outcome.headline !== currentOutcome.headline
      ? { ...snapshot, equalsCurrentState: false }
      : snapshot,
  );
}
