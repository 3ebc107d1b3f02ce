import { compareSchemas } from '../../../src/engine/diff/compareSchemas';
import { diffSchemas } from '../../../src/engine/diff/diffSchemas';
import { findCounterexamples } from '../../../src/engine/counterexamples/findCounterexamples';
import { preparePlainDiff } from '../../../src/engine/diff/prepared/preparePlainDiff';
import { createImpactAnalyzer } from '../../../src/engine/impact/createImpactAnalyzer';
import { createPair, DRAFT_07 } from './schemaPairs';

const DRAFT_04 = 'http://json-schema.org/draft-04/schema#';
const STRING = { type: 'string' };
const NULL = { type: 'null' };

function listRows(baseline, candidate) {
  const { entries } = diffSchemas(createPair(baseline, candidate));
  return entries.map(({ direction, pointer, keyword }) => [direction, pointer, keyword]);
}

const EQUIVALENT_SCHEMAS = [
  ['const and a one-value enum', { enum: ['x'] }, { const: 'x' }],
  ['a type that a constant implies', { enum: [false] }, { type: 'boolean', const: false }],
  [
    'an enum and a union of constants',
    { ...STRING, enum: ['a', 'b'] },
    { oneOf: [{ const: 'b' }, { const: 'a' }] },
  ],
  [
    'a type array and a union of types',
    { type: ['string', 'null'], minLength: 1 },
    { anyOf: [NULL, { ...STRING, minLength: 1 }] },
  ],
  [
    'members and their parts in allOf',
    { properties: { a: STRING, b: NULL }, required: ['a', 'b'] },
    {
      allOf: [
        { properties: { a: STRING }, required: ['a'] },
        { properties: { b: NULL }, required: ['b'] },
      ],
    },
  ],
  [
    'a recursive member and its part in allOf',
    { properties: { next: { $ref: '#' }, id: STRING } },
    { properties: { id: STRING }, allOf: [{ properties: { next: { $ref: '#' } } }] },
  ],
  [
    'a name that each branch or their parent requires',
    { anyOf: [{ required: ['id', 'a'] }, { required: ['id', 'b'] }] },
    { required: ['id'], anyOf: [{ required: ['a'] }, { required: ['b'] }] },
  ],
  [
    'a type that overlapping branches imply',
    { oneOf: [{ required: ['a'] }, { required: ['b'] }] },
    { type: 'object', oneOf: [{ required: ['a'] }, { required: ['b'] }] },
  ],
  [
    'inclusive and exclusive bounds of the same integers',
    { type: 'integer', minimum: 1, maximum: 9 },
    { type: 'integer', exclusiveMinimum: 0, exclusiveMaximum: 10 },
  ],
  ['a bound beside a stricter one', { exclusiveMinimum: 0 }, { minimum: 0, exclusiveMinimum: 0 }],
  [
    'an exclusive bound and its draft-04 form',
    { $schema: DRAFT_04, minimum: 0, exclusiveMinimum: true },
    { $schema: DRAFT_07, exclusiveMinimum: 0 },
  ],
  ['two drafts', { $schema: DRAFT_04, enum: ['x'] }, { $schema: DRAFT_07, const: 'x' }],
];

test.each(EQUIVALENT_SCHEMAS)('%s have no entry in either order', (_, left, right) => {
  expect([listRows(left, right), listRows(right, left)]).toEqual([[], []]);
});

test('a respelled schema is equivalent, not identical', () => {
  const pair = createPair({ type: ['string', 'null'] }, { anyOf: [STRING, NULL] });

  expect(diffSchemas(pair).outcome).toEqual({ kind: 'equivalent' });
});

