import { getPayloadRow, pastePayload } from '../support/corpus';
import { expect, test } from '../support/fixtures';
import { createProject } from '../support/projects';

test('Check 2: Duplicate keys', async ({ page }) => {
  await createProject(page, 'Orders');

  await pastePayload(page, '{"a":1,"a":2}');

  const row = getPayloadRow(page, 'payload-1.json');
  await expect(row).toContainText('Parse error');
  await expect(row).toContainText('Line 1, column 10 · Duplicate key "a"');
});
