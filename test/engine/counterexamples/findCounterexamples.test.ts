import { findCounterexamples } from '../../../src/engine/counterexamples/findCounterexamples';
import { createReplayer } from '../../../src/engine/replay/createReplayer';
import { replayText } from '../../support/replayText';
import { createPair } from '../diff/schemaPairs';

const STRING = { type: 'string' };

function listVerdicts(baseline, candidate) {
  const pair = createPair(baseline, candidate);
  const replayer = createReplayer(pair);
  return findCounterexamples(pair, []).map(
    ({ payloadText }) => replayText(replayer, payloadText).verdict,
  );
}

function listPayloads(baseline, candidate, corpus: unknown[] = []) {
  const corpusTexts = corpus.map(payload => JSON.stringify(payload));
  return findCounterexamples(createPair(baseline, candidate), corpusTexts).map(({ payloadText }) =>
    JSON.parse(payloadText),
  );
}

/** Each row is a schema and the keywords that tighten it. */
const TIGHTENING_EDITS = [
  ['required', { properties: { id: STRING } }, { required: ['id'] }],
  ['type', { type: 'number', minimum: 3, maximum: 4 }, { type: 'integer' }],
  ['enum', { enum: ['a', 'b'] }, { enum: ['a'] }],
  ['minimum', { type: 'number', multipleOf: 0.01, minimum: 0.06 }, { minimum: 0.07 }],
  ['exclusiveMaximum', { type: 'integer', minimum: 7 }, { exclusiveMaximum: 500 }],
  ['multipleOf', { multipleOf: 5 }, { multipleOf: 10 }],
  ['minLength', { pattern: '^[A-Z]+$' }, { minLength: 2 }],
  ['maxLength', { pattern: '^id_\\d+$' }, { maxLength: 32 }],
  ['pattern', STRING, { pattern: '^[a-z]+$' }],
  ['pattern to a smaller class', { pattern: '^[a-z]+$' }, { pattern: '^[a-y]+$' }],
  ['pattern to exclude a character', STRING, { pattern: '^[^/]*$' }],
  ['enum of a fixed-length code', { ...STRING, pattern: '^[A-Z]{3}$' }, { enum: ['AAA', 'USD'] }],
  [
    'maxItems of unique fixed-length codes',
    { uniqueItems: true, items: { ...STRING, pattern: '^[A-Z]{2}$' } },
    { maxItems: 10 },
  ],
  [
    'additionalProperties beside a wide pattern',
    { patternProperties: { '^[\\w.-]+$': STRING } },
    { additionalProperties: false },
  ],
  ['minItems', { minItems: 1, items: STRING }, { minItems: 2 }],
  ['maxItems of unique items', { uniqueItems: true, items: { type: 'object' } }, { maxItems: 5 }],
  ['a large maxItems', { items: { type: 'object', required: ['a', 'b'] } }, { maxItems: 10_000 }],
  ['uniqueItems', { items: STRING }, { uniqueItems: true }],
  ['maxProperties', { propertyNames: { pattern: '^[a-z]+$' } }, { maxProperties: 3 }],
  ['additionalProperties', { properties: { id: STRING } }, { additionalProperties: false }],
  ['patternProperties', {}, { patternProperties: { '^x-\\d$': STRING } }],
  ['propertyNames', {}, { propertyNames: { maxLength: 10 } }],
  ['dependentRequired', {}, { dependentRequired: { card: ['expiry'] } }],
  ['minContains', { contains: { const: 7 } }, { minContains: 2 }],
  ['not', {}, { not: { const: 'forbidden' } }],
  ['then', { if: { required: ['a'], type: 'object' } }, { then: { required: ['b'] } }],
  ['else', { if: { properties: { kind: { const: 'a' } } } }, { else: { required: ['b'] } }],
  [
    'unevaluatedProperties',
    { allOf: [{ required: ['a'], properties: { a: {} } }] },
    { unevaluatedProperties: false },
  ],
];

test.each(TIGHTENING_EDITS)('tightening %s gives a regression', (_, schema, edit) => {
  expect(listVerdicts(schema, { ...schema, ...edit })).toEqual(['regression']);
});

test.each(TIGHTENING_EDITS)('loosening %s gives a recovered payload', (_, schema, edit) => {
  expect(listVerdicts({ ...schema, ...edit }, schema)).toEqual(['recovered']);
});

