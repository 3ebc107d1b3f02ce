import { createDraftHarness, draftScenario, migrateScenario, type Scenario } from './draftHarness';

const DATE = { type: 'string', format: 'date' };
const DATE_TIME = { type: 'string', format: 'date-time' };

function createScenario(schema: object, values: unknown[], baselineSchema = {}): Scenario {
  return {
    baseline: { properties: { a: baselineSchema } },
    candidate: { properties: { a: schema } },
    payloads: values.map(a => ({ a })),
  };
}

async function migrateValues(schema: object, values: unknown[]) {
  return (await migrateScenario(createScenario(schema, values))).map(payload => payload.a);
}

test.each([
  [{ minimum: 1 }, 0],
  [{ type: 'integer', exclusiveMinimum: 0 }, 0],
  [{ const: false }, true],
  [{ enum: ['new', 'cancelled'], default: 'new' }, 'refunded'],
  [{ enum: ['Paid', 'PAID'] }, 'paid'],
  [{ type: 'integer', default: 0 }, '007'],
  [{ type: 'number', default: 0 }, ' 5'],
  [{ type: 'string', default: '' }, null],
  [{ enum: ['1'] }, '-1'],
  [{ enum: ['A', 'B'] }, 'A-'],
  [{ type: 'array', items: { type: 'object' } }, 5],
])('under %j, the value %j is undecided', async (schema, value) => {
  expect(await draftScenario(createScenario(schema, [value]))).toEqual([
    { kind: 'map', field: '/a', mappings: [{ from: JSON.stringify(value), to: null }] },
  ]);
});

test.each([
  [{ type: 'number', default: 0 }, '19.99', 19.99],
  [{ type: 'string' }, true, 'true'],
  [{ type: 'string' }, 42, '42'],
  [{ type: 'boolean' }, 'true', true],
  [{ anyOf: [{ type: 'integer' }, { type: 'null' }] }, '12', 12],
  [{ enum: [1, 2] }, '2', 2],
  [{ type: 'array', items: { type: 'string' } }, 'a', ['a']],
  [{ type: 'string' }, ['a'], 'a'],
  [{ enum: ['EUR', 'USD'] }, 'usd', 'USD'],
  [{ enum: ['new', 'cancelled'], default: 'new' }, 'canceled', 'cancelled'],
  [{ oneOf: [{ const: 'ON_HOLD' }, { const: 'DONE' }] }, 'on-hold', 'ON_HOLD'],
  [DATE, 'Jan 31, 2024', '2024-01-31'],
  [{ pattern: '^\\d{4}-\\d\\d-\\d\\d$' }, '31.01.2024', '2024-01-31'],
  [DATE_TIME, 1706693400000, '2024-01-31T09:30:00Z'],
])('under %j, %j becomes %j', async (schema, value, expected) => {
  expect(await migrateValues(schema, [value])).toEqual([expected]);
});

test('no step is drafted for an array that is too long', async () => {
  expect(await draftScenario(createScenario({ maxItems: 1, default: [] }, [[1, 2]]))).toEqual([]);
});

test('no step is drafted for many different values that only the user could replace', async () => {
  const values = Array.from({ length: 50 }, (_, index) => -index);

  expect(await draftScenario(createScenario({ minimum: 1 }, values))).toEqual([]);
});

test('a value that does not convert back stays, and is not asked about twice', async () => {
  const harness = createDraftHarness(createScenario({ type: 'integer' }, ['007', '12']));

  const steps = await harness.draftSteps();

  expect(steps).toEqual([{ kind: 'convert', field: '/a', to: 'integer' }]);
  expect(harness.migratePayloads(steps)).toEqual([{ a: '007' }, { a: 12 }]);
});

test.each([
  ['a list of two', [[5, 6]]],
  ['an object', [{ b: 5 }]],
  ['too many to map', Array.from({ length: 50 }, (_, index) => `0${index}`)],
])(
  'a value that is %s and does not convert keeps its payload unchanged',
  async (_title, values) => {
    const candidate = { additionalProperties: { type: 'integer' } };
    const payloads = values.map(a => ({ a, count: '1' }));

    expect(await migrateScenario({ candidate, payloads })).toEqual(payloads);
  },
);

test('a valid item is not converted in place of a null that fails', async () => {
  const scenario = createScenario({ items: { type: ['string', 'boolean'] } }, [[1, true, null]]);

  expect(await draftScenario(scenario)).not.toContainEqual({
    kind: 'convert',
    field: '/a/*',
    to: 'string',
  });
});

test('one step maps all values of a field, and leaves the unmatched ones undecided', async () => {
  const scenario = createScenario({ enum: ['NEW', 'cancelled'] }, ['new', 'canceled', 'refunded']);

  expect(await draftScenario(scenario)).toEqual([
    {
      kind: 'map',
      field: '/a',
      mappings: [
        { from: '"new"', to: '"NEW"' },
        { from: '"canceled"', to: '"cancelled"' },
        { from: '"refunded"', to: null },
      ],
    },
  ]);
});

test('a value is not mapped to a similar one that the baseline allowed too', async () => {
  const scenario = createScenario({ enum: ['sender'] }, ['tender'], { enum: ['sender', 'tender'] });

  expect(await draftScenario(scenario)).toMatchObject([{ mappings: [{ to: null }] }]);
});

test('new mappings join the map that the recipe already has', async () => {
  const harness = createDraftHarness(createScenario({ enum: ['A', 'B'] }, ['a', 'b']));
  const step = { kind: 'map', field: '/a', mappings: [{ from: '"a"', to: '"B"' }] };

  expect(await harness.draftSteps([step])).toEqual([
    { ...step, mappings: [...step.mappings, { from: '"b"', to: '"B"' }] },
  ]);
});

describe('dates', () => {
  test('in a format that is not a common one are undecided', async () => {
    const values = Array.from({ length: 20 }, (_, index) => `${10 + index}-Jan-2024`);

    expect(await draftScenario(createScenario(DATE, [...values, '2024-01-31']))).toEqual([
      { kind: 'date', field: '/a', from: null, to: 'yyyy-MM-dd' },
    ]);
  });

  test.each([
    ['31/01/2024', '2024-03-02'],
    ['01/31/2024', '2024-02-03'],
  ])('beside %s, 02/03/2024 becomes %s', async (otherDate, expected) => {
    expect((await migrateValues(DATE, ['02/03/2024', otherDate]))[0]).toBe(expected);
  });

  test.each([
    ['either order reads them all', DATE, ['02/03/2024', '04/05/2024']],
    ['both orders occur', DATE, ['31/01/2024', '30/01/2024', '01/31/2024']],
    ['the other order occurs without padding', DATE, ['31/01/2024', '30/01/2024', '1/31/2024']],
    ['only another format proves an order', DATE, ['02/01/2024', '03/01/2024', '31.01.2024']],
    ['their time would be lost', DATE, ['2024-01-31T09:30:00Z']],
    ['they have no time zone', DATE_TIME, ['2024-01-31 09:30:00']],
    ['they can be seconds or milliseconds', DATE_TIME, [1706693400000, 1706693400]],
  ])('are undecided when %s', async (_title, schema, values) => {
    expect(await draftScenario(createScenario(schema, values))).toMatchObject([
      { kind: 'date', from: null },
    ]);
  });
});
