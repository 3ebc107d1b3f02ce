import { generateMatchingText } from '../../../src/engine/pattern/generateMatchingText';

test('the text is as short as the pattern allows', () => {
  expect(generateMatchingText(String.raw`^ORD-\d{4,}(-[A-Z]+)?$`)).toBe('ORD-0000');
});

test.each([
  String.raw`^(?=.*[A-Z])(?=.*\d).{8,}$`,
  String.raw`^(?!a)[a-z]+$`,
  String.raw`^(["'])x\1$`,
  String.raw`^\p{Lu}[^\x00-\x7f]$`,
])('the text matches %s', source => {
  expect(generateMatchingText(source)).toMatch(new RegExp(source, 'u'));
});

test.each([
  ['^[a-z]+$', 'aaaaaa'],
  ['^x-', 'x-aaaa'],
  [String.raw`\.js$`, 'aaa.js'],
  ['^(ab)+$', 'ababab'],
])('the text for %s has the requested length', (source, expected) => {
  expect(generateMatchingText(source, { minLength: 6, maxLength: 6 })).toBe(expected);
});

test.each([
  ['(', {}],
  ['^a{5}$', { maxLength: 4 }],
  ['^a$b', {}],
  ['^(a{100000}){100000}$', {}],
])('there is no text for %s within %j', (source, bounds) => {
  expect(generateMatchingText(source, bounds)).toBeNull();
});

test.each([
  [50, 'a'],
  [51, null],
])('a pattern with %i nested groups gives %j', (depth, expected) => {
  expect(generateMatchingText(`^${'('.repeat(depth)}a${')'.repeat(depth)}$`)).toBe(expected);
});
