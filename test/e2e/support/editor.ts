import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

/** `label` is the editor's `accessibilityLabel`. Without it, exactly one editor must be visible. */
export function getEditorFrame(page: Page, label?: string): FrameLocator {
  const frames =
    label === undefined ? page.locator('iframe') : page.getByTitle(label, { exact: true });
  return frames.filter({ visible: true }).contentFrame();
}

/** The editable element. It has a label once the app has configured the page. */
export function getEditorContent(page: Page, label?: string): Locator {
  return getEditorFrame(page, label).locator('.cm-content[aria-label]');
}

/** Chromium delivers a key before the messages that a tap posted to the editor in the same frame. */
export async function waitForEditorMessages(page: Page): Promise<void> {
  await getEditorContent(page).evaluate(
    () => new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve))),
  );
}

/** Selects all, pastes `text` and dismisses the keyboard, so that the status bar is visible. */
export async function setEditorText(page: Page, text: string, label?: string): Promise<void> {
  const content = getEditorContent(page, label);
  await content.press('ControlOrMeta+a');
  await content.press('Backspace');
  await content.evaluate((element, pastedText) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', pastedText);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
  }, text);
  await content.blur();
  await expect(page.getByRole('toolbar', { name: 'Editor keys' })).toBeHidden();
}

/** Reads the exact text by selecting all and copying, since the DOM has only the visible lines. */
export async function getEditorText(page: Page, label?: string): Promise<string> {
  const content = getEditorContent(page, label);
  await content.press('ControlOrMeta+a');
  const text = await content.evaluate(element => {
    const clipboardData = new DataTransfer();
    element.dispatchEvent(new ClipboardEvent('copy', { clipboardData, cancelable: true }));
    return clipboardData.getData('text/plain');
  });
  await content.blur();
  return text;
}
