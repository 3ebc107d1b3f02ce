import { FormatError } from '../FormatError';
import { detectCaptureFormat } from './detectCaptureFormat';
import { readArrayItems } from './readArrayItems';
import { readHarEntries } from './readHarEntries';
import { readLines } from './readLines';
import type { CaptureEntry, CaptureFormat, CaptureOptions } from './types';

export type CaptureFile = { fileName: string; text: string; isArchived: boolean };

/** Where a file is malformed, the rest of it becomes one skipped entry. */
function* catchMalformedRest(
  { fileName, text }: CaptureFile,
  entries: Iterable<CaptureEntry>,
): Generator<CaptureEntry> {
  try {
    yield* entries;
  } catch (error) {
    if (!(error instanceof FormatError)) {
      throw error;
    }
    yield {
      content: { name: fileName, reason: 'malformed', detail: error.message },
      endOffset: text.length,
    };
  }
}

/** A byte order mark belongs to the container, unless the whole file is the payload. */
export function openCaptureFile(
  file: CaptureFile,
  options: CaptureOptions,
): { format: CaptureFormat; entries: Iterator<CaptureEntry> } {
  const { fileName, isArchived } = file;
  const text = file.text.startsWith('\uFEFF') ? file.text.slice(1) : file.text;
  const format = detectCaptureFormat(fileName, text, isArchived);
  if (format === 'lines') {
    return { format, entries: readLines(fileName, text) };
  }
  if (format === 'har') {
    return { format, entries: catchMalformedRest(file, readHarEntries(text, options.har)) };
  }
  if (format === 'array' && options.splitsArray) {
    return { format, entries: catchMalformedRest(file, readArrayItems(fileName, text)) };
  }
  const content = { name: fileName, text: options.envelopePointer === '' ? file.text : text };
  return { format, entries: [{ content, endOffset: text.length }].values() };
}
