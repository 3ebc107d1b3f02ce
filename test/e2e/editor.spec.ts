import type { Page } from '@playwright/test';
import { getButton } from './support/controls';
import { getPayloadRow, importFiles, openAddMenu } from './support/corpus';
import { getEditorContent, getEditorFrame, getEditorText, setEditorText } from './support/editor';
import {
  failNextAnalysisWorker,
  failNextEditorScript,
  prependWorkerScript,
} from './support/editorFaults';
import { expect, test } from './support/fixtures';
import { closeDetail, openSection } from './support/navigation';
import { openPatchEditor } from './support/patch';
import { openPayloadView } from './support/payloadTree';
import { createProject } from './support/projects';

const PORTRAIT = { width: 834, height: 1194 };
const LANDSCAPE = { width: 1194, height: 834 };
/** Longer than the page's delays before it checks the text and reports its view state. */
const SETTLE_MS = 700;

test.beforeEach(async ({ page }) => {
  await createProject(page, 'Orders');
});

async function openPayload(page: Page, content: string): Promise<void> {
  await importFiles(page, [{ name: 'a.json', content }]);
  await openPayloadView(page, 'a.json', 'Text');
}

function getErrorBar(page: Page) {
  return page.getByRole('button', { name: /^\W*Line \d+, column \d+ · / });
}

async function tapErrorBar(page: Page): Promise<void> {
  await getErrorBar(page).click();
  await expect(getEditorContent(page)).toBeFocused();
}

test('removing comments and trailing commas keeps the line endings @phone', async ({ page }) => {
  await openPayload(page, '[\r\n1.10, // Note\n]\r');

  await getButton(page, 'Remove comments and trailing commas').click();

  await expect.poll(() => getEditorText(page)).toBe('[\r\n1.10 \n]\r');
});

test.describe('after a tap on the error @phone', () => {
  for (const [cause, text, expectedText] of [
    ['a trailing comma', '{"a":1,}', '{"a":1}'],
    ['a BOM', '\uFEFF12', '12'],
    ['a CRLF in a string', '["a\r\nb"]', '["ab"]'],
  ]) {
    test(`Backspace deletes ${cause}`, async ({ page }) => {
      await openPayload(page, text);

      await tapErrorBar(page);
      await page.keyboard.press('Backspace');

      expect(await getEditorText(page)).toBe(expectedText);
    });
  }

  test('a missing comma can be typed', async ({ page }) => {
    await openPayload(page, '["a" "b"]');

    await tapErrorBar(page);
    await page.keyboard.type(',');

    expect(await getEditorText(page)).toBe('["a" ,"b"]');
  });
});

test.describe('rotating @phone', () => {
  async function rotateToLandscape(page: Page): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    await page.setViewportSize(LANDSCAPE);
    await getButton(page, 'Save package').waitFor();
    await expect(page.locator('iframe')).toHaveCount(1);
  }

  /** Types at offset 1 and leaves the cursor after it. */
  async function typeAndRotate(page: Page, text: string): Promise<void> {
    await getEditorContent(page).press('ControlOrMeta+Home');
    await page.keyboard.press('ArrowRight');
    await page.keyboard.type(text);
    await rotateToLandscape(page);
  }

  test.beforeEach(({ page }) => page.setViewportSize(PORTRAIT));

  test('keeps the cursor of a payload', async ({ page }) => {
    await openPayload(page, '[1]');

    await typeAndRotate(page, '23');

    await expect(page.getByText('Ln 1, Col 4')).toBeVisible();
  });

  test('keeps the undo history of a payload', async ({ page }) => {
    await openPayload(page, '[1,\r\n2]');
    await typeAndRotate(page, '23');

    await getButton(page, 'Undo').click();

    await expect.poll(() => getEditorText(page)).toBe('[1,\r\n2]');
  });

  test('keeps the edits that follow a large deletion', async ({ page }) => {
    await openPayload(page, JSON.stringify(Array(200_000).fill('abcdefgh'), null, 1));
    await setEditorText(page, '[1]');
    await page.waitForTimeout(SETTLE_MS);
    await typeAndRotate(page, '23');

    await getButton(page, 'Undo').click();

    await expect.poll(() => getEditorText(page)).toBe('[1]');
  });

  test('keeps the value that Evidence marked', async ({ page }) => {
    await openPayload(page, '[1,]');
    await closeDetail(page);
    await getButton(page, 'Replay').click();
    await getPayloadRow(page, 'a.json').click();
    await getButton(page, /Trailing comma/).click();
    await expect(getEditorFrame(page).locator('.range-revealed')).toHaveText(',');

    await rotateToLandscape(page);

    await expect(getEditorFrame(page).locator('.range-revealed')).toHaveText(',');
  });

  test('keeps the undo history of a schema', async ({ page }) => {
    await openSection(page, 'Schema Bay');
    await typeAndRotate(page, ' ');

    await getButton(page, 'Undo').click();

    await expect.poll(() => getEditorText(page)).toBe('{}');
  });
});

