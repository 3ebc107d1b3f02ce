import { applyEdit } from '../../../src/engine/patch/applyEdit';

test('a replaced number keeps its digits, and no other byte changes', () => {
  const operation = { op: 'replace', path: '/b', valueText: '9007199254740993.10' } as const;

  const result = applyEdit('{ "a" : 1.0,\r\n\t"b":2 }\n', [operation]);

  expect(result.resultText).toBe('{ "a" : 1.0,\r\n\t"b":9007199254740993.10 }\n');
});

test.each([
  ['{"a" : [ 1 ],  "z":2}', '/a', '{"b" : [ 1 ],  "z":2}'],
  ['{"x":0, "\\u0061" : 1,"z":2}', '/a', '{"x":0, "b" : 1,"z":2}'],
  ['{\n  "\\u0061": 1\n}', '/a', '{\n  "b": 1\n}'],
  ['{"__proto__":1,"z":2}', '/__proto__', '{"b":1,"z":2}'],
])('a rename in %j keeps the position and the formatting', (text, from, expectedText) => {
  expect(applyEdit(text, [{ op: 'move', from, path: '/b' }]).resultText).toBe(expectedText);
});

test('a rename onto another member is refused', () => {
  const result = applyEdit('{"a":1,"b":2}', [{ op: 'move', from: '/a', path: '/b' }]);

  expect(result.message).toBe('The name "b" is already in use');
});

test('a valueText cannot add a second member', () => {
  const result = applyEdit('{"a":1}', [{ op: 'replace', path: '/a', valueText: '1,"b":2' }]);

  expect(result.message).toMatch(/^The value is not valid JSON/);
});

test('a text that does not parse is refused with the position of its error', () => {
  const result = applyEdit('[1,]', [{ op: 'remove', path: '/0' }]);

  expect(result.message).toBe('Fix the error at line 1, column 3 of the text first');
});

test.each([
  [`"${'é'.repeat(2_621_440)}"`, 'The result would be 5,242,884 bytes; the limit is 5 MB'],
  [
    '['.repeat(256) + ']'.repeat(256),
    'The result would be nested 257 levels deep; the limit is 256',
  ],
])('a result beyond a limit is refused with both figures (%#)', (valueText, expectedMessage) => {
  expect(applyEdit('[]', [{ op: 'add', path: '/0', valueText }]).message).toBe(expectedMessage);
});
