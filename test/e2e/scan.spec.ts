import { gzipSync } from 'node:zlib';
import {
  createMixedLog,
  createRareBreakLog,
  formatOrder,
  LONG_ID,
  ORDER_SCHEMAS,
} from '../support/orderLogFixtures';
import { getButton, getToast } from './support/controls';
import { pickCapture } from './support/corpus';
import { expect, reloadApp, test } from './support/fixtures';
import { closeDetail, openSection } from './support/navigation';
import { openProject } from './support/projects';
import { pickScanFile, startSuspendedScan } from './support/scan';

const ORDER_PROJECT = { ...ORDER_SCHEMAS, payloads: { 'paid.json': formatOrder(1) } };

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

test('the one break in 50,000 lines is scanned, added and explained', async ({ page }) => {
  await openProject(page, ORDER_PROJECT);
  await pickCapture(page, createRareBreakLog(50_000, 48_211));

  await getButton(page, 'Scan all 50,000').click();
  await expect(getHeading(page, '1 would break')).toBeVisible();
  await expect(page.getByText('Line 48211')).toBeVisible();
  await getButton(page, 'Add 1 example to the corpus').click();
  await getButton(page, 'See the evidence').click();

  await expect(getHeading(page, 'orders-line-48211.json')).toBeVisible();
  await expect(page.getByText(LONG_ID).first()).toBeVisible();
});

test('Stop keeps a result that is still marked as partial after a restart', async ({ page }) => {
  await openProject(page, ORDER_PROJECT);
  await pickScanFile(page, createRareBreakLog(50_000, 48_211));
  await startSuspendedScan(page);

  await getButton(page, 'Stop and see results').click();
  await expect(getHeading(page, 'No regressions in the part read')).toBeVisible();
  await reloadApp(page);
  await getButton(page, /^Orders, /).click();
  await openSection(page, 'Replay');

  await expect(getButton(page, /^Scan of orders\.jsonl\. Partial\./)).toBeVisible();
});

test('a scan of a gzipped log goes on in another section, and reports its end', async ({
  page,
}) => {
  const content = gzipSync(createMixedLog(50_000).content);
  await openProject(page, ORDER_PROJECT);
  await pickCapture(page, { name: 'orders.jsonl.gz', content });
  const resumeScan = await startSuspendedScan(page);

  await closeDetail(page);
  await openSection(page, 'Diff');
  await resumeScan();

  await expect(getToast(page, 'The scan of orders.jsonl.gz finished')).toBeVisible();
});
