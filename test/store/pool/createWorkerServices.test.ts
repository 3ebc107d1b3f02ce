import { createWorkerServices } from '../../../src/services/createWorkerServices';
import { createIsolatedWorkers } from '../../fakes/createIsolatedWorkers';

test.each([
  [1, 1],
  [2, 1],
  [4, 3],
  [12, 4],
])('%i cores allow %i pool workers', (coreCount, expectedCount) => {
  const { workerPool } = createWorkerServices({ coreCount, startThread: jest.fn() });

  expect(workerPool.maxWorkerCount).toBe(expectedCount);
});

test('a task fails with workerFailed when its thread cannot start', async () => {
  const workers = createIsolatedWorkers();
  workers.failNextStarts();

  const task = workers.services.workerPool.createWorker().runTask('confirmStarted', undefined);

  await expect(task).rejects.toMatchObject({
    failure: { code: 'workerFailed', detail: 'Out of memory' },
  });
});

test('a crash fails the running task and the queued one', async () => {
  const { services, blockNextTask } = createIsolatedWorkers();
  const blocked = blockNextTask('clearCaches');
  const tasks = [
    services.engineWorker.runTask('clearCaches', undefined),
    services.engineWorker.runTask('confirmStarted', undefined),
  ];

  (await blocked).crash();

  const failed = { reason: { failure: { code: 'workerFailed' } } };
  expect(await Promise.allSettled(tasks)).toMatchObject([failed, failed]);
});

test('the task after a crash runs on a new thread', async () => {
  const { services, threads } = createIsolatedWorkers();
  await services.engineWorker.runTask('confirmStarted', undefined);
  threads[0].crash();

  await services.engineWorker.runTask('clearCaches', undefined);

  expect(threads[1].taskNames).toEqual(['clearCaches']);
});
