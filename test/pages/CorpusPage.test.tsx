import { screen } from '@testing-library/react-native';
import { selectLocation } from '../../src/store/state/navigationSlice';
import { createNumberLines } from '../store/imports/importHarness';
import { findToast, pressControl, renderWorkspace, typeText } from '../support/renderApp';
import { getWorkspace, readPayloadTexts } from '../support/startStore';

const PAYLOADS = { 'order-1.json': '{}', 'order-2.json': '[]', 'refund.json': '1' };

function getFileNames(store) {
  return getWorkspace(store).payloads.map(payload => payload.fileName);
}

async function addPayloads(menuLabel: string) {
  await pressControl('Add payloads');
  await pressControl(menuLabel);
}

test('a row has the name, verdict, identifying values, size, fingerprint and parse status', async () => {
  await renderWorkspace({ payloads: PAYLOADS });

  expect(
    await screen.findByRole('button', {
      name: 'order-1.json, Not replayed, 0 fields, 2 B, 44136fa3, Valid JSON',
    }),
  ).toBeOnTheScreen();
});

test('with payloads added, the next step opens the schema that is still empty', async () => {
  const { store } = await renderWorkspace({ payloads: PAYLOADS, baseline: 'true' });

  await pressControl(/^Step 2: Set the schemas/);

  expect(selectLocation(store.getState()).section).toBe('schemas');
  expect(store.getState().navigation.schemaSide).toBe('candidate');
});

test('the steps are gone after a replay with schemas', async () => {
  await renderWorkspace({ payloads: PAYLOADS, baseline: 'true', isReplayed: true });

  expect(screen.queryByLabelText(/^Step/)).toBeNull();
});

test('Paste opens an editor for pasting into when the clipboard cannot be read', async () => {
  const { store, services } = await renderWorkspace();
  jest.spyOn(services.clipboard, 'readText').mockRejectedValue(new Error('Permission denied'));

  await addPayloads('Paste');
  await typeText('Payload text', '[1]');
  await pressControl('Save');

  expect(await readPayloadTexts(store)).toEqual({ 'payload-1.json': '[1]' });
});

test('an import with a skipped file shows it with its reason', async () => {
  const { services } = await renderWorkspace();
  services.fileService.pickNext([
    { name: 'a.json', content: '[1,]' },
    { name: 'latin.json', content: Uint8Array.of(0xe9) },
  ]);

  await addPayloads('Import files');

  expect(await screen.findByText('Imported 1 payload with a parse error')).toBeOnTheScreen();
  expect(screen.getByText('Not UTF-8 text')).toBeOnTheScreen();
  expect(screen.getByText('latin.json')).toBeOnTheScreen();
});

test('a read failure names the file', async () => {
  const { services } = await renderWorkspace();
  services.fileService.pickNext([{ name: 'a.json', content: '{}', isUnreadable: true }]);

  await addPayloads('Import files');

  expect(
    (await findToast()).getByText('“a.json” could not be read, so nothing was changed.'),
  ).toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  await renderWorkspace({ payloads: PAYLOADS });

  await typeText('Search payloads', 'invoice');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('Select all and Delete remove only the matches of the search', async () => {
  const { store } = await renderWorkspace({ payloads: PAYLOADS });

  await typeText('Search payloads', 'ORDER');
  await pressControl('Select');
  await pressControl('Select all');
  await pressControl('Delete 2');
  await pressControl('Delete');

  expect(getFileNames(store)).toEqual(['refund.json']);
});

async function selectUnderTwoSearches() {
  await pressControl('Select');
  await typeText('Search payloads', 'order');
  await pressControl('Select all');
  await typeText('Search payloads', 'refund');
  await pressControl(/^refund\.json/, 'checkbox');
}

test('rows selected under different searches are all deleted', async () => {
  const { store } = await renderWorkspace({ payloads: { ...PAYLOADS, 'user.json': '2' } });
  await selectUnderTwoSearches();

  await pressControl('Delete 3');
  await pressControl('Delete');

  expect(getFileNames(store)).toEqual(['user.json']);
});

test('the confirmation counts the selected rows that the search hides', async () => {
  await renderWorkspace({ payloads: PAYLOADS });
  await selectUnderTwoSearches();

  await pressControl('Delete 3');

  expect(screen.getByText(/^This includes 2 payloads that the search hides/)).toBeOnTheScreen();
});

test('Deselect all keeps the selected rows that the search hides', async () => {
  await renderWorkspace({ payloads: PAYLOADS });
  await selectUnderTwoSearches();

  await pressControl('Deselect all');

  expect(screen.getByRole('button', { name: 'Delete 2' })).toBeOnTheScreen();
});

test('Import files mentions duplicates', async () => {
  const { services } = await renderWorkspace({ payloads: PAYLOADS });
  services.fileService.pickNext([
    { name: 'a.json', content: '{}' },
    { name: 'b.json', content: '2' },
  ]);

  await addPayloads('Import files');

  expect((await findToast()).getByText('Imported 2 payloads. 1 is a duplicate.')).toBeOnTheScreen();
});

test("a row's menu renames the payload", async () => {
  const { store } = await renderWorkspace({ payloads: { 'a.json': '{}' } });

  await pressControl('Actions for a.json');
  await pressControl('Rename');
  await typeText('File name', 'b.json');
  await pressControl('Rename');

  expect(getFileNames(store)).toEqual(['b.json']);
});

test('a full project says so and takes no more payloads', async () => {
  const { services } = await renderWorkspace();
  services.fileService.pickNext([{ name: 'A.JSONL', content: createNumberLines(2001) }]);

  await addPayloads('Import files');
  await pressControl('Import first 2,000');

  expect(await screen.findByText('This project is full.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add payloads' })).toBeDisabled();
});

async function renderSelection(payloads) {
  const app = await renderWorkspace({ payloads });
  await pressControl('Select');
  await pressControl('Select all');
  return app;
}

test('a fix for a selection says how many payloads it fixes before it overwrites any', async () => {
  const payloads = { 'a.json': '[1,]', 'b.json': '// Note\n{', 'c.json': '{}' };
  const { store } = await renderSelection(payloads);

  await pressControl('Remove comments and trailing commas');

  expect(await screen.findByText('Fix 1 payload?')).toBeOnTheScreen();
  expect(screen.getByText(/1 payload has other errors and stays unchanged/)).toBeOnTheScreen();
  expect(await readPayloadTexts(store)).toEqual(payloads);
});

test('Remove BOM fixes the selected payloads', async () => {
  const { store } = await renderSelection({ 'a.json': '\uFEFF1', 'b.json': '\uFEFF2' });

  await pressControl('Remove BOM');
  await pressControl('Fix');

  expect(await readPayloadTexts(store)).toEqual({ 'a.json': '1', 'b.json': '2' });
});

test('a fix that would make no payload valid says so', async () => {
  await renderSelection({ 'a.json': '// Note\n{' });

  await pressControl('Remove comments and trailing commas');

  expect((await findToast()).getByText(/^That would leave other errors/)).toBeOnTheScreen();
});
