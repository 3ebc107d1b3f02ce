import { summarizePayload } from '../../src/models/summarizePayload';
import { encodeUtf8 } from '../../src/models/utf8';

test.each([
  [
    '{"id":"ord_1","amount":14.7,"currency":"EUR","status":"paid","items":[{},{}]}',
    'ord_1 · 14.7 · EUR · 2 items',
  ],
  ['[{"name":"First"}]', 'First · 1 item'],
  ['{"password":"hunter2","isActive":true}', '2 fields'],
  ['null', 'null'],
])('the summary of %s is %j', (text, expected) => {
  expect(summarizePayload({ bytes: encodeUtf8(text), isTruncated: false })).toBe(expected);
});

test('a prefix that ends inside a character gives its complete values, and no count', () => {
  const bytes = encodeUtf8('{"id":"ord_1","items":[{"name":"A"},{"name":"B, 東').slice(0, -1);

  expect(summarizePayload({ bytes, isTruncated: true })).toBe('ord_1 · A');
});
