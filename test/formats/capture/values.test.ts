import { readCapture } from './readCapture';

const FIRST = '{\n  "a": 1.0\n}';
const SECOND = '{\n  "a": [\n    { "b": "}" }\n  ]\n}';

test.each([
  ['a line break', 'dump.json', `${FIRST}\n${SECOND}\n`],
  ['blank lines', 'dump.json', `\n${FIRST}\n\n\n${SECOND}`],
  ['no separator', 'dump.json', `${FIRST}${SECOND}`],
  ['a byte order mark', 'dump.json', `\uFEFF${FIRST}\n${SECOND}`],
  ['a JSON Lines extension', 'dump.jsonl', `${FIRST}\n${SECOND}\n`],
])('indented values with %s keep their source text', (_description, fileName, text) => {
  expect(readCapture(fileName, text)).toMatchObject({
    formats: ['values'],
    names: ['dump-value-1.json', 'dump-value-2.json'],
    texts: [FIRST, SECOND],
  });
});

test.each([
  ['CRLF', '\r\n', ['{\r\n  "a": 1\r\n}', '[\r\n  2\r\n]']],
  ['scalars and empty containers', '\n', ['null', '{}', FIRST, '"a b"', '1.50', '[\n  2\n]']],
  ['no indentation', '\n', ['[\n{"a":1},\n{"a":2}\n]', '[\n{"a":3}\n]']],
  ['one line', '', ['{"a":1}', '{"a":2}', '[3]']],
  ['an unclosed value between others', '\n', [FIRST, '{\n  "a": "x', SECOND]],
  ['a malformed first value', '\n', ['{\n  "a": 1,\n}', SECOND]],
  ['a first value that starts inside a string', '\n', ['7{/name}"\n}', FIRST, SECOND]],
  ['a first value without its start', '\n', ['"b": 2\n}', FIRST, SECOND]],
])('values with %s are split', (_description, separator, texts) => {
  expect(readCapture('dump.json', texts.join(separator)).texts).toEqual(texts);
});

test('a last value that is cut off is not a payload, and is located', () => {
  expect(readCapture('dump.json', `${FIRST}\n{\n  "a": {"b": {}}`)).toMatchObject({
    texts: [FIRST],
    skippedItems: [{ detail: 'The file ends inside the value that starts at line 4, column 1.' }],
  });
});

test('one indented object with a JSON Lines extension is one payload', () => {
  expect(readCapture('a.jsonl', SECOND).texts).toEqual([SECOND]);
});

describe.each([0, 1, 20, 500])('after %i values on one line each', count => {
  const nulls = Array(count).fill('null');

  test.each(['\n', '\r\n'])('indented values are whole with the line break %j', lineBreak => {
    const texts = [...nulls, FIRST, '[\n\t2\n]', '{}', SECOND].map(text =>
      text.replaceAll('\n', lineBreak),
    );

    expect(readCapture('dump.json', texts.join(lineBreak)).texts).toEqual(texts);
  });

  test('a malformed indented value is one payload', () => {
    const texts = [...nulls, '{\n  "a": "x', FIRST, SECOND];

    expect(readCapture('dump.json', texts.join('\n')).texts).toEqual(texts);
  });

  test('an indented value that is cut off is skipped', () => {
    const texts = [...nulls, FIRST];

    expect(readCapture('dump.json', [...texts, '[\n  1,\n  2'].join('\n'))).toMatchObject({
      texts,
      skippedItems: [{ reason: 'malformed' }],
    });
  });

  test.each(['{"a":1,', '{"a":', '{"a":[', '{"a":"x'])('the line %s takes no neighbour', line => {
    const texts = [...nulls, FIRST, '{"b":1}', line, '{"b":2}', 'null', SECOND];

    expect(readCapture('dump.json', texts.join('\n')).texts).toEqual(texts);
  });
});
