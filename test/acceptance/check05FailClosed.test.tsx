import { screen } from '@testing-library/react-native';
import { AMOUNT_BASELINE, AMOUNT_PROJECT } from '../support/orderFixtures';
import { press, renderWorkspace, typeText } from '../support/renderApp';

test('Check 5: Fail closed', async () => {
  await renderWorkspace({ ...AMOUNT_PROJECT, candidate: AMOUNT_BASELINE, section: 'schemas' });
  await press('Candidate', 'tab');
  await typeText(
    'Candidate schema',
    '{"properties":{"amount":{"type":"number"}},"dependentSchemas":{}}',
  );
  await press('Save');

  await press('Schema status: Fails closed, 1 unsupported keyword');
  expect(
    await screen.findByRole('button', { name: /^dependentSchemas at \/dependentSchemas\./ }),
  ).toBeOnTheScreen();

  await press('Done');
  await press('Replay');
  for (const fileName of ['paid.json', 'free.json']) {
    const name = `${fileName}, Regression. Passes baseline, fails candidate`;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});
