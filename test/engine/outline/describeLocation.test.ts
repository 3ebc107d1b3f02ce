import { describeLocation } from '../../../src/engine/outline/words/describeLocation';
import { formatFieldWording } from '../../../src/engine/outline/words/formatFieldWording';
import { loadSchema } from '../../../src/engine/schema/compileSchema';
import { DRAFT_04, OPENAPI_3_0 } from '../../support/outlineSteps';

function describeAt(schema, pointer, instance?) {
  const text = typeof schema === 'string' ? schema : JSON.stringify(schema);
  return describeLocation(loadSchema(text, { profile: 'full' }).document, pointer, instance);
}

const $defs = {
  Item: { type: 'object', properties: { sku: { type: 'string' } } },
  Count: { type: 'integer', minimum: 0, maximum: 99 },
};

test.each([
  [{ type: 'number', exclusiveMinimum: 0 }, 'number, above 0'],
  [{ type: 'string', maxLength: 32 }, 'string, up to 32 characters'],
  [{ type: 'string', minLength: 3, maxLength: 3 }, 'string, exactly 3 characters'],
  [{ type: 'string', format: 'date-time', deprecated: true }, 'date-time · deprecated'],
  [{ type: 'string', minimum: 1, pattern: '^a' }, 'string, matches ^a'],
  [{ type: ['string', 'null'] }, 'string or null'],
  [{ enum: ['a', 'b'] }, 'enum'],
  [{ oneOf: [{ const: 'a' }, { const: 'b' }, { type: 'null' }] }, 'enum or null'],
  [{ $ref: '#/$defs/Count', minimum: 1 }, 'integer, 1 to 99'],
  [{ anyOf: [{ $ref: '#/$defs/Item' }, { type: 'null' }] }, 'Item or null'],
  [{ allOf: [{ $ref: '#/$defs/Item' }, { properties: { a: {} } }] }, 'object'],
  [
    { type: 'array', items: { $ref: '#/$defs/Item' }, minItems: 1 },
    'array of Item, at least 1 item',
  ],
  [{ allOf: [{ $ref: '#/$defs/Item' }, { $ref: '#/$defs/Item' }] }, 'object'],
  [{ type: 'array', prefixItems: [{}], uniqueItems: true }, 'tuple, no duplicates'],
  [{ type: 'object', additionalProperties: { type: 'string' } }, 'map of string'],
  [{ properties: { a: {} }, additionalProperties: false }, 'object, no other fields'],
  [{ oneOf: [{ $ref: '#/$defs/Item' }, { type: 'string' }] }, 'one of 2'],
  [{ anyOf: [{ type: 'integer' }, { type: 'string' }] }, 'string or integer'],
  [{}, 'any'],
  [false, 'not allowed'],
])('%j reads "%s"', (schema, expected) => {
  expect(formatFieldWording(describeAt({ properties: { a: schema }, $defs }, '/a'))).toBe(expected);
});

test.each([
  [{ $schema: DRAFT_04, type: 'number', minimum: 0, exclusiveMinimum: true }, 'number, above 0'],
  [{ $schema: OPENAPI_3_0, type: 'string', nullable: true }, 'string or null'],
  [{ $schema: DRAFT_04, $ref: '#/$defs/Count', minimum: 5, $defs }, 'integer, 0 to 99'],
])('%j reads "%s" in its dialect', (schema, expected) => {
  expect(formatFieldWording(describeAt(schema, ''))).toBe(expected);
});

test('a bound keeps digits that a double would round', () => {
  expect(describeAt('{"maximum":9007199254740993}', '').constraints).toEqual([
    'up to 9007199254740993',
  ]);
});

test('a field is required by any part of its object', () => {
  const schema = { allOf: [{ $ref: '#/$defs/Item' }, { required: ['sku'] }], $defs };
  expect(formatFieldWording(describeAt(schema, '/sku'))).toBe('string · required');
});

test('a member that only a closed object covers is not declared', () => {
  expect(describeAt({ properties: { a: {} }, additionalProperties: false }, '/b')).toBeNull();
});

test('a field that only a condition declares is optional', () => {
  const schema = { if: {}, then: { properties: { a: { type: 'string' } }, required: ['a'] } };
  expect(formatFieldWording(describeAt(schema, '/a'))).toBe('string');
});

describe('in a union', () => {
  const schema = {
    oneOf: [
      { properties: { kind: { const: 'card' }, id: { type: 'string' } }, required: ['id'] },
      { properties: { kind: { const: 'bank' }, id: { type: 'integer' } } },
    ],
  };

  test('a field reads as what holds in every branch', () => {
    expect(formatFieldWording(describeAt(schema, '/id'))).toBe('string or integer');
  });

  test('an instance selects its branch', () => {
    expect(formatFieldWording(describeAt(schema, '/id', { kind: 'card' }))).toBe(
      'string · required',
    );
  });

  test('the discriminator offers the values of every branch', () => {
    expect(describeAt(schema, '/kind', { kind: 'card' }).allowedValues).toEqual([
      '"card"',
      '"bank"',
    ]);
  });
});
