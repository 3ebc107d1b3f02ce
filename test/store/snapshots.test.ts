import { deletePayloads } from '../../src/store/payloads/deletePayloads';
import { renamePayload } from '../../src/store/payloads/renamePayload';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { updateSchemaOptions } from '../../src/store/schemas/updateSchemaOptions';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { restoreSnapshot } from '../../src/store/snapshots/restoreSnapshot';
import { selectDrafts, setDraftText } from '../../src/store/state/draftsSlice';
import { computeSha256 } from '../fakes/createFakeServices';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import {
  getPayloadId,
  getWorkspace,
  type ProjectSeed,
  readSnapshots,
  startStoreWithProject,
} from '../support/startStore';

async function startWithSnapshot(seed: ProjectSeed = AMOUNT_PROJECT) {
  const { store, projectId } = await startStoreWithProject(seed);
  await store.dispatch(createSnapshot({ projectId, label: 'v1' })).unwrap();
  return { store, projectId, snapshotId: (await readSnapshots(store))[0].id };
}

test('corpusSha covers the sorted hashes, with duplicates and no trailing newline', async () => {
  const { store } = await startWithSnapshot({ payloads: { a: '2', b: '1', c: '2' } });

  const sortedHashes = [computeSha256('1'), computeSha256('2'), computeSha256('2')];
  expect((await readSnapshots(store))[0].corpusSha).toBe(computeSha256(sortedHashes.join('\n')));
});

test('Restore returns deleted payloads with their IDs', async () => {
  const { store, projectId, snapshotId } = await startWithSnapshot();
  const { payloads } = getWorkspace(store);
  await store.dispatch(deletePayloads({ projectId, payloadIds: [payloads[0].id] }));

  await store.dispatch(restoreSnapshot({ projectId, snapshotId }));

  expect(getWorkspace(store).payloads).toEqual(payloads);
});

test('Restore returns the keyword profile', async () => {
  const { store, projectId, snapshotId } = await startWithSnapshot();
  await store.dispatch(updateSchemaOptions({ projectId, profile: 'full' }));

  await store.dispatch(restoreSnapshot({ projectId, snapshotId }));

  expect(getWorkspace(store).project.schemaOptions.profile).toBe('subset');
});

test('Restore keeps the replaced state as a "Before restore" snapshot', async () => {
  const { store, projectId, snapshotId } = await startWithSnapshot();
  await store.dispatch(saveSchema({ projectId, side: 'candidate', text: 'true' }));

  await store.dispatch(restoreSnapshot({ projectId, snapshotId }));

  expect(await readSnapshots(store)).toMatchObject([
    { label: 'Before restore', candidateSha: computeSha256('true'), equalsCurrentState: false },
    { label: 'v1', equalsCurrentState: true },
  ]);
});

test('Restore adds no snapshot when an identical one exists', async () => {
  const { store, projectId, snapshotId } = await startWithSnapshot();

  await store.dispatch(restoreSnapshot({ projectId, snapshotId }));

  expect((await readSnapshots(store)).map(snapshot => snapshot.label)).toEqual(['v1']);
});

test('a renamed payload makes the state differ from a snapshot', async () => {
  const { store, projectId } = await startWithSnapshot();
  const payloadId = getPayloadId(store, 'paid.json');

  await store.dispatch(renamePayload({ projectId, payloadId, fileName: 'settled.json' }));

  expect((await readSnapshots(store))[0].equalsCurrentState).toBe(false);
});

test('Restore discards only the drafts that would hide the restored text', async () => {
  const { store, projectId, snapshotId } = await startWithSnapshot();
  for (const draftKey of ['schema:baseline', 'payload:a', 'newPayload', 'patch'] as const) {
    store.dispatch(setDraftText({ projectId, draftKey, text: '[' }));
  }

  await store.dispatch(restoreSnapshot({ projectId, snapshotId }));

  const draftKeys = selectDrafts(store.getState()).map(draft => draft.draftKey);
  expect(draftKeys).toEqual(['newPayload', 'patch']);
});
