import type { Locator, Page } from '@playwright/test';
import { dismissToast, getButton, getDialogButton } from './controls';
import { pickFiles, type TestFile } from './files';
import { closeDetail, openSection } from './navigation';

type AddMenuLabel = 'Paste' | 'New payload' | 'Import files' | 'Import a capture';

export function getPayloadRow(page: Page, fileName: string): Locator {
  const escapedName = fileName.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return page.getByRole('button', { name: new RegExp(`^${escapedName}, `) });
}

/** Opens the Corpus and its Add menu, and returns one of the menu's items. */
export async function openAddMenu(page: Page, label: AddMenuLabel): Promise<Locator> {
  await openSection(page, 'Corpus');
  await getButton(page, 'Add payloads').click();
  return getDialogButton(page, label);
}

/** Pastes and saves `text` as payload-1.json, payload-2.json and so on. It ends on the list. */
export async function pastePayload(page: Page, text: string): Promise<void> {
  await page.evaluate(clipboardText => navigator.clipboard.writeText(clipboardText), text);
  await (await openAddMenu(page, 'Paste')).click();
  await getButton(page, 'Save').click();
  await dismissToast(page, /Added/);
  await closeDetail(page);
}

/** Imports JSON files of which none is skipped. */
export async function importFiles(page: Page, files: TestFile[]): Promise<void> {
  await pickFiles(await openAddMenu(page, 'Import files'), files);
  await dismissToast(page, /Imported/);
}

/** Picks a capture, which opens its preview. */
export async function pickCapture(page: Page, file: TestFile): Promise<void> {
  await pickFiles(await openAddMenu(page, 'Import a capture'), [file]);
}

/** Imports a capture with the default options. */
export async function importCapture(page: Page, file: TestFile): Promise<void> {
  await pickCapture(page, file);
  await page.getByRole('button', { name: /^Import .*\d/ }).click();
  await dismissToast(page, /Imported/);
}

/** `label` is "All", "Duplicate" or a verdict. The chip's text ends with its count. */
export function getCorpusChip(page: Page, label: string): Locator {
  return page
    .getByRole('radiogroup', { name: 'Filter payloads' })
    .getByRole('radio', { name: new RegExp(`^${label} [\\d,]+$`) });
}

/** Types into the search field of Corpus or Replay, and waits until the search is complete. */
export async function searchList(page: Page, searchText: string): Promise<void> {
  await page.getByRole('searchbox', { name: /^Search (payloads|results)$/ }).fill(searchText);
  await page.getByText(/^[\d,]+ of [\d,]+ payloads?$/).waitFor();
}
