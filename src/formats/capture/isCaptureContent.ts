import { decodeHead } from './decodeHead';
import { detectSequenceFormat } from './detectSequenceFormat';
import { isGzip } from './isGzip';
import { containsHar } from './scanHarEntries';

/** Whether a file, or its first bytes, is gzipped, or holds HAR entries or several values. */
export function isCaptureContent(bytes: Uint8Array): boolean {
  const text = decodeHead(bytes);
  return isGzip(bytes) || containsHar(text) || detectSequenceFormat(text) !== null;
}
