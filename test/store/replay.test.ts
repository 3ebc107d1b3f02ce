import { cancelReplay } from '../../src/store/jobs/cancelJob';
import { savePayload } from '../../src/store/payloads/savePayload';
import { deleteProject } from '../../src/store/projects/deleteProject';
import { runReplay } from '../../src/store/replay/runReplay';
import {
  selectReplayFilter,
  selectWasReplayCancelled,
  setReplayFilter,
} from '../../src/store/state/replaySlice';
import { computeSha256 } from '../fakes/createFakeServices';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import {
  getPayloadId,
  getProjects,
  getWorkspace,
  startStoreWithProject,
  waitUntilIdle,
} from '../support/startStore';

async function startPausedReplay() {
  const { store, services, projectId } = await startStoreWithProject(AMOUNT_PROJECT);
  const { started, resume } = services.engineWorker.pauseNextTask('replayPayloads');
  const replay = store.dispatch(runReplay({ projectId }));
  await started;
  return { store, services, projectId, replay, resume };
}

test('results list regressions first', async () => {
  const { store, projectId } = await startStoreWithProject(AMOUNT_PROJECT);

  await store.dispatch(runReplay({ projectId }));

  expect(getWorkspace(store).replay?.results).toMatchObject([
    { fileName: 'free.json', baselineValid: true, candidateValid: false, verdict: 'regression' },
    { fileName: 'paid.json', baselineValid: true, candidateValid: true, verdict: 'stable' },
  ]);
});

test('a cause counts each payload once, whatever the array indices', async () => {
  const { store, projectId } = await startStoreWithProject({
    candidate: '{"items":{"required":["sku"]}}',
    payloads: { 'a.json': '[{},{}]', 'b.json': '[{"sku":1},{}]' },
  });

  await store.dispatch(runReplay({ projectId }));

  expect(getWorkspace(store).replay?.causes).toEqual([
    {
      instancePattern: '/*',
      keyword: 'required',
      message: 'must have property "sku"',
      payloadCount: 2,
      acceptedCount: 0,
    },
  ]);
});

test('a project keeps only its latest run', async () => {
  const { store, services, projectId } = await startStoreWithProject(AMOUNT_PROJECT);

  await store.dispatch(runReplay({ projectId }));
  await store.dispatch(runReplay({ projectId }));

  await waitUntilIdle(store);
  expect(services.sqlDriver.countRows('ReplayRun')).toBe(1);
});

test('Cancel returns without waiting for the chunk in flight', async () => {
  const { store, projectId, replay } = await startPausedReplay();

  store.dispatch(cancelReplay(projectId));

  await expect(replay.unwrap()).rejects.toEqual({ code: 'cancelled' });
});

test('a cancelled run stores nothing', async () => {
  const { store, services, projectId, resume } = await startPausedReplay();

  store.dispatch(cancelReplay(projectId));
  resume();

  await waitUntilIdle(store);
  expect(services.sqlDriver.countRows('ReplayRun')).toBe(0);
});

test('a run stays stale when a payload is edited while it runs', async () => {
  const { store, projectId, replay, resume } = await startPausedReplay();
  const payloadId = getPayloadId(store, 'free.json');

  await store.dispatch(savePayload({ projectId, payloadId, text: '{"amount":1}' }));
  resume();

  await replay.unwrap();
  expect(getWorkspace(store).project.replayStale).toBe(true);
});

test('a result keeps the fingerprint of the text that was replayed', async () => {
  const { store, projectId, replay, resume } = await startPausedReplay();
  const payloadId = getPayloadId(store, 'free.json');

  await store.dispatch(savePayload({ projectId, payloadId, text: '{"amount":1}' }));
  resume();

  await replay.unwrap();
  expect(getWorkspace(store).replay?.results[0].payloadSha).toBe(computeSha256('{"amount":0}'));
});

test('deleting a project during its replay leaves nothing', async () => {
  const { store, services, projectId, resume } = await startPausedReplay();

  await store.dispatch(deleteProject({ projectId })).unwrap();
  resume();

  await waitUntilIdle(store);
  expect(getProjects(store)).toEqual([]);
  expect(services.sqlDriver.countRows('Content')).toBe(0);
});

test('a worker that throws keeps the previous run', async () => {
  const { store, services, projectId } = await startStoreWithProject(AMOUNT_PROJECT);
  await store.dispatch(runReplay({ projectId }));
  const previousReplay = getWorkspace(store).replay;
  services.engineWorker.failNextTask('replayPayloads');

  const replay = store.dispatch(runReplay({ projectId }));

  await expect(replay.unwrap()).rejects.toMatchObject({ code: 'unexpected' });
  expect(getWorkspace(store).replay).toEqual(previousReplay);
});

test('a duplicate call does not mark the running replay as cancelled', async () => {
  const { store, projectId, replay, resume } = await startPausedReplay();

  await store.dispatch(runReplay({ projectId }));

  expect(selectWasReplayCancelled(store.getState(), projectId)).toBe(false);
  resume();
  await replay;
});

test('deleting a project drops its filter', async () => {
  const { store, projectId } = await startStoreWithProject(AMOUNT_PROJECT);
  store.dispatch(setReplayFilter({ kind: 'verdict', verdict: 'stable' }));

  await store.dispatch(deleteProject({ projectId })).unwrap();

  expect(selectReplayFilter(store.getState())).toEqual({ kind: 'all' });
});
