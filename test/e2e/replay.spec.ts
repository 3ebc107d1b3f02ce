import type { Page } from '@playwright/test';
import { AMOUNT_CANDIDATE, AMOUNT_PROJECT } from '../support/orderFixtures';
import { importCapture, importFiles } from './support/corpus';
import { getEditorText } from './support/editor';
import { expect, test } from './support/fixtures';
import { openProject } from './support/projects';
import {
  filterByCause,
  getMatrixRow,
  getVerdictChip,
  openEvidence,
  runReplay,
} from './support/replay';
import { setSchema } from './support/schemas';

function getMatrixRows(page: Page) {
  return page.getByRole('button', { name: /\.json, .*\. (Passes|Fails) / });
}

test.beforeEach(({ page }) => openProject(page, AMOUNT_PROJECT));

test('a cause filters the matrix to its payloads', async ({ page }) => {
  await runReplay(page);

  await filterByCause(page, '/amount must be > 0');

  await expect(getMatrixRow(page, 'free.json')).toBeVisible();
  await expect(getMatrixRow(page, 'paid.json')).toBeHidden();
});

test('a schema pointer opens that side in Schema Bay', async ({ page }) => {
  await runReplay(page);
  await openEvidence(page, 'free.json');

  await page.getByRole('button', { name: 'exclusiveMinimum in the candidate' }).click();

  expect(await getEditorText(page, 'Candidate schema')).toBe(AMOUNT_CANDIDATE);
});

test('the open evidence survives a change of layout', async ({ page }) => {
  await runReplay(page);
  await openEvidence(page, 'paid.json');

  await page.setViewportSize({ width: 834, height: 1194 });

  await expect(page.getByRole('heading', { name: 'paid.json' })).toBeVisible();
});

test('one tap replays a candidate that fails closed with the full profile', async ({ page }) => {
  await setSchema(page, 'Candidate', '{"dependentRequired":{"coupon":["amount"]}}');
  await runReplay(page);

  await page.getByRole('button', { name: 'Replay with Full JSON Schema' }).click();

  await expect(getVerdictChip(page, 'Stable')).toHaveText('Stable 2');
});

test('the matrix renders only the visible part of 2,000 rows', async ({ page }) => {
  await importCapture(page, {
    name: 'orders.jsonl',
    content: Array.from({ length: 1998 }, (_, index) => `{"amount":${index}}`).join('\n'),
  });

  await runReplay(page);

  await expect(getVerdictChip(page, 'All')).toHaveText('All 2,000');
  await expect(getMatrixRows(page).first()).toBeVisible();
  expect(await getMatrixRows(page).count()).toBeLessThan(60);
});

test('a long list of errors ends with the omitted count', async ({ page }) => {
  await importFiles(page, [{ name: 'list.json', content: JSON.stringify(Array(260).fill(0)) }]);
  await setSchema(page, 'Candidate', '{"items":{"type":"string"}}');
  await runReplay(page);
  await openEvidence(page, 'list.json');

  await page.getByText('Candidate · 260 errors').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByText('60 more errors omitted.')).toBeVisible({ timeout: 500 });
  }).toPass();
});
