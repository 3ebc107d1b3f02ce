import { isCaptureContent } from '../../../src/formats/capture/isCaptureContent';
import { encodeUtf8 } from '../../../src/models/utf8';
import { createHar, createHarEntry } from '../../support/harFixtures';

const HAR_TEXT = createHar([createHarEntry()]);

test.each([
  ['JSON Lines', '{"a":1}\n{"a":2}\n'],
  ['a log with other lines', '{"a":1}\nServer started\n{"a":2}\n'],
  ['indented values', '{\n  "a": 1\n}\n{\n  "a": 2\n}\n'],
  ['a HAR file', HAR_TEXT],
  ['a HAR file with a byte order mark', `\uFEFF${HAR_TEXT}`],
  ['a HAR file after a comment', `// Exported on Monday\n${HAR_TEXT}`],
  ['a HAR file without a version', JSON.stringify({ log: { entries: [createHarEntry()] } })],
  ['a truncated HAR file', HAR_TEXT.slice(0, HAR_TEXT.indexOf('cookies'))],
  ['an array of HAR files', `[${HAR_TEXT}]`],
])('%s is a capture', (_description, text) => {
  expect(isCaptureContent(encodeUtf8(text))).toBe(true);
});

test.each([
  ['nothing', ''],
  ['an array with an item on each line', '[\n{"a":1},\n{"a":2}\n]'],
  ['a log object that is not a HAR file', '{"log":{"version":"1.0","entries":[{"request":"a"}]}}'],
  ['a trailing comma', '{\n  "a": 1,\n}\n'],
  ['an extra brace', '{"a":1}\n}\n'],
  ['a brace that closes too early', '{"a":1}\n"b":2}\n'],
  ['a missing first brace', '"a": 1,\n"b": {"c": 2}\n}\n'],
  ['a missing first bracket', '{"a":1},\n{"a":2}\n]\n'],
  ['missing commas between items', '[\n{"a":1}\n{"a":2}\n{"a":3}\n{"a":4}\n]\n'],
  ['a truncated array', '[\n{"a":1},\n{"a":2},\n{"a"'],
  ['a truncated object', '{"a":\n{"b":1}'],
  ['a comment before it', '// An order\n{"a":1}\n'],
  ['a comment after it', '{"a":1}\n// An order\n'],
  ['text that is not JSON', 'Not found\nTry again\n'],
])('a document with %s is not a capture', (_description, text) => {
  expect(isCaptureContent(encodeUtf8(text))).toBe(false);
});

test('the start of a capture may end inside a character', () => {
  const head = encodeUtf8('{"a":1}\n{"a":"😀').slice(0, -1);

  expect(isCaptureContent(head)).toBe(true);
});
