import { listRows, listStatuses, matchRows } from './matchRows';

const STRING = { type: 'string' };
const LONG_VALUES = Array.from({ length: 300 }, (_, index) => `value-${index}`);

function createObject(properties, members = {}) {
  return { type: 'object', properties, ...members };
}

function createBranch(kind, members = {}) {
  return createObject({ kind: { const: kind }, id: { ...STRING, ...members } });
}

function requireAddress(address) {
  const properties = { address: { $ref: '#/$defs/Address' } };
  return createObject(properties, { required: ['address'], $defs: { Address: address } });
}

describe('an acceptance lapses', () => {
  test.each([
    ['a bound is tightened further', {}, { maxLength: 32 }, { maxLength: 16 }],
    ['a bound becomes exclusive', { minimum: 0 }, { minimum: 1 }, { exclusiveMinimum: 1 }],
    ['another enum value is removed', { enum: [1, 2, 3] }, { enum: [1, 2] }, { const: 1 }],
    [
      'the difference is beyond the shortened words',
      { enum: LONG_VALUES },
      { enum: LONG_VALUES.slice(0, 200) },
      { enum: [...LONG_VALUES.slice(0, 199), LONG_VALUES[200]] },
    ],
    [
      'the bounds differ beyond the precision of a double',
      {},
      '{"maximum":9007199254740992}',
      '{"maximum":9007199254740993}',
    ],
    [
      'a new property becomes required',
      createObject({}),
      createObject({ a: STRING }),
      createObject({ a: STRING }, { required: ['a'] }),
    ],
    [
      'the new definition of a new property is edited',
      createObject({}),
      requireAddress(createObject({ city: STRING })),
      requireAddress(createObject({ city: { type: 'integer' } })),
    ],
    ['an added subschema is edited', {}, { not: { const: 1 } }, { not: { const: 2 } }],
    [
      'the count of an added `contains` is raised',
      {},
      { contains: STRING },
      { contains: STRING, minContains: 2 },
    ],
    ['a default changes again', { default: 1 }, { default: 2 }, { default: 3 }],
    [
      'a branch that moved is tightened further',
      { oneOf: [createBranch('a'), createBranch('b')] },
      { oneOf: [createBranch('a', { maxLength: 9 }), createBranch('b')] },
      { oneOf: [createBranch('b'), createBranch('a', { maxLength: 8 })] },
    ],
  ])('when %s', (_, baseline, first, second) => {
    expect(listStatuses(baseline, first, second)).toEqual(['lapsed']);
  });

  test('when the object of a removed property is closed, which makes the removal break', () => {
    const closed = createObject({}, { additionalProperties: false });

    expect(listStatuses(createObject({ a: STRING }), createObject({}), closed)).toEqual([
      'lapsed',
      'open',
    ]);
  });

  test('when the condition of an added rule is edited', () => {
    const [first, second] = [['a'], ['a', 'b']].map(kinds => ({
      if: createObject({ kind: { enum: kinds } }),
      then: { required: ['id'] },
    }));

    expect(listStatuses({}, first, second)).toEqual(['accepted', 'lapsed']);
  });

  test('when the role changes', () => {
    const [incoming, outgoing] = ['incoming', 'outgoing'].map(role =>
      listRows({}, { maxLength: 3 }, { role }),
    );

    expect(matchRows(incoming, outgoing)).toEqual(['lapsed']);
  });
});

describe('an acceptance survives', () => {
  test.each([
    [
      'an explicit default in an added property',
      createObject({}),
      requireAddress(STRING),
      requireAddress({ ...STRING, minLength: 0 }),
    ],
    ['another spelling of a number', {}, '{"maximum":100}', '{"maximum":1.0e2}'],
    [
      'an edit of a description inside an added property',
      createObject({}),
      requireAddress({ ...STRING, description: 'Old' }),
      requireAddress({ ...STRING, description: 'New' }),
    ],
  ])('%s', (_, baseline, first, second) => {
    expect(listStatuses(baseline, first, second)).toEqual(['accepted']);
  });

  test.each([
    ['another required name', { required: ['a'] }, { required: [] }, { required: ['b'] }],
    [
      'a new branch in front of its own',
      { anyOf: [createBranch('a'), createBranch('b')] },
      { anyOf: [createBranch('a'), createBranch('b', { minLength: 1 })] },
      { anyOf: [createBranch('c'), createBranch('a'), createBranch('b', { minLength: 1 })] },
    ],
    [
      'an edit of a definition that has its own row',
      createObject({ home: { $ref: '#/$defs/Address' } }, { $defs: { Address: STRING } }),
      ...[STRING, { ...STRING, minLength: 1 }].map(Address =>
        createObject(
          { home: { $ref: '#/$defs/Address' }, work: { $ref: '#/$defs/Address' } },
          { $defs: { Address } },
        ),
      ),
    ],
  ])('%s', (_, baseline, first, second) => {
    expect(listStatuses(baseline, first, second)).toEqual(['accepted', 'open']);
  });
});

describe.each(['additionalProperties', 'unevaluatedProperties'])('closing with %s', keyword => {
  const baseline = createObject({ a: STRING });
  const close = properties => createObject(properties, { [keyword]: false });

  test('lapses when a field that only the candidate declared is removed', () => {
    expect(listStatuses(baseline, close({ a: STRING, b: STRING }), close({ a: STRING }))).toEqual([
      'lapsed',
    ]);
  });

  test.each([
    ['another field is declared', { a: STRING, b: STRING }],
    ['a field of the baseline is removed, which has its own row', {}],
  ])('survives when %s', (_, properties) => {
    expect(listStatuses(baseline, close({ a: STRING }), close(properties))).toEqual([
      'accepted',
      'open',
    ]);
  });
});

describe('an acceptance does not cover the same edit', () => {
  test('of another branch at the same index', () => {
    const limit = { maxLength: 9 };

    expect(
      listStatuses(
        { oneOf: [createBranch('a'), createBranch('b')] },
        { oneOf: [createBranch('a', limit), createBranch('b')] },
        { oneOf: [createBranch('b', limit), createBranch('a')] },
      ),
    ).toEqual(['open']);
  });

  test('at another use of one definition', () => {
    const reference = { $ref: '#/$defs/Id' };
    const limited = { ...STRING, maxLength: 9 };
    const createSchema = (a, b) => createObject({ a, b }, { $defs: { Id: STRING } });

    expect(
      listStatuses(
        createSchema(reference, reference),
        createSchema(limited, reference),
        createSchema(reference, limited),
      ),
    ).toEqual(['open']);
  });
});

test('a property that is nested 120 levels deep has a fingerprint of its innermost schema', () => {
  const nest = leaf =>
    Array.from({ length: 120 }).reduce(inner => createObject({ a: inner }), leaf);

  expect(listStatuses(createObject({}), nest({ minimum: 1 }), nest({ minimum: 2 }))).toEqual([
    'lapsed',
  ]);
});

test('the hashes are those that stored acceptances have', () => {
  const [{ identity, fingerprint }] = listRows(
    { oneOf: [createBranch('a'), createBranch('b')] },
    { oneOf: [createBranch('a', { maxLength: 9 }), createBranch('b')] },
  );

  expect([identity, fingerprint]).toEqual(['6c85700b7d69f514', '43e6c12c4bb92b11']);
});
