import { compilePattern } from '../../../src/engine/pattern/compilePattern';
import { generateMatchingText } from '../../../src/engine/pattern/generateMatchingText';
import { compileSchema } from '../../../src/engine/schema/compileSchema';

test.each([
  ['\\A[a-z]+\\z', 'abc', true],
  ['\\A[a-z]+\\z', 'Aabcz', false],
  ['\\A[a-z]+\\z', 'abc\n', false],
  ['\\A[a-z]+\\Z', 'abc\n', true],
  ['\\A[a-z]+\\Z', 'abc\n\n', false],
  ['\\A\\p{Lu}\\z', 'É', true],
  ['\\Aa\\-b\\z', 'a-b', true],
  ['\\\\A\\-', '\\A-', true],
  ['(?i)^eur$', 'EUR', true],
  ['^(?i)eur$', 'EUR', true],
  ['(?i)^[^e]$', 'E', false],
  ['^\\[[^[]+]$', '[a]', true],
  ['^[[(]\\-[)\\]]$', '[-]', true],
  ['^[*+]\\-{x}$', '+-{x}', true],
])('%s matches %j: %s', (source, text, isMatch) => {
  expect(compilePattern(source).test(text)).toBe(isMatch);
});

test.each([
  ['(?i)^(a|A)+$', `${'a'.repeat(60)}!`, false],
  ['(?i)^(a+)+$', 'A'.repeat(60), true],
])('%s answers without backtracking', (source, text, isMatch) => {
  expect(compilePattern(source).test(text)).toBe(isMatch);
});

test.each([
  ['^\\h+$', '\\h'],
  ['\\Qa.b\\E', '\\Q'],
  ['\\x{41}', '\\x'],
  ['[\\A]', '\\A'],
  ['\\A\\R', '\\R'],
  ['^[[:alpha:]_]+$', '[:alpha:]'],
  ['[a-z&&[^aeiou]]', '[a-z&&[^aeiou]]'],
  ['[[a-z]&&[^b]]', '[[a-z]&&[^b]]'],
  ['^[a-z[0-9]_]+$', '[a-z[0-9]_]'],
  ['[]a]', '[]a]'],
  ['^a{,3}$', '{,3}'],
  ['a(?i)b', '(?i)'],
  ['(?P<id>a)', '(?P<'],
  ['a++', '++'],
])('%s fails closed and names %s', (pattern, construct) => {
  const { unsupported } = compileSchema(JSON.stringify({ pattern }), { profile: 'full' });

  expect(unsupported.map(({ reason }) => reason)).toEqual([
    `${pattern} uses ${construct}, which belongs to another regular expression engine`,
  ]);
});

test('a text is generated from the translated pattern', () => {
  expect(generateMatchingText('(?i)\\Aid\\z')).toBe('id');
});
