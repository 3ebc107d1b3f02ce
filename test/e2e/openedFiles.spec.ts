import { getButton, getDialogButton } from './support/controls';
import { getPayloadRow } from './support/corpus';
import { getEditorText, setEditorText } from './support/editor';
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

test('a package waits for unsaved text, then opens as a project', async ({ page }) => {
  await seedAmountProject(page);
  const packageFile = await captureDownload(await revealToolbarButton(page, 'Save package'));
  await setEditorText(page, 'true', 'Candidate schema');

  await openFile(page, packageFile);
  await getDialogButton(page, 'OK').click();
  expect(await getEditorText(page, 'Candidate schema')).toBe('true');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Opened “Orders (2)”')).toBeVisible();
  await expect(getPayloadRow(page, 'free.json')).toBeVisible();
});
