import { createReader, readCapture } from './readCapture';

test.each([
  ['LF', 'a.jsonl', '{"n": 1.0}\n["é😀"]\n'],
  ['CRLF', 'a.jsonl', '{"n": 1.0}\r\n["é😀"]\r\n'],
  ['CR', 'a.jsonl', '{"n": 1.0}\r["é😀"]\r'],
  ['blank lines', 'a.jsonl', '\n{"n": 1.0}\n \t\n\r\n["é😀"]\n\n'],
  ['no final line break', 'a.jsonl', '{"n": 1.0}\n["é😀"]'],
  ['a byte order mark', 'a.ndjson', '\uFEFF{"n": 1.0}\n["é😀"]\n'],
  ['an upper-case extension', 'A.NDJSON', '{"n": 1.0}\n["é😀"]\n'],
  ['another extension', 'a.log', '{"n": 1.0}\n["é😀"]\n'],
])('lines with %s keep their source text', (_description, fileName, text) => {
  expect(readCapture(fileName, text).texts).toEqual(['{"n": 1.0}', '["é😀"]']);
});

test('a malformed line is a payload named after its line number', () => {
  const { names, texts } = readCapture('orders.jsonl', '1\n\n{"a":\n');

  expect([names[1], texts[1]]).toEqual(['orders-line-3.json', '{"a":']);
});

test('a line separator inside a string does not end the line', () => {
  expect(readCapture('a.jsonl', '"a\u2028b"').texts).toEqual(['"a\u2028b"']);
});

test('a line is measured in bytes against the payload limit', () => {
  const { skippedItems } = readCapture('a.jsonl', `"${'é'.repeat(2621440)}"`);

  expect(skippedItems).toEqual([
    { name: 'a-line-1.json', reason: 'payloadTooLarge', detail: '5,242,882 bytes' },
  ]);
});

test('a file that is not UTF-8 is skipped by name', () => {
  const { skippedItems } = readCapture('a.jsonl', Buffer.from('\uFEFF{}', 'utf16le'));

  expect(skippedItems).toEqual([{ name: 'a.jsonl', reason: 'notUtf8' }]);
});

test('without room, lines are counted in bounded chunks and not returned', () => {
  const reader = createReader('a.jsonl', '1\n'.repeat(25_000));

  const { payloads, readFraction } = reader.readChunk(0);

  expect([payloads, reader.getSummary().excessCount]).toEqual([[], 10_000]);
  expect(readFraction).toBeCloseTo(0.4);
});

test('skipped lines are all counted, and the first 100 are listed', () => {
  const { skipGroups } = readCapture('a.jsonl', '{}\n'.repeat(500), { envelopePointer: '/body' });

  expect(skipGroups.map(group => [group.count, group.items.length])).toEqual([[500, 100]]);
});

test.each(['7,"b":{"c":1}}', 'ext"}', '{"c":1}}', '{"a":"te', '{"a":1,'])(
  'a log whose first line is cut to %s is read as lines',
  firstLine => {
    const texts = [firstLine, '{"a":2}', '{"a":3}'];

    expect(readCapture('app.log', texts.join('\n'))).toMatchObject({ formats: ['lines'], texts });
  },
);

test('the lines of an indented value count toward later line numbers', () => {
  const { names } = readCapture('a.jsonl', `${'1\n'.repeat(20)}[\n  2\n]\n3\n`);

  expect(names.slice(20)).toEqual(['a-line-21.json', 'a-line-24.json']);
});
