import { strToU8, zipSync } from 'fflate';
import { cancelJob } from '../../../src/store/jobs/cancelJob';
import { selectForegroundJob } from '../../../src/store/state/jobsSlice';
import { showDetail, showProject, showSection } from '../../../src/store/state/navigationSlice';
import { runWorkerTask } from '../../../src/worker/runWorkerTask';
import { createHar, createHarEntry } from '../../support/harFixtures';
import { getWorkspace, readPayloadTexts, waitUntilIdle } from '../../support/startStore';
import { createNumberLines, startImportHarness } from './importHarness';

const REPEATED_LINES = { name: 'a.jsonl', content: '1\n2\n2\n3\n' };

function createZip(texts: Record<string, string>) {
  const entries = Object.entries(texts).map(([name, text]) => [name, strToU8(text)]);
  return { name: 'A.ZIP', content: zipSync(Object.fromEntries(entries), { level: 1 }) };
}

test.each([
  [false, 4],
  [true, 2],
])('with skipsDuplicates %s, %i payloads are added', async (skipsDuplicates, payloadCount) => {
  const { runCaptureImport } = await startImportHarness({ payloads: { 'stored.json': '1' } });

  const outcome = await runCaptureImport(REPEATED_LINES, { skipsDuplicates });

  expect(outcome).toMatchObject({ payloadCount, duplicateCount: 2 });
});

test('the payloads that fit are added', async () => {
  const { store, runCaptureImport } = await startImportHarness({ payloads: { 'b.json': '{}' } });

  await runCaptureImport({ name: 'a.jsonl', content: createNumberLines(30_000) });

  expect(getWorkspace(store).payloads.at(-1).fileName).toBe('a-line-1999.json');
});

test('a preview counts the payloads that do not fit', async () => {
  const { runCapturePreview } = await startImportHarness({ payloads: { 'b.json': '{}' } });

  const outcome = await runCapturePreview({ name: 'a.jsonl', content: createNumberLines(30_000) });

  expect(outcome).toMatchObject({ payloadCount: 1999, excessCount: 28_001 });
});

test('a preview stores nothing', async () => {
  const { services, runCapturePreview } = await startImportHarness();

  await runCapturePreview(REPEATED_LINES);

  // The one content is the empty schema.
  expect(['Payload', 'Content'].map(services.sqlDriver.countRows)).toEqual([0, 1]);
});

test('a character across two slices of a file stays whole', async () => {
  const { store, runCaptureImport } = await startImportHarness();

  await runCaptureImport({ name: 'a.jsonl', content: `${' '.repeat(1024 * 1024 - 3)}\n"😀"` });

  expect(await readPayloadTexts(store)).toEqual({ 'a-line-2.json': '"😀"' });
});

test('a zip gives its JSON files whole and the lines of its captures', async () => {
  const { store, runCaptureImport } = await startImportHarness();

  await runCaptureImport(createZip({ 'v1/a.JSON': '[1, 2]\n', 'b.jsonl': '3\n', 'c.md': '#' }));

  expect(await readPayloadTexts(store)).toEqual({ 'v1/a.JSON': '[1, 2]\n', 'b-line-1.json': '3' });
});

test('a zip that expands beyond the capture limit is skipped', async () => {
  const { runCaptureImport } = await startImportHarness();
  const zip = createZip({ 'a.json': '{}' });
  const directoryOffset = Buffer.from(zip.content).indexOf('PK\x01\x02');
  // Offset 24 of a central directory header is the uncompressed size.
  new DataView(zip.content.buffer).setUint32(directoryOffset + 24, 60_000_000, true);

  const { skipGroups } = await runCaptureImport(zip);

  expect(skipGroups[0].items).toEqual([
    { name: 'A.ZIP', reason: 'captureTooLarge', detail: '60,000,000 bytes' },
  ]);
});

test('a file over the capture limit is skipped without being read', async () => {
  const { runCaptureImport } = await startImportHarness();
  const file = { name: 'a.har', content: new Uint8Array(52_428_801), isUnreadable: true };

  const { skipGroups } = await runCaptureImport(file);

  expect(skipGroups[0].items).toEqual([
    { name: 'a.har', reason: 'captureTooLarge', detail: '52,428,801 bytes' },
  ]);
});

test('no header, cookie or query string of a HAR file reaches the database', async () => {
  const { services, runCaptureImport } = await startImportHarness();

  await runCaptureImport({ name: 'a.har', content: createHar([createHarEntry()]) });

  const databaseText = Buffer.from(services.sqlDriver.exportFile()).toString('latin1');
  expect(['GET /orders', 'secret'].map(text => databaseText.includes(text))).toEqual([true, false]);
});

test('the worker drops its reader after Cancel', async () => {
  const { store, services, runCaptureImport } = await startImportHarness();
  const runTask = jest.spyOn(services.engineWorker, 'runTask');
  const task = services.engineWorker.pauseNextTask('readCaptureChunk');
  const result = runCaptureImport(REPEATED_LINES);
  await task.started;

  store.dispatch(cancelJob(selectForegroundJob(store.getState()).id));
  await expect(result).rejects.toEqual({ code: 'cancelled' });
  task.resume();
  await waitUntilIdle(store);

  const [, { readerId }] = runTask.mock.calls[0];
  expect(() => runWorkerTask('closeCaptureReader', { readerId })).toThrow('No capture reader');
});

test('the copies are deleted when their page closes', async () => {
  const { store, services, projectId, selectFiles } = await startImportHarness();
  store.dispatch(showProject({ projectId }));
  store.dispatch(showDetail({ kind: 'captureImport', files: selectFiles([REPEATED_LINES]).files }));
  expect(services.fileService.countTemporaryFiles()).toBe(1);

  store.dispatch(showSection('diff'));

  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test('the YAML and JSONC files of a zip are converted', async () => {
  const { store, runCaptureImport } = await startImportHarness();

  await runCaptureImport(createZip({ 'a.yml': '- 1', 'b.jsonc': '[2,]', 'c.json': '[3,]' }));

  expect(await readPayloadTexts(store)).toEqual({
    'a.yml': '[\n  1\n]\n',
    'b.jsonc': '[2]',
    'c.json': '[3,]',
  });
});
