import { type Failure, FailureError, getErrorMessage } from '../models/failure';
import type { TerminableWorker } from './EngineWorker';
import type { Services } from './Services';

/** What a platform provides. The tasks of a thread that has ended need not settle. */
export type WorkerPlatform = {
  coreCount: number;
  /** Throws, or calls `onCrash` later, if the thread cannot run tasks. */
  startThread(onCrash: (detail: string) => void): TerminableWorker;
};

/** Each worker has its own heap and its own compiled schemas, and few phones have more fast cores. */
const MAX_POOL_WORKER_COUNT = 4;

const POOL_START_DELAY_MS = 250;

/** A task starts a thread if there is none. When the thread ends, its pending tasks reject. */
function createWorker(platform: WorkerPlatform): TerminableWorker {
  let thread: TerminableWorker | null = null;
  const pendingRejections = new Set<(error: Error) => void>();

  function stopThread(failure: Failure): void {
    thread?.terminate();
    thread = null;
    pendingRejections.forEach(reject => reject(new FailureError(failure)));
    pendingRejections.clear();
  }

  function startThread(): TerminableWorker {
    try {
      return platform.startThread(detail => stopThread({ code: 'workerFailed', detail }));
    } catch (error) {
      throw new FailureError({ code: 'workerFailed', detail: getErrorMessage(error) });
    }
  }

  return {
    runTask: (name, input) =>
      new Promise((resolve, reject) => {
        thread ??= startThread();
        pendingRejections.add(reject);
        thread
          .runTask(name, input)
          .then(resolve, reject)
          .finally(() => pendingRejections.delete(reject));
      }),
    terminate: () => stopThread({ code: 'cancelled' }),
  };
}

export function createWorkerServices(
  platform: WorkerPlatform,
): Pick<Services, 'engineWorker' | 'workerPool'> {
  return {
    engineWorker: createWorker(platform),
    workerPool: {
      // One core is left to the main thread and the database.
      maxWorkerCount: Math.max(1, Math.min(platform.coreCount - 1, MAX_POOL_WORKER_COUNT)),
      startDelayMs: POOL_START_DELAY_MS,
      createWorker: () => createWorker(platform),
    },
  };
}
