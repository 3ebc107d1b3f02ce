import { Mutex } from 'async-mutex';
import { type CleanupLock, createCleanupLock } from '../../database/createCleanupLock';
import { createDatabase, type Database } from '../../database/createDatabase';
import type { EngineWorker } from '../../services/EngineWorker';
import type { Services } from '../../services/Services';

/** The extra argument of every thunk: the services, and what coordinates concurrent actions. */
export type ThunkContext = Services & {
  database: Database;
  cleanupLock: CleanupLock;
  /** Runs writes one at a time, in the order of the calls. */
  writeQueue: Mutex;
  /** Runs structured edits, Undo and Redo one at a time, in the order of the calls. */
  editQueue: Mutex;
  /** Lets one task at a time send its schemas to `engineWorker`. */
  schemaTransferQueue: Mutex;
  /** The workers that all jobs together have taken from `workerPool`. */
  runningPoolWorkers: Set<EngineWorker>;
  /** Keeps the open project in the query cache. Resolves when its first read has ended. */
  workspaceSubscription: (Promise<unknown> & { unsubscribe(): void }) | null;
  runningActions: Set<{ typePrefix: string; argument: unknown }>;
  /** The function that cancels each job, by job ID, for as long as the job can be cancelled. */
  jobCancellers: Map<string, () => void>;
};

export function createThunkContext(services: Services): ThunkContext {
  const database = createDatabase(services.sqlDriver);
  return {
    ...services,
    database,
    cleanupLock: createCleanupLock(database),
    writeQueue: new Mutex(),
    editQueue: new Mutex(),
    schemaTransferQueue: new Mutex(),
    runningPoolWorkers: new Set(),
    workspaceSubscription: null,
    runningActions: new Set(),
    jobCancellers: new Map(),
  };
}
