import { cancelJob } from '../../src/store/jobs/cancelJob';
import { applyPatch } from '../../src/store/patches/applyPatch';
import { renamePayload } from '../../src/store/payloads/renamePayload';
import { selectJobs } from '../../src/store/state/jobsSlice';
import { openProject } from '../../src/store/workspace/openProject';
import { selectWorkspace } from '../../src/store/workspace/workspaceQuery';
import { observeServices } from '../reliability/observeServices';
import { getPayloadId, getWorkspace, seedProject, startStore } from '../support/startStore';

async function startTwoProjects() {
  const { store, services } = await startStore();
  const closedId = await seedProject(store, { name: 'Closed', payloads: { 'a.json': '{}' } });
  const closedPayloadId = getPayloadId(store, 'a.json');
  const openId = await seedProject(store, { name: 'Open', payloads: { 'b.json': '{}' } });
  return { store, services, closedId, closedPayloadId, openId };
}

test('a project opens while a cancelled patch still occupies the worker', async () => {
  const { store, services, closedId, openId } = await startTwoProjects();
  const pause = services.engineWorker.pauseNextTask('patchPayloads');
  const payloadIds = [getPayloadId(store, 'b.json')];
  store.dispatch(
    applyPatch({ projectId: openId, patchText: '[]', expandsWildcards: false, payloadIds }),
  );
  await pause.started;
  store.dispatch(cancelJob(selectJobs(store.getState())[0].id));

  await store.dispatch(openProject({ projectId: closedId })).unwrap();

  expect(getWorkspace(store).project.name).toBe('Closed');
});

test('a project that is opened again while it loads is loaded once', async () => {
  const { store, closedId } = await startTwoProjects();
  const workspaces = new Set();
  store.subscribe(() => workspaces.add(selectWorkspace(store.getState())));

  await Promise.all([
    store.dispatch(openProject({ projectId: closedId })),
    store.dispatch(openProject({ projectId: closedId })),
  ]);

  expect([...workspaces].filter(workspace => workspace?.project.id === closedId)).toHaveLength(1);
});

test('the second call for a loading project resolves once it is loaded', async () => {
  const { store, closedId } = await startTwoProjects();
  store.dispatch(openProject({ projectId: closedId }));

  await store.dispatch(openProject({ projectId: closedId }));

  expect(getWorkspace(store).project.name).toBe('Closed');
});

test('the last of several calls decides which project is open', async () => {
  const { store, closedId, openId } = await startTwoProjects();

  await Promise.all(
    [closedId, openId, closedId].map(projectId => store.dispatch(openProject({ projectId }))),
  );

  expect(getWorkspace(store).project.name).toBe('Closed');
});

test('a write that commits while its project loads is in the workspace when it resolves', async () => {
  const { store, services, closedId: projectId, closedPayloadId } = await startTwoProjects();
  observeServices(services, async call => {
    const result = await call.run();
    if (call.method === 'runQuery' && call.args[0].sql.includes('FROM Draft')) {
      await new Promise(resolve => setImmediate(resolve));
    }
    return result;
  });
  store.dispatch(openProject({ projectId }));

  await store
    .dispatch(renamePayload({ projectId, payloadId: closedPayloadId, fileName: 'new.json' }))
    .unwrap();

  expect(getWorkspace(store).payloads.map(payload => payload.fileName)).toEqual(['new.json']);
});
