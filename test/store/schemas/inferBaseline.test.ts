import { cancelJob } from '../../../src/store/jobs/cancelJob';
import { inferBaseline } from '../../../src/store/schemas/inferBaseline';
import { selectDraftText } from '../../../src/store/state/draftsSlice';
import { selectForegroundJob } from '../../../src/store/state/jobsSlice';
import { startStoreWithProject, waitUntilIdle } from '../../support/startStore';

function getDraftText(store, projectId) {
  return selectDraftText(store.getState(), { projectId, draftKey: 'schema:baseline' });
}

test('the draft covers the parseable payloads of every chunk', async () => {
  const note = 'x'.repeat(700_000);
  const { store, projectId } = await startStoreWithProject({
    payloads: {
      'a.json': `{"id":1,"a":"${note}"}`,
      'b.json': `{"id":2,"b":"${note}"}`,
      'c.json': '{',
    },
  });

  const result = await store.dispatch(inferBaseline({ projectId })).unwrap();

  expect(result).toEqual({ payloadCount: 2 });
  expect(JSON.parse(getDraftText(store, projectId))).toMatchObject({
    required: ['id'],
    properties: { id: { type: 'integer' }, a: { type: 'string' }, b: { type: 'string' } },
  });
});

test('a corpus without a parseable payload is refused', async () => {
  const { store, projectId } = await startStoreWithProject({ payloads: { 'a.json': '{' } });

  const inference = store.dispatch(inferBaseline({ projectId })).unwrap();

  await expect(inference).rejects.toMatchObject({ code: 'invalidInput' });
});

test('a cancelled inference leaves no draft', async () => {
  const { store, services, projectId } = await startStoreWithProject({
    payloads: { 'a.json': '1' },
  });
  const task = services.engineWorker.pauseNextTask('finishInference');
  store.dispatch(inferBaseline({ projectId }));
  await task.started;

  store.dispatch(cancelJob(selectForegroundJob(store.getState()).id));
  task.resume();
  await waitUntilIdle(store);

  expect(getDraftText(store, projectId)).toBeUndefined();
});
