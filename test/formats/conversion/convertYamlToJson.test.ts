import fc from 'fast-check';
import { stringify } from 'yaml';
import { finishSlices } from '../../../src/engine/slices';
import {
  convertYamlStream,
  convertYamlToJson,
} from '../../../src/formats/conversion/convertYamlToJson';
import { getPropertyParameters } from '../../support/getPropertyParameters';

function convertYaml(yamlText: string) {
  return finishSlices(convertYamlToJson(yamlText));
}

test.each([
  ['[9007199254740993, 1.10, 1e400, -0]', '[9007199254740993,1.10,1e400,-0]'],
  ['[+1, .5, 2., 007, 0x20000000000001, 0o17]', '[1,0.5,2,7,9007199254740993,15]'],
])('the numbers of %s keep their value', (yamlText, expected) => {
  expect(convertYaml(yamlText)).toBe(expected);
});

test('dates and YAML 1.1 booleans stay strings', () => {
  expect(convertYaml('%YAML 1.1\n---\n[2024-01-02, NO, on, ~]')).toBe(
    '["2024-01-02","NO","on",null]',
  );
});

test('keys keep their spelling and their order', () => {
  expect(convertYaml('404: a\n1.10: b\nnull: c\n__proto__:')).toBe(
    '{"404":"a","1.10":"b","null":"c","__proto__":null}',
  );
});

test('an alias repeats the latest anchor of its name', () => {
  expect(convertYaml('[&a 1, &a [2], *a]')).toBe('[1,[2],[2]]');
});

test('own keys take precedence over merged ones, and earlier merges over later ones', () => {
  const text = convertYaml('- &x {a: 1, b: 1}\n- &y {b: 2, c: 2}\n- {<<: [*x, *y], a: 3}');

  expect(JSON.parse(text)[2]).toEqual({ a: 3, b: 1, c: 2 });
});

