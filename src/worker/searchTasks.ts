import type { PayloadInspection } from '../engine/json/types';
import { parseSearchQuery } from '../engine/search/parseSearchQuery';
import { searchContent } from '../engine/search/searchContent';
import type { ContentMatch } from '../engine/search/types';
import { type PayloadPrefix, summarizePayload } from '../models/summarizePayload';
import { decodeUtf8 } from '../models/utf8';

/** `inspection` is null for a replayed text that no payload has any more. */
type SearchedDocument = { bytes: Uint8Array; inspection: PayloadInspection | null };

type SearchInput = { searchText: string; documents: SearchedDocument[] };

/** Returns each document's first match, or null. */
export function searchDocuments({ searchText, documents }: SearchInput): (ContentMatch | null)[] {
  const query = parseSearchQuery(searchText);
  return documents.map(({ bytes, inspection }) =>
    searchContent(decodeUtf8(bytes), query, inspection),
  );
}

export function summarizePayloads(prefixes: PayloadPrefix[]): string[] {
  return prefixes.map(summarizePayload);
}
