import { describeStaleness } from '../../src/pages/shared/replay/describeStaleness';
import { addPayload } from '../../src/store/payloads/addPayload';
import { runReplay } from '../../src/store/replay/runReplay';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { getWorkspace, startStoreWithProject } from '../support/startStore';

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
