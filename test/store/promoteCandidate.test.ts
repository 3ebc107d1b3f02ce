import { readSchemaOrigins } from '../../src/database/schemaRepository';
import { runReplay } from '../../src/store/replay/runReplay';
import { replaceSchema } from '../../src/store/schemas/editSchemas';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { promoteCandidate } from '../../src/store/snapshots/promoteCandidate';
import { restoreSnapshot } from '../../src/store/snapshots/restoreSnapshot';
import { selectDrafts, setDraftText } from '../../src/store/state/draftsSlice';
import { AMOUNT_CANDIDATE, AMOUNT_PROJECT } from '../support/orderFixtures';
import {
  getWorkspace,
  readSnapshots,
  readText,
  startStoreWithProject,
} from '../support/startStore';

const ORIGIN = { fileName: 'order-v2.json', rootNames: [] };

async function startWithImportedCandidate(origin = ORIGIN) {
  const app = await startStoreWithProject(AMOUNT_PROJECT);
  const { store, projectId } = app;
  await store
    .dispatch(replaceSchema({ projectId, side: 'candidate', text: AMOUNT_CANDIDATE, origin }))
    .unwrap();
  return app;
}

function runPromotion({ store, projectId }) {
  return store.dispatch(promoteCandidate({ projectId })).unwrap();
}

test("the baseline gets the candidate's text", async () => {
  const app = await startStoreWithProject(AMOUNT_PROJECT);

  await runPromotion(app);

  const { baseline, candidate } = getWorkspace(app.store).schemas;
  expect(await readText(app.store, baseline.sha256)).toBe(AMOUNT_CANDIDATE);
  expect(await readText(app.store, candidate.sha256)).toBe(AMOUNT_CANDIDATE);
});

test("the baseline gets the candidate's origin", async () => {
  const app = await startWithImportedCandidate();

  await runPromotion(app);

  const database = app.store.dispatch((_dispatch, _getState, extra) => extra.database);
  expect(await readSchemaOrigins(database, app.projectId)).toEqual({
    baseline: ORIGIN,
    candidate: ORIGIN,
  });
});

test('the run becomes stale', async () => {
  const app = await startStoreWithProject(AMOUNT_PROJECT);
  await app.store.dispatch(runReplay({ projectId: app.projectId })).unwrap();

  await runPromotion(app);

  expect(getWorkspace(app.store).project.replayStale).toBe(true);
});

test('restoring the automatic snapshot brings back the earlier baseline', async () => {
  const app = await startStoreWithProject(AMOUNT_PROJECT);
  const { store, projectId } = app;
  const { sha256 } = getWorkspace(store).schemas.baseline;
  await runPromotion(app);
  const [{ id: snapshotId }] = await readSnapshots(store);

  await store.dispatch(restoreSnapshot({ projectId, snapshotId })).unwrap();

  expect(getWorkspace(store).schemas.baseline.sha256).toBe(sha256);
});

test.each([
  ['order-v2.json', 'Before new baseline: order-v2.json'],
  ['x'.repeat(200), `Before new baseline: ${'x'.repeat(39)}`],
])("the snapshot is named after the candidate's file %#", async (fileName, expectedLabel) => {
  const app = await startWithImportedCandidate({ fileName, rootNames: [] });

  await runPromotion(app);

  expect(await readSnapshots(app.store)).toMatchObject([{ label: expectedLabel }]);
});

test('the snapshot of a second promotion has another label', async () => {
  const app = await startStoreWithProject(AMOUNT_PROJECT);
  await runPromotion(app);
  await app.store
    .dispatch(replaceSchema({ projectId: app.projectId, side: 'candidate', text: 'true' }))
    .unwrap();

  expect(await runPromotion(app)).toEqual({ snapshotLabel: 'Before new baseline (2)' });
});

test('an identical snapshot is not taken again', async () => {
  const app = await startStoreWithProject(AMOUNT_PROJECT);
  await app.store.dispatch(createSnapshot({ projectId: app.projectId, label: 'v1' })).unwrap();

  const result = await runPromotion(app);

  expect(result).toEqual({ snapshotLabel: 'v1' });
  expect(await readSnapshots(app.store)).toHaveLength(1);
});

test('a snapshot of the same texts under other file names is not identical', async () => {
  const app = await startWithImportedCandidate();
  const { store, projectId } = app;
  const origin = { ...ORIGIN, fileName: 'final.json' };
  await store.dispatch(createSnapshot({ projectId, label: 'v1' })).unwrap();
  expect(await readSnapshots(store)).toMatchObject([{ equalsCurrentState: true }]);
  await store
    .dispatch(replaceSchema({ projectId, side: 'candidate', text: AMOUNT_CANDIDATE, origin }))
    .unwrap();

  expect(await runPromotion(app)).toEqual({ snapshotLabel: 'Before new baseline: final.json' });
});

test("the baseline's draft is discarded and the candidate's stays", async () => {
  const app = await startStoreWithProject(AMOUNT_PROJECT);
  for (const draftKey of ['schema:baseline', 'schema:candidate']) {
    app.store.dispatch(setDraftText({ projectId: app.projectId, draftKey, text: 'true' }));
  }

  await runPromotion(app);

  expect(selectDrafts(app.store.getState())).toMatchObject([{ draftKey: 'schema:candidate' }]);
});
