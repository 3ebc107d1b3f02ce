import { deletePayloads } from '../../src/store/payloads/deletePayloads';
import { renamePayload } from '../../src/store/payloads/renamePayload';
import { runReplay } from '../../src/store/replay/runReplay';
import { reportPreviewQuery } from '../../src/store/reports/reportPreviewQuery';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { restoreSnapshot } from '../../src/store/snapshots/restoreSnapshot';
import {
  getPayloadId,
  getWorkspace,
  readQuery,
  readSnapshots,
  startStoreWithProject,
} from '../support/startStore';

async function startProject() {
  const started = await startStoreWithProject({ payloads: { 'old.json': '1' } });
  const { store, projectId } = started;
  const payloadId = getPayloadId(store, 'old.json');
  return {
    ...started,
    payloadId,
    replayProject: () => store.dispatch(runReplay({ projectId })).unwrap(),
    renameToNew: () =>
      store.dispatch(renamePayload({ projectId, payloadId, fileName: 'new.json' })).unwrap(),
    getResultName: () => getWorkspace(store).replay.results[0].fileName,
  };
}

test('a result has the name of a payload that was renamed after the run', async () => {
  const { replayProject, renameToNew, getResultName } = await startProject();
  await replayProject();

  await renameToNew();

  expect(getResultName()).toBe('new.json');
});

test('a report has the name of a payload that was renamed after the run', async () => {
  const { store, projectId, replayProject, renameToNew } = await startProject();
  await replayProject();
  await renameToNew();

  const request = { projectId, format: 'json', filter: { kind: 'all' } };
  const { text } = await readQuery(store, reportPreviewQuery, request);

  expect(JSON.parse(text)).toMatchObject({ stale: false, results: [{ fileName: 'new.json' }] });
});

test('a result has the name of a payload that was renamed during the run', async () => {
  const { services, replayProject, renameToNew, getResultName } = await startProject();
  const pause = services.engineWorker.pauseNextTask('replayPayloads');
  const replaying = replayProject();
  await pause.started;

  await renameToNew();
  pause.resume();
  await replaying;

  expect(getResultName()).toBe('new.json');
});

test('a result keeps the last name of a deleted payload', async () => {
  const { store, projectId, payloadId, replayProject, renameToNew, getResultName } =
    await startProject();
  await replayProject();
  await renameToNew();

  await store.dispatch(deletePayloads({ projectId, payloadIds: [payloadId] })).unwrap();

  expect(getResultName()).toBe('new.json');
});

test('a result has the name that a snapshot restores', async () => {
  const { store, projectId, replayProject, renameToNew, getResultName } = await startProject();
  await store.dispatch(createSnapshot({ projectId, label: 'Before' })).unwrap();
  const snapshotId = (await readSnapshots(store))[0].id;
  await renameToNew();
  await replayProject();

  await store.dispatch(restoreSnapshot({ projectId, snapshotId })).unwrap();

  expect(getResultName()).toBe('old.json');
});
