import { compareDescriptions, createApi, createWebhookApi, listRows } from './compareDescriptions';

const EMPTY_API = { openapi: '3.1.0' };
const CALLBACKS = { callbacks: { onPaid: { '{$request.body#/url}': { post: {} } } } };

test.each([
  [EMPTY_API, createApi(), 'safe POST /orders: New operation'],
  [createApi(), EMPTY_API, 'breaking POST /orders: Removed operation'],
  [createApi({ deprecated: true }), EMPTY_API, 'breaking POST /orders: Removed operation'],
  [createApi(), createApi({ deprecated: true }), 'safe POST /orders: Now deprecated'],
  [createWebhookApi(), EMPTY_API, 'breaking POST orderPaid (webhook): Removed webhook'],
  [
    createApi(CALLBACKS),
    createApi(),
    'breaking POST onPaid (callback of POST /orders): Removed callback',
  ],
  [
    createApi({ operationId: 'a' }),
    createApi({ operationId: 'b' }),
    'review POST /orders: The operation ID changes',
  ],
])('a change of an operation is one row (%#)', (baseline, candidate, expected) => {
  expect(listRows(baseline, candidate)).toEqual([expected]);
});

test('the callbacks of a removed operation are not rows of their own', () => {
  expect(listRows(createApi(CALLBACKS), EMPTY_API)).toEqual([
    'breaking POST /orders: Removed operation',
  ]);
});

test('a removed operation points at the nearest object of the candidate', () => {
  const { rows } = compareDescriptions(createApi(), { ...EMPTY_API, paths: {} });

  expect(rows[0].sourcePointers).toEqual({ baseline: '/paths/~1orders/post', candidate: '/paths' });
});

describe('servers', () => {
  const createServedApi = (...urls) => createApi({}, { servers: urls.map(url => ({ url })) });

  test.each([
    [['/v1'], ['/v2'], ['breaking Server address: Served under another base path']],
    [[], ['/v1'], ['review Server address: Served under another base path']],
    [['/v1', '/v2'], ['/v2'], ['review Server address: A base path is removed']],
    [['https://a.test'], ['https://b.test'], ['review Server address: A host is no longer listed']],
    [
      ['http://a.test'],
      ['https://a.test'],
      ['review Server address: A protocol is no longer listed'],
    ],
    [['/v1'], ['/v2', '/v1/'], []],
  ])('%j to %j', (baseline, candidate, expected) => {
    expect(listRows(createServedApi(...baseline), createServedApi(...candidate))).toEqual(expected);
  });

  test('a prefix that moves from the base path to the paths is no change', () => {
    const candidate = { openapi: '3.1.0', paths: { '/v1/orders': { post: {} } } };

    expect(listRows(createServedApi('/v1'), candidate)).toEqual([]);
  });
});

describe('faults', () => {
  const BROKEN_REFERENCE = { $ref: '#/components/missing' };

  test('a change of an operation with a fault is not safe', () => {
    const parameters = [BROKEN_REFERENCE];

    expect(
      listRows(createApi({ parameters }), createApi({ parameters, deprecated: true })),
    ).toEqual(['review POST /orders: Now deprecated']);
  });

  test('a fault of one side is a row', () => {
    expect(listRows(createApi(), createApi({ requestBody: BROKEN_REFERENCE }))).toEqual([
      'review Description: Cannot be read in the candidate',
    ]);
  });

  test('a body that cannot be read is not known to be removed', () => {
    const baseline = createApi({ requestBody: {} });

    const { rows } = compareDescriptions(baseline, createApi({ requestBody: BROKEN_REFERENCE }));

    expect(rows.map(row => row.severity)).toEqual(['review', 'review']);
  });

  test('an operation is not new when the baseline cannot read its path', () => {
    const baseline = { ...EMPTY_API, paths: { '/orders': BROKEN_REFERENCE } };

    const { rows, operations } = compareDescriptions(baseline, createApi());

    expect(rows.map(row => row.message)).toEqual(['Cannot be read in the baseline']);
    expect(operations[0].fault.pointer).toBe('/paths/~1orders/$ref');
  });
});
