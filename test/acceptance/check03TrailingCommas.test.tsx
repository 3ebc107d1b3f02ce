import { screen } from '@testing-library/react-native';
import { pressControl, renderWorkspace } from '../support/renderApp';

test('Check 3: Trailing commas', async () => {
  const { services } = await renderWorkspace();
  services.clipboard.writeText('[1,2,]');

  await pressControl('Add payloads');
  await pressControl('Paste');
  await pressControl('Save');
  await pressControl('Back');

  expect(await screen.findByText('Parse error')).toBeOnTheScreen();
  expect(screen.getByText('Line 1, column 5 · Trailing comma')).toBeOnTheScreen();
});
