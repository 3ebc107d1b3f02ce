import { findComparedRun } from '../../src/models/runHistory';
import { deletePayloads } from '../../src/store/payloads/deletePayloads';
import { duplicateProject } from '../../src/store/projects/duplicateProject';
import { runReplay } from '../../src/store/replay/runReplay';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { promoteCandidate } from '../../src/store/snapshots/promoteCandidate';
import { openProject } from '../../src/store/workspace/openProject';
import { acceptFields } from '../support/acceptanceSteps';
import { AMOUNT_BASELINE, AMOUNT_PROJECT } from '../support/orderFixtures';
import { readRunHistory } from '../support/runHistorySteps';
import {
  getPayloadId,
  restartStore,
  seedProject,
  startStoreWithProject,
  waitUntilIdle,
} from '../support/startStore';

async function replayCandidate({ store, projectId }, text?: string) {
  if (text !== undefined) {
    await store.dispatch(saveSchema({ projectId, side: 'candidate', text })).unwrap();
  }
  await store.dispatch(runReplay({ projectId })).unwrap();
}

async function startWithRun(seed = AMOUNT_PROJECT) {
  const app = await startStoreWithProject(seed);
  await replayCandidate(app);
  return app;
}

async function readHeadlines(store) {
  return (await readRunHistory(store)).map(run => run.outcome.headline);
}

test('a project without a replay has no history', async () => {
  const { store } = await startStoreWithProject(AMOUNT_PROJECT);

  expect(await readRunHistory(store)).toEqual([]);
});

test('a run keeps its outcome, counts, verdicts and changes when the next one replaces it', async () => {
  const app = await startWithRun();
  const [firstRun] = await readRunHistory(app.store);

  await replayCandidate(app, AMOUNT_BASELINE);

  const { store } = await restartStore(app.services);
  await store.dispatch(openProject({ projectId: app.projectId })).unwrap();
  expect((await readRunHistory(store))[1]).toEqual(firstRun);
  expect(firstRun).toMatchObject({
    outcome: { kind: 'breaking', verdictCounts: { regression: 1, stable: 1 } },
    verdicts: [
      { payloadId: getPayloadId(store, 'free.json'), verdict: 'regression' },
      { payloadId: getPayloadId(store, 'paid.json'), verdict: 'stable' },
    ],
    breakingChanges: [{ field: 'amount' }],
  });
});

test('the 21st run drops the first', async () => {
  const app = await startWithRun();

  for (let runIndex = 1; runIndex < 20; runIndex += 1) {
    await replayCandidate(app, AMOUNT_BASELINE);
  }
  expect((await readHeadlines(app.store)).at(-1)).toBe('1 payload would break');
  await replayCandidate(app);

  expect(await readHeadlines(app.store)).toEqual(Array(20).fill('No changes to validation'));
});

test('runs are ordered by their sequence, even when the clock is set back', async () => {
  const app = await startWithRun();
  jest.spyOn(app.services.clock, 'getIsoTimestamp').mockReturnValue('2020-01-01T00:00:00.000Z');

  await replayCandidate(app, AMOUNT_BASELINE);
  await replayCandidate(app, '{}');

  expect(await readHeadlines(app.store)).toEqual([
    'Not checked: the candidate is empty',
    'No changes to validation',
    '1 payload would break',
  ]);
});

test('a run keeps what was accepted in it through a promotion', async () => {
  const app = await startWithRun();
  await acceptFields(app.store);

  await app.store.dispatch(promoteCandidate({ projectId: app.projectId })).unwrap();
  await replayCandidate(app);

  expect((await readRunHistory(app.store))[1].outcome).toMatchObject({
    headline: '1 breaking change, accepted',
    hasAcceptances: true,
  });
});

test('a run that ends while another project is open keeps the one before it', async () => {
  const app = await startWithRun();
  await seedProject(app.store, { name: 'Invoices' });

  await replayCandidate(app, AMOUNT_BASELINE);

  await app.store.dispatch(openProject({ projectId: app.projectId })).unwrap();
  expect(await readHeadlines(app.store)).toEqual([
    'No changes to validation',
    '1 payload would break',
  ]);
});

test('a duplicate has the same history', async () => {
  const app = await startWithRun();
  await replayCandidate(app, AMOUNT_BASELINE);
  const history = await readRunHistory(app.store);

  const copy = await app.store.dispatch(duplicateProject({ projectId: app.projectId })).unwrap();

  await app.store.dispatch(openProject({ projectId: copy.projectId })).unwrap();
  expect(await readRunHistory(app.store)).toEqual(history);
});

test("the history keeps neither a deleted payload's text nor its name", async () => {
  const payloads = { 'SECRET.json': '{"amount":0,"SECRET key":"SECRET value"}' };
  const app = await startWithRun({ ...AMOUNT_PROJECT, payloads });
  const { store, services, projectId } = app;
  const payloadIds = [getPayloadId(store, 'SECRET.json')];

  await store.dispatch(deletePayloads({ projectId, payloadIds })).unwrap();
  await replayCandidate(app);
  await waitUntilIdle(store);

  expect((await readRunHistory(store))[1].verdicts).toHaveLength(1);
  expect(Buffer.from(services.sqlDriver.exportFile()).includes('SECRET')).toBe(false);
});

test('a run is compared with the last one that was checked', async () => {
  const app = await startWithRun();
  await replayCandidate(app, '{"type":');
  await replayCandidate(app, AMOUNT_BASELINE);

  const records = await readRunHistory(app.store);

  expect([0, 1, 2].map(index => findComparedRun(records, index))).toEqual([
    records[2],
    undefined,
    undefined,
  ]);
});
