import type { Page } from '@playwright/test';
import { AMOUNT_BASELINE, AMOUNT_CANDIDATE } from '../../support/orderFixtures';
import { getDialogButton } from '../support/controls';
import { getEditorText } from '../support/editor';
import { captureDownload, pickFiles } from '../support/files';
import { expect, test } from '../support/fixtures';
import { closeDetail, leaveProject, openSection, revealToolbarButton } from '../support/navigation';
import { applyDryRun, applyInverse, dryRunPatch, openLatestPatchRun } from '../support/patch';
import { openPayloadView } from '../support/payloadTree';
import { seedAmountProject } from '../support/projects';
import { openSchemaText } from '../support/schemas';
import { createSnapshot } from '../support/snapshots';

async function expectPayloadText(page: Page, fileName: string, text: string) {
  await openSection(page, 'Corpus');
  await openPayloadView(page, fileName, 'Text');
  await expect.poll(() => getEditorText(page, 'Payload text')).toBe(text);
  await closeDetail(page);
}

test('Check 10: Package round trip', async ({ page }) => {
  test.slow();
  await seedAmountProject(page);
  await createSnapshot(page, 'v1');
  await dryRunPatch(page, '[{"op":"replace","path":"/amount","value":10}]', 'free.json');
  await applyDryRun(page);
  await closeDetail(page);
  const packageFile = await captureDownload(await revealToolbarButton(page, 'Save package'));
  expect(packageFile.name).toBe('Orders.jsonforge');
  await leaveProject(page);
  await page.getByRole('button', { name: 'Actions for Orders' }).click();
  await getDialogButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: /^Delete/ })).toBeVisible();
  await getDialogButton(page, 'Delete').last().click();
  await expect(page.getByText('No projects yet')).toBeVisible();

  await pickFiles(page.getByRole('button', { name: 'Open package' }), [packageFile]);

  await expectPayloadText(page, 'paid.json', '{"amount":5}');
  await expectPayloadText(page, 'free.json', '{"amount":10}');
  await openSchemaText(page, 'Baseline');
  await expect.poll(() => getEditorText(page, 'Baseline schema')).toBe(AMOUNT_BASELINE);
  await openSchemaText(page, 'Candidate');
  await expect.poll(() => getEditorText(page, 'Candidate schema')).toBe(AMOUNT_CANDIDATE);
  await openSection(page, 'Snapshots');
  await expect(page.getByRole('heading', { name: 'v1' })).toBeVisible();

  await openLatestPatchRun(page);
  await applyInverse(page);
  await closeDetail(page);

  await expectPayloadText(page, 'free.json', '{"amount":0}');
});
