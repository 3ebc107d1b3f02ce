import { createPatternCompiler } from '../../../src/engine/schema/createPatternCompiler';
import { createSchemaDocument } from '../../../src/engine/schema/document/createSchemaDocument';
import { getNodePointer } from '../../../src/engine/schema/document/SchemaNode';
import { DIALECTS_BY_DRAFT } from '../../../src/engine/schema/keywords/dialects';
import {
  listChildSchemas,
  listPossibleSchemasAt,
} from '../../../src/engine/schema/query/childSchemas';
import { describeSchemas } from '../../../src/engine/schema/query/describeSchemas';
import { listConjuncts } from '../../../src/engine/schema/query/inPlaceSchemas';

function createDocument(schema) {
  return createSchemaDocument(schema, DIALECTS_BY_DRAFT);
}

function listConjunctPointers(schema) {
  const document = createDocument(schema);
  return listConjuncts(document, [document.root]).map(getNodePointer);
}

function listChildPointers(schema, key) {
  const document = createDocument(schema);
  const compilePattern = createPatternCompiler();
  return listChildSchemas({ document, compilePattern }, document.root, key).map(getNodePointer);
}

function listPossiblePointers(schema, instancePointer) {
  return listPossibleSchemasAt(createDocument(schema), instancePointer).map(getNodePointer);
}

describe('listConjuncts', () => {
  test('follows $ref and allOf, but no union', () => {
    const schema = { $ref: '#/$defs/base', allOf: [{}], anyOf: [{}], $defs: { base: {} } };

    expect(listConjunctPointers(schema)).toEqual(['', '/$defs/base', '/allOf/0']);
  });

  test('lists each schema of a reference cycle once', () => {
    expect(listConjunctPointers({ allOf: [{ $ref: '#' }] })).toEqual(['', '/allOf/0']);
  });

  test('follows a $dynamicRef to the anchor of the root resource', () => {
    const schema = {
      $ref: 'inner',
      $defs: {
        item: { $dynamicAnchor: 'item' },
        inner: { $id: 'inner', $dynamicRef: '#item', $defs: { item: { $dynamicAnchor: 'item' } } },
      },
    };

    expect(listConjunctPointers(schema)).toEqual(['', '/$defs/inner', '/$defs/item']);
  });

  test('leaves out a $dynamicRef whose target depends on the dynamic scope', () => {
    const schema = {
      $dynamicRef: 'inner#item',
      $defs: { inner: { $id: 'inner', $dynamicAnchor: 'item' } },
    };

    expect(listConjunctPointers(schema)).toEqual(['']);
  });
});

describe('listChildSchemas', () => {
  const OBJECT = {
    properties: { id: {} },
    patternProperties: { '^i': {} },
    additionalProperties: false,
  };
  const TUPLE = { prefixItems: [{}], items: {} };
  const DRAFT_07_TUPLE = {
    $schema: 'http://json-schema.org/draft-07/schema#',
    items: [{}],
    additionalItems: {},
  };

  test.each([
    ['id', OBJECT, ['/properties/id', '/patternProperties/^i']],
    ['index', OBJECT, ['/patternProperties/^i']],
    ['constructor', OBJECT, ['/additionalProperties']],
    [0, TUPLE, ['/prefixItems/0']],
    [1, TUPLE, ['/items']],
    [0, DRAFT_07_TUPLE, ['/items/0']],
    [1, DRAFT_07_TUPLE, ['/additionalItems']],
    ['id', { unevaluatedProperties: false }, []],
  ])('key %j of %j has the subschemas %j', (key, schema, expected) => {
    expect(listChildPointers(schema, key)).toEqual(expected);
  });
});

describe('listPossibleSchemasAt', () => {
  test('descends into every branch of a union', () => {
    const schema = { oneOf: [{ properties: { id: {} } }, { unevaluatedProperties: {} }] };

    expect(listPossiblePointers(schema, '/id')).toEqual([
      '/oneOf/0/properties/id',
      '/oneOf/1/unevaluatedProperties',
    ]);
  });

  test('leaves out the subschemas of if and not', () => {
    expect(listPossiblePointers({ if: {}, then: {}, not: {} }, '')).toEqual(['', '/then']);
  });

  test('reads a numeric token as a member name and as an index', () => {
    const schema = { properties: { 0: {} }, items: {} };

    expect(listPossiblePointers(schema, '/0')).toEqual(['/properties/0', '/items']);
  });

  test.each([
    { properties: null },
    { properties: { id: null } },
    { patternProperties: { '(': {} } },
    { allOf: [null], $ref: 1 },
    { $ref: '#/missing' },
  ])('finds nothing in the malformed schema %j', schema => {
    expect(listPossiblePointers(schema, '/id')).toEqual([]);
  });
});

test('describeSchemas takes the shortest list of allowed values', () => {
  const document = createDocument({ enum: ['card', 'cash'], allOf: [{ const: 'card' }] });

  expect(describeSchemas(document, [document.root]).allowedValues).toEqual(['card']);
});
