import type { Locator, Page } from '@playwright/test';
import { getTab } from './controls';
import { getPayloadRow } from './corpus';

/** `name` matches the start of what a screen reader says, such as `amount, 0`. */
export function getTreeRow(page: Page, name: string): Locator {
  return page.locator(`[role=treeitem][aria-label^=${JSON.stringify(name)}]:visible`);
}

/** From the Corpus. The default view depends on the window's size. */
export async function openPayloadView(page: Page, fileName: string, view: 'Tree' | 'Text') {
  await getPayloadRow(page, fileName).click();
  await showPayloadView(page, view);
}

export async function showPayloadView(page: Page, view: 'Tree' | 'Text'): Promise<void> {
  await getTab(page, view).filter({ visible: true }).click();
}

export async function searchTree(page: Page, searchText: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search the payload' }).fill(searchText);
}
