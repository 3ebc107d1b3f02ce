import { gzipSync } from 'node:zlib';
import { DEFAULT_CAPTURE_OPTIONS } from '../../../src/formats/capture/defaultCaptureOptions';
import { getOutcome } from '../../../src/models/outcome';
import { sumVerdictCounts } from '../../../src/models/replay';
import { addPayload } from '../../../src/store/payloads/addPayload';
import { deleteProject } from '../../../src/store/projects/deleteProject';
import { runReplay } from '../../../src/store/replay/runReplay';
import { stopScan } from '../../../src/store/scans/stopScan';
import { saveSchema } from '../../../src/store/schemas/saveSchema';
import { deleteAllData } from '../../../src/store/settings/deleteAllData';
import { selectForegroundJob } from '../../../src/store/state/jobsSlice';
import { selectRunningScan, selectScanFailure } from '../../../src/store/state/scanSlice';
import { getProjects, getWorkspace, waitUntilIdle } from '../../support/startStore';
import { AMOUNT_SCHEMAS, createOrderLines, formatLines, startScanApp } from './scanHarness';

const STABLE_LINES = formatLines([{ amount: 1 }, { amount: 2 }]);

test('a scan judges more payloads than a corpus holds, and stores none of them', async () => {
  const { store, services, scanFile, getStoredScan } = await startScanApp();

  const summary = await scanFile(createOrderLines(5000));

  expect(summary.counts).toMatchObject({ stable: 2500, regression: 2500 });
  expect(getStoredScan()).toEqual({ summary, isOutdated: false });
  expect(getOutcome(getWorkspace(store).replay.run).headline).toContain('2,500');
  expect(Buffer.from(services.sqlDriver.exportFile()).includes('"amount":0')).toBe(false);
});

test('a record above 5 MB is skipped, and the scan goes on', async () => {
  const { scanFile } = await startScanApp();

  const summary = await scanFile(formatLines([{}, { note: 'x'.repeat(5_300_000) }, { amount: 0 }]));

  expect(summary.counts).toMatchObject({ stable: 1, regression: 1 });
  expect(summary.skipGroups).toMatchObject([
    { reason: 'payloadTooLarge', count: 1, items: [{ name: 'orders-line-2.json' }] },
  ]);
});

test('a scan waits for a replay that is running', async () => {
  const { store, projectId, scanFile } = await startScanApp();
  store.dispatch(runReplay({ projectId }));

  const summary = await scanFile(STABLE_LINES);

  expect(summary.counts.stable).toBe(2);
  expect(getWorkspace(store).replay.pastRunCount).toBe(0);
});

test.each([
  [{ ...AMOUNT_SCHEMAS, baseline: '{"$ref":"#/none"}' }, 'the baseline fails closed'],
  [{ ...AMOUNT_SCHEMAS, candidate: '{"$ref":"#/none"}' }, 'the candidate fails closed'],
  [{ ...AMOUNT_SCHEMAS, candidate: '{}' }, 'the candidate is empty'],
])('no scan starts for the schemas %j', async (schemas, cause) => {
  const { scanFile, getStoredScan } = await startScanApp(schemas);

  await expect(scanFile(STABLE_LINES)).rejects.toEqual({
    code: 'invalidInput',
    reason: `Not checked: ${cause}, so a scan could not show a regression.`,
  });
  expect(getStoredScan()).toBeNull();
});

test('the live summary is updated at most four times a second', async () => {
  const { store, scanFile } = await startScanApp();
  const summaries = new Set();
  store.subscribe(() => summaries.add(selectRunningScan(store.getState())?.summary ?? null));
  const timeSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  await scanFile(createOrderLines(10_000), { chunkBytes: 5000 });

  timeSpy.mockRestore();
  expect(Array.from(summaries).filter(Boolean)).toHaveLength(1);
});

describe('a complete scan in which no payload parses', () => {
  const options = { ...DEFAULT_CAPTURE_OPTIONS, envelopePointer: '/body' };

  test('does not replace the stored scan', async () => {
    const { scanFile, getStoredScan } = await startScanApp();
    const stored = await scanFile(createOrderLines(4));

    await expect(scanFile(`${STABLE_LINES}oops\n`, { options })).rejects.toEqual({
      code: 'invalidFile',
      fileName: 'orders.jsonl',
      reason: 'It gave no payload to check (2 skipped, 1 not parsed), so the earlier scan is kept.',
    });

    expect(getStoredScan().summary).toEqual(stored);
  });

  test('is stored as the first scan, with its reasons for skipping', async () => {
    const { scanFile, getStoredScan } = await startScanApp();

    await scanFile(STABLE_LINES, { options });

    expect(getStoredScan().summary.skipGroups).toMatchObject([
      { reason: 'pointerNotFound', count: 2 },
    ]);
  });
});

