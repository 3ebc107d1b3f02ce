import { getSchemaPairReference } from '../../src/models/schema';
import { diffQuery } from '../../src/store/diff/diffQuery';
import { capturePreviewQuery } from '../../src/store/imports/capturePreviewQuery';
import { renamePayload } from '../../src/store/payloads/renamePayload';
import { savePayload } from '../../src/store/payloads/savePayload';
import { deleteProject } from '../../src/store/projects/deleteProject';
import { runReplay } from '../../src/store/replay/runReplay';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { snapshotListQuery } from '../../src/store/snapshots/snapshotListQuery';
import { queryApi } from '../../src/store/state/queryApi';
import { selectReplayFilter, setReplayFilter } from '../../src/store/state/replaySlice';
import { openProject } from '../../src/store/workspace/openProject';
import { selectWorkspaceState } from '../../src/store/workspace/workspaceQuery';
import { computeSha256 } from '../fakes/createFakeServices';
import { observeServices } from '../reliability/observeServices';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import {
  getPayloadId,
  getQueryState,
  getWorkspace,
  readWorkspaceWithHistory,
  seedProject,
  startStoreWithProject,
} from '../support/startStore';
import { startImportHarness } from './imports/importHarness';

type App = Awaited<ReturnType<typeof startStoreWithProject>>;

async function startReplayedProject() {
  const app = await startStoreWithProject(AMOUNT_PROJECT);
  await app.store.dispatch(runReplay({ projectId: app.projectId })).unwrap();
  return app;
}

function renamePaidPayload({ store, projectId }: App) {
  const payloadId = getPayloadId(store, 'paid.json');
  return store.dispatch(renamePayload({ projectId, payloadId, fileName: 'new.json' })).unwrap();
}

/** Every workspace state that a page could render during a save, with one query in each macrotask. */
async function listStatesDuringSave({ store, services, projectId }: App) {
  const states = [];
  store.subscribe(() => states.push(selectWorkspaceState(store.getState())));
  observeServices(services, async call => {
    const result = await call.run();
    await new Promise(resolve => setImmediate(resolve));
    return result;
  });
  const payloadId = getPayloadId(store, 'paid.json');
  await store.dispatch(savePayload({ projectId, payloadId, text: 'null' })).unwrap();
  return states;
}

async function renameWhileReadsFail(app: App) {
  const stopObserving = observeServices(app.services, call =>
    call.method === 'runQuery' && call.args[0].sql.includes('FROM ReplayResult')
      ? Promise.reject(new Error('I/O error'))
      : call.run(),
  );
  await renamePaidPayload(app);
  stopObserving();
}

describe('a write', () => {
  test('keeps the identity of the parts whose tables it did not write', async () => {
    const { store, projectId } = await startReplayedProject();
    const before = getWorkspace(store);

    await store.dispatch(saveSchema({ projectId, side: 'candidate', text: 'true' })).unwrap();

    const after = getWorkspace(store);
    expect(Object.keys(after).filter(name => after[name] !== before[name])).toEqual([
      'project',
      'schemas',
    ]);
  });

  test('does not read the history that no page shows', async () => {
    const app = await startReplayedProject();
    await readWorkspaceWithHistory(app.store);
    const runQuery = jest.spyOn(app.services.sqlDriver, 'runQuery');

    await renamePaidPayload(app);

    const sql = runQuery.mock.calls.map(([statement]) => statement.sql).join();
    expect(sql).not.toMatch(/SnapshotPayload|PatchTarget/);
  });

  test('resolves once the history that a page shows has it', async () => {
    const { store, projectId } = await startReplayedProject();
    await store.dispatch(snapshotListQuery.initiate(projectId));

    await store.dispatch(createSnapshot({ projectId, label: 'v1' })).unwrap();

    expect(getQueryState(store, snapshotListQuery, projectId).value).toMatchObject([
      { label: 'v1' },
    ]);
  });

  test('does not wait for a running diff', async () => {
    const app = await startReplayedProject();
    const pause = app.services.engineWorker.pauseNextTask('prepareDiffRows');
    app.store.dispatch(diffQuery.initiate(getWorkspace(app.store).replay.run));
    await pause.started;

    await renamePaidPayload(app);

    expect(getPayloadId(app.store, 'new.json')).toBeDefined();
  });

  test('never shows a loading state', async () => {
    const states = await listStatesDuringSave(await startReplayedProject());

    expect(new Set(states.map(state => state.status))).toEqual(new Set(['ready']));
  });

  test('shows a changed input and the stale flag together', async () => {
    const states = await listStatesDuringSave(await startReplayedProject());

    const combinations = states.map(({ value: { payloads, project } }) => {
      const isChanged = payloads.some(payload => payload.sha256 === computeSha256('null'));
      return `changed: ${isChanged}, stale: ${project.replayStale}`;
    });
    expect(new Set(combinations)).toEqual(
      new Set(['changed: false, stale: false', 'changed: true, stale: true']),
    );
  });
});

describe('a failed read after a write', () => {
  test('is an error state', async () => {
    const app = await startReplayedProject();

    await renameWhileReadsFail(app);

    expect(selectWorkspaceState(app.store.getState())).toEqual({
      status: 'error',
      failure: { code: 'databaseError', detail: 'I/O error' },
    });
  });

  test('shows the write once it is retried', async () => {
    const app = await startReplayedProject();
    await renameWhileReadsFail(app);

    await app.store.dispatch(openProject({ projectId: app.projectId }));

    expect(getWorkspace(app.store).replay.results.map(result => result.fileName)).toContain(
      'new.json',
    );
  });
});

test('the text of a project that is no longer open leaves the state when it is deleted', async () => {
  const { store, projectId } = await startStoreWithProject({
    candidate: '{"required":["SECRET"]}',
  });
  const { schemas, project } = getWorkspace(store);
  const subscription = store.dispatch(
    diffQuery.initiate(getSchemaPairReference(schemas, project.schemaOptions)),
  );
  await subscription;
  await seedProject(store, { name: 'Other' });
  subscription.unsubscribe();

  await store.dispatch(deleteProject({ projectId })).unwrap();
  await Promise.all(store.dispatch(queryApi.util.getRunningQueriesThunk()));

  expect(JSON.stringify(store.getState())).not.toContain('SECRET');
});

test("the end of another project's replay keeps the open project's payload filter", async () => {
  const { store, projectId } = await startStoreWithProject(AMOUNT_PROJECT);
  await seedProject(store, { name: 'Other' });
  const filter = { kind: 'payloads', label: 'One cause', payloadIds: [], cause: null } as const;
  store.dispatch(setReplayFilter(filter));

  await store.dispatch(runReplay({ projectId })).unwrap();

  expect(selectReplayFilter(store.getState())).toEqual(filter);
});

test('a capture preview stops reading once it has no subscriber', async () => {
  const { store, services, selectFiles } = await startImportHarness();
  const runTask = jest.spyOn(services.engineWorker, 'runTask');
  const pause = services.engineWorker.pauseNextTask('readCaptureChunk');
  const preview = store.dispatch(
    capturePreviewQuery.initiate(selectFiles([{ name: 'a.jsonl', content: '1\n2' }])),
  );
  await pause.started;

  preview.unsubscribe();
  await preview;
  pause.resume();
  await new Promise(resolve => setImmediate(resolve));

  expect(runTask.mock.calls.map(([name]) => name).slice(-2)).toEqual([
    'readCaptureChunk',
    'closeCaptureReader',
  ]);
});
