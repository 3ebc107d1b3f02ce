import { createDescriptionText, createOperation } from '../../../support/replayApiFixtures';
import { assignTo, getReference, prepareDiff } from './prepareDiff';

const TEXT = { type: 'string' };
const CUSTOMER = getReference('Customer');

const PATHS = {
  '/customers': { post: createOperation({ request: CUSTOMER, response: CUSTOMER }) },
  '/orders': {
    get: createOperation({
      response: { properties: { data: { items: getReference('Order') } } },
    }),
  },
  '/health': { get: createOperation({ response: TEXT }) },
};

function createShop(customer: object, paths: object = PATHS) {
  const Order = { properties: { parent: getReference('Order'), customer: CUSTOMER } };
  return createDescriptionText(paths, { Customer: customer, Order });
}

function createCustomer(email: object) {
  return { type: 'object', properties: { id: { type: 'integer' }, email } };
}

function prepareEmailDiff(baselineEmail: object, candidateEmail: object, paths?: object) {
  return prepareDiff(
    createShop(createCustomer(baselineEmail), paths),
    createShop(createCustomer(candidateEmail), paths),
  );
}

const prepareLoosening = () => prepareEmailDiff(TEXT, { type: ['string', 'null'] });

function listLabels({ formatted: { rows, operations } }) {
  return rows.map(row => row.operationIndexes.map(index => operations[index].label));
}

describe('a change to a shared component', () => {
  test('is one row with the worse severity of requests and responses', () => {
    expect(prepareLoosening().formatted.rows).toMatchObject([
      { field: 'Customer.email', role: 'both', severity: 'breaking', category: 'type' },
    ]);
  });

  test('lists the operations that reach it', () => {
    expect(listLabels(prepareLoosening())).toEqual([['POST /customers', 'GET /orders']]);
  });

  test('has the shortest field path of each use', () => {
    expect(prepareLoosening().listChangeUses(0)).toEqual([
      { operationIndex: 0, location: 'request body', field: 'email' },
      { operationIndex: 0, location: '200 response', field: 'email' },
      { operationIndex: 1, location: '200 response', field: 'data[].customer.email' },
    ]);
  });

  test('is listed although a sibling implies it for another operation', () => {
    const limited = { allOf: [CUSTOMER, { properties: { email: { maxLength: 3 } } }] };
    const paths = {
      '/limited': { post: createOperation({ request: limited }) },
      '/plain': { post: createOperation({ request: CUSTOMER }) },
    };

    const { rows } = prepareEmailDiff(TEXT, { ...TEXT, maxLength: 9 }, paths).formatted;

    expect(rows).toMatchObject([{ keyword: 'maxLength', severity: 'breaking' }]);
  });
});

test('a renamed component is no change', () => {
  const baselineText = createShop(createCustomer(TEXT));

  const { formatted } = prepareDiff(baselineText, baselineText.replaceAll('Customer', 'Client'));

  expect(formatted).toMatchObject({ rows: [], outcome: { kind: 'annotationsOnly' } });
});

test('a new property that narrows that of an unchanged sibling is breaking', () => {
  const createText = (properties: object) =>
    createShop(createCustomer(TEXT), {
      '/customers': { post: createOperation({ request: { allOf: [CUSTOMER, { properties }] } }) },
    });

  const { formatted } = prepareDiff(createText({}), createText({ email: { maxLength: 3 } }));

  expect(formatted.rows).toMatchObject([{ key: 'email', severity: 'breaking' }]);
});

describe('the schema of a parameter', () => {
  function prepareParameterDiff(...schemas: object[]) {
    const createGet = schema => ({ get: { parameters: [{ name: 'sort', in: 'query', schema }] } });
    const [baselineText, candidateText] = schemas.map(schema =>
      createDescriptionText(
        { '/orders': createGet(schema), '/carts': createGet(getReference('Sort')) },
        { Sort: { enum: ['asc', 'desc'] } },
      ),
    );
    return prepareDiff(baselineText, candidateText);
  }

  test('has its changes in the category parameters', () => {
    const { formatted } = prepareParameterDiff({ maxLength: 9 }, { maxLength: 3 });

    expect(formatted.rows).toMatchObject([{ category: 'parameters', field: 'sort' }]);
  });

  test('has no example, since a parameter is no payload', () => {
    expect(prepareParameterDiff({ maxLength: 9 }, { maxLength: 3 }).findExample(0, [])).toBeNull();
  });

  test('has a default beside its reference that concerns no other operation', () => {
    const sort = getReference('Sort');

    const diff = prepareParameterDiff({ ...sort, default: 'asc' }, { ...sort, default: 'desc' });

    expect(listLabels(diff)).toEqual([['GET /orders']]);
  });
});

describe('an operation that fails closed', () => {
  const createText = (email: object, response: object) =>
    createShop(createCustomer(email), {
      ...PATHS,
      '/health': { get: createOperation({ request: CUSTOMER, response }) },
    });
  const diff = prepareDiff(
    createText(TEXT, TEXT),
    createText({ ...TEXT, maxLength: 9 }, getReference('Missing')),
  );

  test('has its fault', () => {
    expect(diff.formatted.operations.map(({ fault }) => fault?.side)).toEqual([
      undefined,
      undefined,
      'candidate',
    ]);
  });

  test('has a row for the fault, and is left out of the others', () => {
    expect(listLabels(diff)).toEqual([['GET /health'], ['POST /customers', 'GET /orders']]);
  });
});

