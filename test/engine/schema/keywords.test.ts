import { loadSchema } from '../../../src/engine/schema/compileSchema';
import { findEvidence } from '../../support/findEvidence';
import { isValidPayload } from '../../support/isValidPayload';

const DRAFT_07 = 'http://json-schema.org/draft-07/schema#';

test.each([
  [{ type: ['integer', 'null'] }, 1.5, '', '/type', 'must be an integer or null'],
  [{ const: { a: 1 } }, 1, '', '/const', 'must be {"a":1}'],
  [{ enum: ['air', 'sea'] }, 'rail', '', '/enum', 'must be one of "air", "sea"'],
  [{ minimum: 1 }, 0, '', '/minimum', 'must be >= 1'],
  [{ maximum: 1 }, 2, '', '/maximum', 'must be <= 1'],
  [{ exclusiveMinimum: 0 }, 0, '', '/exclusiveMinimum', 'must be > 0'],
  [{ exclusiveMaximum: 0 }, 0, '', '/exclusiveMaximum', 'must be < 0'],
  [{ multipleOf: 0.01 }, 0.075, '', '/multipleOf', 'must be a multiple of 0.01'],
  [{ minLength: 3 }, '🚚📦', '', '/minLength', 'must have at least 3 characters'],
  [{ maxLength: 1 }, 'ab', '', '/maxLength', 'must have at most 1 character'],
  [{ pattern: '^\\d+$' }, 'a', '', '/pattern', 'must match the pattern ^\\d+$'],
  [{ minItems: 1 }, [], '', '/minItems', 'must have at least 1 item'],
  [{ maxItems: 0 }, [1], '', '/maxItems', 'must have at most 0 items'],
  [
    { uniqueItems: true },
    [
      { a: 1, b: 2 },
      { b: 2, a: 1 },
    ],
    '',
    '/uniqueItems',
    'must not have duplicate items',
  ],
  [{ prefixItems: [{}], items: false }, [1, 2], '/1', '/items', 'is not allowed'],
  [{ contains: false }, [1], '', '/contains', 'must contain at least 1 matching item'],
  [
    { contains: {}, minContains: 2 },
    [1],
    '',
    '/minContains',
    'must contain at least 2 matching items',
  ],
  [
    { contains: {}, maxContains: 1 },
    [1, 2],
    '',
    '/maxContains',
    'must contain at most 1 matching item',
  ],
  [
    { contains: { const: 1 }, unevaluatedItems: false },
    [1, 2],
    '/1',
    '/unevaluatedItems',
    'is not allowed',
  ],
  [{ minProperties: 2 }, {}, '', '/minProperties', 'must have at least 2 properties'],
  [{ maxProperties: 0 }, { a: 1 }, '', '/maxProperties', 'must have at most 0 properties'],
  [{ required: ['sku', 'sku'] }, {}, '', '/required', 'must have property "sku"'],
  [{ required: ['constructor'] }, {}, '', '/required', 'must have property "constructor"'],
  [
    { additionalProperties: false },
    { 'a/b': 1 },
    '/a~1b',
    '/additionalProperties',
    'is not allowed',
  ],
  [
    { propertyNames: { maxLength: 1 } },
    { ab: 1 },
    '/ab',
    '/propertyNames',
    'has a property name that is not allowed',
  ],
  [
    { dependentRequired: { a: ['b'] } },
    { a: 1 },
    '',
    '/dependentRequired',
    'must have property "b" because it has "a"',
  ],
  [{ not: { type: 'null' } }, null, '', '/not', 'must not match {"type":"null"}'],
  [{ if: { minimum: 0 }, else: { maximum: -5 } }, -1, '', '/else/maximum', 'must be <= -5'],
  [
    { items: { $ref: '#/$defs/a' }, $defs: { a: { minimum: 1 } } },
    [0],
    '/0',
    '/$defs/a/minimum',
    'must be >= 1',
  ],
  [
    { allOf: [{ properties: { a: {} } }], unevaluatedProperties: false },
    { a: 1, b: 1 },
    '/b',
    '/unevaluatedProperties',
    'is not allowed',
  ],
])('%j rejects %j with one error', (schema, payload, instancePointer, schemaPointer, message) => {
  const keyword = schemaPointer.split('/').pop();

  expect(findEvidence(schema, payload)).toEqual([
    { instancePointer, schemaPointer, keyword, message },
  ]);
});

