import { deleteProject } from '../../src/store/projects/deleteProject';
import { renameProject } from '../../src/store/projects/renameProject';
import { runReplay } from '../../src/store/replay/runReplay';
import { selectJobs } from '../../src/store/state/jobsSlice';
import { getProjects, restartStore, waitUntilIdle } from '../support/startStore';
import { listIntegrityProblems, readStoredState } from './readStoredState';
import { type Base, type BaseApp, createBase, startBaseApp } from './startBaseApp';
import { WORKFLOWS } from './workflows';

let base: Base;

beforeAll(async () => {
  jest.useFakeTimers();
  base = await createBase(10);
});
afterAll(() => jest.useRealTimers());

async function readInputs({ services, projectId }: BaseApp) {
  const rows = await services.sqlDriver.runQuery({
    sql: `SELECT
      (SELECT group_concat(sha256 || coalesce(assignment, ''))
        FROM (SELECT sha256, assignment FROM Payload WHERE projectId = ?1 ORDER BY id)),
      (SELECT group_concat(sha256) FROM (SELECT sha256 FROM Schema WHERE projectId = ?1 ORDER BY side)),
      schemaOptions FROM Project WHERE id = ?1`,
    params: [projectId],
  });
  return JSON.stringify(rows);
}

describe.each(WORKFLOWS.filter(({ name }) => name !== 'replay'))(
  '$name during a replay',
  workflow => {
    async function runDuringReplay(app: BaseApp) {
      const { store, services, projectId } = app;
      const pause = services.engineWorker.pauseNextTask('replayPayloads');
      const replaying = store.dispatch(runReplay({ projectId }));
      await pause.started;
      const files = workflow.listFiles?.(app).map(services.fileService.copyFile) ?? [];
      await workflow.run({ ...app, files });
      pause.resume();
      const { payload: outcome } = await replaying;
      await waitUntilIdle(store);
      return outcome;
    }

    test('leaves whole data, and a replay that is current only if no input changed', async () => {
      const app = await startBaseApp(base);
      const inputsBefore = await readInputs(app);

      const outcome = await runDuringReplay(app);

      expect([undefined, 'cancelled']).toContain(outcome.code);
      expect(selectJobs(app.store.getState())).toEqual([]);
      expect(await listIntegrityProblems(app.services)).toEqual([]);
      expect(await readStoredState(app.services)).toEqual(
        await readStoredState((await restartStore(app.services)).services),
      );
      const project = getProjects(app.store).find(({ id }) => id === app.projectId);
      expect(project?.replayStale ?? true).toBe((await readInputs(app)) !== inputsBefore);
    });
  },
);

test('renaming a project that has just been deleted fails', async () => {
  const { store, projectId } = await startBaseApp(base);

  store.dispatch(deleteProject({ projectId }));
  const renaming = store.dispatch(renameProject({ projectId, projectName: 'Invoices' })).unwrap();

  await expect(renaming).rejects.toEqual({ code: 'recordNotFound' });
});
