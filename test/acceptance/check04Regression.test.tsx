import { screen, within } from '@testing-library/react-native';
import { AMOUNT_BASELINE, AMOUNT_CANDIDATE } from '../support/orderFixtures';
import { pressControl, renderWorkspace, typeText } from '../support/renderApp';

async function enterSchema(side: string, text: string) {
  await pressControl('Schema Bay', 'tab');
  await pressControl(new RegExp(`^${side}`), 'tab');
  await typeText(`${side} schema`, text);
  await pressControl('Save');
}

async function enterPayload(text: string) {
  await pressControl('Corpus', 'tab');
  await pressControl('Add payloads');
  await pressControl('New payload');
  await typeText('Payload text', text);
  await pressControl('Save');
  await pressControl('Back');
}

test('Check 4: Regression', async () => {
  await renderWorkspace();
  await enterSchema('Baseline', AMOUNT_BASELINE);
  await enterSchema('Candidate', AMOUNT_CANDIDATE);
  await enterPayload('{"amount":5}');
  await enterPayload('{"amount":0}');

  await pressControl('Replay');

  expect(await screen.findByRole('button', { name: /^payload-1\.json, Stable/ })).toBeVisible();
  await pressControl(/^payload-2\.json, Regression/);
  const error = within(await screen.findByRole('button', { name: /must be > 0/ }));
  expect(error.getByText('/amount')).toBeVisible();
  expect(error.getByText('exclusiveMinimum')).toBeVisible();
});
