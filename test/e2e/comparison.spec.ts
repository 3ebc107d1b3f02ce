import { API_BASELINE, API_CANDIDATE, ORDER_TRAFFIC } from '../support/descriptionFileFixtures';
import {
  ORDER_CAPTURE,
  PUBLISHED_BASELINE,
  PUBLISHED_CANDIDATE,
} from '../support/schemaFileFixtures';
import { getButton } from './support/controls';
import { pickFiles } from './support/files';
import { expect, test } from './support/fixtures';

/** Returns the function that reads the number of taps since this call. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerup', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

test('two published schemas and a capture give a verdict in five taps', async ({ page }) => {
  const getTapCount = await countTaps(page);

  await getButton(page, 'Compare two versions').click();
  await pickFiles(getButton(page, 'Choose the baseline'), [PUBLISHED_BASELINE]);
  await pickFiles(getButton(page, 'Choose the candidate'), [PUBLISHED_CANDIDATE]);
  await pickFiles(getButton(page, 'Add payloads'), [ORDER_CAPTURE]);
  await getButton(page, 'Compare').click();

  await expect(page.getByRole('heading', { name: '1 payload would break' })).toBeVisible();
  expect(await getTapCount()).toBe(5);
});

test('two descriptions and traffic give the outcome of a whole API in five taps', async ({
  page,
}) => {
  const getTapCount = await countTaps(page);

  await getButton(page, 'Compare two versions').click();
  await pickFiles(getButton(page, 'Choose the baseline'), [API_BASELINE]);
  await pickFiles(getButton(page, 'Choose the candidate'), [API_CANDIDATE]);
  await pickFiles(getButton(page, 'Add traffic'), [ORDER_TRAFFIC]);
  await expect(page.getByText('3 match 2 operations. 3 match none.')).toBeVisible();
  await getButton(page, 'Compare').click();

  await expect(page.getByRole('heading', { name: /1 breaking change/ })).toBeVisible();
  expect(await getTapCount()).toBe(5);
});
