import { getSchemaPairReference } from '../../../src/models/schema';
import { minimalExampleQuery } from '../../../src/store/sharing/minimalExampleQuery';
import { clearBoundedCaches } from '../../../src/worker/createBoundedCache';
import { getWorkspace, readQuery, startStoreWithProject } from '../../support/startStore';

const LONG_LIST_PROJECT = {
  candidate: '{"maxItems":3000}',
  payloads: { list: JSON.stringify(Array.from({ length: 5000 }, (_, index) => `secret ${index}`)) },
};

function readExample(store) {
  const { schemas, project, payloads } = getWorkspace(store);
  const schemaPair = getSchemaPairReference(schemas, project.schemaOptions);
  const source = { schemaPair, payloadSha: payloads[0].sha256, address: {} };
  return readQuery(store, minimalExampleQuery, source);
}

test('a reduction that the worker has dropped starts again and gives the same example', async () => {
  const { store, services } = await startStoreWithProject(LONG_LIST_PROJECT);
  const expected = await readExample(store);
  const { runTask } = services.engineWorker;
  const statuses = [];
  services.engineWorker.runTask = async (name, input) => {
    const output = await runTask(name, input);
    if (statuses.push(output.status) === 1) {
      clearBoundedCaches();
    }
    return output;
  };

  expect(await readExample(store)).toEqual(expected);
  expect(statuses).toContain('missing');
});

test('the placeholders replace every value even when the removals reach their limit', async () => {
  const { store } = await startStoreWithProject(LONG_LIST_PROJECT);

  const { example } = await readExample(store);

  expect(example).toMatchObject({ isFullyReduced: false, marks: [] });
  expect(example.text).not.toContain('secret');
});
