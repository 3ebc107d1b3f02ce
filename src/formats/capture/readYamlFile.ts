import type { ConvertedDocument } from '../conversion/convertYamlToJson';
import type { YamlStreamCache } from '../conversion/YamlStreamCache';
import { getNameStem } from './fileNames';
import type { CaptureEntry } from './types';

/** A file of one readable document is a JSON text. Any other gives an entry for each document. */
type YamlContent = { jsonText: string } | { entries: Iterable<CaptureEntry> };

function createEntry(name: string, { result, endOffset }: ConvertedDocument): CaptureEntry {
  const content: CaptureEntry['content'] = result.ok
    ? { name, text: result.value }
    : { name, reason: 'malformed', detail: result.reason };
  return { content, endOffset };
}

/** Numbers the documents from 1, in names such as `orders-document-3.json`. */
function* readDocuments(
  fileName: string,
  documents: Iterable<ConvertedDocument>,
): Generator<CaptureEntry> {
  let documentNumber = 0;
  for (const document of documents) {
    yield createEntry(`${getNameStem(fileName)}-document-${++documentNumber}.json`, document);
  }
}

/** Converts only the first two documents before it returns. */
export function readYamlFile(
  fileName: string,
  yamlText: string,
  cache: YamlStreamCache,
): YamlContent {
  const entries = readDocuments(fileName, cache.convertStream(yamlText));
  const first = entries.next();
  if (first.done) {
    return { entries: [] };
  }
  const second = entries.next();
  if (!second.done) {
    return { entries: prependEntries([first.value, second.value], entries) };
  }
  const { content, endOffset } = first.value;
  return 'text' in content
    ? { jsonText: content.text }
    : { entries: [{ content: { ...content, name: fileName }, endOffset }] };
}

function* prependEntries(
  firstEntries: CaptureEntry[],
  remainingEntries: Iterable<CaptureEntry>,
): Generator<CaptureEntry> {
  yield* firstEntries;
  yield* remainingEntries;
}
