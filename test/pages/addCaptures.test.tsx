import { screen } from '@testing-library/react-native';
import { createHar, createHarEntry } from '../support/harFixtures';
import { pressControl, renderWorkspace } from '../support/renderApp';
import { readPayloadTexts } from '../support/startStore';

const HAR_TEXT = createHar([createHarEntry()]);

async function pasteText(text: string) {
  const app = await renderWorkspace();
  await app.services.clipboard.writeText(text);
  await pressControl('Add payloads');
  await pressControl('Paste');
  return app;
}

async function importMixedFiles() {
  const app = await renderWorkspace();
  app.services.fileService.pickNext([
    { name: 'list1.json', content: '[{"id":1},{"id":2},{"id":3}]' },
    { name: 'list2.json', content: '[]' },
    { name: 'twice.json', content: '{"a":1}{"a":1}' },
  ]);
  await pressControl('Add payloads');
  await pressControl('Import files');
  return app;
}

test('a pasted HAR gives only its bodies', async () => {
  const { store } = await pasteText(HAR_TEXT);

  await pressControl('Import 1 payload');

  expect(await readPayloadTexts(store)).toEqual({ 'GET /orders (response 1)': '{}' });
});

test('pasted values become one payload each', async () => {
  const { store } = await pasteText('{\n  "a": 1\n}\n{\n  "a": 2\n}\n');

  await pressControl('Import 2 payloads');

  expect(await readPayloadTexts(store)).toEqual({
    'pasted-value-1.json': '{\n  "a": 1\n}',
    'pasted-value-2.json': '{\n  "a": 2\n}',
  });
});

test('a pasted array is one payload', async () => {
  const { store } = await pasteText('[1,2]');

  await pressControl('Save');

  expect(await readPayloadTexts(store)).toEqual({ 'payload-1.json': '[1,2]' });
});

test('cancelling a pasted HAR leaves no draft and no file', async () => {
  const { services } = await pasteText(HAR_TEXT);
  await screen.findByText('1 payload to add');

  await pressControl('Cancel');

  expect(services.sqlDriver.countRows('Draft')).toBe(0);
  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test('Import files keeps arrays whole beside a file of several values', async () => {
  const { store } = await importMixedFiles();

  await pressControl('Import 4 payloads');

  expect(await readPayloadTexts(store)).toEqual({
    'list1.json': '[{"id":1},{"id":2},{"id":3}]',
    'list2.json': '[]',
    'twice-value-1.json': '{"a":1}',
    'twice-value-2.json': '{"a":1}',
  });
});

test('an empty array that is split is listed as skipped', async () => {
  await importMixedFiles();

  await pressControl(/^Split the array/, 'switch');

  expect(await screen.findByText('Has no items')).toBeOnTheScreen();
  expect(screen.getByText('list2.json')).toBeOnTheScreen();
});
