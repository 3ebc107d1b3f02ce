import { FormatError } from '../FormatError';
import type { CaptureEntry } from './types';

/**
 * Where `entries` throws a FormatError, the text up to `endOffset` becomes one skipped entry.
 * `detail` replaces the error's message.
 */
export function* catchMalformedRest(
  name: string,
  endOffset: number,
  entries: Iterable<CaptureEntry>,
  detail?: string,
): Generator<CaptureEntry> {
  try {
    yield* entries;
  } catch (error) {
    if (!(error instanceof FormatError)) {
      throw error;
    }
    yield { content: { name, reason: 'malformed', detail: detail ?? error.message }, endOffset };
  }
}
