import { cancelJob } from '../../../src/store/jobs/cancelJob';
import { selectForegroundJob } from '../../../src/store/state/jobsSlice';
import { getWorkspace, readPayloadTexts, waitUntilIdle } from '../../support/startStore';
import { createNumberLines, startImportHarness } from './importHarness';

const VALID_FILE = { name: 'a.json', content: '{ "a": 1.0 }\r\n' };
const UNREADABLE_FILE = { name: 'b.json', content: '{}', isUnreadable: true };

test('each file is stored byte for byte, even if it does not parse', async () => {
  const { store, runFileImport } = await startImportHarness();

  await runFileImport([VALID_FILE, { name: 'bom.json', content: '\uFEFF{}' }]);

  expect(await readPayloadTexts(store)).toEqual({
    'a.json': '{ "a": 1.0 }\r\n',
    'bom.json': '\uFEFF{}',
  });
});

test.each([
  [new Uint8Array(5_242_881), { reason: 'payloadTooLarge', detail: '5,242,881 bytes' }],
  [Uint8Array.of(0xff), { reason: 'notUtf8' }],
])('a refused file is listed while the others are imported (%#)', async (content, expectedItem) => {
  const { runFileImport } = await startImportHarness();

  const summary = await runFileImport([{ name: 'b.json', content }, VALID_FILE]);

  expect(summary).toMatchObject({
    payloadCount: 1,
    skipGroups: [{ items: [{ name: 'b.json', ...expectedItem }] }],
  });
});

test('files beyond the payload limit are listed', async () => {
  const { runCaptureImport, runFileImport } = await startImportHarness();
  await runCaptureImport({ name: 'a.jsonl', content: createNumberLines(1999) });

  const summary = await runFileImport([VALID_FILE, { name: 'b.json', content: '{}' }]);

  expect(summary.skipGroups[0].items).toEqual([{ name: 'b.json', reason: 'projectFull' }]);
});

test('a read failure in a later chunk imports nothing', async () => {
  const { store, runFileImport } = await startImportHarness();

  const result = runFileImport([...Array(300).fill(VALID_FILE), UNREADABLE_FILE]);

  await expect(result).rejects.toEqual({ code: 'fileUnreadable', fileName: 'b.json' });
  expect(getWorkspace(store).payloads).toEqual([]);
});

test('a cancelled import leaves no payload and no content', async () => {
  const { store, services, runFileImport } = await startImportHarness();
  const task = services.engineWorker.pauseNextTask('inspectDocuments');
  const result = runFileImport([VALID_FILE]);
  await task.started;

  store.dispatch(cancelJob(selectForegroundJob(store.getState()).id));
  await expect(result).rejects.toEqual({ code: 'cancelled' });
  task.resume();
  await waitUntilIdle(store);

  // The one content is the empty schema.
  expect(['Payload', 'Content'].map(services.sqlDriver.countRows)).toEqual([0, 1]);
});

test.each([VALID_FILE, UNREADABLE_FILE])('the copy of $name is deleted', async file => {
  const { services, runFileImport } = await startImportHarness();

  await Promise.allSettled([runFileImport([file])]);

  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test('files with the text of an earlier or a stored payload are imported and counted', async () => {
  const { runFileImport } = await startImportHarness({ payloads: { 'stored.json': '1' } });

  const summary = await runFileImport([VALID_FILE, VALID_FILE, { name: 'b.json', content: '1' }]);

  expect(summary).toMatchObject({ payloadCount: 3, duplicateCount: 2 });
});
