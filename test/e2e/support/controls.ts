import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** While one dialog animates out, the last match is in the dialog that replaces it. */
export function getDialogButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).last();
}

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name });
}

export function getToast(page: Page, text: string | RegExp): Locator {
  return page.getByRole('alert').filter({ hasText: text });
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** A toast covers part of the page until it is pressed or its duration ends. */
export async function dismissVisibleToasts(page: Page): Promise<void> {
  await page.getByRole('alert').evaluateAll(toasts => toasts.forEach(toast => toast.click()));
}

/** Waits for the toast with this text and dismisses it. */
export async function dismissToast(page: Page, text: string | RegExp): Promise<void> {
  await expect(getToast(page, text)).toBeVisible();
  await dismissVisibleToasts(page);
  await expect(getToast(page, text)).toBeHidden();
}

/** Scrolls the virtualized list under the pointer until `target` is rendered, then into view. */
export async function scrollUntilVisible(target: Locator, stepHeight = 300): Promise<void> {
  await expect(async () => {
    if ((await target.count()) === 0) {
      await target.page().mouse.wheel(0, stepHeight);
    }
    await target.scrollIntoViewIfNeeded({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}
