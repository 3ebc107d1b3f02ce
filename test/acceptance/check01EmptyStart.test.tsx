import { screen } from '@testing-library/react-native';
import { press, renderApp, typeText } from '../support/renderApp';

test('Check 1: Empty start', async () => {
  await renderApp();

  await press('New project');
  await typeText('Project name', 'Orders');
  await press('Create');

  expect(await screen.findByText('No payloads yet')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Corpus', selected: true })).toBeOnTheScreen();
  expect(screen.getByText('Orders')).toBeOnTheScreen();
});
