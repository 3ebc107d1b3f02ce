import { describeStaleness } from '../../src/pages/shared/replay/describeStaleness';
import { addPayload } from '../../src/store/payloads/addPayload';
import { assignPayloads } from '../../src/store/payloads/assignPayloads';
import { runReplay } from '../../src/store/replay/runReplay';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { updateSchemaOptions } from '../../src/store/schemas/updateSchemaOptions';
import { getPayloadId, getWorkspace, startStoreWithProject } from '../support/startStore';

async function startReplayedProject() {
  const { store, projectId } = await startStoreWithProject({ payloads: { 'one.json': '1' } });
  await store.dispatch(runReplay({ projectId })).unwrap();
  return { store, projectId };
}

test('a current replay is not described as stale', async () => {
  const { store } = await startReplayedProject();

  expect(describeStaleness(getWorkspace(store))).toBeNull();
});

test('every changed input is named', async () => {
  const { store, projectId } = await startReplayedProject();

  await store.dispatch(saveSchema({ projectId, side: 'candidate', text: 'true' })).unwrap();
  await store.dispatch(addPayload({ projectId, fileName: 'two.json', text: '2' })).unwrap();

  expect(describeStaleness(getWorkspace(store))).toBe(
    'The candidate and corpus changed since the last replay.',
  );
});

test('a changed role is named', async () => {
  const { store, projectId } = await startReplayedProject();

  await store.dispatch(updateSchemaOptions({ projectId, role: 'outgoing' })).unwrap();

  expect(describeStaleness(getWorkspace(store))).toBe('The role changed since the last replay.');
});

test('an assignment is a change of the corpus', async () => {
  const { store, projectId } = await startReplayedProject();
  const payloadIds = [getPayloadId(store, 'one.json')];
  const assignment = { kind: 'component', name: 'Order', messageKind: 'request' };

  await store.dispatch(assignPayloads({ projectId, payloadIds, assignment })).unwrap();

  expect(describeStaleness(getWorkspace(store))).toBe('The corpus changed since the last replay.');
});
