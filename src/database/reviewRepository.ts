import { EMPTY_REVIEW, encodeReview, isReviewEmpty, type Review } from '../models/acceptance';
import type { SqlStatement } from '../services/SqlDriver';
import type { Database } from './createDatabase';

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
