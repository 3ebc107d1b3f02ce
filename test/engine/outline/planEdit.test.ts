import {
  DRAFT_04,
  DRAFT_07,
  editSchema,
  OPENAPI_3_0,
  readDetails,
} from '../../support/outlineSteps';
import { createOrderSchema } from '../../support/schemaOutlineFixtures';

const REF = { $ref: '#/definitions/Text' };

function wrapField(field, $schema?) {
  return { $schema, properties: { f: field }, definitions: { Text: { type: 'string' } } };
}

function changeField(schema, changes, key = '/.f') {
  return editSchema(schema, { kind: 'change', key, changes });
}

function createBounds(schema, measure, side, limitText, isExclusive = false) {
  const { bounds } = readDetails(schema, '/.f').settings;
  return {
    ...bounds,
    [measure]: { ...bounds[measure], [side]: limitText && { limitText, isExclusive } },
  };
}

function createApi(operation, components = {}) {
  const paths = { '/a': { get: operation }, '/b': { get: operation } };
  return { openapi: '3.0.3', info: { title: 'A', version: '1' }, paths, components };
}

describe('spelling', () => {
  test.each([
    [undefined, { type: 'string' }, { typeNames: ['integer'] }, { type: 'integer' }],
    [
      undefined,
      { type: ['string', 'null'] },
      { typeNames: ['number'] },
      { type: ['null', 'number'] },
    ],
    [undefined, true, { typeNames: ['string'], isNullable: false }, { type: 'string' }],
    [undefined, { type: 'string' }, { isNullable: true }, { type: ['string', 'null'] }],
    [undefined, REF, { isNullable: true }, { anyOf: [REF, { type: 'null' }] }],
    [undefined, { anyOf: [REF, { type: 'null' }] }, { isNullable: false }, { anyOf: [REF] }],
    [OPENAPI_3_0, { type: 'string' }, { isNullable: true }, { type: 'string', nullable: true }],
    [OPENAPI_3_0, { type: 'string', nullable: true }, { isNullable: false }, { type: 'string' }],
    [OPENAPI_3_0, REF, { isNullable: true }, { allOf: [REF], nullable: true }],
    [OPENAPI_3_0, { type: 'string' }, { typeNames: ['array'] }, { type: 'array', items: {} }],
    [undefined, { const: 'a' }, { values: ['"a"', '"b"'] }, { enum: ['a', 'b'] }],
    [undefined, { enum: ['a', null, 'b'] }, { values: ['"b"', '"c"'] }, { enum: [null, 'b', 'c'] }],
    [undefined, REF, { values: ['"a"'] }, { ...REF, enum: ['a'] }],
    [DRAFT_07, REF, { values: ['"a"'] }, { allOf: [REF], enum: ['a'] }],
    [
      undefined,
      { oneOf: [{ const: 1, title: 'One' }, { const: 2 }] },
      { values: ['1', '3'] },
      { oneOf: [{ const: 1, title: 'One' }, { const: 3 }] },
    ],
  ])('in %s, %j with %j becomes %j', ($schema, field, changes, expected) => {
    const { text } = changeField(wrapField(field, $schema), changes);

    expect(JSON.parse(text)).toEqual(wrapField(expected, $schema));
  });

  test.each([
    [undefined, { exclusiveMinimum: 5 }],
    [DRAFT_04, { minimum: 5, exclusiveMinimum: true }],
    [OPENAPI_3_0, { minimum: 5, exclusiveMinimum: true }],
  ])('in %s, an exclusive minimum is %j', ($schema, expected) => {
    const schema = wrapField({ minimum: 1 }, $schema);

    const { text } = changeField(schema, {
      bounds: createBounds(schema, 'number', 'lower', '5', true),
    });

    expect(JSON.parse(text).properties.f).toEqual(expected);
  });

  test('a limit keeps digits that a double would round', () => {
    const schema = { properties: { f: {} } };
    const bounds = createBounds(schema, 'number', 'upper', '9007199254740993');

    expect(changeField(schema, { bounds }).text).toBe(
      '{"properties":{"f":{"maximum":9007199254740993}}}',
    );
  });

  test('the other bytes stay', () => {
    const text = '{ "required" : [ "\\u0061" ],\r\n\t"properties":{"f":{"minimum":1.50}} }';

    expect(changeField(text, { isRequired: true }).text).toBe(text.replace('1" ]', '1", "f" ]'));
  });
});

