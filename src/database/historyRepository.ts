import type { Payload } from '../models/payload';
import type { Database } from './createDatabase';
import { readPayloadList } from './payloadRepository';
import { readJsonList } from './readJsonList';
import type { SnapshotAddress } from './snapshotRepository';

/** A patch run without the state of its targets. */
type StoredPatchRun = {
  id: string;
  appliedAt: string;
  patchSha: string;
  expandsWildcards: boolean;
  recipeName: string | null;
  targetCount: number;
};

// The primary key would match the project's ID too, and scan every snapshot of the project.
const SNAPSHOT_PAYLOAD_BY_SHA = 'SnapshotPayload INDEXED BY SnapshotPayloadBySha';

/** In the order of insertion. */
export function listStoredPatchRuns(
  database: Database,
  projectId: string,
): Promise<StoredPatchRun[]> {
  return readJsonList(database, {
    columns: 'id, appliedAt, patchSha, expandsWildcards, recipeName, targetCount',
    conversions: {
      expandsWildcards: `json(iif(expandsWildcards, 'true', 'false'))`,
      targetCount:
        '(SELECT count(*) FROM PatchTarget WHERE projectId = ?1 AND runId = PatchRun.id)',
    },
    source: 'PatchRun WHERE projectId = ?1 AND isVisible',
    params: [projectId],
  });
}

/** Returns those of `shas` that no payload of an older snapshot has, by the order of `listSnapshots`. */
export async function excludeOlderSnapshotShas(
  database: Database,
  { projectId, snapshotId }: SnapshotAddress,
  shas: string[],
): Promise<string[]> {
  const [row] = await database.runQuery<{ shas: string }>(
    `SELECT json_group_array(value ORDER BY key) AS shas FROM json_each(?3) WHERE NOT EXISTS (
      SELECT 1 FROM ${SNAPSHOT_PAYLOAD_BY_SHA} CROSS JOIN Snapshot
      WHERE sha256 = value AND SnapshotPayload.projectId = ?1
        AND Snapshot.projectId = ?1 AND Snapshot.id = snapshotId
        AND (createdAt, Snapshot.rowid) <
          (SELECT createdAt, rowid FROM Snapshot WHERE projectId = ?1 AND id = ?2))`,
    [projectId, snapshotId, JSON.stringify(shas)],
  );
  return JSON.parse(row.shas);
}

/** Returns one payload for each of `shas` that a snapshot of the project has. */
export function findSnapshotPayloads(
  database: Database,
  projectId: string,
  shas: string[],
): Promise<Payload[]> {
  // The project that is being imported has the newest rows, so the search starts with them.
  return readPayloadList(
    database,
    `SnapshotPayload WHERE rowid IN (
      SELECT (SELECT rowid FROM ${SNAPSHOT_PAYLOAD_BY_SHA}
        WHERE sha256 = value AND projectId = ? ORDER BY rowid DESC LIMIT 1)
      FROM json_each(?))`,
    [projectId, JSON.stringify(shas)],
  );
}
