import { screen } from '@testing-library/react-native';
import { computeSha256 } from '../fakes/createFakeServices';
import { AMOUNT_BASELINE, AMOUNT_CANDIDATE, AMOUNT_PROJECT } from '../support/orderFixtures';
import { applyInverse, startDryRun } from '../support/patchSteps';
import { press, renderWorkspace, TABLET_LANDSCAPE, typeText } from '../support/renderApp';
import { getWorkspace, readPayloadTexts } from '../support/startStore';

test('Check 10: Package round trip', async () => {
  const { store, services } = await renderWorkspace({
    ...AMOUNT_PROJECT,
    section: 'patch',
    size: TABLET_LANDSCAPE,
  });
  await press('Snapshot');
  await typeText('Label', 'v1');
  await press('Create');
  await startDryRun('[{"op":"replace","path":"/amount","value":10}]', 'free.json');
  await press('Apply to 1 payload');
  await press('Save package');
  await press('Back to projects');
  await press('Actions for Orders');
  await press('Delete');
  await press('Delete');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();

  const [{ name, bytes }] = services.fileService.savedFiles;
  services.fileService.pickNext([{ name, content: bytes }]);
  await press('Open package');

  await press('Snapshots', 'tab');
  expect(await screen.findByRole('heading', { name: 'v1' })).toBeOnTheScreen();
  expect(getWorkspace(store).schemas).toMatchObject({
    baseline: { sha256: computeSha256(AMOUNT_BASELINE) },
    candidate: { sha256: computeSha256(AMOUNT_CANDIDATE) },
  });
  expect(await readPayloadTexts(store)).toEqual({
    'paid.json': '{"amount":5}',
    'free.json': '{"amount":10}',
  });

  await press('Patch Lab', 'tab');
  await press(/, Applied, /);
  await applyInverse();

  expect(await readPayloadTexts(store)).toEqual(AMOUNT_PROJECT.payloads);
});
