import { inspectPayload, parseInspectedPayload } from '../json/parsing/inspectPayload';
import type { PayloadInspection } from '../json/types';
import type { Sliced } from '../slices';
import { canMatchText } from './canMatchText';
import { searchInvalidText } from './searchInvalidText';
import { searchValue } from './searchValue';
import type { ContentMatch, SearchQuery } from './types';

/** Returns the first match in the text of a payload. `storedInspection` saves the strict parse. */
export function* searchContent(
  text: string,
  query: SearchQuery,
  storedInspection: PayloadInspection | null = null,
): Sliced<ContentMatch | null> {
  if (!canMatchText(text, query)) {
    return null;
  }
  const inspection = storedInspection ?? inspectPayload(text);
  return inspection.parseError === null
    ? yield* searchValue(parseInspectedPayload(text, inspection), query)
    : searchInvalidText(text, query);
}
