import type { Page } from '@playwright/test';
import { getButton } from './controls';
import { runMenuAction } from './navigation';

/** Starts in Evidence. */
export async function openMinimalExample(page: Page): Promise<void> {
  await getButton(page, /Share a minimal example/).click();
}

export async function openShareCopy(page: Page): Promise<void> {
  await runMenuAction(page, 'Share a copy');
}
