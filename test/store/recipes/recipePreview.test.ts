import { recipePreviewQuery } from '../../../src/store/recipes/recipePreviewQuery';
import { createHar, createHarEntry, createJsonBody } from '../../support/harFixtures';
import { readQuery, waitUntilIdle } from '../../support/startStore';
import { CONVERT_ID, ID_PROJECT, startRecipeHarness } from './recipeHarness';

async function readPreview(seed, steps, selection = { kind: 'all' }) {
  const { store, projectId } = await startRecipeHarness(seed);
  return readQuery(store, recipePreviewQuery, { projectId, inputRevision: 0, steps, selection });
}

function createPayloads(count: number) {
  return Object.fromEntries(Array.from({ length: count }, (_, id) => [id, `{"id":"${id}"}`]));
}

test('counts the payloads that pass the candidate today and after the recipe', async () => {
  expect(await readPreview(ID_PROJECT, [CONVERT_ID])).toMatchObject({
    targetCount: 3,
    changedCount: 1,
    passingBeforeCount: 1,
    passingAfterCount: 2,
    failingPayloadIds: ['padded'],
  });
});

test('gives a step its count and a real before and after', async () => {
  const { steps } = await readPreview(ID_PROJECT, [CONVERT_ID]);

  expect(steps[0]).toMatchObject({
    changedPayloadCount: 1,
    example: {
      payloadId: 'text',
      before: [{ pointer: '/id', valueText: '"12"' }],
      after: [{ pointer: '/id', valueText: '12' }],
    },
  });
});

test('lists an undecided value under its step, and not as a cause', async () => {
  const { steps, causes } = await readPreview(ID_PROJECT, [CONVERT_ID]);

  expect(steps[0].undecided).toMatchObject({
    payloadIds: ['padded'],
    examples: [{ valueText: '"007"' }],
  });
  expect(causes).toEqual([]);
});

test('groups what still fails by cause, also where the baseline has the same error', async () => {
  const { causes } = await readPreview({ ...ID_PROJECT, baseline: ID_PROJECT.candidate }, []);

  expect(causes).toMatchObject([
    { instancePattern: '/id', keyword: 'type', payloadIds: ['text', 'padded'] },
  ]);
});

test('lists the payloads that pass today and would fail', async () => {
  const preview = await readPreview(ID_PROJECT, [{ ...CONVERT_ID, to: 'string' }]);

  expect(preview.newlyFailingPayloadIds).toEqual(['integer']);
});

test('counts the discarded values, and shows some', async () => {
  const { discarded } = await readPreview(ID_PROJECT, [{ kind: 'remove', field: '/id' }]);

  expect(discarded.count).toBe(3);
  expect(discarded.examples[0]).toEqual({ payloadId: 'text', pointer: '/id', valueText: '"12"' });
});

test('covers only the selected targets', async () => {
  const selection = { kind: 'payloads', payloadIds: ['text'], label: null };

  expect(await readPreview(ID_PROJECT, [CONVERT_ID], selection)).toMatchObject({
    targetCount: 1,
    passingAfterCount: 1,
  });
});

test.each(['baseline', 'candidate'])('no payload passes when the %s fails closed', async side => {
  const preview = await readPreview({ ...ID_PROJECT, [side]: '{"unknown":1}' }, [CONVERT_ID]);

  expect(preview).toMatchObject({
    passingAfterCount: 0,
    failingPayloadIds: [],
    uncheckedPayloadIds: ['text', 'padded', 'integer'],
  });
});

test.each(['{}', 'true', '{"title":"Order","properties":{"id":{}}}'])(
  'no payload passes the candidate %s, which asserts nothing',
  async candidate => {
    expect(await readPreview({ ...ID_PROJECT, candidate }, [CONVERT_ID])).toMatchObject({
      passingAfterCount: 0,
      uncheckedPayloadIds: ['text', 'padded', 'integer'],
    });
  },
);

test('in an API, a payload whose operation fails closed is not checked', async () => {
  const content = { 'application/json': { schema: { $ref: '#/missing' } } };
  const pathItem = { get: { responses: { 200: { description: '', content } } } };
  const api = JSON.stringify({ openapi: '3.1.0', paths: { '/a': pathItem } });
  const entry = createHarEntry({ url: 'https://example.com/a', content: createJsonBody('{}') });

  const preview = await readPreview(
    { baseline: api, candidate: api, traffic: createHar([entry]) },
    [],
  );

  expect(preview).toMatchObject({
    passingAfterCount: 0,
    uncheckedPayloadIds: [expect.any(String)],
  });
});

test('in an API, a step keeps to its route and an unmatched payload is not checked', async () => {
  const content = { 'application/json': { schema: JSON.parse(ID_PROJECT.candidate) } };
  const pathItem = { get: { responses: { 200: { description: '', content } } } };
  const api = JSON.stringify({ openapi: '3.1.0', paths: { '/a': pathItem, '/b': pathItem } });
  const entries = ['a', 'b', 'c'].map(path =>
    createHarEntry({ url: `https://example.com/${path}`, content: createJsonBody('{"id":"1"}') }),
  );

  const preview = await readPreview(
    { baseline: api, candidate: api, traffic: createHar(entries) },
    [{ ...CONVERT_ID, route: 'GET /a 200 response' }],
  );

  expect(preview).toMatchObject({
    changedCount: 1,
    passingAfterCount: 1,
    causes: [{ routeLabel: 'GET /b 200 response' }],
    uncheckedPayloadIds: [expect.any(String)],
  });
});

test('sums several chunks', async () => {
  const preview = await readPreview({ ...ID_PROJECT, payloads: createPayloads(600) }, [CONVERT_ID]);

  expect(preview).toMatchObject({ passingAfterCount: 600, steps: [{ changedPayloadCount: 600 }] });
});

test('a preview that lost its subscriber sends no further chunk', async () => {
  const { store, services, projectId } = await startRecipeHarness({
    payloads: createPayloads(600),
  });
  const request = { projectId, inputRevision: 0, steps: [CONVERT_ID], selection: { kind: 'all' } };
  const pause = services.engineWorker.pauseNextTask('previewPayloads');
  const subscription = store.dispatch(recipePreviewQuery.initiate(request));
  await pause.started;
  const runTask = jest.spyOn(services.engineWorker, 'runTask');

  subscription.unsubscribe();
  await subscription;
  pause.resume();
  await waitUntilIdle(store);

  const sentTexts = runTask.mock.calls
    .flatMap(([, input]) => input.payloads)
    .map(({ bytes }) => Buffer.from(bytes).toString());
  expect(sentTexts).not.toContain('{"id":"599"}');
});
