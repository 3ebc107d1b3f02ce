import type { Locator, Page } from '@playwright/test';
import { AMOUNT_BASELINE, AMOUNT_PROJECT } from '../support/orderFixtures';
import { getButton, getDialogButton, getTab, getToast } from './support/controls';
import { getEditorContent } from './support/editor';
import { captureDownload, pickFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { createPackage } from './support/projects';
import { getMatrixRow } from './support/replay';

// The other steps in support/ use the mouse and key combinations, so these tests have their own.

const CAPTURE = { name: 'orders.jsonl', content: '{"amount":5}\n{"amount":0}\n' };

async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).last().tap();
}

/** Deletes `deletedCount` characters at the end of the editor's text and types `text` there. */
async function typeAtEnd(editor: Locator, deletedCount: number, text: string): Promise<void> {
  const { keyboard } = editor.page();
  const { width, height } = await editor.boundingBox();
  await editor.tap({ position: { x: Math.min(width, 300) - 4, y: height - 4 } });
  for (let index = 0; index < deletedCount; index += 1) {
    await keyboard.press('Backspace');
  }
  await keyboard.insertText(text);
  await tapButton(editor.page(), 'Hide keyboard');
}

async function openAmountProject(page: Page, changes: object): Promise<void> {
  const packageFile = createPackage({ ...AMOUNT_PROJECT, ...changes });
  await pickFiles(getButton(page, 'Open package'), [packageFile], 'tap');
  await getToast(page, 'Opened').tap();
}

test.describe('with touch alone', { tag: '@phone' }, () => {
  test('a contract owner learns which payload an edited candidate breaks', async ({ page }) => {
    await openAmountProject(page, { candidate: AMOUNT_BASELINE });

    await getTab(page, 'Schema Bay').tap();
    await getTab(page, 'Candidate').tap();
    await getTab(page, 'Text').tap();
    await typeAtEnd(getEditorContent(page, 'Candidate schema'), 3, ',"minimum":1}}}');
    await tapButton(page, 'Save');
    await getTab(page, 'Replay').tap();
    await tapButton(page, 'Replay 2 payloads');

    await expect(getMatrixRow(page, 'free.json')).toContainText('Regression');
    await expect(getMatrixRow(page, 'paid.json')).toContainText('Stable');
  });

  test('an integration engineer imports a capture, reads evidence and exports a report', async ({
    page,
  }) => {
    await openAmountProject(page, { payloads: {} });

    await tapButton(page, 'Add payloads');
    await pickFiles(getDialogButton(page, 'Import a capture'), [CAPTURE], 'tap');
    await tapButton(page, 'Import 2 payloads');
    await getTab(page, 'Replay').tap();
    await tapButton(page, 'Replay 2 payloads');
    await getMatrixRow(page, 'orders-line-2.json').tap();
    await expect(page.getByRole('button', { name: 'exclusiveMinimum must be > 0' })).toContainText(
      '/amount',
    );
    await tapButton(page, 'Back');
    await tapButton(page, 'More actions');
    await getDialogButton(page, 'Export report').tap();
    const report = await captureDownload(getButton(page, 'Export'), 'tap');

    expect(report.content.toString()).toContain('orders-line-2.json');
  });

  test('a data migrator applies a patch and rolls it back', async ({ page }) => {
    await openAmountProject(page, {});

    await getTab(page, 'More').tap();
    await tapButton(page, 'Patch Lab');
    await getTab(page, 'JSON Patch').tap();
    await typeAtEnd(
      getEditorContent(page, 'Patch editor'),
      4,
      '[{"op":"add","path":"/version","value":2}]',
    );
    await tapButton(page, /^Targets:/);
    await page.getByRole('checkbox', { name: 'All payloads' }).tap();
    await tapButton(page, 'Done');
    await tapButton(page, 'Dry run');
    await tapButton(page, 'Apply to 2 payloads');
    await expect(page.getByRole('heading', { name: 'Applied to 2 payloads' })).toBeVisible();
    await tapButton(page, 'Apply inverse');
    await tapButton(page, 'Revert');

    await expect(page.getByRole('heading', { name: 'Reverted 2 payloads' })).toBeVisible();
  });
});
