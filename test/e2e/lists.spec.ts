import { createOrderProject } from './scenarios/projectContents';
import { getButton, getDialogButton } from './support/controls';
import { getCorpusChip, getPayloadRow, searchList } from './support/corpus';
import { suspendEngine } from './support/faults';
import { expect, test } from './support/fixtures';
import { openProject } from './support/projects';
import { getMatrixRow, runReplay } from './support/replay';

test.beforeEach(({ page }) => openProject(page, createOrderProject(300)));

test('the matches of field = value are deleted, and no other payload', async ({ page }) => {
  await searchList(page, 'amount = 0');

  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete 100').click();
  await getDialogButton(page, 'Delete').click();

  await expect(getCorpusChip(page, 'All')).toHaveText('All 200');
  await expect(page.getByText('No matches')).toBeVisible();
});

test('a cancelled search can be resumed', async ({ page }) => {
  await expect(getPayloadRow(page, 'order-10480.json')).toContainText('ord_10480');
  const resumeEngine = await suspendEngine(page);
  await page.getByRole('searchbox', { name: 'Search payloads' }).fill('amount = 0');
  await getButton(page, 'Cancel search').click();
  await resumeEngine();

  await getButton(page, 'Resume').click();

  await expect(page.getByText('100 of 300 payloads')).toBeVisible();
});

test('a row that is scrolled into view gets its values without changing its height', async ({
  page,
}) => {
  const firstRow = getPayloadRow(page, 'order-10480.json');
  await expect(firstRow).toContainText('ord_10480');
  const resumeEngine = await suspendEngine(page);
  const lastRow = getPayloadRow(page, 'order-10779.json');
  await firstRow.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(lastRow).toBeVisible({ timeout: 500 });
  }).toPass();
  const { height } = await lastRow.boundingBox();

  await resumeEngine();

  await expect(lastRow).toContainText('ord_10779');
  expect((await lastRow.boundingBox()).height).toBe(height);
});

test('a value found in Replay becomes the target of a patch', async ({ page }) => {
  await runReplay(page);
  await searchList(page, 'id = ord_10700');
  await expect(getMatrixRow(page, 'order-10700.json')).toContainText('id: ord_10700');

  await getButton(page, 'Select all').click();
  await getButton(page, 'Patch 1').click();

  await expect(getButton(page, /^Targets.*(1 payload|order-10700)/)).toBeVisible();
});
