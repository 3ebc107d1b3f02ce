import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { getDialogButton } from './support/controls';
import { getEditorContent, setEditorText } from './support/editor';
import { captureDownload } from './support/files';
import { expect, test } from './support/fixtures';
import { closeDetail, openSection } from './support/navigation';
import {
  applyDryRun,
  applyInverse,
  dryRunPatch,
  openLatestPatchRun,
  openPatchEditor,
  readPayloadText,
  startDryRun,
} from './support/patch';
import { openProject, openSampleProject } from './support/projects';
import { draftStepFromCause, getVerdictChip, runReplay } from './support/replay';

const SET_AMOUNT = '[{"op":"replace","path":"/amount","value":10}]';

async function draftMissingSku(page: Page) {
  await openSampleProject(page);
  await draftStepFromCause(page, '/items/* must have property "sku"');
  await startDryRun(page);
}

async function expectRegressionCount(page: Page, count: number) {
  await closeDetail(page);
  await openSection(page, 'Replay');
  await runReplay(page);
  await expect(getVerdictChip(page, 'Regression')).toHaveText(`Regression ${count}`);
}

test('a cause in the sample project leads to a step, fewer regressions and its inverse', async ({
  page,
}) => {
  await draftMissingSku(page);
  await expect(page.getByLabel('Regressions: 8 before, 5 after')).toBeVisible();

  await applyDryRun(page);
  await expectRegressionCount(page, 5);

  await openLatestPatchRun(page);
  await applyInverse(page);
  await expectRegressionCount(page, 8);
});

test('a draft for a missing member keeps the members that other items have', async ({ page }) => {
  await draftMissingSku(page);

  await applyDryRun(page);

  await closeDetail(page);
  const { items } = JSON.parse(await readPayloadText(page, 'order-10503.json'));
  expect(items.map(item => item.sku)).toEqual(['KTL-110', 'UNLISTED']);
});

test('a snippet is added to the text in the editor', async ({ page }) => {
  await openProject(page, AMOUNT_PROJECT);
  await openPatchEditor(page);
  await setEditorText(page, SET_AMOUNT, 'Patch editor');

  await page.getByRole('button', { name: 'Insert remove operation' }).click();

  await expect(getEditorContent(page, 'Patch editor')).toContainText(/"replace".*"remove"/);
});

test('the dry run opens the resulting document in the viewer', async ({ page }) => {
  await openProject(page, AMOUNT_PROJECT);
  await dryRunPatch(page, SET_AMOUNT, 'free.json');

  await page.getByRole('button', { name: 'View resulting document' }).click();

  await expect(getEditorContent(page, 'Document text')).toHaveText('{"amount":10}');
});

test('the inverses of a run are saved as a zip of JSON Patches', async ({ page }) => {
  await openProject(page, AMOUNT_PROJECT);
  await dryRunPatch(page, SET_AMOUNT);
  await applyDryRun(page);

  await page.getByRole('button', { name: 'Run actions' }).click();
  const file = await captureDownload(getDialogButton(page, 'Export inverses'));

  expect(file.name).toBe('Orders-inverses.zip');
  const inverse = JSON.parse(strFromU8(unzipSync(file.content)['0002-free.json']));
  expect(inverse).toMatchObject([{ op: 'replace', path: '/amount', value: 0 }]);
});
