import fc from 'fast-check';
import { compareSchemas } from '../../../../src/engine/diff/compareSchemas';
import { listPlainUses, listSchemaRows } from '../../../../src/engine/diff/rows/listSchemaRows';
import { createSchemaPairArbitrary, DIALECTS } from '../schemaPairs';
import { compare, listApiRows, listRows, OPEN, TEXT } from './listRows';

const CUSTOMER = { ...OPEN, title: 'Customer', properties: { email: TEXT }, required: ['email'] };
const EMPTY_CUSTOMER = { ...OPEN, title: 'Customer' };

function createReferences(definition, siblings = {}) {
  const reference = { $ref: '#/$defs/Limit' };
  return {
    $defs: { Limit: definition },
    properties: { a: { ...reference, ...siblings }, b: reference },
  };
}

test('a removed required property is one row in the Required group', () => {
  expect(listApiRows(CUSTOMER, EMPTY_CUSTOMER, ['response'])).toEqual([
    {
      category: 'required',
      severity: 'breaking',
      direction: 'loosen',
      role: 'outgoing',
      field: 'Customer.email',
      message: 'Removed from responses',
      consequence: 'It was always present. Clients that read it will find nothing.',
      pointer: '',
      keyword: 'required',
      key: 'email',
      sourcePointers: { baseline: '/properties/email', candidate: '' },
      beforeText: '"email"',
      afterText: null,
      operationIndexes: [],
      failClosedSide: null,
    },
  ]);
});

test('both entries of a removed required property map to its row', () => {
  const comparison = compare({ ...CUSTOMER, maxProperties: 3 }, EMPTY_CUSTOMER);

  const { rowIndexes } = listSchemaRows(listPlainUses(comparison));

  expect(comparison.diff.entries.map(entry => entry.keyword)).toEqual([
    'required',
    'maxProperties',
    'properties',
  ]);
  expect(rowIndexes).toEqual([[0, 1, 0]]);
});

test('a change in requests and responses is one row with the worse severity', () => {
  expect(listApiRows(CUSTOMER, EMPTY_CUSTOMER, ['request', 'response'])).toMatchObject([
    { role: 'both', severity: 'breaking', message: 'Removed from requests and responses' },
  ]);
});

test('a property that is required in only one use is still one row', () => {
  const optional = compare({ ...CUSTOMER, required: [] }, EMPTY_CUSTOMER);
  const required = compare(CUSTOMER, EMPTY_CUSTOMER);

  const { rows } = listSchemaRows([
    { comparison: optional, role: 'incoming', messageKind: 'request' },
    { comparison: required, role: 'outgoing', messageKind: 'response' },
  ]);

  expect(rows).toMatchObject([{ category: 'required', severity: 'breaking' }]);
});

test('a default of a shared definition is one row, without a direction', () => {
  const rows = listRows(createReferences({ ...TEXT, default: 'a' }), createReferences(TEXT));

  expect(rows).toMatchObject([{ field: 'Limit', message: 'Default “a” removed', direction: null }]);
});

test('a default beside a reference concerns that field only', () => {
  const rows = listRows(createReferences(TEXT), createReferences(TEXT, { default: 'a' }));

  expect(rows).toMatchObject([{ field: 'a', message: 'Default set to “a”' }]);
});

test.each([
  [
    'a default that moves to a definition',
    { ...TEXT, default: 'a' },
    { $ref: '#/$defs/A', $defs: { A: { ...TEXT, default: 'a' } } },
  ],
  [
    'a default that stays beside a new allOf',
    { ...TEXT, default: 'a' },
    { allOf: [TEXT], default: 'a' },
  ],
  [
    'a property without constraints that moves into allOf',
    { properties: { a: {}, b: TEXT } },
    { properties: { b: TEXT }, allOf: [{ properties: { a: {} } }] },
  ],
  ['a respelled default', '{"type":"number","default":1}', '{"type":"number","default":1.0}'],
  ['the end of a deprecation', { ...TEXT, deprecated: true }, TEXT],
])('%s has no row', (_name, baseline, candidate) => {
  expect(listRows(baseline, candidate)).toEqual([]);
});

test.each(DIALECTS)('every entry of a %s diff belongs to a row that has its words', dialect => {
  fc.assert(
    fc.property(createSchemaPairArbitrary(dialect), pair => {
      const comparison = compareSchemas(pair);

      const { rows, rowIndexes } = listSchemaRows(listPlainUses(comparison, 'both'));

      comparison.diff.entries.forEach((_, index) => {
        expect(rows[rowIndexes[0][index]]).toBeDefined();
      });
      for (const { field, message, consequence, beforeText, afterText } of rows) {
        const text = [field, message, consequence, beforeText, afterText].join(' ');
        expect(text).not.toMatch(/undefined|\{"|\[object|Keyword “/);
        expect([field, message, consequence]).not.toContain('');
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a property is removed from a definition although one of its uses declares it again', () => {
  const createApps = properties => ({
    $defs: { App: { ...OPEN, properties } },
    properties: {
      listed: { $ref: '#/$defs/App' },
      created: { allOf: [{ $ref: '#/$defs/App' }, { properties: { secret: TEXT } }] },
    },
  });

  const rows = listRows(createApps({ secret: TEXT }), createApps({}));

  expect(rows).toMatchObject([
    { field: 'App.secret', message: 'Field removed', severity: 'review' },
  ]);
});

test('a request that the API sends is called a webhook', () => {
  const comparison = compare(CUSTOMER, EMPTY_CUSTOMER);

  const { rows } = listSchemaRows([{ comparison, role: 'outgoing', messageKind: 'request' }]);

  expect(rows).toMatchObject([{ message: 'Removed from webhooks' }]);
});
