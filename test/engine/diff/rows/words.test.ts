import { listSchemaRows } from '../../../../src/engine/diff/rows/listSchemaRows';
import { CLOSED, compare, listApiRows, listRows, OPEN, TEXT } from './listRows';

const LIST = { type: 'array' };
const NUMBER = { type: 'number' };
const LONG_TEXT = 'x'.repeat(60);

function createPayment(branches) {
  const $defs = { Card: { ...OPEN, required: ['card'] }, Bank: { ...OPEN, required: ['iban'] } };
  return { $defs, anyOf: branches.map(name => ({ $ref: `#/$defs/${name}` })) };
}

test.each([
  [TEXT, { type: 'integer' }, 'Type changed from string to integer', 'string', 'integer'],
  [TEXT, { type: ['string', 'null'] }, 'Can now be null', 'string', 'string or null'],
  [NUMBER, { type: 'integer' }, 'Can no longer be a decimal number', 'number', 'integer'],
  [{ minLength: 1 }, { ...TEXT, minLength: 1 }, 'Must now be a string', null, 'string'],
  [
    { enum: ['a', 'b'] },
    { enum: ['a', 'b', 'on_hold'] },
    'Can now be “on_hold”',
    '2 values',
    '3 values',
  ],
  [{ enum: [1, 2, 3, 4, 5] }, { const: 1 }, 'Can no longer be 2, 3 or 2 others', '5 values', '1'],
  [
    { enum: ['a', 'b'] },
    { enum: ['a', 'c'] },
    'Can now be “c”, but no longer “b”',
    '"b" and 1 more',
    '"c" and 1 more',
  ],
  [{ enum: [{ a: 1 }] }, { enum: [{ a: 2 }] }, 'Allowed values changed', 'a: 1', 'a: 2'],
  [
    { const: `${LONG_TEXT}a` },
    { const: `${LONG_TEXT}b` },
    'Allowed values changed',
    '"…xxxxxxxxxxa"',
    '"…xxxxxxxxxxb"',
  ],
  [TEXT, { ...TEXT, enum: ['a', 'b'] }, 'Now limited to “a” or “b”', null, '2 values'],
  [{ maxLength: 200 }, { maxLength: 50 }, 'Maximum length lowered to 50', '200', '50'],
  [LIST, { ...LIST, minItems: 1 }, 'Minimum number of items set to 1', null, '1'],
  [{ ...NUMBER, maximum: 9 }, NUMBER, 'Maximum of 9 removed', '9', null],
  [{ minimum: 0 }, { exclusiveMinimum: 0 }, 'Can no longer be 0', '≥ 0', '> 0'],
  [{ multipleOf: 2 }, { multipleOf: 4 }, 'Must now be a multiple of 4', '2', '4'],
  [TEXT, { ...TEXT, pattern: '^\\d+$' }, 'Must now match a pattern', null, '^\\d+$'],
  [
    { pattern: `${LONG_TEXT}a` },
    { pattern: `${LONG_TEXT}b` },
    'Pattern changed',
    '…xxxxxxxxxxa',
    '…xxxxxxxxxxb',
  ],
  [
    { format: 'date-time' },
    { format: 'date' },
    'Format changed from “date-time” to “date”',
    '"date-time"',
    '"date"',
  ],
  [{ ...LIST, uniqueItems: true }, LIST, 'No longer has to have unique items', 'true', null],
  [OPEN, { ...OPEN, dependentRequired: { a: ['b'] } }, 'Now needs “b” beside it', null, '["b"]'],
  [
    OPEN,
    { ...OPEN, properties: { a: { ...TEXT, maxLength: 200 } } },
    'New optional field',
    null,
    'string, up to 200',
  ],
  [
    { properties: { a: TEXT } },
    { properties: { a: false } },
    'No longer allowed',
    'string',
    'not allowed',
  ],
  [OPEN, CLOSED, 'Undeclared fields no longer allowed', null, 'not allowed'],
  [LIST, { ...LIST, items: TEXT }, 'Items now restricted to a string', null, 'string'],
  [LIST, { ...LIST, prefixItems: [TEXT] }, 'Item 1 now restricted to a string', null, 'string'],
  [LIST, { ...LIST, contains: TEXT }, 'Rule for a required item added', null, 'string'],
  [createPayment(['Card']), createPayment(['Card', 'Bank']), 'Can now be Bank', null, 'Bank'],
  [
    OPEN,
    { ...OPEN, oneOf: [{ required: ['a'] }, { required: ['b'] }] },
    'Must now match exactly one of 2 alternatives',
    null,
    '2 alternatives',
  ],
  [TEXT, { ...TEXT, not: { const: 'a' } }, 'Exclusion added', null, '"a"'],
  [
    { not: { maxLength: 1 } },
    { not: { maxLength: 2 } },
    'In an exclusion: maximum length raised to 2',
    '1',
    '2',
  ],
  [
    { ...OPEN, default: { a: 1, b: 2 } },
    { ...OPEN, default: { a: 1, b: 3 } },
    'Default changed',
    'b: 2',
    'b: 3',
  ],
  [TEXT, { ...TEXT, deprecated: true }, 'Now deprecated', null, 'true'],
  [
    TEXT,
    { ...TEXT, vendor: { a: 1 } },
    'Unsupported keyword “vendor” added',
    null,
    'object with 1 field',
  ],
])('%j to %j reads "%s"', (baseline, candidate, message, beforeText, afterText) => {
  expect(listRows(baseline, candidate)).toMatchObject([{ message, beforeText, afterText }]);
});

