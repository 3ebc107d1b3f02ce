import { decodeHead } from './decodeHead';
import { detectSequenceFormat } from './detectSequenceFormat';
import { containsHar } from './scanHarEntries';

/** Whether a file, or its first bytes, holds HAR entries or several values and so is no payload. */
export function isCaptureContent(bytes: Uint8Array): boolean {
  const text = decodeHead(bytes);
  return containsHar(text) || detectSequenceFormat(text) !== null;
}
