import { listRunChanges, listRunOperations } from '../../src/database/replayRunRepository';
import { formatCause } from '../../src/models/labels';
import { formatOutcomeSentence } from '../../src/models/outcome';
import { runReplay } from '../../src/store/replay/runReplay';
import { createHar } from '../support/harFixtures';
import {
  createCall,
  createDescriptionText,
  createOperation,
  SHOP_API,
} from '../support/replayApiFixtures';
import { getWorkspace, startStoreWithProject } from '../support/startStore';

const BROKEN_SCHEMA = { $ref: '#/components/schemas/Missing' };
const WITH_ID = { required: ['id'], properties: { id: { type: 'integer' } } };
const WITH_OPTIONAL_ID = { properties: { id: { type: 'integer' } } };

async function replayProject(seed) {
  const { store, projectId } = await startStoreWithProject(seed);
  await store.dispatch(runReplay({ projectId })).unwrap();
  const { project, replay } = getWorkspace(store);
  const database = store.dispatch((_dispatch, _getState, extra) => extra.database);
  const runAddress = { projectId, runId: replay.run.id };
  return {
    ...replay,
    project,
    outcome: [project.outcome.kind, formatOutcomeSentence(project.outcome)],
    changes: await listRunChanges(database, runAddress),
    operations: await listRunOperations(database, runAddress),
  };
}

/** Each side has one operation, POST /orders, with the given bodies. */
function replayOrders(baselineBodies, candidateBodies, calls) {
  const createText = bodies =>
    createDescriptionText({ '/orders': { post: createOperation(bodies) } });
  return replayProject({
    baseline: createText(baselineBodies),
    candidate: createText(candidateBodies),
    traffic: createHar(calls),
  });
}

describe('the outcome of an API', () => {
  test('is breaking when a request regresses', async () => {
    const { outcome } = await replayOrders({ request: WITH_OPTIONAL_ID }, { request: WITH_ID }, [
      createCall('POST /orders', { request: {} }),
    ]);

    expect(outcome).toEqual(['breaking', '1 payload would break.']);
  });

  test('needs review when a response regresses', async () => {
    const { outcome } = await replayOrders({ response: WITH_OPTIONAL_ID }, { response: WITH_ID }, [
      createCall('POST /orders', { response: {} }),
    ]);

    expect(outcome).toEqual(['needs_review', '1 outgoing payload fails the candidate.']);
  });

  test('counts the stable responses that carry a removed field', async () => {
    const { outcome } = await replayOrders({ response: WITH_ID }, { response: {} }, [
      createCall('POST /orders', { response: { id: 1 } }),
      createCall('POST /orders', { response: { id: 2 } }),
    ]);

    expect(outcome).toEqual(['breaking', '1 breaking change affects 2 payloads.']);
  });

  test('adds up the incoming and the outgoing regressions', async () => {
    const { outcome } = await replayOrders(
      { request: WITH_OPTIONAL_ID, response: WITH_OPTIONAL_ID },
      { request: WITH_ID, response: WITH_ID },
      [createCall('POST /orders', { request: {}, response: {} })],
    );

    expect(outcome[1]).toBe(
      '1 payload would break. 1 outgoing payload fails the candidate too, which makes 2 regressions.',
    );
  });

  test('counts all breaking changes when only some are exercised', async () => {
    const { outcome } = await replayOrders(
      { request: WITH_OPTIONAL_ID, response: WITH_ID },
      { request: WITH_ID, response: {} },
      [createCall('POST /orders', { response: { id: 1 } })],
    );

    expect(outcome[1]).toBe('2 breaking changes. No payload exercises 1 of them.');
  });

  test('says that old readers reject a recovered response', async () => {
    const { outcome } = await replayOrders(
      { response: { enum: [1] } },
      { response: { enum: [1, 2] } },
      [createCall('POST /orders', { response: 1 }), createCall('POST /orders', { response: 2 })],
    );

    expect(outcome).toEqual([
      'needs_review',
      '1 change needs review. Old readers reject 1 outgoing payload that the candidate allows. 1 payload fails the baseline, so it could not show a regression.',
    ]);
  });

  test('counts the unmatched payloads when it is compatible', async () => {
    const { outcome } = await replayOrders({ request: WITH_ID }, { request: WITH_OPTIONAL_ID }, [
      createCall('POST /orders', { request: { id: 1 } }),
      createCall('POST /carts', { request: {} }),
    ]);

    expect(outcome).toEqual([
      'compatible',
      'No breaking changes. 1 payload matches no operation, so it could not show a regression.',
    ]);
  });

  test('needs review when no payload matches', async () => {
    const { outcome } = await replayOrders({ request: WITH_ID }, { request: WITH_ID }, [
      createCall('POST /carts', { request: {} }),
    ]);

    expect(outcome).toEqual([
      'needs_review',
      'No payload could be matched. 1 payload matches no operation, so it could not show a regression.',
    ]);
  });

  test('rests on the changes alone without traffic', async () => {
    const { outcome } = await replayOrders({ response: WITH_ID }, { response: {} }, []);

    expect(outcome).toEqual([
      'breaking',
      '1 breaking change that no payload exercises. No payloads were replayed.',
    ]);
  });

  test('never calls the removal of an operation with traffic unexercised', async () => {
    const { outcome } = await replayProject({
      baseline: createDescriptionText({ '/orders': { get: createOperation({ response: {} }) } }),
      candidate: createDescriptionText({}),
      traffic: createHar([createCall('GET /orders', { response: {} })]),
    });

    expect(outcome).toEqual([
      'breaking',
      '1 breaking change affects 1 payload. 1 outgoing payload fails the candidate.',
    ]);
  });
});

