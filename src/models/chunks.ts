/** A chunk is one query result, one batch or one worker message. These bound its time and memory. */
export const MAX_CHUNK_BYTES = 1024 * 1024;
export const MAX_CHUNK_ITEMS = 250;

/** How long a task may keep its worker before it answers for what it has done. */
export const TIME_SLICE_MS = 200;

/** Returns a function that tells whether TIME_SLICE_MS have passed since this call. */
export function startTimeSlice(): () => boolean {
  const endTime = Date.now() + TIME_SLICE_MS;
  return () => Date.now() >= endTime;
}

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

export function getLargestItemBytes(chunk: { bytes: Uint8Array }[]): number {
  return chunk.reduce((largestBytes, { bytes }) => Math.max(largestBytes, bytes.length), 0);
}

/**
 * Maps a prefix of `items`, at least one. It stops once the outputs exceed MAX_CHUNK_BYTES or its
 * time slice is over, so the caller sends the remaining items again.
 */
export function mapUntilChunkIsFull<Item, Output>(
  items: Item[],
  mapItem: (item: Item) => Output,
  getSizeBytes: (output: Output) => number,
): Output[] {
  const outputs: Output[] = [];
  let outputBytes = 0;
  const isSliceOver = startTimeSlice();
  for (const item of items) {
    const output = mapItem(item);
    outputs.push(output);
    outputBytes += getSizeBytes(output);
    if (outputBytes > MAX_CHUNK_BYTES || isSliceOver()) {
      break;
    }
  }
  return outputs;
}
