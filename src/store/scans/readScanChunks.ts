import type { CaptureOptions } from '../../formats/capture/types';
import type { ScanChunk } from '../../formats/scan/types';
import { FailureError } from '../../models/failure';
import type { LocalFile } from '../../services/FileService';
import type { ThunkContext } from '../core/createThunkContext';
import { readScanSteps, SCAN_CHUNK_BYTES } from './readScanSteps';

/**
 * Cuts a file into chunks of whole records. It yields a chunk, if only an empty one, after each
 * bounded amount of work, so the caller can stop at any time. Throws `invalidFile` for a file that
 * gives no record.
 */
export async function* readScanChunks(
  context: ThunkContext,
  file: LocalFile,
  options: CaptureOptions,
  chunkBytes = SCAN_CHUNK_BYTES,
): AsyncGenerator<ScanChunk> {
  for await (const { chunks, refusal } of readScanSteps(context, file, options, chunkBytes)) {
    if (refusal !== null) {
      throw new FailureError({ code: 'invalidFile', fileName: file.name, reason: refusal });
    }
    yield* chunks;
  }
}
