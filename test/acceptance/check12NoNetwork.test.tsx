import { screen } from '@testing-library/react-native';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { applyInverse, startDryRun } from '../support/patchSteps';
import { press, renderWorkspace, TABLET_LANDSCAPE, typeText } from '../support/renderApp';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

test('Check 12: No network', async () => {
  // The mock also records a call whose error the app catches.
  const accessNetwork = jest.fn(() => {
    throw new Error('The network is unavailable.');
  });
  for (const name of NETWORK_GLOBALS) {
    Object.defineProperty(globalThis, name, { value: accessNetwork, configurable: true });
  }
  const { services } = await renderWorkspace({ ...AMOUNT_PROJECT, size: TABLET_LANDSCAPE });

  services.fileService.pickNext([{ name: 'orders.jsonl', content: '{"amount":-1}\n{"amount":2}' }]);
  await press('Add payloads');
  await press('Import a capture');
  await press('Import 2 payloads');

  await press('Schema Bay', 'tab');
  await press('Candidate', 'tab');
  await typeText('Candidate schema', '{"properties":{"amount":{"type":"number","minimum":1}}}');
  await press('Save');

  await press(/^Replay/, 'tab');
  await press('Replay');
  await press(/^free\.json, Regression/);
  await press(/^Diff/, 'tab');
  expect(await screen.findByRole('button', { name: /^Breaks 2 payloads/ })).toBeOnTheScreen();

  await press('Snapshot');
  await typeText('Label', 'v1');
  await press('Create');
  await press(/^Patch Lab/, 'tab');
  await startDryRun('[{"op":"replace","path":"/amount","value":10}]');
  await press('Apply to 4 payloads');
  await applyInverse();
  await press(/^Snapshots/, 'tab');
  await press('Restore & replay v1');
  await press('Restore & replay');

  await press('Export report');
  await press('Export');
  const [report] = services.shareService.sharedFiles;
  expect(Buffer.from(report.bytes).toString()).toContain('| Regression | 2 |');

  await press('Save package');
  const [{ name, bytes }] = services.fileService.savedFiles;
  await press('Back to projects');
  services.fileService.pickNext([{ name, content: bytes }]);
  await press('Open package');
  expect(await screen.findByRole('button', { name: /^orders-line-2\.json, / })).toBeOnTheScreen();

  expect(accessNetwork).not.toHaveBeenCalled();
});
