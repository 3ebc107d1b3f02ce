import { getButton } from '../support/controls';
import { captureDownload } from '../support/files';
import { expect, test } from '../support/fixtures';
import { revealToolbarButton } from '../support/navigation';
import { seedAmountProject } from '../support/projects';
import { runReplay } from '../support/replay';

test('Check 11: Report export', async ({ page }) => {
  await seedAmountProject(page);
  await runReplay(page);
  await (await revealToolbarButton(page, 'Export report')).click();

  const report = await captureDownload(getButton(page, 'Export'));

  const text = report.content.toString();
  expect(report.name).toBe('Orders-report.md');
  expect(text).toContain('| Regression | 1 |');
  expect(text).toContain('| Stable | 1 |');
  expect(text).toContain('`/amount`');
  expect(text).toContain('`/properties/amount/exclusiveMinimum`');
});
