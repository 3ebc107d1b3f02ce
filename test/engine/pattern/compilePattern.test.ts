import { compilePattern, PatternLimitError } from '../../../src/engine/pattern/compilePattern';

const SEMANTIC_VERSION = String.raw`^(0|[1-9]\d*)\.(0|[1-9]\d*)\.(0|[1-9]\d*)(?:-((?:0|[1-9]\d*|\d*[a-zA-Z-][0-9a-zA-Z-]*)(?:\.(?:0|[1-9]\d*|\d*[a-zA-Z-][0-9a-zA-Z-]*))*))?(?:\+([0-9a-zA-Z-]+(?:\.[0-9a-zA-Z-]+)*))?$`;
const HOST_NAME = String.raw`^(?=.{1,253}$)((?!-)[a-z0-9-]{1,63}(?<!-)\.)+[a-z]{2,63}$`;
const EMAIL = String.raw`^\w+([.-]?\w+)*@\w+([.-]?\w+)*(\.\w{2,3})+$`;
const MEGABYTE = 1024 * 1024;

function testPattern(source, text) {
  return compilePattern(source).test(text);
}

test('a pattern is unanchored', () => {
  expect(testPattern('b+', 'abbc')).toBe(true);
});

test.each([
  ['^.$', '😀'],
  [String.raw`^\p{Lu}\p{Ll}+$`, 'Öl'],
])('%s runs in Unicode mode', (source, text) => {
  expect(testPattern(source, text)).toBe(true);
});

test.each([
  [String.raw`^a\-b$`, 'a-b'],
  [String.raw`^[\w-.]+$`, 'a-.'],
  [String.raw`^\_\\p$`, '_\\p'],
])('%s runs without Unicode mode', (source, text) => {
  expect(testPattern(source, text)).toBe(true);
});

test.each(['(', String.raw`\-\p{L}`, String.raw`\-\P{L}`, String.raw`\-\u{41}`])(
  '%s is refused by name',
  source => {
    expect(compilePattern(source)).toEqual({
      ok: false,
      problem: 'is not a valid regular expression',
    });
  },
);

test.each([
  '^(a+)+$',
  '^(a|a)*$',
  '^(a|aa)+$',
  '^(a*)*$',
  '^(a{1,30}){1,30}$',
  '^(?:a?){60}a{60}$',
  `^${'a?'.repeat(60)}${'a'.repeat(60)}$`,
  `^${'(a|a)'.repeat(60)}$`,
  `^${'a*'.repeat(30)}$`,
  '^(?=(a+)+$)',
  '(?<=b(a+)+)!',
])('the exponential pattern %s rejects a near match', source => {
  expect(testPattern(source, `${'a'.repeat(60)}!`)).toBe(false);
});

test.each([
  [String.raw`\s+$`, ' '],
  ['a*a*a*b', 'a'],
  ['^(a+)+$', 'a'],
])('%s rejects a near match of one megabyte', (source, character) => {
  expect(testPattern(source, `${character.repeat(MEGABYTE)}!`)).toBe(false);
});

test.each([
  [SEMANTIC_VERSION, '1.20.3-alpha.1.x-y+build.2026.10', true],
  [SEMANTIC_VERSION, '1.20.3-alpha.01+build.2026.10', false],
  [HOST_NAME, 'api.eu-west-1.internal.example.com', true],
  [HOST_NAME, 'api.eu-west-.internal.example.com', false],
  [HOST_NAME, `${'abc.'.repeat(70)}com`, false],
  [EMAIL, 'first.middle.last@mail.department.example.com', true],
  [EMAIL, `${'a'.repeat(60)}@example`, false],
])('common pattern %# with nested quantifiers keeps its meaning', (source, text, expected) => {
  expect(testPattern(source, text)).toBe(expected);
});

test('a backreference is matched when its cost is bounded', () => {
  expect(testPattern(String.raw`^(["']).*\1$`, `"${'a'.repeat(1000)}"`)).toBe(true);
});

test('a backreference keeps its group from one text to the next', () => {
  const pattern = compilePattern(String.raw`^(a|b)\1$`);

  expect(['aa', 'bb', 'ab'].map(pattern.test)).toEqual([true, true, false]);
});

test('an exponential pattern with a backreference throws an error that carries it', () => {
  const source = String.raw`^(a+)+\1$`;

  const testLongText = () => testPattern(source, `${'a'.repeat(60)}!`);

  expect(testLongText).toThrow(PatternLimitError);
  expect(testLongText).toThrow(expect.objectContaining({ pattern: source }));
});

test('a pattern that exceeded the limit still answers for a short text', () => {
  const pattern = compilePattern(String.raw`^(a+)+\1$`);
  expect(() => pattern.test('a'.repeat(60))).toThrow(PatternLimitError);

  expect(pattern.test('aaaa')).toBe(true);
});

test('a repetition too large to unroll throws instead of running', () => {
  expect(() => testPattern('^(a?){1000000000}b', 'aaa')).toThrow(PatternLimitError);
});

test('a RangeError of the native engine is not a mismatch', () => {
  const pattern = compilePattern('^a+$');
  const nativeTest = RegExp.prototype.test;
  const spy = jest.spyOn(RegExp.prototype, 'test').mockImplementation(function (text) {
    if (this.source === '^a+$') {
      throw new RangeError('Maximum regex stack depth reached');
    }
    return nativeTest.call(this, text);
  });

  try {
    expect(pattern.test('a')).toBe(true);
  } finally {
    spy.mockRestore();
  }
});

function nestInGroups(source, depth) {
  return `${'('.repeat(depth)}${source}${')'.repeat(depth)}`;
}

test.each([
  ['51 nested groups', `^${nestInGroups('a+', 51)}$`, 'aaa'],
  ['1,000 groups', `^${'(a)'.repeat(1000)}$`, 'a'.repeat(1000)],
])('a simple pattern with %s is matched', (_, source, text) => {
  expect([testPattern(source, text), testPattern(source, `${text}!`)]).toEqual([true, false]);
});

test('an exponential pattern with 51 nested groups throws', () => {
  const source = `^${nestInGroups('a+', 51)}+$`;

  expect(() => testPattern(source, `${'a'.repeat(60)}!`)).toThrow(PatternLimitError);
});
