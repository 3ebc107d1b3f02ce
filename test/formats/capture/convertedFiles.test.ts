import { readCapture } from './readCapture';

test('each document of a YAML stream is a payload', () => {
  const { names, texts } = readCapture('orders.yaml', 'id: 1\n---\nid: 9007199254740993\n---\n');

  expect(names).toEqual(['orders-document-1.json', 'orders-document-2.json']);
  expect(texts).toEqual(['{\n  "id": 1\n}\n', '{\n  "id": 9007199254740993\n}\n']);
});

test.each([
  ['a.YML', 'on: push', '{\n  "on": "push"\n}\n'],
  ['a.yaml.txt', '1.10', '1.10\n'],
  ['a.jsonc', '\ufeff// Note\r\n{"a": 1,}', '\r\n{"a": 1}'],
])('%s is one converted payload under its own name', (name, content, text) => {
  expect(readCapture(name, content)).toMatchObject({
    names: [name],
    texts: [text],
    convertedFileNames: [name],
  });
});

test.each(['a: 1', '{"a": 1, /* Note */}'])('%j in a .json file is not converted', content => {
  expect(readCapture('a.json', content)).toMatchObject({
    texts: [content],
    convertedFileNames: [],
  });
});

test.each([
  ['a.yaml', '- 1\n- 2'],
  ['a.jsonc', '[1, /* Note */ 2,]'],
])('the array in %s is split like a JSON array', (name, content) => {
  expect(readCapture(name, content).texts).toEqual(['1', '2']);
});

test('a refused document is skipped with its cause, and the others are read', () => {
  const { names, skippedItems } = readCapture('a.yaml', '1\n---\nb: .inf\n---\n3');

  expect(names).toEqual(['a-document-1.json', 'a-document-3.json']);
  expect(skippedItems).toEqual([
    {
      name: 'a-document-2.json',
      reason: 'malformed',
      detail: 'The YAML cannot be read at line 3, column 4: JSON has no number .inf',
    },
  ]);
});

test.each([
  ['```yaml\na: 1\n```', 'malformed'],
  ['['.repeat(300), 'malformed'],
  ['# Note', 'empty'],
])('a YAML file without a readable document (%#) is skipped by name', (content, reason) => {
  expect(readCapture('a.yaml', content)).toMatchObject({
    names: [],
    skippedItems: [{ name: 'a.yaml', reason }],
    convertedFileNames: [],
  });
});

test.each([
  ['Nesting is deeper than 256 levels', '['.repeat(300)],
  ['The document passes the limit of 5 MB', `- ${'x'.repeat(1024 * 1024)}\n`.repeat(6)],
])('the documents before "%s" are read', (message, lastDocument) => {
  const { texts, skippedItems } = readCapture('a.yaml', `1\n---\n2\n---\n${lastDocument}`);

  expect(texts).toEqual(['1\n', '2\n']);
  expect(skippedItems).toMatchObject([{ detail: expect.stringContaining(message) }]);
});

test('a stream may be larger than the limit of one document', () => {
  const content = `---\n${'x'.repeat(1024 * 1024)}\n`.repeat(6);

  expect(readCapture('a.yaml', content).names).toHaveLength(6);
});

test('a HAR file saved as YAML gives only its bodies', () => {
  const content = `log:
  entries:
    - request: {method: GET, url: "https://a.example/orders", headers: [{name: Cookie, value: x}]}
      response: {status: 200, content: {mimeType: application/json, text: "[1]"}}`;

  expect(readCapture('a.yaml', content).texts).toEqual(['[1]']);
});
