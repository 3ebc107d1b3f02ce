import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { dismissToast, getButton, getDialogButton, waitForText } from './support/controls';
import { expect, reloadApp, test } from './support/fixtures';
import { openLatestRun, replayCandidate, startPromotion } from './support/history';
import { openSection } from './support/navigation';
import { openProject } from './support/projects';
import { getMatrixRow, runReplay } from './support/replay';

/** It fixes `free.json` and breaks `paid.json`. */
const SECOND_CANDIDATE = '{"properties":{"amount":{"type":"number","maximum":1}}}';

test.beforeEach(async ({ page }) => {
  await openProject(page, AMOUNT_PROJECT);
  await runReplay(page);
});

test('after a restart, the fixed count leads to its payloads and nowhere else', async ({
  page,
}) => {
  await replayCandidate(page, SECOND_CANDIDATE);
  await reloadApp(page);
  await getButton(page, /^Orders/).click();
  await openSection(page, 'Replay');

  await getButton(page, 'Show 1 fixed regression').click();

  await expect(getMatrixRow(page, 'free.json')).toBeVisible();
  await expect(getMatrixRow(page, 'paid.json')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Latest replay' })).toBeHidden();
});

test('the history leads to the verdicts of an earlier replay', async ({ page }) => {
  await replayCandidate(page, AMOUNT_PROJECT.baseline);
  await openLatestRun(page);

  await getButton(page, 'History').click();
  await getButton(page, /1 payload would break/).click();

  await expect(page.getByRole('heading', { name: 'Regression · 1' })).toBeVisible();
});

test("a promotion's snapshot keeps the outcome and lists the promoted changes", async ({
  page,
}) => {
  await startPromotion(page);
  await getDialogButton(page, 'Make baseline').click();
  await dismissToast(page, 'The candidate is now the baseline');

  await openSection(page, 'Snapshots');
  await waitForText(page, '1 payload would break');
  await getButton(page, 'Compare Before new baseline with today’s candidate').click();
  await page.getByRole('tab', { name: 'Its baseline' }).click();

  await waitForText(page, 'Minimum set to 0, exclusive');
});
