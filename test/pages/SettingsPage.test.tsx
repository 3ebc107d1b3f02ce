import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { saveSettings } from '../../src/store/settings/saveSettings';
import { showSettings } from '../../src/store/state/navigationSlice';
import { selectEditorFontSize, selectEditorWrapsLines } from '../../src/store/state/settingsSlice';
import { pressControl, renderWorkspace, waitUntilSettled } from '../support/renderApp';
import { getProjects, restartStore } from '../support/startStore';

async function renderSettings() {
  const app = await renderWorkspace();
  await waitUntilSettled(() => app.store.dispatch(showSettings()));
  return app;
}

test('the sample follows the font size', async () => {
  await renderSettings();

  await pressControl('Increase font size');

  expect(screen.getByText('"paid": true')).toHaveStyle({ fontSize: 14 });
});

test('the font size survives a restart', async () => {
  const { services } = await renderSettings();

  await pressControl('Decrease font size');

  const { store } = await restartStore(services);
  expect(selectEditorFontSize(store.getState())).toBe(12);
});

test('the font size stops at 24', async () => {
  const { store } = await renderSettings();

  await waitUntilSettled(() => store.dispatch(saveSettings({ editorFontSize: 24 })));

  expect(screen.getByRole('button', { name: 'Increase font size' })).toBeDisabled();
});

test('the version is that of package.json', async () => {
  await renderSettings();

  expect(screen.getByLabelText(`Version ${version}`)).toBeOnTheScreen();
});

test('Delete all data asks first, then leads to the empty project list', async () => {
  const { store } = await renderSettings();

  await pressControl('Delete all data');
  expect(getProjects(store)).toHaveLength(1);
  await pressControl('Delete all');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('a licence opens with its text', async () => {
  await renderSettings();

  await pressControl('Licences');
  await pressControl('Inter, OFL-1.1');

  expect(screen.getByText(/The Inter Project Authors/)).toBeOnTheScreen();
});

test('the choice not to wrap lines survives a restart', async () => {
  const { services } = await renderSettings();

  await pressControl('Wrap lines', 'switch');

  const { store } = await restartStore(services);
  expect(selectEditorWrapsLines(store.getState())).toBe(false);
});
