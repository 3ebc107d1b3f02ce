import { listRunChanges } from '../../src/database/replayRunRepository';
import { listChangeStates } from '../../src/models/acceptance';
import { formatOutcomeSentence, getOutcomeLabel } from '../../src/models/outcome';
import { saveReviewNote } from '../../src/store/acceptances/saveReviewNote';
import { withdrawAcceptances } from '../../src/store/acceptances/withdrawAcceptances';
import { duplicateProject } from '../../src/store/projects/duplicateProject';
import { runReplay } from '../../src/store/replay/runReplay';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { updateSchemaOptions } from '../../src/store/schemas/updateSchemaOptions';
import { openProject } from '../../src/store/workspace/openProject';
import { acceptFields, readChangeStatuses } from '../support/acceptanceSteps';
import { createCall, createDescriptionText, createOperation } from '../support/replayApiFixtures';
import {
  getProjects,
  getWorkspace,
  restartStore,
  startStoreWithProject,
} from '../support/startStore';

function createSchema(amount = {}, sku = {}) {
  return JSON.stringify({
    properties: { amount: { type: 'number', ...amount }, sku: { type: 'string', ...sku } },
  });
}

const ORDERS = {
  baseline: createSchema(),
  candidate: createSchema({ minimum: 1 }, { maxLength: 3 }),
  payloads: {
    'stable.json': '{"amount":5,"sku":"a"}',
    'amount.json': '{"amount":0}',
    'both.json': '{"amount":0,"sku":"long"}',
  },
};

async function startReplayed(seed = ORDERS, schemaOptions = {}) {
  const context = await startStoreWithProject(seed);
  const { store, projectId } = context;
  await store.dispatch(updateSchemaOptions({ projectId, ...schemaOptions })).unwrap();
  await store.dispatch(runReplay({ projectId })).unwrap();
  return context;
}

function getSentence(store) {
  return formatOutcomeSentence(getWorkspace(store).project.outcome);
}

function listAcceptedPayloads(store) {
  const { results } = getWorkspace(store).replay;
  return results.filter(result => result.isAccepted).map(result => result.fileName);
}

function saveCandidate({ store, projectId }, text) {
  return store.dispatch(saveSchema({ projectId, side: 'candidate', text })).unwrap();
}

describe('the outcome', () => {
  test('counts a regression as open until every change behind it is accepted', async () => {
    const { store } = await startReplayed();

    await acceptFields(store, ['amount']);

    expect(listAcceptedPayloads(store)).toEqual(['amount.json']);
    expect(getSentence(store)).toBe(
      '1 payload would break. Already accepted: 1 breaking change and 1 regression.',
    );
  });

  test('says that the breaks are accepted once nothing is open', async () => {
    const { store } = await startReplayed();

    await acceptFields(store);

    const [{ outcome }] = getProjects(store);
    expect(outcome.kind).toBe('compatible');
    expect(getOutcomeLabel(outcome)).toBe('Nothing left to decide');
    expect(getSentence(store)).toBe(
      '2 breaking changes, all accepted. Also accepted: 2 regressions.',
    );
  });

  test('follows without changing a verdict or making the run stale', async () => {
    const { store } = await startReplayed();
    const { counts } = getWorkspace(store).replay.run;

    await acceptFields(store);

    expect(getWorkspace(store).replay.run.counts).toEqual(counts);
    expect(getWorkspace(store).project.replayStale).toBe(false);
  });

  test('returns when the acceptances are withdrawn', async () => {
    const { store, projectId } = await startReplayed();
    const { outcome } = getWorkspace(store).project;
    await acceptFields(store);
    const identities = getWorkspace(store).review.acceptances.map(item => item.identity);

    await store.dispatch(withdrawAcceptances({ projectId, identities })).unwrap();

    expect(getWorkspace(store).project.outcome).toEqual(outcome);
  });

  test('counts what was accepted before the replay', async () => {
    const { store, projectId } = await startStoreWithProject(ORDERS);
    await acceptFields(store);

    await store.dispatch(runReplay({ projectId })).unwrap();

    expect(getWorkspace(store).project.outcome.headline).toBe('2 breaking changes, all accepted');
  });

  test('does not count a lapsed acceptance', async () => {
    const context = await startReplayed();
    const { store, projectId } = context;
    await acceptFields(store);

    await saveCandidate(context, createSchema({ minimum: 2 }, { maxLength: 3 }));
    await store.dispatch(runReplay({ projectId })).unwrap();

    expect(await readChangeStatuses(store)).toEqual({ amount: 'lapsed', sku: 'accepted' });
    expect(getSentence(store)).toBe('2 payloads would break. Already accepted: 1 breaking change.');
  });

  test('of a run of other schemas stays as it was, and so do the states of its changes', async () => {
    const context = await startReplayed();
    const { store, projectId } = context;
    await acceptFields(store, ['amount']);
    const sentence = getSentence(store);
    await saveCandidate(context, createSchema({ minimum: 2 }, { maxLength: 3 }));

    await acceptFields(store);

    const { replay, review } = getWorkspace(store);
    const changes = await store.dispatch((_dispatch, _getState, { database }) =>
      listRunChanges(database, { projectId, runId: replay.run.id }),
    );
    expect(getSentence(store)).toBe(sentence);
    expect(listChangeStates(replay.run, changes, review).map(state => state.status)).toEqual([
      'accepted',
      'open',
    ]);
  });

  test('needs the safe changes behind outgoing regressions to be accepted', async () => {
    const { store } = await startReplayed(ORDERS, { role: 'outgoing' });
    expect(getWorkspace(store).project.outcome.kind).toBe('needs_review');

    await acceptFields(store);

    expect(getSentence(store)).toBe('2 regressions, all accepted.');
  });

  test('counts only the outgoing payloads that an open change affects', async () => {
    const seed = { ...ORDERS, baseline: ORDERS.candidate, candidate: ORDERS.baseline };
    const { store } = await startReplayed(seed, { role: 'outgoing' });

    await acceptFields(store, ['amount']);

    expect(getWorkspace(store).project.outcome.headline).toBe(
      '1 breaking change affects 2 payloads',
    );
  });

  test('still needs review when no payload passes the baseline', async () => {
    const { store } = await startReplayed({ ...ORDERS, payloads: { 'a.json': '{"sku":1}' } });

    await acceptFields(store);

    expect(getWorkspace(store).project.outcome.headline).toBe('No payload passes the baseline');
  });

  test('keeps a payload open whose evaluation a limit ended', async () => {
    const { store } = await startReplayed({
      baseline: createSchema(),
      candidate: createSchema({}, { pattern: '^(a+)+\\1$' }),
      payloads: { 'slow.json': JSON.stringify({ sku: `${'a'.repeat(200)}!` }) },
    });

    await acceptFields(store);

    expect(getWorkspace(store).project.outcome.headline).toBe('1 payload would break');
  });
});

