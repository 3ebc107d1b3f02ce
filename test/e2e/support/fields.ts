import type { Locator, Page } from '@playwright/test';
import { getButton, getTab, scrollUntilVisible } from './controls';

export async function openFields(page: Page): Promise<void> {
  await getTab(page, 'Fields').click();
}

export function getFieldRow(page: Page, path: string): Locator {
  return getButton(page, new RegExp(`^${path.replace(/[[\].*]/g, '\\$&')}, .*of payloads`));
}

export async function openField(page: Page, path: string): Promise<void> {
  await scrollUntilVisible(getFieldRow(page, path));
  await getFieldRow(page, path).click();
}
