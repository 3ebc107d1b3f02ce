import { screen } from '@testing-library/react-native';
import { press, renderWorkspace } from '../support/renderApp';

test('Check 3: Trailing commas', async () => {
  const { services } = await renderWorkspace();
  services.clipboard.writeText('[1,2,]');

  await press('Add payloads');
  await press('Paste');
  await press('Save');
  await press('Back');

  expect(await screen.findByText('Parse error')).toBeOnTheScreen();
  expect(screen.getByText('Line 1, column 5 · Trailing comma')).toBeOnTheScreen();
});
