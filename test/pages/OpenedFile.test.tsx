import { screen } from '@testing-library/react-native';
import { formatRecipe } from '../../src/engine/recipe/file/formatRecipe';
import { fetchQuery } from '../../src/store/core/queries';
import { savePackage } from '../../src/store/packages/savePackage';
import { recipeListQuery } from '../../src/store/recipes/recipeListQuery';
import { selectDrafts } from '../../src/store/state/draftsSlice';
import { selectFirstDetail } from '../../src/store/state/navigationSlice';
import { createFakeServices } from '../fakes/createFakeServices';
import { MINIMAL_FILES, zipFiles } from '../store/packages/packageHarness';
import {
  pressControl,
  renderApp,
  renderWorkspace,
  waitUntilSettled,
  typeText,
} from '../support/renderApp';
import { getProjects, getWorkspace, readPayloadTexts, readText } from '../support/startStore';

const ORDER_FILE = { name: 'order.json', content: '{"amount":5}' };
const PACKAGE_FILE = { name: 'Orders.jsonforge', content: zipFiles(MINIMAL_FILES) };

async function openFiles(services, ...files) {
  await waitUntilSettled(() => files.forEach(services.fileService.openFromAnotherApp));
  await waitUntilSettled();
}

test('a package that launches the app opens as a project', async () => {
  const services = await createFakeServices();
  services.fileService.subscribeToOpenedFiles = listener => {
    listener.onFiles([services.fileService.createIncomingFile(PACKAGE_FILE)]);
    return () => {};
  };

  await renderApp({ services });

  expect(await screen.findByRole('button', { name: /^a\.json, / })).toBeOnTheScreen();
  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test('a JSON file becomes a payload of the open project', async () => {
  const { store, services } = await renderWorkspace();
  await openFiles(services, ORDER_FILE);

  await pressControl('Continue');

  expect(await readPayloadTexts(store)).toEqual({ 'order.json': '{"amount":5}' });
  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test('a recipe file becomes the current recipe of the open project', async () => {
  const { store, services, projectId } = await renderWorkspace();
  const recipe = { name: 'Tidy', steps: [{ kind: 'remove', field: '/note' }] };
  await openFiles(services, { name: 'Tidy.recipe.json', content: formatRecipe(recipe) });

  await pressControl('Continue');

  const { current } = await fetchQuery(store.dispatch, recipeListQuery, projectId);
  expect(current).toMatchObject(recipe);
});

test('a JSON file becomes the candidate of a new project that is named after it', async () => {
  const { store, services } = await renderWorkspace();
  await openFiles(services, { name: 'invoice.json', content: '{"type":"object"}' });

  await pressControl('Candidate', 'tab');
  await pressControl('New project', 'radio');
  await pressControl('Continue');
  await pressControl('Create');

  const { project, schemas } = getWorkspace(store);
  expect(project.name).toBe('invoice');
  expect(await readText(store, schemas.candidate.sha256)).toBe('{"type":"object"}');
});

test('a capture opens its preview, and the next file waits for it', async () => {
  const { store, services } = await renderWorkspace();
  await openFiles(services, { name: 'calls', content: '[1]\n[2]\n' }, ORDER_FILE);

  await pressControl('Continue');

  expect(selectFirstDetail(store.getState())).toMatchObject({ kind: 'captureImport' });
  expect(screen.getByText('“order.json” is waiting')).toBeOnTheScreen();
});

test('JSON files that are shared together are imported after one question', async () => {
  const { store, services } = await renderWorkspace();
  const files = [ORDER_FILE, { name: 'refund.json', content: '{}' }];
  await waitUntilSettled(() => services.fileService.shareFromAnotherApp(files));
  await screen.findByText('Import 2 files');

  await pressControl('Continue');

  expect(await readPayloadTexts(store)).toEqual({
    'order.json': '{"amount":5}',
    'refund.json': '{}',
  });
});

test('the question about several files names them', async () => {
  const { services } = await renderWorkspace();
  const files = ['a', 'b', 'c', 'd', 'e'].map(stem => ({ name: `${stem}.json`, content: '{}' }));

  await waitUntilSettled(() => services.fileService.shareFromAnotherApp(files));

  expect(
    await screen.findByText('“a.json”, “b.json”, “c.json” and 2 more · 10 B'),
  ).toBeOnTheScreen();
});

test('Cancel deletes the copy', async () => {
  const { services } = await renderWorkspace();
  await openFiles(services, ORDER_FILE);

  await pressControl('Cancel');

  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test('an unusable file is named with the reason', async () => {
  const { services } = await renderApp();

  await openFiles(services, { name: 'notes.json', content: '' });

  expect(screen.getByText('“notes.json” cannot be used. It is empty.')).toBeOnTheScreen();
});

test('a package opens while an editor has unsaved text, which stays a draft', async () => {
  const { store, services, projectId } = await renderWorkspace({ section: 'schemas' });
  await typeText('Baseline schema', 'true');

  await openFiles(services, PACKAGE_FILE);
  await waitUntilSettled();

  expect(getWorkspace(store).project.name).toBe('Orders (2)');
  expect(selectDrafts(store.getState())).toMatchObject([{ projectId, text: 'true' }]);
});

test('a file waits until a job has ended', async () => {
  const { store, services, projectId } = await renderWorkspace();
  const task = services.engineWorker.pauseNextTask('encodeZipEntries');
  await waitUntilSettled(() => store.dispatch(savePackage({ projectId })));
  await openFiles(services, PACKAGE_FILE);
  expect(getProjects(store)).toHaveLength(1);

  await waitUntilSettled(task.resume);
  await waitUntilSettled();

  expect(services.fileService.savedFiles).toHaveLength(1);
  expect(getProjects(store)).toHaveLength(2);
});

test('a YAML file becomes a converted payload of the open project', async () => {
  const { store, services } = await renderWorkspace();
  await openFiles(services, { name: 'order.yaml', content: 'amount: 5' });

  await pressControl('Continue');
  await pressControl('Import 1 payload');

  expect(await readPayloadTexts(store)).toEqual({ 'order.yaml': '{\n  "amount": 5\n}\n' });
});
