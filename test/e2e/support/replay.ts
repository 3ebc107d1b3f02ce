import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, scrollUntilVisible } from './controls';
import { closeDetail, isSplit } from './navigation';

/** Presses Replay in the header of any section, and waits until the results are current. */
export async function runReplay(page: Page): Promise<void> {
  const replayButton = getButton(page, 'Replay');
  await replayButton.click();
  await expect(getVerdictChip(page, 'All')).toBeVisible();
  await expect(page.getByText('Results are stale.').filter({ visible: true })).toBeHidden();
  await expect(replayButton).toBeEnabled();
}

/** `label` is "All" or a verdict such as "Regression". The chip's text ends with its count. */
export function getVerdictChip(page: Page, label: string): Locator {
  return page
    .getByRole('radiogroup', { name: 'Filter by verdict' })
    .getByRole('radio', { name: new RegExp(`^${label} [\\d,]+$`) });
}

/** The row's accessible name is the file name, the verdict and the result on each side. */
export function getMatrixRow(page: Page, fileName: string): Locator {
  return page
    .getByRole('button', { name: `${fileName}, ` })
    .and(page.getByRole('button', { name: /\. (Passes|Fails|Not valid) / }));
}

async function openMatrixRow(page: Page, row: Locator): Promise<void> {
  await getVerdictChip(page, 'All').hover();
  await scrollUntilVisible(row);
  await row.click();
}

export async function openEvidence(page: Page, fileName: string): Promise<void> {
  await openMatrixRow(page, getMatrixRow(page, fileName));
  await expect(page.getByRole('heading', { name: fileName, exact: true })).toBeVisible();
}

export async function openFirstEvidence(page: Page, verdictLabel = 'Regression'): Promise<void> {
  await openMatrixRow(page, getButton(page, new RegExp(`, ${verdictLabel}\\. `)).first());
  await expect(getButton(page, 'Next payload')).toBeVisible();
}

/** `cause` is the pointer and the message, such as "/amount must be > 0". */
export async function filterByCause(page: Page, cause: string): Promise<void> {
  await page.getByRole('button', { name: `${cause}: ` }).click();
  await expect(page.getByRole('button', { name: 'Clear filter' })).toBeVisible();
}

export async function draftStepFromCause(page: Page, cause: string): Promise<void> {
  await filterByCause(page, cause);
  await page.getByRole('button', { name: 'Draft a step for this cause' }).click();
}

/** In a split window the evidence is a permanent pane, which has no Close button. */
export async function closeEvidence(page: Page): Promise<void> {
  if (!isSplit(page)) {
    await closeDetail(page);
  }
}
