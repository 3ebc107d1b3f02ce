import { draftPatch } from '../../../src/engine/draftPatch/draftPatch';
import { isRespelling } from '../../../src/engine/text/isRespelling';
import { parsePatch } from '../../../src/engine/patch/parsePatch';
import { createReplayer } from '../../../src/engine/replay/createReplayer';
import { listProposals, patchPayload, type Scenario } from './draftHarness';

const TEXT = { type: 'string' };

function createDraft(scenario: Scenario, kind: 'cause' | 'error' = 'cause') {
  return listProposals(kind, scenario)[0].draft;
}

function listChoices(scenario: Scenario) {
  return listProposals('cause', scenario)[0].choices.map(choice => choice.fix);
}

/** Applies the draft for the scenario's first cause to `payload`. */
function migratePayload(scenario: Scenario, payload = scenario.payload) {
  return patchPayload(scenario.candidate, payload, createDraft(scenario).patchText);
}

describe('a missing member', () => {
  test.each([
    ['its default', { properties: { a: { default: 7 } } }, '7'],
    [
      'the default behind a $ref',
      { properties: { a: { $ref: '#/$defs/a' } }, $defs: { a: { default: null } } },
      'null',
    ],
    ['a placeholder without a default', {}, null],
    ['a placeholder for a const', { properties: { a: { const: true } } }, null],
    ['a placeholder for an enum of one value', { properties: { a: { enum: ['v2'] } } }, null],
    ['a placeholder for an invalid default', { properties: { a: { ...TEXT, default: 1 } } }, null],
  ])('is added with %s', (_title, schema, valueText) => {
    const { fix } = createDraft({ candidate: { required: ['a'], ...schema }, payload: {} });

    expect(fix).toEqual({ op: 'add', path: '/a', valueText });
  });

  test('takes its default from beside the allOf that requires it', () => {
    const candidate = { properties: { a: { default: 1 } }, allOf: [{ required: ['a'] }] };

    expect(migratePayload({ candidate, payload: {} })).toEqual({ a: 1 });
  });

  describe('that a base schema requires', () => {
    const createCurrency = (value: string) => ({ properties: { currency: { default: value } } });
    const BASE = { $ref: '#/$defs/base' };

    function draftValueText(items: object) {
      const base = { required: ['currency'], ...createCurrency('USD') };
      const scenario = { candidate: { items, $defs: { base } }, payload: [{ kind: 'a' }] };
      return createDraft(scenario).fix.valueText;
    }

    const createUnion = (override: object) => ({
      oneOf: [
        { allOf: [BASE, { properties: { kind: { const: 'a' } } }] },
        { allOf: [BASE, { properties: { kind: { const: 'b' } } }, override] },
      ],
    });

    test.each([
      ['a union branch', createUnion(createCurrency('EUR'))],
      ['a subtype', { ...BASE, ...createCurrency('EUR') }],
      ['a condition', { ...BASE, if: { required: ['iban'] }, then: createCurrency('EUR') }],
    ])('is left to the user when %s overrides its default', (_title, items) => {
      expect(draftValueText(items)).toBeNull();
    });

    test('takes a default that a union branch repeats', () => {
      expect(draftValueText(createUnion(createCurrency('USD')))).toBe('"USD"');
    });
  });

  describe('with a default, which an object holds under a respelled name,', () => {
    const properties = { currency: { default: 'USD' } };

    test('is renamed in a later item, and no item gets the default', () => {
      const candidate = { items: { required: ['currency'], properties } };

      expect(migratePayload({ candidate, payload: [{}, { Currency: 'EUR' }] })).toEqual([
        {},
        { currency: 'EUR' },
      ]);
    });

    test.each([
      ['the baseline declares the missing name', properties, properties],
      ['the candidate declares both names', {}, { ...properties, Currency: {} }],
    ])('is undecided when %s', (_title, baselineProperties, candidateProperties) => {
      const choices = listChoices({
        baseline: { properties: baselineProperties },
        candidate: { required: ['currency'], properties: candidateProperties },
        payload: { Currency: 'EUR' },
      });

      expect(choices).toEqual([
        { op: 'move', from: '/Currency', path: '/currency' },
        { op: 'add', path: '/currency', valueText: '"USD"' },
      ]);
    });
  });

  test('is found through dependentRequired, and its name is escaped', () => {
    const candidate = { dependentRequired: { card: ['a/b'] } };

    expect(createDraft({ candidate, payload: { card: 1 } }).fix.path).toBe('/a~1b');
  });

  test('with a placeholder is not a patch that could be applied', () => {
    const { patchText } = createDraft({ candidate: { required: ['a'] }, payload: {} });

    expect(parsePatch(patchText).ok).toBe(false);
  });

  test('is not overwritten in a payload that has it', () => {
    const candidate = { required: ['a'], properties: { a: { default: 0 } } };

    expect(migratePayload({ candidate, payload: {} }, { a: 5 })).toEqual({ a: 5 });
  });

  test('of the baseline is not overwritten in a payload that has it', () => {
    const baseline = { required: ['a'], properties: { a: { default: 0 } } };
    const { patchText } = createDraft({ baseline, candidate: {}, payload: {} }, 'error');

    expect([{}, { a: 5 }].map(payload => patchPayload({}, payload, patchText))).toEqual([
      { a: 0 },
      { a: 5 },
    ]);
  });
});

