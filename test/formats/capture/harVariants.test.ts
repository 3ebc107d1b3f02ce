import fc from 'fast-check';
import { isCaptureContent } from '../../../src/formats/capture/isCaptureContent';
import { encodeUtf8 } from '../../../src/models/utf8';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createHarEntry, createJsonBody } from '../../support/harFixtures';
import { readCapture } from './readCapture';

const BODIES = ['{"n":1}', '{"n":2}'];
const ENTRIES = BODIES.map(body => ({
  cache: { note: '{' },
  ...createHarEntry({ content: createJsonBody(body) }),
}));
const LOG = { version: '1.2', entries: ENTRIES };
const HAR_LINE = JSON.stringify({ log: LOG });

const formatIndented = value => JSON.stringify(value, null, 2);

const VARIANTS = [
  ['the log alone', formatIndented(LOG)],
  ['a wrapped HAR', formatIndented({ har: { log: LOG } })],
  ['an array of entries', formatIndented(ENTRIES)],
  ['indented entries', ENTRIES.map(formatIndented).join('\n')],
  ['an entry on each line', ENTRIES.map(entry => JSON.stringify(entry)).join('\n')],
  ['entries under any name', formatIndented({ first: ENTRIES[0], rest: [ENTRIES[1]] })],
  ['an array of HAR files', formatIndented(ENTRIES.map(entry => ({ log: { entries: [entry] } })))],
  ['a HAR without its start', formatIndented({ log: LOG }).slice(20)],
  [
    'responses before their requests',
    formatIndented(ENTRIES.map(({ request, response }) => ({ response, request }))),
  ],
];

describe.each(VARIANTS)('%s', (_description, text) => {
  test('is a capture', () => {
    expect(isCaptureContent(encodeUtf8(text))).toBe(true);
  });

  test.each(['a.json', 'a.jsonl', 'a.har'])('gives only its bodies when named %s', fileName => {
    expect(readCapture(fileName, text)).toMatchObject({
      names: ['GET /orders (response 1)', 'GET /orders (response 2)'],
      texts: BODIES,
      skippedItems: [],
    });
  });

  test('gives no header when it is truncated', () => {
    const lengths = fc.integer({ min: text.lastIndexOf('"headers"'), max: text.length });
    fc.assert(
      fc.property(lengths, length => {
        const capture = readCapture('a.json', text.slice(0, length));

        expect(JSON.stringify(capture)).not.toContain('secret');
      }),
      getPropertyParameters(30),
    );
  });
});

test.each([
  ['lines', `{"a":1}\n${HAR_LINE}\n{"a":2}\n`],
  ['values', `{"a":1}${formatIndented({ log: LOG })}\n{"a":2}`],
  ['items', `[{"a":1},${HAR_LINE},{"a":2}]`],
])('the %s around a HAR stay payloads', (_description, text) => {
  expect(readCapture('a.json', text).texts).toEqual(['{"a":1}', ...BODIES, '{"a":2}']);
});

test('a line that is the end of a HAR is skipped', () => {
  const text = `${HAR_LINE.slice(-200)}\n${HAR_LINE}\n`;

  expect(readCapture('a.jsonl', text)).toMatchObject({
    texts: BODIES,
    skippedItems: [{ name: 'a-value-1.json', reason: 'malformed' }],
  });
});

test('a truncated last entry is located in the file', () => {
  const text = ENTRIES.map(entry => JSON.stringify(entry)).join('\n');

  expect(readCapture('a.json', text.slice(0, -10))).toMatchObject({
    texts: ['{"n":1}'],
    skippedItems: [{ detail: 'The file ends inside the value that starts at line 2, column 1.' }],
  });
});

test.each([
  ['an entries array', '{"version":"1.2","entries":[{"id":1,"request":"a"}]}'],
  ['a request without headers', '{"entries":[{"request":{"method":"GET","url":"/a"}}]}'],
  ['a map of headers', '{"request":{"method":"GET","url":"/a","headers":{"name":"a"}}}'],
  ['pairs of headers', '{"request":{"method":"GET","url":"/a","headers":[["Accept","*/*"]]}}'],
  ['a request without a URL', '{"request":{"headers":[{"name":"Subject","value":"Hi"}]}}'],
  ['no headers in a list', '{"request":{"method":"GET","url":"/a","headers":[]}}'],
])('a payload with %s stays a payload', (_description, text) => {
  expect(isCaptureContent(encodeUtf8(text))).toBe(false);
  expect(readCapture('a.json', text).texts).toEqual([text]);
});
