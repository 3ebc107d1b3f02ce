import { compileSchema } from '../../../src/engine/schema/compileSchema';

const DRAFT_04 = 'http://json-schema.org/draft-04/schema#';
const DRAFT_07 = 'http://json-schema.org/draft-07/schema#';
const DRAFT_2019 = 'https://json-schema.org/draft/2019-09/schema';

function listUnsupported(schema, profile, annotationKeywords = []) {
  const { unsupported } = compileSchema(JSON.stringify(schema), { profile, annotationKeywords });
  return unsupported.map(({ pointer, remedy }) => [pointer, remedy]);
}

describe('the subset profile', () => {
  test('names a keyword outside the subset', () => {
    expect(compileSchema('{"dependentSchemas":{}}', { profile: 'subset' }).unsupported).toEqual([
      {
        pointer: '/dependentSchemas',
        keyword: 'dependentSchemas',
        reason: 'Not part of the strict subset',
        remedy: 'fullProfile',
      },
    ]);
  });

  test.each([
    [{ not: { format: 'date' } }, '/not/format'],
    [{ $defs: { unused: { contains: {} } } }, '/$defs/unused/contains'],
    [{ items: { $id: 'item.json' } }, '/items/$id'],
    [{ $id: 'urn:a', items: { $ref: 'urn:a' } }, '/items/$ref'],
    [{ $schema: DRAFT_07, items: [{}] }, '/items'],
    [{ $schema: DRAFT_07, items: { $ref: '#', minItems: 1 } }, '/items/minItems'],
  ])('offers the full profile for %j', (schema, pointer) => {
    expect(listUnsupported(schema, 'subset')).toEqual([[pointer, 'fullProfile']]);
  });

  test('offers no remedy for an unknown keyword, which the full profile refuses too', () => {
    expect(listUnsupported({ unit: 'kg' }, 'subset')).toEqual([['/unit', null]]);
  });

  test('ignores annotationKeywords', () => {
    expect(listUnsupported({ unit: 'kg' }, 'subset', ['unit'])).toEqual([['/unit', 'fullProfile']]);
  });

  test('treats property names and literal values as data', () => {
    const schema = { properties: { if: { const: { format: 1 }, default: { $ref: 'x' } } } };

    expect(listUnsupported(schema, 'subset')).toEqual([]);
  });

  test('accepts a draft-07 schema whose keywords all mean the same', () => {
    const schema = { $schema: DRAFT_07, items: { $ref: '#', description: 'A tree' } };

    expect(listUnsupported(schema, 'subset')).toEqual([]);
  });
});

