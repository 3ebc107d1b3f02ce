import { createLongSchemaText } from '../support/schemaOutlineFixtures';
import { getButton, getDialogButton, getTab } from './support/controls';
import { getEditorText } from './support/editor';
import { expect, test } from './support/fixtures';
import { openProject } from './support/projects';
import { getOutlineRow, openSchema, showSchemaView } from './support/schemas';

test(
  'a field of a 3,000-line schema becomes required in seven taps and a search term',
  { tag: '@phone' },
  async ({ page }) => {
    const text = createLongSchemaText(15);
    expect(text.split('\n').length).toBeGreaterThan(3000);
    await openProject(page, { baseline: text, candidate: text });

    await getTab(page, 'Schema Bay').tap();
    await getTab(page, 'Candidate').tap();
    await page.getByRole('searchbox', { name: 'Find a field' }).tap();
    await page.keyboard.type('setting11_37');
    await getOutlineRow(page, 'section11.setting11_37').tap();
    await page.getByRole('switch', { name: 'Required' }).tap();
    await getDialogButton(page, 'Done').tap();
    await getButton(page, 'Save').tap();

    await expect(getButton(page, 'Save')).toBeHidden();
    await showSchemaView(page, 'Text');
    expect(await getEditorText(page, 'Candidate schema')).toBe(
      text.replace('"setting11_0"\n', '"setting11_0",\n        "setting11_37"\n'),
    );
  },
);

test('Show in outline scrolls to a search result', async ({ page }) => {
  const text = createLongSchemaText(15);
  await openProject(page, { baseline: text, candidate: text });
  await openSchema(page, 'Candidate');
  await showSchemaView(page, 'Outline');
  await page.getByRole('searchbox').fill('setting11_37');
  await getOutlineRow(page, 'section11.setting11_37').click();

  await getButton(page, 'Show in outline').click();

  await expect(getOutlineRow(page, 'setting11_37')).toBeInViewport();
});
