import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { getDialogButton } from './support/controls';
import { getEditorContent } from './support/editor';
import { expect, reloadApp, test } from './support/fixtures';
import { leaveProject } from './support/navigation';
import { openProject, openSampleProject } from './support/projects';
import { openSchemaText } from './support/schemas';

test('the font size reaches the editor after a restart', async ({ page }) => {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Increase font size' }).click();
  await expect(page.getByText('14 pt')).toBeVisible();

  await reloadApp(page);
  await openSampleProject(page);
  await openSchemaText(page, 'Baseline');

  await expect(getEditorContent(page, 'Baseline schema')).toHaveCSS('font-size', '14px');
});

test('no project returns after Delete all data and a restart', async ({ page }) => {
  await openProject(page, AMOUNT_PROJECT);
  await leaveProject(page);
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Delete all data' }).click();
  await getDialogButton(page, 'Delete all').click();
  await expect(page.getByText('All data deleted')).toBeVisible();
  await reloadApp(page);

  await expect(page.getByText('No projects yet')).toBeVisible();
});
