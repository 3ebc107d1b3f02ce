import fc from 'fast-check';
import { createThunkContext } from '../../../src/store/core/createThunkContext';
import { mapChunksInPool } from '../../../src/store/jobs/mapChunksInPool';
import { mapInPool } from '../../../src/store/jobs/mapInPool';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createIsolatedWorkers } from '../../fakes/createIsolatedWorkers';
import { getPropertyParameters } from '../../support/getPropertyParameters';

const CANCELLED = { failure: { code: 'cancelled' } };

const createNumbers = (count: number) => Array.from({ length: count }, (_, index) => index);

const waitForever = () => new Promise<never>(() => {});

/** Resolves once every pending promise callback has run. */
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function createContext(workerCount: number) {
  return createThunkContext(await createFakeServices({ workerCount }));
}

async function collectOutputs<Output>(generator: AsyncGenerator<Output>, outputs: Output[] = []) {
  for await (const output of generator) {
    outputs.push(output);
  }
  return outputs;
}

test('items keep their order for any worker count, finishing order and prefix length', async () => {
  const context = await createContext(1);
  const prefixLengths = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 });
  const property = fc.asyncProperty(
    fc.scheduler(),
    fc.integer({ min: 0, max: 4 }),
    fc.array(fc.array(fc.nat(), { minLength: 1, maxLength: 12 }), { maxLength: 8 }),
    prefixLengths,
    async (scheduler, maxWorkerCount, numberChunks, lengths) => {
      const workerPool = { ...context.workerPool, maxWorkerCount };
      const chunks = numberChunks.map(numbers =>
        numbers.map(number => ({ number, bytes: new Uint8Array() })),
      );
      let callCount = 0;
      const groups = mapChunksInPool({ ...context, workerPool }, chunks, (_context, items) => {
        const prefix = items.slice(0, lengths[callCount++ % lengths.length]);
        return scheduler.schedule(Promise.resolve(prefix.map(item => item.number)));
      });

      const outputs = await scheduler.waitFor(collectOutputs(groups));

      expect(outputs.flat().map(({ output }) => output)).toEqual(numberChunks.flat());
    },
  );

  await fc.assert(property, getPropertyParameters(50));
});

test('it reads a bounded number of items ahead of one that has not finished', async () => {
  const startedItems: number[] = [];
  const outputs = mapInPool(await createContext(3), createNumbers(100), async (_context, item) => {
    startedItems.push(item);
    return item === 0 ? waitForever() : item;
  });

  outputs.next();
  await flushPromises();

  expect(startedItems.length).toBeGreaterThan(1);
  expect(startedItems.length).toBeLessThanOrEqual(8);
});

test("an item's error is thrown after the outputs before it", async () => {
  const outputs: number[] = [];
  const generator = mapInPool(await createContext(3), createNumbers(9), async (_context, item) => {
    if (item === 2) {
      throw new Error('Item 2 failed');
    }
    await flushPromises();
    return item;
  });

  await expect(collectOutputs(generator, outputs)).rejects.toThrow('Item 2 failed');

  expect(outputs).toEqual([0, 1]);
});

test("the source's error is thrown after the outputs before it", async () => {
  async function* readItems() {
    yield* [0, 1];
    throw new Error('Read failed');
  }
  const outputs: number[] = [];
  const generator = mapInPool(await createContext(3), readItems(), async (_context, item) => item);

  await expect(collectOutputs(generator, outputs)).rejects.toThrow('Read failed');

  expect(outputs).toEqual([0, 1]);
});

test('a consumer that stops closes the source', async () => {
  let isClosed = false;
  async function* readItems() {
    try {
      yield* createNumbers(100);
    } finally {
      isClosed = true;
    }
  }
  const outputs = mapInPool(await createContext(3), readItems(), async (_context, item) => item);
  await outputs.next();

  await outputs.return(undefined);

  expect(isClosed).toBe(true);
});

test('aborting throws without waiting for the running items', async () => {
  const controller = new AbortController();
  const outputs = mapInPool(await createContext(3), createNumbers(9), waitForever, controller);
  const result = outputs.next();
  await flushPromises();

  controller.abort();

  await expect(result).rejects.toMatchObject(CANCELLED);
});

test('a signal that is already aborted starts no item', async () => {
  const runItem = jest.fn(waitForever);
  const outputs = mapInPool(await createContext(3), [0], runItem, { signal: AbortSignal.abort() });

  await expect(outputs.next()).rejects.toMatchObject(CANCELLED);

  expect(runItem).not.toHaveBeenCalled();
});

test('after aborting, a running item can send no further task to the shared worker', async () => {
  const controller = new AbortController();
  const runItem = jest.fn(waitForever);
  collectOutputs(mapInPool(await createContext(0), [0], runItem, controller)).catch(() => {});
  await flushPromises();
  const [[workerContext]] = runItem.mock.calls;

  controller.abort();

  const task = workerContext.engineWorker.runTask('confirmStarted', undefined);
  await expect(task).rejects.toMatchObject(CANCELLED);
});

test('a job that starts while another has every worker gets exactly one', async () => {
  const context = await createContext(3);
  mapInPool(context, createNumbers(9), waitForever).next();
  await flushPromises();

  mapInPool(context, createNumbers(9), waitForever).next();
  await flushPromises();

  expect(context.runningPoolWorkers.size).toBe(3 + 1);
});

test('once its own workers are ready, a job leaves the shared worker to other actions', async () => {
  const workers = createIsolatedWorkers({ workerCount: 2 });
  const context = createThunkContext({ ...(await createFakeServices()), ...workers.services });

  await collectOutputs(
    mapInPool(context, createNumbers(20), async ({ engineWorker }) => {
      await flushPromises();
      return engineWorker.runTask('clearCaches', undefined);
    }),
  );

  expect(workers.threads[0].taskNames.filter(name => name === 'clearCaches')).toHaveLength(1);
});
