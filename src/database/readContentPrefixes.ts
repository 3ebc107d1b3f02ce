import type { Content } from '../models/content';
import type { Database } from './createDatabase';

/** Returns up to `byteCount` leading bytes of each of `shas` that is stored, in any order. */
export async function readContentPrefixes(
  database: Database,
  shas: string[],
  byteCount: number,
): Promise<(Content & { isTruncated: boolean })[]> {
  const rows = await database.runQuery<Content & { sizeBytes: number }>(
    `SELECT sha256, substr(bytes, 1, ?) AS bytes, length(bytes) AS sizeBytes
     FROM Content WHERE sha256 IN (SELECT value FROM json_each(?))`,
    [byteCount, JSON.stringify(shas)],
  );
  return rows.map(({ sizeBytes, ...content }) => ({
    ...content,
    isTruncated: sizeBytes > byteCount,
  }));
}
