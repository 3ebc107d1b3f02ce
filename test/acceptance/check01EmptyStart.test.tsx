import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../support/renderApp';

test('Check 1: Empty start', async () => {
  await renderApp();

  await pressControl('New project');
  await typeText('Project name', 'Orders');
  await pressControl('Create');

  expect(await screen.findByText('No payloads yet')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Corpus', selected: true })).toBeOnTheScreen();
  expect(screen.getByText('Orders')).toBeOnTheScreen();
});
