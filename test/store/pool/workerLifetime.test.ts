import { readCurrentSchemaPairReference } from '../../../src/database/readCurrentSchemaPairReference';
import { cancelJob, cancelReplay } from '../../../src/store/jobs/cancelJob';
import { applyPatch } from '../../../src/store/patches/applyPatch';
import { addPayload } from '../../../src/store/payloads/addPayload';
import { treeCheckQuery } from '../../../src/store/payloadTree/payloadTreeQueries';
import { deleteAllData } from '../../../src/store/settings/deleteAllData';
import { selectForegroundJob } from '../../../src/store/state/jobsSlice';
import { getWorkspace } from '../../support/startStore';
import { createAmountTexts, startPoolHarness } from './poolHarness';

const LARGE_TEXT = JSON.stringify({ amount: 1, note: 'x'.repeat(300_000) });
const LARGE_PAYLOADS = { 'large.json': LARGE_TEXT };

const startWithLargePayload = (seed = {}) =>
  startPoolHarness({ startDelayMs: Infinity }, { payloads: LARGE_PAYLOADS, ...seed });

/** Starts a replay whose one task never ends. */
async function startBlockedReplay() {
  const harness = await startWithLargePayload();
  const blocked = harness.workers.blockNextTask('replayPayloads');
  const failure = harness.runReplay().catch(reason => reason);
  return { ...harness, failure, blockedThread: await blocked };
}

async function addSmallPayload({ store, projectId }) {
  await store.dispatch(addPayload({ projectId, fileName: 'small.json', text: '{}' })).unwrap();
  return getWorkspace(store).payloads.map(payload => payload.fileName);
}

describe('while a task on a large payload does not end', () => {
  test('another action that needs a worker completes', async () => {
    const harness = await startBlockedReplay();

    expect(await addSmallPayload(harness)).toContain('small.json');
  });

  test('Cancel terminates its worker', async () => {
    const { store, projectId, blockedThread } = await startBlockedReplay();

    store.dispatch(cancelReplay(projectId));

    expect(blockedThread.isTerminated).toBe(true);
  });

  test('a replay after Cancel completes', async () => {
    const { store, projectId, failure, runReplay } = await startBlockedReplay();
    store.dispatch(cancelReplay(projectId));
    await failure;

    expect(await runReplay()).toMatchObject({ regression: 1 });
  });

  test('deleting all data terminates its worker', async () => {
    const { store, blockedThread } = await startBlockedReplay();

    await store.dispatch(deleteAllData()).unwrap();

    expect(blockedThread.isTerminated).toBe(true);
  });

  test('a crash of its worker fails the replay with workerFailed', async () => {
    const { failure, blockedThread } = await startBlockedReplay();

    blockedThread.crash();

    expect(await failure).toEqual({ code: 'workerFailed', detail: 'Crashed' });
  });

  test('a cancelled patch does not hold up the next write', async () => {
    const harness = await startWithLargePayload();
    const { store } = harness;
    const blocked = harness.workers.blockNextTask('patchPayloads');
    store.dispatch(applyPatch(harness.createPatchRequest([{ op: 'remove', path: '/note' }])));
    await blocked;

    store.dispatch(cancelJob(selectForegroundJob(store.getState()).id));

    expect(await addSmallPayload(harness)).toContain('small.json');
  });

  test('a cancelled save stores nothing and does not hold up the next one', async () => {
    const harness = await startPoolHarness({ startDelayMs: Infinity });
    const { store, projectId } = harness;
    const blocked = harness.workers.blockNextTask('inspectDocuments');
    store.dispatch(addPayload({ projectId, fileName: 'large.json', text: LARGE_TEXT }));
    await blocked;

    store.dispatch(cancelJob(selectForegroundJob(store.getState()).id));

    expect(await addSmallPayload(harness)).toEqual(['small.json']);
  });

  test('aborting the check of its tree terminates its worker', async () => {
    const { store, projectId, workers } = await startWithLargePayload();
    const source = { key: 'large', text: LARGE_TEXT, toJSON: () => 'large' };
    const schemas = await store.dispatch((_dispatch, _getState, { database }) =>
      readCurrentSchemaPairReference(database, projectId),
    );
    const blocked = workers.blockNextTask('checkTree');
    const check = store.dispatch(treeCheckQuery.initiate({ source, schemas, address: {} }));
    const blockedThread = await blocked;

    check.abort();

    expect(blockedThread.isTerminated).toBe(true);
  });
});

test('a replay completes on the shared worker when no other can start', async () => {
  const harness = await startWithLargePayload();
  harness.workers.failNextStarts();

  expect(await harness.runReplay()).toMatchObject({ regression: 1 });
});

test('a replay does not wait for a worker that is still loading the schemas', async () => {
  const harness = await startPoolHarness({ workerCount: 1 });
  await harness.importLines(createAmountTexts(600));
  harness.workers.blockNextTask('prepareSchemas');

  expect(await harness.runReplay()).toMatchObject({ stable: 200, regression: 400 });
});

test('a pair of 6 MB is loaded into one pool worker at most', async () => {
  const createSchema = (letter: string) => JSON.stringify({ description: letter.repeat(3e6) });
  const harness = await startPoolHarness(
    { workerCount: 3 },
    { baseline: createSchema('a'), candidate: createSchema('b') },
  );
  await harness.importLines(createAmountTexts(1000));

  await harness.runReplay();

  expect(harness.workers.countThreadsThatRan('prepareSchemas')).toBe(1);
});
