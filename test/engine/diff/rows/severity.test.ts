import { getObservedSeverity } from '../../../../src/engine/diff/rows/getObservedSeverity';
import { listPlainUses, listSchemaRows } from '../../../../src/engine/diff/rows/listSchemaRows';
import { DRAFT_07 } from '../schemaPairs';
import { CLOSED, compare, listRows, OPEN, TEXT } from './listRows';

const OPTIONAL = { properties: { a: TEXT } };
const REQUIRED = { properties: { a: TEXT }, required: ['a'] };

function createReference(siblings) {
  const properties = { a: { $ref: '#/definitions/Name', ...siblings } };
  return { $schema: DRAFT_07, definitions: { Name: TEXT }, properties };
}

describe.each([
  ['a tightening', { maxLength: 5 }, { maxLength: 3 }, 'breaking', 'safe'],
  ['a loosening', { maxLength: 3 }, { maxLength: 5 }, 'safe', 'breaking'],
  ['an edited pattern', { pattern: 'a' }, { pattern: 'b' }, 'review', 'review'],
  ['an optional property on an open object', OPEN, { ...OPEN, ...OPTIONAL }, 'safe', 'safe'],
  ['an optional property on a closed object', CLOSED, { ...CLOSED, ...OPTIONAL }, 'safe', 'review'],
  [
    'an optional property removed from an open object',
    { ...OPEN, ...OPTIONAL },
    OPEN,
    'review',
    'review',
  ],
  [
    'an optional property removed from a closed object',
    { ...CLOSED, ...OPTIONAL },
    CLOSED,
    'breaking',
    'review',
  ],
  ['a required property on an open object', OPEN, { ...OPEN, ...REQUIRED }, 'breaking', 'safe'],
  [
    'a required property on a closed object',
    CLOSED,
    { ...CLOSED, ...REQUIRED },
    'breaking',
    'review',
  ],
  [
    'a required property removed from an open object',
    { ...OPEN, ...REQUIRED },
    OPEN,
    'review',
    'breaking',
  ],
  [
    'a required property removed from a closed object',
    { ...CLOSED, ...REQUIRED },
    CLOSED,
    'breaking',
    'breaking',
  ],
  ['a property that becomes required', OPTIONAL, REQUIRED, 'breaking', 'safe'],
  ['a property that becomes optional', REQUIRED, OPTIONAL, 'safe', 'breaking'],
  [
    'an added property without constraints',
    OPEN,
    { ...OPEN, properties: { a: {} } },
    'safe',
    'safe',
  ],
  [
    'a removed property without constraints',
    { ...OPEN, properties: { a: {} } },
    OPEN,
    'review',
    'review',
  ],
  [
    'a property removed under unevaluatedProperties',
    { allOf: [{ ...OPEN, ...OPTIONAL }], unevaluatedProperties: false },
    { allOf: [OPEN], unevaluatedProperties: false },
    'breaking',
    'review',
  ],
  [
    'a property that an allOf sibling requires',
    { allOf: [{ properties: { b: TEXT } }, { required: ['b'] }] },
    { allOf: [{ properties: { a: TEXT, b: TEXT } }, { required: ['a', 'b'] }] },
    'breaking',
    'safe',
  ],
  ['an added enum value', { enum: ['a'] }, { enum: ['a', 'b'] }, 'safe', 'review'],
  [
    'an added constant in a union',
    { oneOf: [{ const: 'a' }, { const: 'b' }] },
    { oneOf: [{ const: 'a' }, { const: 'b' }, { const: 'c' }] },
    'safe',
    'review',
  ],
  [
    'an enum that becomes nullable',
    { ...TEXT, enum: ['a'] },
    { type: ['string', 'null'], enum: ['a', null] },
    'safe',
    'breaking',
  ],
  ['a removed enum value', { enum: ['a', 'b'] }, { enum: ['a'] }, 'breaking', 'safe'],
  ['a changed default', { ...TEXT, default: 'a' }, { ...TEXT, default: 'b' }, 'review', 'review'],
  [
    'a keyword beside $ref',
    createReference({}),
    createReference({ maxLength: 1 }),
    'review',
    'review',
  ],
  ['a deprecation', TEXT, { ...TEXT, deprecated: true }, 'safe', 'safe'],
])('%s is one row', (_name, baseline, candidate, incoming, outgoing) => {
  const both = ['breaking', 'review', 'safe'].find(worst => [incoming, outgoing].includes(worst));

  test.each([
    ['incoming', incoming],
    ['outgoing', outgoing],
    ['both', both],
  ] as const)('whose severity for the role %s is %s', (role, severity) => {
    expect(listRows(baseline, candidate, role)).toMatchObject([{ role, severity }]);
  });
});

