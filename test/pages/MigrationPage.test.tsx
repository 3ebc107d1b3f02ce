import { screen } from '@testing-library/react-native';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { selectFileMigration } from '../../src/store/state/fileMigrationSlice';
import { CONVERT_ID, ID_PROJECT } from '../store/recipes/recipeHarness';
import { pressControl, renderWorkspace, waitUntilSettled } from '../support/renderApp';
import { replaceSteps } from '../support/replaceSteps';
import { expectText } from '../support/scanPageSteps';

const LOG = { name: 'orders.jsonl', content: '{"id":"1"}\n{"id":"2"}\n' };
const PASSING_SENTENCE = 'Every payload in the output passes the candidate.';

async function renderMigrationSetup() {
  const app = await renderWorkspace({ ...ID_PROJECT, section: 'patch' });
  const { store, services, projectId } = app;
  await waitUntilSettled(() => store.dispatch(replaceSteps({ projectId, steps: [CONVERT_ID] })));
  services.fileService.pickNext([LOG]);
  await pressControl(/^Migrate a file/);
  return app;
}

async function pressMigrate() {
  await screen.findByRole('button', { name: 'Migrate', disabled: false });
  await pressControl('Migrate');
}

async function renderFailedMigration() {
  const app = await renderMigrationSetup();
  jest.spyOn(app.services.fileService, 'appendFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressMigrate();
  await screen.findByText('The file was not migrated');
  return app;
}

test('the result stops saying that the output passes once the candidate has changed', async () => {
  const { store, projectId } = await renderMigrationSetup();
  await pressMigrate();
  await screen.findByText(PASSING_SENTENCE);

  await waitUntilSettled(() =>
    store.dispatch(saveSchema({ projectId, side: 'candidate', text: '{"type":"array"}' })),
  );

  await expectText(/^The schemas or their options have changed/);
  expect(screen.queryByText(PASSING_SENTENCE)).toBeNull();
});

describe('after a failed write', () => {
  test('the page names the cause, and offers no file to save', async () => {
    await renderFailedMigration();

    await expectText(/storage/i);
    expect(screen.queryByText('Files to save')).toBeNull();
  });

  test('Dismiss removes the migration', async () => {
    const { store, projectId } = await renderFailedMigration();

    await pressControl('Dismiss');

    expect(selectFileMigration(store.getState(), projectId)).toBeNull();
  });

  test('a file can be chosen and migrated', async () => {
    const { services } = await renderFailedMigration();
    services.fileService.pickNext([LOG]);

    await pressControl('Choose a file');
    await pressMigrate();

    await expectText('2 of 2 migrated');
  });
});
