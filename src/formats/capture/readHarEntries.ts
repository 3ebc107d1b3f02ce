import { skipWhitespace } from '../../engine/json/scanner';
import { FormatError } from '../FormatError';
import { MAX_NAME_STEM_LENGTH } from './fileNames';
import { getUrlPath, type HarEntry, parseHarEntry } from './harEntry';
import { readHarBody } from './readHarBody';
import { findMemberValue, scanItems } from './scanContainers';
import type { CaptureEntry, HarOptions } from './types';

/** Returns the offset of the array at /log/entries, or null. */
export function findHarEntries(text: string): number | null {
  const logOffset = findMemberValue(text, skipWhitespace(text, 0), 'log');
  const entriesOffset = logOffset === null ? null : findMemberValue(text, logOffset, 'entries');
  return entriesOffset !== null && text[entriesOffset] === '[' ? entriesOffset : null;
}

function readExchange(
  { request, response }: HarEntry,
  entryNumber: number,
  options: HarOptions,
): Omit<CaptureEntry, 'endOffset'> {
  const path = getUrlPath(request.url);
  const exchange = { method: request.method, status: String(response?.status ?? 0) };
  const name = `${request.method} ${path.slice(0, MAX_NAME_STEM_LENGTH)} (${options.bodySide} ${entryNumber})`;
  const isMatch =
    (options.method === null || options.method === exchange.method) &&
    (options.status === null || options.status === exchange.status) &&
    path.toLowerCase().includes(options.pathSubstring.trim().toLowerCase());
  if (!isMatch) {
    return { content: { name, reason: 'filteredOut' }, exchange };
  }
  const body = options.bodySide === 'request' ? request.postData : response?.content;
  return { content: readHarBody(name, body ?? null), exchange };
}

/** Throws a FormatError, after the entries before it, where the file is malformed. */
export function* readHarEntries(text: string, options: HarOptions): Generator<CaptureEntry> {
  const entriesOffset = findHarEntries(text);
  if (entriesOffset === null) {
    throw new FormatError('This is not a HAR file: it has no array at /log/entries.');
  }
  let entryNumber = 0;
  for (const { startOffset, endOffset } of scanItems(text, entriesOffset)) {
    entryNumber++;
    const entry = parseHarEntry(text.slice(startOffset, endOffset));
    if (entry === null) {
      const detail = 'This is not a valid HAR entry.';
      yield { content: { name: `Entry ${entryNumber}`, reason: 'malformed', detail }, endOffset };
    } else {
      yield { ...readExchange(entry, entryNumber, options), endOffset };
    }
  }
}
