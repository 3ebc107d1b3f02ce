import { expect, type Page } from '@playwright/test';
import { getDialogButton } from './controls';
import { revealToolbarButton } from './navigation';

/** From any section. */
export async function createSnapshot(page: Page, label: string): Promise<void> {
  await (await revealToolbarButton(page, 'Snapshot')).click();
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await getDialogButton(page, 'Create').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
