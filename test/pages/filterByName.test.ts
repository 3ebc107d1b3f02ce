import { filterByName } from '../../src/pages/shared/search/filterByName';

test('a search ignores case and surrounding spaces', () => {
  expect(filterByName(['Order.json', 'user.json'], ' ORD ', name => name)).toEqual(['Order.json']);
});

test('a composed accent matches a decomposed name', () => {
  expect(filterByName(['cafe\u0301.json'], 'caf\u00e9', name => name)).toEqual(['cafe\u0301.json']);
});
