import { createHash } from 'node:crypto';
import { AMOUNT_CANDIDATE } from '../../support/orderFixtures';
import { getDialogButton } from '../support/controls';
import { getEditorText } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { openSection } from '../support/navigation';
import { seedAmountProject } from '../support/projects';
import { getMatrixRow, openEvidence, runReplay } from '../support/replay';
import { openSchemaText, setSchema } from '../support/schemas';
import { createSnapshot } from '../support/snapshots';

test('Check 9: Snapshots', async ({ page }) => {
  const shaPrefix = createHash('sha256').update(AMOUNT_CANDIDATE).digest('hex').slice(0, 8);
  const fingerprint = page.getByRole('button', { name: `Copy Candidate fingerprint ${shaPrefix}` });
  await seedAmountProject(page);
  await createSnapshot(page, 'v1');
  await setSchema(page, 'Candidate', 'true');
  await openSection(page, 'Replay');
  await runReplay(page);
  await expect(getMatrixRow(page, 'free.json')).toHaveAccessibleName(/Stable/);

  await openSection(page, 'Snapshots');
  await expect(fingerprint).toBeVisible();
  await page.getByRole('button', { name: 'Restore & replay v1' }).click();
  await getDialogButton(page, 'Restore & replay').click();

  await expect(getMatrixRow(page, 'free.json')).toHaveAccessibleName(/Regression/);
  await openSchemaText(page, 'Candidate');
  await expect.poll(() => getEditorText(page, 'Candidate schema')).toBe(AMOUNT_CANDIDATE);
  await openSection(page, 'Replay');
  await openEvidence(page, 'free.json');
  await expect(fingerprint).toBeVisible();
});
