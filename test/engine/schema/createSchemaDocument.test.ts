import { createSchemaDocument } from '../../../src/engine/schema/document/createSchemaDocument';
import { resolveUri } from '../../../src/engine/schema/document/resolveUri';
import { getNodePointer } from '../../../src/engine/schema/document/SchemaNode';
import { DIALECTS_BY_DRAFT } from '../../../src/engine/schema/keywords/dialects';

const DRAFT_07 = 'http://json-schema.org/draft-07/schema#';

function resolveFromRoot(schema, reference) {
  const document = createSchemaDocument(schema, DIALECTS_BY_DRAFT);
  const target = document.resolveReference(document.root, reference);
  return target && getNodePointer(target);
}

test('nodes lists the subschemas and no literal values', () => {
  const { nodes } = createSchemaDocument(
    {
      properties: { 'a/b': { not: {} } },
      const: { not: {} },
    },
    DIALECTS_BY_DRAFT,
  );

  expect(nodes.map(getNodePointer)).toEqual(['', '/properties/a~1b', '/properties/a~1b/not']);
});

test.each([
  [
    'a percent-encoded pointer',
    { $defs: { 'net kg/box': {} } },
    '#/$defs/net%20kg~1box',
    '/$defs/net kg~1box',
  ],
  ['a boolean schema', { allOf: [false] }, '#/allOf/0', '/allOf/0'],
  ['an anchor', { items: { $anchor: 'item' } }, '#item', '/items'],
  ['a draft-07 anchor', { $schema: DRAFT_07, items: { $id: '#item' } }, '#item', '/items'],
  [
    'an embedded $id',
    { $id: 'https://example.com/a/', items: { $id: 'b.json' } },
    '/a/b.json',
    '/items',
  ],
  [
    'the $id of a draft-07 root beside $ref',
    { $schema: DRAFT_07, $id: 'urn:a', $ref: '#/items', items: {} },
    'urn:a#/items',
    '/items',
  ],
  [
    'a draft-04 id',
    { $schema: 'http://json-schema.org/draft-04/schema#', items: { id: 'b.json' } },
    'b.json',
    '/items',
  ],
])('resolveReference finds %s', (_, schema, reference, pointer) => {
  expect(resolveFromRoot(schema, reference)).toBe(pointer);
});

test('resolveReference does not find an inherited member', () => {
  expect(resolveFromRoot({ $defs: {} }, '#/$defs/__proto__')).toBeNull();
});

test.each([
  ['http://127.1/', 'http://127.1/order.json'],
  ['https://bücher.example/', 'https://b%C3%BCcher.example/order.json'],
])('resolveUri needs no URL global for %s', (baseUri, uri) => {
  const urlConstructor = jest.spyOn(globalThis, 'URL');

  const resolved = resolveUri(baseUri, 'order.json#id');

  expect(urlConstructor).not.toHaveBeenCalled();
  expect(resolved).toEqual({ uri, fragment: 'id' });
  urlConstructor.mockRestore();
});
