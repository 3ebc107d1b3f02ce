import { decodeUtf8 } from '../../models/utf8';
import { catchMalformedRest } from '../capture/catchMalformedRest';
import {
  createHarEntryReader,
  formatEntryName,
  INVALID_ENTRY_DETAIL,
} from '../capture/createHarEntryReader';
import { formatPayloadName, getNameStem } from '../capture/fileNames';
import { PayloadExtractor } from '../capture/PayloadExtractor';
import { readValueWithoutEntries } from '../capture/readHarFile';
import { containsHar, scanHarEntries } from '../capture/scanHarEntries';
import type { CaptureEntry, CaptureOptions } from '../capture/types';
import type { ChunkIndexEntry, ScanChunk, ScanRecord, ScanSkip } from './types';

/**
 * Yields the payloads that an import would make of a chunk's records, and what it would skip.
 * `extractor` counts the calls of a HAR file.
 */
export function* readChunkRecords(
  chunk: ScanChunk,
  options: CaptureOptions,
  extractor = new PayloadExtractor(options),
): Generator<ScanRecord | ScanSkip> {
  const { fileName, unit, isHar } = chunk;
  const chunkText = decodeUtf8(chunk.bytes);
  const nameStem = getNameStem(fileName);
  const readEntries = createHarEntryReader(options.har);
  // HAR entries may follow a head that has none, and their headers must not become payloads.
  const mayHoldHar = isHar || containsHar(chunkText);

  function getName(number: number): string {
    if (unit === 'entry') {
      return formatEntryName(number);
    }
    return unit === 'document'
      ? fileName
      : formatPayloadName(nameStem, isHar ? 'value' : unit, number);
  }

  function splitRecord(name: string, text: string, number: number): Iterable<CaptureEntry> {
    const range = { startOffset: 0, endOffset: text.length };
    if (unit === 'entry') {
      return readEntries(text, [range], number);
    }
    if (containsHar(text)) {
      const entries = readEntries(text, scanHarEntries(text, range), number);
      return catchMalformedRest(name, text.length, entries, INVALID_ENTRY_DETAIL);
    }
    const content = isHar ? readValueWithoutEntries(fileName, name, text) : { name, text };
    return [{ content, endOffset: text.length }];
  }

  let endOffset = 0;
  for (const [number, content] of JSON.parse(chunk.indexJson) as ChunkIndexEntry[]) {
    const name = getName(number);
    const position = { unit, number };
    if (typeof content === 'string') {
      yield { name, reason: content, position };
      continue;
    }
    const text = chunkText.slice(endOffset, (endOffset += content));
    if (!mayHoldHar) {
      yield Object.assign(extractor.extractPayload({ name, text }), { position });
      continue;
    }
    for (const entry of splitRecord(name, text, number)) {
      yield Object.assign(extractor.extractPayload(entry.content, entry.call), { position });
    }
  }
}