describe('the full profile', () => {
  test.each(['format', '$comment', 'x-owner', 'discriminator', 'markdownDescription'])(
    'accepts the annotation %s',
    keyword => {
      expect(listUnsupported({ [keyword]: 'text' }, 'full')).toEqual([]);
    },
  );

  test.each([
    [{ nullable: true }, '/nullable'],
    [{ constructor: 1 }, '/constructor'],
    [{ $schema: DRAFT_07, prefixItems: [{}] }, '/prefixItems'],
    [{ $schema: DRAFT_04, const: 1 }, '/const'],
  ])('offers to mark the unknown keyword of %j', (schema, pointer) => {
    expect(listUnsupported(schema, 'full')).toEqual([[pointer, 'annotationKeyword']]);
  });

  test('accepts a marked keyword without reading its value', () => {
    expect(listUnsupported({ unit: { type: 7 } }, 'full', ['unit'])).toEqual([]);
  });

  test('checks a subschema inside an annotation once a reference uses it', () => {
    const schema = { $ref: '#/x-shared/id', 'x-shared': { id: { minimum: 'one' } } };

    expect(listUnsupported(schema, 'full')).toEqual([['/x-shared/id/minimum', null]]);
  });

  test.each([
    [{ $schema: DRAFT_04, exclusiveMinimum: true }, '/exclusiveMinimum'],
    [{ $schema: DRAFT_2019, items: { $recursiveRef: '#/a' } }, '/items/$recursiveRef'],
  ])(
    'fails closed at the keyword without a meaning in %j, even when it is marked',
    (schema, pointer) => {
      const markedKeywords = ['exclusiveMinimum', '$recursiveRef'];

      expect(listUnsupported(schema, 'full', markedKeywords)).toEqual([[pointer, null]]);
    },
  );

  test('accepts duplicate entries in required and enum', () => {
    expect(listUnsupported({ required: ['a', 'a'], enum: [1, 1] }, 'full')).toEqual([]);
  });

  test('says that format is not checked', () => {
    const status = compileSchema('{"items":{"format":"date"}}', { profile: 'full' });

    expect(status.uncheckedFormats).toEqual(['date']);
  });

  test('does not mistake a property named format for the keyword', () => {
    const status = compileSchema('{"properties":{"format":{}}}', { profile: 'full' });

    expect(status.uncheckedFormats).toEqual([]);
  });

  test('fails closed on a reference to an $id that two different schemas have', () => {
    const $defs = { a: { $id: 'id.json', type: 'string' }, b: { $id: 'id.json', type: 'number' } };

    expect(listUnsupported({ $ref: 'id.json', $defs }, 'full')).toEqual([['/$ref', null]]);
  });

  test('fails closed on a reference to an anchor that two different schemas have', () => {
    const $defs = { a: { $anchor: 'id', type: 'string' }, b: { $anchor: 'id', type: 'number' } };

    expect(listUnsupported({ $ref: '#id', $defs }, 'full')).toEqual([['/$ref', null]]);
  });
});

describe.each(['subset', 'full'])('the %s profile', profile => {
  test.each([
    [{ minimum: '1' }, '/minimum'],
    [{ minLength: -1 }, '/minLength'],
    [{ multipleOf: 0 }, '/multipleOf'],
    [{ type: 'float' }, '/type'],
    [{ required: true }, '/required'],
    [{ properties: { a: 1 } }, '/properties'],
    [{ anyOf: [] }, '/anyOf'],
    [{ items: [{}] }, '/items'],
    [{ pattern: '(' }, '/pattern'],
    [{ $ref: '#/$defs/missing' }, '/$ref'],
    [{ $ref: '#/%' }, '/$ref'],
    [{ $ref: '#/title', title: 'Order' }, '/$ref'],
    [{ $ref: 'https://example.com/order.json' }, '/$ref'],
    [{ $schema: 'https://example.com/dialect' }, '/$schema'],
    [{ items: { $schema: DRAFT_07 } }, '/items/$schema'],
    [{ $ref: '#' }, '/$ref'],
    [{ $defs: { a: { anyOf: [{ not: { $ref: '#/$defs/a' } }] } } }, '/$defs/a/anyOf/0/not/$ref'],
    [[], ''],
  ])('fails closed on %j', (schema, pointer) => {
    expect(listUnsupported(schema, profile)).toEqual([[pointer, null]]);
  });
});

test('a schema that does not parse fails closed with the position of the error', () => {
  expect(compileSchema('{"type":}', { profile: 'full' })).toMatchObject({
    parseError: { line: 1, column: 9 },
    unsupported: [{ pointer: '', keyword: 'schema', remedy: null }],
    draft: null,
  });
});

test.each([
  [undefined, '2020-12'],
  ['http://json-schema.org/draft-07/schema#', 'draft-07'],
  ['https://json-schema.org/draft-07/schema', 'draft-07'],
  ['http://json-schema.org/draft/2020-12/schema#', '2020-12'],
  ['http://json-schema.org/draft-03/schema#', null],
])('$schema %s selects the draft %s', ($schema, draft) => {
  expect(compileSchema(JSON.stringify({ $schema }), { profile: 'full' }).draft).toBe(draft);
});
