import {
  compareDescriptions,
  createApi,
  createWebhookApi,
  JSON_CONTENT,
  listRows,
} from './compareDescriptions';

const BODY = { content: JSON_CONTENT };
const REQUIRED_BODY = { ...BODY, required: true };

const createContent = mediaTypes => Object.fromEntries(mediaTypes.map(name => [name, {}]));
const createRequestApi = content => createApi({ requestBody: { content } });
const createResponseApi = content => createApi({ responses: { 200: { content } } });
const createStatusApi = statuses =>
  createApi({ responses: Object.fromEntries(statuses.map(status => [status, BODY])) });

test.each([
  ['safe request body: New optional request body', undefined, BODY],
  ['breaking request body: New required request body', undefined, REQUIRED_BODY],
  ['breaking request body: The request body is now required', BODY, REQUIRED_BODY],
  ['breaking request body: Removed request body', BODY, undefined],
])('%s', (expected, baseline, candidate) => {
  expect(
    listRows(createApi({ requestBody: baseline }), createApi({ requestBody: candidate })),
  ).toEqual([expected]);
});

test.each([
  [['200'], ['200', '201'], 'safe 201 response: New status'],
  [['200', '201'], ['200'], 'breaking 201 response: Success status removed'],
  [['200', 'default'], ['default'], 'breaking 200 response: Success status removed'],
  [['200', '404'], ['200'], 'safe 404 response: Status removed'],
  [['302', '404'], ['404'], 'review 302 response: Status removed'],
  [['200'], ['2XX'], 'review 200 response: Now part of a range of statuses'],
  [['2XX'], ['200'], 'safe 2XX response: Now listed as an exact status'],
])('the statuses %j become %j', (baseline, candidate, expected) => {
  expect(listRows(createStatusApi(baseline), createStatusApi(candidate))).toEqual([expected]);
});

test('the body of a status is compared with that of its range', () => {
  const { sites } = compareDescriptions(createStatusApi(['404']), createStatusApi(['4XX']));

  expect(sites).toMatchObject([
    { statuses: { baseline: '404', candidate: '4XX' }, role: 'outgoing' },
  ]);
});

test('the body of a removed error status is compared with that of default', () => {
  const { sites } = compareDescriptions(createStatusApi(['404']), createStatusApi(['default']));

  expect(sites).toMatchObject([{ statuses: { baseline: '404', candidate: 'default' } }]);
});

test('a new media type of a request is compared with the wildcard that matched it', () => {
  const wildcard = { '*/*': { schema: {} } };

  const { sites } = compareDescriptions(
    createRequestApi(wildcard),
    createRequestApi({ ...wildcard, ...JSON_CONTENT }),
  );

  expect(sites.map(site => site.mediaTypes)).toContainEqual({
    baseline: '*/*',
    candidate: 'application/json',
  });
});

test('the roles of a webhook are reversed', () => {
  const api = createWebhookApi({ requestBody: BODY, responses: { 200: BODY } });

  expect(compareDescriptions(api, api).sites).toMatchObject([
    { location: 'request body', role: 'outgoing' },
    { location: '200 response', role: 'incoming' },
  ]);
});

describe.each([
  [['text/csv'], ['text/csv', 'text/xml'], 'safe', 'safe'],
  [['text/csv', 'text/xml'], ['text/csv'], 'breaking', 'breaking'],
  [['text/csv', 'text/*'], ['text/*'], 'safe', 'breaking'],
  [['text/csv'], ['*/*'], 'safe', 'breaking'],
  [['*/*'], ['text/csv'], 'breaking', 'safe'],
  [['application/json'], ['application/problem+json'], 'breaking', 'safe'],
  [['application/problem+json'], ['application/json'], 'breaking', 'breaking'],
  [['text/csv'], ['text/csv; header=present'], 'review', 'safe'],
  [['text/csv; header=present'], ['text/csv'], 'safe', 'review'],
])('the media types %j become %j', (baseline, candidate, requestSeverity, responseSeverity) => {
  test.each([
    [requestSeverity, 'request', createRequestApi],
    [responseSeverity, 'response', createResponseApi],
  ])('which is %s in a %s', (expected, _messageKind, create) => {
    const { rows } = compareDescriptions(
      create(createContent(baseline)),
      create(createContent(candidate)),
    );

    expect(rows.map(row => row.severity)).toEqual([expected]);
  });
});

test.each([
  [
    createRequestApi,
    {},
    { schema: { type: 'object' } },
    ['breaking request body: Now has a schema'],
  ],
  [createResponseApi, {}, { schema: { type: 'object' } }, ['safe 200 response: Now has a schema']],
  [
    createResponseApi,
    { itemSchema: { type: 'object' } },
    {},
    ['breaking 200 response: No longer has a schema'],
  ],
  [createResponseApi, { schema: true }, {}, []],
  [createRequestApi, {}, { schema: { description: 'Anything' } }, []],
])('a change inside a media type (%#)', (create, baseline, candidate, expected) => {
  expect(listRows(create({ 'a/b': baseline }), create({ 'a/b': candidate }))).toEqual(expected);
});

describe('the encoding of a form field', () => {
  const encoding = { logo: { contentType: 'image/png' } };
  const schema = { properties: { logo: { type: 'string' } } };
  const candidate = createRequestApi({ 'multipart/form-data': { schema, encoding } });

  test('is compared when both sides have the field', () => {
    expect(listRows(createRequestApi({ 'multipart/form-data': { schema } }), candidate)).toEqual([
      'review request body: The field “logo” is encoded differently',
    ]);
  });

  test('is no change of its own when the field is new', () => {
    expect(
      listRows(createRequestApi({ 'multipart/form-data': { schema: {} } }), candidate),
    ).toEqual([]);
  });
});
