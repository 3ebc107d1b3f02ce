import { expect, test } from '../support/fixtures';
import { seedAmountProject } from '../support/projects';
import { getMatrixRow, openEvidence, runReplay } from '../support/replay';

test('Check 4: Regression', async ({ page }) => {
  await seedAmountProject(page);

  await runReplay(page);

  await expect(getMatrixRow(page, 'paid.json')).toContainText('Stable');
  await expect(getMatrixRow(page, 'free.json')).toContainText('Regression');
  await openEvidence(page, 'free.json');
  const error = page.getByRole('button', { name: 'exclusiveMinimum must be > 0' });
  await expect(error.getByText('/amount', { exact: true })).toBeVisible();
  await expect(error.getByText('exclusiveMinimum', { exact: true })).toBeVisible();
});