test.describe('an empty payload @phone', () => {
  test('shows no error while it is new', async ({ page }) => {
    await (await openAddMenu(page, 'New payload')).click();

    await getEditorContent(page).waitFor();
    await page.waitForTimeout(SETTLE_MS);

    await expect(getErrorBar(page)).toBeHidden();
    await expect(getEditorFrame(page).locator('.line-error')).toHaveCount(0);
  });

  test('is stored as a parse error at 1:1', async ({ page }) => {
    await (await openAddMenu(page, 'New payload')).click();

    await getButton(page, 'Save').click();

    await expect(getErrorBar(page)).toContainText('Line 1, column 1 · The text is empty');
  });
});

test.describe('without the built-ins that Safari 15.1 lacks @phone', () => {
  const DELETION_SCRIPT = [
    'Object.hasOwn',
    'Object.groupBy',
    'Map.groupBy',
    'Promise.withResolvers',
    'self.structuredClone',
    ...['at', 'isWellFormed', 'toWellFormed'].map(name => `String.prototype.${name}`),
    ...['at', 'findLast', 'findLastIndex', 'toReversed', 'toSorted', 'toSpliced', 'with'].map(
      name => `Array.prototype.${name}`,
    ),
  ]
    .map(name => `delete ${name};`)
    .join('');

  test.beforeEach(async ({ page }) => {
    await page.addInitScript(`if (window !== window.top) { ${DELETION_SCRIPT} }`);
    await prependWorkerScript(page, DELETION_SCRIPT);
  });

  test('the error bar names a duplicate key', async ({ page }) => {
    await openPayload(page, '{"a":1,"a":2}');

    await expect(getErrorBar(page)).toContainText('Duplicate key "a"');
  });

  test('Format indents the text', async ({ page }) => {
    await openPayload(page, '{"a":1}');
    await getEditorContent(page).waitFor();

    await getButton(page, 'Format').click();

    await expect.poll(() => getEditorText(page)).toContain('{\n  "a": 1\n}');
  });

  test('Find wraps to the first match', async ({ page }) => {
    await openPayload(page, '{"a":1}');
    await getEditorContent(page).press('ControlOrMeta+End');

    await page.keyboard.press('ControlOrMeta+f');
    await getEditorFrame(page).getByLabel('Find in text').fill('a');

    await expect(getEditorFrame(page).getByText('1/1')).toBeVisible();
  });

  test('the patch editor names an invalid operation', async ({ page }) => {
    await importFiles(page, [{ name: 'a.json', content: '{}' }]);
    await openPatchEditor(page);

    await setEditorText(page, '[{"op":"rename","path":"/a"}]');

    await expect(getErrorBar(page)).toContainText('"op" must be add, remove');
  });
});

test('a failed analysis worker is reported, and Restart recovers @phone', async ({ page }) => {
  await failNextAnalysisWorker(page);
  await openPayload(page, '[1,]');
  await expect(page.getByText('Checking has stopped.')).toBeVisible();

  await getButton(page, 'Restart').click();

  await expect(getErrorBar(page)).toContainText('Trailing comma');
});

test('an editor that cannot start says so @phone', async ({ page }) => {
  await failNextEditorScript(page);

  await openPayload(page, '[1]');

  await expect(page.getByText('The editor could not start.')).toBeVisible();
});
