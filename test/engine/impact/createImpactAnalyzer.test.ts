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
  return createImpactAnalyzer(comparison)(instance).map(index => {
    const { pointer, keyword, key } = comparison.diff.entries[index];
    return [pointer, keyword, key].filter(Boolean).join(' ');
  });
}

test.each([
  { instance: 1, expected: [0] },
  { instance: 9, expected: [1] },
  { instance: 5, expected: [] },
  { instance: 10, expected: [] },
])('the impact on $instance is the entry that changes its verdict', ({ instance, expected }) => {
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

test('nothing is attributed while a side fails closed', () => {
  expect(listResponsibleEntries({}, { vendor: true, minimum: 0 }, 1)).toEqual([]);
});

describe('an instance that fails both sides', () => {
  const createOrder = (note, extra = {}) => ({
    required: ['id'],
    properties: { items: { items: { properties: { note } } }, ...extra },
  });

  test('has the change that it violates, below the object that fails anyway', () => {
    const instance = { items: [{ note: 'long' }] };

    expect(
      listResponsibleEntries(createOrder({}), createOrder({ maxLength: 2 }), instance),
    ).toEqual(['/properties/items/items/properties/note maxLength']);
  });

  test('has no change that it satisfies', () => {
    const instance = { items: [{ note: 'ok' }] };

    expect(
      listResponsibleEntries(createOrder({}), createOrder({ maxLength: 2 }), instance),
    ).toEqual([]);
  });

  test('has no edited keyword whose earlier version it fails too', () => {
    const instance = { items: [{ note: 'long' }] };

    expect(
      listResponsibleEntries(
        createOrder({ maxLength: 3 }),
        createOrder({ maxLength: 2 }),
        instance,
      ),
    ).toEqual([]);
  });

  test('has a newly declared property that it violates', () => {
    const candidate = createOrder({}, { total: { type: 'number' } });

    expect(listResponsibleEntries(createOrder({}), candidate, { total: '1' })).toEqual([
      'properties total',
    ]);
  });

  test.each([
    [
      'a union of references',
      properties => ({
        oneOf: [{ $ref: '#/$defs/a' }, { $ref: '#/$defs/b' }],
        $defs: {
          a: { required: ['id'], properties: { kind: { const: 'a' }, ...properties } },
          b: { properties: { kind: { const: 'b' } } },
        },
      }),
      '/$defs/a properties note',
    ],
    [
      'then',
      properties => ({ if: { required: ['kind'] }, then: { required: ['id'], properties } }),
      '/then properties note',
    ],
  ])('has a change below %s', (_name, createSchema, expected) => {
    const candidate = createSchema({ note: { type: 'number' } });

    expect(listResponsibleEntries(createSchema({}), candidate, { kind: 'a', note: 'x' })).toEqual([
      expected,
    ]);
  });

  test('has a dependency that needs a further name', () => {
    expect(
      listResponsibleEntries(
        { dependentRequired: { a: ['b'] } },
        { dependentRequired: { a: ['b', 'c'] } },
        { a: 1 },
      ),
    ).toEqual(['dependentRequired a']);
  });

  test('has the removal of a property that it fails anyway', () => {
    const createSchema = properties => ({ properties, additionalProperties: false });

    expect(
      listResponsibleEntries(createSchema({ b: { type: 'string' } }), createSchema({}), { b: 1 }),
    ).toEqual(['properties b']);
  });

  test('has the changes of its own union branch, and not those of another', () => {
    const createUnion = maxLength => ({
      oneOf: ['card', 'bank'].map(kind => ({
        required: ['kind', 'id'],
        properties: { kind: { const: kind }, note: { maxLength } },
      })),
    });

    expect(
      listResponsibleEntries(createUnion(9), createUnion(2), { kind: 'bank', note: 'long' }),
    ).toEqual(['/oneOf/1/properties/note maxLength']);
  });
});

test.each(DIALECTS)(
  'in the dialect %s, a changed verdict has entries and a stable one none',
  dialect => {
    const instances = fc.sample(createInstanceArbitrary(), { seed: 1, numRuns: 60 });
    const property = fc.property(createSchemaPairArbitrary(dialect), pair => {
      const analyzeImpact = createImpactAnalyzer(compareSchemas(pair));
      const replayer = createReplayer(pair);
      fc.pre(Object.values(replayer.unsupported).flat().length === 0);
      const replays = instances
        .map(instance => ({ instance, ...replayText(replayer, JSON.stringify(instance)) }))
        .filter(({ verdict }) => verdict !== 'still_failing');

      const hasEntries = replays.map(({ instance }) => analyzeImpact(instance).length > 0);

      expect(hasEntries).toEqual(replays.map(({ verdict }) => verdict !== 'stable'));
    });
    fc.assert(property, getPropertyParameters(40));
  },
);
