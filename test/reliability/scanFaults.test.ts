import { selectRunningScan, selectScanExamples } from '../../src/store/state/scanSlice';
import { clearBoundedCaches } from '../../src/worker/createBoundedCache';
import { createOrderLines, startScanApp } from '../store/scans/scanHarness';
import { waitUntilIdle } from '../support/startStore';
import { observeServices } from './observeServices';

/** Scans while the service call at `faultIndex` fails. `summary` is null for a rejected scan. */
async function attemptScan(faultIndex: number) {
  const app = await startScanApp();
  clearBoundedCaches();
  const methods: string[] = [];
  const stopObserving = observeServices(app.services, call =>
    call.method !== 'runQuery' && methods.push(call.method) - 1 === faultIndex
      ? Promise.reject(new Error(`${call.method} failed`))
      : call.run(),
  );
  const summary = await app.scanFile(createOrderLines(20), { chunkBytes: 150 }).catch(() => null);
  await waitUntilIdle(app.store);
  stopObserving();
  return { ...app, summary, methods };
}

test('when any one service call fails, no wrong count is complete and no file is left', async () => {
  const { methods } = await attemptScan(-1);
  const statuses = new Set();

  for (const [faultIndex, method] of methods.entries()) {
    const { store, services, projectId, summary, getStoredScan } = await attemptScan(faultIndex);

    const status = summary?.completeness.status ?? 'rejected';
    statuses.add(status);
    expect(getStoredScan()?.summary ?? null).toEqual(summary);
    expect(status !== 'complete' || summary.counts.regression === 10).toBe(true);
    expect(selectRunningScan(store.getState())).toBeNull();
    if (method !== 'deleteTemporaryFile') {
      const examples = selectScanExamples(store.getState(), projectId);
      expect(services.fileService.countTemporaryFiles()).toBe(examples === null ? 0 : 1);
    }
  }
  expect(statuses).toEqual(new Set(['rejected', 'failed', 'complete']));
});
