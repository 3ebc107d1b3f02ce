import { DEFAULT_CAPTURE_OPTIONS } from '../../../src/formats/capture/defaultCaptureOptions';
import { migrateFile } from '../../../src/store/fileMigration/migrateFile';
import { cancelProjectJobs } from '../../../src/store/jobs/cancelJob';
import { startScan } from '../../../src/store/scans/startScan';
import { startPoolHarness } from './poolHarness';

/** Its record is too large for the shared worker. */
const LOG = { name: 'a.jsonl', content: `{"note":"${'x'.repeat(600_000)}"}\n{"amount":1}\n` };
const RECIPE = { name: 'Amounts', steps: [{ kind: 'remove', field: '/amount' }] };

test.each([
  ['scan', source => startScan(source)],
  ['migrateFile', source => migrateFile({ ...source, recipe: RECIPE })],
])('cancelling the job %s terminates its busy worker', async (jobKind, createAction) => {
  const { store, services, workers, projectId } = await startPoolHarness({
    startDelayMs: Infinity,
  });
  const file = services.fileService.copyFile(LOG);
  const blocked = workers.blockNextTask('prepareSchemas');
  const action = store.dispatch(
    createAction({ projectId, file, options: DEFAULT_CAPTURE_OPTIONS, assignment: null }),
  );
  const blockedThread = await blocked;

  store.dispatch(cancelProjectJobs(projectId, [jobKind]));
  await action;

  expect(blockedThread.isTerminated).toBe(true);
});
