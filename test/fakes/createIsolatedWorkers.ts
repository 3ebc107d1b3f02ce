import { decodeWorkerMessage, encodeWorkerMessage } from '../../src/device/worker/workerMessage';
import { createWorkerServices } from '../../src/services/createWorkerServices';
import type { TaskName } from '../../src/worker/runWorkerTask';

function loadIsolatedTasks() {
  let runWorkerTask;
  jest.isolateModules(() => {
    ({ runWorkerTask } = jest.requireActual('../../src/worker/runWorkerTask'));
  });
  return runWorkerTask;
}

/**
 * The real worker services on threads that behave as a device's do: each has its own module state
 * and a serial queue, and answers nothing once it is terminated. `threads[0]` is the shared worker.
 */
export function createIsolatedWorkers({ workerCount = 3, startDelayMs = 0 } = {}) {
  const threads: { taskNames: TaskName[]; isTerminated: boolean; crash(): void }[] = [];
  const interceptors = new Map<TaskName, (thread) => Promise<void>>();
  let canStart = true;

  function startThread(onCrash: (detail: string) => void) {
    if (!canStart) {
      throw new Error('Out of memory');
    }
    const runWorkerTask = loadIsolatedTasks();
    const thread = { taskNames: [], isTerminated: false, crash: () => onCrash('Crashed') };
    threads.push(thread);
    let queue: Promise<unknown> = Promise.resolve();

    async function runMessage(name: TaskName, message) {
      thread.taskNames.push(name);
      const intercept = interceptors.get(name);
      interceptors.delete(name);
      await intercept?.(thread);
      if (thread.isTerminated) {
        await new Promise(() => {});
      }
      const output = runWorkerTask(name, decodeWorkerMessage(message));
      return decodeWorkerMessage(encodeWorkerMessage(output));
    }

    return {
      runTask(name, input) {
        const message = encodeWorkerMessage(input);
        const output = queue.then(() => runMessage(name, message));
        queue = output.catch(() => undefined);
        return output;
      },
      terminate() {
        thread.isTerminated = true;
      },
    };
  }

  const { engineWorker, workerPool } = createWorkerServices({
    coreCount: workerCount + 1,
    startThread,
  });
  engineWorker.runTask('confirmStarted', undefined);

  return {
    services: { engineWorker, workerPool: { ...workerPool, startDelayMs } },
    threads,
    countThreadsThatRan: (name: TaskName) =>
      threads.filter(thread => thread.taskNames.includes(name)).length,
    listRunningThreads: () => threads.filter(thread => !thread.isTerminated),
    /** The next task named `name` never ends, and blocks its thread. Resolves to that thread. */
    blockNextTask: (name: TaskName) =>
      new Promise<(typeof threads)[number]>(resolve => {
        interceptors.set(name, thread => {
          resolve(thread);
          return new Promise(() => {});
        });
      }),
    failNextStarts() {
      canStart = false;
    },
  };
}
