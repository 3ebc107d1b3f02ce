import { screen } from '@testing-library/react-native';
import { computeSha256 } from '../fakes/createFakeServices';
import { AMOUNT_CANDIDATE, AMOUNT_PROJECT } from '../support/orderFixtures';
import { press, renderWorkspace, typeText } from '../support/renderApp';
import { getWorkspace } from '../support/startStore';

test('Check 9: Snapshots', async () => {
  const { store } = await renderWorkspace({ ...AMOUNT_PROJECT, section: 'snapshots' });
  await press('Create snapshot');
  await typeText('Label', 'v1');
  await press('Create');
  await press('Schema Bay', 'tab');
  await press('Candidate', 'tab');
  await typeText('Candidate schema', 'true');
  await press('Save');
  await press('Replay', 'tab');
  await press('Replay');
  expect(await screen.findByRole('button', { name: /^free\.json, Stable/ })).toBeOnTheScreen();

  await press('More', 'tab');
  await press('Snapshots');
  await press('Restore & replay v1');
  await press('Restore & replay');

  expect(await screen.findByRole('button', { name: /^free\.json, Regression/ })).toBeOnTheScreen();
  expect(getWorkspace(store).schemas.candidate.sha256).toBe(computeSha256(AMOUNT_CANDIDATE));
  await press('Schema Bay', 'tab');
  expect(await screen.findByDisplayValue(AMOUNT_CANDIDATE)).toBeOnTheScreen();
});
