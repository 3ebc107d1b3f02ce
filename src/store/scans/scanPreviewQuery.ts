import type { CaptureOptions } from '../../formats/capture/types';
import type { ScanChunk, ScanPreview, ScanStep } from '../../formats/scan/types';
import { FailureError } from '../../models/failure';
import type { LocalFile } from '../../services/FileService';
import { defineQuery } from '../core/queries';
import { throwIfAborted } from '../core/throwIfAborted';
import { readScanSteps, SCAN_CHUNK_BYTES } from './readScanSteps';

/** About one megabyte of records. */
const MAX_PREVIEW_CHUNKS = 5;

/** Bounds the search for a first record behind records that are too long. */
const MAX_PREVIEW_STEPS = 40;

function hasText(step: ScanStep): boolean {
  return step.chunks.some(chunk => chunk.bytes.length > 0);
}

/** Reads the first records of a file. Fails with `invalidFile` when no option can make it scannable. */
export const scanPreviewQuery = defineQuery(
  'scanPreview',
  async (
    { file, options }: { file: LocalFile; options: CaptureOptions },
    { extra, signal },
  ): Promise<ScanPreview> => {
    const steps: ScanStep[] = [];
    for await (const step of readScanSteps(extra, file, options, SCAN_CHUNK_BYTES)) {
      throwIfAborted(signal);
      if (step.head !== null) {
        steps.push(step);
      }
      if (hasText(step) || steps.length === MAX_PREVIEW_STEPS) {
        break;
      }
    }
    const { head, refusal } = steps[steps.length - 1];
    if (head === null || (refusal !== null && head.arrayPointers.length === 0)) {
      throw new FailureError({ code: 'invalidFile', fileName: file.name, reason: refusal ?? '' });
    }
    const chunks: ScanChunk[] = steps
      .flatMap(step => step.chunks)
      .filter(chunk => chunk.indexJson !== '[]' || chunk.ending !== null)
      .slice(0, MAX_PREVIEW_CHUNKS);
    const records = await extra.engineWorker.runTask('previewScanChunks', { chunks, options });
    const isWholeFile = chunks.some(chunk => chunk.ending?.kind === 'complete');
    return { ...head, ...records, isWholeFile, problem: refusal };
  },
);
