import { countVerdicts } from '../../../src/models/replay';
import { createReport, createResult } from './createReport';

const CHANGE = {
  severity: 'breaking',
  field: 'Order.total',
  message: 'Removed from responses',
  pointer: '/components/schemas/Order',
  operationIndexes: [0],
  payloadCount: 2,
  state: { status: 'open' },
};

function createOperation(label, overrides = {}) {
  const counts = countVerdicts([]);
  return {
    label,
    presence: 'both',
    severity: null,
    changeCount: 0,
    fault: null,
    counts,
    ...overrides,
  };
}

function createApiReport(format, { operations = [createOperation('GET /orders')], ...overrides }) {
  const operationCounts = { total: operations.length, covered: 1, failClosed: 0 };
  return createReport(format, { run: { operationCounts }, role: null, operations, ...overrides });
}

test('Markdown lists a change in words, with its first operations and its payloads', () => {
  const operations = ['a', 'b', 'c', 'd', 'e'].map(name => createOperation(`GET /${name}`));
  const changes = [{ ...CHANGE, operationIndexes: [0, 1, 2, 3, 4] }];

  expect(createApiReport('markdown', { changes, operations })).toContain(
    '### Breaking (1)\n\n- **`Order.total`** Removed from responses · `GET /a`, `GET /b`, `GET /c` and 2 more · 2 payloads\n',
  );
});

test('Markdown lists an accepted change with its reason, after the open ones', () => {
  const state = { status: 'accepted', reason: 'Announced in May' };
  const changes = [{ ...CHANGE, field: 'Order.note', payloadCount: 9, state }, CHANGE];

  expect(createApiReport('markdown', { changes })).toContain(
    '2 payloads\n- **`Order.note`** Removed from responses · `GET /orders` · 9 payloads · **Accepted:** Announced in May\n',
  );
});

test('JSON gives the status and the reason of each change', () => {
  const state = { status: 'accepted', reason: 'Announced in May' };
  const changes = [{ ...CHANGE, state }, { ...CHANGE, state: { status: 'lapsed' } }, CHANGE];

  expect(JSON.parse(createApiReport('json', { changes }))).toMatchObject({
    acceptedCount: 1,
    changes: [state, { status: 'lapsed', reason: null }, { status: 'open', reason: null }],
  });
});

test('Markdown says how many changes it omits', () => {
  const changes = Array.from({ length: 53 }, () => ({ ...CHANGE, severity: 'safe' }));

  expect(createApiReport('markdown', { changes })).toContain('\n- and 3 more\n');
});

test('the words of a change stay text in Markdown', () => {
  const changes = [{ ...CHANGE, field: '<img>', message: 'Now needs the scope [a](b)' }];

  expect(createApiReport('markdown', { changes })).toContain(
    '**`<img>`** Now needs the scope `[a](b)`',
  );
});

test('Markdown states the coverage, and lists the operations that need attention first', () => {
  const operations = [
    createOperation('GET /idle'),
    createOperation('GET /stable', { counts: countVerdicts(['stable']) }),
    createOperation('GET /gone', { presence: 'removed', severity: 'breaking', changeCount: 1 }),
  ];

  expect(createApiReport('markdown', { operations })).toContain(`## Operations

Traffic covers 1 of 3 operations.

- \`GET /gone\` · Breaking, removed · no payloads
- \`GET /stable\` · no changes · Stable 1

`);
});

test('Markdown warns about an operation that fails closed before the outcome', () => {
  const fault = { side: 'candidate', pointer: '/paths/~1orders', reason: 'Must be an object' };

  const report = createApiReport('markdown', {
    operations: [createOperation('GET /orders', { fault })],
  });

  expect(report.split('\n').slice(2, 5)).toEqual([
    expect.stringContaining('Warning: 1 operation fails closed.'),
    '>',
    '> - `GET /orders`, in the candidate at `/paths/~1orders`: Must be an object',
  ]);
});

test('JSON names the operations of a change', () => {
  const { changes } = JSON.parse(createApiReport('json', { changes: [CHANGE] }));

  expect(changes[0]).toMatchObject({ field: 'Order.total', operations: ['GET /orders'] });
});

test('JSON counts an unmatched payload apart, and gives it no verdict', () => {
  const report = JSON.parse(
    createApiReport('json', { results: [createResult({ verdict: 'unmatched' })] }),
  );

  expect(report).toMatchObject({
    unmatchedCount: 1,
    results: [{ verdict: null, operation: null }],
  });
});

test.each([
  ['GET /orders (response 1)', false, '**`GET /orders (response 1)`** · `200 response` (outgoing)'],
  ['order.json', false, '**`order.json`** · `GET /orders 200 response` (outgoing)'],
  ['order.json', true, '**`order.json`** · `GET /orders 200 response` (fails closed)'],
])('Markdown names the body that judged a payload (%#)', (fileName, failsClosed, expected) => {
  const route = {
    label: 'GET /orders',
    messageKind: 'response',
    status: '200',
    role: 'outgoing',
    failsClosed,
  };

  expect(createApiReport('markdown', { results: [createResult({ fileName, route })] })).toContain(
    expected,
  );
});
