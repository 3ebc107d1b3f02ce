import { listIdentifyingValues } from '../../../src/engine/search/listIdentifyingValues';
import { parseValidJson } from '../../support/parseValidJson';

test.each([
  ['{"id":"cus_1","email":"a@example.com","name":"Sample Buyer"}', 1, ['Sample Buyer']],
  ['{"quantity":2,"sku":"KTL-110"}', 1, ['KTL-110']],
  [
    '{"id":"ord_1","placedAt":"2026-11-03T09:14:00Z","amount":0,"currency":"EUR","note":"Gift"}',
    3,
    ['ord_1', '0', 'EUR'],
  ],
  ['{"action":"opened","issue":{"url":"https://a.example","title":"Typo"}}', 2, ['opened', 'Typo']],
  ['{"$schema":"https://a.example/s.json","target":"es5"}', 2, ['es5']],
  ['{"email":"a@example.com","node_id":"MDU6","id":7}', 3, ['7']],
  ['{"note":"Gift","orderId":7}', 1, ['7']],
  ['[{"id":7},{"id":8}]', 2, ['7']],
  ['{"id":9007199254740993}', 1, ['9007199254740993']],
  ['{"__proto__":{"name":"inner"}}', 1, ['inner']],
  ['{"title":"two\\nlines"}', 1, ['two lines']],
  ['"text"', 1, ['text']],
  ['{"a":null,"b":"","c":[],"d":{},"e":true}', 3, []],
])('the identifying values of %s', (text, maxCount, expected) => {
  expect(listIdentifyingValues(parseValidJson(text), maxCount)).toEqual(expected);
});

test('a long value is clipped', () => {
  expect(listIdentifyingValues({ name: 'x'.repeat(5000) }, 1)).toEqual([`${'x'.repeat(32)}…`]);
});

test.each([
  { password: 'hunter2' },
  { userPassword: 'hunter2' },
  { API_KEY: 'hunter2' },
  { 'x-api-key': 'hunter2' },
  { refresh_tokens: ['hunter2'] },
  { sessionId: 'hunter2' },
  { cvc: 123 },
  { credentials: { name: 'hunter2' } },
  { id: 'sk_live_hunter2' },
  { header: 'Bearer hunter2hunter2' },
  { database: 'postgres://app:hunter2@db.example/orders' },
  { callback: 'https://a.example/?access_token=hunter2' },
])('%j has no identifying value, because it looks like a secret', value => {
  expect(listIdentifyingValues(value, 4)).toEqual([]);
});

test('the value beside a name that announces a secret is not listed', () => {
  expect(listIdentifyingValues({ name: 'DB_PASSWORD', value: 'hunter2' }, 4)).toEqual([
    'DB_PASSWORD',
  ]);
});

test('nothing is listed from inside a member whose name announces a secret', () => {
  expect(listIdentifyingValues(['hunter2'], 1, 'apiKeys')).toEqual([]);
});

test.each(['author', 'shipping', 'company', 'keyword'])('%s is not taken for a secret', name => {
  expect(listIdentifyingValues({ [name]: 'shown' }, 1)).toEqual(['shown']);
});
