import { screen } from '@testing-library/react-native';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { applyInverse, startDryRun } from '../support/patchSteps';
import { pressControl, renderWorkspace, TABLET_LANDSCAPE, typeText } from '../support/renderApp';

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
  await pressControl('Add payloads');
  await pressControl('Import a capture');
  await pressControl('Import 2 payloads');

  await pressControl('Schema Bay', 'tab');
  await pressControl('Candidate', 'tab');
  await pressControl('Text', 'tab');
  await typeText('Candidate schema', '{"properties":{"amount":{"type":"number","minimum":1}}}');
  await pressControl('Save');

  await pressControl(/^Replay/, 'tab');
  await pressControl('Replay');
  await pressControl(/^free\.json, Regression/);
  await pressControl(/^Diff/, 'tab');
  expect(
    await screen.findByRole('button', { name: /^Tighten: amount.*Breaks 2 payloads/ }),
  ).toBeOnTheScreen();

  await pressControl('Snapshot');
  await typeText('Label', 'v1');
  await pressControl('Create');
  await pressControl(/^Patch Lab/, 'tab');
  await startDryRun('[{"op":"replace","path":"/amount","value":10}]');
  await pressControl('Apply to 4 payloads');
  await applyInverse();
  await pressControl(/^Snapshots/, 'tab');
  await pressControl('Restore & replay v1');
  await pressControl('Restore & replay');

  await pressControl('Export report');
  await pressControl('Export');
  const [report] = services.shareService.sharedFiles;
  expect(Buffer.from(report.bytes).toString()).toContain('| Regression | 2 |');

  await pressControl('Save package');
  const [{ name, bytes }] = services.fileService.savedFiles;
  await pressControl('Back to projects');
  services.fileService.pickNext([{ name, content: bytes }]);
  await pressControl('Open package');
  expect(await screen.findByRole('button', { name: /^orders-line-2\.json, / })).toBeOnTheScreen();

  expect(accessNetwork).not.toHaveBeenCalled();
});
