import type { CaptureOptions } from '../../formats/capture/types';
import { isEmptyChunk } from '../../formats/scan/packRecords';
import type { ScanChunk, ScanHead, ScanPreview, ScanStep } from '../../formats/scan/types';
import { FailureError } from '../../models/failure';
import type { LocalFile } from '../../services/FileService';
import { defineQuery } from '../core/queries';
import { throwIfAborted } from '../core/throwIfAborted';
import { isLastStep, readScanSteps, SCAN_CHUNK_BYTES } from './readScanSteps';

/** About one megabyte of records. */
const MAX_PREVIEW_CHUNKS = 5;

/** Bounds the search for a first record behind records that are too long. */
const MAX_PREVIEW_STEPS = 40;

type FirstChunks = Pick<ScanStep, 'chunks' | 'refusal'> & { head: ScanHead };

function hasText(chunk: ScanChunk): boolean {
  return chunk.bytes.length > 0;
}

/** Reads up to the first step that gives the text of a record. */
async function readFirstChunks(
  steps: AsyncIterable<ScanStep>,
  signal: AbortSignal,
): Promise<FirstChunks> {
  const chunks: ScanChunk[] = [];
  let stepCount = 0;
  for await (const step of steps) {
    throwIfAborted(signal);
    chunks.push(...step.chunks.filter(chunk => !isEmptyChunk(chunk) || chunk.ending !== null));
    const isEnough = ++stepCount >= MAX_PREVIEW_STEPS || chunks.some(hasText) || isLastStep(step);
    if (step.head !== null && isEnough) {
      return {
        head: step.head,
        refusal: step.refusal,
        chunks: chunks.slice(0, MAX_PREVIEW_CHUNKS),
      };
    }
  }
  throw new Error('The last step of a scan reader has no head.');
}

/** Reads the first records of a file. Fails with `invalidFile` when no option can make it scannable. */
export const scanPreviewQuery = defineQuery(
  'scanPreview',
  async (
    { file, options }: { file: LocalFile; options: CaptureOptions },
    { extra, signal },
  ): Promise<ScanPreview> => {
    const steps = readScanSteps(extra, file, options, SCAN_CHUNK_BYTES);
    const { head, chunks, refusal } = await readFirstChunks(steps, signal);
    if (refusal !== null && head.arrayPointers.length === 0) {
      throw new FailureError({ code: 'invalidFile', fileName: file.name, reason: refusal });
    }
    const records = await extra.engineWorker.runTask('previewScanChunks', { chunks, options });
    const isWholeFile = chunks.some(chunk => chunk.ending?.kind === 'complete');
    return { ...head, ...records, isWholeFile, problem: refusal };
  },
);
