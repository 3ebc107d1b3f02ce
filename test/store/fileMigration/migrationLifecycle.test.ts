import { saveMigrationOutput } from '../../../src/store/fileMigration/saveMigrationOutput';
import { deleteProject } from '../../../src/store/projects/deleteProject';
import {
  discardFileMigration,
  updateFileMigration,
} from '../../../src/store/state/fileMigrationSlice';
import { waitUntilIdle } from '../../support/startStore';
import { startMigrationHarness } from './migrationHarness';

const LONG_LOG = '{"id":"1"}\n'.repeat(200);
const SMALL_CHUNKS = { chunkBytes: 64 };

function flushCleanup() {
  return new Promise(resolve => setImmediate(resolve));
}

async function stopMigration() {
  const harness = await startMigrationHarness();
  const { store, projectId, interceptAppend, migrateContent } = harness;
  interceptAppend(8, () => store.dispatch(updateFileMigration({ projectId, isStopping: true })));
  await migrateContent(LONG_LOG, SMALL_CHUNKS);
  return harness;
}

test('Stop keeps as many inverses as migrated lines, and marks them as partial', async () => {
  const { getMigration, readLines } = await stopMigration();

  const { completeness, tally } = getMigration();

  expect(completeness).toEqual({ status: 'stopped' });
  expect(tally.counts.migrated).toBeGreaterThan(0);
  expect(tally.counts.migrated).toBeLessThan(200);
  expect(readLines('migrated')).toHaveLength(tally.counts.migrated);
  expect(readLines('inverses')).toHaveLength(tally.counts.migrated);
});

test('a partial output is saved under a name that says so', async () => {
  const { store, services, projectId, readLines } = await stopMigration();

  await store.dispatch(saveMigrationOutput({ projectId, kind: 'migrated' })).unwrap();

  const [{ name, bytes }] = services.fileService.savedFiles;
  expect(name).toBe('orders-migrated-partial.jsonl');
  expect(new TextDecoder().decode(bytes)).toBe(`${readLines('migrated').join('\n')}\n`);
});

test('a whole output is saved under the name of its source', async () => {
  const { store, services, projectId, migrateContent } = await startMigrationHarness();
  await migrateContent(LONG_LOG);

  await store.dispatch(saveMigrationOutput({ projectId, kind: 'inverses' })).unwrap();

  expect(services.fileService.savedFiles[0].name).toBe('orders-inverses.jsonl');
});

test('dismissing the file browser leaves the output unsaved', async () => {
  const { store, services, projectId, migrateContent, getMigration } =
    await startMigrationHarness();
  await migrateContent(LONG_LOG);
  services.fileService.cancelNextSave();

  await store.dispatch(saveMigrationOutput({ projectId, kind: 'migrated' }));

  expect(getMigration().savedKinds).toEqual([]);
});

test('a failed write leaves no output, because its lines would not correspond', async () => {
  const { services, interceptAppend, migrateContent } = await startMigrationHarness();
  interceptAppend(5, () => Promise.reject(new Error('ENOSPC')));

  const migration = await migrateContent(LONG_LOG, SMALL_CHUNKS);
  await flushCleanup();

  expect(migration).toMatchObject({
    outputs: null,
    completeness: { status: 'failed', failure: { code: 'storageFull' } },
  });
  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test('a file that gives no record fails with its cause', async () => {
  const { migrateContent } = await startMigrationHarness();

  const migration = await migrateContent('');

  expect(migration).toMatchObject({
    outputs: null,
    completeness: { status: 'failed', failure: { code: 'invalidFile' } },
  });
});

test('discarding a migration deletes its files', async () => {
  const { store, services, projectId, migrateContent } = await startMigrationHarness();
  await migrateContent(LONG_LOG);

  store.dispatch(discardFileMigration(projectId));
  await flushCleanup();

  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test('deleting the project during a migration leaves no file', async () => {
  const { store, services, projectId, interceptAppend, migrateContent } =
    await startMigrationHarness();
  interceptAppend(4, () => store.dispatch(deleteProject({ projectId })));

  await migrateContent(LONG_LOG, SMALL_CHUNKS);
  await waitUntilIdle(store);
  await flushCleanup();

  expect(services.fileService.countTemporaryFiles()).toBe(0);
});
