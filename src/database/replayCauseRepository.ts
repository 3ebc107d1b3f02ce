import { encodeCause } from '../engine/causes/findCauses';
import type { Cause } from '../engine/causes/types';
import type { LatestReplay } from '../models/workspace';
import type { SqlStatement } from '../services/SqlDriver';
import type { Database } from './createDatabase';
import type { RunAddress } from './replayRunRepository';

const MAX_LISTED_CAUSES = 100;
const ROWS_PER_CHUNK = 1000;

type CauseRow = { cause: string; payloadCount: number; acceptedCount: number; causeCount: number };

/** The most frequent causes. Those whose payloads are all in `acceptedPayloadIds` come last. */
export async function listCauses(
  database: Database,
  { projectId, runId }: RunAddress,
  acceptedPayloadIds: string[],
): Promise<Pick<LatestReplay, 'causes' | 'causeCount'>> {
  const rows = await database.runQuery<CauseRow>(
    `SELECT cause, count(*) AS payloadCount, count(*) OVER () AS causeCount,
        sum(payloadId IN (SELECT value FROM json_each(?))) AS acceptedCount
      FROM ReplayCause WHERE projectId = ? AND runId = ?
      GROUP BY cause ORDER BY acceptedCount = payloadCount, payloadCount DESC, cause LIMIT ?`,
    [JSON.stringify(acceptedPayloadIds), projectId, runId, MAX_LISTED_CAUSES],
  );
  return {
    causes: rows.map(({ cause, payloadCount, acceptedCount }) => ({
      ...JSON.parse(cause),
      payloadCount,
      acceptedCount,
    })),
    causeCount: rows.length === 0 ? 0 : rows[0].causeCount,
  };
}

/** Yields every pair of a cause and one of its payloads, in bounded chunks. */
export async function* readCauseChunks(
  database: Database,
  { projectId, runId }: RunAddress,
): AsyncGenerator<{ cause: Cause; payloadId: string }[]> {
  let lastRow = { cause: '', payloadId: '' };
  for (;;) {
    const rows = await database.runQuery<typeof lastRow>(
      `SELECT cause, payloadId FROM ReplayCause
        WHERE projectId = ? AND runId = ? AND (cause, payloadId) > (?, ?)
        ORDER BY cause, payloadId LIMIT ?`,
      [projectId, runId, lastRow.cause, lastRow.payloadId, ROWS_PER_CHUNK],
    );
    if (rows.length === 0) {
      return;
    }
    yield rows.map(({ cause, payloadId }) => ({ cause: JSON.parse(cause), payloadId }));
    lastRow = rows[rows.length - 1];
  }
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

/** Returns those of `encodedCauses` that a payload of the project's latest run has. */
export async function filterLatestRunCauses(
  database: Database,
  projectId: string,
  encodedCauses: string[],
): Promise<string[]> {
  const rows = await database.runQuery<{ value: string }>(
    `SELECT value FROM json_each(?) WHERE EXISTS (
      SELECT 1 FROM ReplayCause WHERE projectId = ? AND cause = value
        AND runId = (SELECT id FROM ReplayRun WHERE projectId = ? AND isVisible))`,
    [JSON.stringify(encodedCauses), projectId, projectId],
  );
  return rows.map(row => row.value);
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
