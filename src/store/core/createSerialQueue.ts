/** Starts each task after the previous one has settled. */
export type SerialQueue = { runTask<Result>(task: () => Promise<Result>): Promise<Result> };

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runTask(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
