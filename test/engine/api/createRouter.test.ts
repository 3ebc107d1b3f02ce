import { createRouter } from '../../../src/engine/api/createRouter';
import { createAddress, createBody, createGetItem, createRoot, readRoot } from './routingFixtures';

function routeAddress(root, address) {
  const result = createRouter(readRoot(root))(address);
  return result.ok ? result.route : { label: `no ${result.missingPart}` };
}

function findLabel(templates: string[], path: string, members = {}, overrides = {}) {
  const paths = Object.fromEntries(templates.map(template => [template, createGetItem()]));
  return routeAddress(createRoot(paths, members), createAddress(path, overrides)).label;
}

test.each([
  [['/users/{id}', '/users/me'], '/users/me', 'GET /users/me'],
  [['/users/{id}', '/users/me'], '/users/7', 'GET /users/{id}'],
  [['/{kind}/me', '/users/{id}'], '/users/me', 'GET /users/{id}'],
  [['/files/{name}', '/files/{name}.json'], '/files/a.json', 'GET /files/{name}.json'],
  [['/files/{name}.json'], '/files/axjson', 'no operation'],
  [['/jobs/{id}', '/jobs/{id}:cancel'], '/jobs/7%3Acancel', 'GET /jobs/{id}:cancel'],
  [['/files/{name}'], '/files/a%2Fb', 'GET /files/{name}'],
  [['/users'], '/users/', 'GET /users'],
  [['/users', '/users/'], '/users/', 'GET /users/'],
  [['/users/{id}'], '/users/7/keys', 'no operation'],
  [['/'], '/', 'GET /'],
])('among %j, %s is %s', (templates, path, expected) => {
  expect(findLabel(templates, path)).toBe(expected);
});

test.each([
  [{ url: 'https://api.example.com/v2/' }, '/v2/users'],
  [{ url: '/v2' }, '/v2/users'],
  [{ url: 'api.example.com/v2' }, '/v2/users'],
  [{ url: 'localhost:8080/v2' }, '/v2/users'],
  [{ url: 'localhost/v2' }, '/v2/users'],
  [{ url: 'https://api.example.com/{v}', variables: { v: { enum: ['v1', 'v2'] } } }, '/v2/users'],
  [
    { url: 'https://api.example.com/{org}/v2', variables: { org: { default: 'a' } } },
    '/b/v2/users',
  ],
  [
    { url: '{root}/v2', variables: { root: { default: 'https://api.example.com/x' } } },
    '/x/v2/users',
  ],
])('the base path of %j is stripped from %s', (server, path) => {
  expect(findLabel(['/users'], path, { servers: [server] })).toBe('GET /users');
});

test.each([
  ['api.example.com', 'no operation'],
  ['api.example.com:443', 'no operation'],
  ['localhost:3000', 'GET /users'],
])('a call to %s without the base path has %s', (host, expected) => {
  const servers = [{ url: 'https://api.example.com/v2' }];

  expect(findLabel(['/users'], '/users', { servers }, { host })).toBe(expected);
});

test.each([
  [200, '200'],
  [206, '2XX'],
  [304, '200'],
  [500, 'default'],
  [null, undefined],
])('the status %i takes the response %s', (status, expected) => {
  const responses = { default: createBody(), '2xx': createBody(), 200: createBody() };
  const root = createRoot({ '/a': { get: { responses } } });

  expect(routeAddress(root, createAddress('/a', { status })).status).toBe(expected);
});

test.each([
  [
    ['application/json', 'application/problem+json'],
    'application/problem+json',
    'application/problem+json',
  ],
  [['application/json; charset=utf-8'], 'application/vnd.shop+json', 'application/json'],
  [['*/*', 'application/json'], 'text/plain', 'application/json'],
  [['application/xml', '*/*'], 'application/json', '*/*'],
  [['application/xml', 'application/hal+json'], '', 'application/hal+json'],
  [['application/hal+json'], 'application/json', undefined],
  [['application/*', 'application/*+json'], 'application/hal+json', 'application/*+json'],
])('among %j, a body of type "%s" takes %s', (mediaTypes, mediaType, expected) => {
  const content = Object.fromEntries(mediaTypes.map(name => [name, {}]));
  const root = createRoot({ '/a': { get: { responses: { 200: { content } } } } });

  expect(routeAddress(root, createAddress('/a', { mediaType })).content?.mediaType).toBe(expected);
});

test.each([
  [{}, 'no address'],
  [createAddress('/a', { method: 'PUT' }), 'no operation'],
  [createAddress('/a', { status: 404 }), 'no status'],
  [createAddress('/a', { messageKind: 'request' }), 'no body'],
  [{ assignment: { kind: 'component', name: 'Gone', messageKind: 'request' } }, 'no component'],
])('the miss of address %# is "%s"', (address, expected) => {
  expect(routeAddress(createRoot({ '/a': createGetItem() }), address).label).toBe(expected);
});

test('the host of a Swagger description may have a scheme', () => {
  const paths = { '/a': { get: { responses: { 200: { schema: {} } } } } };
  const root = { swagger: '2.0', host: 'https://api.example.com', basePath: '/v2', paths };

  expect(routeAddress(root, createAddress('/v2/a')).label).toBe('GET /a');
});

test('a method may be written in upper case', () => {
  const root = createRoot({ '/a': { GET: createGetItem().get } });

  expect(routeAddress(root, createAddress('/a')).label).toBe('GET /a');
});

test('an assignment takes precedence over the call', () => {
  const root = createRoot(
    { '/a': createGetItem() },
    { webhooks: { paid: { post: { requestBody: createBody() } } } },
  );
  const assignment = { kind: 'operation', operationKey: 'POST paid (webhook)', status: null };

  expect(routeAddress(root, { ...createAddress('/a'), assignment }).label).toBe(
    'POST paid (webhook)',
  );
});
