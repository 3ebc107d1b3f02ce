import { parseSearchQuery } from '../engine/search/parseSearchQuery';
import { searchContent } from '../engine/search/searchContent';
import type { ContentMatch } from '../engine/search/types';
import { type PayloadPrefix, summarizePayload } from '../models/summarizePayload';
import { decodeUtf8 } from '../models/utf8';

type SearchInput = { searchText: string; documents: Uint8Array[] };

/** Returns each document's first match, or null. */
export function searchDocuments({ searchText, documents }: SearchInput): (ContentMatch | null)[] {
  const query = parseSearchQuery(searchText);
  return documents.map(bytes => searchContent(decodeUtf8(bytes), query));
}

export function summarizePayloads(prefixes: PayloadPrefix[]): string[] {
  return prefixes.map(summarizePayload);
}
