import { MAX_CHUNK_BYTES } from '../../../src/models/chunks';
import { getDiffImpact } from '../../../src/models/diffImpact';
import { getSchemaPairReference } from '../../../src/models/schema';
import { counterexampleQuery } from '../../../src/store/diff/counterexampleQuery';
import { diffQuery } from '../../../src/store/diff/diffQuery';
import { runReplay } from '../../../src/store/replay/runReplay';
import { deleteAllData } from '../../../src/store/settings/deleteAllData';
import { AMOUNT_PROJECT } from '../../support/orderFixtures';
import {
  getPayloadId,
  getQueryState,
  getWorkspace,
  readQuery,
  startStoreWithProject,
} from '../../support/startStore';

function getReference(store) {
  const { schemas, project } = getWorkspace(store);
  return getSchemaPairReference(schemas, project.schemaOptions);
}

function getDiffState(store, reference = getReference(store)) {
  return getQueryState(store, diffQuery, reference);
}

function loadDiff(reference) {
  return diffQuery.initiate(reference, { subscribe: false });
}

function getImpact(store) {
  return getDiffImpact(getWorkspace(store).replay.results);
}

async function startReplayedStore(seed) {
  const started = await startStoreWithProject(seed);
  await started.store.dispatch(runReplay({ projectId: started.projectId })).unwrap();
  return started;
}

describe('diffQuery', () => {
  afterEach(() => jest.useRealTimers());

  test('needs no worker for a pair that it has compared', async () => {
    const { store, services } = await startStoreWithProject(AMOUNT_PROJECT);
    await store.dispatch(loadDiff(getReference(store)));
    services.engineWorker.failNextTask('prepareDiffRows');

    await store.dispatch(loadDiff(getReference(store)));

    expect(getDiffState(store).value.rows).toMatchObject([{ keyword: 'exclusiveMinimum' }]);
  });

  test('has its result after a replay', async () => {
    const { store, projectId } = await startStoreWithProject(AMOUNT_PROJECT);

    await store.dispatch(runReplay({ projectId })).unwrap();

    expect(getDiffState(store).value.rows).toMatchObject([{ keyword: 'exclusiveMinimum' }]);
  });

  test('drops a result that no page has shown for five minutes', async () => {
    jest.useFakeTimers();
    const { store } = await startStoreWithProject(AMOUNT_PROJECT);
    await store.dispatch(loadDiff(getReference(store)));

    jest.advanceTimersByTime(300_000);

    expect(getDiffState(store)).toEqual({ status: 'loading' });
  });

  test('drops a result that arrives after all data was deleted', async () => {
    const { store, services } = await startStoreWithProject(AMOUNT_PROJECT);
    const reference = getReference(store);
    const pause = services.engineWorker.pauseNextTask('prepareDiffRows');
    const loading = store.dispatch(loadDiff(reference));
    await pause.started;

    await store.dispatch(deleteAllData()).unwrap();
    pause.resume();
    await loading;

    expect(diffQuery.select(reference)(store.getState()).isUninitialized).toBe(true);
  });
});

describe('the impact of a run', () => {
  test('separates the payloads that one entry breaks from those that it recovers', async () => {
    const { store } = await startReplayedStore({
      baseline: '{"type":"string"}',
      candidate: '{"type":"number"}',
      payloads: { 'text.json': '"a"', 'number.json': '1', 'null.json': 'null' },
    });

    expect(getImpact(store)).toEqual({
      0: expect.objectContaining({
        brokenPayloadIds: [getPayloadId(store, 'text.json')],
        recoveredPayloadIds: [getPayloadId(store, 'number.json')],
      }),
    });
  });

  test('counts the payloads of every chunk', async () => {
    const text = '{"amount":0}'.padEnd(MAX_CHUNK_BYTES);
    const payloads = { 'first.json': text, 'second.json': text };
    const { store } = await startReplayedStore({ ...AMOUNT_PROJECT, payloads });

    expect(getImpact(store)[0].brokenPayloadIds).toHaveLength(2);
  });
});

describe('counterexampleQuery', () => {
  const SCHEMAS = {
    baseline: '{"properties":{"id":{"type":"string","maxLength":4}}}',
    candidate: '{"properties":{"id":{"type":"string","maxLength":2}}}',
  };

  function findFirstCounterexample(store) {
    return readQuery(store, counterexampleQuery, { reference: getReference(store), rowIndex: 0 });
  }

  test('starts from a stable payload, even when a failing one is smaller', async () => {
    const payloads = { 'failing.json': '{"id":1}', 'stable.json': '{"id":"a","paid":true}' };
    const { store } = await startReplayedStore({ ...SCHEMAS, payloads });

    const counterexample = await findFirstCounterexample(store);

    expect(counterexample.sourceFileName).toBe('stable.json');
  });

  test('has the error of its own entry when it also violates another', async () => {
    const { store } = await startStoreWithProject({
      baseline: '{"type":"object","additionalProperties":false}',
      candidate:
        '{"type":"object","additionalProperties":false,"required":["id"],"properties":{"id":true,"note":true}}',
    });
    const reference = getReference(store);
    await store.dispatch(loadDiff(reference));
    const rowIndex = getDiffState(store).value.rows.findIndex(row => row.key === 'note');

    const counterexample = await readQuery(store, counterexampleQuery, { reference, rowIndex });

    expect(counterexample).toMatchObject({ errorCount: 2, error: { instancePointer: '/note' } });
  });

  test('has the error of the side that rejects it', async () => {
    const { store } = await startStoreWithProject(SCHEMAS);

    const counterexample = await findFirstCounterexample(store);

    expect(counterexample).toMatchObject({
      validSide: 'baseline',
      errorCount: 1,
      error: { side: 'candidate', instancePointer: '/id', keyword: 'maxLength' },
    });
  });
});
