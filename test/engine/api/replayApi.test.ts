import { createReplayer } from '../../../src/engine';
import {
  EMPTY_SURVEY,
  surveyPayloads,
} from '../../../src/engine/recipe/draft/survey/surveyPayloads';
import { createAddress, createBody, createGetItem, createRoot } from './routingFixtures';

const INTEGER = createGetItem({ type: 'integer' });

function createPairReplayer(baseline, candidate) {
  const [baselineText, candidateText] = [baseline, candidate].map(root => JSON.stringify(root));
  return createReplayer({ baselineText, candidateText, profile: 'subset' });
}

function replayPaths(baselinePaths, candidatePaths, text, address = createAddress('/a')) {
  const replayer = createPairReplayer(createRoot(baselinePaths), createRoot(candidatePaths));
  return replayer.replayPayload(text, undefined, address);
}

test('evidence points into the description', () => {
  const { errors } = replayPaths({ '/a': createGetItem() }, { '/a': INTEGER }, '1.5');

  expect(errors.map(error => error.schemaPointer)).toEqual([
    '/paths/~1a/get/responses/200/content/application~1json/schema/type',
  ]);
});

test.each(['1', '1.5'])('%s is a regression when only the baseline routes it', text => {
  expect(replayPaths({ '/a': INTEGER }, {}, text)).toMatchObject({
    verdict: 'regression',
    newErrorCount: 1,
    route: { label: 'GET /a', missingSide: 'candidate' },
  });
});

test.each([
  ['1', 'recovered'],
  ['1.5', 'still_failing'],
])('when only the candidate routes %s, it is %s', (text, verdict) => {
  expect(replayPaths({}, { '/a': INTEGER }, text).verdict).toBe(verdict);
});

test('a payload that neither side routes has no verdict of either', () => {
  expect(replayPaths({}, {}, '1')).toMatchObject({
    verdict: 'unmatched',
    baselineValid: null,
    candidateValid: null,
    route: null,
  });
});

test.each([
  ['application/vnd.shop+json', 'application/json', 'regression'],
  ['application/vnd.shop+json', '*/*', 'stable'],
  ['application/json', 'application/json', 'stable'],
])('from %s to %s, a body of a vendor type is %s', (baselineType, candidateType, expected) => {
  const [baseline, candidate] = [baselineType, candidateType].map(mediaType => ({
    '/a': { get: { responses: { 200: createBody({}, mediaType) } } },
  }));
  const address = createAddress('/a', { mediaType: 'application/vnd.shop+json' });

  expect(replayPaths(baseline, candidate, '1', address).verdict).toBe(expected);
});

test.each([
  [[{ url: '/' }], 'regression'],
  [[{ url: '/v1' }], 'stable'],
  [[], 'stable'],
])('from the servers %j to /v2, a call without a base path is %s', (servers, expected) => {
  const replayer = createPairReplayer(
    createRoot({ '/a': INTEGER }, { servers }),
    createRoot({ '/a': INTEGER }, { servers: [{ url: '/v2' }] }),
  );

  expect(replayer.replayPayload('1', undefined, createAddress('/a')).verdict).toBe(expected);
});

test('a media type without a schema allows any body', () => {
  const item = { get: { responses: { 200: { content: { 'application/json': {} } } } } };

  expect(replayPaths({ '/a': item }, { '/a': item }, '[1]').verdict).toBe('stable');
});

test.each([
  ['a broken schema reference', createGetItem({ $ref: '#/gone' })],
  ['an unknown keyword', createGetItem({ maxLenght: 1 })],
  ['a schema that is a number', createGetItem(1)],
  ['a broken response reference', { get: { responses: { 200: { $ref: '#/gone' } } } }],
  ['a broken path item', { $ref: '#/gone' }],
])('%s fails closed for its operation alone', (_name, item) => {
  const results = ['/a', '/b'].map(path =>
    replayPaths(
      { '/a': INTEGER, '/b': INTEGER },
      { '/a': item, '/b': INTEGER },
      '1',
      createAddress(path),
    ),
  );

  expect(results).toMatchObject([
    { candidateValid: false, newErrorCount: 0, route: { failsClosed: true, missingSide: null } },
    { verdict: 'stable', route: { failsClosed: false } },
  ]);
});

test('the request of a webhook is outgoing', () => {
  const root = createRoot({}, { webhooks: { paid: { post: { requestBody: createBody() } } } });
  const assignment = { kind: 'operation', operationKey: 'POST paid (webhook)', status: null };

  const { route } = createPairReplayer(root, root).replayPayload('1', undefined, { assignment });

  expect(route.role).toBe('outgoing');
});

test('a component that no operation uses fails closed for its own fault', () => {
  const root = createRoot({}, { components: { schemas: { Order: { maxLenght: 1 } } } });
  const assignment = { kind: 'component', name: 'Order', messageKind: 'request' };

  const { route } = createPairReplayer(root, root).replayPayload('1', undefined, { assignment });

  expect(route.failsClosed).toBe(true);
});

test.each([
  [{ type: 'object' }, 'baseline', 'the other side is not one'],
  [{ openapi: '4.0.0' }, 'candidate', 'Version "4.0.0" is not supported'],
  [{ openapi: '3.1.0', paths: [] }, 'candidate', 'Must be an object'],
])('against %j the %s fails closed as a whole', (candidate, side, reason) => {
  expect(createPairReplayer(createRoot({}), candidate).unsupported[side][0].reason).toContain(
    reason,
  );
});

test('errors beyond the limit of the evidence are found from the body schema', () => {
  const item = createGetItem({ items: { type: 'string' } });

  const replay = replayPaths(
    { '/a': createGetItem() },
    { '/a': item },
    JSON.stringify(Array(300).fill(1)),
  );

  expect(replay.newErrorCount).toBe(300);
});

test('a draft reads a default from the schema of the body', () => {
  const schema = { required: ['sku'], properties: { sku: { default: 'NONE' } } };
  const replayer = createPairReplayer(
    createRoot({ '/a': createGetItem() }),
    createRoot({ '/a': createGetItem(schema) }),
  );
  const payload = {
    text: '{}',
    routeLabel: null,
    validators: replayer.getValidators(createAddress('/a')),
  };

  const { findings } = surveyPayloads([payload], { steps: [], focus: null, survey: EMPTY_SURVEY });

  expect(findings).toMatchObject([{ targets: [{ name: 'sku', defaultValue: '"NONE"' }] }]);
});
