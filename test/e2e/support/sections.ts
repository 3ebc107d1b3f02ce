import type { Page } from '@playwright/test';

/** Opens a section that a phone has behind More. */
export async function openSecondarySection(page: Page, name: string): Promise<void> {
  const moreTab = page.getByRole('tab', { name: 'More' });
  await moreTab.or(page.getByRole('tab', { name })).click();
  if (await moreTab.isVisible()) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}

/** Returns Snapshot, Save package or Export report, which a phone has in the header's menu. */
export async function revealToolbarButton(page: Page, name: string) {
  if (await page.getByRole('tab', { name: 'More' }).isVisible()) {
    await page.getByRole('button', { name: 'More actions' }).click();
  }
  return page.getByRole('button', { name, exact: true });
}

export async function leaveProject(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Corpus' }).click();
  await page.getByRole('button', { name: /^Back( to projects)?$/ }).click();
}

export function getDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}
