import type { EngineWorker, WorkerPool } from '../../src/services/EngineWorker';

/**
 * Its workers run their tasks through `engineWorker`, so they share its state and its interceptors.
 * Without `workerCount`, only a large document gets a pool worker, however slowly the test runs.
 */
export function createFakeWorkerPool(engineWorker: EngineWorker, workerCount?: number): WorkerPool {
  return {
    maxWorkerCount: workerCount ?? 1,
    startDelayMs: workerCount === undefined ? Infinity : 0,
    createWorker: () => ({
      runTask: (name, input) => engineWorker.runTask(name, input),
      terminate() {},
    }),
  };
}
