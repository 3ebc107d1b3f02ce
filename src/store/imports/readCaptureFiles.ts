import {
  addSkipGroup,
  addSkippedItem,
  type SkipGroup,
  type SkippedItem,
} from '../../models/skippedItems';
import type { CapturePayload, CaptureSummary } from '../../formats/capture/types';
import type { ThunkContext } from '../core/createThunkContext';
import { mapChunksInPool } from '../jobs/mapChunksInPool';
import type { PreparedPayload } from '../payloads/preparePayloads';
import { readCaptureSlices } from './readCaptureSlices';
import { prepareImportedFiles } from './storePayloads';
import type { CaptureSelection, ProgressMonitor } from './types';

type PayloadReceiver = {
  /** How many more payloads it takes. */
  getFreeCount(): number;
  /** Whether reading goes on once it takes no more, to count the rest. */
  countsExcess: boolean;
  receivePayloads(
    payloads: { item: CapturePayload; output: PreparedPayload | null }[],
  ): Promise<void>;
};

/** Passes the payloads of the files to `receiver` in bounded chunks, inspected and hashed. */
export async function readCaptureFiles(
  context: ThunkContext,
  monitor: ProgressMonitor,
  { files, options }: CaptureSelection,
  receiver: PayloadReceiver,
): Promise<CaptureSummary> {
  const { engineWorker, idGenerator } = context;
  const readerId = idGenerator.generateId();
  const skipGroups: SkipGroup[] = [];
  const skipItem = (item: SkippedItem): void => addSkippedItem(skipGroups, item);
  /** How many more payloads the current round may read. At 0, the reader only counts them. */
  let maxPayloadCount = 0;
  let isEnded = false;

  /** Reads the slices that the worker has, while progress moves between two counts of files. */
  async function* readChunks(
    startCount: number,
    endCount: number,
  ): AsyncGenerator<CapturePayload[]> {
    let isComplete = false;
    let readFraction = 0;
    while (!isComplete) {
      const chunk = await engineWorker.runTask('readCaptureChunk', { readerId, maxPayloadCount });
      // A converted file is passed twice.
      readFraction = Math.max(readFraction, chunk.readFraction);
      monitor.reportProgress(startCount + readFraction * (endCount - startCount), files.length);
      if (chunk.payloads.length > 0) {
        yield chunk.payloads;
      }
      isComplete = chunk.isComplete;
    }
  }

  async function* readFiles(): AsyncGenerator<CapturePayload[]> {
    for (const [fileIndex, file] of files.entries()) {
      let completedCount = fileIndex;
      for await (const batch of readCaptureSlices({ context, monitor, file, skipItem })) {
        await engineWorker.runTask('addCaptureSlices', { readerId, slices: batch.slices });
        yield* readChunks(completedCount, fileIndex + batch.readFraction);
        completedCount = fileIndex + batch.readFraction;
      }
    }
  }

  const chunks = readFiles();

  /** A round reads ahead only as many payloads as fit. Skipped duplicates leave room for another. */
  async function* readRound(): AsyncGenerator<CapturePayload[]> {
    maxPayloadCount = receiver.getFreeCount();
    do {
      const chunk = await chunks.next();
      if (chunk.done) {
        isEnded = true;
        return;
      }
      maxPayloadCount -= chunk.value.length;
      yield chunk.value;
    } while (maxPayloadCount > 0);
  }

  async function passPayloads(): Promise<void> {
    const { signal } = monitor;
    while (!isEnded && (receiver.countsExcess || receiver.getFreeCount() > 0)) {
      const round = mapChunksInPool(context, readRound(), prepareImportedFiles, { signal });
      for await (const chunk of round) {
        await receiver.receivePayloads(chunk);
      }
    }
  }

  let summary: CaptureSummary;
  const captureKey = files.map(file => file.path).join();
  await engineWorker.runTask('openCaptureReader', { readerId, captureKey, options });
  try {
    await passPayloads();
  } finally {
    await chunks.return(undefined);
    summary = await engineWorker.runTask('closeCaptureReader', { readerId });
  }
  summary.skipGroups.forEach(group => addSkipGroup(skipGroups, group));
  return { ...summary, skipGroups };
}
