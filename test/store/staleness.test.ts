import type { AppStore } from '../../src/store/createAppStore';
import { addPayload } from '../../src/store/payloads/addPayload';
import { deletePayloads } from '../../src/store/payloads/deletePayloads';
import { renamePayload } from '../../src/store/payloads/renamePayload';
import { savePayload } from '../../src/store/payloads/savePayload';
import { runReplay } from '../../src/store/replay/runReplay';
import {
  replaceCandidateWithBaseline,
  swapSchemasAndDrafts,
} from '../../src/store/schemas/editSchemas';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { updateSchemaOptions } from '../../src/store/schemas/updateSchemaOptions';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { restoreSnapshot } from '../../src/store/snapshots/restoreSnapshot';
import { AMOUNT_BASELINE, AMOUNT_PROJECT } from '../support/orderFixtures';
import {
  getPayloadId,
  getWorkspace,
  readSnapshots,
  startStoreWithProject,
} from '../support/startStore';

type Ids = { projectId: string; payloadId: string; snapshotId: string };
type CreateAction = (ids: Ids) => Parameters<AppStore['dispatch']>[0];

async function getStalenessAfter(createAction: CreateAction) {
  const { store, projectId } = await startStoreWithProject(AMOUNT_PROJECT);
  await store.dispatch(createSnapshot({ projectId, label: 'v1' }));
  await store.dispatch(runReplay({ projectId }));
  const payloadId = getPayloadId(store, 'paid.json');
  const snapshotId = (await readSnapshots(store))[0].id;
  await store.dispatch(createAction({ projectId, payloadId, snapshotId })).unwrap();
  return getWorkspace(store).project.replayStale;
}

test.each<[string, CreateAction]>([
  ['adding a payload', ids => addPayload({ ...ids, fileName: 'a', text: '1' })],
  ['editing a payload', ids => savePayload({ ...ids, text: '1' })],
  ['deleting a payload', ids => deletePayloads({ ...ids, payloadIds: [ids.payloadId] })],
  ['editing a schema', ids => saveSchema({ ...ids, side: 'baseline', text: 'true' })],
  ['copying the baseline', ids => replaceCandidateWithBaseline(ids)],
  ['swapping the schemas', ids => swapSchemasAndDrafts(ids)],
  ['changing the profile', ids => updateSchemaOptions({ ...ids, profile: 'full' })],
  ['marking an annotation', ids => updateSchemaOptions({ ...ids, annotationKeywords: ['a'] })],
  ['restoring a snapshot', ids => restoreSnapshot(ids)],
])('%s makes the replay stale', async (_description, createAction) => {
  expect(await getStalenessAfter(createAction)).toBe(true);
});

test.each<[string, CreateAction]>([
  ['renaming a payload', ids => renamePayload({ ...ids, fileName: 'b' })],
  ['saving an unchanged payload', ids => savePayload({ ...ids, text: '{"amount":5}' })],
  [
    'saving an unchanged schema',
    ids => saveSchema({ ...ids, side: 'baseline', text: AMOUNT_BASELINE }),
  ],
  ['creating a snapshot', ids => createSnapshot({ ...ids, label: 'v2' })],
])('%s keeps the replay current', async (_description, createAction) => {
  expect(await getStalenessAfter(createAction)).toBe(false);
});
