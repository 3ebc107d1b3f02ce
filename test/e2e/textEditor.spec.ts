import type { Page } from '@playwright/test';
import { getButton, getDialogButton, getTab } from './support/controls';
import {
  getEditorContent,
  getEditorFrame,
  getEditorText,
  waitForEditorMessages,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { closeDetail, isCompact, openSection } from './support/navigation';
import { getTreeRow, openPayloadView, showPayloadView } from './support/payloadTree';
import { openProject, openSampleProject } from './support/projects';
import { openEvidence, runReplay } from './support/replay';

const LONG_LINE_TEXT = `{\n    "note": "${'word '.repeat(60)}"\n}`;

async function openPayloadText(page: Page, text: string): Promise<void> {
  await openProject(page, { baseline: '{}', candidate: '{}', payloads: { 'a.json': text } });
  await openPayloadView(page, 'a.json', 'Text');
  await getEditorContent(page).waitFor();
}

function getWrapSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Wrap lines' });
}

function canScrollSideways(page: Page): Promise<boolean> {
  return getEditorFrame(page)
    .locator('.cm-scroller')
    .evaluate(scroller => scroller.scrollWidth > scroller.clientWidth);
}

/** Each input is a text or a history `inputType`. No message from the app can arrive between two. */
function sendInputsInOneTask(page: Page, inputs: string[]): Promise<void> {
  return getEditorContent(page).evaluate((element, allInputs) => {
    for (const input of allInputs) {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', input);
      element.dispatchEvent(
        input.startsWith('history')
          ? new InputEvent('beforeinput', { inputType: input, cancelable: true })
          : new ClipboardEvent('paste', { clipboardData, cancelable: true }),
      );
    }
  }, inputs);
}

test('lines wrap by default on a phone only', async ({ page }) => {
  await openPayloadText(page, LONG_LINE_TEXT);

  await expect.poll(() => canScrollSideways(page)).toBe(!isCompact(page));
});

test('a wrapped row starts two columns after its indentation @phone', async ({ page }) => {
  await openPayloadText(page, LONG_LINE_TEXT);

  const key = await getEditorFrame(page).getByText('"note"').boundingBox();
  const value = await getEditorFrame(page).getByText('"word').boundingBox();

  const columnWidth = key.width / '"note"'.length;
  expect((value.x - key.x) / columnWidth).toBeCloseTo(2, 0);
});

test('wrapping stays off in the next editor @phone', async ({ page }) => {
  await openPayloadText(page, LONG_LINE_TEXT);

  await getWrapSwitch(page).click();
  await closeDetail(page);
  await openPayloadView(page, 'a.json', 'Text');

  await expect.poll(() => canScrollSideways(page)).toBe(true);
});

test('the pointer at the cursor can be copied from an invalid text', async ({ page }) => {
  await openPayloadText(page, '{"items":[1,{"a/b":"value",}]}');
  await getEditorFrame(page).getByText('"value"').click();

  await getButton(page, 'Copy pointer /items/1/a~1b').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('/items/1/a~1b');
});

test.describe('arrow keys @phone', () => {
  for (const [directions, expectedText] of [
    [['down', 'right', 'right'], '[\r\n12x\r\n]'],
    [['right', 'right'], '[\r\nx12\r\n]'],
    [['down', 'down', 'up', 'left'], '[x\r\n12\r\n]'],
  ]) {
    test(`move the cursor ${directions.join(', ')}`, async ({ page }) => {
      await openPayloadText(page, '[\r\n12\r\n]');
      await getEditorContent(page).press('ControlOrMeta+Home');

      for (const direction of directions) {
        await getButton(page, `Cursor ${direction}`).click();
      }
      await waitForEditorMessages(page);
      await page.keyboard.type('x');

      expect(await getEditorText(page)).toBe(expectedText);
    });
  }

  test('repeat while they are held', async ({ page }) => {
    await openPayloadText(page, '[0,1,2,3]');
    await getEditorContent(page).press('ControlOrMeta+Home');

    await getButton(page, 'Cursor right').hover();
    await page.mouse.down();
    await page.waitForTimeout(2500);
    await page.mouse.up();
    await page.keyboard.type(' ');

    expect(await getEditorText(page)).toBe('[0,1,2,3] ');
  });
});

