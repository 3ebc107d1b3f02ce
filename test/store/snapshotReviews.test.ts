import { EMPTY_REVIEW } from '../../src/models/acceptance';
import { saveReviewNote } from '../../src/store/acceptances/saveReviewNote';
import { addPayload } from '../../src/store/payloads/addPayload';
import { duplicateProject } from '../../src/store/projects/duplicateProject';
import { runReplay } from '../../src/store/replay/runReplay';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { promoteCandidate } from '../../src/store/snapshots/promoteCandidate';
import { restoreSnapshot } from '../../src/store/snapshots/restoreSnapshot';
import { openProject } from '../../src/store/workspace/openProject';
import { acceptFields } from '../support/acceptanceSteps';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { getWorkspace, readSnapshots, startStoreWithProject } from '../support/startStore';

async function startApp() {
  const { store, projectId } = await startStoreWithProject(AMOUNT_PROJECT);
  const runAction = (createAction, argument = {}) =>
    store.dispatch(createAction({ projectId, ...argument })).unwrap();
  return { store, runAction };
}

async function startWithReview() {
  const { store, runAction } = await startApp();
  await runAction(runReplay);
  await acceptFields(store, ['amount'], 'Announced');
  await runAction(saveReviewNote, { note: 'For release 4' });
  return { store, runAction, review: getWorkspace(store).review };
}

test('a snapshot keeps the outcome of a current run', async () => {
  const { store, runAction } = await startApp();
  await runAction(runReplay);

  await runAction(createSnapshot, { label: 'v1' });

  expect((await readSnapshots(store))[0].outcome).toMatchObject({
    kind: 'breaking',
    headline: '1 payload would break',
    verdictCounts: { regression: 1, stable: 1 },
  });
});

test('a snapshot does not keep the outcome of a stale run', async () => {
  const { store, runAction } = await startApp();
  await runAction(runReplay);
  await runAction(addPayload, { fileName: 'new.json', text: '{}' });

  await runAction(createSnapshot, { label: 'v1' });

  expect((await readSnapshots(store))[0].outcome).toBeNull();
});

test('a promotion gives the outcome to an identical snapshot from before the replay', async () => {
  const { store, runAction } = await startApp();
  await runAction(createSnapshot, { label: 'v1' });
  await runAction(runReplay);

  await runAction(promoteCandidate);

  expect(await readSnapshots(store)).toMatchObject([
    { label: 'v1', outcome: { kind: 'breaking' } },
  ]);
});

test.each([
  ['an acceptance', ({ store }) => acceptFields(store)],
  ['a note', ({ runAction }) => runAction(saveReviewNote, { note: 'Later' })],
])('after %s, a snapshot no longer equals the current state', async (_title, changeReview) => {
  const app = await startApp();
  await app.runAction(createSnapshot, { label: 'v1' });
  expect(await readSnapshots(app.store)).toMatchObject([{ equalsCurrentState: true }]);

  await changeReview(app);

  expect(await readSnapshots(app.store)).toMatchObject([{ equalsCurrentState: false }]);
});

test('a promotion moves the review to its snapshot', async () => {
  const { store, runAction } = await startWithReview();

  await runAction(promoteCandidate);

  expect(getWorkspace(store).review).toEqual(EMPTY_REVIEW);
  expect(await readSnapshots(store)).toMatchObject([
    { acceptanceCount: 1, hasNote: true, outcome: { kind: 'compatible', hasAcceptances: true } },
  ]);
});

test('a restored review decides the outcome of the next run', async () => {
  const { store, runAction, review } = await startWithReview();
  await runAction(promoteCandidate);

  await runAction(restoreSnapshot, { snapshotId: (await readSnapshots(store))[0].id });
  await runAction(runReplay);

  expect(getWorkspace(store)).toMatchObject({
    review,
    project: { outcome: { kind: 'compatible' } },
  });
});

test('a restore keeps the review that it replaces in its backup', async () => {
  const { store, runAction } = await startApp();
  await runAction(createSnapshot, { label: 'v1' });
  await acceptFields(store);

  await runAction(restoreSnapshot, { snapshotId: (await readSnapshots(store))[0].id });

  expect(getWorkspace(store).review).toEqual(EMPTY_REVIEW);
  expect((await readSnapshots(store))[0]).toMatchObject({
    label: 'Before restore',
    acceptanceCount: 1,
  });
});

test('a duplicate has the reviews and outcomes of the project and of its snapshots', async () => {
  const { store, runAction, review } = await startWithReview();
  await runAction(createSnapshot, { label: 'v1' });
  const snapshots = await readSnapshots(store);

  const { projectId } = await runAction(duplicateProject);

  await store.dispatch(openProject({ projectId })).unwrap();
  expect(getWorkspace(store).review).toEqual(review);
  expect(await readSnapshots(store)).toEqual(snapshots);
});
