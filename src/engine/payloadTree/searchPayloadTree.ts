import { isOpeningBracket, scanChildStart, skipValue } from '../json/parsing/scanner';
import type { JsonObject, JsonValue } from '../json/types';
import { formatPointer } from '../pointer/formatPointer';
import { canMatchText } from '../search/canMatchText';
import { findText } from '../search/findText';
import { normalizeCharacters } from '../search/normalizeSearchText';
import { parseSearchQuery } from '../search/parseSearchQuery';
import { findMatchInValue, VALUES_PER_SLICE } from '../search/searchValue';
import type { SearchQuery, ValuePath } from '../search/types';
import type { Sliced } from '../slices';
import type { PayloadNode } from './PayloadNode';

const MAX_LISTED_MATCH_COUNT = 1000;

/** `pointers` has the first matches, in the order of the text. */
export type TreeMatches = { pointers: string[]; matchCount: number };

/** A container whose children are being visited. */
type OpenContainer = { value: JsonValue; childCount: number };

function* listMatches(root: PayloadNode, query: SearchQuery): Sliced<TreeMatches> {
  const text = root.documentText;
  const matches: TreeMatches = { pointers: [], matchCount: 0 };
  const containers: OpenContainer[] = [];
  const path: ValuePath = [];

  /** Returns the offset from which the scan continues. */
  function visitValue(value: JsonValue, offset: number, name: string | null): number {
    const isMatch =
      (name !== null && query.term && findText(normalizeCharacters(name), query.term)) ||
      findMatchInValue(value, path, query);
    if (isMatch && ++matches.matchCount <= MAX_LISTED_MATCH_COUNT) {
      matches.pointers.push(formatPointer(path));
    }
    if (!isOpeningBracket(text[offset])) {
      return skipValue(text, offset);
    }
    containers.push({ value, childCount: 0 });
    return offset + 1;
  }

  /** Visits the next child of the innermost open container, or closes that. */
  function visitNext(offset: number): number {
    const depth = containers.length - 1;
    const container = containers[depth];
    const child = scanChildStart(text, offset, !Array.isArray(container.value));
    if (child.valueOffset === null) {
      containers.pop();
      path.length = depth;
      return child.startOffset + 1;
    }
    const token = child.key ?? container.childCount++;
    path[depth] = token;
    return visitValue((container.value as JsonObject)[token], child.valueOffset, child.key);
  }

  let offset = visitValue(root.value, root.startOffset, null);
  for (let stepCount = 1; containers.length > 0; stepCount++) {
    offset = visitNext(offset);
    if (stepCount % VALUES_PER_SLICE === 0) {
      yield offset / text.length;
    }
  }
  return matches;
}

/** Finds member names, values and `field = value` as the corpus's search does, or one pointer. */
export function* searchPayloadTree(root: PayloadNode, searchText: string): Sliced<TreeMatches> {
  const pointer = searchText.trim();
  if (pointer !== '' && root.findNearestNode(pointer).pointer === pointer) {
    return { pointers: [pointer], matchCount: 1 };
  }
  const query = parseSearchQuery(searchText);
  return canMatchText(root.documentText, query)
    ? yield* listMatches(root, query)
    : { pointers: [], matchCount: 0 };
}
