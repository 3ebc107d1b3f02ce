import { getLargestItemBytes, splitIntoChunks } from '../../models/chunks';
import type { ThunkContext } from '../core/createThunkContext';
import { mapInPool, type PoolOptions } from './mapInPool';

type ItemOutputs<Item, Output> = { item: Item; output: Output }[];

/** One slow item says little about the others, so a remainder is not split further than this. */
const MAX_REMAINDER_CHUNK_COUNT = 4;

/** Splits what a task left unanswered, so that several workers can share a chunk of slow items. */
function splitRemainder<Item>(chunk: Item[], answeredCount: number): Item[][] {
  const remainder = chunk.slice(answeredCount);
  const minItemCount = Math.ceil(remainder.length / MAX_REMAINDER_CHUNK_COUNT);
  return splitIntoChunks(remainder, () => 0, Math.max(answeredCount, minItemCount));
}

/**
 * Yields each item with its output, in order and in bounded groups. `runChunk` may answer for only
 * a prefix of its items (see `mapUntilChunkIsFull`).
 */
export function mapChunksInPool<Item extends { bytes: Uint8Array }, Output>(
  context: ThunkContext,
  chunks: AsyncIterable<Item[]> | Item[][],
  runChunk: (workerContext: ThunkContext, items: Item[]) => Promise<Output[]>,
  options: PoolOptions = {},
): AsyncGenerator<ItemOutputs<Item, Output>> {
  async function answerChunk(
    workerContext: ThunkContext,
    chunk: Item[],
  ): Promise<ItemOutputs<Item, Output>> {
    const outputs = await runChunk(workerContext, chunk);
    return outputs.map((output, index) => ({ item: chunk[index], output }));
  }

  return mapInPool(context, chunks, answerChunk, {
    ...options,
    getDocumentBytes: getLargestItemBytes,
    listRemainingItems: (chunk, outputs) => splitRemainder(chunk, outputs.length),
  });
}
