import type { Locator } from '@playwright/test';
import { createCustomerProject } from '../support/customerFixtures';
import { getButton, getTab } from './support/controls';
import { captureDownload, pickFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { openSection } from './support/navigation';
import { readPayloadText } from './support/patch';
import { openProject } from './support/projects';
import { draftRecipe, getStepRow, openRecipeMenu } from './support/recipe';
import { getVerdictChip, runReplay } from './support/replay';

const MAX_TAP_COUNT = 25;

test('300 customers are migrated with at most 25 taps', { tag: '@phone' }, async ({ page }) => {
  await openProject(page, createCustomerProject(300));
  let tapCount = 0;
  async function tapControl(control: Locator) {
    await control.tap();
    tapCount += 1;
  }

  await tapControl(getButton(page, 'Replay'));
  await expect(getVerdictChip(page, 'Regression')).toHaveText('Regression 300');
  await tapControl(getButton(page, 'Draft a recipe'));
  await tapControl(getStepRow(page, 'Rename or move mail'));
  await tapControl(getButton(page, 'Rename to email'));
  await expect(page.getByRole('heading', { name: 'Rename mail to email' })).toBeVisible();
  await tapControl(getButton(page, 'Done'));
  await tapControl(getStepRow(page, 'Rename or move name'));
  await tapControl(getButton(page, 'Split into firstName and lastName'));
  await expect(page.getByRole('heading', { name: 'Split name into 2 fields' })).toBeVisible();
  await tapControl(getButton(page, 'Done'));
  await expect(page.getByText('300 of 300 would pass the candidate')).toBeVisible();
  await tapControl(getButton(page, 'Dry run'));
  await tapControl(getButton(page, 'Apply to 300 payloads'));
  await expect(page.getByRole('heading', { name: 'Applied to 300 payloads' })).toBeVisible();
  await tapControl(getButton(page, 'Back').last());
  await tapControl(getButton(page, 'Replay'));

  await expect(getVerdictChip(page, 'Recovered')).toHaveText('Recovered 300');
  await expect(getVerdictChip(page, 'Regression')).toHaveText('Regression 0');
  test.info().annotations.push({ type: 'taps', description: String(tapCount) });
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(JSON.parse(await readPayloadText(page, 'customer-1.json'))).toEqual({
    id: 1,
    firstName: 'Ada',
    lastName: 'King',
    email: 'customer1@example.org',
    seats: 12,
    status: 'cancelled',
    joined: '2024-01-28',
  });
});

test('an exported recipe is imported with the same steps', async ({ page }) => {
  await openProject(page, createCustomerProject(20));
  await draftRecipe(page);
  const file = await captureDownload(await openRecipeMenu(page, 'Export as a file'));

  await pickFiles(await openRecipeMenu(page, 'Import a recipe'), [file]);

  await expect(getButton(page, /^Recipe: Migration.*2.*, 5 steps$/)).toBeVisible();
  await expect(getStepRow(page, 'Convert seats to integer')).toBeVisible();
});

test('a drafted step far down the list is scrolled into view', async ({ page }) => {
  const names = Array.from({ length: 30 }, (_, index) => `field${index}`);
  const properties = Object.fromEntries(names.map(name => [name, { type: 'integer' }]));
  await openProject(page, {
    baseline: '{}',
    candidate: JSON.stringify({ properties }),
    payloads: { 'a.json': JSON.stringify(Object.fromEntries(names.map(name => [name, '1']))) },
  });
  await draftRecipe(page);
  await expect(getButton(page, 'Recipe: Migration, 30 steps')).toBeVisible();
  await openSection(page, 'Replay');
  await runReplay(page);
  await getButton(page, 'Show all 30 causes').click();
  await getButton(page, /^\/field29 /).click();

  await getButton(page, 'Draft a step for this cause').click();

  await expect(getTab(page, 'Steps')).toBeVisible();
  await expect(getStepRow(page, 'Convert field29 to integer')).toBeInViewport();
});
