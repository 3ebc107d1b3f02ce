import { screen } from '@testing-library/react-native';
import { pressControl, renderWorkspace } from '../support/renderApp';

test('Check 2: Duplicate keys', async () => {
  const { services } = await renderWorkspace();
  services.clipboard.writeText('{"a":1,"a":2}');

  await pressControl('Add payloads');
  await pressControl('Paste');
  await pressControl('Save');
  await pressControl('Back');

  expect(await screen.findByText('Parse error')).toBeOnTheScreen();
  expect(screen.getByText('Line 1, column 10 · Duplicate key "a"')).toBeOnTheScreen();
});