describe('in an API project', () => {
  const ITEM = { type: 'object', properties: { sku: { type: 'string' } } };

  function startApi(baselinePaths, candidatePaths) {
    const entries = [createCall('POST /items', { request: { sku: 1 } })];
    return startReplayed({
      baseline: createDescriptionText(baselinePaths),
      candidate: createDescriptionText(candidatePaths),
      traffic: JSON.stringify({ log: { entries } }),
    });
  }

  test('accepting a removed operation covers its traffic', async () => {
    const paths = { '/items': { post: createOperation({ request: {} }) } };
    const { store } = await startApi(paths, {});

    await acceptFields(store);

    expect(getSentence(store)).toBe('1 breaking change, accepted. Also accepted: 1 regression.');
  });

  test('accepting the first schema of a body covers the payloads that fail it', async () => {
    const createPaths = mediaType => ({
      '/items': { post: { requestBody: { content: { 'application/json': mediaType } } } },
    });
    const { store } = await startApi(createPaths({}), createPaths({ schema: ITEM }));

    await acceptFields(store);

    expect(getSentence(store)).toBe('1 breaking change, accepted. Also accepted: 1 regression.');
  });

  const FREE_POST = { post: createOperation({ request: {} }) };
  const STRICT_POST = { post: createOperation({ request: ITEM }) };

  test.each([
    ['removed', { '/items': FREE_POST, '/{name}': STRICT_POST }, { '/{name}': STRICT_POST }],
    ['added', { '/{name}': FREE_POST }, { '/items': STRICT_POST, '/{name}': FREE_POST }],
  ])(
    'accepting the operation that is %s covers the calls that it reroutes',
    async (_, baseline, candidate) => {
      const { store } = await startApi(baseline, candidate);

      await acceptFields(store);

      expect(getSentence(store)).toBe('1 breaking change, accepted. Also accepted: 1 regression.');
    },
  );

  test('accepting a removed status covers the responses that `default` now describes', async () => {
    const createResponse = response => createOperation({ response }).responses[200];
    const createShop = responses =>
      createDescriptionText({
        '/items': { get: { responses: { ...responses, default: createResponse(ITEM) } } },
      });
    const entries = [createCall('GET /items', { response: { sku: 1 } })];
    const { store } = await startReplayed({
      baseline: createShop({ 200: createResponse({}) }),
      candidate: createShop({}),
      traffic: JSON.stringify({ log: { entries } }),
    });

    await acceptFields(store);

    expect(getSentence(store)).toBe('1 breaking change, accepted. Also accepted: 1 regression.');
  });

  describe('an accepted change of a shared component', () => {
    function createShop(pathNames, required) {
      const post = createOperation({ request: { $ref: '#/components/schemas/Item' } });
      const paths = Object.fromEntries(pathNames.map(name => [name, { post }]));
      return createDescriptionText(paths, { Item: { ...ITEM, required } });
    }

    async function replaceCandidate(acceptedPaths, nextPaths) {
      const context = await startReplayed({
        baseline: createShop(['/a', '/b'], []),
        candidate: createShop(acceptedPaths, ['sku']),
      });
      await acceptFields(context.store, ['Item.sku']);
      await saveCandidate(context, createShop(nextPaths, ['sku']));
      return context;
    }

    test('lapses when it reaches a restored operation', async () => {
      const { store, projectId } = await replaceCandidate(['/a'], ['/a', '/b']);

      await store.dispatch(runReplay({ projectId })).unwrap();

      expect(getWorkspace(store).project.outcome.kind).toBe('breaking');
    });

    test('covers the restored operation once it is accepted again', async () => {
      const { store, projectId } = await replaceCandidate(['/a'], ['/a', '/b']);
      await store.dispatch(runReplay({ projectId })).unwrap();

      await acceptFields(store);

      expect(getWorkspace(store).project.outcome.headline).toBe('1 breaking change, accepted');
    });

    test.each([
      ['removed', ['/a']],
      ['added', ['/a', '/b', '/c']],
    ])('holds when an operation that uses it is %s', async (_, nextPaths) => {
      const { store } = await replaceCandidate(['/a', '/b'], nextPaths);

      expect(await readChangeStatuses(store)).toMatchObject({ 'Item.sku': 'accepted' });
    });
  });

  test('accepting a parameter does not cover a regression that no row explains', async () => {
    const parameters = [{ name: 'shop', in: 'query', required: true }];
    const moved = { post: { ...FREE_POST.post, parameters, servers: [{ url: '/v2' }] } };
    const { store } = await startApi(
      { '/items': FREE_POST, '/{name}': STRICT_POST },
      { '/items': moved, '/{name}': STRICT_POST },
    );

    await acceptFields(store, ['shop']);

    expect(getWorkspace(store).project.outcome.headline).toBe('1 payload would break');
  });
});

