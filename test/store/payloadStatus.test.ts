import { getStatusAppearance } from '../../src/Components/verdicts/getStatusAppearance';
import { findOriginals } from '../../src/models/payload';
import { addPayload } from '../../src/store/payloads/addPayload';
import { savePayload } from '../../src/store/payloads/savePayload';
import { selectStatusFinder } from '../../src/store/payloads/selectStatusFinder';
import { runReplay } from '../../src/store/replay/runReplay';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { updateSchemaOptions } from '../../src/store/schemas/updateSchemaOptions';
import { createHar, createHarEntry } from '../support/harFixtures';
import { AMOUNT_BASELINE, AMOUNT_CANDIDATE, AMOUNT_PROJECT } from '../support/orderFixtures';
import { getPayloadId, getWorkspace, startStoreWithProject } from '../support/startStore';

async function startReplayedStore(seed = {}) {
  const harness = await startStoreWithProject({ ...AMOUNT_PROJECT, ...seed });
  await harness.store.dispatch(runReplay({ projectId: harness.projectId })).unwrap();
  return harness;
}

function listAppearances(store) {
  return getWorkspace(store)
    .payloads.map(selectStatusFinder(store.getState()))
    .map(getStatusAppearance);
}

function listLabels(store) {
  return listAppearances(store).map(appearance => appearance.label);
}

test('an edited payload loses its verdict, and the others keep theirs', async () => {
  const { store, projectId } = await startReplayedStore();
  const payloadId = getPayloadId(store, 'paid.json');

  await store.dispatch(savePayload({ projectId, payloadId, text: '{"amount":0}' })).unwrap();

  expect(listLabels(store)).toEqual(['Edited since replay', 'Regression']);
});

test('an added payload has no verdict', async () => {
  const { store, projectId } = await startReplayedStore();

  await store.dispatch(addPayload({ projectId, fileName: 'new.json', text: '{}' })).unwrap();

  expect(listLabels(store)).toEqual(['Stable', 'Regression', 'Not replayed']);
});

test('an edited schema makes every verdict stale', async () => {
  const { store, projectId } = await startReplayedStore();

  await store.dispatch(saveSchema({ projectId, side: 'candidate', text: 'false' })).unwrap();

  expect(listLabels(store)).toEqual(['Stale', 'Stale']);
});

test('another role makes every verdict stale', async () => {
  const { store, projectId } = await startReplayedStore();

  await store.dispatch(updateSchemaOptions({ projectId, role: 'outgoing' })).unwrap();

  expect(listLabels(store)).toEqual(['Stale', 'Stale']);
});

test.each(['{}', '{"dependentSchemas":{}}'])(
  'no payload has a verdict under the candidate %s',
  async candidate => {
    const { store } = await startReplayedStore({ candidate });

    expect(listLabels(store)).toEqual(['Not checked', 'Not checked']);
  },
);

test('a recovered outgoing payload is a warning', async () => {
  const seed = { ...AMOUNT_PROJECT, baseline: AMOUNT_CANDIDATE, candidate: AMOUNT_BASELINE };
  const { store, projectId } = await startStoreWithProject(seed);
  await store.dispatch(updateSchemaOptions({ projectId, role: 'outgoing' })).unwrap();

  await store.dispatch(runReplay({ projectId })).unwrap();

  expect(listAppearances(store)[1]).toMatchObject({
    label: 'Rejected by old readers',
    tone: 'warning',
  });
});

test.each([
  [false, 2],
  [true, 1],
])('with isApi %s, three equal bodies of two calls have %i duplicates', async (isApi, expected) => {
  const entries = [200, 201, 200].map(status => createHarEntry({ status }));
  const { store } = await startStoreWithProject({ traffic: createHar(entries) });

  expect(findOriginals(getWorkspace(store).payloads, isApi).size).toBe(expected);
});
