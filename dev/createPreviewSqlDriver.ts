import { wrap } from 'comlink';
import type { SqlDriver } from '../src/services/SqlDriver';
import type { StoredDatabase } from './database.worker';

/** The `performance.measure` entries for a cost that the device does not have. */
const PERSISTENCE_MEASURE_NAME = 'preview-persistence';

const READ_ONLY_SQL = /^\s*SELECT\b/i;

/** A batch of only these statements stages rows, which the app would delete at its next launch. */
const STAGING_SQL =
  /^INSERT INTO (Content|SnapshotPayload|Replay(Run|Result|Cause)|Patch(Run|Target))\b/;

/** A visible write resolves once IndexedDB has it, so that a reload after a save loses nothing. */
export async function createPreviewSqlDriver(): Promise<SqlDriver> {
  const worker = new Worker(new URL('./database.worker.ts', import.meta.url), { type: 'module' });
  const database = wrap<StoredDatabase>(worker);
  await database.waitUntilOpen();

  const persistDatabase = coalesceCalls(async () => {
    const startTime = performance.now();
    await database.persistDatabase();
    performance.measure(PERSISTENCE_MEASURE_NAME, { start: startTime });
  });

  return {
    async runQuery(statement) {
      const rows = await database.runQuery(statement);
      if (!READ_ONLY_SQL.test(statement.sql)) {
        await persistDatabase();
      }
      return rows;
    },
    async runBatch(statements) {
      const hasChangedRows = await database.runBatch(statements);
      if (hasChangedRows && !statements.every(({ sql }) => STAGING_SQL.test(sql))) {
        await persistDatabase();
      }
    },
  };
}

/** All calls that arrive while `runTask` is running share its next run. */
function coalesceCalls(runTask: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return runTask();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
