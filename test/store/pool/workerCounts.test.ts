import { importFiles } from '../../../src/store/imports/importFiles';
import { applyInverse } from '../../../src/store/patches/applyInverse';
import { applyPatch } from '../../../src/store/patches/applyPatch';
import { runDryRun } from '../../../src/store/patches/runDryRun';
import { getWorkspace } from '../../support/startStore';
import { createAmountTexts, startPoolHarness } from './poolHarness';

const OPERATIONS = [{ op: 'copy', from: '/amount', path: '/total' }];

/** 500 files and a capture that overflows the project, with duplicates and malformed payloads. */
async function runEveryJob(poolOptions) {
  const harness = await startPoolHarness(poolOptions);
  const { store, services, projectId } = harness;
  const texts = createAmountTexts(2200).map((text, index) =>
    index % 97 === 0 ? `[${text}` : text,
  );
  const listPayloads = () =>
    getWorkspace(store).payloads.map(({ fileName, sha256 }) => `${fileName} ${sha256}`);

  const files = texts
    .slice(0, 500)
    .map((content, index) => services.fileService.copyFile({ name: `${index}.json`, content }));
  const fileImport = await store.dispatch(importFiles({ projectId, files })).unwrap();
  const captureImport = await harness.importLines(texts, { skipsDuplicates: true });
  const imported = listPayloads();

  await harness.runReplay();
  const replayed = await services.sqlDriver.runQuery({
    sql: 'SELECT fileName, verdict, evidence FROM ReplayResult ORDER BY rowid',
  });

  const request = harness.createPatchRequest(OPERATIONS);
  const { targets } = await store.dispatch(runDryRun(request)).unwrap();
  const dryRun = targets.map(({ fileName, verdicts, outcome }) => [fileName, verdicts, outcome]);
  const { patchRunId } = await store.dispatch(applyPatch(request)).unwrap();
  const patched = listPayloads();
  await store.dispatch(applyInverse({ projectId, runId: patchRunId })).unwrap();
  const reverted = listPayloads();

  const results = { fileImport, captureImport, imported, replayed, dryRun, patched, reverted };
  return { results, workers: harness.workers };
}

let sharedRun;
let poolRun;

beforeAll(async () => {
  sharedRun = await runEveryJob({ startDelayMs: Infinity });
  poolRun = await runEveryJob({ workerCount: 3 });
}, 120_000);

test.each(['fileImport', 'captureImport', 'imported', 'replayed', 'dryRun', 'patched', 'reverted'])(
  '%s is the same on three workers as on the shared one',
  name => {
    expect(poolRun.results[name]).toEqual(sharedRun.results[name]);
  },
);

test.each(['inspectDocuments', 'replayPayloads', 'patchPayloads', 'applyInverses'])(
  '%s runs on several workers',
  name => {
    expect(poolRun.workers.countThreadsThatRan(name)).toBeGreaterThan(2);
  },
);

test('only the shared worker outlives the jobs', () => {
  expect(poolRun.workers.listRunningThreads()).toEqual([poolRun.workers.threads[0]]);
});

test('jobs that end within the start delay start no worker', () => {
  expect(sharedRun.workers.threads).toHaveLength(1);
});
