import { dismissToast, getButton } from './support/controls';
import { getChangeRows, openChange, openExample } from './support/diff';
import { getEditorFrame } from './support/editor';
import { expect, test } from './support/fixtures';
import { isSplit, openSection } from './support/navigation';
import { createProject, openSampleApi, openSampleProject } from './support/projects';
import { getMatrixRow } from './support/replay';
import { setSchema } from './support/schemas';

async function openSampleDiff(page) {
  await openSampleProject(page);
  await openSection(page, 'Diff');
}

test('a change opens the schema at its line', async ({ page }) => {
  await openSampleDiff(page);
  await openChange(page, 'exclusiveMinimum');

  await getButton(page, 'Open in schema').click();
  await getButton(page, 'Open candidate').click();

  await expect(
    getEditorFrame(page, 'Candidate schema').locator('.cm-line.line-revealed'),
  ).toContainText('"exclusiveMinimum": 0');
});

test('a count opens its payloads in Replay', async ({ page }) => {
  await openSampleDiff(page);
  await openChange(page, 'required');

  await getButton(page, /Breaks 3 payloads$/).click();

  await expect(page.getByRole('heading', { name: 'Filtered to 3 payloads' })).toBeVisible();
  await expect(getMatrixRow(page, '.json')).toHaveCount(3);
});

test('an example that was added to the corpus exercises its change', async ({ page }) => {
  await openSampleDiff(page);
  await openChange(page, 'maxLength');
  await openExample(page);

  await page.getByRole('button', { name: 'Add to corpus' }).click();
  await dismissToast(page, 'Added generated-');
  await getButton(page, 'See the impact').click();

  await expect(getButton(page, /Breaks 1 payload$/)).toBeVisible();
});

test('an operation leads to its changes, and a change to its lines', async ({ page }) => {
  await openSampleApi(page);
  await openSection(page, 'Diff');
  await page.getByRole('tab', { name: 'Operations' }).click();

  await getButton(page, /^GET \/customers\/\{id\}/).click();
  await getChangeRows(page).filter({ hasText: 'Customer.email' }).click();

  await expect(page.getByLabel('Line, removed: "email": { "type": "string" }')).toBeVisible();
});

test.describe('with 2,000 changes', () => {
  test.beforeEach(async ({ page }) => {
    const required = Array.from({ length: 2000 }, (_, index) => `field${index}`);
    await createProject(page, 'Orders');
    await setSchema(page, 'Candidate', JSON.stringify({ required }, null, 2));
    await openSection(page, 'Diff');
    await expect(page.getByText('2,000 changes')).toBeVisible();
  });

  test('only the rows near the screen are rendered', async ({ page }) => {
    await expect(getChangeRows(page).first()).toBeVisible();

    expect(await getChangeRows(page).count()).toBeLessThan(50);
  });

  test('the list beside a change follows Next', async ({ page }) => {
    test.skip(!isSplit(page), 'Only a split window shows both');

    for (let stepCount = 0; stepCount < 12; stepCount++) {
      await getButton(page, 'Next change').click();
    }

    await expect(getChangeRows(page).filter({ hasText: '"field12"' })).toBeInViewport();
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
    await getButton(page, 'Open in schema').click();
    await getButton(page, 'Open candidate').click();
    await expect(page.getByRole('tab', { name: 'Candidate' })).toBeVisible();
    await openSection(page, 'Diff');

    await expect(row).toBeInViewport();
  });
});