test.each([
  { additionalProperties: false },
  { properties: { debug: false } },
  { propertyNames: { maxLength: 2 } },
])('a member that %j forbids is removed only by choice', candidate => {
  expect(listChoices({ candidate, payload: { debug: true } })).toEqual([
    { op: 'remove', path: '/debug' },
  ]);
});

describe('a failing value', () => {
  function createScenario(schema: object, value: unknown, baselineSchema = {}): Scenario {
    return {
      baseline: { properties: { a: baselineSchema } },
      candidate: { properties: { a: schema } },
      payload: { a: value },
    };
  }

  test.each([
    [{ minimum: 1 }, 0],
    [{ type: 'integer', exclusiveMinimum: 0 }, 0],
    [{ const: false }, true],
    [{ enum: ['new', 'cancelled'], default: 'new' }, 'refunded'],
    [{ enum: ['Paid', 'PAID'] }, 'paid'],
    [{ maxItems: 1, default: [] }, [1, 2]],
    [{ type: 'integer', default: 0 }, '007'],
    [{ type: 'number', default: 0 }, '33.40'],
    [{ type: 'number', default: 0 }, ' 5'],
    [{ type: 'string', default: '' }, null],
    [{ type: 'string' }, 1.1],
    [{ type: 'string' }, 42],
    [{ enum: ['1'] }, '-1'],
    [{ enum: ['A', 'B'] }, 'A-'],
  ])('under %j, such as %j, is left to the user', (schema, value) => {
    expect(createDraft(createScenario(schema, value)).fix).toEqual({
      op: 'replace',
      path: '/a',
      testedText: JSON.stringify(value),
      valueText: null,
    });
  });

  test.each([
    [{ type: 'number', default: 0 }, '19.99', 19.99],
    [{ type: 'string' }, true, 'true'],
    [{ type: 'boolean' }, 'true', true],
    [{ enum: ['EUR', 'USD'] }, 'usd', 'USD'],
    [{ enum: ['new', 'cancelled'], default: 'new' }, 'canceled', 'cancelled'],
  ])('under %j, %j becomes %j', (schema, value, expected) => {
    expect(migratePayload(createScenario(schema, value))).toEqual({ a: expected });
  });

  test('is not mapped to a similar value that the baseline allowed too', () => {
    const scenario = createScenario({ enum: ['sender'] }, 'tender', { enum: ['sender', 'tender'] });

    expect(createDraft(scenario).fix.valueText).toBeNull();
  });

  test('of another payload stays as it is', () => {
    const scenario = createScenario({ type: 'number', default: 0 }, '19.99');

    expect(migratePayload(scenario, { a: '7.5' })).toEqual({ a: '7.5' });
  });

  test('of another item keeps its whole payload unchanged', () => {
    const payload = [...Array(300).fill('1'), '2'];

    expect(migratePayload({ candidate: { items: { type: 'number' } }, payload })).toEqual(payload);
  });
});

describe('a rename', () => {
  function createScenario(oldName: string, newName: string, keywords: object): Scenario {
    return {
      baseline: { $ref: '#/$defs/V1', $defs: { V1: { properties: { [oldName]: TEXT } } } },
      candidate: {
        $ref: '#/$defs/V2',
        $defs: { V2: { properties: { [newName]: TEXT }, ...keywords } },
      },
      payload: { [oldName]: 'Ada' },
    };
  }

  describe.each([{ required: ['userId'] }, { additionalProperties: false }])(
    'under %j',
    keywords => {
      const scenario = createScenario('user_id', 'userId', keywords);

      test('is drafted for a respelled name', () => {
        expect(migratePayload(scenario)).toEqual({ userId: 'Ada' });
      });

      test('skips a payload that has both names', () => {
        const payload = { user_id: 'Ada', userId: 'Grace' };

        expect(migratePayload(scenario, payload)).toEqual(payload);
      });
    },
  );

  test('of a forbidden member to another name is a choice beside its removal', () => {
    const scenario = createScenario('first', 'firstName', { additionalProperties: false });

    expect(listChoices(scenario)).toEqual([
      { op: 'move', from: '/first', path: '/firstName' },
      { op: 'remove', path: '/first' },
    ]);
  });

  test('of a dropped member to a missing one is a choice beside its addition', () => {
    const scenario = createScenario('note', 'currency', { required: ['currency'] });

    expect(listChoices(scenario)).toEqual([
      { op: 'move', from: '/note', path: '/currency' },
      { op: 'add', path: '/currency', valueText: null },
    ]);
  });

  test('among several is paired by spelling', () => {
    const { fix } = createDraft({
      baseline: { properties: { shop_id: TEXT, user_id: TEXT } },
      candidate: { properties: { shopId: TEXT, userId: TEXT }, required: ['userId'] },
      payload: { shop_id: 's', user_id: 'u' },
    });

    expect(fix).toEqual({ op: 'move', from: '/user_id', path: '/userId' });
  });

  test('is undecided when two new names are respellings', () => {
    const [proposal] = listProposals('cause', {
      baseline: { properties: { user_id: TEXT } },
      candidate: { properties: { userId: TEXT, userID: TEXT }, required: ['userId'] },
      payload: { user_id: 'u' },
    });

    expect(proposal.status).toBe('undecided');
  });
});