test.each([
  ['request', [], ['a'], 'Now required in requests', 'Requests without it will be rejected.'],
  [
    'request',
    ['a'],
    [],
    'No longer required in requests',
    'Clients need no change: requests that pass today are not affected.',
  ],
  [
    'response',
    [],
    ['a'],
    'Now always present in responses',
    'Clients need no change: it only narrows what responses can hold.',
  ],
  [
    'response',
    ['a'],
    [],
    'Can now be missing from responses',
    'Clients can now get responses without it, which they do not expect.',
  ],
] as const)(
  'required of a %s from %j to %j reads "%s"',
  (kind, before, after, message, consequence) => {
    const rows = listApiRows({ ...OPEN, required: before }, { ...OPEN, required: after }, [kind]);

    expect(rows).toMatchObject([{ message, consequence }]);
  },
);

test.each([
  ['Whole payload', value => value],
  ['Order', value => ({ ...value, title: 'Order' })],
  ['items[].sku', value => ({ properties: { items: { items: { properties: { sku: value } } } } })],
  ['Order.id', value => ({ title: 'Order', properties: { id: value } })],
  ['id', value => ({ title: 'The order', properties: { id: value } })],
  [
    'Line.sku',
    value => ({
      items: { $ref: '#/$defs/Line' },
      $defs: { Line: { allOf: [{ properties: { sku: value } }] } },
    }),
  ],
  ['labels.*', value => ({ properties: { labels: { additionalProperties: value } } })],
  ['point[1]', value => ({ properties: { point: { prefixItems: [TEXT, value] } } })],
  ['["a.b"]', value => ({ properties: { 'a.b': value } })],
])('a row names the field %s', (field, createSchema) => {
  const rows = listRows(createSchema({ maxLength: 2 }), createSchema({ maxLength: 1 }));

  expect(rows).toMatchObject([{ field }]);
});

test('an inline schema takes the name that its use gives it', () => {
  const comparison = compare(OPEN, { ...OPEN, required: ['status'] });

  const { rows } = listSchemaRows([
    { comparison, role: 'incoming', messageKind: 'request', nameRoot: () => 'filter' },
  ]);

  expect(rows).toMatchObject([{ field: 'filter.status' }]);
});

test('a change in a definition that only an exclusion uses says so', () => {
  const createSchema = type => ({ not: { $ref: '#/$defs/Name' }, $defs: { Name: { type } } });

  const rows = listRows(createSchema('string'), createSchema(['string', 'null']));

  expect(rows).toMatchObject([
    { severity: 'breaking', message: 'In an exclusion: can now be null' },
  ]);
});

test('a new branch that can overlap another says why it may reject payloads', () => {
  const [card, bank] = [{ required: ['card'] }, { required: ['iban'] }];

  const [row] = listRows({ oneOf: [card, TEXT] }, { oneOf: [card, TEXT, bank] });

  expect(row.consequence).toMatch(/may be rejected\. The alternatives may overlap/);
});
