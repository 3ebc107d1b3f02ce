import { collapseArrayIndices } from '../../../src/engine/causes/collapseArrayIndices';

test('array indices become *', () => {
  expect(collapseArrayIndices({ 'a/b': [[], [1]] }, '/a~1b/1/0')).toBe('/a~1b/*/*');
});

test('a member named like an index is kept', () => {
  expect(collapseArrayIndices({ 404: [1] }, '/404/0')).toBe('/404/*');
});