describe.each([
  [
    'a draft-04 bound that becomes exclusive',
    { $schema: DRAFT_04, minimum: 0, exclusiveMinimum: false },
    { $schema: DRAFT_04, minimum: 0, exclusiveMinimum: true },
    ['tighten', '', 'exclusiveMinimum'],
  ],
  [
    'minimum replaced by exclusiveMinimum',
    { minimum: 0 },
    { exclusiveMinimum: 0 },
    ['tighten', '', 'exclusiveMinimum'],
  ],
  [
    'an exclusive bound that admits fractions below the minimum',
    { type: 'number', minimum: 1 },
    { type: 'number', exclusiveMinimum: 0 },
    ['loosen', '', 'exclusiveMinimum'],
  ],
  [
    'exclusiveMaximum replaced by a higher maximum',
    { exclusiveMaximum: 5 },
    { maximum: 9 },
    ['loosen', '', 'maximum'],
  ],
  [
    'an enum replaced by one of its values',
    { enum: [1, 2] },
    { const: 1 },
    ['tighten', '', 'const'],
  ],
  [
    'a further constant in a union',
    { enum: ['a', 'b'] },
    { oneOf: [{ const: 'a' }, { const: 'b' }, { const: 'c' }] },
    ['loosen', '', 'oneOf'],
  ],
  [
    'an edit in one branch of a split type array',
    { type: ['array', 'string'], minLength: 1, maxItems: 3 },
    {
      anyOf: [
        { ...STRING, minLength: 1 },
        { type: 'array', maxItems: 2 },
      ],
    },
    ['tighten', '/anyOf/1', 'maxItems'],
  ],
  [
    'a type that a split type array lost',
    { type: ['string', 'null', 'array'] },
    { anyOf: [STRING, NULL] },
    ['tighten', '/anyOf/0', 'type'],
  ],
  [
    'a further name among members that moved into allOf',
    { properties: { a: STRING, b: NULL }, required: ['a'] },
    {
      allOf: [{ properties: { a: STRING }, required: ['a', 'c'] }, { properties: { b: NULL } }],
    },
    ['tighten', '/allOf/0', 'required'],
  ],
  [
    'a new oneOf that only a further member fails',
    { required: ['file'], type: 'object' },
    { required: ['file'], type: 'object', oneOf: [{ required: ['file'] }, { required: ['url'] }] },
    ['tighten', '', 'oneOf'],
  ],
])('%s', (_, baseline, candidate, row) => {
  test('is the only entry', () => {
    expect(listRows(baseline, candidate)).toEqual([row]);
  });

  test('has a counterexample', () => {
    expect(findCounterexamples(createPair(baseline, candidate), [])).toMatchObject([
      { validSide: row[0] === 'tighten' ? 'baseline' : 'candidate' },
    ]);
  });
});

describe('a bound that replaces another', () => {
  const pair = createPair({ minimum: 0 }, { exclusiveMinimum: 0 });

  test('points at each keyword in its own document', () => {
    expect(diffSchemas(pair).entries[0].sourcePointers).toEqual({
      baseline: '/minimum',
      candidate: '/exclusiveMinimum',
    });
  });

  test('shows whether each bound is inclusive', () => {
    const { rows } = preparePlainDiff(compareSchemas(pair)).formatted;

    expect(rows).toMatchObject([{ beforeText: '≥ 0', afterText: '> 0' }]);
  });

  test('is responsible for a payload at the bound', () => {
    expect(createImpactAnalyzer(compareSchemas(pair))(0)).toEqual([0]);
  });
});

describe('a keyword beside $ref in draft-07', () => {
  function listEntries(siblings, baselineSiblings = {}) {
    const createSchema = keywords => ({
      $schema: DRAFT_07,
      items: { $ref: '#/definitions/name', ...keywords },
      definitions: { name: STRING },
    });
    return diffSchemas(createPair(createSchema(baselineSiblings), createSchema(siblings))).entries;
  }

  test('is listed without a direction', () => {
    expect(listEntries({ maxLength: 1 })).toMatchObject([
      { pointer: '/items', keyword: 'maxLength', direction: 'change', isIgnored: true },
    ]);
  });

  test('is not listed when it only moves out of an ignored keyword inside it', () => {
    const nested = { $ref: '#/definitions/name', maxLength: 1 };

    expect(listEntries({ not: { ...STRING, maxLength: 1 } }, { not: nested })).toEqual([]);
  });

  test('is listed although applying it would lead back to itself', () => {
    expect(listEntries({ allOf: [{ $ref: '#/items' }], enum: ['a'] })).toContainEqual(
      expect.objectContaining({ keyword: 'enum', isIgnored: true }),
    );
  });

  test('is not listed when the target implies it', () => {
    expect(listEntries(STRING)).toEqual([]);
  });
});

test.each([
  [DRAFT_07, { dependencies: { a: ['b'] } }, 'dependencies'],
  [
    'http://json-schema.org/draft-04/schema#',
    { minimum: 0, exclusiveMinimum: true },
    'exclusiveMinimum',
  ],
])(
  'in %s, %j beside $ref is listed although later drafts lack that form',
  ($schema, siblings, keyword) => {
    const createSchema = keywords => ({
      $schema,
      items: { $ref: '#/definitions/any', ...keywords },
      definitions: { any: {} },
    });

    const { entries } = diffSchemas(createPair(createSchema({}), createSchema(siblings)));

    expect(entries).toMatchObject([{ pointer: '/items', keyword, isIgnored: true }]);
  },
);
