import { cancelJob } from '../../src/store/jobs/cancelJob';
import { inferBaseline } from '../../src/store/schemas/inferBaseline';
import { selectForegroundJob } from '../../src/store/state/jobsSlice';
import { startStoreWithProject } from '../support/startStore';

test('Cancel terminates the worker that is busy with a large payload', async () => {
  const payloads = { 'large.json': JSON.stringify({ note: 'a'.repeat(300_000) }) };
  const { store, services, projectId } = await startStoreWithProject({ payloads });
  const worker = services.workerPool.createWorker();
  let isTerminated = false;
  services.workerPool.createWorker = () => ({ ...worker, terminate: () => (isTerminated = true) });
  const task = services.engineWorker.pauseNextTask('extendInference');
  const inference = store.dispatch(inferBaseline({ projectId })).unwrap();
  await task.started;

  store.dispatch(cancelJob(selectForegroundJob(store.getState()).id));

  await expect(inference).rejects.toEqual({ code: 'cancelled' });
  expect(isTerminated).toBe(true);
});
