import fc from 'fast-check';
import { compareSchemas } from '../../../src/engine/diff/compareSchemas';
import { createImpactAnalyzer } from '../../../src/engine/impact/createImpactAnalyzer';
import { createReplayer } from '../../../src/engine/replay/createReplayer';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { replayText } from '../../support/replayText';
import { createInstanceArbitrary } from '../../support/schemaArbitraries';
import { createPair, createSchemaPairArbitrary, DIALECTS, DRAFT_07 } from '../diff/schemaPairs';

/** Names each responsible entry by its pointer, keyword and key. */
function listResponsibleEntries(baseline, candidate, instance) {
  const comparison = compareSchemas(createPair(baseline, candidate));
  return createImpactAnalyzer(comparison)(instance)?.entryIndexes.map(index => {
    const { pointer, keyword, key } = comparison.diff.entries[index];
    return [pointer, keyword, key].filter(Boolean).join(' ');
  });
}

test.each([
  { instance: 1, expected: { validSide: 'baseline', entryIndexes: [0] } },
  { instance: 9, expected: { validSide: 'candidate', entryIndexes: [1] } },
  { instance: 5, expected: null },
  { instance: 0, expected: null },
])('the impact on $instance names the side on which it is valid', ({ instance, expected }) => {
  const comparison = compareSchemas(
    createPair({ minimum: 1, maximum: 8 }, { minimum: 2, maximum: 9 }),
  );

  expect(createImpactAnalyzer(comparison)(instance)).toEqual(expected);
});

test('only the required names that are missing are responsible', () => {
  const candidate = { items: { required: ['a', 'b', 'c'] } };

  expect(
    listResponsibleEntries({ items: {} }, candidate, [
      { a: 1, b: 1 },
      { b: 1, c: 1 },
    ]),
  ).toEqual(['/items required a', '/items required c']);
});

test('a change in a branch that fails on both sides is not responsible', () => {
  const createSchema = minimum => ({
    anyOf: [
      { type: 'integer', minimum },
      { multipleOf: 2, minimum },
    ],
  });

  expect(listResponsibleEntries(createSchema(0), createSchema(5), 1)).toEqual(['/anyOf/0 minimum']);
});

test('a change in a union that still holds is not responsible', () => {
  const createSchema = limit => ({
    anyOf: [{ minimum: limit }, { type: 'integer' }],
    exclusiveMinimum: limit,
  });

  expect(listResponsibleEntries(createSchema(0), createSchema(5), 1)).toEqual(['exclusiveMinimum']);
});

test.each([
  [
    'a second match in oneOf',
    minimum => ({ oneOf: [{ minimum }, { maximum: 6 }] }),
    '/oneOf/0 minimum',
  ],
  ['not', minimum => ({ not: { minimum } }), '/not minimum'],
  ['if', minimum => ({ if: { minimum }, then: { const: 99 } }), '/if minimum'],
  [
    'a shared definition',
    minimum => ({ not: { $ref: '#/$defs/a' }, $defs: { a: { minimum } } }),
    '/$defs/a minimum',
  ],
])(
  'a lower minimum that breaks a payload through %s is responsible',
  (_, createSchema, expected) => {
    expect(listResponsibleEntries(createSchema(10), createSchema(5), 6)).toEqual([expected]);
  },
);

test('a removed property is responsible when unevaluatedProperties rejects its member', () => {
  const createSchema = properties => ({ allOf: [{ properties }], unevaluatedProperties: false });

  expect(
    listResponsibleEntries(createSchema({ a: {}, b: {} }), createSchema({}), { a: 1 }),
  ).toEqual(['/allOf/0 properties a']);
});

test('an edited definition is responsible when a new property uses it', () => {
  const code = { $ref: '#/$defs/code' };
  const baseline = { properties: { from: code }, $defs: { code: { maxLength: 3 } } };
  const candidate = { properties: { from: code, to: code }, $defs: { code: { maxLength: 2 } } };

  expect(listResponsibleEntries(baseline, candidate, { to: 'abc' })).toEqual([
    'properties to',
    '/$defs/code maxLength',
  ]);
});

test('a change of draft is responsible for the keywords that it puts into effect', () => {
  const schema = { items: { $ref: '#/$defs/a', maxLength: 1 }, $defs: { a: { type: 'string' } } };

  expect(listResponsibleEntries({ ...schema, $schema: DRAFT_07 }, schema, ['ab'])).toEqual([
    '$schema',
    '/items maxLength',
  ]);
});

test('the keyword that makes a side fail closed is responsible', () => {
  expect(listResponsibleEntries({}, { vendor: true, minimum: 0 }, 1)).toEqual(['vendor']);
});

test.each(DIALECTS)('in the dialect %s, exactly the changed verdicts have entries', dialect => {
  const instances = fc.sample(createInstanceArbitrary(), { seed: 1, numRuns: 60 });
  const property = fc.property(createSchemaPairArbitrary(dialect), pair => {
    const analyzeImpact = createImpactAnalyzer(compareSchemas(pair));
    const replayer = createReplayer(pair);

    const hasEntries = instances.map(instance =>
      Boolean(analyzeImpact(instance)?.entryIndexes.length),
    );

    const results = instances.map(instance => replayText(replayer, JSON.stringify(instance)));
    expect(hasEntries).toEqual(
      results.map(result => result.baselineValid !== result.candidateValid),
    );
  });
  fc.assert(property, getPropertyParameters(40));
});
