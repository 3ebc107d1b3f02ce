import { loadSides } from '../../../../src/engine/api/loadSide';
import { createDiffPreparation } from '../../../../src/engine/diff/prepared/createDiffPreparation';
import { createDescriptionText, createOperation } from '../../../support/replayApiFixtures';

const COMPONENTS = { Cat: { type: 'object' }, Dog: { type: 'object' } };
const [CAT, DOG] = Object.keys(COMPONENTS).map(name => ({ $ref: `#/components/schemas/${name}` }));

const createRequest = schema => createOperation({ request: { properties: { pet: schema } } });
const createResponse = schema => createOperation({ response: { properties: { pet: schema } } });
const createQuery = schema => ({ parameters: [{ name: 'pet', in: 'query', schema }] });
const createHeader = schema => ({ responses: { 200: { headers: { pet: { schema } } } } });

function listRows(createPost, ...schemas) {
  const [baselineText, candidateText] = schemas.map(schema =>
    createDescriptionText({ '/pets': { post: createPost(schema) } }, COMPONENTS),
  );
  const schemaPair = { profile: 'full', baselineText, candidateText };
  const sides = loadSides(schemaPair);
  const { rows } = createDiffPreparation(schemaPair, side => sides[side]).getDiff().formatted;
  return rows.map(({ severity, field, message }) => `${severity} ${field}: ${message}`);
}

test.each([
  [
    'review pet: No effect: maximum lowered to 1',
    { type: 'string', maximum: 2 },
    { type: 'string', maximum: 1 },
  ],
  ['review pet: Can no longer be Dog', { anyOf: [CAT, DOG] }, { anyOf: [CAT] }],
  ['review pet: Content encoding set to “base64”', {}, { contentEncoding: 'base64' }],
  [
    'review pet: List of known values changed',
    { 'x-extensible-enum': ['a', 'b'] },
    { 'x-extensible-enum': ['a'] },
  ],
])('an edit that changes no verdict: %s', (expected, baseline, candidate) => {
  expect(listRows(createRequest, baseline, candidate)).toEqual([expected]);
});

test('a value that is added to an extensible enum is no change', () => {
  expect(
    listRows(createResponse, { 'x-extensible-enum': ['a'] }, { 'x-extensible-enum': ['a', 'b'] }),
  ).toEqual([]);
});

describe('a part of an allOf', () => {
  const PART = { type: 'object', properties: { age: { type: 'integer' } } };

  test('is added as its fields', () => {
    expect(listRows(createRequest, { allOf: [CAT] }, { allOf: [CAT, PART] })).toEqual([
      'safe pet.age: New optional field in requests',
    ]);
  });

  test('is removed as its fields', () => {
    const baseline = { allOf: [CAT, { ...PART, required: ['age'] }] };

    expect(listRows(createResponse, baseline, { allOf: [CAT] })).toEqual([
      'breaking pet.age: Removed from responses',
    ]);
  });
});

test.each([
  ['safe', 'a query parameter', createQuery, 'integer', 'string'],
  ['breaking', 'a query parameter', createQuery, 'string', 'integer'],
  ['safe', 'a response header', createHeader, 'string', 'integer'],
  ['breaking', 'a response header', createHeader, 'integer', 'string'],
  ['breaking', 'a JSON request', createRequest, 'integer', 'string'],
])('%s: %s changes its type (%#)', (severity, _location, createPost, before, after) => {
  expect(listRows(createPost, { type: before }, { type: after })).toEqual([
    `${severity} pet: Type changed from ${before} to ${after}`,
  ]);
});

test.each([
  { pattern: '^[a-z]+$' },
  { minLength: 8 },
  { maxLength: 2 },
  { anyOf: [{ pattern: '^a' }, { pattern: '^b' }] },
])('a numeric query parameter that becomes a string with %j needs review', keywords => {
  expect(listRows(createQuery, { type: 'integer' }, { type: 'string', ...keywords })).toEqual([
    'review pet: Type changed from integer to string',
  ]);
});

test('a pattern beside the allOf that holds the new string type needs review', () => {
  const baseline = { allOf: [{ type: 'integer' }] };
  const candidate = { allOf: [{ type: 'string' }], pattern: '^a' };

  expect(listRows(createQuery, baseline, candidate)).toEqual([
    'review pet: Type changed from integer to string',
  ]);
});

test.each([{ format: 'uuid' }, { enum: ['a'] }, { not: { pattern: '^1' } }])(
  'the type of such a parameter is not safe beside the row of %j',
  keywords => {
    expect(listRows(createQuery, { type: 'integer' }, { type: 'string', ...keywords })).toContain(
      'review pet: Type changed from integer to string',
    );
  },
);

test.each([
  ['safe pet', type => ({ type })],
  ['breaking pet.age', type => ({ properties: { age: { type } } })],
])('a number becomes a string in a multipart body: %s', (expected, createField) => {
  const createMultipart = pet => ({
    requestBody: { content: { 'multipart/form-data': { schema: { properties: { pet } } } } },
  });

  expect(listRows(createMultipart, createField('integer'), createField('string'))).toEqual([
    `${expected}: Type changed from integer to string`,
  ]);
});

test('an itemSchema beside a schema fails closed when it is no schema', () => {
  const createStream = itemSchema => ({
    requestBody: { content: { 'application/jsonl': { schema: {}, itemSchema } } },
  });

  expect(listRows(createStream, {}, 5)).toEqual([
    'review Description: Cannot be read in the candidate',
  ]);
});
