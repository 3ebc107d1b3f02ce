import { screen } from '@testing-library/react-native';
import { computeSha256 } from '../fakes/createFakeServices';
import { AMOUNT_BASELINE, AMOUNT_CANDIDATE, AMOUNT_PROJECT } from '../support/orderFixtures';
import { applyInverse, startDryRun } from '../support/patchSteps';
import { pressControl, renderWorkspace, TABLET_LANDSCAPE, typeText } from '../support/renderApp';
import { getWorkspace, readPayloadTexts } from '../support/startStore';

test('Check 10: Package round trip', async () => {
  const { store, services } = await renderWorkspace({
    ...AMOUNT_PROJECT,
    section: 'patch',
    size: TABLET_LANDSCAPE,
  });
  await pressControl('Snapshot');
  await typeText('Label', 'v1');
  await pressControl('Create');
  await startDryRun('[{"op":"replace","path":"/amount","value":10}]', 'free.json');
  await pressControl('Apply to 1 payload');
  await pressControl('Save package');
  await pressControl('Back to projects');
  await pressControl('Actions for Orders');
  await pressControl('Delete');
  await pressControl('Delete');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();

  const [{ name, bytes }] = services.fileService.savedFiles;
  services.fileService.pickNext([{ name, content: bytes }]);
  await pressControl('Open package');

  await pressControl('Snapshots', 'tab');
  expect(await screen.findByRole('heading', { name: 'v1' })).toBeOnTheScreen();
  expect(getWorkspace(store).schemas).toMatchObject({
    baseline: { sha256: computeSha256(AMOUNT_BASELINE) },
    candidate: { sha256: computeSha256(AMOUNT_CANDIDATE) },
  });
  expect(await readPayloadTexts(store)).toEqual({
    'paid.json': '{"amount":5}',
    'free.json': '{"amount":10}',
  });

  await pressControl('Patch Lab', 'tab');
  await pressControl(/, Applied, /);
  await applyInverse();

  expect(await readPayloadTexts(store)).toEqual(AMOUNT_PROJECT.payloads);
});
