import { applyInverse } from '../../src/store/patches/applyInverse';
import { runReplay } from '../../src/store/replay/runReplay';
import { exportReport } from '../../src/store/reports/exportReport';
import { startImportHarness } from '../store/imports/importHarness';
import { openPackageBytes, savePackageBytes } from '../store/packages/packageHarness';
import { getWorkspace, readPatchRuns } from '../support/startStore';
import { type ImportApp, patchCorpus } from './entryRoutes';
import { findLargestTransfer } from './findLargestTransfer';

const MEGABYTE = 1024 * 1024;

async function replayAndExportReports({ store, projectId }: ImportApp) {
  await store.dispatch(runReplay({ projectId })).unwrap();
  for (const format of ['json', 'markdown'] as const) {
    await store.dispatch(exportReport({ projectId, format, filter: { kind: 'all' } })).unwrap();
  }
}

test('6 MB of payloads pass through every workflow in transfers of less than 2 MB', async () => {
  const app = await startImportHarness({ candidate: '{"additionalProperties":false}' });
  const { store, services, projectId } = app;
  const files = Array.from({ length: 60 }, (_value, index) => ({
    name: `${index}.json`,
    content: `{"id":${index},"${'k'.repeat(50_000)}":0,"note":"${index}${'n'.repeat(55_000)}"}`,
  }));

  const { sizeBytes } = await findLargestTransfer(services, async () => {
    await app.runFileImport(files);
    await replayAndExportReports(app);
    await patchCorpus(app, '[{"op":"remove","path":"/note"}]');
    const runId = (await readPatchRuns(store))[0].id;
    await store.dispatch(applyInverse({ projectId, runId })).unwrap();
    await openPackageBytes(app, await savePackageBytes(app));
  });

  expect(sizeBytes).toBeLessThan(2 * MEGABYTE);
});

test('the evidence of a huge key is no larger than its payload', async () => {
  const schema = '{"additionalProperties":false}';
  const payloads = { 'a.json': `{"${'k'.repeat(MEGABYTE)}":0}` };
  const app = await startImportHarness({ baseline: schema, candidate: schema, payloads });

  const { sizeBytes } = await findLargestTransfer(app.services, () => replayAndExportReports(app));

  expect(sizeBytes).toBeLessThan(1.1 * MEGABYTE);
});

test('the causes of many huge keys do not add up in one transfer', async () => {
  const app = await startImportHarness({ candidate: '{"additionalProperties":false}' });
  await app.runFileImport(
    Array.from({ length: 40 }, (_value, index) => ({
      name: 'a.json',
      content: `{"${index}${'k'.repeat(90_000)}":0}`,
    })),
  );

  const { sizeBytes } = await findLargestTransfer(app.services, () => replayAndExportReports(app));

  expect(sizeBytes).toBeLessThan(2 * MEGABYTE);
});

test('two keys that differ only in what is clipped count as one cause', async () => {
  const prefix = 'k'.repeat(3000);
  const { store, projectId } = await startImportHarness({
    candidate: '{"additionalProperties":false}',
    payloads: { 'a.json': `{"${prefix}1":0,"${prefix}2":0}` },
  });

  await store.dispatch(runReplay({ projectId })).unwrap();

  expect(getWorkspace(store).replay.causes).toMatchObject([{ payloadCount: 1 }]);
});
