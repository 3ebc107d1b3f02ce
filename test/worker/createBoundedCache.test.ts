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
  cache.findValue('a');

  cache.prepareValue('c', () => 3);

  expect(['a', 'b', 'c'].map(cache.findValue)).toEqual([1, undefined, 3]);
});
