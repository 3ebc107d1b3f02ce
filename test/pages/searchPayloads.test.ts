import { searchPayloads } from '../../src/pages/corpus/list/searchPayloads';

const PAYLOADS = [
  { fileName: 'Cafe\u0301.json', sha256: '12345678' },
  { fileName: 'order-12.json', sha256: 'abcdef01' },
];

test.each([
  ['caf\u00e9', ['12345678']],
  [' ABCDEF ', ['abcdef01']],
  ['12', ['abcdef01']],
])('the query %j finds the fingerprints %j', (query, shas) => {
  expect(searchPayloads(PAYLOADS, query).map(payload => payload.sha256)).toEqual(shas);
});
