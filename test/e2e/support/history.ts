import { expect, type Page } from '@playwright/test';
import { getButton } from './controls';
import { openSection } from './navigation';
import { runReplay } from './replay';
import { setSchema } from './schemas';

/** It ends in Replay, with results. */
export async function replayCandidate(page: Page, text: string): Promise<void> {
  await setSchema(page, 'Candidate', text);
  await runReplay(page);
}

/** From Replay, once it compares the latest run with an earlier one. */
export async function openLatestRun(page: Page): Promise<void> {
  await getButton(page, /^(Show what changed since|Since) /).click();
  await expect(page.getByRole('heading', { name: 'Latest replay' })).toBeVisible();
}

/** From any section of a project that has a run. It ends in the confirmation. */
export async function startPromotion(page: Page): Promise<void> {
  await openSection(page, 'Reports');
  await getButton(page, 'Make the candidate the baseline').click();
}
