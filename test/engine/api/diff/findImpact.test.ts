import { createRouter } from '../../../../src/engine/api/createRouter';
import { compareOperations } from '../../../../src/engine/api/diff/compareOperations';
import { createApi, JSON_CONTENT, readDescriptions } from './compareDescriptions';

const BODY = { content: JSON_CONTENT };
const responses = { 200: BODY };
const EXCHANGE = {
  method: 'POST',
  host: 'shop.test',
  path: '/orders',
  status: 200,
  mediaType: 'application/json',
  messageKind: 'response',
  queryNames: [],
};

const AFFECTED = { entryIndexes: [0], carriedIndexes: [0] };
const CARRIED = { entryIndexes: [], carriedIndexes: [0] };
const UNRELATED = { entryIndexes: [], carriedIndexes: [] };

function findImpact(baseline, candidate, exchangeMembers = {}) {
  const descriptions = readDescriptions(baseline, candidate);
  const address = { exchange: { ...EXCHANGE, ...exchangeMembers } };
  return compareOperations(descriptions).findImpact(address, {
    baseline: createRouter(descriptions.baseline)(address),
    candidate: createRouter(descriptions.candidate)(address),
  });
}

function createQueryApi(members) {
  return createApi({ responses, parameters: [{ name: 'filter', in: 'query', ...members }] });
}

test('a removed operation breaks its payloads', () => {
  expect(findImpact(createApi({ responses }), { openapi: '3.1.0' })).toEqual(AFFECTED);
});

test('the payloads of a deprecated operation only carry the change', () => {
  expect(findImpact(createApi({ responses }), createApi({ responses, deprecated: true }))).toEqual(
    CARRIED,
  );
});

test.each([
  [201, AFFECTED],
  [200, UNRELATED],
])('a removed status concerns only its own payloads (%i)', (status, expected) => {
  const baseline = createApi({ responses: { ...responses, 201: BODY } });

  expect(findImpact(baseline, createApi({ responses }), { status })).toEqual(expected);
});

test('a removed media type breaks its payloads', () => {
  expect(findImpact(createApi({ responses }), createApi({ responses: { 200: {} } }))).toEqual(
    AFFECTED,
  );
});

test.each([
  [[], [0]],
  [['filter'], []],
  [['filter[state]'], []],
])(
  'a parameter that becomes required, in a call with the query names %j',
  (queryNames, expected) => {
    const impact = findImpact(createQueryApi({}), createQueryApi({ required: true }), {
      queryNames,
    });

    expect(impact.entryIndexes).toEqual(expected);
  },
);

test('a call does not lack an object whose members are sent under their own names', () => {
  const schema = { type: 'object' };

  expect(
    findImpact(createQueryApi({ schema }), createQueryApi({ schema, required: true })),
  ).toEqual(UNRELATED);
});

test('a call with a removed parameter carries the change', () => {
  expect(
    findImpact(createQueryApi({}), createApi({ responses }), { queryNames: ['filter'] }),
  ).toEqual(CARRIED);
});
