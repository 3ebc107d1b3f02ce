import { getSchemaPairKey } from '../../src/models/schema';
import { saveReviewNote } from '../../src/store/acceptances/saveReviewNote';
import { fetchQuery } from '../../src/store/core/queries';
import { diffQuery } from '../../src/store/diff/diffQuery';
import { storeDrafts } from '../../src/store/drafts/storeDrafts';
import { subscribeToOpenedFiles } from '../../src/store/openedFiles/subscribeToOpenedFiles';
import { applyPatch } from '../../src/store/patches/applyPatch';
import { runDryRun } from '../../src/store/patches/runDryRun';
import { deleteProject } from '../../src/store/projects/deleteProject';
import { runReplay } from '../../src/store/replay/runReplay';
import { deleteAllData } from '../../src/store/settings/deleteAllData';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { setDraftText } from '../../src/store/state/draftsSlice';
import { openDocument } from '../../src/store/state/editedDocumentsSlice';
import { selectNextOpenedFile } from '../../src/store/state/openedFilesSlice';
import { CACHE_MISS } from '../../src/worker/defineSchemaTask';
import { runWorkerTask } from '../../src/worker/runWorkerTask';
import { acceptFields } from '../support/acceptanceSteps';
import { readRunHistory } from '../support/runHistorySteps';
import {
  getWorkspace,
  readPayloadTexts,
  readWorkspaceWithHistory,
  seedProject,
  startStoreWithProject,
  waitUntilIdle,
} from '../support/startStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The open project has the word SECRET in every kind of record. Another project has none. */
async function startWithSecretProject() {
  const { store, services } = await startStoreWithProject({ payloads: { 'a.json': '{}' } });
  const projectId = await seedProject(store, {
    name: 'SECRET name',
    candidate: '{"required":["SECRET keyword"]}',
    payloads: { 'SECRET.json': `{"a":"${'SECRET value '.repeat(2000)}"}` },
  });
  const request = {
    projectId,
    patchText: '[{"op":"replace","path":"/a","value":"SECRET patch"}]',
    expandsWildcards: false,
    payloadIds: [getWorkspace(store).payloads[0].id],
  };
  await store.dispatch(runReplay({ projectId })).unwrap();
  await acceptFields(store, undefined, 'SECRET reason');
  await store.dispatch(saveReviewNote({ projectId, note: 'SECRET note' })).unwrap();
  await store.dispatch(createSnapshot({ projectId, label: 'SECRET label' })).unwrap();
  await store.dispatch(runReplay({ projectId })).unwrap();
  await store.dispatch(runDryRun(request)).unwrap();
  await store.dispatch(applyPatch(request)).unwrap();
  const { run } = getWorkspace(store).replay;
  await fetchQuery(store.dispatch, diffQuery, run);
  await readWorkspaceWithHistory(store);
  await readRunHistory(store);
  await readPayloadTexts(store);
  store.dispatch(setDraftText({ projectId, draftKey: 'patch', text: 'SECRET draft' }));
  store.dispatch(openDocument({ projectId, draftKey: 'patch', text: 'SECRET undo history' }));
  await store.dispatch(storeDrafts());
  return { store, services, projectId, schemaPairKey: getSchemaPairKey(run) };
}

describe.each([
  ['deleting a project', (projectId: string) => deleteProject({ projectId })],
  ['deleting all data', () => deleteAllData()],
])('%s', (_title, createAction) => {
  async function deleteSecretProject() {
    const app = await startWithSecretProject();
    await app.store.dispatch(createAction(app.projectId)).unwrap();
    await waitUntilIdle(app.store);
    return app;
  }

  test('leaves no text in the database file', async () => {
    const { services } = await deleteSecretProject();

    expect(Buffer.from(services.sqlDriver.exportFile()).includes('SECRET')).toBe(false);
  });

  test('leaves no text in the state', async () => {
    const { store } = await deleteSecretProject();

    expect(JSON.stringify(store.getState())).not.toContain('SECRET');
  });

  test('leaves no schema in the worker', async () => {
    const { schemaPairKey } = await deleteSecretProject();

    expect(runWorkerTask('prepareReplayer', { schemaPairKey })).toBe(CACHE_MISS);
  });
});

test('deleting a project does not disturb the replay of another', async () => {
  const { store, services, projectId } = await startWithSecretProject();
  const otherProjectId = await seedProject(store, { payloads: { 'a.json': '{}' } });
  const pause = services.engineWorker.pauseNextTask('replayPayloads');
  const replaying = store.dispatch(runReplay({ projectId: otherProjectId })).unwrap();
  await pause.started;

  await store.dispatch(deleteProject({ projectId })).unwrap();
  pause.resume();

  await expect(replaying).resolves.toMatchObject({ stable: 1 });
});

test('deleting all data drops a file that waits to be opened', async () => {
  const { store, services } = await startStoreWithProject();
  store.dispatch(subscribeToOpenedFiles());
  services.fileService.openFromAnotherApp({ name: 'a.jsonl', content: '{}' });
  await jest.runAllTimersAsync();
  expect(selectNextOpenedFile(store.getState())).toBeDefined();

  await store.dispatch(deleteAllData()).unwrap();

  expect(selectNextOpenedFile(store.getState())).toBeUndefined();
});