test('a counterexample names its entry and its valid side', () => {
  expect(
    findCounterexamples(createPair({ items: { minimum: 0 } }, { items: { minimum: 1 } }), []),
  ).toEqual([
    {
      pointer: '/items',
      keyword: 'minimum',
      entryIndex: 0,
      payloadText: '[\n  0\n]\n',
      validSide: 'baseline',
      corpusIndex: null,
    },
  ]);
});

test('each entry gets a payload that violates that entry', () => {
  const baseline = { properties: { a: { maximum: 9 }, b: { maximum: 9 } } };
  const candidate = { properties: { a: { maximum: 8 }, b: { maximum: 8 } } };

  expect(listPayloads(baseline, candidate)).toEqual([{ a: 9 }, { b: 9 }]);
});

test('a change is reached through a recursive, discriminated union with a conditional', () => {
  const createSchema = maximum => ({
    type: 'object',
    required: ['kind', 'next'],
    properties: { next: { anyOf: [{ $ref: '#' }, { type: 'null' }] } },
    oneOf: [
      { properties: { kind: { const: 'a' } } },
      { properties: { kind: { const: 'b' }, size: { maximum } } },
    ],
    if: { properties: { kind: { const: 'b' } } },
    then: { required: ['unit'], properties: { unit: { const: 'cm' } } },
  });

  expect(listPayloads(createSchema(9), createSchema(8))).toEqual([
    { kind: 'b', size: 9, unit: 'cm', next: null },
  ]);
});

test('a bound that a double would round gives an exact number', () => {
  const pair = createPair(
    '{"type":"integer","maximum":9007199254740993}',
    '{"type":"integer","maximum":9007199254740992}',
  );

  expect(findCounterexamples(pair, [])[0].payloadText).toBe('9007199254740993\n');
});

test('a multiple that is also one in binary arithmetic is preferred', () => {
  const price = { type: 'number', multipleOf: 0.01 };

  expect(listPayloads(price, { ...price, maximum: 0.06 })).toEqual([0.08]);
});

describe('with a corpus', () => {
  const createSchema = required => ({ properties: { lines: { items: { required } } } });

  test('the payload that reaches the change is edited only there', () => {
    const corpus = [{ id: 1 }, { id: 2, lines: [{ sku: 'A', count: 3 }], note: 'Gift' }];

    expect(listPayloads(createSchema([]), createSchema(['sku']), corpus)).toEqual([
      { id: 2, lines: [{ count: 3 }], note: 'Gift' },
    ]);
  });

  test('the exact numbers of the payload are kept', () => {
    const pair = createPair(createSchema([]), createSchema(['sku']));

    const [{ payloadText }] = findCounterexamples(pair, ['{"id":12345678901234567890}']);

    expect(payloadText).toContain('"id": 12345678901234567890');
  });

  test('texts that do not parse or are invalid are skipped', () => {
    const pair = createPair({ type: 'object' }, { type: 'object', required: ['id'] });

    expect(findCounterexamples(pair, ['{', '[]', '{"id":1}'])[0].corpusIndex).toBe(2);
  });
});

describe('no counterexample is given', () => {
  const nestArrays = items => ({ type: 'array', minItems: 1000, items });

  test.each([
    ['for a change without an effect', { enum: ['abc'] }, { enum: ['abc'], minLength: 2 }],
    ['for a changed format', { format: 'date' }, { format: 'time' }],
    ['when a side fails closed', {}, { minimum: 1, vendor: true }],
    ['when a side does not parse', '{', '{}'],
    ['for a string over the size limit', STRING, { ...STRING, maxLength: 1e9 }],
    ['for an array over the size limit', { type: 'array' }, { type: 'array', maxItems: 1e15 }],
    [
      'for nested arrays over the size limit',
      nestArrays(nestArrays(nestArrays({}))),
      nestArrays(nestArrays(nestArrays(STRING))),
    ],
    [
      'for a schema without a finite instance',
      { type: 'object', required: ['a'], properties: { a: { $ref: '#' } } },
      false,
    ],
  ])('%s', (_, baseline, candidate) => {
    expect(findCounterexamples(createPair(baseline, candidate), [])).toEqual([]);
  });

  test('for a change deeper than the nesting limit', () => {
    const createChain = minimum => {
      const $defs = { d300: { minimum } };
      for (let index = 0; index < 300; index++) {
        $defs[`d${index}`] = { items: { $ref: `#/$defs/d${index + 1}` } };
      }
      return { $ref: '#/$defs/d0', $defs };
    };

    expect(findCounterexamples(createPair(createChain(1), createChain(2)), [])).toEqual([]);
  });
});
