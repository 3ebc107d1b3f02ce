import { expect, type Locator, type Page } from '@playwright/test';
import { dismissToast, getButton } from './controls';
import { setEditorText } from './editor';
import { pickFiles, type TestFile } from './files';
import { isSplit, openHeaderMenu, openSection } from './navigation';

type SideLabel = 'Baseline' | 'Candidate';

export async function openSchema(page: Page, side: SideLabel): Promise<void> {
  await openSection(page, 'Schema Bay');
  await page.getByRole('tab', { name: side }).click();
}

export async function openSchemaText(page: Page, side: SideLabel): Promise<void> {
  await openSchema(page, side);
  await showSchemaView(page, 'Text');
}

/** Opens Schema Bay, replaces the side's text and saves it. */
export async function setSchema(page: Page, side: SideLabel, text: string): Promise<void> {
  await openSchemaText(page, side);
  await setEditorText(page, text, `${side} schema`);
  const saveButton = getButton(page, 'Save');
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

/** Opens Schema Bay and picks `files` for the side. The import continues on its own. */
export async function pickSchemaFiles(
  page: Page,
  side: SideLabel,
  files: TestFile[],
): Promise<void> {
  await openSchema(page, side);
  await pickFiles(await openHeaderMenu(page, 'Import from file'), files);
}

/** Imports one self-contained file into a side that is still empty. */
export async function importSchemaFile(page: Page, side: SideLabel, file: TestFile): Promise<void> {
  await pickSchemaFiles(page, side, [file]);
  await dismissToast(page, `Imported “${file.name}” as the ${side.toLowerCase()}`);
}

export async function acceptFullProfile(page: Page): Promise<void> {
  const offer = page.getByRole('button', { name: 'Use Full JSON Schema for this project' });
  await offer.click();
  await expect(offer).toBeHidden();
}

/** In a split window the status is beside the editor. Otherwise it opens in a dialog. */
export async function openSchemaStatus(page: Page): Promise<void> {
  if (!isSplit(page)) {
    await page.getByRole('button', { name: 'Schema status' }).click();
  }
}

export async function closeSchemaStatus(page: Page): Promise<void> {
  if (!isSplit(page)) {
    await page.getByRole('button', { name: 'Done' }).click();
  }
}

export async function showSchemaView(page: Page, view: 'Outline' | 'Text'): Promise<void> {
  await page.getByRole('tab', { name: view, exact: true }).click();
}

/** `name` starts the row's label: a field's name, or in a search its path. */
export function getOutlineRow(page: Page, name: string): Locator {
  const escapedName = name.replace(/[^\w ]/g, '\\$&');
  return page.getByRole('treeitem', { name: new RegExp(`^${escapedName}(,|$)`) }).first();
}

export async function expandOutlineField(page: Page, name: string): Promise<void> {
  await page
    .getByRole('button', { name: `Expand ${name},` })
    .first()
    .click();
}
