import { CaptureReader } from '../formats/capture/CaptureReader';
import { isCaptureContent } from '../formats/capture/isCaptureContent';
import type {
  CaptureChunk,
  CaptureOptions,
  CaptureSlice,
  CaptureSummary,
} from '../formats/capture/types';
import { YamlStreamCache } from '../formats/conversion/YamlStreamCache';
import { createBoundedCache } from './createBoundedCache';

// A capture is larger than a message may be, so its reader stays here until `closeCaptureReader`.
const readers = new Map<string, CaptureReader>();

/** By capture key: that of the last capture that was read. */
const yamlCaches = createBoundedCache<YamlStreamCache>(1);

function getReader(readerId: string): CaptureReader {
  const reader = readers.get(readerId);
  if (reader === undefined) {
    throw new Error(`No capture reader has readerId ${readerId}.`);
  }
  return reader;
}

/** Each of `contents` is a whole file or its first bytes. */
export function includesCapture(contents: Uint8Array[]): boolean {
  return contents.some(isCaptureContent);
}

/** Readers of the same files have the same `captureKey`. */
export function openCaptureReader(input: {
  readerId: string;
  captureKey: string;
  options: CaptureOptions;
}): null {
  const yamlCache = yamlCaches.prepareValue(input.captureKey, () => new YamlStreamCache());
  readers.set(input.readerId, new CaptureReader(input.options, yamlCache));
  return null;
}

export function addCaptureSlices(input: { readerId: string; slices: CaptureSlice[] }): null {
  const reader = getReader(input.readerId);
  input.slices.forEach(slice => reader.addSlice(slice));
  return null;
}

export function readCaptureChunk(input: {
  readerId: string;
  maxPayloadCount: number;
}): CaptureChunk {
  return getReader(input.readerId).readChunk(input.maxPayloadCount);
}

export function closeCaptureReader({ readerId }: { readerId: string }): CaptureSummary {
  const summary = getReader(readerId).getSummary();
  readers.delete(readerId);
  return summary;
}
