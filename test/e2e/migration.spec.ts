import { getButton, getToast } from './support/controls';
import { suspendEngine } from './support/faults';
import { captureDownload } from './support/files';
import { expect, test } from './support/fixtures';
import { createQuantityLog, openQuantityRecipe, pickMigrationFile } from './support/migration';
import { closeDetail } from './support/navigation';

test('a recipe migrates 20,000 lines, and its output can be saved', async ({ page }) => {
  await openQuantityRecipe(page);
  await pickMigrationFile(page, createQuantityLog(20_000, { 19_000: '{"quantity":"007"}' }));

  await getButton(page, 'Migrate').click();
  await expect(page.getByRole('heading', { name: '19,999 of 20,000 migrated' })).toBeVisible();
  const { name, content } = await captureDownload(getButton(page, 'Save payloads'));

  expect(name).toBe('orders-migrated.jsonl');
  expect(content.toString().split('\n').slice(18_999, 19_001)).toEqual([
    '{"quantity":"007"}',
    '{"id":"ord_19001","quantity":19001}',
  ]);
});

test('a migration goes on when its page is closed, and reports its end', async ({ page }) => {
  await openQuantityRecipe(page);
  await pickMigrationFile(page, createQuantityLog(20_000));
  const resumeMigration = await suspendEngine(page, 1, 'migrateChunk');
  await getButton(page, 'Migrate').click();
  await getButton(page, 'Stop and see results').waitFor();

  await closeDetail(page);
  await resumeMigration();

  await expect(getToast(page, 'is ready to save in Patch Lab')).toBeVisible();
});
