import type { CaptureOptions } from '../../formats/capture/types';
import type { ScanStep } from '../../formats/scan/types';
import { assertWithinLimit } from '../../models/assertWithinLimit';
import { FailureError } from '../../models/failure';
import type { LocalFile } from '../../services/FileService';
import type { ThunkContext } from '../core/createThunkContext';
import { readLocalFile } from '../files/localFiles';
import { prefetchItems } from '../jobs/prefetchItems';

/** Short enough for a task that Stop has to wait for. */
export const SCAN_CHUNK_BYTES = 256 * 1024;

/** Each step costs a file read and a worker message, and a longer one would delay other tasks. */
const CHUNKS_PER_STEP = 4;

export function getReaderSizes(chunkBytes: number): { chunkBytes: number; sliceBytes: number } {
  return { chunkBytes, sliceBytes: chunkBytes * CHUNKS_PER_STEP };
}

export function isLastStep({ refusal, chunks }: ScanStep): boolean {
  return refusal !== null || chunks.some(chunk => chunk.ending !== null);
}

/** An empty file has one empty slice. */
async function* readSlices(
  context: ThunkContext,
  file: LocalFile,
  sliceBytes: number,
): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset === 0 || offset < file.sizeBytes; offset += sliceBytes) {
    const length = Math.min(sliceBytes, file.sizeBytes - offset);
    const bytes = await readLocalFile(context, file, { offset, length });
    if (bytes.length !== length) {
      throw new FailureError({ code: 'fileUnreadable', fileName: file.name });
    }
    yield bytes;
  }
}

/** Yields the steps of a reader in the worker, up to the one with an ending or a refusal. */
export async function* readScanSteps(
  context: ThunkContext,
  file: LocalFile,
  options: CaptureOptions,
  chunkBytes: number,
): AsyncGenerator<ScanStep> {
  const { engineWorker, idGenerator } = context;
  const { name: fileName, sizeBytes } = file;
  assertWithinLimit('scanBytes', sizeBytes, fileName);
  const readerId = idGenerator.generateId();
  const settings = { fileName, sizeBytes, options, ...getReaderSizes(chunkBytes) };

  async function* runSteps(): AsyncGenerator<ScanStep> {
    for await (const slice of prefetchItems(readSlices(context, file, settings.sliceBytes))) {
      let step: ScanStep | null = null;
      while (step === null || !step.needsBytes) {
        const bytes: Uint8Array = step === null ? slice : new Uint8Array(0);
        step = await engineWorker.runTask('readScanStep', { readerId, bytes });
        yield step;
        if (isLastStep(step)) {
          return;
        }
      }
    }
  }

  await engineWorker.runTask('openScanReader', { readerId, settings });
  try {
    yield* prefetchItems(runSteps());
  } finally {
    await engineWorker.runTask('closeScanReader', { readerId });
  }
}
