import { encodeCause, MAX_INSTANCE_PATTERN_LENGTH } from '../engine/causes/findCauses';
import type { Cause } from '../engine/causes/types';
import type { EvidenceError } from '../engine/replay/types';
import { clipText } from '../engine/text/clipText';

/** In UTF-16 code units. A pointer can contain a key of megabytes. */
const MAX_POINTER_LENGTH = 100_000;

export function clipErrorPointers(error: EvidenceError): EvidenceError {
  const { instancePointer, schemaPointer } = error;
  if (instancePointer.length + schemaPointer.length <= MAX_POINTER_LENGTH) {
    return error;
  }
  return {
    ...error,
    instancePointer: clipText(instancePointer, MAX_POINTER_LENGTH),
    schemaPointer: clipText(schemaPointer, MAX_POINTER_LENGTH),
  };
}

/** Causes that differ only in what is clipped become one. */
export function encodeClippedCauses(causes: Cause[]): string[] {
  const encodedCauses = causes.map(({ instancePattern, keyword, message }) =>
    encodeCause({
      instancePattern: clipText(instancePattern, MAX_INSTANCE_PATTERN_LENGTH),
      keyword,
      message,
    }),
  );
  return encodedCauses.length > 1 ? Array.from(new Set(encodedCauses)) : encodedCauses;
}
