import { CaptureReader } from '../../../src/formats/capture/CaptureReader';
import { DEFAULT_CAPTURE_OPTIONS } from '../../../src/formats/capture/defaultCaptureOptions';
import type { CaptureOptions } from '../../../src/formats/capture/types';
import { decodeUtf8, encodeUtf8 } from '../../../src/models/utf8';

export function createReader(
  fileName: string,
  content: string | Uint8Array,
  options: Partial<CaptureOptions> = {},
) {
  const reader = new CaptureReader({ ...DEFAULT_CAPTURE_OPTIONS, ...options });
  const bytes = typeof content === 'string' ? encodeUtf8(content) : content;
  reader.addSlice({ fileName, bytes, isLastSlice: true, isArchived: false });
  return reader;
}

export function readCapture(...parameters: Parameters<typeof createReader>) {
  const reader = createReader(...parameters);
  const chunks = [reader.readChunk(Infinity)];
  while (!chunks.at(-1).isComplete) {
    chunks.push(reader.readChunk(Infinity));
  }
  const payloads = chunks.flatMap(chunk => chunk.payloads);
  const summary = reader.getSummary();
  return {
    ...summary,
    names: payloads.map(payload => payload.name),
    texts: payloads.map(payload => decodeUtf8(payload.bytes)),
    exchanges: payloads.map(payload => payload.exchange),
    skippedItems: summary.skipGroups.flatMap(group => group.items),
  };
}
