import type { Page } from '@playwright/test';
import { dismissToast, getButton, getDialogButton, waitForText } from './support/controls';
import { closeChange, openChange } from './support/diff';
import { expect, reloadApp, test } from './support/fixtures';
import { replayCandidate, startPromotion } from './support/history';
import { openSection } from './support/navigation';
import { openProject } from './support/projects';
import { getVerdictChip, runReplay } from './support/replay';

function formatOrderSchema(amount, sku) {
  return JSON.stringify({
    properties: { amount: { type: 'number', ...amount }, sku: { type: 'string', ...sku } },
  });
}

async function restartInProject(page: Page) {
  await reloadApp(page);
  await getButton(page, /^Orders/).click();
}

test(
  'a review takes three rounds, with a restart between them',
  { tag: '@phone' },
  async ({ page }) => {
    await test.step('round 1 finds two breaks', async () => {
      await openProject(page, {
        baseline: formatOrderSchema({}, {}),
        candidate: formatOrderSchema({ minimum: 1 }, { maxLength: 8 }),
        payloads: {
          'free.json': '{"amount":0}',
          'bundle.json': '{"amount":30,"sku":"BUNDLE-2027"}',
          'paid.json': '{"amount":12}',
        },
      });
      await runReplay(page);
      await waitForText(page, '2 payloads would break');
    });

    await test.step('round 2 fixes one and accepts the other', async () => {
      await restartInProject(page);
      await replayCandidate(page, formatOrderSchema({ minimum: 1 }, {}));
      await waitForText(page, '1 payload would break');
      await expect(getButton(page, 'Show 1 fixed regression')).toBeVisible();
      await openSection(page, 'Diff');
      await openChange(page, 'amount');
      await getButton(page, 'Accept this change').click();
      await page.getByLabel('Reason (optional)').fill('Free orders ended in May');
      await getDialogButton(page, 'Accept').click();
      await waitForText(page, 'Accepted just now');
      await closeChange(page);
    });

    await test.step('round 3 keeps the acceptance and the verdict', async () => {
      await restartInProject(page);
      await runReplay(page);
      await waitForText(page, 'Nothing left to decide');
      await expect(getVerdictChip(page, 'Regression')).toHaveText(/1$/);
    });

    await test.step('the summary is copied', async () => {
      await openSection(page, 'Reports');
      await getButton(page, 'Copy as Markdown').click();
      await dismissToast(page, 'Summary copied');
      const summary = await page.evaluate(() => navigator.clipboard.readText());
      expect(summary).toContain('Nothing left to decide\n\n**1 breaking change, accepted.**');
      expect(summary).toContain('breaks 1 payload · **Accepted:** Free orders ended in May');
    });

    await test.step('the candidate is promoted, and a snapshot keeps the decision', async () => {
      await startPromotion(page);
      await getDialogButton(page, 'Make baseline').click();
      await dismissToast(page, 'The candidate is now the baseline');
      await restartInProject(page);
      await openSection(page, 'Diff');
      await waitForText(page, 'Schemas are structurally identical');
      await openSection(page, 'Snapshots');
      await waitForText(page, '1 breaking change, accepted');
    });
  },
);