test.each([
  ['a forbidden property', {}, { properties: { a: false } }, ['breaking']],
  [
    'a type for a name that was required',
    { required: ['a'] },
    { required: ['a'], properties: { a: TEXT } },
    ['breaking'],
  ],
  [
    'a narrower member of a map',
    { additionalProperties: TEXT },
    { additionalProperties: TEXT, properties: { a: { ...TEXT, maxLength: 1 } } },
    ['breaking'],
  ],
  [
    'a property that narrows that of an allOf sibling',
    { allOf: [{ properties: { a: TEXT } }, { type: 'object' }] },
    { allOf: [{ properties: { a: TEXT } }, { type: 'object', properties: { a: { const: 'x' } } }] },
    ['breaking'],
  ],
  [
    'a property that narrows that of the same member in an allOf sibling',
    {
      allOf: [
        { required: ['a'], properties: { a: { properties: { x: TEXT } } } },
        { properties: { a: { type: 'object' } } },
      ],
    },
    {
      allOf: [
        { required: ['a'], properties: { a: { properties: { x: TEXT } } } },
        { properties: { a: { type: 'object', properties: { x: { const: 'x' } } } } },
      ],
    },
    ['breaking'],
  ],
  [
    'a property that narrows that of a branch in a sibling union',
    {
      allOf: [{ required: ['id'] }, { anyOf: [{ properties: { v: TEXT } }, { required: ['w'] }] }],
    },
    {
      allOf: [
        { required: ['id'], properties: { v: { const: 'x' } } },
        { anyOf: [{ properties: { v: TEXT } }, { required: ['w'] }] },
      ],
    },
    ['breaking'],
  ],
  [
    'a property that only another member has',
    { properties: { a: { properties: { x: TEXT } }, b: { type: 'object' } } },
    {
      properties: {
        a: { properties: { x: TEXT } },
        b: { type: 'object', properties: { x: TEXT } },
      },
    },
    ['safe'],
  ],
  [
    'a property that only another union branch has',
    { anyOf: [{ required: ['x'], properties: { a: TEXT } }, { required: ['y'] }] },
    {
      anyOf: [
        { required: ['x'], properties: { a: TEXT } },
        { required: ['y'], properties: { a: TEXT } },
      ],
    },
    ['safe'],
  ],
])('the incoming severity of %s', (_name, baseline, candidate, expected) => {
  expect(listRows(baseline, candidate).map(row => row.severity)).toEqual(expected);
});

test.each([
  ['the candidate is empty', { maxLength: 3 }, {}],
  ['a schema fails closed', { vendor: 1, maxLength: 3 }, { vendor: 1, maxLength: 5 }],
])('a loosening is not safe when %s', (reason, baseline, candidate) => {
  expect(listRows(baseline, candidate)).toMatchObject([
    { severity: 'review', consequence: `Its effect was not checked, because ${reason}.` },
  ]);
});

test.each([
  ['incoming', 'baseline', 'breaking'],
  ['incoming', 'candidate', 'review'],
  ['outgoing', 'baseline', 'review'],
  ['outgoing', 'candidate', 'breaking'],
] as const)(
  'an unproven %s change with an example that only the %s accepts is %s',
  (role, side, expected) => {
    const comparison = compare({ pattern: 'a' }, { pattern: 'b' });

    const { rows } = listSchemaRows(
      listPlainUses(comparison, role, (_, validSide) => validSide === side),
    );

    expect(rows[0].severity).toBe(expected);
  },
);

describe('getObservedSeverity', () => {
  const BROKEN = { brokenCount: 1, recoveredCount: 0 };
  const RECOVERED = { brokenCount: 0, recoveredCount: 1 };
  const PATTERNS = [{ pattern: 'a' }, { pattern: 'b' }];

  test.each([
    [
      'a new optional property that breaks a payload',
      [OPEN, { ...OPEN, ...OPTIONAL }],
      'incoming',
      BROKEN,
      'breaking',
    ],
    ['an unproven change that recovers a payload', PATTERNS, 'incoming', RECOVERED, 'review'],
    ['an unproven change that recovers a payload', PATTERNS, 'outgoing', RECOVERED, 'breaking'],
    ['an unproven change that recovers a payload', PATTERNS, 'both', RECOVERED, 'breaking'],
    ['an unproven change that breaks a payload', PATTERNS, 'outgoing', BROKEN, 'review'],
    [
      'an added enum value that a payload has',
      [{ enum: [1] }, { enum: [1, 2] }],
      'outgoing',
      RECOVERED,
      'review',
    ],
    [
      'a new field of a closed object that a payload has',
      [CLOSED, { ...CLOSED, ...REQUIRED }],
      'outgoing',
      RECOVERED,
      'review',
    ],
  ] as const)('%s, case %#', (_name, [baseline, candidate], role, counts, expected) => {
    const [row] = listRows(baseline, candidate, role);

    expect(getObservedSeverity(row, counts)).toBe(expected);
  });
});
