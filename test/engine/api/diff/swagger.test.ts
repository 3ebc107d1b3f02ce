import {
  compareDescriptions,
  createApi,
  createSwaggerApi,
  JSON_CONTENT,
  listRows,
} from './compareDescriptions';

const STRINGS = { type: 'array', items: { type: 'string' } };
const OBJECT_RESPONSE = { schema: { type: 'object' } };

test('the same API in Swagger 2.0 and OpenAPI 3 has no rows', () => {
  const security = [{ basic: [] }, { oauth: ['read'] }];
  const flow = { tokenUrl: '/token', scopes: { read: '' } };
  const baseline = createSwaggerApi(
    {
      security,
      parameters: [
        { name: 'tags', in: 'query', ...STRINGS },
        { name: 'ids', in: 'query', collectionFormat: 'multi', ...STRINGS },
        { name: 'order', in: 'body', required: true, schema: { type: 'object' } },
      ],
      responses: { 200: OBJECT_RESPONSE },
    },
    {
      host: 'shop.test',
      basePath: '/v1',
      securityDefinitions: {
        basic: { type: 'basic' },
        oauth: { type: 'oauth2', flow: 'application', ...flow },
      },
    },
  );
  const securitySchemes = {
    basic: { type: 'http', scheme: 'Basic' },
    oauth: { type: 'oauth2', flows: { clientCredentials: flow } },
  };
  const candidate = createApi(
    {
      security,
      parameters: [
        { name: 'tags', in: 'query', explode: false, schema: STRINGS },
        { name: 'ids', in: 'query', schema: STRINGS },
      ],
      requestBody: { required: true, content: JSON_CONTENT },
      responses: { 200: { content: { '*/*': OBJECT_RESPONSE } } },
    },
    { servers: [{ url: 'https://shop.test/v1' }], components: { securitySchemes } },
  );

  const { rows, sites } = compareDescriptions(baseline, candidate);

  expect(rows).toEqual([]);
  expect(sites).toHaveLength(4);
});

test('form parameters are compared with the properties of a form body', () => {
  const baseline = createSwaggerApi({
    parameters: [{ name: 'note', in: 'formData', type: 'string' }],
  });
  const schema = { required: ['note'], properties: { note: { type: 'string' } } };
  const candidate = createApi({ requestBody: { content: { 'multipart/form-data': { schema } } } });

  expect(listRows(baseline, candidate)).toEqual(['breaking note: The form field is now required']);
});

describe('the media types of form parameters', () => {
  const [URL_ENCODED, MULTIPART] = ['application/x-www-form-urlencoded', 'multipart/form-data'];
  const parameters = [{ name: 'note', in: 'formData', type: 'string' }];

  test.each([
    [
      [URL_ENCODED, MULTIPART],
      [MULTIPART],
      [`breaking ${URL_ENCODED}: Media type removed from requests`],
    ],
    [[MULTIPART], [MULTIPART, URL_ENCODED], [`safe ${URL_ENCODED}: New media type for requests`]],
    [undefined, [MULTIPART], []],
    [['application/json', MULTIPART], [MULTIPART], []],
  ])('change from %j to %j', (baseline, candidate, expected) => {
    expect(
      listRows(
        createSwaggerApi({ parameters, consumes: baseline }),
        createSwaggerApi({ parameters, consumes: candidate }),
      ),
    ).toEqual(expected);
  });

  test('are removed when a JSON body replaces the form', () => {
    const candidate = createApi({ requestBody: { content: JSON_CONTENT } });

    expect(listRows(createSwaggerApi({ parameters }), candidate)).toContain(
      `breaking ${URL_ENCODED}: Media type removed from requests`,
    );
  });
});

test('a media type that leaves the global list is one row', () => {
  const operation = { responses: { 200: OBJECT_RESPONSE, 404: OBJECT_RESPONSE } };

  const { rows } = compareDescriptions(
    createSwaggerApi(operation, { produces: ['application/json', 'text/xml'] }),
    createSwaggerApi(operation, { produces: ['application/json'] }),
  );

  expect(rows).toMatchObject([{ severity: 'breaking', field: 'text/xml', pointer: '/produces' }]);
});

test('a media type without a schema is no change against Swagger 2.0', () => {
  const baseline = createApi({ responses: { 200: { content: { 'application/json': {} } } } });

  expect(listRows(baseline, createSwaggerApi({ responses: { 200: {} } }))).toEqual([]);
});
