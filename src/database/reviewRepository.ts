import { EMPTY_REVIEW, encodeReview, isReviewEmpty, type Review } from '../models/acceptance';
import type { RatedChange, RunFindings } from '../models/replay';
import type { SqlStatement } from '../services/SqlDriver';
import type { Database } from './createDatabase';
import { readJsonList } from './readJsonList';
import type { RunAddress } from './replayRunRepository';

/** An SQL expression for the `encodeReview` text of the project whose ID is parameter 1. */
export const SELECT_ENCODED_REVIEW = `coalesce(
  (SELECT review FROM Review WHERE projectId = ?1), '${encodeReview(EMPTY_REVIEW)}')`;

export async function readReview(database: Database, projectId: string): Promise<Review> {
  const [{ review }] = await database.runQuery<{ review: string }>(
    `SELECT ${SELECT_ENCODED_REVIEW} AS review`,
    [projectId],
  );
  return JSON.parse(review);
}

/** Leaves the latest run's outcome as it is, so a batch with other acceptances must mark it stale. */
export function buildSetReview(projectId: string, review: Review): SqlStatement {
  return isReviewEmpty(review)
    ? { sql: 'DELETE FROM Review WHERE projectId = ?', params: [projectId] }
    : {
        sql: 'INSERT OR REPLACE INTO Review (projectId, review) VALUES (?, ?)',
        params: [projectId, encodeReview(review)],
      };
}

/** In the order of the diff's rows. It leaves out their words, which can have megabytes. */
export function listRatedChanges(
  database: Database,
  { projectId, runId }: RunAddress,
): Promise<RatedChange[]> {
  const columns = ['identity', 'fingerprint', 'scope', 'severity', 'payloadCount'];
  return readJsonList(database, {
    columns: columns.join(', '),
    conversions: Object.fromEntries(columns.map(name => [name, `value -> '${name}'`])),
    source: 'json_each((SELECT changes FROM ReplayRun WHERE projectId = ? AND id = ?))',
    params: [projectId, runId],
  });
}

export function buildSetRunFindings(
  { projectId, runId }: RunAddress,
  findings: RunFindings,
): SqlStatement {
  return {
    sql: 'UPDATE ReplayRun SET findings = ? WHERE projectId = ? AND id = ?',
    params: [JSON.stringify(findings), projectId, runId],
  };
}
