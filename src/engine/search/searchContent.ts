import { parseJson } from '../json/parsing/parseJson';
import { searchInvalidText } from './searchInvalidText';
import { searchValue } from './searchValue';
import type { ContentMatch, SearchQuery } from './types';

/** Returns the first match in the text of a payload, or null when it has none. */
export function searchContent(text: string, query: SearchQuery): ContentMatch | null {
  const parsed = parseJson(text);
  return parsed.ok ? searchValue(parsed.value, query) : searchInvalidText(text, query);
}
