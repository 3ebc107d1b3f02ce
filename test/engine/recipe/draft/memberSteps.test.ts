import { draftScenario, migrateScenario } from './draftHarness';

const TEXT = { type: 'string' };

describe('a missing member', () => {
  test.each([
    ['its default', { properties: { a: { default: 7 } } }, '7'],
    [
      'the default behind a $ref',
      { properties: { a: { $ref: '#/$defs/a' } }, $defs: { a: { default: null } } },
      'null',
    ],
    ['an undecided value without a default', {}, null],
    ['an undecided value for a const', { properties: { a: { const: true } } }, null],
    ['an undecided value for an enum of one value', { properties: { a: { enum: ['v2'] } } }, null],
    [
      'an undecided value for an invalid default',
      { properties: { a: { ...TEXT, default: 1 } } },
      null,
    ],
  ])('is set to %s', async (_title, schema, value) => {
    const steps = await draftScenario({
      candidate: { required: ['a'], ...schema },
      payloads: [{}],
    });

    expect(steps).toEqual([{ kind: 'set', field: '/a', value }]);
  });

  test('takes its default from beside the allOf that requires it', async () => {
    const candidate = { properties: { a: { default: 1 } }, allOf: [{ required: ['a'] }] };

    expect(await migrateScenario({ candidate, payloads: [{}, { a: 5 }] })).toEqual([
      { a: 1 },
      { a: 5 },
    ]);
  });

  test('takes its default from another definition of an allOf', async () => {
    const $defs = { base: { properties: { a: { default: 1 } } }, strict: { required: ['a'] } };
    const candidate = { allOf: [{ $ref: '#/$defs/base' }, { $ref: '#/$defs/strict' }], $defs };

    expect(await migrateScenario({ candidate, payloads: [{}] })).toEqual([{ a: 1 }]);
  });

  describe('that a base schema requires', () => {
    const createCurrency = (value: string) => ({ properties: { currency: { default: value } } });
    const BASE = { $ref: '#/$defs/base' };
    const $defs = { base: { required: ['currency'], ...createCurrency('USD') } };
    const UNION = {
      oneOf: [
        { allOf: [BASE, { properties: { kind: { const: 'a' } } }] },
        { allOf: [BASE, { properties: { kind: { const: 'b' } } }, createCurrency('EUR')] },
      ],
    };

    test.each([
      ['its union branch', UNION],
      ['a subtype', { ...BASE, ...createCurrency('EUR') }],
      ['a condition', { ...BASE, if: { required: ['iban'] }, then: createCurrency('EUR') }],
    ])('is undecided when %s overrides its default', async (_title, items) => {
      const steps = await draftScenario({
        candidate: { items, $defs },
        payloads: [[{ kind: 'b' }]],
      });

      expect(steps).toMatchObject([{ kind: 'set', value: null }]);
    });

    test('takes its default in a branch that does not override it', async () => {
      const scenario = { candidate: { items: UNION, $defs }, payloads: [[{ kind: 'a' }]] };

      expect(await draftScenario(scenario)).toEqual([
        {
          kind: 'set',
          field: '/*/currency',
          value: '"USD"',
          where: { field: '/*/kind', equals: '"a"' },
        },
      ]);
    });
  });

  describe('with a default, which a payload holds under a respelled name,', () => {
    const properties = { currency: { default: 'USD' } };

    test('is renamed there, and set in the others', async () => {
      const candidate = { required: ['currency'], properties };

      expect(await migrateScenario({ candidate, payloads: [{}, { Currency: 'EUR' }] })).toEqual([
        { currency: 'USD' },
        { currency: 'EUR' },
      ]);
    });

    test.each([
      ['the baseline declares the missing name', properties, properties],
      ['the candidate declares both names', {}, { ...properties, Currency: {} }],
    ])('is undecided there when %s', async (_title, baselineProperties, candidateProperties) => {
      const steps = await draftScenario({
        baseline: { properties: baselineProperties },
        candidate: { required: ['currency'], properties: candidateProperties },
        payloads: [{ Currency: 'EUR' }],
      });

      expect(steps).toEqual([
        { kind: 'move', field: '/Currency', to: null },
        { kind: 'set', field: '/currency', value: '"USD"' },
      ]);
    });
  });

  test('gets its default beside a declared member whose name differs by one letter', async () => {
    const properties = { scaleX: { type: 'number' }, scaleY: { type: 'number', default: 1 } };
    const candidate = { properties, required: ['scaleY'] };

    expect(
      await migrateScenario({ baseline: { properties }, candidate, payloads: [{ scaleX: 2 }] }),
    ).toEqual([{ scaleX: 2, scaleY: 1 }]);
  });

  test('is found through dependentRequired, and its name is escaped', async () => {
    const candidate = { dependentRequired: { card: ['a/b'] } };

    expect(await draftScenario({ candidate, payloads: [{ card: 1 }] })).toEqual([
      { kind: 'set', field: '/a~1b', value: null },
    ]);
  });

  test('is found behind more errors than evidence keeps', async () => {
    const items = { type: 'object', required: ['sku'], properties: { sku: { default: '-' } } };
    const payloads = [[...Array(300).fill([]), {}]];

    expect(await draftScenario({ candidate: { items }, payloads })).toEqual([
      { kind: 'set', field: '/*/sku', value: '"-"' },
    ]);
  });

  test('gets its default, and not the value of an unrelated dropped member', async () => {
    const results = await migrateScenario({
      baseline: { properties: { note: TEXT } },
      candidate: { properties: { currency: { ...TEXT, default: 'USD' } }, required: ['currency'] },
      payloads: [{ note: 'ring twice' }],
    });

    expect(results).toEqual([{ note: 'ring twice', currency: 'USD' }]);
  });
});

