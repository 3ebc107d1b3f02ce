import { getDialogButton } from './support/controls';
import { getPayloadRow } from './support/corpus';
import { captureDownload, openFile } from './support/files';
import { expect, test } from './support/fixtures';
import { revealToolbarButton } from './support/navigation';
import { seedAmountProject } from './support/projects';

test('a JSON file without an extension becomes a payload of a new project', async ({ page }) => {
  await page.getByText('No projects yet').waitFor();

  await openFile(page, { name: 'order', content: '{"amount":5}' });
  await getDialogButton(page, 'Continue').click();
  await getDialogButton(page, 'Create').click();

  await expect(getPayloadRow(page, 'order')).toBeVisible();
});

test('a package opens as a project', async ({ page }) => {
  await seedAmountProject(page);
  const packageFile = await captureDownload(await revealToolbarButton(page, 'Save package'));

  await openFile(page, packageFile);

  await expect(page.getByText('Opened “Orders (2)”')).toBeVisible();
  await expect(getPayloadRow(page, 'free.json')).toBeVisible();
});
