import { DEFAULT_CAPTURE_OPTIONS } from '../../../src/formats/capture/defaultCaptureOptions';
import { startScan } from '../../../src/store/scans/startScan';
import { selectStoredScan } from '../../../src/store/scanResults/scanSelectors';
import { updateSchemaOptions } from '../../../src/store/schemas/updateSchemaOptions';
import { selectRunningScan } from '../../../src/store/state/scanSlice';
import { createFakeServices } from '../../fakes/createFakeServices';
import { AMOUNT_BASELINE, AMOUNT_CANDIDATE } from '../../support/orderFixtures';
import { type ProjectSeed, seedProject, startStore } from '../../support/startStore';

export const AMOUNT_SCHEMAS = { baseline: AMOUNT_BASELINE, candidate: AMOUNT_CANDIDATE };

export function formatLines(values: unknown[]) {
  return values.map(value => `${JSON.stringify(value)}\n`).join('');
}

/** Every second line is a regression of AMOUNT_SCHEMAS, starting with the first. */
export function createOrderLines(lineCount: number) {
  return formatLines(Array.from({ length: lineCount }, (_, id) => ({ id, amount: id % 2 })));
}

export async function startScanApp(seed: ProjectSeed = AMOUNT_SCHEMAS, workerCount?: number) {
  const { store, services } = await startStore(await createFakeServices({ workerCount }));
  const projectId = await seedProject(store, seed);
  await store.dispatch(updateSchemaOptions({ projectId, profile: 'full' })).unwrap();

  /** Rejects with a Failure. `request` may also have the file's `name`. */
  function scanFile(content: string | Uint8Array, { name = 'orders.jsonl', ...request } = {}) {
    const file = services.fileService.copyFile({ name, content });
    const options = DEFAULT_CAPTURE_OPTIONS;
    return store
      .dispatch(startScan({ projectId, file, options, assignment: null, ...request }))
      .unwrap();
  }

  /** Starts a scan of 10,000 orders, and holds it in mid-file until `resume` is called. */
  async function startPausedScan() {
    // Time passes quickly, so that every chunk updates the live summary.
    let timeMs = 0;
    const timeSpy = jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 1000));
    const result = scanFile(createOrderLines(10_000), { chunkBytes: 5000 });
    // A test that expects a rejection awaits it later.
    result.catch(() => undefined);
    const pause = await new Promise(resolve => {
      const unsubscribe = store.subscribe(() => {
        if (selectRunningScan(store.getState())?.summary?.counts.regression) {
          unsubscribe();
          timeSpy.mockRestore();
          resolve(services.engineWorker.pauseNextTask('tallyScanChunk'));
        }
      });
    });
    await pause.started;
    return { result, resume: pause.resume };
  }

  const getStoredScan = () => selectStoredScan(store.getState());
  return { store, services, projectId, scanFile, startPausedScan, getStoredScan };
}
