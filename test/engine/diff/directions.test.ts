import { diffSchemas } from '../../../src/engine/diff/diffSchemas';
import { createPair } from './schemaPairs';

const STRING = { type: 'string' };

function listDirections(baseline, candidate) {
  return diffSchemas(createPair(baseline, candidate)).entries.map(entry => entry.direction);
}

function createTaggedBranch(tag, keywords = {}) {
  return { required: ['kind'], properties: { kind: { const: tag } }, ...keywords };
}

const TIGHTENING_EDITS = [
  ['a higher minimum', { minimum: 1 }, { minimum: 2 }],
  [
    'a maximum that a double would round',
    '{"maximum":9007199254740993}',
    '{"maximum":9007199254740992}',
  ],
  ['number to integer', { type: 'number' }, { type: 'integer' }],
  ['a multiple of the divisor', { multipleOf: 0.01 }, { multipleOf: 0.07 }],
  ['fewer enum values', { enum: ['a', 'b', 'c'] }, { enum: ['c', 'a'] }],
  ['a new pattern', {}, { pattern: '^a' }],
  ['uniqueItems', { uniqueItems: false }, { uniqueItems: true }],
  ['closing an object', {}, { additionalProperties: false }],
  ['a property on an open object', {}, { properties: { a: { ...STRING, format: 'date' } } }],
  [
    'removing a property of a closed object',
    { properties: { a: STRING }, additionalProperties: false },
    { additionalProperties: false },
  ],
  [
    'removing a property under unevaluatedProperties',
    { properties: { a: STRING }, unevaluatedProperties: false },
    { unevaluatedProperties: false },
  ],
  [
    'evaluating fewer members in a branch',
    { allOf: [{ properties: { a: {} } }], unevaluatedProperties: false },
    { allOf: [{}], unevaluatedProperties: false },
  ],
  ['a pattern property', {}, { patternProperties: { '^a': STRING } }],
  [
    'a shorter closed tuple',
    { prefixItems: [STRING, STRING], items: false },
    { prefixItems: [STRING], items: false },
  ],
  ['a higher minContains', { contains: STRING }, { contains: STRING, minContains: 2 }],
  ['a dependent name', { dependentRequired: { a: [] } }, { dependentRequired: { a: ['b'] } }],
  ['a lower minimum under not', { not: { minimum: 2 } }, { not: { minimum: 1 } }],
  ['one branch less in anyOf', { anyOf: [STRING, { type: 'null' }] }, { anyOf: [STRING] }],
  ['one branch more in allOf', { allOf: [STRING] }, { allOf: [{ minLength: 1 }, STRING] }],
  [
    'a higher minimum under then',
    { if: {}, then: { minimum: 1 } },
    { if: {}, then: { minimum: 2 } },
  ],
  ['the schema false', 'true', 'false'],
];

test.each(TIGHTENING_EDITS)('%s tightens', (_, baseline, candidate) => {
  expect(listDirections(baseline, candidate)).toEqual(['tighten']);
});

test.each(TIGHTENING_EDITS)('reverting %s loosens', (_, baseline, candidate) => {
  expect(listDirections(candidate, baseline)).toEqual(['loosen']);
});

test.each([
  ['an edited pattern', { pattern: '^a' }, { pattern: '^ab' }],
  ['an edited format', { format: 'date' }, { format: 'date-time' }],
  ['a new format', {}, { format: 'date' }],
  ['an unrelated divisor', { multipleOf: 2 }, { multipleOf: 3 }],
  ['a replaced enum value', { enum: [1, 2] }, { enum: [1, 3] }],
  ['a bound under if', { if: { minimum: 1 }, then: false }, { if: { minimum: 2 }, then: false }],
  [
    'a bound under maxContains',
    { contains: { minimum: 1 }, maxContains: 1 },
    { contains: { minimum: 2 }, maxContains: 1 },
  ],
  [
    'a property whose type differs from additionalProperties',
    { additionalProperties: STRING },
    { properties: { a: { type: 'null' } }, additionalProperties: STRING },
  ],
])('%s has no proven direction', (_, baseline, candidate) => {
  expect(listDirections(baseline, candidate)).toEqual(['change']);
});

test('a definition that is used both inside and outside not has no proven direction', () => {
  const reference = { $ref: '#/$defs/high' };
  const createSchema = minimum => ({
    prefixItems: [reference, { not: reference }],
    $defs: { high: { minimum } },
  });

  expect(listDirections(createSchema(1), createSchema(2))).toEqual(['change']);
});

describe('under oneOf', () => {
  function listBranchDirections(branch, otherBranch, keywords = {}) {
    return listDirections(
      { ...keywords, oneOf: [branch, otherBranch] },
      { ...keywords, oneOf: [otherBranch, { ...branch, maxProperties: 5 }] },
    );
  }

  const object = { type: 'object' };
  const optionalTag = tag => ({ ...object, properties: { kind: { const: tag } } });

  test.each([
    ['type', object, STRING],
    ['a discriminator', createTaggedBranch('a', object), createTaggedBranch('b', object)],
    ['a discriminator, without a type', createTaggedBranch('a'), createTaggedBranch('b')],
    [
      'a forbidden member',
      { ...object, required: ['a'] },
      { properties: {}, additionalProperties: false },
    ],
    ['a negated required name', { ...object, required: ['a'] }, { not: { required: ['a'] } }],
    [
      'a member that is not: {}',
      { ...object, required: ['a'] },
      { properties: { a: { not: {} } } },
    ],
    [
      'a negated discriminator',
      createTaggedBranch('a'),
      { not: { properties: { kind: { enum: ['a', 'b'] } } } },
    ],
    [
      'each branch of a nested union',
      createTaggedBranch('a', object),
      { anyOf: [STRING, createTaggedBranch('b')] },
    ],
  ])('a branch that is disjoint by %s keeps its direction', (_, branch, otherBranch) => {
    expect(listBranchDirections(branch, otherBranch)).toEqual(['tighten']);
  });

  test('a discriminator that the parent requires keeps the direction', () => {
    expect(
      listBranchDirections(optionalTag('a'), optionalTag('b'), { required: ['kind'] }),
    ).toEqual(['tighten']);
  });

  test.each([
    ['an optional discriminator', optionalTag('a'), optionalTag('b')],
    ['the same tag', createTaggedBranch('a', { minProperties: 1 }), createTaggedBranch('a')],
    ['a negation of two names', { ...object, required: ['a'] }, { not: { required: ['a', 'b'] } }],
    [
      'a negation of another tag',
      createTaggedBranch('a'),
      { not: { properties: { kind: { const: 'b' } } } },
    ],
  ])('a branch that overlaps through %s has no proven direction', (_, branch, otherBranch) => {
    expect(listBranchDirections(branch, otherBranch)).toEqual(['change']);
  });

  test('a definition that 1,000 tagged branches share keeps its direction', () => {
    const oneOf = Array.from({ length: 1000 }, (_, tag) =>
      createTaggedBranch(tag, { ...object, additionalProperties: { $ref: '#/$defs/id' } }),
    );
    const createSchema = minimum => ({ oneOf, $defs: { id: { minimum } } });

    expect(listDirections(createSchema(0), createSchema(1))).toEqual(['tighten']);
  });

  test('adding a disjoint branch loosens', () => {
    const branches = ['a', 'b'].map(tag => createTaggedBranch(tag, object));

    expect(listDirections({ oneOf: [branches[0]] }, { oneOf: branches })).toEqual(['loosen']);
  });
});
