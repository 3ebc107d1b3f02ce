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
  ['[1,2]]', 'Line 1, column 6: Unexpected text after the array.'],
  ['[1,2,', 'The file ends too early.'],
])('%s gives the items before the fault, and names the fault', (text, detail) => {
  expect(readCapture('a.json', text)).toMatchObject({
    texts: ['1', '2'],
    skippedItems: [{ name: 'a.json', reason: 'malformed', detail }],
  });
});

test.each(['{"a":', '{"a":{"b":{}}', '"ab', 'tru', '12'])(
  'the cut item %s is not a payload, and is located',
  item => {
    expect(readCapture('a.json', `[1,\n${item}`)).toMatchObject({
      texts: ['1'],
      skippedItems: [{ detail: 'The file ends inside the value that starts at line 2, column 1.' }],
    });
  },
);

test('a complete last item is kept when only the bracket is missing', () => {
  expect(readCapture('a.json', '[1,{"a":2}').texts).toEqual(['1', '{"a":2}']);
});

describe('an array inside an object', () => {
  const PAGE = '{"tags":["a"],"next":[],"data":{"a/b":[{"n":1.0}, {"n":2}]}}';

  test('is not split by default', () => {
    expect(readCapture('page.json', PAGE).texts).toEqual([PAGE]);
  });

  test('is offered unless it is empty, the longest first', () => {
    expect(readCapture('page.json', PAGE).arrayPointers).toEqual(['/data/a~1b', '/tags']);
  });

  test('gives its items', () => {
    expect(readCapture('page.json', PAGE, { arrayPointer: '/data/a~1b' })).toMatchObject({
      names: ['page-item-1.json', 'page-item-2.json'],
      texts: ['{"n":1.0}', '{"n":2}'],
    });
  });

  test('is split before the envelope pointer applies', () => {
    const options = { arrayPointer: '/data/a~1b', envelopePointer: '/n' };

    expect(readCapture('page.json', PAGE, options).texts).toEqual(['1.0', '2']);
  });

  test('gives the items before a truncation', () => {
    const { texts } = readCapture('page.json', '{"data":[1,{"n":', { arrayPointer: '/data' });

    expect(texts).toEqual(['1']);
  });

  test('is found before a member name with an invalid escape', () => {
    expect(readCapture('page.json', '{"data":[1],"\\x":2}').arrayPointers).toEqual(['/data']);
  });

  test('skips a file that lacks it', () => {
    expect(readCapture('page.json', PAGE, { arrayPointer: '/items' }).skippedItems).toEqual([
      { name: 'page.json', reason: 'arrayNotFound' },
    ]);
  });
});

test.each([
  ['a.json', '[]', {}],
  ['a.json', '{"data":[]}', { arrayPointer: '/data' }],
  ['a.jsonl', '\n', {}],
  ['a.har', '{"log":{"entries":[]}}', {}],
])('%s with the text %j is listed as empty', (name, text, options) => {
  expect(readCapture(name, text, options).skippedItems).toEqual([{ name, reason: 'empty' }]);
});
