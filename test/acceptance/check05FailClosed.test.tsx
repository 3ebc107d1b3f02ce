import { screen } from '@testing-library/react-native';
import { AMOUNT_BASELINE, AMOUNT_PROJECT } from '../support/orderFixtures';
import { pressControl, renderWorkspace, typeText } from '../support/renderApp';

test('Check 5: Fail closed', async () => {
  await renderWorkspace({ ...AMOUNT_PROJECT, candidate: AMOUNT_BASELINE, section: 'schemas' });
  await pressControl('Candidate', 'tab');
  await pressControl('Text', 'tab');
  await typeText(
    'Candidate schema',
    '{"properties":{"amount":{"type":"number"}},"dependentSchemas":{}}',
  );
  await pressControl('Save');

  await pressControl('Schema status: Fails closed, 1 unsupported keyword');
  expect(
    await screen.findByRole('button', { name: /^dependentSchemas at \/dependentSchemas\./ }),
  ).toBeOnTheScreen();

  await pressControl('Done');
  await pressControl('Replay');
  for (const fileName of ['paid.json', 'free.json']) {
    const name = `${fileName}, Regression. Passes baseline, fails candidate`;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});
