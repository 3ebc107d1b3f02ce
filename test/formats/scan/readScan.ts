import { DEFAULT_CAPTURE_OPTIONS } from '../../../src/formats/capture/defaultCaptureOptions';
import type { CaptureOptions } from '../../../src/formats/capture/types';
import { readChunkRecords } from '../../../src/formats/scan/readChunkRecords';
import { ScanReader } from '../../../src/formats/scan/ScanReader';
import type { ScanStep } from '../../../src/formats/scan/types';

type ReadOptions = Partial<CaptureOptions> & { sliceBytes?: number };

export function* readSteps(
  fileName: string,
  content: string | Uint8Array,
  { sliceBytes = 1024 * 1024, ...options }: ReadOptions = {},
) {
  const bytes = new Uint8Array(Buffer.from(content));
  const reader = new ScanReader({
    fileName,
    sizeBytes: bytes.length,
    options: { ...DEFAULT_CAPTURE_OPTIONS, ...options },
    sliceBytes,
    chunkBytes: sliceBytes / 4,
  });
  let offset = 0;
  let step: ScanStep | null = null;
  while (step === null || (step.refusal === null && step.chunks.at(-1).ending === null)) {
    const length = step === null || step.needsBytes ? sliceBytes : 0;
    step = reader.readStep(bytes.subarray(offset, (offset += length)));
    yield step;
  }
}

export function readScan(fileName: string, content: string | Uint8Array, options?: ReadOptions) {
  const steps = Array.from(readSteps(fileName, content, options));
  const chunks = steps.flatMap(step => step.chunks);
  const items = chunks.flatMap(chunk =>
    Array.from(readChunkRecords(chunk, { ...DEFAULT_CAPTURE_OPTIONS, ...options })),
  );
  const records = items.filter(item => 'text' in item);
  return {
    refusal: steps.at(-1).refusal,
    ending: chunks.at(-1)?.ending ?? null,
    names: records.map(record => record.name),
    texts: records.map(record => record.text),
    exchanges: records.map(record => record.exchange),
    numbers: records.map(record => record.position.number),
    skips: items
      .filter(item => 'reason' in item)
      .map(({ reason, position }) => [position.number, reason]),
  };
}
