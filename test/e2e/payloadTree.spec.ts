import { createDeepPayloadText } from '../support/payloadTreeFixtures';
import { getButton, getDialogButton, scrollUntilVisible } from './support/controls';
import { getPayloadRow } from './support/corpus';
import { getEditorText } from './support/editor';
import { expect, test } from './support/fixtures';
import { getTreeRow, openPayloadView, searchTree, showPayloadView } from './support/payloadTree';
import { openProject } from './support/projects';

function createProjectWith(text: string) {
  return { baseline: '{}', candidate: '{"type":"object"}', payloads: { 'a.json': text } };
}

test('a value five levels deep in a minified 200 KB payload is changed in at most eight taps', async ({
  page,
}) => {
  const text = createDeepPayloadText();
  expect(text.length).toBeGreaterThan(200_000);
  await page.setViewportSize({ width: 390, height: 844 });
  await openProject(page, createProjectWith(text));
  const clicks = await page.evaluateHandle(() => {
    const events: Event[] = [];
    window.addEventListener('click', event => events.push(event), { capture: true });
    return events;
  });

  await getPayloadRow(page, 'a.json').click();
  await getButton(page, 'Search').click();
  await page.keyboard.type('EH987-');
  await expect(getTreeRow(page, 'postcode, "EH987-ZQ"')).toBeInViewport();
  await getTreeRow(page, 'postcode, "EH987-ZQ"').click();
  await page.getByRole('textbox', { name: 'Value' }).click();
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type('G1 1AA');
  await getDialogButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();

  expect(await clicks.evaluate(events => events.length)).toBeLessThanOrEqual(8);
  await showPayloadView(page, 'Text');
  await expect
    .poll(() => getEditorText(page, 'Payload text'))
    .toBe(text.replace('"EH987-ZQ"', '"G1 1AA"'));
});

test('the last of 100,000 items is reached through its ranges', async ({ page }) => {
  const list = Array.from({ length: 100_000 }, (_, index) => index * 2);
  await openProject(page, createProjectWith(JSON.stringify({ list })));
  await openPayloadView(page, 'a.json', 'Tree');

  await getTreeRow(page, 'list').click();
  for (const name of ['99,000 to 99,999', '99,900 to 99,999']) {
    await scrollUntilVisible(getTreeRow(page, name));
    await getTreeRow(page, name).click();
  }
  await scrollUntilVisible(getTreeRow(page, 'Item 99999'));

  await expect(getTreeRow(page, 'Item 99999, 199998')).toBeInViewport();
});

test('the breadcrumb follows the scroll position', async ({ page }) => {
  await openProject(page, createProjectWith(createDeepPayloadText()));
  await openPayloadView(page, 'a.json', 'Tree');
  await getButton(page, 'Search').click();
  await searchTree(page, '/orders/550/shipping/address/city');
  await expect(getButton(page, 'Go to address')).toBeVisible();

  await getTreeRow(page, 'city').hover();
  await page.mouse.wheel(0, 1500);

  await expect(page.getByRole('navigation', { name: 'Path' }).getByRole('button')).toHaveText([
    'root',
    'orders',
  ]);
});
