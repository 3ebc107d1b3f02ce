import { YamlStreamCache } from '../../../src/formats/conversion/YamlStreamCache';

const STREAM = '1\n---\n2\n---\n3';

test('a stream that was read to its end is not converted again', () => {
  const cache = new YamlStreamCache();
  const firstDocuments = Array.from(cache.convertStream(STREAM));

  expect(Array.from(cache.convertStream(STREAM))[2]).toBe(firstDocuments[2]);
});

test('a stream that was read in part is whole the next time', () => {
  const cache = new YamlStreamCache();
  cache.convertStream(STREAM).next();

  const texts = Array.from(cache.convertStream(STREAM), ({ result }) => result.value);

  expect(texts).toEqual(['1\n', '2\n', '3\n']);
});
