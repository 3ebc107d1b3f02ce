import type { ThunkContext } from '../core/createThunkContext';
import { mapInPool, type PoolOptions } from './mapInPool';

/** For work on one document. If that is large, the work gets a worker that Cancel terminates. */
export async function runInPool<Output>(
  context: ThunkContext,
  work: (workerContext: ThunkContext) => Promise<Output>,
  options: PoolOptions & { documentBytes: number },
): Promise<Output> {
  const getDocumentBytes = (): number => options.documentBytes;
  const outputs: Output[] = [];
  for await (const output of mapInPool(context, [null], work, { ...options, getDocumentBytes })) {
    outputs.push(output);
  }
  return outputs[0];
}
