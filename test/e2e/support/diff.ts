import type { Locator, Page } from '@playwright/test';
import { getButton } from './controls';
import { isSplit } from './navigation';

/** A row's name is like "Tighten: id. Maximum length lowered to 32. Breaking. maxLength at …". */
export function getChangeRows(page: Page): Locator {
  return page.getByRole('button', { name: /\. (Breaking|Review|Safe)\. / });
}

/** Opens the first row that has `text`. In a long diff it searches for that row. */
export async function openChange(page: Page, text: string): Promise<void> {
  const searchField = page.getByRole('searchbox', { name: 'Search changes' });
  await getChangeRows(page).first().waitFor();
  if (await searchField.isVisible()) {
    await searchField.fill(text);
  }
  await getChangeRows(page).filter({ hasText: text }).first().click();
}

/** In a split window a change stays beside the list. */
export async function closeChange(page: Page): Promise<void> {
  if (!isSplit(page)) {
    await getButton(page, 'Back').click();
  }
}

export async function openExample(page: Page): Promise<void> {
  await getButton(page, /A (payload|request|response) that/).click();
}
