import { expect, test } from '../support/fixtures';
import { closeDetail } from '../support/navigation';
import { applyDryRun, dryRunPatch, readPayloadText } from '../support/patch';
import { seedAmountProject } from '../support/projects';

const PATCH_TEXT =
  '[{"op":"test","path":"/amount","value":99},{"op":"replace","path":"/amount","value":10}]';

test('Check 8: Failed test', async ({ page }) => {
  await seedAmountProject(page);

  await dryRunPatch(page, PATCH_TEXT, 'free.json');
  await applyDryRun(page);

  await expect(page.getByRole('heading', { name: 'Failed at index 0' })).toBeVisible();
  await closeDetail(page);
  expect(await readPayloadText(page, 'free.json')).toBe('{"amount":0}');
});
