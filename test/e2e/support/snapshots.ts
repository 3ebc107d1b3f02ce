import { expect, type Page } from '@playwright/test';
import { getDialogButton, revealToolbarButton } from './sections';

/** From any section. */
export async function createSnapshot(page: Page, label: string): Promise<void> {
  await (await revealToolbarButton(page, 'Snapshot')).click();
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await getDialogButton(page, 'Create').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
