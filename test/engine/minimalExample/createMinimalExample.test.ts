import { createReplayer } from '../../../src/engine';
import { findMinimalExample } from '../../support/findMinimalExample';
import { createAddress, createGetItem, createRoot } from '../api/routingFixtures';
import { createPair } from '../diff/schemaPairs';

function findResult(
  baseline,
  candidate,
  payload,
  { address = {}, stepsPerPhase = undefined } = {},
) {
  const replayer = createReplayer({ ...createPair(baseline, candidate), checksFormats: true });
  const text = typeof payload === 'string' ? payload : JSON.stringify(payload);
  return findMinimalExample(replayer, text, address, stepsPerPhase);
}

function findExample(...parameters: Parameters<typeof findResult>) {
  const { example } = findResult(...parameters);
  const marks = example.marks.map(({ pointer, part, reason }) => [pointer, part, reason]);
  return { ...example, value: JSON.parse(example.text), marks };
}

/** The candidate rejects every object, so only `schema` shapes the example of its member `a`. */
function findMemberExample(schema, value) {
  const baseline = { properties: { a: schema }, required: ['a'] };
  const example = findExample(baseline, { ...baseline, required: ['a', 'b'] }, { a: value });
  return { ...example, value: example.value.a };
}

function createStrings(count: number) {
  return Array.from({ length: count }, (_, index) => `secret ${index}`);
}

describe('removal', () => {
  test('keeps the required members and one failing item', () => {
    const createSchema = qty => ({
      required: ['id'],
      properties: { id: { type: 'string' }, items: { items: { properties: { qty } } } },
    });
    const payload = { id: 'ord_81', note: 'Ring', items: [{ qty: 4 }, { sku: 'A', qty: -7 }] };

    expect(findExample(createSchema({}), createSchema({ minimum: 0 }), payload)).toMatchObject({
      value: { id: 'text', items: [{ qty: -1 }] },
      verdict: 'regression',
      errors: [{ instancePointer: '/items/0/qty', message: 'must be >= 0' }],
      marks: [],
      isFullyReduced: true,
    });
  });

  test('keeps every cause', () => {
    const candidate = { properties: { a: { type: 'string' }, b: { type: 'string' } } };

    expect(findExample({}, candidate, { a: 71, b: 72, c: 73 }).value).toEqual({ a: 1, b: 1 });
  });

  test('replaces a required object with null where the schemas allow it', () => {
    const schema = { type: ['object', 'null'], required: ['id'] };

    expect(findMemberExample(schema, { id: 71 }).value).toBeNull();
  });

  test('keeps one item more than maxItems', () => {
    const { value } = findExample({}, { maxItems: 20 }, createStrings(500));

    expect(value).toEqual(new Array(21).fill('text'));
  });

  test('finds the two equal items among many', () => {
    const payload = [...createStrings(300), 'secret 120'];

    expect(findExample({}, { uniqueItems: true }, payload).value).toEqual(['text', 'text']);
  });

  test('adds no error to a payload that fails both sides', () => {
    const schema = { required: ['id'], properties: { size: { type: 'integer' } } };

    expect(findExample(schema, schema, { id: 71, size: 'big', note: 'x' })).toMatchObject({
      value: { id: 1, size: 'text' },
      verdict: 'still_failing',
    });
  });

  test('keeps the error of the baseline in a recovered payload', () => {
    const baseline = { properties: { code: { maxLength: 2 } } };

    expect(findExample(baseline, {}, { code: 'K-2291', id: 71 })).toMatchObject({
      value: { code: 'text' },
      verdict: 'recovered',
      errors: [{ side: 'baseline', keyword: 'maxLength' }],
    });
  });

  test('reduces a payload with more errors than the evidence keeps', () => {
    const baseline = { items: { type: 'integer' } };
    const candidate = { items: { type: 'integer', minimum: 0 } };

    expect(findExample(baseline, candidate, [...createStrings(900), -71]).value).toEqual([
      'text',
      -1,
    ]);
  });

  test('handles the deepest nesting', () => {
    const createSchema = type => ({ type, items: { $ref: '#' } });
    const text = `${'['.repeat(256)}"secret"${']'.repeat(256)}`;

    const example = findExample(createSchema(['array', 'string']), createSchema('array'), text);

    expect(JSON.stringify(example.value)).toBe(text.replace('secret', 'text'));
  });
});

