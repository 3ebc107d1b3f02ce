import { expect, type Page } from '@playwright/test';
import { getButton, getTab } from './controls';
import { getEditorContent, getEditorText, setEditorText } from './editor';
import { closeDetail, openSection } from './navigation';
import { openPayloadView } from './payloadTree';

/** `choice` is a file name or "All payloads". */
export async function chooseTarget(page: Page, choice: string): Promise<void> {
  await getButton(page, /^Targets:/).click();
  await page.getByRole('checkbox', { name: choice, exact: true }).click();
  await getButton(page, 'Done').click();
}

export async function startDryRun(page: Page): Promise<void> {
  await getButton(page, 'Dry run').click();
  await expect(page.getByRole('heading', { name: 'Dry run', exact: true })).toBeVisible();
}

export async function openPatchEditor(page: Page): Promise<void> {
  await openSection(page, 'Patch Lab');
  await getTab(page, 'JSON Patch').click();
}

/** Writes a patch in Patch Lab, chooses its target and opens its dry run. */
export async function dryRunPatch(
  page: Page,
  patchText: string,
  choice = 'All payloads',
): Promise<void> {
  await openPatchEditor(page);
  await setEditorText(page, patchText, 'Patch editor');
  await chooseTarget(page, choice);
  await startDryRun(page);
}

/** From a dry run without a mixed outcome. It ends on the stored run. */
export async function applyDryRun(page: Page): Promise<void> {
  await getButton(page, /^Apply (to|and)/).click();
  await expect(getButton(page, 'Run actions')).toBeVisible();
}

/** From any section. */
export async function openLatestPatchRun(page: Page): Promise<void> {
  await openSection(page, 'Patch Lab');
  await getTab(page, 'History').click();
  await getButton(page, /, (Applied|Failed|Reverted), /)
    .first()
    .click();
}

/** From a stored run without conflicts. */
export async function applyInverse(page: Page): Promise<void> {
  await getButton(page, 'Apply inverse').click();
  await getButton(page, 'Revert').click();
  await expect(page.getByRole('heading', { name: /^Reverted / })).toBeVisible();
}

/** Reads a payload that is not empty in its editor. It ends on the Corpus. */
export async function readPayloadText(page: Page, fileName: string): Promise<string> {
  await openSection(page, 'Corpus');
  await openPayloadView(page, fileName, 'Text');
  await expect(getEditorContent(page, 'Payload text')).not.toBeEmpty();
  const text = await getEditorText(page, 'Payload text');
  await closeDetail(page);
  return text;
}
