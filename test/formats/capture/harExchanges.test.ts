import { DEFAULT_CAPTURE_OPTIONS } from '../../../src/formats/capture/defaultCaptureOptions';
import { createHar, createHarEntry, createJsonBody } from '../../support/harFixtures';
import { readCapture } from './readCapture';

function readExchanges(options: Parameters<typeof createHarEntry>[0]) {
  const har = { ...DEFAULT_CAPTURE_OPTIONS.har, bodySide: 'both' } as const;
  return readCapture('a.har', createHar([createHarEntry(options)]), { har }).exchanges;
}

test('each body keeps its call', () => {
  const call = { method: 'POST', host: 'a.test:8443', path: '/v1/orders', status: 422 };

  const exchanges = readExchanges({
    method: 'post',
    url: 'https://A.test:8443/v1/orders?expand=secret',
    status: 422,
    postData: createJsonBody('{}'),
    content: { mimeType: 'Application/Problem+JSON', text: '{}' },
  });

  expect(exchanges).toEqual([
    { ...call, messageKind: 'request', mediaType: 'application/json', queryNames: ['expand'] },
    {
      ...call,
      messageKind: 'response',
      mediaType: 'application/problem+json',
      queryNames: ['expand'],
    },
  ]);
});

test.each([
  'https://user:secret@a.test/orders',
  'https://secret@a.test/orders',
  'https://user:p@secret@a.test/orders',
  'https://user:secret/secret@a.test/orders',
  'https://user:secret?secret=1@a.test/orders',
  'https://a.test;jsessionid=secret/orders',
  'https://a.test/orders;jsessionid=secret',
  'https://a.test/orders?secret',
  'https://a.test/orders?secret=',
  'https://a.test/orders?secret==&a=1',
  'https://a.test/orders?a=1;b=secret',
  'https://a.test/orders?https://b.test/secret?a=1',
  'https://a.test/orders?%7B%22secret%22:%22a=b%22%7D',
  'https://a.test/orders#secret=1',
  'https://a.test/orders#/view?secret=1',
])('the exchange of %s holds no secret', url => {
  const exchanges = readExchanges({ url });

  expect(exchanges).toHaveLength(1);
  expect(JSON.stringify(exchanges)).not.toContain('secret');
});

test.each([
  ['https://a.test/shop;jsessionid=1/orders/7;v=2', { path: '/shop/orders/7' }],
  ['http://[::1]:3000/orders', { host: '[::1]:3000', path: '/orders' }],
  ['https://a.test/?a=1&a=2&page%5Bsize%5D=3&b=x=y', { queryNames: ['a', 'page[size]', 'b'] }],
])('the URL %s gives %j', (url, members) => {
  expect(readExchanges({ url })).toMatchObject([members]);
});

test('a URL without a query takes the names of queryString', () => {
  expect(readExchanges({ url: 'https://a.test/' })).toMatchObject([{ queryNames: ['token'] }]);
});

test.each([0, -1])('a request that got no response (%i) has no status', status => {
  const options = { status, postData: createJsonBody('{}'), content: { mimeType: 'x-unknown' } };

  expect(readExchanges(options)).toMatchObject([{ messageKind: 'request', status: null }]);
});

test('a body without a media type has an empty one', () => {
  const content = { mimeType: 'x-unknown', text: '{}' };

  expect(readExchanges({ content })).toMatchObject([{ mediaType: '' }]);
});
