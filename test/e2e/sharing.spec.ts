import { CUSTOMER_PROJECT } from '../support/sharingFixtures';
import { dismissToast, getButton, waitForText } from './support/controls';
import { suspendEngine } from './support/faults';
import { captureDownload, pickFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { closeDetail, leaveProject, openSection } from './support/navigation';
import { openProject } from './support/projects';
import { getVerdictChip, openEvidence, runReplay } from './support/replay';
import { openMinimalExample, openShareCopy } from './support/sharing';

test.beforeEach(({ page }) => openProject(page, CUSTOMER_PROJECT));

async function openBalanceEvidence(page) {
  await openSection(page, 'Replay');
  await runReplay(page);
  await openEvidence(page, 'secret-balance.json');
  await waitForText(page, 'must be >= 0');
}

test('a minimal example is shared with placeholders, under a neutral name', async ({ page }) => {
  await openBalanceEvidence(page);
  await openMinimalExample(page);
  await waitForText(page, 'No original value remains');

  const { name, content } = await captureDownload(getButton(page, 'Share'));

  expect(name).toBe('minimal-example.json');
  expect(JSON.parse(String(content))).toEqual({ email: 'text', balances: { key1: -1 } });
});

test('a minimal example can be cancelled and started again', async ({ page }) => {
  await openBalanceEvidence(page);
  const resumeEngine = await suspendEngine(page);
  await openMinimalExample(page);
  await getButton(page, 'Cancel').click();
  await resumeEngine();

  await getButton(page, 'Start again').click();

  await waitForText(page, 'No original value remains');
});

test('a copy holds no payload data, and opens with the same causes', async ({ page }) => {
  await openShareCopy(page);
  await waitForText(page, '2 examples');
  const copy = await captureDownload(getButton(page, 'Share'));
  await dismissToast(page, 'Shared');
  await closeDetail(page);
  await leaveProject(page);

  await pickFiles(getButton(page, 'Open package'), [copy]);
  await dismissToast(page, 'Opened');
  await openSection(page, 'Replay');
  await runReplay(page);

  expect(String(copy.content)).not.toMatch(/secret/i);
  await expect(getVerdictChip(page, 'Regression')).toHaveText(/2$/);
  await expect(page.getByRole('button', { name: '/balances/key1 must be >= 0: ' })).toBeVisible();
});