test.each([
  { additionalProperties: false },
  { properties: { debug: false } },
  { propertyNames: { maxLength: 2 } },
])('a member that %j forbids is undecided, not removed', async candidate => {
  expect(await draftScenario({ candidate, payloads: [{ debug: true }] })).toEqual([
    { kind: 'move', field: '/debug', to: null },
  ]);
});

describe('a rename', () => {
  test.each([{ required: ['userId'] }, { additionalProperties: false }])(
    'under %j is drafted for a respelled name, and skips a payload that has both names',
    async keywords => {
      const results = await migrateScenario({
        baseline: { $ref: '#/$defs/V1', $defs: { V1: { properties: { user_id: TEXT } } } },
        candidate: {
          $ref: '#/$defs/V2',
          $defs: { V2: { properties: { userId: TEXT }, ...keywords } },
        },
        payloads: [{ user_id: 'Ada' }, { user_id: 'Ada', userId: 'Grace' }],
      });

      expect(results).toEqual([{ userId: 'Ada' }, { user_id: 'Ada', userId: 'Grace' }]);
    },
  );

  test('among several is paired by spelling', async () => {
    const results = await migrateScenario({
      baseline: { properties: { shop_id: TEXT, user_id: TEXT } },
      candidate: { properties: { userId: TEXT, shopId: TEXT }, required: ['userId', 'shopId'] },
      payloads: [{ shop_id: 's', user_id: 'u' }],
    });

    expect(results).toEqual([{ shopId: 's', userId: 'u' }]);
  });

  test('is undecided when two new names are respellings', async () => {
    const steps = await draftScenario({
      baseline: { properties: { user_id: TEXT } },
      candidate: { properties: { userId: TEXT, userID: TEXT }, required: ['userId'] },
      payloads: [{ user_id: 'u' }],
    });

    expect(steps).toEqual([{ kind: 'move', field: '/user_id', to: null }]);
  });

  test('is followed by a rename and a conversion inside the renamed member', async () => {
    const createObject = (properties: object) => ({ properties, additionalProperties: false });

    const results = await migrateScenario({
      baseline: createObject({ line_items: { items: createObject({ unit_price: TEXT }) } }),
      candidate: createObject({
        lineItems: { items: createObject({ unitPrice: { type: 'number' } }) },
      }),
      payloads: [{ line_items: [{ unit_price: '1.5' }, { unit_price: '2' }] }],
    });

    expect(results).toEqual([{ lineItems: [{ unitPrice: 1.5 }, { unitPrice: 2 }] }]);
  });

  test('inside a renamed member is undecided when the baseline had the similar name too', async () => {
    const steps = await draftScenario({
      baseline: { properties: { mail_box: { properties: { sender: TEXT, tender: TEXT } } } },
      candidate: {
        properties: { mailBox: { properties: { sender: TEXT }, additionalProperties: false } },
        required: ['mailBox'],
      },
      payloads: [{ mail_box: { tender: 'x' } }],
    });

    expect(steps[1]).toEqual({ kind: 'move', field: '/mailBox/tender', to: null });
  });
});
