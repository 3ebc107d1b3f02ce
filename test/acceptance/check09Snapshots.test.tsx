import { screen } from '@testing-library/react-native';
import { computeSha256 } from '../fakes/createFakeServices';
import { AMOUNT_CANDIDATE, AMOUNT_PROJECT } from '../support/orderFixtures';
import { pressControl, renderWorkspace, typeText } from '../support/renderApp';
import { getWorkspace } from '../support/startStore';

test('Check 9: Snapshots', async () => {
  const { store } = await renderWorkspace({ ...AMOUNT_PROJECT, section: 'snapshots' });
  await pressControl('Create snapshot');
  await typeText('Label', 'v1');
  await pressControl('Create');
  await pressControl('Schema Bay', 'tab');
  await pressControl('Candidate', 'tab');
  await pressControl('Text', 'tab');
  await typeText('Candidate schema', 'true');
  await pressControl('Save');
  await pressControl('Replay', 'tab');
  await pressControl('Replay');
  expect(await screen.findByRole('button', { name: /^free\.json, Stable/ })).toBeOnTheScreen();

  await pressControl('More', 'tab');
  await pressControl('Snapshots');
  await pressControl('Restore & replay v1');
  await pressControl('Restore & replay');

  expect(await screen.findByRole('button', { name: /^free\.json, Regression/ })).toBeOnTheScreen();
  expect(getWorkspace(store).schemas.candidate.sha256).toBe(computeSha256(AMOUNT_CANDIDATE));
  await pressControl('Schema Bay', 'tab');
  expect(await screen.findByDisplayValue(AMOUNT_CANDIDATE)).toBeOnTheScreen();
});
