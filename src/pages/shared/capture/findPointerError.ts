import { parsePointer } from '../../../engine/pointer/parsePointer';
import type { CaptureOptions } from '../../../formats/capture/types';

export function findPointerError({ envelopePointer }: CaptureOptions): string | null {
  return parsePointer(envelopePointer) === null
    ? 'Start with a slash, as in /body. Write ~ as ~0, and / in a name as ~1.'
    : null;
}
