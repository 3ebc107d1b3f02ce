import { loadComponent, refer } from './loadComponent';

const TEXT = { type: 'string' };

describe('nullable', () => {
  const RULES = [
    TEXT,
    { enum: ['a'] },
    { const: 'a' },
    refer('Text'),
    { allOf: [refer('Text')] },
    { anyOf: [TEXT] },
    { oneOf: [{ minLength: 1, not: { type: 'number' } }, { enum: [null] }] },
    { not: { type: ['number', 'null'] } },
  ];

  test.each(RULES)('allows null beside %j, and nothing else', rules => {
    const { accepts } = loadComponent({ A: { ...rules, nullable: true }, Text: TEXT });

    expect([null, 'a', 1].map(accepts)).toEqual([true, true, false]);
  });

  test('allows no null when it is false', () => {
    expect(loadComponent({ A: { ...TEXT, nullable: false } }).accepts(null)).toBe(false);
  });

  test('is no keyword as the name of a property', () => {
    const schema = { type: 'object', properties: { nullable: true } };

    expect([null, {}].map(loadComponent({ A: schema }).accepts)).toEqual([false, true]);
  });

  test('is no keyword inside a value', () => {
    const value = { nullable: true, type: 'string', $ref: 'other.yaml' };

    const { accepts } = loadComponent({ A: { example: value, enum: [value] } });

    expect([null, value].map(accepts)).toEqual([false, true]);
  });

  test('does not override a sibling in allOf', () => {
    expect(loadComponent({ A: { allOf: [{ nullable: true }, TEXT] } }).accepts(null)).toBe(false);
  });

  test.each([
    ['2.0', 'x-nullable', true],
    ['3.0', 'x-nullable', false],
    ['3.1', 'nullable', true],
  ] as const)('in version %s, %s allows null: %s', (version, keyword, expected) => {
    expect(loadComponent({ A: { ...TEXT, [keyword]: true } }, { version }).accepts(null)).toBe(
      expected,
    );
  });

  test('leaves the pointers of errors true to the text', () => {
    const { listErrors } = loadComponent({
      A: { nullable: true, allOf: [{ ...TEXT, minLength: 2 }] },
    });

    expect(['a', 1].map(listErrors)).toEqual([['A/allOf/0/minLength'], ['A/nullable']]);
  });
});

describe('readOnly and writeOnly', () => {
  const ID = { type: 'integer', readOnly: true };

  test.each([
    ['request', [true, false]],
    ['response', [false, true]],
  ] as const)('a %s requires only its own properties', (messageKind, expected) => {
    const properties = { id: ID, pin: { writeOnly: true } };

    const { accepts } = loadComponent(
      { A: { properties, required: ['id', 'pin'] } },
      { messageKind },
    );

    expect([{ pin: 1 }, { id: 1 }].map(accepts)).toEqual(expected);
  });

  test.each([
    ['behind $ref', { properties: { id: refer('Id') }, required: ['id'] }],
    ['beside $ref', { properties: { id: { ...refer('Base'), readOnly: true } }, required: ['id'] }],
    [
      'behind a nullable allOf',
      { properties: { id: { allOf: [refer('Id')], nullable: true } }, required: ['id'] },
    ],
    ['in a sibling of allOf', { allOf: [{ required: ['id'] }, { properties: { id: ID } }] }],
    ['outside the base that requires it', { allOf: [refer('Base'), { properties: { id: ID } }] }],
    ['outside the branch that requires it', { properties: { id: ID }, oneOf: [refer('Base')] }],
  ])('readOnly counts %s', (_, schema) => {
    const { accepts } = loadComponent({ A: schema, Id: ID, Base: { required: ['id'] } });

    expect(accepts({})).toBe(true);
  });

  test('a shared base still requires the property for its other users', () => {
    const derived = { allOf: [refer('Base'), { properties: { id: ID } }] };
    const properties = { derived, base: refer('Base') };

    const { listErrors } = loadComponent({ A: { properties }, Base: { required: ['id'] } });

    expect(listErrors({ derived: {}, base: {} })).toEqual(['Base/required']);
  });

  test('a read-only property that a request has is checked', () => {
    expect(loadComponent({ A: { properties: { id: ID } } }).accepts({ id: 'a' })).toBe(false);
  });
});

describe('the forms of other versions', () => {
  test.each([
    ['3.0', { minimum: 1, exclusiveMinimum: true }],
    ['3.0', { exclusiveMinimum: 1 }],
    ['3.0', { minimum: 2, exclusiveMinimum: false, maximum: 2, exclusiveMaximum: false }],
    ['3.0', { const: 2, examples: { two: 2 } }],
    ['3.0', { type: ['integer', 'null'], minimum: 2, exclusiveMaximum: true, required: false }],
    ['3.0', { $schema: 'http://json-schema.org/draft-04/schema#', id: 'a', $id: 'b', minimum: 2 }],
    ['3.1', { minimum: 1, exclusiveMinimum: true }],
  ] as const)('in version %s, %j accepts 2 and rejects 1', (version, schema) => {
    expect([2, 1].map(loadComponent({ A: schema }, { version }).accepts)).toEqual([true, false]);
  });

  test.each([
    ['required', true],
    ['nullable', 'yes'],
    ['type', 'any'],
    ['prefixItems', [true]],
    ['discriminator', { mapping: {} }],
    ['mapping', { a: 'A' }],
  ])('in version 3.0, %s: %j fails closed by name', (keyword, value) => {
    expect(loadComponent({ A: { [keyword]: value } }).unsupported).toMatchObject([
      { pointer: `/components/schemas/A/${keyword}`, keyword },
    ]);
  });
});

describe('OpenAPI 3.1', () => {
  const DRAFT_07 = 'http://json-schema.org/draft-07/schema#';
  const TUPLE = { items: [TEXT] };

  test.each([
    ['$id', { A: { $ref: 'urn:b' }, B: { $id: 'urn:b', ...TEXT } }],
    ['$anchor', { A: { $ref: '#b' }, B: { $anchor: 'b', ...TEXT } }],
    ['its pointer from beside an $id', { A: { $id: 'urn:a', ...refer('B') }, B: TEXT }],
  ])('finds a component by %s', (_, components) => {
    expect(['a', 1].map(loadComponent(components, { version: '3.1' }).accepts)).toEqual([
      true,
      false,
    ]);
  });

  test.each([
    ['$schema', { ...TUPLE, $schema: DRAFT_07 }, {}],
    ['jsonSchemaDialect', TUPLE, { jsonSchemaDialect: DRAFT_07 }],
  ])('%s selects the draft', (_, schema, members) => {
    const { accepts } = loadComponent({ A: schema }, { version: '3.1', members });

    expect([['a', 1], [1]].map(accepts)).toEqual([true, false]);
  });

  test('an unknown jsonSchemaDialect fails closed', () => {
    const members = { jsonSchemaDialect: 'https://example.com/dialect' };

    expect(loadComponent({ A: {} }, { version: '3.1', members }).unsupported).toMatchObject([
      { pointer: '/jsonSchemaDialect' },
    ]);
  });
});

test('the type file of Swagger 2.0 is a string in version 3.0 too', () => {
  expect(['a', 1].map(loadComponent({ A: { type: 'file' } }).accepts)).toEqual([true, false]);
});
