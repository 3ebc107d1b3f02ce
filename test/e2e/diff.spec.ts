import { dismissToast } from './support/controls';
import { getChangeRows, openCounterexample } from './support/diff';
import { getEditorFrame } from './support/editor';
import { expect, test } from './support/fixtures';
import { closeDetail, openSection } from './support/navigation';
import { createProject, openSampleProject } from './support/projects';
import { getMatrixRow } from './support/replay';
import { setSchema } from './support/schemas';

async function openSampleDiff(page) {
  await openSampleProject(page);
  await openSection(page, 'Diff');
}

test('a row opens the schema at its line', async ({ page }) => {
  await openSampleDiff(page);

  await getChangeRows(page).filter({ hasText: 'exclusiveMinimum' }).click();

  await expect(
    getEditorFrame(page, 'Candidate schema').locator('.cm-line.line-revealed'),
  ).toContainText('"exclusiveMinimum": 0');
});

test('a count opens its payloads in Replay', async ({ page }) => {
  await openSampleDiff(page);

  await page.getByRole('button', { name: 'Breaks 3 payloads: required sku' }).click();

  await expect(page.getByRole('heading', { name: 'Filtered to 3 payloads' })).toBeVisible();
  await expect(getMatrixRow(page, '.json')).toHaveCount(3);
});

test('an example that was added to the corpus exercises its change', async ({ page }) => {
  await openSampleDiff(page);
  await openCounterexample(page, 'maxLength at /properties/id');

  await page.getByRole('button', { name: 'Add to corpus' }).click();
  await dismissToast(page, 'Added generated-');
  await closeDetail(page);
  await page.getByRole('button', { name: 'Replay now' }).click();

  await expect(page.getByRole('button', { name: 'Breaks 1 payload: maxLength' })).toBeVisible();
});

test.describe('with 2,000 changes', () => {
  test.beforeEach(async ({ page }) => {
    const required = Array.from({ length: 2000 }, (_, index) => `field${index}`);
    await createProject(page, 'Orders');
    await setSchema(page, 'Candidate', JSON.stringify({ required }, null, 2));
    await openSection(page, 'Diff');
    await expect(page.getByText('2,000 tighten')).toBeVisible();
  });

  test('only the rows near the screen are rendered', async ({ page }) => {
    await expect(getChangeRows(page).first()).toBeVisible();

    expect(await getChangeRows(page).count()).toBeLessThan(50);
  });

  test('the list keeps its position after a visit to the schema', async ({ page }) => {
    const row = getChangeRows(page).filter({ hasText: '"field40"' });
    await getChangeRows(page).first().hover();
    // A click on a row outside the viewport would scroll and leave before the scroll event fires.
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      await expect(row).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [0] });

    await row.click();
    await expect(page.getByRole('tab', { name: 'Candidate' })).toBeVisible();
    await openSection(page, 'Diff');

    await expect(row).toBeInViewport();
  });
});
