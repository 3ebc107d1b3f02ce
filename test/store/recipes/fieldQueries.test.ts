import { MAX_VALUE_COUNT } from '../../../src/engine/recipe/fields/addPayloadsToValues';
import {
  fieldValuesQuery,
  readableDatesQuery,
  stepFieldsQuery,
} from '../../../src/store/recipes/fieldQueries';
import { SHOP_API } from '../../support/replayApiFixtures';
import {
  getPayloadId,
  readQuery,
  startStore,
  startStoreWithProject,
} from '../../support/startStore';

const INPUT = { inputRevision: 0, selection: { kind: 'all' }, earlierSteps: [], route: null };

function createSeed(candidate, ...texts: string[]) {
  const payloads = Object.fromEntries(texts.map((text, index) => [`${index}.json`, text]));
  return { candidate: JSON.stringify(candidate), payloads };
}

async function readFields(seed, input = {}) {
  const { store, projectId } = await startStoreWithProject(seed);
  return readQuery(store, stepFieldsQuery, { ...INPUT, projectId, ...input });
}

async function readValues(seed, source) {
  const { store, projectId } = await startStoreWithProject(seed);
  return readQuery(store, fieldValuesQuery, { ...INPUT, projectId, source });
}

const listPointers = fields => fields.map(field => field.pointer);

describe('stepFieldsQuery', () => {
  test('lists the fields as the earlier steps leave them', async () => {
    const earlierSteps = [{ kind: 'move', field: '/mail', to: '/email' }];

    const { fields } = await readFields(createSeed({}, '{"mail":"a"}'), { earlierSteps });

    expect(listPointers(fields)).toEqual(['', '/email']);
  });

  test('reads only the selected payloads that parse', async () => {
    const { store, projectId } = await startStoreWithProject(
      createSeed({}, '{"a":1}', '{"b":1}', '{'),
    );
    const payloadIds = ['1.json', '2.json'].map(fileName => getPayloadId(store, fileName));
    const selection = { kind: 'payloads', payloadIds, label: null };

    const { fields } = await readQuery(store, stepFieldsQuery, { ...INPUT, projectId, selection });

    expect(listPointers(fields)).toEqual(['', '/b']);
  });

  test('lists the members that the candidate declares and that some or all objects lack', async () => {
    const item = { properties: { id: {}, sku: { type: 'string' } }, required: ['sku'] };
    const candidate = { properties: { items: { items: item }, tags: { items: item }, note: {} } };

    const { missingFields } = await readFields(
      createSeed(candidate, '{"items":[{"id":1,"sku":"a"},{"id":2}],"note":""}'),
    );

    expect(missingFields).toEqual([
      { pointer: '/tags', typeNames: [], isRequired: false, isNeverSeen: true },
      { pointer: '/items/*/sku', typeNames: ['string'], isRequired: true, isNeverSeen: false },
    ]);
  });

  test('bounds the missing members of a recursive candidate', async () => {
    const { missingFields } = await readFields(
      createSeed({ properties: { a: { $ref: '#' } } }, '{}'),
    );

    expect(listPointers(missingFields)).toEqual(['/a', '/a/a', '/a/a/a']);
  });

  test('still lists the fields when the candidate fails closed', async () => {
    const result = await readFields({ candidate: '{', payloads: { 'a.json': '{"a":1}' } });

    expect([listPointers(result.fields), result.missingFields]).toEqual([['', '/a'], []]);
  });

  test('limits the fields to one body of an API, and still lists every body', async () => {
    const { fields, routes } = await readFields(SHOP_API, {
      route: 'GET /orders/{id} 200 response',
    });

    expect(listPointers(fields)).toEqual(['', '/status']);
    expect(routes).toContainEqual({ label: 'POST /orders request', payloadCount: 3 });
  });
});

describe('fieldValuesQuery', () => {
  test('counts equal values together, the most frequent first, and marks the rejected ones', async () => {
    const seed = createSeed({ items: { enum: ['a', 1] } }, '["b",1.0,1]', '["\\u0061",1,"a",{}]');

    expect(await readValues(seed, { field: '/*' })).toMatchObject({
      values: [
        { valueText: '1.0', count: 3, isRejected: false },
        { valueText: '"\\u0061"', count: 2, isRejected: false },
        { valueText: '"b"', count: 1, isRejected: true },
      ],
      unlistedCount: 1,
    });
  });

  test('reads only the items that meet the condition', async () => {
    const seed = createSeed({}, '[{"kind":"a","size":1},{"kind":"b","size":2}]');

    const { values } = await readValues(seed, {
      field: '/*/size',
      where: { field: '/*/kind', equals: '"b"' },
    });

    expect(values).toEqual([{ valueText: '2', count: 1, isRejected: false }]);
  });

  test('lists a rejected value that follows more accepted ones than are listed', async () => {
    const numbers = Array.from({ length: MAX_VALUE_COUNT + 2 }, (_, index) => index);
    const seed = createSeed({ items: { minimum: 0 } }, JSON.stringify([...numbers, -1]));

    const { values, unlistedCount } = await readValues(seed, { field: '/*' });

    expect(values).toContainEqual({ valueText: '-1', count: 1, isRejected: true });
    expect(unlistedCount).toBe(2);
  });

  test.each([
    ['{"enum":["a",12345678901234567891]}', ['"a"', '12345678901234567891']],
    ['{"oneOf":[{"const":"a"},{"const":"b"}]}', ['"a"', '"b"']],
    ['{"type":["boolean","null"]}', ['true', 'false', 'null']],
  ])('lists the values that %s allows', async (schema, expectedValues) => {
    const seed = { candidate: `{"items":${schema}}`, payloads: { 'a.json': '[]' } };

    expect((await readValues(seed, { field: '/*' })).allowedValues).toEqual(expectedValues);
  });

  test('lists the default', async () => {
    const seed = createSeed({ properties: { size: { default: 5 } } }, '{}');

    expect((await readValues(seed, { field: '/size' })).defaultValues).toEqual(['5']);
  });
});

test('readableDatesQuery starts with the formats that read the most values', async () => {
  const { store } = await startStore();
  const values = [
    { valueText: '"10/11/2024"', count: 3, isRejected: true },
    { valueText: '"12/31/2024"', count: 1, isRejected: true },
  ];

  expect(await readQuery(store, readableDatesQuery, values)).toEqual([
    { format: 'MM/dd/yyyy', count: 4 },
    { format: 'M/d/yyyy', count: 4 },
    { format: 'dd/MM/yyyy', count: 3 },
    { format: 'd/M/yyyy', count: 3 },
  ]);
});
