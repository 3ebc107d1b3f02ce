import { MAX_CHUNK_ITEMS } from '../../src/models/chunks';
import { addPayload } from '../../src/store/payloads/addPayload';
import { loadPayloadSummaries } from '../../src/store/payloads/loadPayloadSummaries';
import { selectSearchProgress } from '../../src/store/search/selectSearchProgress';
import { clearAllProjectStates } from '../../src/store/state/openProjectSlice';
import { selectPayloadSummary } from '../../src/store/state/payloadSummariesSlice';
import {
  resumeSearch,
  selectSearch,
  setSearchText,
  stopSearch,
} from '../../src/store/state/searchSlice';
import { createHar, createHarEntry, createJsonBody } from '../support/harFixtures';
import { getWorkspace, startStoreWithProject, waitUntilIdle } from '../support/startStore';

const PAYLOADS = { 'a.json': '{"status":"paid"}', 'b.json': '{"status":"new"}' };

async function waitUntilSearched(store) {
  // The middleware starts another pass only after the lock of the previous one is released.
  do {
    await waitUntilIdle(store);
    await new Promise(resolve => setImmediate(resolve));
  } while (getProgress(store).status === 'running');
}

function searchCorpus(store, text: string) {
  store.dispatch(setSearchText({ list: 'corpus', text }));
}

function getProgress(store) {
  return selectSearchProgress(store.getState(), 'corpus');
}

function listMatchedTexts(store) {
  const matches = Object.values(selectSearch(store.getState(), 'corpus').matchesBySha);
  return matches.flatMap(match => match?.matched ?? []);
}

/** Resolves while the second of two chunks is in the worker. */
async function startSearchOfTwoChunks() {
  const entries = Array.from({ length: MAX_CHUNK_ITEMS + 10 }, (_, id) =>
    createHarEntry({ content: createJsonBody(`{"id":${id},"status":"paid"}`) }),
  );
  const { store, services } = await startStoreWithProject({ traffic: createHar(entries) });
  const firstTask = services.engineWorker.pauseNextTask('searchDocuments');
  searchCorpus(store, 'paid');
  await firstTask.started;
  const secondTask = services.engineWorker.pauseNextTask('searchDocuments');
  firstTask.resume();
  await secondTask.started;
  return { store, resume: secondTask.resume };
}

describe('a search of a payload with many values', () => {
  const payloads = { 'long.json': JSON.stringify({ items: [...Array(120_000).fill(1), 27] }) };

  test('finds a match after its pauses', async () => {
    const { store } = await startStoreWithProject({ payloads });

    searchCorpus(store, '27');
    await waitUntilSearched(store);

    const { matchesBySha } = selectSearch(store.getState(), 'corpus');
    expect(Object.values(matchesBySha)).toMatchObject([{ pointer: '/items/120000' }]);
  });

  test('ends at its next pause after Cancel', async () => {
    const { store, services } = await startStoreWithProject({ payloads });
    const { started, resume } = services.engineWorker.pauseNextTask('searchDocuments');
    searchCorpus(store, '27');
    await started;
    const runTask = jest.spyOn(services.engineWorker, 'runTask');

    store.dispatch(stopSearch({ list: 'corpus', failure: { code: 'cancelled' } }));
    resume();
    await waitUntilIdle(store);

    expect(runTask.mock.calls.map(([name]) => name)).toEqual(['releaseSlicedWork']);
  });
});

describe('a search', () => {
  test('reports the matches and the progress of each chunk', async () => {
    const { store } = await startSearchOfTwoChunks();

    expect(listMatchedTexts(store)).toHaveLength(250);
    expect(getProgress(store)).toMatchObject({
      status: 'running',
      progress: { completedCount: 250, totalCount: 260 },
    });
  });

  test('stays incomplete after Cancel, although its last chunk returns', async () => {
    const { store, resume } = await startSearchOfTwoChunks();

    store.dispatch(stopSearch({ list: 'corpus', failure: { code: 'cancelled' } }));
    resume();
    await waitUntilSearched(store);

    expect(getProgress(store).status).toBe('stopped');
  });

  test('drops the matches of an older text that arrive late', async () => {
    const { store, services } = await startStoreWithProject({ payloads: PAYLOADS });
    const { started, resume } = services.engineWorker.pauseNextTask('searchDocuments');
    searchCorpus(store, 'paid');
    await started;

    searchCorpus(store, 'new');
    resume();
    await waitUntilSearched(store);

    expect(listMatchedTexts(store)).toEqual(['new']);
  });

  test('can be resumed after a failure', async () => {
    const { store, services } = await startStoreWithProject({ payloads: PAYLOADS });
    services.engineWorker.failNextTask('searchDocuments');
    searchCorpus(store, 'paid');
    await waitUntilSearched(store);
    expect(getProgress(store).status).toBe('stopped');

    store.dispatch(resumeSearch('corpus'));
    await waitUntilSearched(store);

    expect(listMatchedTexts(store)).toEqual(['paid']);
  });

  test('covers a payload that is added afterwards', async () => {
    const { store, projectId } = await startStoreWithProject({ payloads: PAYLOADS });
    searchCorpus(store, 'paid');
    await waitUntilSearched(store);

    await store.dispatch(addPayload({ projectId, fileName: 'c.json', text: '"PAID"' })).unwrap();
    await waitUntilSearched(store);

    expect(listMatchedTexts(store)).toEqual(['paid', 'PAID']);
  });
});

describe('a summary', () => {
  test('of a large payload comes from its start', async () => {
    const text = JSON.stringify({ id: 'ord_1', items: Array(50_000).fill(0) });
    const { store } = await startStoreWithProject({ payloads: { 'large.json': text } });
    const { payloads } = getWorkspace(store);

    await store.dispatch(loadPayloadSummaries(payloads));

    expect(selectPayloadSummary(store.getState(), payloads[0].sha256)).toBe('ord_1 · 0');
  });

  test('is computed again after a failure', async () => {
    const { store, services } = await startStoreWithProject({ payloads: PAYLOADS });
    const { payloads } = getWorkspace(store);
    services.engineWorker.failNextTask('summarizePayloads');
    await store.dispatch(loadPayloadSummaries(payloads));

    await store.dispatch(loadPayloadSummaries(payloads));

    expect(selectPayloadSummary(store.getState(), payloads[0].sha256)).toBe('paid');
  });

  test('is not kept when all data is deleted meanwhile', async () => {
    const { store } = await startStoreWithProject({ payloads: PAYLOADS });
    const loading = store.dispatch(loadPayloadSummaries(getWorkspace(store).payloads));

    store.dispatch(clearAllProjectStates());
    await loading;

    expect(store.getState().payloadSummaries).toEqual({});
  });
});
