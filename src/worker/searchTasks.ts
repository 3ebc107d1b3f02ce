import type { PayloadInspection } from '../engine/json/types';
import { parseSearchQuery } from '../engine/search/parseSearchQuery';
import { searchContent } from '../engine/search/searchContent';
import type { ContentMatch } from '../engine/search/types';
import { scaleSlices, type Sliced } from '../engine/slices';
import { type PayloadPrefix, summarizePayload } from '../models/summarizePayload';
import { decodeUtf8 } from '../models/utf8';
import { runSlice, type SliceInput, type SliceOutput } from './runSlice';

/** `inspection` is null for a replayed text that no payload has any more. */
type SearchedDocument = { bytes: Uint8Array; inspection: PayloadInspection | null };

type SearchInput = { searchText: string; documents: SearchedDocument[] };

/** Each document's first match, or null. */
type Matches = (ContentMatch | null)[];

function* listMatches({ searchText, documents }: SearchInput): Sliced<Matches> {
  const query = parseSearchQuery(searchText);
  const matches: Matches = [];
  for (const [index, { bytes, inspection }] of documents.entries()) {
    const search = searchContent(decodeUtf8(bytes), query, inspection);
    matches.push(
      yield* scaleSlices(search, index / documents.length, (index + 1) / documents.length),
    );
  }
  return matches;
}

export function searchDocuments(input: SliceInput<SearchInput>): SliceOutput<Matches> {
  return runSlice(input, listMatches);
}

export function summarizePayloads(prefixes: PayloadPrefix[]): string[] {
  return prefixes.map(summarizePayload);
}