describe('placeholders for values', () => {
  test.each([
    [{ format: 'email' }, 'ada@acme.io', 'user@example.com'],
    [{ format: 'date-time' }, '1984-03-02T10:00:00Z', '2024-01-15T09:30:00Z'],
    [
      { format: 'date-time', pattern: '\\.\\d{3}Z$' },
      '1984-03-02T10:00:00.731Z',
      '2024-01-15T09:30:00.000Z',
    ],
    [{ pattern: '^cus_[a-z]{3}$' }, 'cus_kqw', 'cus_aaa'],
    [{ minLength: 6 }, 'Ada Lovelace', 'textxx'],
    [{ minimum: 100, multipleOf: 50 }, 4350, 100],
    [{ enum: ['free', 'paid'] }, 'paid', 'free'],
    [{ type: 'boolean' }, false, true],
    [{ uniqueItems: true, minItems: 2 }, ['Ada', 'Bob'], ['text', '1text']],
  ])('%j turns %j into %j', (schema, original, expected) => {
    expect(findMemberExample(schema, original)).toMatchObject({ value: expected, marks: [] });
  });

  test('gives unique items of one format different placeholders', () => {
    const schema = { items: { format: 'uuid' }, uniqueItems: true, minItems: 3 };
    const ids = [1, 2, 3].map(digit => `7f3c9a1${digit}-5b2e-4d6f-9a8b-1c2d3e4f5a6b`);

    expect(findMemberExample(schema, ids).marks).toEqual([]);
  });

  test.each([
    [{}, { maxLength: 6 }, 'Ada Lovelace', 'textxxx'],
    [{}, { format: 'email' }, 'Ada', 'text'],
    [{}, { type: 'integer' }, 19.99, 1.5],
    [{ format: 'email' }, { format: 'email', maxLength: 8 }, 'ada@acme.io', 'user@example.com'],
    [{ enum: ['a', 'b', 'c'] }, { enum: ['a'] }, 'c', 'b'],
    [{ minimum: 0 }, { minimum: 0 }, -71, -1],
  ])('from %j to %j, the failing %j becomes %j', (baseline, candidate, original, expected) => {
    expect(findExample(baseline, candidate, JSON.stringify(original))).toMatchObject({
      value: expected,
      marks: [],
    });
  });

  test('replaces a string that exceeds a maxLength of millions', () => {
    const text = JSON.stringify('s'.repeat(3_000_000));

    expect(findExample({}, { maxLength: 2_000_000 }, text).marks).toEqual([]);
  });

  test('replaces a number that a double would round', () => {
    const { text } = findExample({}, '{"maximum":9007199254740992}', '9007199254741777');

    expect(text).toBe('18014398509481984\n');
  });
});

describe('placeholders for names', () => {
  test('replaces the key of a map', () => {
    const candidate = { additionalProperties: { type: 'string' } };

    expect(findExample({}, candidate, { 'ada@acme.io': 71, bob: 72 })).toMatchObject({
      value: { key1: 1 },
      errors: [{ instancePointer: '/key1' }],
      marks: [],
    });
  });

  test('replaces a key that a schema declares only for another object', () => {
    const candidate = { properties: { ada: {}, map: { additionalProperties: false } } };

    expect(findExample({}, candidate, { map: { ada: 71 } }).value).toEqual({ map: { key1: 1 } });
  });

  test('keeps a name that only the baseline declares', () => {
    const baseline = { properties: { fax: {} } };

    expect(findExample(baseline, { additionalProperties: false }, { fax: 71 })).toMatchObject({
      value: { fax: 1 },
      marks: [],
    });
  });

  test.each([
    { patternProperties: { '^[A-Z]{2}$': {} }, additionalProperties: false },
    { propertyNames: { pattern: '^[A-Z]{2}$' } },
  ])('finds distinct keys that %j accepts', schema => {
    const { value, marks } = findMemberExample({ ...schema, minProperties: 2 }, { NZ: 7, PT: 8 });

    expect(Object.keys(value).join()).toMatch(/^[A-Z]{2},[A-Z]{2}$/);
    expect(marks).toEqual([]);
  });

  test('keeps a declared __proto__ as a member', () => {
    const candidate = '{"properties":{"__proto__":{"type":"string"}}}';

    expect(findExample({}, candidate, '{"__proto__":71}').text).toBe('{\n  "__proto__": 1\n}\n');
  });
});

