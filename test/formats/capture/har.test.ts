import { DEFAULT_CAPTURE_OPTIONS } from '../../../src/formats/capture/defaultCaptureOptions';
import type { HarOptions } from '../../../src/formats/capture/types';
import { createHar, createHarEntry, createJsonBody } from '../../support/harFixtures';
import { readCapture } from './readCapture';

const ENTRIES = [
  createHarEntry({ url: 'https://a.test/orders', content: createJsonBody('{ "n": 1.0 }') }),
  createHarEntry({
    method: 'post',
    url: 'https://a.test/Refunds?from=orders',
    status: 422,
    postData: createJsonBody('[2]'),
    content: createJsonBody('[3]'),
  }),
];

function readHar(entries: unknown[], options: Partial<HarOptions> = {}) {
  const har = { ...DEFAULT_CAPTURE_OPTIONS.har, ...options };
  return readCapture('a.har', createHar(entries), { har });
}

test.each<[Partial<HarOptions>, string[]]>([
  [{}, ['{ "n": 1.0 }', '[3]']],
  [{ bodySide: 'request' }, ['[2]']],
  [{ method: 'POST' }, ['[3]']],
  [{ status: '200' }, ['{ "n": 1.0 }']],
])('the options %j select the bodies %j', (options, texts) => {
  expect(readHar(ENTRIES, options).texts).toEqual(texts);
});

test('methods are counted before filtering', () => {
  expect(readHar(ENTRIES, { method: 'GET' }).methods).toEqual([
    { value: 'GET', count: 1 },
    { value: 'POST', count: 1 },
  ]);
});

test.each([
  ['https://user:secret@a.test/orders?token=secret', '/orders'],
  ['https://a.test/orders#secret', '/orders'],
  ['https://a.test/orders;jsessionid=secret', '/orders'],
  ['https://a.test?next=/secret', '/'],
  ['/orders?token=secret', '/orders'],
  ['data:application/json,secret', '/'],
])('the name for %s has only the path %s', (url, path) => {
  expect(readHar([createHarEntry({ url })]).names).toEqual([`GET ${path} (response 1)`]);
});

test.each(['WyLDqSJd', 'WyLD\r\nqSJd'])('the base64 body %j is decoded', text => {
  const content = { ...createJsonBody(text), encoding: 'base64' };

  expect(readHar([createHarEntry({ content })]).texts).toEqual(['["é"]']);
});

test.each([
  [{ mimeType: 'text/plain', text: '{"a":1}' }],
  [{ mimeType: 'application/problem+json', text: '{"a":' }],
])('the body %j is a payload', content => {
  expect(readHar([createHarEntry({ content })]).texts).toEqual([content.text]);
});

test.each([
  [{ mimeType: 'application/json' }, 'noBody'],
  [{ mimeType: 'text/html', text: '<p>' }, 'notJsonBody'],
  [{ mimeType: 'image/png', text: 'iVBO', encoding: 'base64' }, 'notJsonBody'],
  [{ ...createJsonBody('/w=='), encoding: 'base64' }, 'notUtf8'],
  [createJsonBody('"\ud800"'), 'notUtf8'],
  [{ ...createJsonBody('{"a"}'), encoding: 'base64' }, 'malformed'],
])('the body %j is skipped as %s', (content, reason) => {
  expect(readHar([createHarEntry({ content })]).skippedItems).toMatchObject([{ reason }]);
});

test('a HAR file with a byte order mark and another extension is recognized', () => {
  expect(readCapture('a.json', `\uFEFF${createHar(ENTRIES)}`).texts).toHaveLength(2);
});

test('a truncated file gives its complete entries and nothing of the incomplete one', () => {
  const text = createHar(ENTRIES).slice(0, -100);

  expect(readCapture('a.har', text)).toMatchObject({
    texts: ['{ "n": 1.0 }'],
    skippedItems: [{ name: 'a.har', detail: expect.stringMatching(/^The file ends inside/) }],
  });
});

test('a file without entries is skipped with the cause', () => {
  expect(readCapture('a.har', '{"log":{}}').skippedItems[0].detail).toBe(
    'This is not a HAR file: it has no array at /log/entries.',
  );
});

test('HAR files one after another give the bodies of each', () => {
  const text = ENTRIES.map(entry => createHar([entry])).join('\n');

  expect(readCapture('a.json', text).names).toEqual([
    'GET /orders (response 1)',
    'POST /Refunds (response 2)',
  ]);
});

describe('with requests and responses', () => {
  test('a call gives its request before its response', () => {
    expect(readHar(ENTRIES, { bodySide: 'both' }).names).toEqual([
      'GET /orders (response 1)',
      'POST /Refunds (request 2)',
      'POST /Refunds (response 2)',
    ]);
  });

  test('a request without a body is not listed as skipped', () => {
    expect(readHar(ENTRIES, { bodySide: 'both' }).skippedItems).toEqual([]);
  });

  test('a call counts once for its method and twice for its endpoint', () => {
    expect(readHar([ENTRIES[1]], { bodySide: 'both' })).toMatchObject({
      methods: [{ value: 'POST', count: 1 }],
      endpoints: [{ pathTemplate: '/Refunds', count: 2 }],
    });
  });

  test.each([
    [{ mimeType: 'application/x-www-form-urlencoded; charset=UTF-8', text: 'amount=5' }],
    [{ mimeType: 'application/x-www-form-urlencoded', params: [{ name: 'amount', value: '5' }] }],
    [{ mimeType: 'multipart/form-data; boundary=json', text: '--json--' }],
  ])('the request body %j is skipped as a form', postData => {
    expect(readHar([createHarEntry({ postData })], { bodySide: 'both' })).toMatchObject({
      names: ['GET /orders (response 1)'],
      skippedItems: [{ name: 'GET /orders (request 1)', reason: 'formBody' }],
    });
  });

  test('JSON that was sent with the media type of a form is a payload', () => {
    const postData = { mimeType: 'application/x-www-form-urlencoded', text: '{"a":1}' };

    expect(readHar([createHarEntry({ postData })], { bodySide: 'both' }).texts[0]).toBe('{"a":1}');
  });
});