describe('location', () => {
  test('a keyword is changed in the definition that has it', () => {
    const { text } = changeField(wrapField(REF), { typeNames: ['number'] });

    expect(JSON.parse(text).definitions.Text).toEqual({ type: 'number' });
  });

  test('a value that the sheet does not show stays in a shared list', () => {
    const f = { allOf: [{ $ref: '#/$defs/All' }, { $ref: '#/$defs/Open' }] };
    const $defs = { All: { enum: ['a', 'b', 'c'] }, Open: { enum: ['a', 'b'] } };

    const { text } = changeField({ properties: { f }, $defs }, { values: ['"a"'] });

    expect(JSON.parse(text).$defs.All.enum).toEqual(['a', 'c']);
  });

  test('a field becomes optional in the part that requires it', () => {
    const schema = { properties: { f: {} }, allOf: [{ required: ['f'] }] };

    expect(changeField(schema, { isRequired: false }).text).toBe(
      '{"properties":{"f":{}},"allOf":[{}]}',
    );
  });

  test('removing a field drops its required entry', () => {
    const schema = { required: ['a', 'f'], properties: { a: {}, f: {} } };

    expect(editSchema(schema, { kind: 'remove', key: '/.f' }).text).toBe(
      '{"required":["a"],"properties":{"a":{}}}',
    );
  });

  test('a required field is removed from a schema that has subtypes', () => {
    const Pet = { properties: { f: {} }, required: ['f'], discriminator: { propertyName: 'kind' } };
    const Cat = { allOf: [{ $ref: '#/components/schemas/Pet' }] };
    const api = createApi({ responses: {} }, { schemas: { Pet, Cat } });

    const { text } = editSchema(api, { kind: 'remove', key: '/$Pet/.f' });

    expect(JSON.parse(text).components.schemas.Pet.properties).toEqual({});
  });

  test('a field is added to the part that allows no others', () => {
    const schema = { properties: {}, allOf: [{ additionalProperties: false }] };
    const edit = { kind: 'add', key: '', name: '__proto__', typeName: 'string', isRequired: true };

    expect(editSchema(schema, edit).text).toBe(
      '{"properties":{},"allOf":[{"additionalProperties":false,"properties":{"__proto__":{"type":"string"}},"required":["__proto__"]}]}',
    );
  });

  test('a parameter becomes required in its own object', () => {
    const parameters = [{ name: 'q', in: 'query', schema: { type: 'string' } }];
    const key = '/GET ~1a ~1paths~1~01a~1get/Parameters/query q';

    const { text } = changeField(
      createApi({ parameters, responses: {} }),
      { isRequired: true },
      key,
    );

    expect(JSON.parse(text).paths['/a'].get.parameters).toEqual([
      { ...parameters[0], required: true },
    ]);
  });
});

