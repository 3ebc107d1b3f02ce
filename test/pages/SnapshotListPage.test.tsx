import { screen } from '@testing-library/react-native';
import { runReplay } from '../../src/store/replay/runReplay';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { selectDrafts, setDraftText } from '../../src/store/state/draftsSlice';
import { computeSha256 } from '../fakes/createFakeServices';
import { AMOUNT_CANDIDATE, AMOUNT_PROJECT } from '../support/orderFixtures';
import {
  findToast,
  pressControl,
  renderWorkspace,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';
import { getWorkspace, readSnapshots } from '../support/startStore';

async function renderWithSnapshot() {
  const app = await renderWorkspace({ ...AMOUNT_PROJECT, section: 'snapshots' });
  await waitUntilSettled(() =>
    app.store.dispatch(createSnapshot({ projectId: app.projectId, label: 'v1' })),
  );
  return app;
}

async function renderWithEditedCandidate() {
  const app = await renderWithSnapshot();
  const { store, projectId } = app;
  await waitUntilSettled(() =>
    store.dispatch(saveSchema({ projectId, side: 'candidate', text: 'true' })),
  );
  return app;
}

async function readLabels(store) {
  return (await readSnapshots(store)).map(snapshot => snapshot.label);
}

test('a new snapshot is listed as equal to the current state', async () => {
  await renderWorkspace({ ...AMOUNT_PROJECT, section: 'snapshots' });

  await pressControl('Create snapshot');
  await typeText('Label', 'Release 4');
  await pressControl('Create');

  expect(await screen.findByRole('heading', { name: 'Release 4' })).toBeOnTheScreen();
  expect(screen.getByText(/2 payloads/)).toBeOnTheScreen();
  expect(screen.getByText('Equal to the current state')).toBeOnTheScreen();
});

test('a label of 61 characters is refused beside the field', async () => {
  await renderWorkspace({ section: 'snapshots' });

  await pressControl('Create snapshot');
  await typeText('Label', 'x'.repeat(61));
  await pressControl('Create');

  expect(screen.getByText('Use at most 60 characters. This has 61.')).toBeOnTheScreen();
});

test('a fingerprint is copied in full', async () => {
  const { services } = await renderWithSnapshot();

  await pressControl(/^Copy Candidate fingerprint/);

  expect(await services.clipboard.readText()).toBe(computeSha256(AMOUNT_CANDIDATE));
});

test('Restore announces the "Before restore" snapshot, and keeps it', async () => {
  const { store } = await renderWithEditedCandidate();

  await pressControl('Restore v1');
  expect(screen.getByText(/is kept as a “Before restore” snapshot/)).toBeOnTheScreen();
  await pressControl('Restore');

  expect(await readLabels(store)).toEqual(['Before restore', 'v1']);
});

test('Restore names the unsaved edits that it would discard, and Cancel keeps them', async () => {
  const { store, projectId } = await renderWithEditedCandidate();
  for (const draftKey of ['schema:candidate', 'payload:a', 'patch'] as const) {
    await waitUntilSettled(() => store.dispatch(setDraftText({ projectId, draftKey, text: '[' })));
  }

  await pressControl('Restore v1');
  expect(screen.getByText(/your edits to the candidate and 1 payload,/)).toBeOnTheScreen();
  await pressControl('Cancel');

  expect(selectDrafts(store.getState())).toHaveLength(3);
});

test('a restore that cannot be written is reported and starts no replay', async () => {
  const { store, services } = await renderWithEditedCandidate();

  await pressControl('Restore & replay v1');
  services.sqlDriver.failNextWrite('database or disk is full');
  await pressControl('Restore & replay');

  expect((await findToast()).getByText(/^Storage is full/)).toBeOnTheScreen();
  expect(getWorkspace(store).replay).toBeNull();
});

test('Restore & replay replaces a replay that is still running', async () => {
  const { store, services, projectId } = await renderWithEditedCandidate();
  const task = services.engineWorker.pauseNextTask('replayPayloads');
  await waitUntilSettled(() => store.dispatch(runReplay({ projectId })));

  await pressControl('Restore & replay v1');
  await pressControl('Restore & replay');
  await waitUntilSettled(task.resume);

  expect(getWorkspace(store).replay.run.candidateSha).toBe(computeSha256(AMOUNT_CANDIDATE));
});

test("a snapshot's schema can be read without restoring it", async () => {
  await renderWithEditedCandidate();

  await pressControl('Actions for v1');
  await pressControl('View candidate');

  expect(await screen.findByDisplayValue(AMOUNT_CANDIDATE)).toBeOnTheScreen();
});

test('Delete asks first', async () => {
  const { store } = await renderWithSnapshot();

  await pressControl('Actions for v1');
  await pressControl('Delete');
  expect(await readLabels(store)).toEqual(['v1']);
  await pressControl('Delete');

  expect(await screen.findByText('No snapshots yet')).toBeOnTheScreen();
});

test('the count replaces a long project name in the subtitle', async () => {
  const name = 'Billing webhooks in production';
  const { store, projectId } = await renderWorkspace({ name, section: 'snapshots' });

  await waitUntilSettled(() => store.dispatch(createSnapshot({ projectId, label: 'v1' })));

  expect(screen.getByText('1 snapshot')).toBeVisible();
});

test('a snapshot shows the outcome that it had', async () => {
  const seed = { ...AMOUNT_PROJECT, section: 'snapshots', isReplayed: true };
  const { store, projectId } = await renderWorkspace(seed);
  await waitUntilSettled(() => store.dispatch(createSnapshot({ projectId, label: 'v1' })));

  await waitUntilSettled(() =>
    store.dispatch(saveSchema({ projectId, side: 'candidate', text: AMOUNT_PROJECT.baseline })),
  );
  await waitUntilSettled(() => store.dispatch(runReplay({ projectId })));

  expect(await screen.findByText('1 payload would break')).toBeOnTheScreen();
});

test.each([
  ['Its candidate', 'Minimum of 0 removed'],
  ['Its baseline', 'No changes'],
])("a snapshot's side is compared with today's candidate: %s", async (tabLabel, expectedText) => {
  const { store, projectId } = await renderWithSnapshot();
  await waitUntilSettled(() =>
    store.dispatch(saveSchema({ projectId, side: 'candidate', text: AMOUNT_PROJECT.baseline })),
  );
  const workspace = getWorkspace(store);

  await pressControl('Compare v1 with today’s candidate');
  await pressControl(tabLabel, 'tab');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(getWorkspace(store)).toBe(workspace);
});
