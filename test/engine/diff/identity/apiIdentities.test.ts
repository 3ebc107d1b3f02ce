import { reorderDocument } from '../../../support/reorderDocument';
import { listRows, listStatuses, matchRows } from './matchRows';

function createApi(paths, members = {}) {
  return { openapi: '3.1.0', info: { title: 'Shop', version: '1' }, paths, ...members };
}

function createSearch(parameters, path = '/orders') {
  return createApi({ [path]: { get: { parameters, responses: {} } } });
}

function createParameter(name, members = {}) {
  return { name, in: 'query', schema: { type: 'string' }, ...members };
}

function limitLength(name, maxLength) {
  return createParameter(name, { schema: { type: 'string', maxLength } });
}

function createSecured(security) {
  const scheme = name => ({ type: 'apiKey', in: 'header', name });
  const securitySchemes = { a: scheme('A'), b: scheme('B'), c: scheme('C') };
  return createApi({ '/orders': { get: {} } }, { security, components: { securitySchemes } });
}

function createBody(mediaType) {
  return createApi({
    '/orders': { post: { requestBody: { content: { 'application/json': mediaType } } } },
  });
}

const [A, B] = [createParameter('a'), createParameter('b')];
const [CAT, DOG] = ['Cat', 'Dog'].map(name => ({ $ref: `#/components/schemas/${name}` }));
const LONG_SCOPE = 'x'.repeat(300);

test.each([
  [
    'parameters and their schemas',
    createSearch([A, B, createParameter('c')]),
    createSearch([limitLength('a', 3), { ...B, required: true }]),
  ],
  [
    'ways to authenticate',
    createSecured([{ a: [] }, { b: [], c: ['x', 'y'] }, { c: ['z'] }]),
    createSecured([{ a: ['x', 'y'] }, { b: ['x'], c: [] }]),
  ],
  [
    'servers',
    { ...createSearch([]), servers: [{ url: 'https://a.test/v1' }, { url: 'http://b.test/v2' }] },
    { ...createSearch([]), servers: [{ url: 'https://a.test/v1' }, { url: 'https://c.test/v3' }] },
  ],
  ['the first schema of a body', createBody({}), createBody({ schema: { required: ['a', 'b'] } })],
])('acceptances of %s survive a reordering of both descriptions', (_, baseline, candidate) => {
  const rows = listRows(baseline, candidate);
  const texts = [baseline, candidate].map(api => reorderDocument(JSON.stringify(api)));

  expect(rows).not.toEqual([]);
  expect(matchRows(rows, listRows(...texts))).toEqual(rows.map(() => 'accepted'));
});

test.each([
  ['loses its last method', { get: {}, put: {} }, { put: {} }, undefined],
  ['gains another method', { get: {} }, undefined, { put: {} }],
])('the acceptance of a removed operation survives when its path %s', (_, ...pathItems) => {
  const [baseline, first, second] = pathItems.map(pathItem => createApi({ '/a': pathItem }));

  expect(listStatuses(baseline, first, second)).toEqual(['accepted', 'open']);
});

test('an acceptance survives the renaming of a path parameter', () => {
  const createRead = (name, maxLength) =>
    createSearch([{ ...limitLength(name, maxLength), in: 'path', required: true }], `/o/{${name}}`);

  expect(listStatuses(createRead('id', 9), createRead('id', 3), createRead('key', 3))).toEqual([
    'accepted',
  ]);
});

test.each([
  [
    'the parameter that took its index',
    createSearch([A, B]),
    createSearch([limitLength('a', 3), B]),
    createSearch([limitLength('b', 3), A]),
  ],
  [
    'a header with the name of its query parameter',
    createSearch([]),
    createSearch([{ ...A, required: true }]),
    createSearch([{ ...A, required: true, in: 'header' }]),
  ],
  [
    'the removal of another operation',
    createApi({ '/a': { get: {}, put: {} } }),
    createApi({ '/a': { get: {} } }),
    createApi({ '/a': { put: {} } }),
  ],
])('an acceptance does not cover %s', (_, baseline, first, second) => {
  expect(listStatuses(baseline, first, second)).toEqual(['open']);
});

test.each([
  [
    'a scope differs beyond the shortened words',
    createSecured([{ a: [] }]),
    createSecured([{ a: [`${LONG_SCOPE}1`] }]),
    createSecured([{ a: [`${LONG_SCOPE}2`] }]),
  ],
  [
    'the first schema of a body is edited',
    createBody({}),
    createBody({ schema: { required: ['a'] } }),
    createBody({ schema: { required: ['a', 'b'] } }),
  ],
  [
    'an added discriminator moves to another property',
    ...[undefined, { propertyName: 'kind' }, { propertyName: 'type' }].map(discriminator => ({
      ...createBody({ schema: { oneOf: [CAT, DOG], discriminator } }),
      components: { schemas: { Cat: { required: ['lives'] }, Dog: { required: ['bark'] } } },
    })),
  ],
  [
    'a shared required parameter is added to one more operation',
    ...[[], ['get'], ['get', 'put']].map(methods => {
      const createOperation = method => ({
        parameters: methods.includes(method) ? [{ $ref: '#/components/parameters/A' }] : [],
      });
      return createApi(
        { '/a': { get: createOperation('get'), put: createOperation('put') } },
        { components: { parameters: { A: { ...A, required: true } } } },
      );
    }),
  ],
])('an acceptance lapses when %s', (_, baseline, first, second) => {
  expect(listStatuses(baseline, first, second)).toEqual(['lapsed']);
});
