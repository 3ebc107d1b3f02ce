/** A chunk is one query result, one batch or one worker message. These bound its time and memory. */
export const MAX_CHUNK_BYTES = 1024 * 1024;
export const MAX_CHUNK_ITEMS = 250;

/** Splits `items` in order. An item larger than MAX_CHUNK_BYTES gets a chunk of its own. */
export function splitIntoChunks<Item>(
  items: Item[],
  getSizeBytes: (item: Item) => number,
  maxItemCount = MAX_CHUNK_ITEMS,
): Item[][] {
  const chunks: Item[][] = [];
  let chunk: Item[] = [];
  let chunkBytes = 0;
  for (const item of items) {
    const sizeBytes = getSizeBytes(item);
    const isFull = chunk.length === maxItemCount || chunkBytes + sizeBytes > MAX_CHUNK_BYTES;
    if (isFull && chunk.length > 0) {
      chunks.push(chunk);
      chunk = [];
      chunkBytes = 0;
    }
    chunk.push(item);
    chunkBytes += sizeBytes;
  }
  return chunk.length > 0 ? [...chunks, chunk] : chunks;
}

/**
 * Maps a prefix of `items`, for work whose output can be far larger than its input. It stops once
 * the outputs exceed MAX_CHUNK_BYTES, so the caller sends the remaining items again.
 */
export function mapUntilChunkIsFull<Item, Output>(
  items: Item[],
  mapItem: (item: Item) => Output,
  getSizeBytes: (output: Output) => number,
): Output[] {
  const outputs: Output[] = [];
  let outputBytes = 0;
  while (outputs.length < items.length && outputBytes <= MAX_CHUNK_BYTES) {
    const output = mapItem(items[outputs.length]);
    outputs.push(output);
    outputBytes += getSizeBytes(output);
  }
  return outputs;
}
