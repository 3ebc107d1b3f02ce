import {
  MAX_CHUNK_BYTES,
  mapUntilChunkIsFull,
  splitIntoChunks,
  TIME_SLICE_MS,
} from '../../src/models/chunks';

test('an item larger than a chunk gets a chunk of its own', () => {
  const sizes = [1, MAX_CHUNK_BYTES + 1, 2, 3];

  expect(splitIntoChunks(sizes, size => size)).toEqual([[1], [MAX_CHUNK_BYTES + 1], [2, 3]]);
});

test('empty items are bounded by their count', () => {
  const chunks = splitIntoChunks(new Array(600).fill(0), size => size);

  expect(chunks.map(chunk => chunk.length)).toEqual([250, 250, 100]);
});

test('mapping stops after the output that fills the chunk', () => {
  const outputs = mapUntilChunkIsFull(['a', 'b', 'c'], String, () => MAX_CHUNK_BYTES);

  expect(outputs).toEqual(['a', 'b']);
});

test('mapUntilChunkIsFull stops after the item that ends its time slice', () => {
  let now = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now);
  const durations = [TIME_SLICE_MS - 1, 1, 1];

  const outputs = mapUntilChunkIsFull(
    durations,
    duration => (now += duration),
    () => 0,
  );

  clock.mockRestore();
  expect(outputs).toHaveLength(2);
});
