import { expect, test } from '../support/fixtures';
import { seedAmountProject } from '../support/projects';
import { getMatrixRow, runReplay } from '../support/replay';
import { closeSchemaStatus, openSchemaStatus, setSchema } from '../support/schemas';

test('Check 5: Fail closed', async ({ page }) => {
  await seedAmountProject(page);
  await setSchema(
    page,
    'Candidate',
    '{"properties":{"amount":{"type":"number"}},"dependentSchemas":{}}',
  );

  await openSchemaStatus(page);
  await expect(
    page.getByRole('button', { name: 'dependentSchemas at /dependentSchemas.' }),
  ).toBeVisible();

  await closeSchemaStatus(page);
  await runReplay(page);
  for (const fileName of ['paid.json', 'free.json']) {
    await expect(getMatrixRow(page, fileName)).toHaveAccessibleName(
      `${fileName}, Regression. Passes baseline, fails candidate`,
    );
  }
});
