import type { ScanChunk, ScanEnding } from '../../formats/scan/types';
import { convertToFailure } from '../../models/failure';
import type { ScanCompleteness } from '../../models/scan';
import { throwIfAborted } from '../core/throwIfAborted';
import type { RootState, ThunkApi } from '../core/types';
import { waitUntil } from '../core/waitUntil';

type ChunkConsumer<Output> = {
  fileName: string;
  /** Must also be true once the work has ended in any way, such as by its project's deletion. */
  isStopping(state: RootState): boolean;
  /** Yields one output for each chunk, in file order, and throws once `signal` is aborted. */
  mapChunks(signal: AbortSignal): AsyncIterable<Output>;
  addOutput(output: Output): Promise<void>;
  /** Called after the first chunk with records, and otherwise at most once in PROGRESS_INTERVAL_MS. */
  reportProgress(): void;
};

const PROGRESS_INTERVAL_MS = 250;

function convertEnding(ending: ScanEnding, fileName: string): ScanCompleteness {
  return ending.kind === 'complete'
    ? { status: 'complete' }
    : { status: 'failed', failure: { code: 'invalidFile', fileName, reason: ending.reason } };
}

/** Never rejects: whatever ends the reading early leaves the outputs before it added. */
export async function consumeChunks<Output extends { chunk: ScanChunk }>(
  api: ThunkApi,
  { fileName, isStopping, mapChunks, addOutput, reportProgress }: ChunkConsumer<Output>,
): Promise<ScanCompleteness> {
  const controller = new AbortController();
  const { signal } = controller;
  waitUntil(api, isStopping).then(() => controller.abort());
  let nextReportTime = Date.now() + PROGRESS_INTERVAL_MS;
  let hasRecords = false;
  try {
    for await (const output of mapChunks(signal)) {
      await addOutput(output);
      if (output.chunk.ending !== null) {
        return convertEnding(output.chunk.ending, fileName);
      }
      throwIfAborted(signal);
      const hasFirstRecords: boolean = !hasRecords && output.chunk.bytes.length > 0;
      hasRecords ||= hasFirstRecords;
      if (hasFirstRecords || Date.now() >= nextReportTime) {
        nextReportTime = Date.now() + PROGRESS_INTERVAL_MS;
        reportProgress();
      }
    }
    throw new Error(`The last chunk of ${fileName} has no ending`);
  } catch (error) {
    return signal.aborted
      ? { status: 'stopped' }
      : { status: 'failed', failure: convertToFailure(error) };
  }
}
