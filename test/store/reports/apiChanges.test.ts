import { runReplay } from '../../../src/store/replay/runReplay';
import { reportPreviewQuery } from '../../../src/store/reports/reportPreviewQuery';
import { createHar } from '../../support/harFixtures';
import {
  createCall,
  createDescriptionText,
  createOperation,
  SHOP_API,
} from '../../support/replayApiFixtures';
import { readQuery, startStoreWithProject } from '../../support/startStore';

function createOrderApi(required) {
  const parameters = [{ name: 'limit', in: 'query', required }];
  return createDescriptionText({
    '/orders': { get: { ...createOperation({ response: {} }), parameters } },
  });
}

test('a parameter that becomes required counts only the calls that lack it', async () => {
  const calls = ['GET /orders', 'GET /orders?limit=1', 'GET /orders?limit=2'];
  const { store, projectId } = await startStoreWithProject({
    baseline: createOrderApi(false),
    candidate: createOrderApi(true),
    traffic: createHar(calls.map(call => createCall(call, { response: [] }))),
  });
  await store.dispatch(runReplay({ projectId })).unwrap();

  const request = { projectId, format: 'json', filter: { kind: 'all' } };
  const { changes } = JSON.parse((await readQuery(store, reportPreviewQuery, request)).text);

  expect(changes).toMatchObject([{ severity: 'breaking', field: 'limit', payloadCount: 1 }]);
});

test('an API in a project with the subset profile is reported with the full profile', async () => {
  const response = { properties: { id: { format: 'uuid' }, price: { format: 'money' } } };
  const description = createDescriptionText({ '/orders': { get: createOperation({ response }) } });
  const { store, projectId } = await startStoreWithProject({
    baseline: description,
    candidate: description,
  });
  await store.dispatch(runReplay({ projectId })).unwrap();

  const request = { projectId, format: 'json', filter: { kind: 'all' } };
  const report = JSON.parse((await readQuery(store, reportPreviewQuery, request)).text);

  expect(report).toMatchObject({
    profile: 'full',
    checksFormats: true,
    uncheckedFormats: ['money'],
  });
});

test.each(['| Regression | 3 |', '| Not checked | 1 |'])(
  'the verdict table sets an operation that fails closed apart: %s',
  async tableRow => {
    const { store, projectId } = await startStoreWithProject(SHOP_API);
    await store.dispatch(runReplay({ projectId })).unwrap();

    const request = { projectId, format: 'markdown', filter: { kind: 'all' } };
    const { text } = await readQuery(store, reportPreviewQuery, request);

    expect(text).toContain(tableRow);
  },
);
