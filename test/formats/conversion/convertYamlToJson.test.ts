import { convertYamlToJson } from '../../../src/formats/conversion/convertYamlToJson';

test.each([
  ['[9007199254740993, 1.10, 1e400, -0]', '[9007199254740993,1.10,1e400,-0]'],
  ['[+1, .5, 2., 007, 0x20000000000001, 0o17]', '[1,0.5,2,7,9007199254740993,15]'],
])('the numbers of %s keep their value', (yamlText, expected) => {
  expect(convertYamlToJson(yamlText)).toBe(expected);
});

test('dates and YAML 1.1 booleans stay strings', () => {
  expect(convertYamlToJson('%YAML 1.1\n---\n[2024-01-02, NO, on, ~]')).toBe(
    '["2024-01-02","NO","on",null]',
  );
});

test('keys keep their spelling and their order', () => {
  expect(convertYamlToJson('404: a\n1.10: b\nnull: c\n__proto__:')).toBe(
    '{"404":"a","1.10":"b","null":"c","__proto__":null}',
  );
});

test('an alias repeats the latest anchor of its name', () => {
  expect(convertYamlToJson('[&a 1, &a [2], *a]')).toBe('[1,[2],[2]]');
});

test('own keys take precedence over merged ones, and earlier merges over later ones', () => {
  const text = convertYamlToJson('- &x {a: 1, b: 1}\n- &y {b: 2, c: 2}\n- {<<: [*x, *y], a: 3}');

  expect(JSON.parse(text)[2]).toEqual({ a: 3, b: 1, c: 2 });
});

test('nested aliases are refused before they exhaust memory', () => {
  const lines = Array.from({ length: 40 }, (_, i) => `- &a${i + 1} [*a${i}, *a${i}]`);

  expect(() => convertYamlToJson(`- &a0 x\n${lines.join('\n')}`)).toThrow(
    'Aliases repeat more than 10 MB',
  );
});

test.each([
  ['200: a\n"200": b', 'line 2, column 1: Duplicate key "200"'],
  ['a: &a [*a]', 'line 1, column 8: *a has no anchor before it, or contains itself'],
  ['a: .inf', 'line 1, column 4: JSON has no number .inf'],
  ['a: 1\n---\nb: 2', 'line 2, column 1: A second document starts here'],
  ['a:\n\tb: 1', 'line 2, column 1: Tabs are not allowed as indentation'],
  ['[a]: 1', 'line 1, column 1: A key must be text or a number'],
  ['<<: 1', 'line 1, column 1: Only mappings can be merged with <<'],
])('%j is refused with its position', (yamlText, expected) => {
  expect(() => convertYamlToJson(yamlText)).toThrow(`The YAML cannot be read at ${expected}`);
});

test.each([300, 20_000])('nesting of %i levels is refused', depth => {
  expect(() => convertYamlToJson('['.repeat(depth) + ']'.repeat(depth))).toThrow(
    'Nesting is deeper than 256 levels',
  );
});
