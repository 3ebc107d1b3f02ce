import { readSchemaOrigins } from '../../../src/database/schemaRepository';
import { openPackage } from '../../../src/store/packages/openPackage';
import { savePackage } from '../../../src/store/packages/savePackage';
import { duplicateProject } from '../../../src/store/projects/duplicateProject';
import { startSchemaImport } from '../../../src/store/schemaImport/startSchemaImport';
import { replaceSchema, swapSchemasAndDrafts } from '../../../src/store/schemas/editSchemas';
import { saveSchema } from '../../../src/store/schemas/saveSchema';
import { createSnapshot } from '../../../src/store/snapshots/createSnapshot';
import { restoreSnapshot } from '../../../src/store/snapshots/restoreSnapshot';
import { createEventZip } from '../../support/schemaFileFixtures';
import { readSnapshots, startStoreWithProject } from '../../support/startStore';

const ORIGIN = {
  fileName: 'events-1.zip',
  rootNames: ['issues/closed.json', 'issues/opened.json'],
};

async function startHarness() {
  const { store, services, projectId } = await startStoreWithProject();
  const side = 'candidate';
  await store.dispatch(replaceSchema({ projectId, side, text: 'true', origin: ORIGIN })).unwrap();
  return {
    store,
    services,
    projectId,
    readOrigins: (id = projectId) =>
      store.dispatch((_dispatch, _getState, { database }) => readSchemaOrigins(database, id)),
    startImport(file, importedSide = side) {
      services.fileService.pickNext([file]);
      return store.dispatch(startSchemaImport({ projectId, side: importedSide })).unwrap();
    },
  };
}

/** Takes a snapshot, imports another file and returns the snapshot's ID. */
async function moveOriginIntoSnapshot(store, projectId) {
  await store.dispatch(createSnapshot({ projectId, label: 'v1' })).unwrap();
  const origin = { fileName: 'other.json', rootNames: [] };
  await store.dispatch(replaceSchema({ projectId, side: 'candidate', text: 'false', origin }));
  return (await readSnapshots(store))[0].id;
}

test('the next revision needs no choice of roots', async () => {
  const { startImport } = await startHarness();

  expect(await startImport(createEventZip('2', ['opened', 'closed', 'pinned']))).toMatchObject({
    kind: 'store',
    schema: { origin: { ...ORIGIN, fileName: 'events-2.zip' } },
  });
});

test('a revision without one of the roots asks', async () => {
  const { startImport } = await startHarness();

  expect(await startImport(createEventZip('2', ['opened']))).toMatchObject({
    kind: 'choose',
    choice: { missingNames: ['events-2/issues/closed.json'] },
  });
});

test("a side without an origin preselects the other side's roots", async () => {
  const { startImport } = await startHarness();

  const { choice } = await startImport(createEventZip('2', ['opened', 'closed']), 'baseline');

  expect(choice.selectedNames).toEqual([
    'events-2/issues/closed.json',
    'events-2/issues/opened.json',
  ]);
});

test('an edit keeps the origin, and marks it as edited', async () => {
  const { store, projectId, readOrigins } = await startHarness();

  await store.dispatch(saveSchema({ projectId, side: 'candidate', text: 'false' })).unwrap();

  expect((await readOrigins()).candidate).toEqual({ ...ORIGIN, isEdited: true });
});

test('saving the imported text again does not mark the origin as edited', async () => {
  const { store, projectId, readOrigins } = await startHarness();

  await store.dispatch(saveSchema({ projectId, side: 'candidate', text: 'true' })).unwrap();

  expect((await readOrigins()).candidate).toEqual(ORIGIN);
});

test('a package keeps the mark of an edited origin', async () => {
  const { store, services, projectId, readOrigins } = await startHarness();
  await store.dispatch(saveSchema({ projectId, side: 'candidate', text: 'false' })).unwrap();
  await store.dispatch(savePackage({ projectId })).unwrap();
  const { bytes } = services.fileService.savedFiles.at(-1);
  services.fileService.pickNext([{ name: 'a.jsonforge', content: bytes }]);

  const opened = await store.dispatch(openPackage({})).unwrap();

  expect((await readOrigins(opened.projectId)).candidate.isEdited).toBe(true);
});

test('Swap moves the origin with its schema', async () => {
  const { store, projectId, readOrigins } = await startHarness();

  await store.dispatch(swapSchemasAndDrafts({ projectId })).unwrap();

  expect(await readOrigins()).toEqual({ baseline: ORIGIN, candidate: null });
});

test('Duplicate copies the origin', async () => {
  const { store, projectId, readOrigins } = await startHarness();

  const copy = await store.dispatch(duplicateProject({ projectId })).unwrap();

  expect((await readOrigins(copy.projectId)).candidate).toEqual(ORIGIN);
});

test("a package carries the project's origins and those that its snapshots restore", async () => {
  const { store, services, projectId, readOrigins } = await startHarness();
  const snapshotId = await moveOriginIntoSnapshot(store, projectId);
  await store.dispatch(savePackage({ projectId })).unwrap();
  const { bytes } = services.fileService.savedFiles.at(-1);
  services.fileService.pickNext([{ name: 'a.jsonforge', content: bytes }]);

  const opened = await store.dispatch(openPackage({})).unwrap();

  expect((await readOrigins(opened.projectId)).candidate.fileName).toBe('other.json');
  await store.dispatch(restoreSnapshot({ projectId: opened.projectId, snapshotId })).unwrap();
  expect((await readOrigins(opened.projectId)).candidate).toEqual(ORIGIN);
});
