import type { StoredScan } from '../models/storedScan';
import type { SqlStatement } from '../services/SqlDriver';
import type { Database } from './createDatabase';

export async function readScan(database: Database, projectId: string): Promise<StoredScan | null> {
  const [row] = await database.runQuery<{ scan: string } | undefined>(
    'SELECT scan FROM Scan WHERE projectId = ?',
    [projectId],
  );
  return row === undefined ? null : JSON.parse(row.scan);
}

/** Null deletes it. Leaves the latest run's outcome as it is, so the batch must update that too. */
export function buildSetScan(projectId: string, scan: StoredScan | null): SqlStatement {
  return scan === null
    ? { sql: 'DELETE FROM Scan WHERE projectId = ?', params: [projectId] }
    : {
        sql: 'INSERT OR REPLACE INTO Scan (projectId, scan) VALUES (?, ?)',
        params: [projectId, JSON.stringify(scan)],
      };
}
