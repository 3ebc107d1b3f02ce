import type { TaskInput, TaskName, TaskOutput } from '../worker/runWorkerTask';

/** Runs `runWorkerTask` off the main thread, one task at a time, in the order of the calls. */
export type EngineWorker = {
  runTask<Name extends TaskName>(name: Name, input: TaskInput<Name>): Promise<TaskOutput<Name>>;
};
