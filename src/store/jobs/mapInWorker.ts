import { prefetchItems } from './prefetchItems';

async function* mapChunks<Item, Output>(
  chunks: AsyncIterable<Item[]>,
  runTask: (items: Item[]) => Promise<Output[]>,
): AsyncGenerator<{ item: Item; output: Output }[]> {
  for await (const chunk of chunks) {
    let startIndex = 0;
    while (startIndex < chunk.length) {
      const items = chunk.slice(startIndex);
      const outputs = await runTask(items);
      yield outputs.map((output, index) => ({ item: items[index], output }));
      startIndex += outputs.length;
    }
  }
}

/**
 * Yields each item with its output, in bounded groups. `runTask` is a worker task that may answer
 * for only a prefix of its items (see `mapUntilChunkIsFull`). The worker computes the next group
 * while the caller stores the current one.
 */
export function mapInWorker<Item, Output>(
  chunks: AsyncIterable<Item[]>,
  runTask: (items: Item[]) => Promise<Output[]>,
): AsyncGenerator<{ item: Item; output: Output }[]> {
  return prefetchItems(mapChunks(chunks, runTask));
}
