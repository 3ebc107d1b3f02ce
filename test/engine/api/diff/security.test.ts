import { compareDescriptions, createApi, listRows } from './compareDescriptions';

const API_KEY = { type: 'apiKey', in: 'header', name: 'X-Key' };
const createOauth = flows => ({ type: 'oauth2', flows });
const PASSWORD_FLOW = { password: { tokenUrl: '/token', scopes: { read: '' } } };

function createSecuredApi(securitySchemes) {
  const security = Object.keys(securitySchemes).map(name => ({ [name]: [] }));
  return createApi({}, { security, components: { securitySchemes } });
}

test.each([
  ['breaking', 'Now requires authentication', [], [{ key: [] }]],
  ['breaking', 'Now requires authentication', [{}, { key: [] }], [{ key: [] }]],
  ['breaking', 'No longer accepts key', [{ key: [] }, { oauth: [] }], [{ oauth: [] }]],
  ['breaking', 'Now needs the scope write', [{ oauth: ['read'] }], [{ oauth: ['write', 'read'] }]],
  ['breaking', 'Now needs key and oauth together', [{ key: [] }], [{ key: [], oauth: [] }]],
  ['review', 'No longer requires authentication', [{ key: [] }], []],
  ['review', 'No longer reads key', [{ key: [] }, {}], [{}]],
  ['safe', 'Now also accepts oauth', [{ key: [] }], [{ oauth: [] }, { key: [] }]],
  ['safe', 'Needs fewer credentials or scopes with oauth', [{ oauth: ['read'] }], [{ oauth: [] }]],
])('%s: %s', (severity, message, baseline, candidate) => {
  expect(listRows(createApi({ security: baseline }), createApi({ security: candidate }))).toEqual([
    `${severity} Authentication: ${message}`,
  ]);
});

test.each([
  ['added', undefined, [{ key: [] }]],
  ['removed', [{ key: [] }], undefined],
])(
  'a global requirement that is %s is one row for the operations that inherit it',
  (_change, baseline, candidate) => {
    const paths = { '/orders': { get: {}, put: { security: [] }, post: {} } };

    const { rows } = compareDescriptions(
      { openapi: '3.0.3', paths, security: baseline },
      { openapi: '3.0.3', paths, security: candidate },
    );

    expect(rows).toMatchObject([{ pointer: '/security', operationIndexes: [0, 2] }]);
  },
);

test.each([
  ['breaking auth: The key is sent under another name', API_KEY, { ...API_KEY, name: 'X-Token' }],
  ['breaking auth: Needs another kind of credentials', API_KEY, { type: 'http', scheme: 'bearer' }],
  [
    'breaking auth: OAuth flow removed',
    createOauth({ ...PASSWORD_FLOW, implicit: { authorizationUrl: '/a' } }),
    createOauth(PASSWORD_FLOW),
  ],
  [
    'review auth: Sign-in address changed',
    createOauth(PASSWORD_FLOW),
    createOauth({ password: { ...PASSWORD_FLOW.password, tokenUrl: '/t' } }),
  ],
])('%s', (expected, baseline, candidate) => {
  expect(
    listRows(createSecuredApi({ auth: baseline }), createSecuredApi({ auth: candidate })),
  ).toEqual([expected]);
});

test('a renamed scheme is no change', () => {
  expect(listRows(createSecuredApi({ a: API_KEY }), createSecuredApi({ b: API_KEY }))).toEqual([]);
});

test('the case of a header name is no change', () => {
  const candidate = createSecuredApi({ a: { ...API_KEY, name: 'x-key' } });

  expect(listRows(createSecuredApi({ a: API_KEY }), candidate)).toEqual([]);
});

test('a change of a scheme that no operation uses needs review', () => {
  const createUnsecuredApi = auth => createApi({}, { components: { securitySchemes: { auth } } });

  expect(
    listRows(createUnsecuredApi(API_KEY), createUnsecuredApi({ ...API_KEY, name: 'X-Token' })),
  ).toEqual(['review auth: The key is sent under another name']);
});

test.each([
  [[{ auth: [] }], ['review auth: No longer defined']],
  [[], []],
])('the definition of a scheme is removed under the requirements %j', (security, expected) => {
  const baseline = createApi({ security }, { components: { securitySchemes: { auth: API_KEY } } });

  expect(listRows(baseline, createApi({ security }))).toEqual(expected);
});