test.describe('Replace @phone', () => {
  const TEXT = '["eur",\r\n"EUR","eur"]';

  async function fillReplaceFields(page: Page, replacementText: string): Promise<void> {
    await openPayloadText(page, TEXT);
    await getButton(page, 'Find').click();
    await getEditorFrame(page).getByLabel('Find in text').fill('eur');
    await getEditorFrame(page).getByText('1/3').waitFor();
    await getEditorFrame(page).getByLabel('Show replace').click();
    await getEditorFrame(page).getByLabel('Replace with').fill(replacementText);
  }

  test('changes the selected match to the literal text', async ({ page }) => {
    await fillReplaceFields(page, '$&\\n');

    await getEditorFrame(page).getByLabel('Replace', { exact: true }).click();

    expect(await getEditorText(page)).toBe('["$&\\n",\r\n"EUR","eur"]');
  });

  test('All follows Match case', async ({ page }) => {
    await fillReplaceFields(page, 'usd');

    await getEditorFrame(page).getByLabel('Match case').click();
    await getEditorFrame(page).getByLabel('Replace all').click();

    expect(await getEditorText(page)).toBe('["usd",\r\n"EUR","usd"]');
  });

  test('All is reverted by one Undo', async ({ page }) => {
    await fillReplaceFields(page, 'usd');
    await getEditorFrame(page).getByLabel('Replace all').click();
    await getEditorFrame(page).getByText('Replaced 3 matches.').waitFor();

    await getButton(page, 'Undo').click();

    await expect.poll(() => getEditorText(page)).toBe(TEXT);
  });
});

test('the Undo shortcut reverts the keystrokes since the cursor moved @phone', async ({ page }) => {
  await openPayloadText(page, '[1]');
  await getEditorContent(page).press('ControlOrMeta+End');
  await page.keyboard.insertText('a');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('bc');

  await page.keyboard.press('ControlOrMeta+z');

  await expect(getEditorContent(page)).toHaveText('[1]a');
});

for (const [title, inputs, expectedText] of [
  ['Undo', ['ab', 'historyUndo', 'x', 'y'], '[1]xy'],
  ['Redo', ['ab', 'historyUndo', 'historyRedo', 'x'], '[1]abx'],
  ['an Undo without a step', ['historyUndo', 'x'], '[1]x'],
]) {
  test(`keys typed before the result of ${title} are saved @phone`, async ({ page }) => {
    await openPayloadText(page, '[1]');
    await getEditorContent(page).press('ControlOrMeta+End');

    await sendInputsInOneTask(page, inputs);

    await expect(getEditorContent(page)).toHaveText(expectedText);
    await getButton(page, 'Save').click();
    await closeDetail(page);
    await openPayloadView(page, 'a.json', 'Text');
    await expect(getEditorContent(page)).toHaveText(expectedText);
  });
}

test('a read-only text has Find without Replace @phone', async ({ page }) => {
  await openSampleProject(page);
  await openSection(page, 'Reports');
  await getTab(page, 'JSON').click();
  await getEditorContent(page).waitFor();

  await getButton(page, 'Find').click();

  await expect(getEditorFrame(page).getByLabel('Find in text')).toBeVisible();
  await expect(getEditorFrame(page).getByLabel('Show replace')).toBeHidden();
});

test('the end of a wrapped minified text has syntax colors @phone', async ({ page }) => {
  await openPayloadText(page, JSON.stringify([...Array(50_000).fill(1), 'last']));

  await getEditorContent(page).press('ControlOrMeta+End');

  await expect(getEditorFrame(page).locator('.token-string')).toBeInViewport();
});

test('the evidence of a minified payload marks the failing value in view', async ({ page }) => {
  const items = Array.from({ length: 20_000 }, (_, index) => ({ n: index === 7000 ? 0.5 : 1 }));
  await openProject(page, {
    baseline: '{}',
    candidate: '{"items":{"properties":{"n":{"type":"integer"}}}}',
    payloads: { 'a.json': JSON.stringify(items) },
  });
  await runReplay(page);

  await openEvidence(page, 'a.json');

  const fault = page.getByText('"n":0.5', { exact: true });
  await expect(fault).toHaveCSS('text-decoration-line', 'underline');
  await expect(fault).toBeInViewport({ ratio: 1 });
});

test.describe('after an edit in the tree and typing in the text @phone', () => {
  test.beforeEach(async ({ page }) => {
    await openPayloadText(page, '{"a":1, "b":2}');
    await showPayloadView(page, 'Tree');
    await getTreeRow(page, 'b, 2').click();
    await page.getByRole('textbox', { name: 'Value' }).fill('2.50');
    await getDialogButton(page, 'Done').click();
    await showPayloadView(page, 'Text');
    await expect(getEditorContent(page)).toContainText('2.50');
    await getEditorContent(page).press('ControlOrMeta+End');
    await page.keyboard.type(' ');
    await getEditorContent(page).blur();
  });

  test('Undo in the text reverts both', async ({ page }) => {
    await getButton(page, 'Undo').click();
    await getButton(page, 'Undo').click();

    await expect.poll(() => getEditorText(page)).toBe('{"a":1, "b":2}');
  });

  test('Undo in the tree reverts only the typing', async ({ page }) => {
    await showPayloadView(page, 'Tree');

    await getButton(page, 'Undo').click();

    await showPayloadView(page, 'Text');
    await expect.poll(() => getEditorText(page)).toBe('{"a":1, "b":2.50}');
  });
});
