import type { Failure } from '../../src/models/failure';
import { cancelJob } from '../../src/store/jobs/cancelJob';
import { selectJobs } from '../../src/store/state/jobsSlice';
import { createFakeServices } from '../fakes/createFakeServices';
import { getPropertyParameters } from '../support/getPropertyParameters';
import { restartStore, startStore } from '../support/startStore';
import { attemptWorkflow } from './attemptWorkflow';
import type { ServiceCall } from './observeServices';
import { listIntegrityProblems, readStoredState } from './readStoredState';
import {
  type Base,
  type BaseApp,
  createBase,
  HALF_CHUNK_LENGTH,
  startBaseApp,
} from './startBaseApp';
import { WORKFLOWS } from './workflows';

// Most calls are queries, so faults and Cancel reach those only in a lengthened run.
const isLongRun = getPropertyParameters(1).numRuns > 1;

function isFaultPoint({ method }: ServiceCall) {
  return isLongRun || method !== 'runQuery';
}

let smallBase: Base;
let largeBase: Base;

beforeAll(async () => {
  // Keeps the draft debounce from writing in the middle of an attempt.
  jest.useFakeTimers();
  smallBase = await createBase(10);
  largeBase = await createBase(HALF_CHUNK_LENGTH);
});
afterAll(() => jest.useRealTimers());

function listExportedFiles({ services }: BaseApp) {
  return [...services.fileService.savedFiles, ...services.shareService.sharedFiles].map(
    file => `${file.name} ${file.bytes.length}`,
  );
}

describe.each(WORKFLOWS)('$name', workflow => {
  const startApp = () => startBaseApp(workflow.needsLargeCorpus ? largeBase : smallBase);
  let stateBefore: string[];
  let stateAfter: string[];
  let committedStates: string[][];
  let exportedFiles: string[];
  const faultIndexes: number[] = [];
  /** The calls during which a job runs. */
  const cancellableIndexes: number[] = [];

  beforeAll(async () => {
    const app = await startApp();
    stateBefore = await readStoredState(app.services);
    const attempt = await attemptWorkflow(app, workflow, {
      onCall(call, index) {
        if (isFaultPoint(call)) {
          faultIndexes.push(index);
        }
        if (isFaultPoint(call) && selectJobs(app.store.getState()).length > 0) {
          cancellableIndexes.push(index);
        }
        return call.run();
      },
    });
    expect(attempt.failure).toBeNull();
    expect(await listIntegrityProblems(app.services)).toEqual([]);
    stateAfter = await readStoredState(app.services);
    exportedFiles = listExportedFiles(app);
    expect([stateAfter, exportedFiles]).not.toEqual([stateBefore, []]);

    committedStates = [stateAfter];
    if (workflow.followUpTask !== undefined) {
      const otherApp = await startApp();
      otherApp.services.engineWorker.failNextTask(workflow.followUpTask);
      await attemptWorkflow(otherApp, workflow);
      committedStates.push(await readStoredState(otherApp.services));
    }
  });

  /** Success means that everything is stored and exported. Failure means that nothing is. */
  function expectAllOrNothing(app: BaseApp, storedState: string[], failure: Failure | null) {
    expect(failure === null ? committedStates : [stateBefore]).toContainEqual(storedState);
    expect(listExportedFiles(app)).toEqual(failure === null ? exportedFiles : []);
    expect(selectJobs(app.store.getState())).toEqual([]);
  }

  /**
   * Makes one attempt for each fault. An attempt that follows a failure is its retry, in the same
   * app, and the last retry has no fault.
   */
  async function attemptWithFaults<Fault>(
    faults: Fault[],
    attempt: (app: BaseApp, fault: Fault) => Promise<Failure | null>,
  ) {
    let failedApp: BaseApp | null = null;
    for (const fault of faults) {
      const app = failedApp ?? (await startApp());
      failedApp = (await attempt(app, fault)) === null ? null : app;
    }
    if (failedApp !== null) {
      expect((await attemptWorkflow(failedApp, workflow)).failure).toBeNull();
      expectAllOrNothing(failedApp, await readStoredState(failedApp.services), null);
    }
  }

  /** A shared file stays until the next launch, because its receiver may read it later. */
  function expectNoTemporaryFiles({ services }: BaseApp) {
    const sharedCount = services.shareService.sharedFiles.length;
    expect(services.fileService.countTemporaryFiles()).toBe(sharedCount);
  }

  test('stores all or nothing when any one service call fails', () =>
    attemptWithFaults(faultIndexes, async (app, faultIndex) => {
      const { failure, calls } = await attemptWorkflow(app, workflow, {
        onCall: (call, index) =>
          index === faultIndex ? Promise.reject(new Error(`${call.method} failed`)) : call.run(),
      });

      const reopenedApp = await restartStore(app.services);
      expectAllOrNothing(app, await readStoredState(reopenedApp.services), failure);
      if (calls[faultIndex].method !== 'deleteTemporaryFile') {
        expectNoTemporaryFiles(app);
      }
      return failure;
    }));

  test('stores all or nothing when the disk fills up at any point', async () => {
    const app = await startApp();
    let failure: Failure | null;
    let freePageCount = 0;
    do {
      app.services.sqlDriver.limitFreePages(freePageCount);

      ({ failure } = await attemptWorkflow(app, workflow));

      expect([null, { code: 'storageFull' }]).toContainEqual(failure);
      expectAllOrNothing(app, await readStoredState(app.services), failure);
      expectNoTemporaryFiles(app);
      freePageCount = isLongRun ? freePageCount + 3 : freePageCount * 5 + 5;
    } while (failure !== null);
  });

  test('stores all or nothing when the process ends after any batch', async () => {
    const app = await startApp();
    const databaseFiles: Uint8Array[] = [];

    await attemptWorkflow(app, workflow, {
      async onCall(call) {
        const result = await call.run();
        if (call.method === 'runBatch') {
          databaseFiles.push(app.services.sqlDriver.exportFile());
        }
        return result;
      },
    });

    for (const databaseBytes of databaseFiles) {
      const { services } = await startStore(await createFakeServices({ databaseBytes }));
      expect([stateBefore, ...committedStates]).toContainEqual(await readStoredState(services));
    }
  });

  test('stores all or nothing when it is cancelled at any step', () =>
    attemptWithFaults(cancellableIndexes, async (app, cancelIndex) => {
      const { dispatch, getState } = app.store;

      const { failure } = await attemptWorkflow(app, workflow, {
        onCall(call, index) {
          if (index === cancelIndex) {
            selectJobs(getState()).forEach(job => dispatch(cancelJob(job.id)));
          }
          return call.run();
        },
      });

      expect([null, { code: 'cancelled' }]).toContainEqual(failure);
      expectAllOrNothing(app, await readStoredState(app.services), failure);
      expectNoTemporaryFiles(app);
      return failure;
    }));

  test('runs once when it is dispatched twice at once', async () => {
    const app = await startApp();

    const { failure } = await attemptWorkflow(app, workflow, { dispatchCount: 2 });

    expect(failure).toBeNull();
    expect(await readStoredState(app.services)).toEqual(stateAfter);
    expect(listExportedFiles(app)).toEqual(exportedFiles);
    expectNoTemporaryFiles(app);
  });
});
