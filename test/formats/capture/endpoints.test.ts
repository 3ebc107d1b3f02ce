import { DEFAULT_CAPTURE_OPTIONS } from '../../../src/formats/capture/defaultCaptureOptions';
import { selectEndpoints } from '../../../src/formats/capture/endpointFilter';
import { getPathTemplate } from '../../../src/formats/capture/getPathTemplate';
import type { EndpointFilter } from '../../../src/formats/capture/types';
import { createHar, createHarEntry } from '../../support/harFixtures';
import { readCapture } from './readCapture';

const ENTRIES = [
  createHarEntry({ url: 'https://a.test/api/orders?page=1' }),
  createHarEntry({ url: 'https://a.test/api/orders/17/items' }),
  createHarEntry({ url: 'https://user:secret@A.test/api/orders/18/items' }),
  createHarEntry({ url: 'https://a.test/api/orders', method: 'POST' }),
  createHarEntry({ url: 'https://b.test:8443/api/orders' }),
  createHarEntry({ url: 'https://a.test/logo', content: { mimeType: 'image/png', text: 'iVBO' } }),
];

function readHar(entries: unknown[], endpoints: EndpointFilter) {
  const har = { ...DEFAULT_CAPTURE_OPTIONS.har, endpoints };
  return readCapture('a.har', createHar(entries), { har });
}

test('endpoints with JSON bodies are counted by host, method and path, selected or not', () => {
  expect(readHar(ENTRIES, { mode: 'include', keys: [] }).endpoints).toMatchObject([
    { host: 'a.test', method: 'GET', pathTemplate: '/api/orders', count: 1 },
    { host: 'a.test', method: 'GET', pathTemplate: '/api/orders/{id}/items', count: 2 },
    { host: 'a.test', method: 'POST', pathTemplate: '/api/orders', count: 1 },
    { host: 'b.test:8443', method: 'GET', pathTemplate: '/api/orders', count: 1 },
  ]);
});

test('an endpoint does not include the paths below it', () => {
  const { names } = readHar(ENTRIES, { mode: 'include', keys: ['GET a.test/api/orders'] });

  expect(names).toEqual(['GET /api/orders (response 1)']);
});

test('an excluded endpoint leaves the others, whose names keep their IDs', () => {
  const keys = ['GET a.test/api/orders'];

  expect(readHar(ENTRIES.slice(0, 3), { mode: 'exclude', keys }).names).toEqual([
    'GET /api/orders/17/items (response 2)',
    'GET /api/orders/18/items (response 3)',
  ]);
});

test('the bodies of endpoints beyond the first 2,000 are counted together', () => {
  const entries = Array.from({ length: 2003 }, (_value, index) =>
    createHarEntry({ url: `https://host${index}.test/` }),
  );

  const { endpoints, unlistedBodyCount } = readHar(entries, { mode: 'exclude', keys: [] });

  expect([endpoints.length, unlistedBodyCount]).toEqual([2000, 3]);
});

test.each([
  ['/orders/17', '/orders/{id}'],
  ['/orders/17.json', '/orders/{id}.json'],
  ['/orders/17:cancel', '/orders/{id}:cancel'],
  ['/orders/3f2b8c1e-9d4a-4b6f-8e2a-1c5d7f9b0a3e/', '/orders/{id}/'],
  ['/v1/accounts/id_1', '/v1/accounts/{id}'],
  ['/v1/customers/cus_NffrFeUfNV2Hib', '/v1/customers/{id}'],
  ['/users/ann.lee%40example.org', '/users/{id}'],
])('the path %s is grouped as %s', (path, expectedTemplate) => {
  expect(getPathTemplate(path)).toBe(expectedTemplate);
});

test.each([
  '/',
  '/v1.0/oauth2/cash_balance_transactions',
  '/api/chat.postMessage',
  '/.well-known/jwks.json',
])('the path %s has no ID', path => {
  expect(getPathTemplate(path)).toBe(path);
});

test.each([
  ['include', true, ['a', 'b', 'c']],
  ['include', false, ['a']],
  ['exclude', true, ['a']],
  ['exclude', false, ['a', 'b', 'c']],
] as const)('in mode %s, selecting with isSelected %s gives %j', (mode, isSelected, keys) => {
  const filter = { mode, keys: ['a', 'b'] };

  expect(selectEndpoints(filter, ['b', 'c'], isSelected)).toEqual({ mode, keys });
});