test.each([
  ['user_id', 'userId', true],
  ['in-progress', 'IN_PROGRESS', true],
  ['canceled', 'cancelled', true],
  ['grey_scale', 'gray_scale', true],
  ['date', 'rate', false],
  ['line1', 'line2', false],
  ['1.10', '11.0', false],
  ['line_1', 'line1', true],
  ['user.id', 'userId', true],
  ['-1', '1', false],
  ['-name', 'name', false],
  ['A-', 'A', false],
  ['A-', 'A+', false],
  ['UTC-5', 'UTC5', false],
  ['sort -name', 'sort name', false],
  ['.5', '5', false],
  ['first', 'firstName', false],
])('isRespelling(%j, %j) is %s', (left, right, expected) => {
  expect(isRespelling(left, right)).toBe(expected);
});

describe('an error in a union branch', () => {
  const createBranch = (kind: string, name: string, defaultValue: string) => ({
    properties: { kind: { const: kind }, [name]: { default: defaultValue } },
    required: ['kind', name],
  });

  test.each(['code', 'isbn'])('leaves alone the items of a branch that lack %s', otherName => {
    const oneOf = [
      createBranch('book', 'isbn', 'UNKNOWN'),
      createBranch('fee', otherName, 'UNKNOWN'),
    ];
    const payload = [{ kind: 'book' }, { kind: 'fee' }];

    expect(migratePayload({ candidate: { items: { oneOf } }, payload })).toEqual([
      { kind: 'book', isbn: 'UNKNOWN' },
      { kind: 'fee' },
    ]);
  });

  test('does not invent the tag', () => {
    const oneOf = [createBranch('book', 'isbn', 'UNKNOWN'), createBranch('fee', 'code', 'F0')];

    expect(createDraft({ candidate: { oneOf }, payload: { isbn: '1' } }).fix.valueText).toBeNull();
  });
});

describe('an error in an array item', () => {
  const scenario = {
    candidate: { items: { required: ['sku'], properties: { sku: { default: '-' } } } },
    payload: [{ sku: 'A' }, {}],
  };

  test.each([
    ['cause', '/*/sku'],
    ['error', '/1/sku'],
  ] as const)('as the subject %s gives the path %s', (kind, path) => {
    expect(JSON.parse(createDraft(scenario, kind).patchText)).toEqual([
      { op: 'add', path, value: '-', onlyIfFails: '/items/required' },
    ]);
  });

  test('is drafted behind more errors than evidence keeps', () => {
    const candidate = { items: { ...scenario.candidate.items, type: 'object' } };
    const schemas = {
      baselineText: '{}',
      candidateText: JSON.stringify(candidate),
      profile: 'full',
    };
    const cause = {
      instancePattern: '/*',
      keyword: 'required',
      message: 'must have property "sku"',
    };
    const payloadText = JSON.stringify([...Array(300).fill(0), {}]);

    const { proposal } = draftPatch(createReplayer(schemas).getValidators({}), payloadText, {
      kind: 'cause',
      cause,
    });

    expect(proposal.draft.fix).toEqual({ op: 'add', path: '/300/sku', valueText: '"-"' });
  });
});

test.each([
  ['{"minimum":0}', 'This error no longer occurs. Replay to update the results.'],
  [
    '{"unknown":1}',
    'The candidate fails closed or does not describe this payload, which no patch can fix.',
  ],
])('with the candidate %s there is no draft', (candidateText, reason) => {
  const cause = { instancePattern: '', keyword: 'minimum', message: 'must be >= 9' };

  const replayer = createReplayer({ baselineText: '{}', candidateText, profile: 'subset' });

  const result = draftPatch(replayer.getValidators({}), '1', {
    kind: 'cause',
    cause,
  });

  expect(result).toEqual({ ok: false, reason });
});
