import type { Locator, Page } from '@playwright/test';

/** A row's name is like "Tighten: maxLength at /properties/id, from 64 to 32". */
export function getChangeRows(page: Page): Locator {
  return page.getByRole('button', { name: /^(Tighten|Loosen|Change): / });
}

/** `change` is the keyword and the pointer, such as "maxLength at /properties/id". */
export async function openCounterexample(page: Page, change: string): Promise<void> {
  await page.getByRole('button', { name: `See an example: ${change}` }).click();
}
