import { getPayloadRow, pastePayload } from '../support/corpus';
import { expect, test } from '../support/fixtures';
import { createProject } from '../support/projects';

test('Check 3: Trailing commas', async ({ page }) => {
  await createProject(page, 'Orders');

  await pastePayload(page, '[1,2,]');

  const row = getPayloadRow(page, 'payload-1.json');
  await expect(row).toContainText('Parse error');
  await expect(row).toContainText('Line 1, column 5 · Trailing comma');
});
