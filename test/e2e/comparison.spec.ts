import {
  ORDER_CAPTURE,
  PUBLISHED_BASELINE,
  PUBLISHED_CANDIDATE,
} from '../support/schemaFileFixtures';
import { getButton } from './support/controls';
import { pickFiles } from './support/files';
import { expect, test } from './support/fixtures';

test('two published schemas and a capture give a verdict in five taps', async ({ page }) => {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerup', () => (window.tapCount += 1), { capture: true });
  });

  await getButton(page, 'Compare two versions').click();
  await pickFiles(getButton(page, 'Choose the baseline'), [PUBLISHED_BASELINE]);
  await pickFiles(getButton(page, 'Choose the candidate'), [PUBLISHED_CANDIDATE]);
  await pickFiles(getButton(page, 'Add payloads'), [ORDER_CAPTURE]);
  await getButton(page, 'Compare').click();

  await expect(page.getByRole('heading', { name: '1 payload would break' })).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(5);
});
