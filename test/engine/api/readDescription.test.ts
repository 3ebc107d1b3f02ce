import { identifyVersion, isDescription } from '../../../src/engine/api/readDescription';
import { createBody, createGetItem, createRoot, readRoot } from './routingFixtures';

function listLabels(root) {
  return readRoot(root).operations.map(({ name }) => name.label);
}

test.each([
  [{ swagger: '2.0' }, '2.0'],
  [{ swagger: 2 }, '2.0'],
  [{ openapi: '3.0.3' }, '3.0'],
  [{ openapi: 3 }, '3.0'],
  [{ openapi: 3.1 }, '3.1'],
  [{ openapi: '3.2.0' }, '3.2'],
  [{ openapi: '4.0.0' }, null],
])('%j has the version %s', (root, expected) => {
  expect(identifyVersion(root)).toBe(expected);
});

test('a schema with a property called openapi is no description', () => {
  expect(isDescription({ properties: { openapi: { type: 'string' } } })).toBe(false);
});

test('paths, callbacks and webhooks are all operations', () => {
  const callbacks = { onPaid: { '{$request.body#/url}': { post: {} } } };
  const root = createRoot(
    { '/orders': { post: { callbacks }, additionalOperations: { COPY: {} } }, 'x-note': 1 },
    { webhooks: { shipped: { post: {} } } },
  );

  expect(listLabels(root)).toEqual([
    'POST /orders',
    'POST onPaid (callback of POST /orders)',
    'COPY /orders',
    'POST shipped (webhook)',
  ]);
});

test('the name of a path parameter is not part of the key', () => {
  const [operation] = readRoot(createRoot({ '/orders/{id}': createGetItem() })).operations;

  expect(operation.name.key).toBe('GET /orders/{}');
});

test('paths that differ only in a parameter name stay two operations', () => {
  const root = createRoot({ '/a/{id}': createGetItem(), '/a/{name}': createGetItem() });

  expect(listLabels(root)).toEqual(['GET /a/{id}', 'GET /a/{name}']);
});

test('a parameter of the operation replaces that of its path item', () => {
  const parameters = [{ name: 'X-Id', in: 'header' }];
  const get = { parameters: [{ name: 'x-id', in: 'header', required: true }] };

  const [operation] = readRoot(createRoot({ '/a': { parameters, get } })).operations;

  expect(operation.parameters).toMatchObject([{ name: 'x-id', isRequired: true }]);
});

test('a referenced response has the pointer of its component', () => {
  const get = { responses: { 200: { $ref: '#/components/responses/Page' } } };
  const root = createRoot({ '/a': { get } }, { components: { responses: { Page: createBody() } } });

  expect(readRoot(root).operations[0].responses[0].contents[0].schemaPointer).toBe(
    '/components/responses/Page/content/application~1json/schema',
  );
});

test('a body parameter of Swagger is the request body of each media type that is consumed', () => {
  const post = { parameters: [{ name: 'body', in: 'body', required: true, schema: {} }] };
  const root = {
    swagger: '2.0',
    consumes: ['application/json', 'Text/XML'],
    paths: { '/a': { post } },
  };

  expect(readRoot(root).operations[0]).toMatchObject({
    parameters: [],
    requestBody: {
      isRequired: true,
      contents: [{ mediaType: 'application/json' }, { mediaType: 'text/xml' }],
    },
  });
});

test('an empty security list of an operation overrides that of the description', () => {
  const root = createRoot(
    { '/a': { get: { security: [] }, put: {} } },
    { security: [{ key: [] }] },
  );

  expect(readRoot(root).operations.map(({ security }) => security.alternatives)).toEqual([
    [],
    [{ key: [] }],
  ]);
});

test.each([
  [
    { parameters: [{ $ref: '#/gone' }] },
    '/parameters/0/$ref',
    '"#/gone" is not in this description',
  ],
  [{ requestBody: { $ref: 'a.yaml' } }, '/requestBody/$ref', '"a.yaml" is not in this description'],
  [
    { requestBody: { $ref: '#/paths/~1a/get/requestBody' } },
    '/requestBody/$ref',
    'Leads back to itself',
  ],
  [{ parameters: {} }, '/parameters', 'Must be an array'],
  [{ parameters: [{ in: 'query' }] }, '/parameters/0', 'A parameter must have "name" and "in"'],
  [{ responses: { 200: 'OK' } }, '/responses/200', 'Must be an object'],
])('the fault of %j belongs to that operation alone', (get, pointer, reason) => {
  const { operations } = readRoot(createRoot({ '/a': { get, put: {} } }));

  expect(operations.map(({ faults }) => faults)).toMatchObject([
    [{ pointer: `/paths/~1a/get${pointer}`, reason }],
    [],
  ]);
});

test('a path item that cannot be read is an operation with a fault', () => {
  expect(readRoot(createRoot({ '/a': { $ref: 'a.yaml' } })).operations).toMatchObject([
    { name: { label: 'ANY /a' }, faults: [{ pointer: '/paths/~1a/$ref' }] },
  ]);
});

test('a security scheme that cannot be read is a fault of the operations that need it', () => {
  const root = createRoot(
    { '/a': { get: { security: [{ key: [] }] }, put: {} } },
    { components: { securitySchemes: { key: { $ref: '#/gone' } } } },
  );

  expect(readRoot(root).operations.map(({ faults }) => faults.length)).toEqual([1, 0]);
});