describe('refusals', () => {
  test.each([
    [wrapField({ enum: ['a'] }), { typeNames: ['integer'] }, '“a” is not an integer'],
    [
      wrapField({ enum: ['a'], maxLength: 1 }),
      { values: ['"a"', '"bc"'] },
      '“bc” would still be rejected',
    ],
    [
      wrapField({ ...REF, maxLength: 3 }, DRAFT_07),
      { values: ['"a"'] },
      '“maxLength” beside “$ref”',
    ],
    [
      wrapField({ type: 'string' }, OPENAPI_3_0),
      { typeNames: ['string', 'number'] },
      'only one type',
    ],
    [
      wrapField({ type: 'string', not: { type: 'null' } }),
      { isNullable: true },
      'null would still',
    ],
  ])('%j with %j is refused: %s', (schema, changes, expected) => {
    expect(changeField(schema, changes).reason).toContain(expected);
  });

  test('a field that a reference leads to is not removed', () => {
    const schema = { properties: { f: {}, g: { $ref: '#/properties/f' } } };

    expect(editSchema(schema, { kind: 'remove', key: '/.f' }).reason).toContain(
      'fail closed at “$ref”',
    );
  });

  test('a branch is not removed before one that a reference leads to', () => {
    const f = { anyOf: [{ const: 1 }, { const: 2 }, { const: 3 }] };
    const schema = { properties: { f, g: { $ref: '#/properties/f/anyOf/1' } } };

    expect(changeField(schema, { values: ['2', '3'] }).reason).toContain('by its position');
  });

  test('a keyword outside the strict subset is not written', () => {
    const schema = { properties: { f: { type: 'object' } } };
    const changes = { bounds: createBounds(schema, 'object', 'lower', '1') };

    expect(editSchema(schema, { kind: 'change', key: '/.f', changes }, 'subset').reason).toContain(
      'fail closed at “minProperties”',
    );
  });

  test('a field that a condition requires is not removed', () => {
    const schema = { properties: { f: {} }, if: { required: ['g'] }, then: { required: ['f'] } };

    expect(editSchema(schema, { kind: 'remove', key: '/.f' }).reason).toBe(
      '“f” would still be required when g is present. Change that rule first.',
    );
  });

  test.each([
    ['', { additionalProperties: false, allOf: [{ additionalProperties: false }] }],
    ['', { properties: { a: {} }, allOf: [{ unevaluatedProperties: false }] }],
    ['', { properties: { a: {} }, oneOf: [{ additionalProperties: false }, { required: ['a'] }] }],
    ['/branch 0.0', { additionalProperties: false, oneOf: [{}, { required: ['a'] }] }],
  ])('a field is not added at "%s" of %j, where another part rejects it', (key, schema) => {
    const edit = { kind: 'add', key, name: 'f', typeName: null, isRequired: false };

    expect(editSchema(schema, edit).reason).toContain('allows no other fields');
  });

  test('a required name is not added as an optional field', () => {
    const edit = { kind: 'add', key: '', name: 'f', typeName: null, isRequired: false };

    expect(editSchema({ required: ['f'] }, edit).reason).toContain('already required');
  });

  test('a name that is taken is not added', () => {
    const edit = { kind: 'add', key: '', name: 'f', typeName: null, isRequired: false };

    expect(editSchema(wrapField({}), edit).reason).toBe('There is already a field named “f”.');
  });
});

describe('shared definitions', () => {
  test('a field of a definition with two uses names them', () => {
    expect(
      readDetails(createOrderSchema(), '/.customer/.billing/.zip').sharedDefinitions,
    ).toMatchObject([
      { name: 'Address', useNames: ['Customer.billing', 'Customer.shipping'], useCount: 2 },
    ]);
  });

  test('a definition with one use is not shared', () => {
    expect(readDetails(createOrderSchema(), '/.customer/.email').sharedDefinitions).toEqual([]);
  });

  test('only the edits that are written into a definition count as shared', () => {
    const schema = { ...wrapField(REF), additionalProperties: REF };

    expect(readDetails(schema, '/.f').sharedDefinitions[0].actions).toEqual(['typeNames']);
  });

  test('a response that two operations refer to is shared by both', () => {
    const content = { 'application/json': { schema: { properties: { f: {} } } } };
    const api = createApi(
      { responses: { 404: { $ref: '#/components/responses/Missing' } } },
      { responses: { Missing: { description: '', content } } },
    );

    const details = readDetails(api, '/GET ~1a ~1paths~1~01a~1get/404 response 0/.f');

    expect(details.sharedDefinitions[0].useNames).toEqual([
      'GET /a › 404 response',
      'GET /b › 404 response',
    ]);
  });
});
