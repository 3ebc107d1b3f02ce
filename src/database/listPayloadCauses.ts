import type { LatestReplay } from '../models/workspace';
import type { Database } from './createDatabase';
import type { RunAddress } from './replayRunRepository';

/** The `maxCount` most frequent causes among `payloadIds`, counting only those payloads. */
export async function listPayloadCauses(
  database: Database,
  { projectId, runId }: RunAddress,
  payloadIds: string[],
  maxCount: number,
): Promise<Pick<LatestReplay, 'causes' | 'causeCount'>> {
  // The unary plus stops SQLite from probing the primary key once per cause and payload ID.
  const rows = await database.runQuery<{ cause: string; payloadCount: number; causeCount: number }>(
    `SELECT cause, count(*) AS payloadCount, count(*) OVER () AS causeCount FROM ReplayCause
      WHERE projectId = ? AND runId = ? AND +payloadId IN (SELECT value FROM json_each(?))
      GROUP BY cause ORDER BY payloadCount DESC, cause LIMIT ?`,
    [projectId, runId, JSON.stringify(payloadIds), maxCount],
  );
  return {
    causes: rows.map(row => ({ ...JSON.parse(row.cause), payloadCount: row.payloadCount })),
    causeCount: rows.length === 0 ? 0 : rows[0].causeCount,
  };
}
