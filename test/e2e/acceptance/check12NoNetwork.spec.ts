import { getButton, getDialogButton, getTab } from '../support/controls';
import { getPayloadRow, importCapture } from '../support/corpus';
import { captureDownload, pickFiles } from '../support/files';
import { expect, test } from '../support/fixtures';
import { closeDetail, leaveProject, openSection, revealToolbarButton } from '../support/navigation';
import { applyDryRun, applyInverse, dryRunPatch } from '../support/patch';
import { seedAmountProject } from '../support/projects';
import { closeEvidence, getVerdictChip, openEvidence, runReplay } from '../support/replay';
import { createSnapshot } from '../support/snapshots';

// Every browser test runs offline and fails on a request: see support/fixtures.ts.

test('Check 12: No network', async ({ page }) => {
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  await seedAmountProject(page);
  await importCapture(page, { name: 'orders.jsonl', content: '{"amount":-1}\n{"amount":2}\n' });

  await openSection(page, 'Replay');
  await runReplay(page);
  await expect(getVerdictChip(page, 'Regression')).toHaveText('Regression 2');
  await openEvidence(page, 'free.json');
  await closeEvidence(page);

  await openSection(page, 'Diff');
  await expect(getButton(page, /\. Breaks 2 payloads\. /)).toBeVisible();

  await createSnapshot(page, 'v1');
  await dryRunPatch(page, '[{"op":"replace","path":"/amount","value":10}]');
  await applyDryRun(page);
  await applyInverse(page);
  await closeDetail(page);

  await openSection(page, 'Snapshots');
  await getButton(page, 'Restore & replay v1').click();
  await getDialogButton(page, 'Restore & replay').click();
  await expect(getVerdictChip(page, 'Regression')).toHaveText('Regression 2');

  await openSection(page, 'Reports');
  await getTab(page, 'Markdown').click();
  const report = await captureDownload(getButton(page, 'Export'));
  expect(report.content.toString()).toContain('| Regression | 2 |');

  const packageFile = await captureDownload(await revealToolbarButton(page, 'Save package'));
  await leaveProject(page);
  await pickFiles(getButton(page, 'Open package'), [packageFile]);
  await expect(getPayloadRow(page, 'orders-line-2.json')).toBeVisible();
});
