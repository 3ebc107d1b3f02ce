import { createHash, randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';
import { createWorkerServices } from '../../src/services/createWorkerServices';
import type { FileService } from '../../src/services/FileService';
import type { Services } from '../../src/services/Services';
import { runWorkerTask } from '../../src/worker/runWorkerTask';
import { runSqlJsBatch, runSqlJsQuery } from '../runSqlJs';

/** The database is in memory, and worker tasks run on the calling thread. */
export async function createNodeServices(fileService: FileService): Promise<Services> {
  const database = new (await initSqlJs()).Database();
  return {
    sqlDriver: {
      runQuery: async statement => runSqlJsQuery(database, statement),
      runBatch: async statements => runSqlJsBatch(database, statements),
    },
    ...createWorkerServices({
      coreCount: 1,
      startThread: () => ({
        runTask: async (name, input) => runWorkerTask(name, input),
        terminate() {},
      }),
    }),
    hasher: { computeSha256: bytes => createHash('sha256').update(bytes).digest('hex') },
    fileService,
    shareService: {
      async shareFile(path) {
        await fileService.saveFile(path);
        return 'shared';
      },
    },
    EditorHost: () => null,
    clipboard: { readText: async () => '', writeText: async () => {} },
    clock: { getIsoTimestamp: () => new Date().toISOString() },
    idGenerator: { generateId: randomUUID },
  };
}
