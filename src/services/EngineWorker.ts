import type { TaskInput, TaskName, TaskOutput } from '../worker/runWorkerTask';

/** Runs `runWorkerTask` off the main thread, one task at a time, in the order of the calls. */
export type EngineWorker = {
  runTask<Name extends TaskName>(name: Name, input: TaskInput<Name>): Promise<TaskOutput<Name>>;
};

export type TerminableWorker = EngineWorker & {
  /** Releases the worker and its state. */
  terminate(): void;
};

/** The workers that long jobs start for themselves, through `mapInPool`. */
export type WorkerPool = {
  /** How many may exist at once. A job that has none may still start one, unless this is 0. */
  maxWorkerCount: number;
  /** A job that ends within this time is not worth a worker of its own. */
  startDelayMs: number;
  createWorker(): TerminableWorker;
};
