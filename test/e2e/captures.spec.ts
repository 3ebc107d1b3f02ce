import { strToU8, zipSync } from 'fflate';
import { createHar, createHarEntry } from '../support/harFixtures';
import { getPayloadRow, importCapture, openAddMenu, pickCapture } from './support/corpus';
import { pickFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { createProject } from './support/projects';

test.beforeEach(({ page }) => createProject(page, 'Orders'));

test('a JSON Lines file under Import files opens the capture preview', async ({ page }) => {
  const file = { name: 'ORDERS.JSONL', content: '\uFEFF{"city":"東京"}\r\n\r\n{"amount":' };

  await pickFiles(await openAddMenu(page, 'Import files'), [file]);
  await page.getByRole('button', { name: 'Import 2 payloads' }).click();

  await expect(getPayloadRow(page, 'ORDERS-line-1.json')).toHaveAccessibleName(/Valid JSON$/);
  await expect(getPayloadRow(page, 'ORDERS-line-3.json')).toContainText('Parse error');
});

test('an envelope pointer imports only the value at it', async ({ page }) => {
  await pickCapture(page, { name: 'events.ndjson', content: '{"body":{}}\n{"ping":1}\n' });

  await page.getByRole('textbox', { name: 'Envelope pointer' }).pressSequentially('/body');
  await page.getByRole('button', { name: 'Import 1 payload' }).click();

  await expect(getPayloadRow(page, 'events-line-1.json')).toHaveAccessibleName(/2 B, 44136fa3/);
});

test('a HAR file is filtered by status', async ({ page }) => {
  const content = createHar([createHarEntry(), createHarEntry({ status: 404 })]);
  await pickCapture(page, { name: 'session.har', content });

  await page.getByRole('radio', { name: '404 (1)' }).click();
  await page.getByRole('button', { name: 'Import 1 payload' }).click();

  await expect(getPayloadRow(page, 'GET /orders (response 2)')).toBeVisible();
});

test('a zip gives a payload for each JSON file', async ({ page }) => {
  const content = zipSync({ 'v1/order.json': strToU8('[1]'), 'notes.md': strToU8('#') });

  await importCapture(page, { name: 'orders.zip', content });

  await expect(getPayloadRow(page, 'v1/order.json')).toBeVisible();
});

test('a capture larger than the project offers the payloads that fit', async ({ page }) => {
  await pickCapture(page, { name: 'numbers.jsonl', content: '1\n'.repeat(100_000) });

  await expect(page.getByText('98,000 more payloads do not fit.')).toBeVisible();
  await page.getByRole('button', { name: 'Import first 2,000' }).click();

  await expect(page.getByText('This project is full.')).toBeVisible();
});

test('a HAR file named .json under Import files gives the ticked endpoints', async ({ page }) => {
  const urls = ['https://a.test/api/orders', 'https://a.test/api/orders/17/items'];
  const content = createHar(urls.map(url => createHarEntry({ url })));
  await pickFiles(await openAddMenu(page, 'Import files'), [{ name: 'traffic.json', content }]);

  await page.getByRole('checkbox', { name: 'GET /api/orders/{id}/items' }).click();
  await page.getByRole('button', { name: 'Import 1 payload' }).click();

  await expect(getPayloadRow(page, 'GET /api/orders (response 1)')).toBeVisible();
});
