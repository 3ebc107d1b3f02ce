import { readCapture } from './readCapture';

test('items keep their source text', () => {
  const text = '\uFEFF [\r\n  {"id": 9007199254740993},\r\n  "],",\r\n  1.50\r\n]\r\n';

  expect(readCapture('a.json', text).texts).toEqual(['{"id": 9007199254740993}', '"],"', '1.50']);
});

test('an array that is not split is one payload', () => {
  expect(readCapture('a.json', '[1, 2]\n', { splitsArray: false }).texts).toEqual(['[1, 2]\n']);
});

test('an indented array with a JSON Lines extension is read as an array', () => {
  expect(readCapture('a.jsonl', '[\n 1,\n 2\n]\n').texts).toEqual(['1', '2']);
});

test('an indented object is one payload', () => {
  expect(readCapture('a.json', '{\n "a": 1\n}\n').texts).toEqual(['{\n "a": 1\n}\n']);
});

test('a duplicate key does not affect the other items', () => {
  expect(readCapture('a.json', '[{"a":1,"a":2},{}]').texts).toEqual(['{"a":1,"a":2}', '{}']);
});

test.each([
  ['[1,2,]', 'Line 1, column 6: Expected an item after the comma or bracket.'],
  ['[1,2 3]', 'Line 1, column 6: Expected a comma or the end of the array.'],
  ['[1,2][3]', 'Line 1, column 6: Unexpected text after the array.'],
  ['[1,2,', 'The file ends too early.'],
])('%s gives the items before the fault, and names the fault', (text, detail) => {
  expect(readCapture('a.json', text)).toMatchObject({
    texts: ['1', '2'],
    skippedItems: [{ name: 'a.json', reason: 'malformed', detail }],
  });
});
