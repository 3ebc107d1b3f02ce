import { screen } from '@testing-library/react-native';
import { runDryRun } from '../../src/store/patches/runDryRun';
import { addStep } from '../../src/store/recipes/editSteps';
import { showDetail } from '../../src/store/state/navigationSlice';
import { selectRecipeSelection } from '../../src/store/state/patchesSlice';
import { CONVERT_ID, ID_PROJECT } from '../store/recipes/recipeHarness';
import { pressControl, renderWorkspace, waitUntilSettled } from '../support/renderApp';
import { getPayloadId, getWorkspace } from '../support/startStore';
import { replaceSteps } from '../support/replaceSteps';

async function renderDryRun(steps = [CONVERT_ID]) {
  const app = await renderWorkspace({ ...ID_PROJECT, section: 'patch' });
  const { store, projectId } = app;
  const payloadIds = getWorkspace(store).payloads.map(payload => payload.id);
  await waitUntilSettled(async () => {
    const recipe = await store.dispatch(replaceSteps({ projectId, steps })).unwrap();
    await store.dispatch(runDryRun({ projectId, recipe, payloadIds }));
    store.dispatch(showDetail({ kind: 'dryRun' }));
  });
  return app;
}

test('a dry run groups the undecided payloads by step', async () => {
  await renderDryRun();

  expect(await screen.findByText('Applies to 1, 1 undecided')).toBeOnTheScreen();
  expect(screen.getByText('Undecided at step 1')).toBeOnTheScreen();
});

test('a dry run says how many values would be discarded', async () => {
  await renderDryRun([{ kind: 'remove', field: '/id' }]);

  expect(await screen.findByText('3 values would be discarded')).toBeOnTheScreen();
});

test('a dry run is out of date once the recipe changes', async () => {
  const { store, projectId } = await renderDryRun();

  await waitUntilSettled(() => store.dispatch(addStep({ projectId, step: CONVERT_ID })));

  expect(await screen.findByText('This dry run is out of date')).toBeOnTheScreen();
});

test('after a run that left payloads undecided, only those are the targets', async () => {
  const { store } = await renderDryRun();

  await pressControl('Apply to 1 payload');

  await screen.findByText('Applied to 1 of 3 payloads');
  expect(selectRecipeSelection(store.getState()).payloadIds).toEqual([
    getPayloadId(store, 'padded'),
  ]);
});

test('the payloads that an inverse reverts are targets again', async () => {
  const { store } = await renderDryRun();
  await pressControl('Apply to 1 payload');

  await pressControl('Apply inverse');
  await pressControl('Revert');

  await screen.findByText('Reverted 1 payload');
  expect(selectRecipeSelection(store.getState()).payloadIds).toEqual([
    getPayloadId(store, 'padded'),
    getPayloadId(store, 'text'),
  ]);
});

test('a run lists its steps and its undecided payloads', async () => {
  await renderDryRun();

  await pressControl('Apply to 1 payload');

  expect(await screen.findByText('Applied to 1 of 3 payloads')).toBeOnTheScreen();
  expect(screen.getByText('Convert id to integer')).toBeOnTheScreen();
  expect(await screen.findByText(/^Step 1 · \/id is "007" · It cannot become/)).toBeOnTheScreen();
});