describe('marks', () => {
  test('a value that no placeholder can replace is marked as needed', () => {
    const schema = { allOf: [{ pattern: '^4\\d+$' }, { pattern: '77' }, { pattern: '19$' }] };

    expect(findMemberExample(schema, '4507719')).toMatchObject({
      value: '4507719',
      marks: [['/a', 'value', 'needed']],
    });
  });

  test('a name that no placeholder can replace is marked as needed', () => {
    const propertyNames = {
      allOf: [{ pattern: '^4\\d+$' }, { pattern: '77' }, { pattern: '19$' }],
    };

    expect(findMemberExample({ propertyNames, minProperties: 1 }, { 4507719: 7 }).marks).toEqual([
      ['/a/4507719', 'name', 'needed'],
    ]);
  });

  test('a declared name that can be an address is marked', () => {
    const inferred = { required: ['ada@acme.io'] };

    expect(findMemberExample(inferred, { 'ada@acme.io': 71 }).marks).toEqual([
      ['/a/ada@acme.io', 'name', 'declared'],
    ]);
  });

  test.each(['$schema', '@type', '+1'])('the declared name %s has no mark', name => {
    expect(findMemberExample({ required: [name] }, { [name]: 71 }).marks).toEqual([]);
  });

  test('a removed enum member is marked as listed', () => {
    expect(findExample({ enum: ['a', 'b'] }, { enum: ['a'] }, '"b"').marks).toEqual([
      ['', 'value', 'listed'],
    ]);
  });

  test('a placeholder that equals the original is marked, and not avoided', () => {
    expect(findMemberExample({ type: 'integer' }, 1)).toMatchObject({
      value: 1,
      marks: [['/a', 'value', 'generated']],
    });
  });

  test.each([
    [{ type: 'boolean' }, true, []],
    [{ const: true }, true, [['/a', 'value', 'listed']]],
    [{ not: { const: true } }, false, [['/a', 'value', 'listed']]],
    [{}, null, []],
  ])('under %j, %j has the marks %j', (schema, original, expected) => {
    expect(findMemberExample(schema, original).marks).toEqual(expected);
  });

  test('without steps, every value and undeclared name is marked', () => {
    const payload = { ada: ['secret', true, null] };

    expect(findExample({}, { required: ['id'] }, payload, { stepsPerPhase: 0 })).toMatchObject({
      value: payload,
      isFullyReduced: false,
      marks: [
        ['/ada', 'name', 'stepLimit'],
        ['/ada/0', 'value', 'stepLimit'],
        ['/ada/1', 'value', 'stepLimit'],
      ],
    });
  });

  test('a container with very many marks gets one', () => {
    const { example } = findResult({}, { type: 'object' }, createStrings(500), {
      stepsPerPhase: 0,
    });

    expect(example.marks).toEqual([
      { pointer: '', part: 'contents', reason: 'stepLimit', text: '', count: 500 },
    ]);
  });
});

describe('API payloads', () => {
  const address = createAddress('/pets');

  function createPetApi(cat: object) {
    const schema = {
      oneOf: [{ $ref: '#/components/schemas/Cat' }, { $ref: '#/components/schemas/Dog' }],
      discriminator: { propertyName: 'kind' },
    };
    const schemas = { Cat: cat, Dog: {} };
    return createRoot({ '/pets': createGetItem(schema) }, { components: { schemas } });
  }

  test('keeps the value of a discriminator, marked as listed', () => {
    const payload = { kind: 'Cat', name: 'Tom' };

    expect(
      findExample(createPetApi({}), createPetApi({ required: ['age'] }), payload, { address }),
    ).toMatchObject({ value: { kind: 'Cat' }, marks: [['/kind', 'value', 'listed']] });
  });

  test('the body of a removed operation stays valid for the baseline', () => {
    const baseline = createRoot({ '/pets': createGetItem({ required: ['id'] }) });

    expect(
      findExample(baseline, createRoot({}), { id: 71, name: 'Tom' }, { address }),
    ).toMatchObject({ value: { id: 1 }, verdict: 'regression', errors: [{ keyword: 'paths' }] });
  });

  test('an unmatched payload has no example', () => {
    expect(findResult(createRoot({}), createRoot({}), {}, { address }).refusal).toBe('notFailing');
  });
});

test.each([
  [{}, 'notFailing'],
  [{ unknownKeyword: 1 }, 'failsClosed'],
])('with the candidate %j, the refusal is %s', (candidate, refusal) => {
  expect(findResult({}, candidate, {})).toEqual({ ok: false, refusal });
});