test('a description cannot be compared with a plain schema', () => {
  expect(prepareDiff(createShop(TEXT), '{}').formatted.outcome).toEqual({
    kind: 'cannotCompare',
    problems: [{ side: 'baseline', reason: expect.stringContaining('is an API description') }],
  });
});

test.each([
  ['string to integer', TEXT, { type: 'integer' }],
  ['an edited pattern', { ...TEXT, pattern: '^a' }, { ...TEXT, pattern: '^b' }],
])('%s is breaking, because an example shows it', (_name, baseline, candidate) => {
  expect(prepareEmailDiff(baseline, candidate).formatted.rows).toMatchObject([
    { direction: 'change', severity: 'breaking' },
  ]);
});

test('an edited pattern without an example needs review', () => {
  const { formatted } = prepareEmailDiff({ pattern: '^[ab]$' }, { pattern: '^[ba]$' });

  expect(formatted.rows).toMatchObject([{ severity: 'review' }]);
});

describe('the impact on a payload', () => {
  const ORDERS = assignTo('GET /orders', '200');

  test.each([
    [{ data: [{ customer: { email: null } }] }, { entryIndexes: [0], carriedIndexes: [0] }],
    [
      { data: [{ parent: { customer: { email: 'a' } } }] },
      { entryIndexes: [], carriedIndexes: [0] },
    ],
    [{ data: [{ customer: { id: 1 } }] }, { entryIndexes: [], carriedIndexes: [] }],
  ])('%j is %j', (instance, expected) => {
    expect(prepareLoosening().analyzeImpact(instance, ORDERS)).toEqual(expected);
  });

  test('is found for one that is assigned to a component', () => {
    const assignment = { kind: 'component', name: 'Customer', messageKind: 'response' };

    expect(prepareLoosening().analyzeImpact({ email: null }, { assignment })).toEqual({
      entryIndexes: [0],
      carriedIndexes: [0],
    });
  });

  test('counts the rows of operations before those of schemas', () => {
    const { analyzeImpact } = prepareDiff(
      createShop(createCustomer(TEXT)),
      createShop(createCustomer({ type: 'null' }), { ...PATHS, '/health': undefined }),
    );

    expect(analyzeImpact({ email: 'a' }, assignTo('POST /customers', null))).toEqual({
      entryIndexes: [1],
      carriedIndexes: [1],
    });
  });

  test.each([
    [{ id: 1, email: 'a' }, [0]],
    [{ id: 'robot', email: 'a' }, []],
  ])('in a union, %j carries %j', (instance, expected) => {
    const response = { anyOf: [CUSTOMER, { properties: { id: { const: 'robot' } } }] };
    const paths = { '/me': { get: createOperation({ response }) } };
    const { analyzeImpact } = prepareEmailDiff(TEXT, { type: ['string', 'null'] }, paths);

    expect(analyzeImpact(instance, assignTo('GET /me', '200')).carriedIndexes).toEqual(expected);
  });
});

describe('the example of a change', () => {
  test('is for the nearest body that it breaks', () => {
    expect(prepareLoosening().findExample(0, [])).toEqual({
      payloadText: '{\n  "email": null\n}\n',
      validSide: 'candidate',
      corpusIndex: null,
      ...assignTo('POST /customers', '200'),
    });
  });

  test('starts from a payload that is routed to a body with the field', () => {
    const corpus = [
      { text: '"ok"', ...assignTo('GET /health', '200') },
      { text: '{"data":[{"customer":{"id":7,"email":"a"}}]}', ...assignTo('GET /orders', '200') },
    ];

    const example = prepareLoosening().findExample(0, corpus);

    expect({ ...example, payloadText: JSON.parse(example.payloadText) }).toEqual({
      payloadText: { data: [{ customer: { id: 7, email: null } }] },
      validSide: 'candidate',
      corpusIndex: 1,
      ...assignTo('GET /orders', '200'),
    });
  });

  test.each([
    ['incoming', 'baseline'],
    ['outgoing', 'candidate'],
  ])('to a plain %s schema is valid on the %s', (role, validSide) => {
    const diff = prepareDiff('{"type":"string"}', '{"type":"integer"}', { role });

    expect(diff.findExample(0, [])).toMatchObject({ validSide, assignment: null });
  });
});

test('a break is shown in a field of a body that is too large to generate', () => {
  const createText = (id: object) =>
    createShop({ properties: { id, tags: { type: 'array', minItems: 1e6 } }, required: ['tags'] });

  const { formatted } = prepareDiff(createText(TEXT), createText({ type: 'integer' }));

  expect(formatted.rows).toMatchObject([{ field: 'Customer.id', severity: 'breaking' }]);
});

test.each([
  ['returns it', CUSTOMER, 'review'],
  ['does not reach it', TEXT, 'safe'],
])('a loosened request component, when an unreadable operation %s', (_name, response, expected) => {
  const paths = {
    '/customers': { post: createOperation({ request: CUSTOMER }) },
    '/exports': { get: { ...createOperation({ response }), parameters: [{ $ref: '#/gone' }] } },
  };

  const { rows } = prepareEmailDiff(TEXT, { type: ['string', 'null'] }, paths).formatted;

  expect(rows.map(row => row.severity)).toEqual([expected]);
});
