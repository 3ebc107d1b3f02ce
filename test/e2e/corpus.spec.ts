import { getButton } from './support/controls';
import { getPayloadRow, importCapture, importFiles, openAddMenu } from './support/corpus';
import { getEditorContent, getEditorText, setEditorText } from './support/editor';
import { pickFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { isSplit } from './support/navigation';
import { openPayloadView } from './support/payloadTree';
import { createProject } from './support/projects';

test.beforeEach(({ page }) => createProject(page, 'Orders'));

test('a file that is not UTF-8 is listed while the others are imported', async ({ page }) => {
  await pickFiles(await openAddMenu(page, 'Import files'), [
    { name: 'order.json', content: '{}' },
    { name: 'utf-16.json', content: Buffer.from('\uFEFF{}', 'utf16le') },
  ]);

  await expect(page.getByRole('dialog', { name: 'Imported 1 payload' })).toContainText(
    /Not UTF-8 text.*utf-16\.json/,
  );
});

test('Remove BOM and Save turn a parse error into valid JSON', async ({ page }) => {
  await importFiles(page, [{ name: 'order.json', content: '\uFEFF{}' }]);
  await openPayloadView(page, 'order.json', 'Text');

  await page.getByRole('button', { name: 'Remove BOM' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Valid JSON · 2 B · 44136fa3')).toBeVisible();
});

test('a payload of exactly 5 MB opens in the editor', async ({ page }) => {
  const content = `[\n${'"abcdefghijkl",\n'.repeat(327_679)}"abcdefghij"\n]`;
  expect(content).toHaveLength(5_242_880);
  await importFiles(page, [{ name: 'large.json', content }]);

  await openPayloadView(page, 'large.json', 'Text');

  await expect(getEditorContent(page)).toContainText('"abcdefghijkl"');
});

test('unsaved text survives a resize across the split width', async ({ page }) => {
  await importFiles(page, [{ name: 'order.json', content: '{}' }]);
  await openPayloadView(page, 'order.json', 'Text');
  await setEditorText(page, '{"amount":');

  await page.setViewportSize({ width: page.viewportSize().width < 700 ? 1194 : 390, height: 834 });

  await expect.poll(() => getEditorText(page).catch(() => null)).toBe('{"amount":');
});

test('selected payloads are deleted after a confirmation', async ({ page }) => {
  await importFiles(page, [
    { name: 'a.json', content: '1' },
    { name: 'b.json', content: '2' },
  ]);

  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: /^a\.json/ }).click();
  await page.getByRole('button', { name: 'Delete 1' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(getPayloadRow(page, 'b.json')).toBeVisible();
  await expect(getPayloadRow(page, 'a.json')).toBeHidden();
});

test('a search shows its matches from the first one', async ({ page }) => {
  await importCapture(page, { name: 'a.jsonl', content: '{}\n'.repeat(200) });
  await getPayloadRow(page, 'a-line-1.json').hover();
  await page.mouse.wheel(0, 3000);
  await expect(getPayloadRow(page, 'a-line-1.json')).not.toBeInViewport();

  await page.getByRole('searchbox').fill('line-1');

  await expect(getPayloadRow(page, 'a-line-1.json')).toBeInViewport();
});

test('only a split window opens the first payload by itself', async ({ page }) => {
  await importFiles(page, [
    { name: 'a.json', content: '1' },
    { name: 'b.json', content: '2' },
  ]);

  await getPayloadRow(page, 'b.json').waitFor();

  await expect(page.getByRole('heading', { name: 'a.json' })).toHaveCount(isSplit(page) ? 1 : 0);
});