test('a cause counts the payloads that are accepted, and comes last when all are', async () => {
  const payloads = { ...ORDERS.payloads, 'both.json': '{"amount":-1}', 'a.json': '{"sku":"long"}' };
  const { store } = await startReplayed({ ...ORDERS, payloads });

  await acceptFields(store, ['amount']);

  expect(getWorkspace(store).replay.causes).toMatchObject([
    { instancePattern: '/sku', payloadCount: 1, acceptedCount: 0 },
    { instancePattern: '/amount', payloadCount: 2, acceptedCount: 2 },
  ]);
});

test('the open regressions are listed before the accepted ones', async () => {
  const { store } = await startReplayed();

  await acceptFields(store, ['amount']);

  expect(getWorkspace(store).replay.results.map(result => result.fileName)).toEqual([
    'both.json',
    'amount.json',
    'stable.json',
  ]);
});

test('a run without identities, as database version 7 stored it, becomes stale', async () => {
  const { store, services } = await startReplayed();
  await services.sqlDriver.runQuery({
    sql: `UPDATE ReplayRun SET findings = json_remove(findings, '$.accepted')`,
  });

  await acceptFields(store);

  expect(getWorkspace(store).project).toMatchObject({
    replayStale: true,
    outcome: { kind: 'breaking' },
  });
});

test('a change that fails closed is refused', async () => {
  const { store } = await startReplayed({ ...ORDERS, candidate: '{"unknownKeyword":1}' });

  await expect(acceptFields(store)).rejects.toMatchObject({ code: 'invalidInput' });

  expect(getWorkspace(store).review.acceptances).toEqual([]);
});

test('a reason above the limit is refused with its length', async () => {
  const { store } = await startReplayed();

  await expect(acceptFields(store, ['sku'], 'x'.repeat(501))).rejects.toEqual({
    code: 'invalidInput',
    reason: 'Use at most 500 characters. This has 501.',
  });
});

test('the review is there after a restart, with every character of its texts', async () => {
  const { store, services, projectId } = await startReplayed();
  await acceptFields(store, ['sku'], "It's\0 <b>fine</b>");
  await store.dispatch(saveReviewNote({ projectId, note: ' Line 1\nLine 2 ' })).unwrap();

  const restarted = await restartStore(services);
  await restarted.store.dispatch(openProject({ projectId })).unwrap();

  expect(getWorkspace(restarted.store).review).toMatchObject({
    acceptances: [{ reason: "It's\0 <b>fine</b>", change: { field: 'sku', afterText: '3' } }],
    note: 'Line 1\nLine 2',
  });
});

test('a duplicate has the outcome of its original', async () => {
  const { store, projectId } = await startReplayed();
  await acceptFields(store);

  await store.dispatch(duplicateProject({ projectId })).unwrap();

  expect(getProjects(store).map(({ outcome }) => outcome.headline)).toEqual([
    '2 breaking changes, all accepted',
    '2 breaking changes, all accepted',
  ]);
});
