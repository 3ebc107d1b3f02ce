import { MAX_DOCUMENT_BYTES } from '../engine/limits';
import { escapePattern } from '../engine/text/escapePattern';

export type FindQuery = { searchText: string; isCaseSensitive: boolean };

type Replacement = { ok: true; text: string; matchCount: number } | { ok: false };

/**
 * Both texts are literal. It fails when the text would grow beyond the size limit, where a frequent
 * match and a long replacement could exhaust the page's memory.
 */
export function replaceAllMatches(
  text: string,
  { searchText, isCaseSensitive }: FindQuery,
  replacementText: string,
): Replacement {
  const parts = text.split(new RegExp(escapePattern(searchText), isCaseSensitive ? 'u' : 'iu'));
  const matchCount = parts.length - 1;
  const growth = matchCount * (replacementText.length - searchText.length);
  return growth > 0 && text.length + growth > MAX_DOCUMENT_BYTES
    ? { ok: false }
    : { ok: true, text: parts.join(replacementText), matchCount };
}
