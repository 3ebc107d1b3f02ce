import { decodeWorkerMessage, encodeWorkerMessage } from '../../src/device/worker/workerMessage';
import { runWorkerTask, type TaskInput, type TaskName } from '../../src/worker/runWorkerTask';

/** Runs the real tasks on the calling thread. Inputs and outputs are encoded as on a device. */
export function createFakeEngineWorker() {
  const interceptors = new Map<TaskName, () => Promise<void>>();

  return {
    async runTask<Name extends TaskName>(name: Name, input: TaskInput<Name>) {
      const inputMessage = encodeWorkerMessage(input);
      const intercept = interceptors.get(name);
      interceptors.delete(name);
      await intercept?.();
      const output = runWorkerTask(name, decodeWorkerMessage<TaskInput<Name>>(inputMessage));
      return decodeWorkerMessage<typeof output>(encodeWorkerMessage(output));
    },
    failNextTask(name: TaskName) {
      interceptors.set(name, () => Promise.reject(new Error(`Task ${name} failed`)));
    },
    /** Suspends the next task named `name`. `started` resolves once that task is waiting. */
    pauseNextTask(name: TaskName) {
      let resume = () => {};
      const resumed = new Promise<void>(resolve => (resume = resolve));
      const started = new Promise<void>(resolve => {
        interceptors.set(name, () => {
          resolve();
          return resumed;
        });
      });
      return { started, resume };
    },
  };
}
