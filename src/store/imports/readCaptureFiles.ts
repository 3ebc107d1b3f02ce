import {
  addSkipGroup,
  addSkippedItem,
  type SkipGroup,
  type SkippedItem,
} from '../../models/skippedItems';
import type { CapturePayload, CaptureSummary } from '../../formats/capture/types';
import type { ThunkContext } from '../core/createThunkContext';
import { readCaptureSlices } from './readCaptureSlices';
import type { CaptureSelection, ProgressMonitor } from './types';

type PayloadReceiver = {
  /** How many more payloads it takes. */
  getFreeCount(): number;
  /** Whether reading goes on once it takes no more, to count the rest. */
  countsExcess: boolean;
  receivePayloads(payloads: CapturePayload[]): Promise<void>;
};

/** Passes the payloads of the files to `receiver` in bounded chunks. */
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
  const canStop = (): boolean => !receiver.countsExcess && receiver.getFreeCount() === 0;

  /** Reads the slices that the worker has, while progress moves between two counts of files. */
  async function readChunks(startCount: number, endCount: number): Promise<void> {
    let isComplete = false;
    while (!isComplete && !canStop()) {
      const maxPayloadCount = receiver.getFreeCount();
      const chunk = await engineWorker.runTask('readCaptureChunk', { readerId, maxPayloadCount });
      const completedCount = startCount + chunk.readFraction * (endCount - startCount);
      monitor.reportProgress(completedCount, files.length);
      if (chunk.payloads.length > 0) {
        await receiver.receivePayloads(chunk.payloads);
      }
      isComplete = chunk.isComplete;
    }
  }

  async function readFiles(): Promise<void> {
    for (const [fileIndex, file] of files.entries()) {
      let completedCount = fileIndex;
      for await (const batch of readCaptureSlices({ context, monitor, file, skipItem })) {
        await engineWorker.runTask('addCaptureSlices', { readerId, slices: batch.slices });
        await readChunks(completedCount, fileIndex + batch.readFraction);
        if (canStop()) {
          return;
        }
        completedCount = fileIndex + batch.readFraction;
      }
    }
  }

  let summary: CaptureSummary;
  const captureKey = files.map(file => file.path).join();
  await engineWorker.runTask('openCaptureReader', { readerId, captureKey, options });
  try {
    await readFiles();
  } finally {
    summary = await engineWorker.runTask('closeCaptureReader', { readerId });
  }
  summary.skipGroups.forEach(group => addSkipGroup(skipGroups, group));
  return { ...summary, skipGroups };
}
