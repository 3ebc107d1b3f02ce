import { expect, test } from '../support/fixtures';
import { createProject } from '../support/projects';

test('Check 1: Empty start', async ({ page }) => {
  await createProject(page, 'Orders');

  await expect(page.getByRole('tab', { name: 'Corpus', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No payloads yet' })).toBeVisible();
});
