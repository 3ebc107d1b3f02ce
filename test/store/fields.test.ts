import { MAX_MEMBER_COUNT } from '../../src/engine/fields/addPayloadsToSurvey';
import { fieldBodiesQuery } from '../../src/store/fields/fieldBodiesQuery';
import { fieldChangesQuery, fieldListQuery } from '../../src/store/fields/fieldListQuery';
import { createHar } from '../support/harFixtures';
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
  const bodies = await readQuery(store, fieldBodiesQuery, corpus);
  const readBody = query => readQuery(store, query, { ...corpus, bodyKey: bodies[0].key });
  return { bodies, readBody };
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

test('a readOnly field is not expected in a request', async () => {
  const request = { properties: { id: { readOnly: true }, note: {} } };
  const text = createDescriptionText({ '/orders': { post: createOperation({ request }) } });
  const traffic = createHar([createCall('POST /orders', { request: {} })]);
  const { readBody } = await startFields({ baseline: text, candidate: text, traffic });

  const { entries } = await readBody(fieldListQuery);

  expect(entries.map(entry => entry.path)).toEqual(['', 'note']);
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
