import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getPayloadRow } from '../support/corpus';
import { expect, test } from '../support/fixtures';
import { closeDetail } from '../support/navigation';
import {
  applyDryRun,
  applyInverse,
  dryRunPatch,
  openLatestPatchRun,
  readPayloadText,
} from '../support/patch';
import { seedAmountProject } from '../support/projects';

async function expectStoredText(page: Page, text: string) {
  await closeDetail(page);
  expect(await readPayloadText(page, 'free.json')).toBe(text);
  const shaPrefix = createHash('sha256').update(text).digest('hex').slice(0, 8);
  await expect(getPayloadRow(page, 'free.json')).toContainText(shaPrefix);
}

test('Check 7: Patch and inverse', async ({ page }) => {
  await seedAmountProject(page);

  await dryRunPatch(page, '[{"op":"replace","path":"/amount","value":10}]', 'free.json');
  await applyDryRun(page);

  await expectStoredText(page, '{"amount":10}');

  await openLatestPatchRun(page);
  await applyInverse(page);

  await expectStoredText(page, '{"amount":0}');
});