test.each([
  ['{"multipleOf":0.01}', '0.07', true],
  ['{"type":"integer"}', '1.0', true],
  ['{"type":"integer"}', '1e400', true],
  ['{"type":"object"}', '1e400', false],
  ['{"items":{"type":"number"}}', '[1e400]', true],
  ['{"maximum":9007199254740992}', '9007199254740993', false],
  ['{"enum":[9007199254740993]}', '9007199254740992', false],
  ['{"enum":[9007199254740993]}', '9007199254740993.0', true],
  ['{"uniqueItems":true}', '[9007199254740992,9007199254740993]', true],
  ['{"uniqueItems":true}', '[0,-0]', false],
  ['{"maxItems":1e400}', '[1]', true],
  ['{"multipleOf":7}', '1e999999999', false],
])('%s compares %s as an exact decimal', (schemaText, payloadText, isValid) => {
  expect(isValidPayload(schemaText, payloadText, 'subset')).toBe(isValid);
});

test.each([
  ['{"__proto__":7}', false],
  ['{"__proto__":"a"}', true],
  ['{}', true],
])('__proto__ and constructor are ordinary members of %s', (payloadText, isValid) => {
  const schemaText =
    '{"properties":{"constructor":{"type":"string"},"__proto__":{"type":"string"}}}';

  expect(isValidPayload(schemaText, payloadText, 'subset')).toBe(isValid);
});

test.each([
  [undefined, 1],
  [DRAFT_07, 0],
])('with $schema %s, a keyword beside $ref gives %i errors', ($schema, errorCount) => {
  const schema = { $schema, $ref: '#/definitions/any', minimum: 1, definitions: { any: {} } };

  expect(findEvidence(schema, 0)).toHaveLength(errorCount);
});

test('$dynamicRef uses the outermost anchor of its name', () => {
  const list = {
    $id: 'list',
    items: { $dynamicRef: '#item' },
    $defs: { item: { $dynamicAnchor: 'item' } },
  };
  const schema = {
    $ref: 'list',
    $defs: { list, item: { $dynamicAnchor: 'item', type: 'string' } },
  };

  expect(findEvidence(schema, [1])).toMatchObject([{ schemaPointer: '/$defs/item/type' }]);
});

test('marking an assertion keyword as an annotation does not switch it off', () => {
  const { validator } = loadSchema('{"minimum":1}', {
    profile: 'full',
    annotationKeywords: ['minimum'],
  });

  expect(validator.checkInstance(0)).toBe('invalid');
});

test('a marked keyword of another draft does not affect its siblings', () => {
  const schemaText = JSON.stringify({ $schema: DRAFT_07, prefixItems: [{}], items: false });
  const { validator } = loadSchema(schemaText, {
    profile: 'full',
    annotationKeywords: ['prefixItems'],
  });

  expect(validator.checkInstance([1])).toBe('invalid');
});

test('an instance can be checked against the subschema at a pointer', () => {
  const { document, validator } = loadSchema('{"items":{"minimum":1}}', { profile: 'subset' });

  expect(validator.checkInstance(0, document.findNode('/items'))).toBe('invalid');
});

test('a long enum is summarized in its message', () => {
  expect(findEvidence({ enum: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] }, 0)[0].message).toBe(
    'must be one of 1, 2, 3, 4, 5, 6, 7, 8 and 2 more',
  );
});

test('a long schema value is clipped in its message', () => {
  expect(findEvidence({ const: 'a'.repeat(500) }, 0)[0].message).toBe(
    `must be "${'a'.repeat(120)}…"`,
  );
});
