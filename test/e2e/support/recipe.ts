import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, getDialogButton } from './controls';
import { openSection } from './navigation';

export function getStepRow(page: Page, title: string): Locator {
  return getButton(page, /^Step \d+: /).filter({ hasText: title });
}

/** From any section of a project without steps. */
export async function draftRecipe(page: Page): Promise<void> {
  await openSection(page, 'Patch Lab');
  await getButton(page, 'Draft a recipe').click();
  await expect(getButton(page, 'Redraft')).toBeVisible();
}

/** Opens the recipe's menu and returns one of its items. */
export async function openRecipeMenu(page: Page, name: string): Promise<Locator> {
  await getButton(page, /^Recipe: /).click();
  return getDialogButton(page, name);
}
