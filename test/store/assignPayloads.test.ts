import { assignPayloads } from '../../src/store/payloads/assignPayloads';
import { repairPayloads } from '../../src/store/payloads/repairPayloads';
import { runReplay } from '../../src/store/replay/runReplay';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import {
  getPayloadId,
  getWorkspace,
  readSnapshots,
  startStoreWithProject,
} from '../support/startStore';

const ORDER = { kind: 'component', name: 'Order', messageKind: 'request' } as const;

/** Assigns `a.json`, and leaves `b.json` without an assignment. */
async function startAssignedProject() {
  const app = await startStoreWithProject({ payloads: { 'a.json': '[1,]', 'b.json': '{}' } });
  const selection = { projectId: app.projectId, payloadIds: [getPayloadId(app.store, 'a.json')] };
  const setAssignment = assignment =>
    app.store.dispatch(assignPayloads({ ...selection, assignment })).unwrap();
  await setAssignment(ORDER);
  return { ...app, selection, setAssignment };
}

test('only the selected payloads are assigned', async () => {
  const { store } = await startAssignedProject();

  expect(getWorkspace(store).payloads.map(({ assignment }) => assignment)).toEqual([
    ORDER,
    undefined,
  ]);
});

test('a cleared assignment is absent', async () => {
  const { store, setAssignment } = await startAssignedProject();

  await setAssignment(null);

  expect(getWorkspace(store).payloads[0]).not.toHaveProperty('assignment');
});

test('a repair keeps the assignment', async () => {
  const { store, selection } = await startAssignedProject();

  await store.dispatch(repairPayloads(selection)).unwrap();

  expect(getWorkspace(store).payloads[0]).toMatchObject({ sizeBytes: 3, assignment: ORDER });
});

describe.each([
  ['another assignment', { ...ORDER, name: 'Refund' }, true],
  ['no assignment', null, true],
  ['the same assignment', { messageKind: 'request', name: 'Order', kind: 'component' }, false],
])('after a change to %s', (_description, assignment, isChanged) => {
  test(`replayStale is ${isChanged}`, async () => {
    const { store, projectId, setAssignment } = await startAssignedProject();
    await store.dispatch(runReplay({ projectId })).unwrap();

    await setAssignment(assignment);

    expect(getWorkspace(store).project.replayStale).toBe(isChanged);
  });

  test(`a snapshot's equalsCurrentState is ${!isChanged}`, async () => {
    const { store, projectId, setAssignment } = await startAssignedProject();
    await store.dispatch(createSnapshot({ projectId, label: 'Assigned' })).unwrap();

    await setAssignment(assignment);

    expect((await readSnapshots(store))[0].equalsCurrentState).toBe(!isChanged);
  });
});
