import { compareDescriptions, createApi, createWebhookApi, listRows } from './compareDescriptions';

const LIMIT = { name: 'limit', in: 'query', schema: { type: 'integer' } };
const REQUIRED_LIMIT = { ...LIMIT, required: true };
const LIST = { ...LIMIT, schema: { type: 'array', items: { type: 'integer' } } };

const createOperation = parameter => ({ parameters: parameter === null ? [] : [parameter] });

function listParameterRows(baseline, candidate) {
  return listRows(createApi(createOperation(baseline)), createApi(createOperation(candidate)));
}

test.each([
  ['safe limit: New optional query parameter', null, LIMIT],
  ['breaking limit: New required query parameter', null, REQUIRED_LIMIT],
  ['breaking limit: The query parameter is now required', LIMIT, REQUIRED_LIMIT],
  ['safe limit: The query parameter is now optional', REQUIRED_LIMIT, LIMIT],
  ['review limit: Removed query parameter', REQUIRED_LIMIT, null],
  ['breaking limit: Moved from a query parameter to a cookie', LIMIT, { ...LIMIT, in: 'cookie' }],
  ['safe limit: Now deprecated', LIMIT, { ...LIMIT, deprecated: true }],
  ['breaking limit: No longer allows an empty value', { ...LIMIT, allowEmptyValue: true }, LIMIT],
  ['breaking limit: Its value is written differently', LIST, { ...LIST, explode: false }],
  ['breaking limit: Now has a schema', { name: 'limit', in: 'query' }, LIMIT],
  ['safe limit: Can now be repeated', LIMIT, LIST],
])('%s', (expected, baseline, candidate) => {
  expect(listParameterRows(baseline, candidate)).toEqual([expected]);
});

test.each([
  [
    'the case of a header name',
    { ...LIMIT, in: 'header' },
    { ...LIMIT, in: 'header', name: 'Limit' },
  ],
  ['an explicit default style', LIST, { ...LIST, style: 'form', explode: true }],
  ['explode on a single value', LIMIT, { ...LIMIT, explode: false }],
])('%s is no change', (_subject, baseline, candidate) => {
  expect(listParameterRows(baseline, candidate)).toEqual([]);
});

test('the single value of a repeatable parameter is compared with the items', () => {
  const { sites } = compareDescriptions(
    createApi(createOperation(LIMIT)),
    createApi(createOperation(LIST)),
  );

  expect(sites[0].schemaPointers.candidate).toBe('/paths/~1orders/post/parameters/0/schema/items');
});

test('path parameters are paired by position, whatever their names', () => {
  const createPathApi = path => ({
    openapi: '3.1.0',
    paths: {
      [path]: { get: { parameters: ['a', 'b'].map(name => ({ name, in: 'path', schema: {} })) } },
    },
  });

  const { rows, sites } = compareDescriptions(createPathApi('/{a}/{b}'), createPathApi('/{b}/{a}'));

  expect(rows).toEqual([]);
  expect(sites[0].schemaPointers).toEqual({
    baseline: '/paths/~1{a}~1{b}/get/parameters/1/schema',
    candidate: '/paths/~1{b}~1{a}/get/parameters/0/schema',
  });
});

test('a change of a shared parameter is one row with each operation', () => {
  const operation = createOperation({ $ref: '#/components/parameters/limit' });
  const createSharingApi = limit => ({
    openapi: '3.1.0',
    paths: { '/orders': { get: operation, put: {}, post: operation } },
    components: { parameters: { limit } },
  });

  const { rows } = compareDescriptions(createSharingApi(LIMIT), createSharingApi(REQUIRED_LIMIT));

  expect(rows).toMatchObject([
    { pointer: '/components/parameters/limit', operationIndexes: [0, 2] },
  ]);
});

test.each([
  ['safe limit: New required query parameter', null, REQUIRED_LIMIT],
  ['breaking limit: Removed query parameter', REQUIRED_LIMIT, null],
])('in a webhook, %s', (expected, baseline, candidate) => {
  expect(
    listRows(
      createWebhookApi(createOperation(baseline)),
      createWebhookApi(createOperation(candidate)),
    ),
  ).toEqual([expected]);
});

test.each([
  ['breaking ETag: Removed response header', { ETag: { required: true } }, {}],
  ['review ETag: Removed response header', { ETag: {} }, {}],
  [
    'breaking etag: The response header is now optional',
    { ETag: { required: true } },
    { etag: {} },
  ],
  ['safe ETag: New required response header', {}, { ETag: { required: true } }],
])('%s', (expected, baseline, candidate) => {
  const createHeaderApi = headers => createApi({ responses: { 200: { headers } } });

  expect(listRows(createHeaderApi(baseline), createHeaderApi(candidate))).toEqual([expected]);
});
