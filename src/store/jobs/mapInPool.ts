import type { ThunkContext } from '../core/createThunkContext';
import { planWorkers, type WorkerNeeds } from './planWorkers';
import { type ItemOptions, type ItemRunner, PoolQueue } from './PoolQueue';

export type PoolOptions = WorkerNeeds & {
  /** Aborting drops the waiting items, terminates the job's workers and throws `cancelled`. */
  signal?: AbortSignal;
};

/**
 * Runs `runItem` for a bounded number of items at once, and yields the outputs in the order of
 * `items`. An error of an item or of `items` is thrown after the outputs before it.
 *
 * `workerContext` is bound to one worker, whose state lasts only for that call. `runItem` must not
 * write to the database, because it may still be running when the job has ended.
 */
export async function* mapInPool<Item, Output>(
  context: ThunkContext,
  items: AsyncIterable<Item> | Item[],
  runItem: ItemRunner<Item, Output>,
  options: PoolOptions & ItemOptions<Item, Output> = {},
): AsyncGenerator<Output> {
  const { signal } = options;
  const queue = new PoolQueue(context, await planWorkers(context, options), runItem, options);
  const stopQueue = (): void => queue.stop();
  signal?.addEventListener('abort', stopQueue);
  if (signal?.aborted) {
    stopQueue();
  }
  const reading = queue.readItems(items);
  const readingEnd = reading.catch(() => undefined);
  try {
    for (
      let output = await queue.takeOutput();
      output !== null;
      output = await queue.takeOutput()
    ) {
      yield output.value;
    }
    await reading;
  } finally {
    signal?.removeEventListener('abort', stopQueue);
    stopQueue();
    // The caller may delete what `items` reads.
    await readingEnd;
  }
}
