import { getEditorContent } from './support/editor';
import { expect, reloadApp, test } from './support/fixtures';
import { openSchema } from './support/schemas';
import { getDialogButton, leaveProject } from './support/sections';
import { seedAmountProject } from './support/seedAmountProject';

test('the font size reaches the editor after a restart', async ({ page }) => {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Increase font size' }).click();
  await expect(page.getByText('14 pt')).toBeVisible();

  await reloadApp(page);
  await page.getByRole('button', { name: 'Try a sample project' }).click();
  await openSchema(page, 'Baseline');

  await expect(getEditorContent(page, 'Baseline schema')).toHaveCSS('font-size', '14px');
});

test('no project returns after Delete all data and a restart', async ({ page }) => {
  await seedAmountProject(page);
  await leaveProject(page);
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Delete all data' }).click();
  await getDialogButton(page, 'Delete all').click();
  await expect(page.getByText('All data deleted')).toBeVisible();
  await reloadApp(page);

  await expect(page.getByText('No projects yet')).toBeVisible();
});
