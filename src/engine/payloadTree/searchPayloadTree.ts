import { visitChildren } from '../json/parsing/listChildren';
import type { JsonObject, JsonValue } from '../json/types';
import { formatPointer } from '../pointer/formatPointer';
import { findText } from '../search/findText';
import { normalizeCharacters } from '../search/normalizeSearchText';
import { parseSearchQuery } from '../search/parseSearchQuery';
import { findMatchInValue } from '../search/searchValue';
import type { ValuePath } from '../search/types';
import type { PayloadNode } from './PayloadNode';

const MAX_LISTED_MATCH_COUNT = 1000;

/** `pointers` has the first matches, in the order of the text. */
export type TreeMatches = { pointers: string[]; matchCount: number };

/** Finds member names, values and `field = value` as the corpus's search does, or one pointer. */
export function searchPayloadTree(root: PayloadNode, searchText: string): TreeMatches {
  const pointer = searchText.trim();
  if (pointer !== '' && root.findNearestNode(pointer).pointer === pointer) {
    return { pointers: [pointer], matchCount: 1 };
  }

  const query = parseSearchQuery(searchText);
  const matches: TreeMatches = { pointers: [], matchCount: 0 };
  const path: ValuePath = [];

  function visitValue(value: JsonValue, offset: number, name: string | null): number {
    const isMatch =
      (name !== null && query.term && findText(normalizeCharacters(name), query.term)) ||
      findMatchInValue(value, path, query);
    if (isMatch && ++matches.matchCount <= MAX_LISTED_MATCH_COUNT) {
      matches.pointers.push(formatPointer(path));
    }
    let itemIndex = 0;
    return visitChildren(root.documentText, offset, (childOffset, childName) => {
      const token = childName ?? itemIndex++;
      path.push(token);
      const endOffset = visitValue((value as JsonObject)[token], childOffset, childName);
      path.pop();
      return endOffset;
    });
  }

  visitValue(root.value, root.startOffset, null);
  return matches;
}
