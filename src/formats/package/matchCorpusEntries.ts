import { getOrInsert } from '../../engine/collections';
import { CORPUS_DIRECTORY } from './layout';

/** A record of the manifest's index, or a document of the archive. */
type EntryIdentity = { entry: string; sha256: string | null };

/** From the strictest to the loosest. macOS decomposes names, and some file systems change case. */
const KEY_FUNCTIONS: ((identity: EntryIdentity) => string | null)[] = [
  ({ entry }) => entry.normalize('NFC'),
  ({ entry }) => entry.normalize('NFC').toLowerCase(),
  ({ sha256 }) => sha256,
];

/**
 * Returns the entry name of each record of `index`. A record whose entry does not exist takes an
 * unlisted file of the corpus that matches it, and keeps its entry name when there is none.
 */
export function matchCorpusEntries(
  index: EntryIdentity[],
  documentsByEntry: Map<string, { sha256: string }>,
): string[] {
  const entryNames = index.map(record => record.entry);
  for (const getKey of KEY_FUNCTIONS) {
    const entriesByKey = new Map<string | null, string[]>();
    for (const [entry, { sha256 }] of listUnlistedFiles(entryNames, documentsByEntry)) {
      getOrInsert(entriesByKey, getKey({ entry, sha256 }), () => []).push(entry);
    }
    index.forEach((record, recordIndex) => {
      if (!documentsByEntry.has(entryNames[recordIndex])) {
        entryNames[recordIndex] = entriesByKey.get(getKey(record))?.shift() ?? record.entry;
      }
    });
  }
  return entryNames;
}

/** The documents in the corpus directory that `entryNames` does not list. */
export function listUnlistedFiles<Document>(
  entryNames: string[],
  documentsByEntry: Map<string, Document>,
): [string, Document][] {
  const listedNames = new Set(entryNames);
  return Array.from(documentsByEntry).filter(
    ([entry]) => entry.startsWith(CORPUS_DIRECTORY) && !listedNames.has(entry),
  );
}
