import { compileSchema, createReplayer } from '../../../src/engine';
import { finishSlices } from '../../../src/engine/slices';
import { readDescriptionFile } from '../../../src/formats/description/readDescriptionFile';
import { extractComponentSchema } from '../../../src/formats/openapi/extractComponentSchema';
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
  "$schema": "https://spec.openapis.org/oas/v3.0#schema-object",
  "title": "Bäume/Trees",
  "$ref": "#/components/schemas/Tree",
  "components": {
    "schemas": {
      "Tree": {
        "title": "Bäume/Trees",
        "type": "object",
        "nullable": true,
        "properties": {
          "size": {
            "type": "number",
            "minimum": 0.10,
            "exclusiveMinimum": true
          },
          "child": {
            "$ref": "#/components/schemas/Tree"
          }
        }
      }
    }
  }
}
`;

function extractFromText(text, componentName) {
  return extractComponentSchema(
    finishSlices(readDescriptionFile('api', text)).value,
    componentName,
  );
}

/** Extracts the first of `schemas`. */
function extractComponent(openapi, schemas, otherMembers = {}) {
  const text = JSON.stringify({ openapi, components: { schemas }, ...otherMembers });
  return extractFromText(text, Object.keys(schemas)[0]);
}

function listExtractedNames(openapi, schemas) {
  return Object.keys(JSON.parse(extractComponent(openapi, schemas).value).components.schemas);
}

function createReference(path) {
  return { $ref: `#/components/schemas/${path}` };
}

test.each([
  ['YAML', TREE_YAML],
  ['JSON', TREE_JSON],
])('a component in %s keeps its keywords and numbers, and names its dialect', (_format, text) => {
  expect(extractFromText(text, 'Tree')).toEqual({ ok: true, value: TREE_SCHEMA });
});

test.each([
  ['{"child":{"child":null,"size":0.11}}', true],
  ['{"child":{"size":0.1}}', false],
  ['{"size":null}', false],
])('the extracted schema gives %s the result %s', (payloadText, expected) => {
  expect(isValidPayload(TREE_SCHEMA, payloadText, 'full')).toBe(expected);
});

test('the status names the dialect', () => {
  expect(compileSchema(TREE_SCHEMA, { profile: 'full' }).draft).toBe('OpenAPI 3.0');
});

test.each([
  ['incoming', ['{"pin":1}']],
  ['outgoing', ['{"id":1}']],
  ['both', ['{"pin":1}', '{"id":1}', '{}']],
] as const)('with the role %s, the payloads %j have what is required', (role, expected) => {
  const properties = { id: { readOnly: true }, pin: { writeOnly: true } };
  const text = extractComponent('3.0.3', { A: { properties, required: ['id', 'pin'] } }).value;
  const replayer = createReplayer({
    baselineText: text,
    candidateText: text,
    profile: 'full',
    role,
  });

  const validTexts = ['{"pin":1}', '{"id":1}', '{}'].filter(
    payloadText => replayer.replayPayload(payloadText).verdict === 'stable',
  );

  expect(validTexts).toEqual(expected);
});

test('only the components that are reached are included', () => {
  const schemas = {
    A: { items: createReference('v1.B/properties/a%20b~1c') },
    'v1.B': { properties: { 'a b/c': createReference('C') } },
    C: {},
    D: { $ref: 'other.yaml' },
  };

  expect(listExtractedNames('3.0.3', schemas)).toEqual(['A', 'v1.B', 'C']);
});

test('the subtypes that a discriminator selects are included', () => {
  const schemas = {
    Pet: { discriminator: { propertyName: 'kind', mapping: { dog: 'Dog' } } },
    Dog: {},
    Cat: { allOf: [createReference('Pet')] },
    Order: {},
  };

  expect(listExtractedNames('3.0.3', schemas)).toEqual(['Pet', 'Dog', 'Cat']);
});

test('a schema elsewhere in the description is included', () => {
  const parameters = [{ name: 'a' }, { schema: { items: createReference('B') } }];
  const schemas = { A: { $ref: '#/paths/~1orders/parameters/1/schema' }, B: { type: 'string' } };

  const { value } = extractComponent('3.0.3', schemas, { paths: { '/orders': { parameters } } });

  expect(['["a"]', '[1]'].map(text => isValidPayload(value, text, 'full'))).toEqual([true, false]);
});

test('a definition of Swagger 2.0 can be picked', () => {
  const definitions = {
    A: { items: { $ref: '#/definitions/B', 'x-nullable': true } },
    B: { type: 'string' },
  };

  const { value } = extractFromText(JSON.stringify({ swagger: '2.0', definitions }), 'A');

  expect(['[null]', '[1]'].map(text => isValidPayload(value, text, 'full'))).toEqual([true, false]);
});

test.each([
  ['3.0.3', true],
  ['3.1.0', false],
])('in OpenAPI %s, a short text beside $ref with minLength is valid: %s', (openapi, expected) => {
  const { value } = extractComponent(openapi, {
    A: { ...createReference('B'), minLength: 1 },
    B: {},
  });

  expect(isValidPayload(value, '""', 'full')).toBe(expected);
});

test('OpenAPI 3.1 resolves a reference to the $id of a component', () => {
  const schemas = {
    A: { $ref: 'https://example.com/b' },
    B: { $id: 'https://example.com/b', type: 'string' },
  };

  const { value } = extractComponent('3.1.0', schemas);

  expect(['"a"', '1'].map(text => isValidPayload(value, text, 'full'))).toEqual([true, false]);
});

test('the component keeps the draft that jsonSchemaDialect names', () => {
  const jsonSchemaDialect = 'http://json-schema.org/draft-07/schema#';

  const { value } = extractComponent(
    '3.1.0',
    { A: { items: [{ type: 'string' }] } },
    { jsonSchemaDialect },
  );

  expect(['["a",1]', '[1]'].map(text => isValidPayload(value, text, 'full'))).toEqual([
    true,
    false,
  ]);
});

test.each([
  ['b.yaml#/B', 'A refers to b.yaml#/B, which is outside the description and is never fetched.'],
  [
    '#/components/schemas/C',
    'A refers to #/components/schemas/C, which is not a schema in the description.',
  ],
])('the reference %s is named', ($ref, reason) => {
  expect(extractComponent('3.0.3', { A: { $ref }, B: {} })).toEqual({ ok: false, reason });
});
