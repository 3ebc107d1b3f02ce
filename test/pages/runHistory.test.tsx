import { screen } from '@testing-library/react-native';
import { deletePayloads } from '../../src/store/payloads/deletePayloads';
import { savePayload } from '../../src/store/payloads/savePayload';
import { runReplay } from '../../src/store/replay/runReplay';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { promoteCandidate } from '../../src/store/snapshots/promoteCandidate';
import { selectDetailEntries, showDetail } from '../../src/store/state/navigationSlice';
import { AMOUNT_BASELINE, AMOUNT_PROJECT } from '../support/orderFixtures';
import { pressControl, renderWorkspace, waitUntilSettled } from '../support/renderApp';
import { getPayloadId } from '../support/startStore';

/** It fixes `free.json` and breaks `paid.json`. */
const SECOND_CANDIDATE = '{"properties":{"amount":{"type":"number","maximum":1}}}';

const setCandidate =
  text =>
  ({ projectId }) =>
    saveSchema({ projectId, side: 'candidate', text });

const deleteRegression = ({ store, projectId }) =>
  deletePayloads({ projectId, payloadIds: [getPayloadId(store, 'free.json')] });

/** Replays once, and again after each of `actions`. */
async function renderAfter(actions, seed = AMOUNT_PROJECT) {
  const app = await renderWorkspace({ ...seed, section: 'replay', isReplayed: true });
  for (const createAction of actions) {
    await waitUntilSettled(() => app.store.dispatch(createAction(app)));
    await waitUntilSettled(() => app.store.dispatch(runReplay({ projectId: app.projectId })));
  }
  return app;
}

async function openFirstRun() {
  await pressControl(/^(Show what changed since|Since) /);
  await pressControl('History');
  await pressControl(/1 payload would break/);
}

test('the first replay has no history row', async () => {
  await renderAfter([]);

  expect(screen.getByRole('heading', { name: '1 payload would break' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Since |earlier replay/)).toBeNull();
});

test.each([
  ['Show 1 fixed regression', /^free\.json, Stable/],
  ['Show 1 new regression', /^paid\.json, Regression/],
])('"%s" narrows the matrix to that payload', async (linkLabel, expectedRow) => {
  await renderAfter([setCandidate(SECOND_CANDIDATE)]);

  await pressControl(linkLabel);

  expect(screen.getAllByRole('button', { name: /\.json, / })).toEqual([
    screen.getByRole('button', { name: expectedRow }),
  ]);
});

test.each([
  ['no change', setCandidate(AMOUNT_PROJECT.candidate)],
  ['1 regression gone without a fix', deleteRegression],
  ['the candidate became the baseline', ({ projectId }) => promoteCandidate({ projectId })],
  [
    '1 breaking change differs',
    setCandidate('{"properties":{"amount":{"type":"number","exclusiveMinimum":0.5}}}'),
  ],
  [
    '1 other verdict changed',
    ({ store, projectId }) =>
      savePayload({ projectId, payloadId: getPayloadId(store, 'paid.json'), text: '{' }),
  ],
  ['no new regression or breaking change', setCandidate(`${AMOUNT_PROJECT.candidate}\n`)],
])('Replay says "%s" and offers no fixed payloads', async (expectedText, createAction) => {
  await renderAfter([createAction]);

  expect(await screen.findByText(new RegExp(`^Since .*: ${expectedText}$`))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /fixed regression/ })).toBeNull();
});

test('without payloads, Replay says which breaking changes differ', async () => {
  await renderAfter([setCandidate(SECOND_CANDIDATE)], { ...AMOUNT_PROJECT, payloads: {} });

  expect(await screen.findByText(/: 1 new breaking change$/)).toBeOnTheScreen();
  expect(screen.getByText('1 breaking change no longer listed')).toBeOnTheScreen();
});

test('a run that was not checked claims nothing fixed', async () => {
  await renderAfter([setCandidate('{}')]);

  expect(await screen.findByText('1 earlier replay')).toBeOnTheScreen();
  expect(screen.queryByText(/^Since /)).toBeNull();
});

test("the latest run's page names the new breaking change, and opens a payload's evidence", async () => {
  const { store } = await renderAfter([setCandidate(SECOND_CANDIDATE)]);

  await pressControl(/^Show what changed since /);
  expect(await screen.findByText('Maximum set to 1')).toBeOnTheScreen();
  await pressControl(/^paid\.json/);

  expect(selectDetailEntries(store.getState()).at(-1).detail).toEqual({
    kind: 'evidence',
    payloadId: getPayloadId(store, 'paid.json'),
  });
});

test("the latest run's page says when the run is stale", async () => {
  const app = await renderAfter([setCandidate(AMOUNT_BASELINE)]);
  await waitUntilSettled(() => app.store.dispatch(setCandidate(SECOND_CANDIDATE)(app)));

  await pressControl(/^Show what changed since /);

  expect(await screen.findByRole('heading', { name: 'Latest replay' })).toBeOnTheScreen();
  expect(screen.getByText('Results are stale.')).toBeOnTheScreen();
});

test('an earlier run shows the outcome and the verdicts that it had', async () => {
  await renderAfter([setCandidate(AMOUNT_BASELINE)]);

  await openFirstRun();
  await pressControl('Regression 1', 'radio');

  expect(screen.getByRole('heading', { name: '1 payload would break' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'free.json' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'paid.json' })).toBeNull();
});

test('an earlier run counts a deleted payload without its name', async () => {
  await renderAfter([deleteRegression]);

  await openFirstRun();

  expect(await screen.findByText('1 deleted payload')).toBeOnTheScreen();
  expect(screen.queryByText('free.json')).toBeNull();
});

test('a run that has left the history says so', async () => {
  const { store } = await renderAfter([]);

  await waitUntilSettled(() => store.dispatch(showDetail({ kind: 'run', runId: 'dropped' })));

  expect(await screen.findByText('This replay is no longer kept')).toBeOnTheScreen();
});
