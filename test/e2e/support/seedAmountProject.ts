import type { Page } from '@playwright/test';
import { AMOUNT_PROJECT } from '../../support/orderFixtures';
import { importFiles } from './corpus';
import { setSchema } from './schemas';
import { getDialogButton } from './sections';

/** Enters AMOUNT_PROJECT through the screens, as the project "Orders". It ends in Schema Bay. */
export async function seedAmountProject(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByRole('textbox', { name: 'Project name' }).fill('Orders');
  await getDialogButton(page, 'Create').click();
  const files = Object.entries(AMOUNT_PROJECT.payloads).map(([name, content]) => ({
    name,
    content,
  }));
  await importFiles(page, files);
  await setSchema(page, 'Baseline', AMOUNT_PROJECT.baseline);
  await setSchema(page, 'Candidate', AMOUNT_PROJECT.candidate);
}
