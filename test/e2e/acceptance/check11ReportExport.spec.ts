import { captureDownload } from '../support/files';
import { expect, test } from '../support/fixtures';
import { runReplay } from '../support/replay';
import { revealToolbarButton } from '../support/sections';
import { seedAmountProject } from '../support/seedAmountProject';

test('Check 11: Report export', async ({ page }) => {
  await seedAmountProject(page);
  await runReplay(page);
  await (await revealToolbarButton(page, 'Export report')).click();

  const report = await captureDownload(page.getByRole('button', { name: 'Export', exact: true }));

  const text = report.content.toString();
  expect(report.name).toBe('Orders-report.md');
  expect(text).toContain('| Regression | 1 |');
  expect(text).toContain('| Stable | 1 |');
  expect(text).toContain('`/amount`');
  expect(text).toContain('`/properties/amount/exclusiveMinimum`');
});
