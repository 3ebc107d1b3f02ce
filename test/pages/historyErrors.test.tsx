import { screen } from '@testing-library/react-native';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { pressControl, renderWorkspace, waitUntilSettled } from '../support/renderApp';

async function renderWithFailingRead(section: 'more' | 'patch' = 'more') {
  const { store, services, projectId } = await renderWorkspace({ section });
  await waitUntilSettled(() => store.dispatch(createSnapshot({ projectId, label: 'v1' })));
  jest.spyOn(services.sqlDriver, 'runQuery').mockRejectedValueOnce(new Error('disk I/O error'));
}

test('snapshots that could not be read appear after a retry', async () => {
  await renderWithFailingRead();
  await pressControl('Snapshots');
  await screen.findByText('The snapshots could not be loaded');

  await pressControl('Try again');

  expect(screen.getByRole('heading', { name: 'v1' })).toBeOnTheScreen();
});

test('a patch history that could not be read appears after a retry', async () => {
  await renderWithFailingRead('patch');
  await pressControl('History', 'tab');
  await screen.findByText('The history could not be loaded');

  await pressControl('Try again');

  expect(screen.getByText('Nothing applied yet')).toBeOnTheScreen();
});