test('nested aliases are refused before they exhaust memory', () => {
  const lines = Array.from({ length: 40 }, (_, i) => `- &a${i + 1} [*a${i}, *a${i}]`);

  expect(() => convertYaml(`- &a0 x\n${lines.join('\n')}`)).toThrow(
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
  ['a: !Ref b', 'line 1, column 4: A value with the tag !Ref has no meaning in JSON'],
  ['a: !!set {b}', 'line 1, column 4: A value with the tag !!set has no meaning in JSON'],
  ['```yaml\na: 1\n```', 'line 1, column 1: A Markdown code fence is not YAML'],
  ['  ```yaml\n  a: 1\n  ```', 'line 1, column 1: A Markdown code fence is not YAML'],
  ['a: 1\n```\n', 'line 2, column 1: A Markdown code fence is not YAML'],
  ['a:\u00a01\nb: 2', 'line 1, column 3: A no-break space is not a space in YAML'],
  ['a:\u00a01', 'line 1, column 3: A no-break space is not a space in YAML'],
  ['a:\n\u00a0\u00a0b: 1', 'line 2, column 1: A no-break space is not a space in YAML'],
  ['a:\n  -\u00a0b', 'line 2, column 4: A no-break space is not a space in YAML'],
  ['a: 1\u00a0', 'line 1, column 5: A no-break space is not a space in YAML'],
  ['a: null\u00a0', 'line 1, column 8: A no-break space is not a space in YAML'],
  ['\u200ba: 1', 'line 1, column 1: An invisible character is not a space in YAML'],
  ['a: 1\n<<<<<<< HEAD\nb: 1', 'line 2, column 1: A merge conflict marker is not YAML'],
  ['a: {{ .Values.a }}', 'line 1, column 5: A template expression is not YAML'],
  ['a: 1\n// Note\nb: 1', 'line 2, column 1: A YAML comment starts with #'],
  ['a: “b: c”', 'line 1, column 4: Curly quotes do not quote in YAML'],
  ['title: Note: read', 'line 1, column 12: Unexpected ":"; check the indentation, or put the'],
  ['a: @b', 'line 1, column 4: Unexpected "@"'],
  ['a:\n    b: 1\n  c: 2', 'line 3, column 3: Bad indentation'],
  ['a: [1, 2\nb: 3', 'line 2, column 1: A bracket or a quote above is not closed'],
  ['a: [\n  1\n]\nb: @c', 'line 4, column 4: Unexpected "@"'],
  ['a: [\n  1\n]\na: 2', 'line 4, column 1: Duplicate key "a"'],
  ['<<: 1', 'line 1, column 1: Only mappings can be merged with <<'],
])('%j is refused with its position', (yamlText, expected) => {
  expect(() => convertYaml(yamlText)).toThrow(`The YAML cannot be read at ${expected}`);
});

test.each([300, 20_000])('nesting of %i levels is refused', depth => {
  expect(() => convertYaml('['.repeat(depth) + ']'.repeat(depth))).toThrow(
    'Nesting is deeper than 256 levels',
  );
});

test.each([
  ['CR line ends', 'a: 1\rb: |\r  x\r  y\r'],
  ['CRLF line ends', 'a: 1\r\nb: |\r\n  x\r\n  y\r\n'],
  ['a byte order mark', '\ufeffa: 1\nb: |\n  x\n  y\n'],
  ['a final document marker', '---\na: 1\nb: |\n  x\n  y\n---\n'],
])('a file with %s reads like a clean one', (_name, yamlText) => {
  expect(convertYaml(yamlText)).toBe('{"a":1,"b":"x\\ny\\n"}');
});

test.each([
  ['a: [\n  1,\n  2\n]\nb: 3', '{"a":[1,2],"b":3}'],
  ['a:\r\n  b: {\r\n    "c": 1\r\n  } # Note\r\n', '{"a":{"b":{"c":1}}}'],
  ['- [{\n  a: 1\n}]', '[[{"a":1}]]'],
])('a closing bracket may align with its parent in %j', (yamlText, expected) => {
  expect(convertYaml(yamlText)).toBe(expected);
});

test('a closing bracket in a block scalar keeps its indentation', () => {
  const yamlText = 'a: [\n  1\n]\nb: |\n  {\n  }\nc: [\n]\n';

  expect(JSON.parse(convertYaml(yamlText))).toEqual({ a: [1], b: '{\n}\n', c: [] });
});

test.each(['a: %s', 'a: "%s"', 'a: |-\n  %s'])('control characters are kept in %j', template => {
  const value = 'itâ\u0080\u0099s \u001b[0m';

  expect(JSON.parse(convertYaml(template.replace('%s', value)))).toEqual({ a: value });
});

test('a no-break space inside text or quotes is kept', () => {
  expect(convertYaml('[10\u00a0km, "\u00a0"]')).toBe('["10\u00a0km","\u00a0"]');
});

test('a no-break space after several words is kept', () => {
  expect(convertYaml('a: The end.\u00a0')).toBe('{"a":"The end.\u00a0"}');
});

test('a tag decides the type, and a timestamp or binary value is a string', () => {
  expect(convertYaml('[!!str 1, !!int "2", !!timestamp 2024-01-02, !!binary QQ==]')).toBe(
    '["1",2,"2024-01-02","QQ=="]',
  );
});

test('a file of comments alone has no document', () => {
  expect(convertYaml('# Note\n')).toBeNull();
});

function listStreamResults(yamlText) {
  return Array.from(
    convertYamlStream(yamlText),
    ({ result }) => result.value?.replace(/\s/g, '') ?? result.reason,
  );
}

test('a stream leaves out its empty documents, but not an explicit null', () => {
  expect(listStreamResults('a: 1\n---\n# Note\n---\nnull\n---\n')).toEqual(['{"a":1}', 'null']);
});

test('a refused document leaves the rest of its stream readable', () => {
  expect(listStreamResults('a: &x 1\n---\na: *x\n---\na: 3')).toEqual([
    '{"a":1}',
    'The YAML cannot be read at line 3, column 4: *x has no anchor before it, or contains itself',
    '{"a":3}',
  ]);
});

test('a syntax error leaves the later documents readable, and has its line in the file', () => {
  expect(listStreamResults('a: 1\n---\na:\n\tb: 1\n...\n%YAML 1.2\n---\na: 3')).toEqual([
    '{"a":1}',
    'The YAML cannot be read at line 4, column 1: Tabs are not allowed as indentation',
    '{"a":3}',
  ]);
});

test.each([
  ['a Unicode line separator', 'a: x\u2028--- y', ['{"a":"x---y"}']],
  ['a scalar that ends with %', '--- |-\nx\n%y\n---\n1', ['"x\\n%y"', '1']],
  ['an unknown directive', '%FOO bar\n---\n1', ['1']],
  ['CR line ends and a directive', '1\r...\r%YAML 1.2\r---\r2', ['1', '2']],
])('a stream with %s is split only between documents', (_name, yamlText, expected) => {
  expect(listStreamResults(yamlText)).toEqual(expected);
});

test('nesting of 256 levels is read', () => {
  const text = `${'['.repeat(256)}1${']'.repeat(256)}`;

  expect(convertYaml(text)).toBe(text);
});

test('a single document may be larger than a payload', () => {
  const item = 'x'.repeat(1024 * 1024);

  expect(JSON.parse(convertYaml(`- ${item}\n`.repeat(6)))).toHaveLength(6);
});

test('any value that another library writes as YAML reads back the same', () => {
  fc.assert(
    fc.property(fc.json(), jsonText => {
      const value = JSON.parse(jsonText);

      expect(JSON.parse(convertYaml(stringify(value)))).toEqual(value);
    }),
    getPropertyParameters(300),
  );
});
