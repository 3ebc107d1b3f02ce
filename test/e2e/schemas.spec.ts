import { strToU8, zipSync } from 'fflate';
import { dismissToast } from './support/controls';
import { getEditorFrame, getEditorText, setEditorText } from './support/editor';
import { pickFiles } from './support/files';
import { expect, reloadApp, test } from './support/fixtures';
import { runMenuAction } from './support/navigation';
import { createProject } from './support/projects';
import {
  acceptFullProfile,
  importSchemaFile,
  openSchema,
  openSchemaStatus,
  pickSchemaFiles,
  setSchema,
  showSchemaView,
} from './support/schemas';

const OBJECT = '{"type":"object"}';
const ARRAY = '{"type":"array"}';

test.beforeEach(({ page }) => createProject(page, 'Orders'));

test('a side keeps its undo history while the other side is shown', async ({ page }) => {
  await importSchemaFile(page, 'Baseline', { name: 'order.json', content: OBJECT });
  await openSchema(page, 'Candidate');
  await openSchema(page, 'Baseline');

  await page.getByRole('button', { name: 'Undo' }).click();

  await showSchemaView(page, 'Text');
  expect(await getEditorText(page)).toBe('{}');
});

test('a swapped draft is on its new side after a restart', async ({ page }) => {
  await setSchema(page, 'Baseline', OBJECT);
  await setEditorText(page, ARRAY);
  await runMenuAction(page, 'Swap');
  await dismissToast(page, 'Swapped');

  await reloadApp(page);
  await page.getByRole('button', { name: /^Orders/ }).click();
  await openSchema(page, 'Candidate');

  expect(await getEditorText(page, 'Candidate schema')).toBe(ARRAY);
});

test('an unsupported keyword scrolls the editor to its line', async ({ page }) => {
  const schema = { enum: Array.from({ length: 500 }, (_, index) => index), minProperties: 1 };
  await pickSchemaFiles(page, 'Candidate', [
    { name: 'order.json', content: JSON.stringify(schema, null, 2) },
  ]);
  await page.getByRole('switch', { name: 'Full JSON Schema' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await dismissToast(page, 'Imported');

  await openSchemaStatus(page);
  await page.getByRole('button', { name: 'minProperties at /minProperties' }).click();

  await expect(getEditorFrame(page).getByText('"minProperties"')).toBeInViewport();
});

test('the offer of the full profile makes a draft-07 schema compile', async ({ page }) => {
  await setSchema(
    page,
    'Baseline',
    '{"$schema":"http://json-schema.org/draft-07/schema#","format":"email"}',
  );

  await acceptFullProfile(page);

  await expect(
    page
      .getByText(/Draft 7/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test('a zip is bundled once its missing file has been added', async ({ page }) => {
  const content = zipSync({
    'common/id.json': strToU8('{"type":"string"}'),
    'order.json': strToU8('{"allOf":[{"$ref":"common/id.json"},{"$ref":"short.json"}]}'),
  });
  await pickSchemaFiles(page, 'Candidate', [{ name: 'schemas.zip', content }]);
  await expect(page.getByText('order.json refers to short.json')).toBeVisible();

  await pickFiles(page.getByRole('button', { name: 'Add files' }), [
    { name: 'short.json', content: '{"maxLength":8}' },
  ]);
  await page.getByRole('button', { name: 'Import as candidate' }).click();
  await dismissToast(page, 'Imported');

  await showSchemaView(page, 'Text');
  expect(JSON.parse(await getEditorText(page)).$defs).toEqual({
    id: { type: 'string' },
    short: { maxLength: 8 },
  });
});

test('an OpenAPI component is found by name and keeps its number text', async ({ page }) => {
  const content = `openapi: 3.0.3
components:
  schemas:
    Order: { type: object }
    Amount: { minimum: 9007199254740993, exclusiveMinimum: true }
`;
  await pickSchemaFiles(page, 'Baseline', [{ name: 'api.yaml', content }]);

  await page.getByRole('searchbox', { name: 'Search components' }).fill('amo');
  await page.getByRole('radio', { name: 'Amount' }).click();
  await page.getByRole('button', { name: 'Import as baseline' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await dismissToast(page, 'Imported');

  await showSchemaView(page, 'Text');
  expect(await getEditorText(page)).toContain('"minimum": 9007199254740993');
});
