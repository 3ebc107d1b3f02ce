import { encodeCause } from '../engine/causes/findCauses';
import type { Cause } from '../engine/causes/types';
import type { LatestReplay } from '../models/workspace';
import type { SqlStatement } from '../services/SqlDriver';
import type { Database } from './createDatabase';
import type { RunAddress } from './replayRunRepository';

const MAX_LISTED_CAUSES = 100;

/** The most frequent causes. With `payloadIds`, only those payloads count. */
export async function listCauses(
  database: Database,
  { projectId, runId }: RunAddress,
  { payloadIds, maxCount = MAX_LISTED_CAUSES }: { payloadIds?: string[]; maxCount?: number } = {},
): Promise<Pick<LatestReplay, 'causes' | 'causeCount'>> {
  // The unary plus stops SQLite from probing the primary key once per cause and payload ID.
  const rows = await database.runQuery<{ cause: string; payloadCount: number; causeCount: number }>(
    `SELECT cause, count(*) AS payloadCount, count(*) OVER () AS causeCount FROM ReplayCause
      WHERE projectId = ?1 AND runId = ?2
        AND (?3 IS NULL OR +payloadId IN (SELECT value FROM json_each(?3)))
      GROUP BY cause ORDER BY payloadCount DESC, cause LIMIT ?4`,
    [projectId, runId, payloadIds === undefined ? null : JSON.stringify(payloadIds), maxCount],
  );
  return {
    causes: rows.map(row => ({ ...JSON.parse(row.cause), payloadCount: row.payloadCount })),
    causeCount: rows.length === 0 ? 0 : rows[0].causeCount,
  };
}

export async function listCausePayloadIds(
  database: Database,
  { projectId, runId }: RunAddress,
  cause: Cause,
): Promise<string[]> {
  const rows = await database.runQuery<{ payloadId: string }>(
    'SELECT payloadId FROM ReplayCause WHERE projectId = ? AND runId = ? AND cause = ?',
    [projectId, runId, encodeCause(cause)],
  );
  return rows.map(row => row.payloadId);
}

export function buildInsertCause(
  { projectId, runId }: RunAddress,
  payloadId: string,
  encodedCause: string,
): SqlStatement {
  return {
    sql: 'INSERT INTO ReplayCause (projectId, runId, cause, payloadId) VALUES (?, ?, ?, ?)',
    params: [projectId, runId, encodedCause, payloadId],
  };
}
