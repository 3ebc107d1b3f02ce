import { MAX_MEMBER_COUNT } from '../../src/engine/fields/addPayloadsToSurvey';
import { fieldBodiesQuery } from '../../src/store/fields/fieldBodiesQuery';
import { fieldChangesQuery, fieldListQuery } from '../../src/store/fields/fieldListQuery';
import { createHar, createHarEntry } from '../support/harFixtures';
import {
  createCall,
  createDescriptionText,
  createOperation,
  SHOP_API,
} from '../support/replayApiFixtures';
import { readQuery, startStoreWithProject } from '../support/startStore';

async function startFields(seed) {
  const { store, projectId } = await startStoreWithProject(seed);
  const corpus = { projectId, inputRevision: 0 };
  const { bodies, unseenBodyCount } = await readQuery(store, fieldBodiesQuery, corpus);
  const readBody = query => readQuery(store, query, { ...corpus, bodyKey: bodies[0].key });
  return { bodies, unseenBodyCount, readBody };
}

test('an object with too many names becomes one field, with every value counted', async () => {
  const names = Array.from({ length: MAX_MEMBER_COUNT + 1 }, (_, index) => `package-${index}`);
  const text = JSON.stringify(Object.fromEntries(names.map(name => [name, { version: 1 }])));
  const { readBody } = await startFields({ payloads: { 'a.json': text, 'b.json': '{"zod":{}}' } });

  const { entries } = await readBody(fieldListQuery);

  expect(entries.map(({ path, statistics }) => [path, statistics.valueCount])).toEqual([
    ['', 2],
    ['*', 502],
    ['*.version', 501],
  ]);
});

test.each([
  ['GET /coupons', { baseline: 'empty', candidate: 'missing' }],
  ['GET /reports/{year}', { baseline: 'usable', candidate: 'unusable' }],
  [undefined, { baseline: 'missing', candidate: 'missing' }],
])('the body of %s says which of its schemas can be used', async (label, expectedStates) => {
  const { bodies } = await startFields(SHOP_API);

  expect(bodies.find(body => body.route?.label === label).schemaStates).toEqual(expectedStates);
});

test('the bodies without payloads are counted once for both sides', async () => {
  const { unseenBodyCount } = await startFields(SHOP_API);

  // GET /customers has a schema and no payload. GET /health has no body.
  expect(unseenBodyCount).toBe(1);
});

test('a side is usable when it lacks only the media type of the first payload', async () => {
  const mediaTypes = ['application/vnd.old+json', 'application/json'];
  const createText = names => {
    const content = Object.fromEntries(names.map(name => [name, { schema: { type: 'object' } }]));
    return createDescriptionText({ '/orders': { get: { responses: { 200: { content } } } } });
  };
  const calls = mediaTypes.map(mimeType =>
    createHarEntry({ url: 'https://api.example.com/orders', content: { mimeType, text: '{}' } }),
  );

  const { bodies } = await startFields({
    baseline: createText(mediaTypes),
    candidate: createText(['application/json']),
    traffic: createHar(calls),
  });

  expect(bodies.map(body => body.schemaStates.candidate)).toEqual(['usable']);
});

test('unmatched payloads come last, even when they are the most', async () => {
  const calls = ['/carts/1', '/carts/2', '/orders/1'].map(path =>
    createCall(`GET ${path}`, { response: {} }),
  );

  const { bodies } = await startFields({ ...SHOP_API, traffic: createHar(calls) });

  expect(bodies.map(body => body.route?.label)).toEqual(['GET /orders/{id}', undefined]);
});

const READ_ONLY_ID = { properties: { id: { readOnly: true }, note: {} } };
const WRITABLE_ID = { properties: { id: {} } };

test.each([
  ['in its object', READ_ONLY_ID, ['note']],
  ['in one part of allOf', { allOf: [READ_ONLY_ID, WRITABLE_ID] }, ['note']],
  ['in the only branch that has it', { oneOf: [READ_ONLY_ID, { type: 'string' }] }, ['note']],
  ['in one branch of two', { oneOf: [READ_ONLY_ID, WRITABLE_ID] }, ['id', 'note']],
])(
  'the fields that a request lacks, with id readOnly %s',
  async (_name, request, expectedPaths) => {
    const text = createDescriptionText({ '/orders': { post: createOperation({ request }) } });
    const traffic = createHar([createCall('POST /orders', { request: {} })]);
    const { readBody } = await startFields({ baseline: text, candidate: text, traffic });

    const { entries } = await readBody(fieldListQuery);

    expect(entries.map(entry => entry.path)).toEqual(['', ...expectedPaths]);
  },
);

test('a change to the items of an array that is always empty marks them', async () => {
  const createSchema = items => JSON.stringify({ properties: { tags: { items } } });
  const { readBody } = await startFields({
    baseline: createSchema({ type: 'string' }),
    candidate: createSchema({ type: 'integer' }),
    payloads: { 'a.json': '{"tags":[]}' },
  });

  const { entries } = await readBody(fieldListQuery);
  const rowIndexes = await readBody(fieldChangesQuery);

  const changedEntries = entries.filter((_, index) => rowIndexes[index].length > 0);
  expect(changedEntries.map(entry => entry.path)).toEqual(['tags[]']);
});

test('a change to a definition marks each field that uses it, and not their objects', async () => {
  const createSchema = address =>
    JSON.stringify({
      properties: { billing: { $ref: '#/$defs/a' }, shipping: { $ref: '#/$defs/a' } },
      $defs: { a: { properties: address } },
    });
  const { readBody } = await startFields({
    baseline: createSchema({ city: {} }),
    candidate: createSchema({ city: {}, zip: { type: 'string' } }),
    payloads: { 'a.json': '{}' },
  });

  const { entries } = await readBody(fieldListQuery);
  const rowIndexes = await readBody(fieldChangesQuery);

  const changedEntries = entries.filter((_, index) => rowIndexes[index].length > 0);
  expect(changedEntries.map(entry => entry.path)).toEqual(['billing.zip', 'shipping.zip']);
});
