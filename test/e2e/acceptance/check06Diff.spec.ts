import { getChangeRows } from '../support/diff';
import { expect, test } from '../support/fixtures';
import { openSection } from '../support/navigation';
import { seedAmountProject } from '../support/projects';

test('Check 6: Diff', async ({ page }) => {
  await seedAmountProject(page);

  await openSection(page, 'Diff');

  await expect(page.getByRole('heading', { name: 'Constraint' })).toBeVisible();
  const rows = getChangeRows(page);
  await expect(rows).toHaveCount(1);
  await expect(rows.getByText('/properties/amount', { exact: true })).toBeVisible();
  await expect(rows.getByText('Tighten', { exact: true })).toBeVisible();
});
