import { findDescriptions, loadSides } from '../../../src/engine/api/loadSide';
import { findNeutralAddress } from '../../../src/engine/minimalExample/findNeutralAddress';
import { createAddress, createBody, createGetItem, createRoot } from '../api/routingFixtures';
import { createPair } from '../diff/schemaPairs';

const USERS = { '/users/{name}': createGetItem() };

function findAddress(address, baseline, candidate = baseline) {
  return findNeutralAddress(findDescriptions(loadSides(createPair(baseline, candidate))), address);
}

test('fills the template of the operation, on a neutral host', () => {
  expect(findAddress(createAddress('/users/ada'), createRoot(USERS)).exchange).toMatchObject({
    host: 'example.com',
    path: '/users/1',
  });
});

test('avoids a path that belongs to another operation', () => {
  const root = createRoot({ ...USERS, '/users/1': createGetItem() });

  expect(findAddress(createAddress('/users/ada'), root).exchange.path).toBe('/users/example');
});

test('keeps the baseline’s path when the candidate has a new base path', () => {
  const [baseline, candidate] = ['', '/v2'].map(basePath =>
    createRoot(USERS, { servers: [{ url: `https://api.shop.test${basePath}` }] }),
  );
  const address = createAddress('/users/ada', { host: 'api.shop.test' });

  expect(findAddress(address, baseline, candidate).exchange.path).toBe('/users/1');
});

test('keeps only the declared part of declared query names', () => {
  const parameters = ['filter', 'page'].map(name => ({ name, in: 'query' }));
  const root = createRoot({ '/users': { ...createGetItem(), parameters } });
  const address = createAddress('/users', { queryNames: ['filter[ada]', 'ada'] });

  expect(findAddress(address, root).exchange.queryNames).toEqual(['filter']);
});

test.each([
  ['application/vnd.shop+json', 'application/vnd.shop+json', 'application/vnd.shop+json'],
  ['text/*', 'text/ada', 'text/example'],
])('for a body of %s, %s becomes %s', (declaredType, mediaType, expected) => {
  const root = createRoot({ '/a': { get: { responses: { 200: createBody({}, declaredType) } } } });

  expect(findAddress(createAddress('/a', { mediaType }), root).exchange.mediaType).toBe(expected);
});

test('drops the call of a payload that is assigned to a component', () => {
  const root = createRoot({}, { components: { schemas: { User: {} } } });
  const assignment = { kind: 'component', name: 'User', messageKind: 'response' };

  expect(findAddress({ ...createAddress('/users/ada'), assignment }, root)).toEqual({ assignment });
});

test('returns null when only the real path routes the same way', () => {
  const [baseline, candidate] = ['/{a}/x', '/y/{b}'].map(path =>
    createRoot({ [path]: createGetItem() }),
  );

  expect(findAddress(createAddress('/y/x'), baseline, candidate)).toBeNull();
});