describe('an operation that fails closed', () => {
  const replayBrokenOperation = () =>
    replayOrders({ request: WITH_ID }, { request: BROKEN_SCHEMA }, [
      createCall('POST /orders', { request: { id: 1 } }),
    ]);

  test('needs review, and its payloads are no regressions', async () => {
    const [kind, sentence] = (await replayBrokenOperation()).outcome;

    expect(kind).toBe('needs_review');
    expect(sentence).toContain(
      '1 operation fails closed. 1 payload is in an operation that fails closed, so it could not show a regression.',
    );
  });

  test('adds no regression to the project card', async () => {
    expect((await replayBrokenOperation()).project.verdictCounts.regression).toBe(0);
  });

  test('gives no causes', async () => {
    expect((await replayBrokenOperation()).causes).toEqual([]);
  });
});

test('the same error in two bodies is two causes', async () => {
  const { causes } = await replayOrders(
    { request: {}, response: {} },
    { request: WITH_ID, response: WITH_ID },
    [createCall('POST /orders', { request: {}, response: {} })],
  );

  expect(causes.map(formatCause)).toEqual([
    '(root) must have property "id" · POST /orders 200 response',
    '(root) must have property "id" · POST /orders request',
  ]);
});

test('a removed operation is no cause', async () => {
  const { causes } = await replayProject(SHOP_API);

  expect(causes.map(cause => cause.routeLabel)).toEqual(['POST /orders request']);
});

describe('a stored run', () => {
  test('counts its operations', async () => {
    const { run } = await replayProject(SHOP_API);

    expect(run.findings.operationCounts).toEqual({ total: 7, covered: 5, failClosed: 1 });
  });

  test('gives each operation the severity of its worst change', async () => {
    const { operations } = await replayProject(SHOP_API);

    expect(
      Object.fromEntries(operations.map(({ label, severity }) => [label, severity])),
    ).toMatchObject({
      'GET /customers': 'breaking',
      'GET /orders/{id}': 'review',
      'GET /health': null,
    });
  });

  test('lists the operations that a change reaches', async () => {
    const { changes, operations } = await replayProject(SHOP_API);

    const { operationIndexes } = changes.find(({ field }) => field === 'Customer.email');
    expect(operationIndexes.map(index => operations[index].label)).toEqual([
      'GET /customers',
      'GET /customers/{id}',
    ]);
  });

  test('counts only the requests that an incoming change breaks', async () => {
    const { changes } = await replayProject(SHOP_API);

    expect(changes.find(({ field }) => field.endsWith('sku')).payloadCount).toBe(2);
  });
});
