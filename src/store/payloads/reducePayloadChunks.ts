import { readContentChunks } from '../../database/contentRepository';
import {
  type EncodedPayload,
  getEncodedPayload,
  getLargestSize,
  type Payload,
} from '../../models/payload';
import type { ThunkContext } from '../core/createThunkContext';
import type { ProgressReporter } from '../core/defineTrackedQuery';
import { throwIfAborted } from '../core/throwIfAborted';
import type { PoolOptions } from '../jobs/mapInPool';
import { prefetchItems } from '../jobs/prefetchItems';
import { runInPool } from '../jobs/runInPool';

export type PayloadPass = PoolOptions & {
  payloads: Payload[];
  signal: AbortSignal;
  reportProgress?: ProgressReporter;
};

/**
 * Folds the payloads into one state, a chunk at a time. A task cannot stop within a payload, so with
 * a large one the pass runs on a worker that aborting terminates.
 */
export function reducePayloadChunks<State>(
  context: ThunkContext,
  { payloads, reportProgress, ...options }: PayloadPass,
  initialState: State,
  addChunk: (workerContext: ThunkContext, state: State, chunk: EncodedPayload[]) => Promise<State>,
): Promise<State> {
  async function runPass(workerContext: ThunkContext): Promise<State> {
    let state = initialState;
    let completedCount = 0;
    for await (const chunk of prefetchItems(readContentChunks(context.database, payloads))) {
      throwIfAborted(options.signal);
      state = await addChunk(workerContext, state, chunk.map(getEncodedPayload));
      completedCount += chunk.length;
      reportProgress?.(completedCount, payloads.length);
    }
    return state;
  }

  return runInPool(context, runPass, { ...options, documentBytes: getLargestSize(payloads) });
}
