import { getSchemaPairReference } from '../../src/models/schema';
import { apiOutlineQuery } from '../../src/store/api/apiQueries';
import { runDryRun } from '../../src/store/patches/runDryRun';
import { runReplay } from '../../src/store/replay/runReplay';
import { clearBoundedCaches } from '../../src/worker/createBoundedCache';
import { observeServices } from '../reliability/observeServices';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import {
  getPayloadId,
  getWorkspace,
  readQuery,
  startStoreWithProject,
} from '../support/startStore';

/** The worker loses its caches before every task. */
async function startEvictingApp() {
  const app = await startStoreWithProject(AMOUNT_PROJECT);
  observeServices(app.services, call => {
    clearBoundedCaches();
    return call.run();
  });
  return app;
}

test('a replay prepares the schemas again', async () => {
  const { store, projectId } = await startEvictingApp();

  await store.dispatch(runReplay({ projectId })).unwrap();

  expect(getWorkspace(store).replay.results[0]).toMatchObject({
    verdict: 'regression',
    entryIndexes: [0],
  });
});

test('a dry run prepares the schemas and the patch again', async () => {
  const { store, projectId } = await startEvictingApp();
  const payloadIds = [getPayloadId(store, 'free.json')];
  const patchText = '[{"op":"replace","path":"/amount","value":1}]';

  const { targets } = await store
    .dispatch(runDryRun({ projectId, patchText, payloadIds, expandsWildcards: false }))
    .unwrap();

  expect(targets).toMatchObject([{ verdicts: { before: 'regression', after: 'stable' } }]);
});

test('tasks that miss the same schemas together send them once', async () => {
  const { store, services } = await startStoreWithProject(AMOUNT_PROJECT);
  const { schemas, project } = getWorkspace(store);
  const reference = getSchemaPairReference(schemas, project.schemaOptions);
  const runTask = jest.spyOn(services.engineWorker, 'runTask');
  clearBoundedCaches();

  await Promise.all(
    ['baseline', 'candidate'].map(side => readQuery(store, apiOutlineQuery, { reference, side })),
  );

  expect(runTask.mock.calls.filter(([, input]) => input.encodedSchemas)).toHaveLength(1);
});
