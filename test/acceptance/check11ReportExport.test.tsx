import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { pressControl, renderWorkspace } from '../support/renderApp';

test('Check 11: Report export', async () => {
  const { services } = await renderWorkspace({ ...AMOUNT_PROJECT, isReplayed: true });

  await pressControl('More actions');
  await pressControl('Export report');
  await pressControl('Markdown', 'tab');
  await pressControl('Export');

  const [{ name, bytes }] = services.shareService.sharedFiles;
  const text = Buffer.from(bytes).toString();
  expect(name).toBe('Orders-report.md');
  expect(text).toContain('| Regression | 1 |');
  expect(text).toContain('| Stable | 1 |');
  expect(text).toContain('`/amount`');
  expect(text).toContain('`/properties/amount/exclusiveMinimum`');
});
