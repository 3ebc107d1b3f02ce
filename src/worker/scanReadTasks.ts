import type { CaptureOptions } from '../formats/capture/types';
import { previewRecords } from '../formats/scan/previewRecords';
import { ScanReader, type ScanReaderSettings } from '../formats/scan/ScanReader';
import type { RecordPreview, ScanChunk, ScanStep } from '../formats/scan/types';

// Inflation and cutting cannot resume from plain data, so a reader stays here until `closeScanReader`.
const readers = new Map<string, ScanReader>();

export function openScanReader(input: { readerId: string; settings: ScanReaderSettings }): null {
  readers.set(input.readerId, new ScanReader(input.settings));
  return null;
}

export function readScanStep(input: { readerId: string; bytes: Uint8Array }): ScanStep {
  const reader = readers.get(input.readerId);
  if (reader === undefined) {
    throw new Error(`No scan reader has readerId ${input.readerId}.`);
  }
  return reader.readStep(input.bytes);
}

export function closeScanReader({ readerId }: { readerId: string }): null {
  readers.delete(readerId);
  return null;
}

export function previewScanChunks(input: {
  chunks: ScanChunk[];
  options: CaptureOptions;
}): RecordPreview {
  return previewRecords(input.chunks, input.options);
}
