import { convertPathToUri, convertUriToPath, inferFileName } from '../../src/device/files/fileUris';

test('convertPathToUri encodes the characters that delimit a URI', () => {
  expect(convertPathToUri('/cache/50% #1?é.md')).toBe('file:///cache/50%25%20%231%3F%C3%A9.md');
});

test('convertUriToPath decodes exactly once', () => {
  expect(convertUriToPath('file:///Inbox/a%2520b%20c.json')).toBe('/Inbox/a%20b c.json');
});

test.each([
  ['file:///Documents/Inbox/Order%20%231.json', 'Order #1.json'],
  ['content://storage/document/primary%3ADownload%2Forder.json', 'order.json'],
  ['content://storage/document/primary%3Aorder.json', 'order.json'],
  ['content://mail/attachments/17?account=a/b', '17'],
  ['content://files/100%.json', '100%.json'],
  ['content://files/', 'Untitled'],
])('inferFileName names %s %s', (uri, expectedName) => {
  expect(inferFileName(uri)).toBe(expectedName);
});
