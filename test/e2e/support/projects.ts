import { expect, type Page } from '@playwright/test';

/** Creates a project from the project list, and waits for its workspace. */
export async function createProject(page: Page, projectName: string): Promise<void> {
  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByRole('textbox', { name: 'Project name' }).fill(projectName);
  await page.getByRole('dialog').getByRole('button', { name: 'Create', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Corpus' })).toBeVisible();
}
