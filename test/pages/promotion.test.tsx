import { screen } from '@testing-library/react-native';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { setDraftText } from '../../src/store/state/draftsSlice';
import { acceptFields } from '../support/acceptanceSteps';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { findToast, pressControl, renderWorkspace, waitUntilSettled } from '../support/renderApp';
import { getWorkspace, readText } from '../support/startStore';

const ACTION_LABEL = 'Make the candidate the baseline';

function renderSummary(seed = {}) {
  return renderWorkspace({ ...AMOUNT_PROJECT, ...seed, section: 'reports', isReplayed: true });
}

test('a promotion names the snapshot that undoes it', async () => {
  await renderSummary();

  await pressControl(ACTION_LABEL);
  await pressControl('Make baseline');

  expect((await findToast()).getByText(/restore “Before new baseline”/)).toBeOnTheScreen();
});

test('the confirmation says what is still open', async () => {
  await renderSummary();

  await pressControl(ACTION_LABEL);

  expect(screen.getByText('Still open: 1 payload would break.')).toBeOnTheScreen();
});

test('the confirmation has no warning once every break is accepted', async () => {
  const { store } = await renderSummary();
  await waitUntilSettled(() => acceptFields(store));

  await pressControl(ACTION_LABEL);

  expect(screen.getByRole('button', { name: 'Make baseline' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Still open/)).toBeNull();
});

test('the confirmation does not rely on a stale run', async () => {
  const { store, projectId } = await renderSummary({ candidate: 'true' });
  await waitUntilSettled(() =>
    store.dispatch(saveSchema({ projectId, side: 'candidate', text: 'false' })),
  );

  await pressControl(ACTION_LABEL);

  expect(screen.getByText('The last replay is stale.')).toBeOnTheScreen();
});

test("the candidate's draft can be saved first, and becomes the baseline", async () => {
  const { store, projectId } = await renderSummary();
  await waitUntilSettled(() =>
    store.dispatch(setDraftText({ projectId, draftKey: 'schema:candidate', text: 'false' })),
  );

  await pressControl(ACTION_LABEL);
  await pressControl('Save and continue');
  await pressControl('Make baseline');

  expect(await readText(store, getWorkspace(store).schemas.baseline.sha256)).toBe('false');
});

test('equal sides cannot be promoted', async () => {
  await renderSummary({ candidate: AMOUNT_PROJECT.baseline });

  expect(await screen.findByRole('button', { name: ACTION_LABEL })).toBeDisabled();
});
