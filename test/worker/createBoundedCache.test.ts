import { createBoundedCache } from '../../src/worker/createBoundedCache';

test('a prepared value is not created again', () => {
  const cache = createBoundedCache(2);
  cache.prepareValue('a', () => 1);

  expect(cache.prepareValue('a', () => 2)).toBe(1);
});

test('the least recently used value is evicted', () => {
  const cache = createBoundedCache(2);
  cache.prepareValue('a', () => 1);
  cache.prepareValue('b', () => 2);
  cache.getValue('a');

  cache.prepareValue('c', () => 3);

  expect(() => cache.getValue('b')).toThrow('no prepared value for key b');
});
