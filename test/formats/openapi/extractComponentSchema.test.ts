import { extractComponentSchema } from '../../../src/formats/openapi/extractComponentSchema';
import { readOpenApiDescription } from '../../../src/formats/openapi/readOpenApiDescription';
import { isValidPayload } from '../../support/isValidPayload';

const TREE_YAML = `openapi: 3.0.3
components:
  schemas:
    Tree:
      title: Bäume/Trees
      type: object
      nullable: true
      properties:
        size: { type: number, minimum: 0.10, exclusiveMinimum: true }
        child:
          $ref: '#/components/schemas/Tree'
`;
const TREE_JSON = String.raw`{"openapi":"3.0.3","components":{"schemas":{"Tree":{
  "title":"B\u00e4ume\/Trees","type":"object","nullable":true,"properties":{
  "size":{"type":"number","minimum":0.10,"exclusiveMinimum":true},
  "child":{"$ref":"#/components/schemas/Tree"}}}}}}`;
const TREE_SCHEMA = `{
  "title": "Bäume/Trees",
  "type": [
    "object",
    "null"
  ],
  "properties": {
    "size": {
      "type": "number",
      "exclusiveMinimum": 0.10
    },
    "child": {
      "$ref": "#"
    }
  }
}
`;

function extractFromText(text, componentName) {
  return extractComponentSchema(readOpenApiDescription(text).value, componentName);
}

/** Extracts the first of `schemas`. */
function extractComponent(openapi, schemas, otherMembers = {}) {
  const text = JSON.stringify({ openapi, components: { schemas }, ...otherMembers });
  return extractFromText(text, Object.keys(schemas)[0]);
}

function extractValue(openapi, schemas, otherMembers) {
  return JSON.parse(extractComponent(openapi, schemas, otherMembers).value);
}

function createReference(path) {
  return { $ref: `#/components/schemas/${path}` };
}

test.each([
  ['YAML', TREE_YAML],
  ['JSON', TREE_JSON],
])('a recursive component in %s gives the same text', (_format, text) => {
  expect(extractFromText(text, 'Tree')).toEqual({ ok: true, value: TREE_SCHEMA });
});

test.each([
  ['{"child":{"child":null,"size":0.11}}', true],
  ['{"child":{"size":0.1}}', false],
  ['{"size":null}', false],
])('the extracted schema gives %s the result %s', (payloadText, expected) => {
  const schemaText = extractFromText(TREE_YAML, 'Tree').value;

  expect(isValidPayload(schemaText, payloadText, 'subset')).toBe(expected);
});

test('only the components that are reached are included', () => {
  const schemas = {
    A: { items: createReference('v1.B/properties/a%20b~1c') },
    'v1.B': { properties: { 'a b/c': createReference('C') } },
    C: {},
    D: { $ref: 'other.yaml' },
  };

  expect(extractValue('3.0.3', schemas)).toEqual({
    items: { $ref: '#/$defs/v1.B/properties/a%20b~1c' },
    $defs: { 'v1.B': { properties: { 'a b/c': { $ref: '#/$defs/C' } } }, C: {} },
  });
});

test('a schema elsewhere in the description is included', () => {
  const paths = { '/orders': { schema: { type: 'string' } } };

  const schema = extractValue('3.0.3', { A: { $ref: '#/paths/~1orders/schema' } }, { paths });

  expect(Object.values(schema.$defs)).toEqual([{ type: 'string' }]);
});

test.each([
  [{ type: 'string', nullable: false }, { type: 'string' }],
  [{ nullable: true, allOf: [{ type: 'string' }] }, { allOf: [{ type: 'string' }] }],
  [
    { type: 'string', nullable: true, enum: ['a'] },
    { type: ['string', 'null'], enum: ['a'] },
  ],
  [{ exclusiveMaximum: true, maximum: 5 }, { exclusiveMaximum: 5 }],
  [{ exclusiveMaximum: false, maximum: 5 }, { maximum: 5 }],
  [{ exclusiveMinimum: true }, {}],
])('OpenAPI 3.0 %j becomes %j', (component, expected) => {
  expect(extractValue('3.0.3', { A: component })).toEqual(expected);
});

test('property names and example values are not converted', () => {
  const data = { nullable: true, type: 'string', $ref: 'other.yaml' };
  const component = { properties: { nullable: true, $ref: {} }, example: data, enum: [data] };

  expect(extractValue('3.0.3', { A: component })).toEqual(component);
});

test('OpenAPI 3.0 drops the siblings of $ref, with their references', () => {
  const schemas = { A: { ...createReference('B'), not: createReference('Missing') }, B: {} };

  expect(extractValue('3.0.3', schemas)).toEqual({ $ref: '#/$defs/B', $defs: { B: {} } });
});

test('OpenAPI 3.1 keeps the siblings of $ref', () => {
  const schemas = { A: { ...createReference('B'), minLength: 1 }, B: true };

  expect(extractValue('3.1.0', schemas)).toEqual({
    $ref: '#/$defs/B',
    minLength: 1,
    $defs: { B: true },
  });
});

test('OpenAPI 3.1 resolves a reference to the $id of a component', () => {
  const schemas = { A: { $ref: 'https://example.com/b' }, B: { $id: 'https://example.com/b' } };

  expect(extractValue('3.1.0', schemas)).toEqual({ $ref: '#/$defs/B', $defs: { B: {} } });
});

test.each([
  ['https://spec.openapis.org/oas/3.1/dialect/base', undefined],
  ['http://json-schema.org/draft-07/schema#', 'http://json-schema.org/draft-07/schema#'],
])('the dialect %s gives the $schema %s', (jsonSchemaDialect, expected) => {
  expect(extractValue('3.1.0', { A: {} }, { jsonSchemaDialect }).$schema).toBe(expected);
});

test.each([
  ['b.yaml#/B', 'A refers to b.yaml#/B, which is outside the description and is never fetched.'],
  [
    '#/components/schemas/C',
    'A refers to #/components/schemas/C, which is not in the description.',
  ],
])('the reference %s is named', ($ref, reason) => {
  expect(extractComponent('3.0.3', { A: { $ref }, B: {} })).toEqual({ ok: false, reason });
});