describe('while a scan runs', () => {
  test('it has live counts and progress, and blocks no screen', async () => {
    const { store, startPausedScan } = await startScanApp();

    const { result, resume } = await startPausedScan();

    const { summary } = selectRunningScan(store.getState());
    expect(summary.completeness).toEqual({ status: 'running' });
    expect(summary.causes[0].payloadCount).toBe(summary.counts.regression);
    expect(summary.readBytes).toBeLessThan(summary.sizeBytes);
    expect(selectForegroundJob(store.getState())).toBeUndefined();
    resume();
    await result;
  });

  test('Stop stores the partial result without waiting for the worker', async () => {
    const { store, startPausedScan, getStoredScan } = await startScanApp();
    const { result } = await startPausedScan();

    store.dispatch(stopScan());
    const summary = await result;

    expect(summary.completeness).toEqual({ status: 'stopped' });
    expect(summary.counts.regression).toBeGreaterThan(0);
    expect(summary.counts.regression).toBeLessThan(5000);
    expect(getStoredScan().summary).toEqual(summary);
  });

  test('the user can add a payload and replay', async () => {
    const { store, projectId, startPausedScan, getStoredScan } = await startScanApp();
    const { result, resume } = await startPausedScan();

    await store.dispatch(addPayload({ projectId, fileName: 'a.json', text: '{}' })).unwrap();
    await store.dispatch(runReplay({ projectId })).unwrap();
    resume();
    await result;

    expect(getStoredScan()).toMatchObject({
      summary: { counts: { regression: 5000 } },
      isOutdated: false,
    });
  });

  test('editing a schema leaves the result outdated', async () => {
    const { store, projectId, startPausedScan, getStoredScan } = await startScanApp();
    const { result, resume } = await startPausedScan();

    await store.dispatch(saveSchema({ projectId, side: 'candidate', text: 'true' })).unwrap();
    await store.dispatch(runReplay({ projectId })).unwrap();
    resume();
    await result;

    expect(getStoredScan()).toMatchObject({
      summary: { counts: { regression: 5000 } },
      isOutdated: true,
    });
  });

  test('a second scan is refused', async () => {
    const { scanFile, startPausedScan } = await startScanApp();
    const { result, resume } = await startPausedScan();

    await expect(scanFile(STABLE_LINES)).rejects.toMatchObject({
      reason: expect.stringContaining('orders.jsonl is still being scanned'),
    });

    resume();
    expect((await result).counts.regression).toBe(5000);
  });

  test.each([
    ['its project', projectId => deleteProject({ projectId })],
    ['all data', () => deleteAllData()],
  ])('deleting %s cancels it, and leaves nothing', async (_subject, createAction) => {
    const { store, services, projectId, startPausedScan } = await startScanApp();
    const { result } = await startPausedScan();

    await store.dispatch(createAction(projectId)).unwrap();
    await expect(result).rejects.toEqual({ code: 'cancelled' });
    await waitUntilIdle(store);

    expect(getProjects(store)).toEqual([]);
    expect(selectRunningScan(store.getState())).toBeNull();
    expect(services.fileService.countTemporaryFiles()).toBe(0);
  });
});

describe('a scan that ends early', () => {
  test('keeps what it counted before a read error, and names the cause', async () => {
    const { services, scanFile } = await startScanApp();
    const { readFile } = services.fileService;
    services.fileService.readFile = (path, range) =>
      range.offset > 1_500_000 ? Promise.reject(new Error('EIO')) : readFile(path, range);

    const summary = await scanFile(formatLines(Array(3000).fill({ note: 'x'.repeat(1000) })));

    expect(summary.completeness).toEqual({
      status: 'failed',
      failure: { code: 'fileUnreadable', fileName: 'orders.jsonl' },
    });
    expect(sumVerdictCounts(summary.counts)).toBeGreaterThan(1000);
  });

  test('keeps the records of a truncated gzip file, and says that it is partial', async () => {
    const { scanFile } = await startScanApp();
    const bytes = gzipSync(createOrderLines(5000));

    const summary = await scanFile(bytes.subarray(0, bytes.length / 2), {
      name: 'orders.jsonl.gz',
    });

    expect(summary.completeness).toMatchObject({
      status: 'failed',
      failure: { code: 'invalidFile' },
    });
    expect(summary.counts.regression).toBeGreaterThan(0);
  });

  test('does not replace the stored scan when it is stopped before any payload', async () => {
    const { store, services, scanFile, getStoredScan } = await startScanApp();
    const stored = await scanFile(createOrderLines(4));
    const pause = services.engineWorker.pauseNextTask('tallyScanChunk');
    const result = scanFile(STABLE_LINES);
    await pause.started;

    store.dispatch(stopScan());

    await expect(result).rejects.toEqual({ code: 'cancelled' });
    expect(getStoredScan().summary).toEqual(stored);
  });

  test('does not replace the stored scan when it fails before any payload', async () => {
    const { store, projectId, scanFile, getStoredScan } = await startScanApp();
    const stored = await scanFile(createOrderLines(4));

    await expect(scanFile('')).rejects.toMatchObject({ code: 'invalidFile' });

    expect(getStoredScan().summary).toEqual(stored);
    expect(selectScanFailure(store.getState(), projectId)).toMatchObject({ code: 'invalidFile' });
  });
});

test.each([
  ['succeeds', STABLE_LINES],
  ['fails', ''],
])('the copy of the file is deleted when the scan %s', async (_ending, content) => {
  const { services, scanFile } = await startScanApp();

  await scanFile(content).catch(() => undefined);

  expect(services.fileService.countTemporaryFiles()).toBe(0);
});
